import { findingDetail, findingTitle, type CorrectiveAction } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { useReader } from '../../hooks/useReader';
import { useSession } from '../../stores';
import { Badge, Button, Card, Row, Text } from '../common';
import { ActionStatusBadge } from './ActionStatusBadge';

/** What an action is about, with the way to its report. */
export function ActionSubject({ action }: { action: CorrectiveAction }) {
  const { t } = useTranslation();
  const reader = useReader();
  const branchTime = useBranchTime();
  const navigation = useNavigation();
  const timeZone = useSession(({ timezones }) => timezones[action.branchId]);
  const { finding } = action;
  const detail = finding && findingDetail(finding, reader, timeZone);
  return (
    <Card>
      <Row wrap gap="xs">
        <ActionStatusBadge action={action} />
        {finding?.critical && <Badge tone="nok" label={t('finding.critical')} />}
      </Row>
      <Text variant="section">{finding ? findingTitle(finding, reader) : t('actions.wholeInspection')}</Text>
      {!!detail && <Text>{detail}</Text>}
      <Text
        variant="meta"
        color="muted"
      >{`${action.plate} · ${action.carrierName} · ${branchTime(action.createdAt, action.branchId)}`}</Text>
      <Row>
        <Button
          variant="tint"
          size="min"
          icon="file-document-outline"
          label={t('alerts.openReport')}
          onPress={() => navigation.navigate('Report', { id: action.inspectionId })}
          testID="open-report"
        />
      </Row>
    </Card>
  );
}
