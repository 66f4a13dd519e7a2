import type { Position } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../stores';
import { Badge, Row } from '../../common';

interface TimeAndPlaceProps {
  startedAt: string | undefined;
  /** Undefined while searching. */
  position: Position | null | undefined;
}

export function TimeAndPlace({ startedAt, position }: TimeAndPlaceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useSession((session) => session.activeBranch?.timezone);
  const place = position
    ? ({ icon: 'crosshairs-gps', label: t('inspection.details.located') } as const)
    : position === null
      ? ({ icon: 'crosshairs-off', label: t('reportText.noPosition') } as const)
      : ({ icon: 'crosshairs', label: t('inspection.details.locating') } as const);
  return (
    <Row wrap>
      {!!startedAt && <Badge icon="clock-outline" label={format.dateTime(startedAt, timezone)} />}
      <Badge {...place} testID="position-status" />
    </Row>
  );
}
