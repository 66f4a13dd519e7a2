import type { CorrectiveAction } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../common';

const looks = {
  open: { tone: 'warning', icon: 'circle-outline' },
  inProgress: { tone: 'primary', icon: 'progress-wrench' },
  done: { tone: 'ok', icon: 'check' },
  verified: { tone: 'ok', icon: 'check-all' },
} as const;

export function ActionStatusBadge({
  action: { status, overdue },
}: {
  action: Pick<CorrectiveAction, 'status' | 'overdue'>;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <Badge {...looks[status]} label={t(`actions.status.${status}`)} />
      {overdue && <Badge solid tone="nok" icon="clock-alert-outline" label={t('actions.overdue')} />}
    </Row>
  );
}
