import type { AnswerValue, Check, Reader, Sheet } from '@loadgate/shared';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { InspectionMedia } from '../inspection-media';
import type { ChecklistState } from './checklist-state';
import type { DraftAnswer } from './nok-evidence';
import type { Checklist } from './useChecklist';

/** A modal opened for a point. It is mounted above the list, since cards unmount as they scroll away. */
export type PointTask = { check: Check } & (
  { kind: 'photo' | 'scan' | 'sign' | 'sheet' } | { kind: 'annotate'; photoId: string }
);

export interface ChecklistTools extends Checklist {
  reader: Reader;
  /** Sets the value, then scrolls to the next unanswered point. */
  answer: (check: Check, value: AnswerValue) => void;
  /** Scrolls on from a point whose answer was typed. */
  leave: (check: Check) => void;
  /** Keeps the point in view while the keyboard is open. */
  typeIn: (check: Check) => void;
  begin: (task: PointTask) => void;
}

export const ChecklistContext = createContext<ChecklistTools | null>(null);
export const MediaContext = createContext<InspectionMedia | null>(null);
/** The sheets that a draft began with. */
export const DraftSheetsContext = createContext<readonly Sheet[]>([]);

function provided<Value>(value: Value | null): Value {
  if (!value) throw new Error('A point card needs ControlPoints around it');
  return value;
}

export const useChecklistTools = () => provided(useContext(ChecklistContext));
export const useInspectionMedia = () => provided(useContext(MediaContext));

/** Selects from a point's answer in the form, and renders again only when the selection changes. */
export function useTyped<Slice>(key: string, select: (typed: DraftAnswer | undefined) => Slice): Slice {
  const { form } = useChecklistTools();
  return useSyncExternalStore(form.subscribe, () => select(form.get(key)));
}

export const useChecklistState = <Slice>(select: (state: ChecklistState) => Slice) =>
  useStore(useChecklistTools().store, select);
