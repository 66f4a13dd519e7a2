import { checkTitle, type Check } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { ListRow, Section } from '../../common';
import { LongRowGroup } from '../LongRowGroup';

/** Critical points marked NA, so that whoever signs sees what was not checked. */
export function SkippedCriticalPoints({
  checks,
  onOpen,
}: {
  checks: readonly Check[];
  onOpen: (check: Check) => void;
}) {
  const reader = useReader();
  const skipped = checks.filter(({ point, verdict }) => point.critical && verdict === 'na');
  if (skipped.length === 0) return null;
  return (
    <Section title={`${reader.t('inspection.conclusion.criticalNotApplicable')} (${skipped.length})`}>
      <LongRowGroup
        items={skipped}
        first={20}
        testID="critical-na"
        renderRow={(check) => (
          <ListRow
            key={check.key}
            icon="minus-thick"
            tone="neutral"
            title={checkTitle(check, reader)}
            onPress={() => onOpen(check)}
          />
        )}
      />
    </Section>
  );
}
