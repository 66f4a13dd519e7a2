import type { Sheet } from '@loadgate/shared';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';
import {
  ChecklistContext,
  DraftSheetsContext,
  MediaContext,
  type PointTask,
} from './checklist/checklist-context';
import { FILTERS, missingAfter, type PointFilter } from './checklist/checklist-state';
import { ChecklistFooter } from './checklist/ChecklistFooter';
import { ChecklistToolbar } from './checklist/ChecklistToolbar';
import { PointList } from './checklist/PointList';
import { PointTasks } from './checklist/PointTasks';
import type { Checklist } from './checklist/useChecklist';
import { useGuidedScroll } from './checklist/useGuidedScroll';
import { useChecklistActions } from './checklist/useChecklistActions';
import type { InspectionMedia } from './inspection-media';

interface ControlPointsProps {
  checklist: Checklist;
  media: InspectionMedia;
  /** The sheets that a draft began with. Without them, the newest are shown. */
  sheets?: readonly Sheet[];
  /** Shows the result at all times, and not only a refusal. */
  showResult?: boolean;
  /** Each new object brings a point into view, by answer key or point id. */
  focus?: { key: string };
  onFinish?: () => void;
}

const UNFILTERED: { filter: PointFilter; hidden: ReadonlySet<string> } = { filter: 'all', hidden: new Set() };
const NO_SHEETS: Sheet[] = [];

/** Step 2 of an inspection, and the template editor's preview. It fills its parent. */
export function ControlPoints({
  checklist,
  media,
  sheets = NO_SHEETS,
  showResult = false,
  focus,
  onFinish,
}: ControlPointsProps) {
  const { store } = checklist;
  const { listRef, guide } = useGuidedScroll();
  // In a store, so that opening a sheet or the camera renders nothing of the list and its bars.
  const [tasks] = useState(() => createStore<{ task?: PointTask }>(() => ({})));
  const begin = useCallback((task: PointTask) => tasks.setState({ task }), [tasks]);
  const tools = useChecklistActions(checklist, guide, begin);
  const [view, setView] = useState(UNFILTERED);

  // A filter is applied only when chosen: hiding a card as it is answered would move the next one under the finger.
  const applyFilter = (filter: PointFilter) => {
    const left = store.getState().evaluation.checks.filter((check) => !FILTERS[filter](check));
    setView({ filter, hidden: new Set(left.map(({ key }) => key)) });
  };

  const goTo = (key: string | undefined) => {
    if (!key) return;
    if (view.hidden.has(key)) setView(UNFILTERED);
    store.setState({ current: key, spotlit: true });
    guide.jumpTo(key);
  };

  const goToNextMissing = () => {
    const { evaluation, current } = store.getState();
    goTo((missingAfter(evaluation, current) ?? missingAfter(evaluation, undefined))?.key);
  };

  const showFocus = useEffectEvent((wanted: string) =>
    goTo(
      store.getState().evaluation.checks.find(({ key, point }) => key === wanted || point.id === wanted)?.key,
    ),
  );
  useEffect(() => {
    if (focus) showFocus(focus.key);
  }, [focus]);

  // Inspecting again opens at the first point that is asked, past the answers that are carried over.
  const skipCarried = useEffectEvent(() => {
    if (!focus && checklist.form.all().some(({ carriedFrom }) => carriedFrom)) goToNextMissing();
  });
  useEffect(() => skipCarried(), []);

  return (
    <ChecklistContext value={tools}>
      <MediaContext value={media}>
        <View style={styles.fill} testID="control-points">
          <ChecklistToolbar filter={view.filter} onFilter={applyFilter} />
          <DraftSheetsContext value={sheets}>
            <PointList {...view} guide={guide} listRef={listRef} />
          </DraftSheetsContext>
          <ChecklistFooter showResult={showResult} onNextMissing={goToNextMissing} onFinish={onFinish} />
          <PointTasks tasks={tasks} sheets={sheets} />
        </View>
      </MediaContext>
    </ChecklistContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
