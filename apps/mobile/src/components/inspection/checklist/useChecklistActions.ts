import type { Check } from '@loadgate/shared';
import { useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { afterPaint } from '../../../hooks/after-paint';
import { useReader } from '../../../hooks/useReader';
import { viewOf } from '../../points/point-views';
import type { ChecklistTools } from './checklist-context';
import { isMissing, missingAfter, type ChecklistState } from './checklist-state';
import type { Checklist } from './useChecklist';
import type { Guide } from './useGuidedScroll';

/** What the cards can do. Finishing a point scrolls to the next; a NOK stays in view for its comment and photo. */
export function useChecklistActions(
  checklist: Checklist,
  guide: Guide,
  begin: ChecklistTools['begin'],
): ChecklistTools {
  const reader = useReader();
  const { store } = checklist;

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      const { current } = store.getState();
      if (current) guide.showEnd(current);
    });
    return () => shown.remove();
  }, [store, guide]);

  return useMemo(() => {
    const nextAfter = ({ key }: Check) => {
      const { checks, evaluation } = store.getState();
      const check = checks.get(key);
      return check && !isMissing(check) && check.verdict !== 'nok'
        ? missingAfter(evaluation, key)?.key
        : undefined;
    };
    const judgeAndScroll = (check: Check, before: ChecklistState) => {
      checklist.judge(check.key);
      const after = store.getState();
      const was = before.checks.get(check.key);
      const verdicts = [was?.verdict, after.checks.get(check.key)?.verdict];
      // Correcting an earlier answer keeps the place.
      const next = was && isMissing(was) ? nextAfter(check) : undefined;
      const reshaped =
        after.outline !== before.outline ||
        verdicts.includes('nok') ||
        !!check.point.photoRequired ||
        !!check.defects;
      guide.scrollAfterAnswer(check.key, next, reshaped);
    };
    return {
      ...checklist,
      reader,
      begin,
      answer(check, value) {
        const before = store.getState();
        checklist.enter(check, { value });
        // These buttons need no verdict to show the tap, so they paint before a long checklist is judged.
        if (viewOf(check.point).answeredByVerdict) afterPaint(() => judgeAndScroll(check, before));
        else judgeAndScroll(check, before);
      },
      leave: (check) => guide.scrollAfterAnswer(check.key, nextAfter(check), true),
      typeIn: ({ key }) => store.setState({ current: key, spotlit: false }),
    };
  }, [checklist, store, guide, reader, begin]);
}
