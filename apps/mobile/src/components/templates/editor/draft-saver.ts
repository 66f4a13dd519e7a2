import {
  type ApiError,
  baseAfterDiscard,
  type Choices,
  editableContent,
  type EditsHolder,
  type GoneError,
  isRejectedRequest,
  type LoadgateApi,
  saveEdits,
  type Template,
  type TemplateContent,
  templateSaveTarget,
} from '@loadgate/shared';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { UnsentEditsStore } from '../../../stores/unsent-edits';
import type { ClashQuestion } from '../../saving/ClashDialog';
import type { Editor } from './editor-store';

/** Edits that the server does not have yet, with the copy that they started from. */
export interface UnsentEdits {
  base: Template;
  content: TemplateContent;
  /** Sent without an answer: the server may or may not have it. */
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
  /** Why the status is `refused`: the server's error, or that the template or its draft is gone. */
  error?: ApiError;
  gone?: GoneError;
  question?: ClashQuestion<TemplateContent>;
  /** How many saves of colleagues were joined in. */
  joins: number;
}

const SLOW_SAVE_MS = 1000;

export type DraftSaver = ReturnType<typeof createDraftSaver>;

/** Saves the editor's content to the server or, failing that, to the device. */
export function createDraftSaver(
  editor: Editor,
  api: Pick<LoadgateApi, 'templates' | 'templateLibrary'>,
  unsent: UnsentEditsStore<UnsentEdits>,
  start: Template | UnsentEdits,
) {
  const resumed = 'base' in start;
  const sending = resumed
    ? { base: start.base, unanswered: start.unanswered }
    : { base: start, unanswered: null };
  const store = createStore<SaverState>(() => ({
    base: sending.base,
    status: resumed ? 'saving' : 'saved',
    safe: true,
    unkept: false,
    joins: 0,
  }));
  const { getState, setState } = store;
  const target = templateSaveTarget(api, sending.base.id);
  const current = () => editor.store.getState().content;

  let onServer = resumed ? null : current();
  let onDevice = resumed ? current() : null;
  let following = false;
  // Two queues, so that a request that hangs never keeps edits off the device.
  const [serverQueue, deviceQueue] = [pLimit(1), pLimit(1)];

  const keepOnDevice = () =>
    deviceQueue(async () => {
      const content = current() === onServer ? null : current();
      let unkept = false;
      try {
        if (content) await unsent.keep({ ...sending, content });
        else if (onDevice) await unsent.clear();
        onDevice = content;
      } catch {
        unkept = current() !== onServer;
      }
      setState({ unkept, safe: [onDevice, onServer].includes(current()) });
    });

  const ask: EditsHolder<TemplateContent>['ask'] = async (clashes, ways) => {
    if (!following) return undefined;
    void keepOnDevice();
    const choices = await new Promise<Choices | undefined>((answer) =>
      setState({ status: 'clashing', question: { clashes, ways, answer } }),
    );
    setState({ question: undefined, ...(choices && { status: 'saving' }) });
    return choices;
  };

  async function saveOnce(fetchFirst: boolean) {
    let lastRead = current();
    const send: typeof target.send = (content, base) => {
      onServer = null;
      return target.send(content, base);
    };
    const write = (joined: TemplateContent) => {
      onServer = null;
      editor.restart(joined);
      setState({ joins: getState().joins + 1 });
    };
    const read = () => (lastRead = current());
    const outcome = await saveEdits({ ...target, send }, sending, { read, write, ask }, { fetchFirst });
    if (outcome.status === 'undecided') setState({ status: 'clashing' });
    if (outcome.status === 'gone') setState({ status: 'refused', gone: outcome.gone });
    onServer = outcome.status === 'saved' ? lastRead : null;
    return outcome.status === 'saved';
  }

  async function saveToServer(fetchFirst: boolean, askAgain: boolean) {
    const { status, gone } = getState();
    if (gone || (status === 'clashing' && !askAgain)) return;
    try {
      if (fetchFirst && !(await saveOnce(true))) return;
      while (current() !== onServer) if (!(await saveOnce(false))) return;
      setState({ status: 'saved', error: undefined });
    } catch (error) {
      setState(isRejectedRequest(error) ? { status: 'refused', error } : { status: 'offline' });
    } finally {
      setState({ base: sending.base });
    }
  }

  /**
   * Resolves to whether the server now has everything, and never throws. A clash that the user put off is asked
   * only with `askAgain`. Storing a long template is felt while typing, so `whileTyping` does it only if the server is slow.
   */
  async function save({ fetchFirst = false, askAgain = false, whileTyping = false } = {}): Promise<boolean> {
    const slow = whileTyping ? setTimeout(() => void keepOnDevice(), SLOW_SAVE_MS) : void keepOnDevice();
    await serverQueue(() => saveToServer(fetchFirst, askAgain));
    clearTimeout(slow);
    await keepOnDevice();
    return getState().status === 'saved';
  }

  function startFrom(base: Template) {
    Object.assign(sending, { base, unanswered: null });
    setState({ base, gone: undefined, error: undefined });
  }

  return {
    store,
    save,
    isIdle: () => serverQueue.activeCount === 0,
    /** Saves, having first fetched what colleagues did. */
    refresh: () => save({ fetchFirst: true }),
    notePublished: startFrom,

    /** Drops the edits and takes the server's copy as it is. */
    restartFrom(base: Template) {
      startFrom(base);
      onServer = editableContent(base);
      setState({ status: 'saved' });
      editor.restart(onServer);
      void keepOnDevice();
    },

    /** Makes the edits the draft again, after a colleague discarded it. */
    async restoreDraft() {
      startFrom(await baseAfterDiscard(api, sending.base));
      setState({ status: 'saving' });
      await save();
    },

    /** Removes the edits from the device, after the template was deleted. */
    forget() {
      onServer = current();
      return keepOnDevice();
    },

    /** Calls `onEdit` for each unsaved change, until the function that it returns is called, which saves one last time. */
    follow(onEdit: () => void) {
      following = true;
      if (current() !== onServer) void save();
      const unsubscribe = editor.store.subscribe(({ content }, before) => {
        const { status, safe } = getState();
        if (content === before.content || (content === onServer && status === 'saved')) return;
        if (safe || status === 'saved')
          setState({ safe: false, status: status === 'saved' ? 'saving' : status });
        onEdit();
      });
      return () => {
        following = false;
        getState().question?.answer();
        unsubscribe();
        return save();
      };
    },
  };
}
