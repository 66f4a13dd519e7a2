import {
  findingTitle,
  inOwnDirection,
  isRightToLeft,
  type ClearedTruck,
  type GateLoading,
  type RefusedTruck,
} from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { useReader } from '../../hooks/useReader';
import { useApi } from '../../stores';
import { Badge, errorMessage, IconButton, ListRow, Text, toast } from '../common';
import { GROUP_LOOK } from './gate-board';
import { useRefreshGate } from './gate-queries';

const ENDS_SOON_MINUTES = 30;
const MOST_FINDINGS = 3;

/** Puts users' texts on one line, each in its own direction. */
function useJoined() {
  const rightToLeft = isRightToLeft(useReader().language);
  return (parts: (string | null)[], separator = ' · ') =>
    parts.flatMap((part) => (part ? inOwnDirection(part, rightToLeft) : [])).join(separator);
}

type Truck = Pick<ClearedTruck, 'inspectionId' | 'plate' | 'trailerPlate'>;

function useTruckRow({ inspectionId, plate, trailerPlate }: Truck) {
  const joined = useJoined();
  const navigation = useNavigation();
  return {
    title: joined([plate, trailerPlate], ' + '),
    onPress: () => navigation.navigate('Report', { id: inspectionId }),
  };
}

export function ClearedRow({ truck, now }: { truck: ClearedTruck; now: number }) {
  const { t } = useTranslation();
  const joined = useJoined();
  const left = Math.ceil((Date.parse(truck.validUntil) - now) / 60_000);
  const [hours, minutes] = [Math.floor(left / 60), left % 60];
  return (
    <ListRow
      {...useTruckRow(truck)}
      {...GROUP_LOOK.cleared}
      subtitle={joined([truck.passNumber, truck.productName])}
      testID="gate-cleared-item"
    >
      <Badge
        icon="timer-sand"
        tone={left <= ENDS_SOON_MINUTES ? 'warning' : 'ok'}
        label={hours > 0 ? t('gate.hoursLeft', { hours, minutes }) : t('gate.minutesLeft', { minutes })}
      />
    </ListRow>
  );
}

export function RefusedRow({ truck, branchId }: { truck: RefusedTruck; branchId: string }) {
  const reader = useReader();
  const branchTime = useBranchTime();
  const joined = useJoined();
  const more = truck.findings.length - MOST_FINDINGS;
  return (
    <ListRow
      {...useTruckRow(truck)}
      {...GROUP_LOOK.refused}
      subtitle={joined([branchTime(truck.refusedAt, branchId), truck.carrierName])}
      testID="gate-refused-item"
    >
      {truck.findings.slice(0, MOST_FINDINGS).map((finding, index) => (
        <Text key={index} variant="label" color="nok" numberOfLines={2}>
          {joined([findingTitle(finding, reader), finding.comment])}
        </Text>
      ))}
      {more > 0 && (
        <Text variant="meta" color="muted">
          {reader.t('pass.slip.more', { total: more })}
        </Text>
      )}
    </ListRow>
  );
}

interface LoadingRowProps {
  loading: GateLoading;
  /** Offers to acknowledge it, which takes it off Home. */
  unacknowledged?: boolean;
  testID: string;
}

export function LoadingRow({ loading, unacknowledged, testID }: LoadingRowProps) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const joined = useJoined();
  const { problem } = loading;
  return (
    <ListRow
      {...useTruckRow(loading)}
      {...(problem ? { icon: 'alert-octagon-outline', tone: 'nok' } : GROUP_LOOK.loaded)}
      subtitle={joined([branchTime(loading.loadedAt, loading.branchId), loading.byName])}
      action={unacknowledged && <Acknowledge loading={loading} />}
      testID={testID}
    >
      {problem && (
        <Badge solid tone="nok" label={t(problem === 'loaded' ? 'gate.loadedTwice' : 'gate.loadedNotGood')} />
      )}
      {problem && problem !== 'loaded' && (
        <Text variant="label" color="nok">
          {t(`pass.problem.${problem}.title`)}
        </Text>
      )}
    </ListRow>
  );
}

function Acknowledge({ loading: { id, plate } }: { loading: GateLoading }) {
  const { t } = useTranslation();
  const api = useApi();
  const refresh = useRefreshGate();
  const acknowledging = useMutation({
    mutationFn: () => api.gate.acknowledgeLoading({ params: { id } }),
    onSuccess: refresh,
    onError: (error) => toast(errorMessage(t, error)),
  });
  return (
    <IconButton
      icon="check"
      color="primary"
      label={t('gate.acknowledge', { plate })}
      disabled={acknowledging.isPending}
      onPress={() => acknowledging.mutate()}
      testID="acknowledge-loading"
    />
  );
}
