import { ApiError } from '../../api/api-error';
import { joinEdits, type Choices, type Clash, type JoinRule } from './join-edits';
import { sameValue, type Side } from './versions';

/** What is being edited no longer exists. `into` names the record that a merge left. */
export class GoneError extends Error {
  override readonly name = 'GoneError';

  constructor(
    readonly reason: 'deleted' | 'merged' | 'discarded',
    readonly into?: { id: string; name: string },
  ) {
    super(reason);
  }
}

/** How one kind of thing is read, written and joined. `Content` is the part of it that a user edits. */
export interface SaveTarget<Stored, Content> {
  rule: JoinRule<Content>;
  contentOf(stored: Stored): Content;
  /** The server's copy. A 404 means that it was deleted; throw a `GoneError` to give another reason. */
  fetch(base: Stored | undefined): Promise<Stored>;
  /** Updates at `base.revision`. Without a base it creates, under an id that stays the same on every try. */
  send(content: Content, base: Stored | undefined): Promise<Stored>;
}

/** `ways` is the whole result if one side won every clash. Resolves to undefined if the user decides later. */
export type AskClashes<Content> = (
  clashes: Clash[],
  ways: Record<Side, Content>,
) => Promise<Choices | undefined>;

/** The form or editor that holds the user's edits. */
export interface EditsHolder<Content> {
  read(): Content;
  /** Takes the edits back with a colleague's joined in. */
  write(joined: Content): void;
  ask: AskClashes<Content>;
}

/** What a save needs to remember. It is plain data, so it can be kept on the device with the edits. */
export interface SaveState<Stored, Content> {
  /** The server's copy that the edits start from. Undefined until the thing is created. */
  base?: Stored;
  /** Sent without an answer: the server may or may not have it. */
  unanswered?: Content | null;
}

export type SaveOutcome<Stored> =
  /** `joined`: the result holds a colleague's change that the user had not seen. */
  | { status: 'saved'; stored: Stored; joined: boolean }
  | { status: 'undecided' }
  | { status: 'gone'; gone: GoneError };

export const isRejectedRequest = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500;

const isNotFound = (error: unknown) => error instanceof ApiError && error.status === 404;
const isOutdated = (error: unknown) =>
  error instanceof ApiError && (error.is('staleRevision') || error.is('alreadyExists'));

/**
 * Sends the edits. If the server's copy has changed, it joins that in, asks about clashes, and sends again.
 * It updates `state` as it goes, so after any error it can be called again. With `fetchFirst`, it sends only what
 * the server lacks.
 */
export async function saveEdits<Stored extends { revision: number }, Content>(
  target: SaveTarget<Stored, Content>,
  state: SaveState<Stored, Content>,
  holder: EditsHolder<Content>,
  { fetchFirst = false } = {},
): Promise<SaveOutcome<Stored>> {
  const { rule } = target;
  let joined = false;

  async function fetchChanged() {
    try {
      const stored = await target.fetch(state.base);
      return stored.revision === state.base?.revision ? undefined : stored;
    } catch (error) {
      if (!isNotFound(error)) throw error;
      if (state.base) throw new GoneError('deleted');
      return undefined;
    }
  }

  /** If the unanswered save did arrive, later edits on both sides start from it. */
  function commonStart(theirs: Content) {
    const base = state.base && target.contentOf(state.base);
    const sent = state.unanswered;
    if (!sent) return base;
    return !base || sameValue(joinEdits(rule, { base, mine: sent, theirs }).joined, theirs) ? sent : base;
  }

  /** False if the user left a clash undecided. */
  async function joinIn(stored: Stored, choices: Choices = {}): Promise<boolean> {
    const theirs = target.contentOf(stored);
    const versions = { base: commonStart(theirs), mine: holder.read(), theirs };
    const result = joinEdits(rule, versions, choices);
    if (result.clashes.some(({ key }) => !choices[key])) {
      const way = (side: Side) => joinEdits(rule, versions, {}, side).joined;
      const chosen = await holder.ask(result.clashes, { mine: way('mine'), theirs: way('theirs') });
      return !!chosen && joinIn(stored, chosen);
    }
    Object.assign(state, { base: stored, unanswered: null });
    if (!sameValue(result.joined, versions.mine)) {
      joined = true;
      holder.write(result.joined);
    }
    return true;
  }

  /** Resolves to the newer copy that stood in the way, if any. */
  async function send() {
    const [content, earlier] = [holder.read(), state.unanswered];
    state.unanswered = content;
    try {
      Object.assign(state, { base: await target.send(content, state.base), unanswered: null });
      return undefined;
    } catch (error) {
      if (isRejectedRequest(error) || error instanceof GoneError) state.unanswered = earlier;
      const newer = isOutdated(error) || isNotFound(error) ? await fetchChanged() : undefined;
      if (newer) return newer;
      // An earlier try created it, and it has been deleted since.
      throw earlier && !state.base && isOutdated(error) ? new GoneError('deleted') : error;
    }
  }

  try {
    let fetched = fetchFirst || !!state.unanswered;
    let newer = fetched ? await fetchChanged() : undefined;
    for (;;) {
      if (newer && !(await joinIn(newer))) return { status: 'undecided' };
      if (fetched && state.base && sameValue(holder.read(), target.contentOf(state.base))) {
        state.unanswered = null;
        return { status: 'saved', stored: state.base, joined };
      }
      newer = await send();
      if (!newer && state.base) return { status: 'saved', stored: state.base, joined };
      fetched = true;
    }
  } catch (error) {
    if (error instanceof GoneError) return { status: 'gone', gone: error };
    throw error;
  }
}
