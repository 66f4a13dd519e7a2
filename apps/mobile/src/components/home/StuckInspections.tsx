import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { device } from '../../stores';
import { ListRow, resultLook, Section, Text } from '../common';
import { LongRowGroup } from '../inspection/LongRowGroup';

const ASK_EVERY_MS = 60_000;

/** Inspections that only a manager can still send, from the tablet that holds them. Absent when there is none. */
export function StuckInspections() {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const stuck = useQuery({
    subscribed: useIsFocused(),
    refetchInterval: ASK_EVERY_MS,
    queryKey: ['alerts', 'stuck'],
    queryFn: ({ signal }) => device().api().stuckInspections.list({ signal }),
  }).data?.items;
  if (!stuck?.length) return null;
  return (
    <Section title={t('home.stuck.title')} testID="stuck-inspections">
      <Text color="muted">{t('home.stuck.message')}</Text>
      <LongRowGroup
        items={stuck}
        first={3}
        renderRow={({ id, plate, result, inspectorName, submittedAt, branchId }) => (
          <ListRow
            key={id}
            {...resultLook[result]}
            title={`${plate} · ${t(`result.${result}`)}`}
            subtitle={`${branchTime(submittedAt, branchId)} · ${inspectorName}`}
          />
        )}
      />
    </Section>
  );
}
