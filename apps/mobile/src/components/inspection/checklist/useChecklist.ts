import { emptyAnswer, judgeValue, type Answer, type Check, type InspectionInput } from '@loadgate/shared';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createStore } from 'zustand';
import { fieldName, toAnswers, toFields, type AnswerFields } from './answer-fields';
import { judgeChecklist } from './checklist-state';
import { withEvidenceFor, type DraftAnswer } from './nok-evidence';

export interface ChecklistInput extends Pick<InspectionInput, 'template' | 'facts' | 'evaluatedOn'> {
  defaultAnswers: readonly Answer[];
  /** Gets every answer as typed, hidden ones included. */
  onChange?: (answers: Answer[]) => void;
}

/** The form holds what was typed and the store what it amounts to, so that a tap renders only its own card. */
export function useChecklist({ template, facts, evaluatedOn, defaultAnswers, onChange }: ChecklistInput) {
  const [defaultValues] = useState(() => toFields(defaultAnswers));
  const { getValues, setValue, reset } = useForm<AnswerFields>({ defaultValues });
  const [store] = useState(() =>
    createStore(() => judgeChecklist({ template, facts, evaluatedOn, answers: defaultAnswers })),
  );

  // The form's own watchers would have it copy every answer at each tap.
  const [edits] = useState(() => createStore(() => 0));

  const latest = useRef({ template, facts, evaluatedOn, onChange });
  useLayoutEffect(() => {
    const before = latest.current;
    latest.current = { template, facts, evaluatedOn, onChange };
    if (before.template === template && before.facts === facts && before.evaluatedOn === evaluatedOn) return;
    // Other facts can rename a repeat, so only a changed template keeps the cards that it did not touch.
    const previous = before.facts === facts ? store.getState() : undefined;
    store.setState(
      judgeChecklist({ template, facts, evaluatedOn, answers: toAnswers(getValues()) }, previous),
    );
  }, [template, facts, evaluatedOn, onChange, store, getValues]);

  return useMemo(() => {
    const judge = (current?: string) =>
      store.setState((state) => ({
        ...judgeChecklist({ ...latest.current, answers: toAnswers(getValues()) }, state),
        current,
        spotlit: false,
      }));
    const typedAt = (key: string) => getValues(fieldName(key));
    const answerTo = ({ key, point, instance }: Check) =>
      typedAt(key) ?? emptyAnswer(point.id, instance?.key);
    const publish = (answers: Answer[]) => {
      edits.setState((count) => count + 1);
      latest.current.onChange?.(answers);
    };
    /** Shows and saves an answer. What it amounts to waits for `judge`. */
    const enter = (check: Check, changes: Partial<DraftAnswer>) => {
      const verdictOf = ({ value }: Answer) =>
        judgeValue(check.point, value, latest.current.evaluatedOn).verdict;
      const before = answerTo(check);
      const now = { ...before, ...changes };
      setValue(fieldName(check.key), withEvidenceFor(now, verdictOf(before), verdictOf(now)));
      publish(toAnswers(getValues()));
    };
    return {
      edits,
      typedAt,
      enter,
      judge,
      store,
      answerTo,
      change(check: Check, changes: Partial<DraftAnswer>) {
        enter(check, changes);
        judge(check.key);
      },
      /** For adding and removing repeats, which renumbers answers. */
      rearrange(transform: (answers: Answer[]) => Answer[]) {
        const answers = transform(toAnswers(getValues()));
        reset(toFields(answers));
        publish(answers);
        judge();
      },
    };
  }, [edits, store, getValues, setValue, reset]);
}

export type Checklist = ReturnType<typeof useChecklist>;
