import type { AnswerValue, Check, Reader } from '@loadgate/shared';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { InspectionMedia } from '../inspection-media';
import type { ChecklistState } from './checklist-state';
import type { DraftAnswer } from './nok-evidence';
import type { Checklist } from './useChecklist';

/** Work that covers the list. It lives above the cards, which come and go as the list scrolls. */
export type PointTask = { check: Check } & (
  { kind: 'photo' | 'sign' | 'sheet' } | { kind: 'annotate'; photoId: string }
);

export interface ChecklistTools extends Checklist {
  reader: Reader;
  /** Answers with one tap, then leads on. */
  answer: (check: Check, value: AnswerValue) => void;
  /** Leads on from a point whose answer was typed. */
  leave: (check: Check) => void;
  /** Keeps the point in view while the keyboard is open. */
  typeIn: (check: Check) => void;
  begin: (task: PointTask) => void;
}

export const ChecklistContext = createContext<ChecklistTools | null>(null);
export const MediaContext = createContext<InspectionMedia | null>(null);

function provided<Value>(value: Value | null): Value {
  if (!value) throw new Error('A point card needs ControlPoints around it');
  return value;
}

export const useChecklistTools = () => provided(useContext(ChecklistContext));
export const useInspectionMedia = () => provided(useContext(MediaContext));

/** Picks from what has been typed for a point, which is undefined until something is. */
export function useTyped<Slice>(key: string, select: (typed: DraftAnswer | undefined) => Slice): Slice {
  const { edits, typedAt } = useChecklistTools();
  return useStore(edits, () => select(typedAt(key)));
}

export const useChecklistState = <Slice>(select: (state: ChecklistState) => Slice) =>
  useStore(useChecklistTools().store, select);
