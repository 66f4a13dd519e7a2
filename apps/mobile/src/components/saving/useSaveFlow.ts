import {
  saveEdits,
  type Choices,
  type EditsHolder,
  type GoneError,
  type SaveState,
  type SaveTarget,
} from '@loadgate/shared';
import { useRef, useState } from 'react';
import type { ClashQuestion } from './ClashDialog';

/** Saves a form through `saveEdits`. Show `question` in a `ClashDialog`, and `gone` in a `GoneNotice`. */
export function useSaveFlow<Stored extends { revision: number }, Content>(start: SaveState<Stored, Content>) {
  const state = useRef({ base: start.base, unanswered: start.unanswered });
  const [base, setBase] = useState(start.base);
  const [question, setQuestion] = useState<ClashQuestion<Content>>();
  const [gone, setGone] = useState<GoneError>();

  /** Resolves to undefined if nothing was saved because of a clash or because the thing is gone. Other failures throw. */
  async function save(
    target: SaveTarget<Stored, Content>,
    content: Content,
    show: (joined: Content) => void,
  ) {
    let current = content;
    const holder: EditsHolder<Content> = {
      read: () => current,
      write: (joined) => show((current = joined)),
      ask: (clashes, ways) =>
        new Promise<Choices | undefined>((answer) => setQuestion({ clashes, ways, answer })).finally(() =>
          setQuestion(undefined),
        ),
    };
    const outcome = await saveEdits(target, state.current, holder).finally(() => setBase(state.current.base));
    setGone(outcome.status === 'gone' ? outcome.gone : undefined);
    return outcome.status === 'saved' ? outcome : undefined;
  }

  /** Further edits start from this copy. With none, the next save creates. */
  function restart(stored?: Stored) {
    state.current = { base: stored, unanswered: null };
    setBase(stored);
    setGone(undefined);
  }

  return { base, question, gone, save, restart, readState: (): SaveState<Stored, Content> => state.current };
}
