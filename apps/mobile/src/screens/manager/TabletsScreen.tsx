import { tabletCode, type Tablet, type TabletState } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ChipGroup,
  DataList,
  EmptyState,
  QueryState,
  Row,
  Screen,
  Text,
  type Column,
  type IconName,
} from '../../components/common';
import { useTablets } from '../../components/gate/gate-queries';
import { TabletMenu } from '../../components/gate/TabletMenu';
import { useBranchTime } from '../../hooks/useBranchTime';
import { useSession } from '../../stores';
import type { Tone } from '../../theme';

const VIEWS = ['watched', 'others'] as const;

const STATE_LOOK: Record<TabletState, { tone: Tone; icon: IconName }> = {
  inUse: { tone: 'ok', icon: 'check-circle-outline' },
  silent: { tone: 'warning', icon: 'cloud-off-outline' },
  retired: { tone: 'neutral', icon: 'archive-outline' },
  keyEnded: { tone: 'neutral', icon: 'key-remove' },
  unused: { tone: 'neutral', icon: 'monitor' },
};

export function TabletsScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('watched');
  const query = useTablets(view === 'others');
  const toolbar = (
    <ChipGroup
      label={t('nav.Tablets')}
      options={VIEWS.map((value) => ({ value, label: t(`tablets.${value}.title`) }))}
      value={view}
      onChange={setView}
      testID="tablets-view"
    />
  );
  const empty = <EmptyState icon="tablet" title={t('tablets.none')} message={t(`tablets.${view}.empty`)} />;
  return (
    <Screen testID="tablets-screen" title={t('nav.Tablets')} scroll={false} width="list" toolbar={toolbar}>
      <QueryState query={query} isEmpty={(tablets) => tablets.length === 0} empty={empty}>
        {(tablets) => <TabletList tablets={tablets} />}
      </QueryState>
    </Screen>
  );
}

function TabletList({ tablets }: { tablets: Tablet[] }) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const branches = useSession((session) => session.branches);

  const name = ({ id }: Tablet) => (
    <Text variant="cardTitle">{t('tablets.name', { code: tabletCode(id) })}</Text>
  );
  const state = (tablet: Tablet) => (
    <Badge {...STATE_LOOK[tablet.state]} label={t(`tablets.state.${tablet.state}`)} />
  );
  const branch = ({ branchId }: Tablet) => branches.find(({ id }) => id === branchId)?.name ?? '';
  const contact = ({ lastContactAt, branchId }: Tablet) => branchTime(lastContactAt, branchId);
  const waiting = ({ waiting: total, waitingSince, branchId }: Tablet) =>
    waitingSince ? (
      <Text color="warning">
        {t('tablets.waitingSince', { total, time: branchTime(waitingSince, branchId) })}
      </Text>
    ) : (
      <Text color="muted">{t('tablets.nothingWaiting')}</Text>
    );

  const columns: Column<Tablet>[] = [
    { key: 'name', title: t('admin.name'), render: name },
    { key: 'state', title: t('tablets.status'), flex: 1.2, render: state },
    { key: 'contact', title: t('tablets.lastContact'), flex: 1.3, render: contact },
    { key: 'waiting', title: t('tablets.waiting'), flex: 1.6, render: waiting },
    { key: 'user', title: t('tablets.lastUser'), render: ({ userName }) => userName },
    { key: 'branch', title: t('reportList.filter.branchId'), render: branch },
  ];
  return (
    <DataList
      testID="tablets"
      items={tablets}
      keyOf={({ id }) => id}
      columns={columns}
      renderAction={(tablet) => <TabletMenu tablet={tablet} />}
      renderCard={(tablet) => (
        <>
          <Row wrap justify="space-between">
            {name(tablet)}
            {state(tablet)}
          </Row>
          <Text>{t('tablets.lastContactAt', { time: contact(tablet), name: tablet.userName })}</Text>
          {waiting(tablet)}
          <Text variant="meta" color="muted">
            {branch(tablet)}
          </Text>
        </>
      )}
    />
  );
}
