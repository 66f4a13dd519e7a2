import type { Versions } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Context } from '../tasks';
import { idsIn, parseStored } from './json';
import { SaveError } from './save-error';

export interface Codec<T> {
  encode(value: T): Promise<string> | string;
  decode(text: string): Promise<T> | T;
  /** Joins changes that failed to save with what another tab has stored since. A plain replay would overwrite that newer work. */
  rebase?: (versions: Versions<T>) => T;
}

interface State<T> {
  items: Readonly<Record<string, T>>;
  /** Ids whose last save failed. Their changes are still in `items`, and go with the next save. */
  unsaved: readonly string[];
  /** Ids that are stored but could not be read. */
  unreadable: readonly string[];
}

/**
 * Records under `folder/<id>`, mirrored in memory. A change shows at once and is written behind it.
 * Changes are kept as functions until written, so they can be replayed on what another tab has stored since.
 */
export function createStoredMap<T>(
  { records, tabs, background }: Context,
  folder: string,
  codec: Codec<T> = { encode: JSON.stringify, decode: parseStored<T> },
) {
  const store = createStore<State<T>>(() => ({ items: {}, unsaved: [], unreadable: [] }));
  const unwritten = new Map<string, ((value: T) => T)[]>();
  const lastStored = new Map<string, { text: string; value: T }>();
  // A write that throws may still have been stored, and must not be taken for another tab's.
  const lastTried = new Map<string, string>();

  const keyOf = (id: string) => `${folder}/${id}`;
  const get = (id: string): T | undefined => store.getState().items[id];
  const show = (id: string, value: T) =>
    store.setState(({ items }) => ({ items: { ...items, [id]: value } }));
  const exclusively = <Result>(work: () => Promise<Result>) => tabs.exclusively(folder, work);

  function mark(list: 'unsaved' | 'unreadable', id: string, listed: boolean) {
    const ids = store.getState()[list];
    if (ids.includes(id) !== listed)
      store.setState({ [list]: listed ? [...ids, id] : ids.filter((other) => other !== id) });
  }

  function forget(id: string) {
    for (const map of [unwritten, lastStored, lastTried]) map.delete(id);
    mark('unsaved', id, false);
    mark('unreadable', id, false);
    const { [id]: _forgotten, ...items } = store.getState().items;
    store.setState({ items });
  }

  /** Takes in what another tab has stored. The caller holds the lock. */
  async function catchUp(id: string) {
    const text = await records.get(keyOf(id));
    if (text === (lastStored.get(id)?.text ?? null) || text === lastTried.get(id)) return;
    if (text === null) return forget(id);
    try {
      const stored: T = await codec.decode(text);
      show(
        id,
        (unwritten.get(id) ?? []).reduce((value, change) => change(value), stored),
      );
      lastStored.set(id, { text, value: stored });
      mark('unreadable', id, false);
    } catch (error) {
      // A good copy in memory replaces a damaged one.
      if (get(id) === undefined) throw error;
    }
  }

  async function write(id: string) {
    if (!unwritten.has(id)) return;
    await catchUp(id);
    const value = get(id);
    const changes = unwritten.get(id);
    if (value === undefined || !changes) return;
    const included = changes.length;
    try {
      const text = await codec.encode(value);
      lastTried.set(id, text);
      await records.set(keyOf(id), text);
      lastStored.set(id, { text, value });
    } catch (error) {
      const { rebase } = codec;
      const base = lastStored.get(id)?.value;
      if (rebase && base) changes.splice(0, included, (theirs) => rebase({ base, mine: value, theirs }));
      throw error;
    }
    lastTried.delete(id);
    changes.splice(0, included);
    if (changes.length === 0) unwritten.delete(id);
    mark('unsaved', id, false);
    tabs.announce(keyOf(id));
  }

  async function save(id: string) {
    try {
      await exclusively(() => write(id));
    } catch (cause) {
      mark('unsaved', id, unwritten.has(id));
      throw new SaveError('storage', cause);
    }
  }

  /** `edit` may run again on another tab's version. The promise is as for `add`. */
  function change(id: string, edit: (value: T) => T): Promise<void> {
    const value = get(id);
    if (value === undefined) return Promise.resolve();
    const changes = unwritten.get(id) ?? [];
    changes.push(edit);
    unwritten.set(id, changes);
    show(id, edit(value));
    return background.attempt(save(id));
  }

  async function writeAhead(id: string, edit: (value: T) => T) {
    await catchUp(id);
    const value = get(id);
    if (value === undefined) return;
    const text = await codec.encode(edit(value));
    lastTried.set(id, text);
    await records.set(keyOf(id), text);
  }

  /** Reads the records that are not in memory yet, and notifies subscribers once. */
  async function load(keys: readonly string[]) {
    const read: Record<string, T> = {};
    const unreadable: string[] = [];
    const absent = idsIn(folder, keys).filter((id) => get(id) === undefined);
    await exclusively(async () => {
      await Promise.all(
        absent.map(async (id) => {
          try {
            const text = await records.get(keyOf(id));
            if (text === null || get(id) !== undefined) return;
            const value: T = await codec.decode(text);
            read[id] = value;
            lastStored.set(id, { text, value });
          } catch (error) {
            background.note(error);
            unreadable.push(id);
          }
        }),
      );
      store.setState(({ items }) => ({ items: { ...read, ...items }, unreadable }));
    });
  }

  return {
    store,
    get,
    all: () => Object.values(store.getState().items),
    load,
    save,
    exclusively,
    catchUp,
    forget,

    /** Does nothing if the id is taken. The promise tells when the write has ended, well or not. */
    add(id: string, value: T): Promise<void> {
      if (get(id) !== undefined) return Promise.resolve();
      unwritten.set(id, []);
      show(id, value);
      mark('unreadable', id, false);
      return background.attempt(save(id));
    },

    change,

    /** Like `change`, but stores the change before showing it. `edit` runs more than once. */
    async changeOnceStored(id: string, edit: (value: T) => T): Promise<void> {
      let saved: Promise<void> | undefined;
      await exclusively(async () => {
        await background.attempt(writeAhead(id, edit));
        saved = change(id, edit);
      });
      await saved;
    },

    /** The caller holds the lock. */
    async erase(id: string) {
      await records.remove(keyOf(id));
      forget(id);
      tabs.announce(keyOf(id));
    },

    saveUnsaved: () => Promise.all(store.getState().unsaved.map((id) => background.attempt(save(id)))),

    async onAnnounced(key: string) {
      for (const id of idsIn(folder, [key])) await exclusively(() => catchUp(id));
    },
  };
}
