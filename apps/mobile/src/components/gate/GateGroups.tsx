import type { GateBoard } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Card, Columns, Section, Text } from '../common';
import { LongRowGroup } from '../inspection/LongRowGroup';
import { groupsOf, type GateGroup } from './gate-board';
import { ClearedRow, LoadingRow, RefusedRow } from './GateRows';

const FIRST_ROWS = 10;

interface GateGroupsProps {
  board: GateBoard;
  branchId: string;
  depotId: string | undefined;
}

/** Side by side where there is room. */
export function GateGroups({ board, branchId, depotId }: GateGroupsProps) {
  const now = useNow();
  const { cleared, refused, loaded } = groupsOf(board, now, depotId);
  const unacknowledged = new Set(board.unacknowledged.map(({ id }) => id));
  const problemsFirst = [...loaded].sort((one, other) => Number(!one.problem) - Number(!other.problem));
  return (
    <Columns min={280} gap="lg">
      <Group
        group="cleared"
        items={cleared}
        renderRow={(truck) => <ClearedRow key={truck.inspectionId} truck={truck} now={now} />}
      />
      <Group
        group="refused"
        items={refused}
        renderRow={(truck) => <RefusedRow key={truck.inspectionId} truck={truck} branchId={branchId} />}
      />
      <Group
        group="loaded"
        items={problemsFirst}
        renderRow={(loading) => (
          <LoadingRow
            key={loading.id}
            loading={loading}
            unacknowledged={unacknowledged.has(loading.id)}
            testID="gate-loaded-item"
          />
        )}
      />
    </Columns>
  );
}

interface GroupProps<Item> {
  group: GateGroup;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

function Group<Item>({ group, items, renderRow }: GroupProps<Item>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={`${t(`gate.${group}.title`)} · ${format.number(items.length)}`} testID={`gate-${group}`}>
      {items.length > 0 ? (
        <LongRowGroup items={items} first={FIRST_ROWS} renderRow={renderRow} />
      ) : (
        <Card>
          <Text color="muted">{t(`gate.${group}.empty`)}</Text>
        </Card>
      )}
    </Section>
  );
}
