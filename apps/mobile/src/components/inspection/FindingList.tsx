import { answerKey, checkOfFinding, type Check, type Finding } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../common';
import { FindingRow } from './FindingRow';
import { LongRowGroup } from './LongRowGroup';

interface FindingListProps {
  findings: readonly Finding[];
  /** The branch's, for the day on which a defect was first found. */
  timeZone: string | undefined;
  checks?: readonly Check[];
  onOpen?: (check: Check) => void;
  /** Under a point's finding, such as its photos. */
  renderEvidence?: (check: Check) => ReactNode;
}

export function FindingList({ findings, timeZone, checks = [], onOpen, renderEvidence }: FindingListProps) {
  const { t } = useTranslation();
  if (findings.length === 0) return null;
  const byKey = new Map(checks.map((check) => [check.key, check]));
  const renderRow = (finding: Finding) => {
    const check = checkOfFinding(finding, byKey);
    const key =
      check?.key ?? `${answerKey(finding.pointId, finding.instance)} ${finding.checkId} ${finding.about}`;
    return (
      <View key={key}>
        <FindingRow
          finding={finding}
          check={check}
          timeZone={timeZone}
          onPress={check && onOpen && (() => onOpen(check))}
        />
        {check && renderEvidence?.(check)}
      </View>
    );
  };
  return (
    <Section title={`${t('reportText.findings')} (${findings.length})`}>
      <LongRowGroup items={findings} first={20} renderRow={renderRow} testID="findings" />
    </Section>
  );
}
