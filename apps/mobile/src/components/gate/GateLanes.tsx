import type { GateBoard } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Card, Columns, Section, Text } from '../common';
import { LongRowGroup } from '../inspection/LongRowGroup';
import { lanesOf, type GateLane } from './gate-board';
import { ClearedRow, LoadingRow, RefusedRow } from './GateRows';

const FIRST_ROWS = 10;

interface GateLanesProps {
  board: GateBoard;
  branchId: string;
  depotId: string | undefined;
}

/** Side by side where there is room. */
export function GateLanes({ board, branchId, depotId }: GateLanesProps) {
  const now = useNow();
  const { cleared, refused, loaded } = lanesOf(board, now, depotId);
  const unacknowledged = new Set(board.unacknowledged.map(({ id }) => id));
  const problemsFirst = [...loaded].sort((one, other) => Number(!one.problem) - Number(!other.problem));
  return (
    <Columns min={280} gap="lg">
      <Lane
        lane="cleared"
        items={cleared}
        renderRow={(truck) => <ClearedRow key={truck.inspectionId} truck={truck} now={now} />}
      />
      <Lane
        lane="refused"
        items={refused}
        renderRow={(truck) => <RefusedRow key={truck.inspectionId} truck={truck} branchId={branchId} />}
      />
      <Lane
        lane="loaded"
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

interface LaneProps<Item> {
  lane: GateLane;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

function Lane<Item>({ lane, items, renderRow }: LaneProps<Item>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={`${t(`gate.${lane}.title`)} · ${format.number(items.length)}`} testID={`gate-${lane}`}>
      {items.length > 0 ? (
        <LongRowGroup items={items} first={FIRST_ROWS} renderRow={renderRow} />
      ) : (
        <Card>
          <Text color="muted">{t(`gate.${lane}.empty`)}</Text>
        </Card>
      )}
    </Section>
  );
}
