import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, EmptyState, QueryState, Screen } from '../../components/common';
import { useGateBoard } from '../../components/gate/gate-queries';
import { GateGroups } from '../../components/gate/GateGroups';
import { useBranchTime } from '../../hooks/useBranchTime';
import type { ScreenProps } from '../../navigation/types';
import { useMasterData, useOnline, useSession } from '../../stores';

const ALL = 'all';

export function GateScreen({ navigation, route }: ScreenProps<'Gate'>) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const online = useOnline();
  const branch = useSession(({ activeBranch }) => activeBranch);
  const query = useGateBoard();
  const depots = useMasterData().depots.all.filter(
    (depot) => depot.branchId === branch?.id && !depot.archived,
  );
  const depot = depots.find(({ id }) => id === route.params?.depotId);

  const toolbar = depots.length > 1 && (
    <ChipGroup
      scroll
      label={t('reportList.filter.depotId')}
      options={[
        { value: ALL, label: t('gate.allDepots') },
        ...depots.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={depot?.id ?? ALL}
      onChange={(id) => navigation.setParams({ depotId: id === ALL ? undefined : id })}
      testID="gate-depot"
    />
  );

  return (
    <Screen
      testID="gate-screen"
      title={t('nav.Gate')}
      subtitle={(depots.length === 1 ? depots[0] : depot)?.name ?? branch?.name}
      width="full"
      toolbar={toolbar || undefined}
    >
      {branch ? (
        <QueryState query={query}>
          {(board) => (
            <>
              {(!online || query.isError) && (
                <Callout
                  tone="warning"
                  icon="cloud-off-outline"
                  message={t('gate.stale', { time: branchTime(query.dataUpdatedAt, branch.id) })}
                  action={{ label: t('ui.retry'), onPress: () => void query.refetch() }}
                  testID="gate-stale"
                />
              )}
              <GateGroups board={board} branchId={branch.id} depotId={depot?.id} />
            </>
          )}
        </QueryState>
      ) : (
        <EmptyState
          icon="boom-gate-outline"
          title={t('home.noBranch.title')}
          message={t('home.noBranch.message')}
        />
      )}
    </Screen>
  );
}
