import { useTranslation } from 'react-i18next';
import { Callout, Card, EmptyState, QueryState, Screen } from '../../components/common';
import { DuplicateVehicles } from '../../components/master-data/duplicates/DuplicateVehicles';
import { useDuplicates } from '../../components/master-data/duplicates/useDuplicates';
import { MoreButton } from '../../components/master-data/MoreButton';

export function RecordDuplicatesScreen() {
  const { t } = useTranslation();
  const { pages, byPlate } = useDuplicates();
  return (
    <Screen testID="duplicates" title={t('records.duplicates.title')} onRefresh={pages.refetch}>
      <QueryState
        query={pages}
        isEmpty={({ total }) => total === 0}
        empty={
          <EmptyState
            icon="content-duplicate"
            title={t('records.duplicates.none')}
            message={t('records.duplicates.noneExplain')}
          />
        }
      >
        {({ names }) => (
          <>
            <Callout message={t('records.duplicates.explain')} />
            {[...byPlate].map(([key, vehicles]) => (
              <Card key={key} testID="duplicate-plate">
                <DuplicateVehicles vehicles={vehicles} names={names} />
              </Card>
            ))}
            <MoreButton pages={pages} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
