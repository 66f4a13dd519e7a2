import {
  answerText,
  checkBeforeRepair,
  checkRequirementText,
  findingDetail,
  findingTitle,
  repairText,
  workingTexts,
  type Check,
  type Finding,
} from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { Badge, ListRow, Row, Text } from '../common';

interface FindingRowProps {
  finding: Finding;
  /** The point that gave it, unless it comes from master data. */
  check: Check | undefined;
  timeZone: string | undefined;
  onPress?: () => void;
}

export function FindingRow({ finding, check, timeZone, onPress }: FindingRowProps) {
  const reader = useReader();
  const { t } = reader;
  const tone = finding.critical ? 'nok' : 'warning';
  const detail = findingDetail(finding, reader, timeZone);
  const valueOf = (given: Check) =>
    finding.repaired
      ? repairText(given, reader)
      : answerText(given.answer.beforeRepair ? checkBeforeRepair(given) : given, reader);
  const measured = check ? [valueOf(check), checkRequirementText(check, reader)] : [];
  // A NOK that only the server's records give brings its own working.
  const working = check?.verdict === 'nok' && workingTexts(check, reader).join('\n');
  return (
    <ListRow
      icon={finding.critical ? 'close-octagon' : 'alert'}
      tone={tone}
      title={findingTitle(finding, reader)}
      subtitle={measured.filter(Boolean).join(' · ')}
      onPress={onPress}
      testID="finding"
    >
      {!!working && <Text color="muted">{working}</Text>}
      {!!detail && <Text>{detail}</Text>}
      {finding.repaired && !!check?.answer.comment && (
        <Text>{`${t('repair.comment')}: ${check.answer.comment}`}</Text>
      )}
      <Row wrap gap="xs">
        <Badge tone={tone} label={t(finding.critical ? 'finding.critical' : 'finding.remark')} />
        {finding.repaired && <Badge tone="ok" icon="wrench-outline" label={t('repair.title')} />}
        {finding.foundOnReceipt && <Badge icon="server" label={t('finding.foundOnReceipt')} />}
      </Row>
    </ListRow>
  );
}
