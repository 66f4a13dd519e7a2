import { useMemo } from 'react';
import { useOwnFields } from '../../own-fields/useOwnFields';
import { useSettledPoints } from '../editor/editor-context';

/** What a formula's references are called. */
export function useFormulaNames() {
  const points = useSettledPoints();
  const ownFields = useOwnFields();
  return useMemo(() => ({ points, ownFields }), [points, ownFields]);
}

export type FormulaNames = ReturnType<typeof useFormulaNames>;

/** Words from the middle of a sentence, to stand alone. */
export const asLabel = (words: string) =>
  words.replace(/^(\(*)(\p{Ll})/u, (_all, start: string, letter: string) => start + letter.toUpperCase());
