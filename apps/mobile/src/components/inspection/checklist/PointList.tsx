import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../../theme';
import { EmptyState } from '../../common';
import { askedBelow, DefectsAskedBelow } from '../defects/DefectsAskedBelow';
import { PointCard } from '../points/PointCard';
import { useChecklistState, useChecklistTools } from './checklist-context';
import type { PointFilter } from './checklist-state';
import { column } from './column';
import { AddRepeatButton, GroupHeading } from './GroupRows';
import { listRows, withDefectsRow, type ListRow } from './list-rows';
import type { Guide } from './useGuidedScroll';

interface PointListProps {
  filter: PointFilter;
  hidden: ReadonlySet<string>;
  guide: Guide;
  listRef: Ref<FlashListRef<ListRow>>;
}

const keyOf = ({ key }: ListRow) => key;
const kindOf = ({ kind }: ListRow) => kind;

// The list recycles its cells. A card is keyed so that no open keyboard or picker passes to another point.
function renderRow(item: ListRow, guide: Guide) {
  return (
    <View style={styles.row}>
      {item.kind === 'point' && <PointCard key={item.key} answerKey={item.key} />}
      {item.kind === 'defects' && <DefectsAskedBelow guide={guide} />}
      {item.kind === 'heading' && <GroupHeading group={item.group} removable={item.removable} />}
      {item.kind === 'add' && <AddRepeatButton section={item.section} count={item.count} />}
    </View>
  );
}

export const PointList = memo(function PointList({ filter, hidden, guide, listRef }: PointListProps) {
  const { t } = useChecklistTools().reader;
  const { groups } = useChecklistState((state) => state.outline);
  const listsDefects = useChecklistState((state) => filter === 'all' && askedBelow(state).size > 0);
  const rows = useMemo(() => {
    const listed = listRows(groups, hidden);
    return listsDefects ? withDefectsRow(listed) : listed;
  }, [groups, hidden, listsDefects]);
  const renderItem = useCallback(({ item }: ListRenderItemInfo<ListRow>) => renderRow(item, guide), [guide]);
  if (rows.length === 0)
    return <EmptyState icon="clipboard-check-outline" title={t(`checklist.empty.${filter}`)} />;
  return (
    <View style={styles.fill}>
      <FlashList
        key={filter}
        ref={listRef}
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        onScroll={guide.onScroll}
        onContentSizeChange={guide.onResize}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        testID="point-list"
      />
      <TapShield guide={guide} />
    </View>
  );
});

function TapShield({ guide }: { guide: Guide }) {
  return (
    useStore(guide.tapsBlocked) && (
      <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.lg },
  row: { ...column, paddingVertical: space.xs },
});
