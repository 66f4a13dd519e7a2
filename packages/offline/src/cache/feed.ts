import { idsIn, readJson } from '../storage/json';
import type { Context } from '../tasks';
import type { Indexed } from './table';

export const CACHE = 'cache';
const CHUNK_ROWS = 1000;
/** How many small updates may pile up before the cache is written afresh. */
const SPARE_CHUNKS = 30;

/** A null value removes the record. */
export type Row = [table: string, id: string, value: unknown, text: string];
export type Tables = ReadonlyMap<string, ReadonlyMap<string, Indexed<unknown>>>;

export interface FeedPage {
  rows: Row[];
  cursor: string;
  hasMore: boolean;
  reset: boolean;
}

/** Chunks never change, so an update takes effect only when this list of them is written. */
export interface Head {
  /** Applied in order, they give the copy of `syncedAt`. */
  chunks: string[];
  syncedAt: number | null;
  /** Pages of a sync that has not ended. Half a sync could show a vehicle without the rule that refuses it. */
  staged: string[];
  stagedReplaces: boolean;
  /** Without one, the next sync fetches everything. */
  cursor?: string;
}

const NO_HEAD: Head = { chunks: [], syncedAt: null, staged: [], stagedReplaces: true };

export interface FeedOptions {
  name: string;
  fetchPage: (since: string | undefined) => Promise<FeedPage>;
  /** Gets only whole copies. A table keeps its identity until something in it changes. */
  show: (tables: Tables, syncedAt: number) => void;
  now: () => number;
}

function withRows(tables: Tables, chunks: Row[][]): Tables {
  const changed = new Map<string, Map<string, Indexed<unknown>>>();
  for (const rows of chunks) {
    for (const [name, id, value, text] of rows) {
      const table = changed.get(name) ?? new Map(tables.get(name));
      changed.set(name, table);
      if (value === null) table.delete(id);
      else table.set(id, { value, text });
    }
  }
  return new Map([...tables, ...changed]);
}

/** A copy of something that the server sends as pages of changes since a cursor. */
export function createFeed(
  { records, tabs, newId, background }: Context,
  { name, fetchPage, show, now }: FeedOptions,
) {
  const folder = `${CACHE}/${name}`;
  const headKey = `${folder}/head`;
  const exclusively = <T>(work: () => Promise<T>) => tabs.exclusively(CACHE, work);
  const justWritten = new Map<string, Row[]>();
  let tables: Tables = new Map();
  let applied: string[] = [];

  async function readChunk(id: string): Promise<Row[]> {
    const rows = justWritten.get(id) ?? (await readJson<Row[]>(records, `${folder}/${id}`));
    if (!rows) throw new Error('A part of the cache is missing');
    return rows;
  }

  async function writeChunks(rows: Row[]): Promise<string[]> {
    const ids: string[] = [];
    for (let start = 0; start < rows.length; start += CHUNK_ROWS) {
      const [id, chunk] = [newId(), rows.slice(start, start + CHUNK_ROWS)];
      await records.set(`${folder}/${id}`, JSON.stringify(chunk));
      justWritten.set(id, chunk);
      ids.push(id);
    }
    return ids;
  }

  /** Chunk by chunk, so that the screen gets its turn in between. */
  async function apply({ chunks, syncedAt }: Head) {
    if (syncedAt === null) return;
    const continues = applied.every((id, index) => chunks[index] === id);
    const added: Row[][] = [];
    for (const id of chunks.slice(continues ? applied.length : 0)) added.push(await readChunk(id));
    tables = withRows(continues ? tables : new Map(), added);
    applied = chunks;
    show(tables, syncedAt);
  }

  async function catchUp(): Promise<Head> {
    const head = (await readJson<Head>(records, headKey)) ?? NO_HEAD;
    await apply(head);
    return head;
  }

  async function removeUnused(head: Head) {
    const used = new Set(['head', ...head.chunks, ...head.staged]);
    for (const id of idsIn(folder, await records.keys()))
      if (!used.has(id)) await records.remove(`${folder}/${id}`);
  }

  async function compact(head: Head) {
    const count = [...tables.values()].reduce((sum, table) => sum + table.size, 0);
    if (head.chunks.length <= (2 * count) / CHUNK_ROWS + SPARE_CHUNKS) return;
    const rows = [...tables].flatMap(([table, held]) =>
      [...held].map(([id, { value, text }]): Row => [table, id, value, text]),
    );
    const next = { ...head, chunks: await writeChunks(rows) };
    await records.set(headKey, JSON.stringify(next));
    applied = next.chunks;
    await removeUnused(next);
  }

  async function append(before: Head, page: FeedPage): Promise<Head> {
    const stagedReplaces = page.reset || before.stagedReplaces;
    const staged = [...(page.reset ? [] : before.staged), ...(await writeChunks(page.rows))];
    const { cursor } = page;
    const head: Head = page.hasMore
      ? { ...before, staged, stagedReplaces, cursor }
      : {
          chunks: stagedReplaces ? staged : [...before.chunks, ...staged],
          syncedAt: now(),
          staged: [],
          stagedReplaces: false,
          cursor,
        };
    await records.set(headKey, JSON.stringify(head));
    if (page.hasMore) return head;
    await apply(head);
    tabs.announce(headKey);
    await background.attempt(stagedReplaces ? removeUnused(head) : compact(head));
    justWritten.clear();
    return head;
  }

  /** A cache that cannot be read is fetched again whole, and replaced only once that has worked. */
  const startingPoint = () =>
    catchUp().catch((error: unknown) => {
      background.note(error);
      return NO_HEAD;
    });

  return {
    headKey,
    load: () => exclusively(catchUp),

    async refresh() {
      let head = await exclusively(startingPoint);
      for (let more = true; more;) {
        const since = head.cursor;
        const page = await fetchPage(since);
        head = await exclusively(async () => {
          const current = await (since === undefined ? startingPoint() : catchUp());
          // Another tab moved the cache on, or it was cleared: this page no longer follows from it.
          if (current.cursor !== since) return current;
          more = page.hasMore;
          return append(current, { ...page, reset: page.reset || since === undefined });
        });
      }
    },
  };
}
