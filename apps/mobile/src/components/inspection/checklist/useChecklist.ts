import {
  emptyAnswer,
  evaluateInspection,
  followsOthers,
  judgeAnswer,
  type Answer,
  type Check,
  type InspectionInput,
} from '@loadgate/shared';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { judgeChecklist } from './checklist-state';
import { movedEvidence, withEvidenceFor, type DraftAnswer } from './nok-evidence';
import { useAnswerForm } from './useAnswerForm';

interface ChecklistInput extends Pick<InspectionInput, 'template' | 'facts' | 'defects' | 'evaluatedOn'> {
  defaultAnswers: readonly Answer[];
}

/**
 * A checklist being filled in. Answers are edited in `form` only; `store` holds the verdicts computed from them.
 * The returned object never changes: each card subscribes to its own point, so a tap renders only that card.
 */
export function useChecklist({ template, facts, defects, evaluatedOn, defaultAnswers }: ChecklistInput) {
  const form = useAnswerForm(defaultAnswers);
  const [store] = useState(() =>
    createStore(() => judgeChecklist({ template, facts, defects, evaluatedOn, answers: defaultAnswers })),
  );

  const latest = useRef({ template, facts, defects, evaluatedOn });
  useLayoutEffect(() => {
    const before = latest.current;
    latest.current = { template, facts, defects, evaluatedOn };
    if (shallow(before, latest.current)) return;
    // New facts can rename a repeat, so every card is drawn again. Otherwise unchanged cards are kept.
    const previous = before.facts === facts ? store.getState() : undefined;
    store.setState(judgeChecklist({ ...latest.current, answers: form.all() }, previous));
  }, [template, facts, defects, evaluatedOn, store, form]);

  const checklist = useMemo(() => {
    const answerTo = ({ key, point, instance }: Check): DraftAnswer =>
      form.get(key) ?? emptyAnswer(point.id, instance?.key);

    /** Changes an answer without computing the verdicts again. Call `judge` afterwards. */
    function enter(check: Check, changes: Partial<DraftAnswer>) {
      const scope = {
        today: latest.current.evaluatedOn,
        facts: latest.current.facts,
        instance: check.instance,
        earlier: () => [],
      };
      const verdictOf = (answer: Answer) => judgeAnswer(check.point, answer, scope).verdict;
      const before = answerTo(check);
      const now = { ...before, ...changes };
      // Whatever is entered now makes the answer this inspector's own.
      delete now.carriedFrom;
      // A repair keeps the evidence of before and after apart itself.
      const isRepair = before.beforeRepair ?? now.beforeRepair;
      form.set(
        isRepair || followsOthers(check.point)
          ? now
          : withEvidenceFor(now, verdictOf(before), verdictOf(now), check.point),
      );
    }

    /** Computes the verdicts from the form. `current` is the key of the point being worked on. */
    function judge(current?: string) {
      const previous = store.getState();
      const judgeForm = () => judgeChecklist({ ...latest.current, answers: form.all() }, previous);
      let judged = judgeForm();
      const moved = movedEvidence(previous.checks, judged.evaluation.checks, answerTo);
      for (const answer of moved) form.set(answer);
      if (moved.length > 0) judged = judgeForm();
      store.setState({ ...judged, current, spotlit: false });
    }

    function change(check: Check, changes: Partial<DraftAnswer>) {
      enter(check, changes);
      judge(check.key);
    }

    /** The points that would apply with this answer. */
    const checksWith = (answer: Answer) =>
      evaluateInspection({ ...latest.current, answers: [...form.all(), answer] }).checks;

    return { form, store, checksWith, answerTo, enter, judge, change };
  }, [form, store]);

  useEffect(() => form.subscribe((changed) => changed === 'all' && checklist.judge()), [form, checklist]);
  // Other facts can turn a formula's verdict, also while the checklist was closed.
  useEffect(() => {
    const { checks, evaluation, current } = store.getState();
    if (movedEvidence(checks, evaluation.checks, checklist.answerTo).length > 0) checklist.judge(current);
  }, [facts, store, checklist]);
  return checklist;
}

export type Checklist = ReturnType<typeof useChecklist>;
