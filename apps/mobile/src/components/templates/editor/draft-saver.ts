import {
  ApiError,
  contentOf,
  diffTemplates,
  type LoadgateApi,
  type MergeSide,
  mergeTemplates,
  type Template,
  type TemplateContent,
  withUniqueIds,
} from '@loadgate/shared';
import { createStore } from 'zustand';
import type { UnsentShelf } from '../../../stores/unsent-edits';
import type { Editor } from './editor-store';

/** Edits that the server does not have yet, with the copy that they started from. */
export interface UnsentEdits {
  base: Template;
  content: TemplateContent;
  /** Sent without an answer: the server may or may not hold it. */
  unanswered: TemplateContent | null;
}

export interface SaverState {
  /** The server's copy that the edits start from. */
  base: Template;
  status: 'saved' | 'saving' | 'offline' | 'refused' | 'clashing';
  /** Whether the server or this device has every edit. */
  safe: boolean;
  /** The device failed to store edits that the server lacks. */
  unkept: boolean;
  refusal: ApiError | null;
  /** A colleague's save that waits for its clashes to be settled. */
  theirs: Template | null;
  /** How many saves of colleagues were joined in. */
  merges: number;
}

const SAVE_AFTER_MS = 1500;
const SLOW_SAVE_MS = 1000;
const RETRY_AFTER_MS = 5000;

export const editableContent = (template: TemplateContent): TemplateContent => ({
  ...contentOf(template),
  sections: withUniqueIds(template.sections),
});

const same = (one: TemplateContent, other: TemplateContent) => diffTemplates(one, other).length === 0;

const isRefusal = (error: unknown): error is ApiError => error instanceof ApiError && error.status < 500;

export type DraftSaver = ReturnType<typeof createDraftSaver>;

/** Saves the editor's content: to the server or, failing that, the device, and joins in what colleagues saved. */
export function createDraftSaver(
  editor: Editor,
  { templates }: Pick<LoadgateApi, 'templates'>,
  shelf: UnsentShelf<UnsentEdits>,
  start: Template | UnsentEdits,
) {
  const resumed = 'base' in start;
  const store = createStore<SaverState>(() => ({
    base: resumed ? start.base : start,
    status: resumed ? 'saving' : 'saved',
    safe: true,
    unkept: false,
    refusal: null,
    theirs: null,
    merges: 0,
  }));
  const { getState, setState } = store;
  const params = { id: getState().base.id };
  const current = () => editor.store.getState().content;

  let saved = resumed ? null : current();
  let kept = current();
  let shelved = resumed;
  let unanswered = resumed ? start.unanswered : null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let saving = Promise.resolve();
  let shelving = Promise.resolve();

  function saveIn(delayMs: number) {
    clearTimeout(timer);
    if (running) timer = setTimeout(() => void save({ unhurried: getState().status === 'saving' }), delayMs);
  }

  /** Has a queue of its own, so that a request that hangs never keeps edits off the device. */
  function shelve() {
    shelving = shelving
      .then(async () => {
        const content = current();
        const unsent = content !== saved;
        if (unsent) await shelf.keep({ base: getState().base, content, unanswered });
        else if (shelved) await shelf.clear();
        shelved = unsent;
        kept = content;
      })
      .then(
        () => false,
        () => current() !== saved,
      )
      .then((unkept) => setState({ unkept, safe: [kept, saved].includes(current()) }));
    return shelving;
  }

  /** Takes the server's copy as it is, after this user published or discarded the draft. */
  function restartFrom(base: Template) {
    saved = editableContent(base);
    unanswered = null;
    setState({ base, theirs: null, refusal: null, status: 'saved' });
    editor.restart(saved);
    void shelve();
  }

  function join(theirs: Template, choices?: Record<string, MergeSide>) {
    const { base, merges } = getState();
    // The save whose reply was lost, or a change of nothing that is edited here, such as publishing.
    if (same(base, theirs) || (unanswered && same(unanswered, theirs))) return setState({ base: theirs });
    const { merged, clashes } = mergeTemplates(base, current(), editableContent(theirs), choices);
    if (clashes.length > 0 && !choices) return setState({ theirs, status: 'clashing' });
    setState({ base: theirs, theirs: null, merges: merges + 1 });
    if (same(merged, theirs)) restartFrom(theirs);
    else editor.restart(merged);
  }

  async function sendOnce() {
    const content = current();
    [saved, unanswered] = [null, content];
    try {
      const base = await templates.update({
        params,
        body: { ...content, revision: getState().base.revision },
      });
      [saved, unanswered] = [content, null];
      setState({ base });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      unanswered = null;
      if (!error.is('staleRevision')) throw error;
      await catchUp();
    }
  }

  async function send() {
    // Whether that save arrived decides what the edits start from, even if they have since been undone.
    if (unanswered) await catchUp();
    while (current() !== saved && !getState().theirs) await sendOnce();
    if (!getState().theirs) setState({ status: 'saved', refusal: null });
  }

  async function catchUp() {
    const theirs = await templates.get({ params });
    if (theirs.revision !== getState().base.revision) join(theirs);
    unanswered = null;
  }

  function fail(error: unknown) {
    if (isRefusal(error)) return setState({ status: 'refused', refusal: error });
    setState({ status: 'offline' });
    saveIn(RETRY_AFTER_MS);
  }

  /** Resolves to whether the server now has everything. Never throws. */
  async function save({ unhurried = false, catchingUp = false } = {}): Promise<boolean> {
    clearTimeout(timer);
    // Storing a long template is felt while typing, so a routine save does it only if the server is slow.
    const slow = unhurried ? setTimeout(() => void shelve(), SLOW_SAVE_MS) : void shelve();
    saving = saving
      .then(catchingUp ? catchUp : undefined)
      .then(send)
      .catch(fail)
      .then(shelve);
    await saving;
    clearTimeout(slow);
    return getState().status === 'saved';
  }

  return {
    store,
    save: () => save(),
    /** Saves, having first fetched what colleagues did. */
    refresh: () => save({ catchingUp: true }),
    restartFrom,
    notePublished: (base: Template) => setState({ base }),

    settleClashes(choices: Record<string, MergeSide>) {
      const { theirs } = getState();
      setState({ theirs: null, status: 'saving' });
      if (theirs) join(theirs, choices);
      void save();
    },

    /** Follows the editor until the function that it returns is called, which saves one last time. */
    follow() {
      running = true;
      if (current() !== saved) void save();
      const unsubscribe = editor.store.subscribe(({ content }, before) => {
        if (content === before.content || (content === saved && getState().status === 'saved')) return;
        const { status, safe } = getState();
        if (safe || status === 'saved')
          setState({ safe: false, status: status === 'saved' ? 'saving' : status });
        saveIn(SAVE_AFTER_MS);
      });
      return () => {
        running = false;
        unsubscribe();
        return save();
      };
    },
  };
}
