import { MANAGERS, voidLines, type Report } from '@loadgate/shared';
import { useState } from 'react';
import { useReader } from '../../hooks/useReader';
import { useUser } from '../../stores';
import { Button, Callout, Stack, Text } from '../common';
import { truckName } from '../inspection/truck-name';
import { VoidSheet } from './VoidSheet';

/** Stands in the place of a voided report's verdict, so that nobody takes it for a clearance. */
export function VoidBanner({ report }: { report: Report }) {
  const reader = useReader();
  return (
    <Callout tone="warning" icon="file-cancel-outline" title={reader.t('voiding.title')} testID="report-void">
      <Stack gap="sm">
        <Text variant="cardTitle">{truckName(report.facts)}</Text>
        {voidLines(report, reader).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Stack>
    </Callout>
  );
}

/** For managers, until the report is void. */
export function VoidButton({ report }: { report: Report }) {
  const { t } = useReader();
  const manages = MANAGERS.includes(useUser().role);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {manages && !report.voided && (
        <Button
          variant="outline"
          tone="nok"
          icon="file-cancel-outline"
          label={t('voiding.action')}
          onPress={() => setAsking(true)}
          testID="void-report"
        />
      )}
      {asking && <VoidSheet report={report} onClose={() => setAsking(false)} />}
    </>
  );
}
