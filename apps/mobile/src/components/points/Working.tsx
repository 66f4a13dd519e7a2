import { type Check, equationTexts, failureTexts, workingTexts } from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { Callout, Text } from '../common';

const Lines = ({ lines }: { lines: string[] }) =>
  lines.length === 0 ? null : (
    <Text color="muted" selectable testID="working">
      {lines.join('\n')}
    </Text>
  );

/** On the card: the numbers that went into a point's formulas, or why they have no result and what to do. */
export function Working({ check }: { check: Check }) {
  const reader = useReader();
  const failures = failureTexts(check, reader);
  const equations = equationTexts(check, reader);
  if (check.verdict !== 'nok' || failures.length === 0) return <Lines lines={[...equations, ...failures]} />;
  return (
    <>
      <Lines lines={equations} />
      <Callout
        tone="warning"
        title={failures.join('\n')}
        message={reader.t('calculation.wayOn')}
        testID="not-calculated"
      />
    </>
  );
}

export function ReportWorking({ check }: { check: Check }) {
  return <Lines lines={workingTexts(check, useReader())} />;
}
