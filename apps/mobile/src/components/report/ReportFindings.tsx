import { isRepaired, type Check } from '@loadgate/shared';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { BeforeAndAfter } from '../inspection/BeforeAndAfter';
import { FindingList } from '../inspection/FindingList';
import { ReportPhotos } from './ReportPhotos';
import type { ShownReport } from './useReport';

/** A report's findings, each with its photos. */
export function ReportFindings({ shown }: { shown: ShownReport }) {
  const photosOf = (check: Check) => <ReportPhotos check={check} shown={shown} />;
  const renderEvidence = (check: Check) =>
    check.answer.photoIds.length > 0 && (
      <View style={styles.evidence}>
        {isRepaired(check) ? <BeforeAndAfter check={check} renderPhotos={photosOf} /> : photosOf(check)}
      </View>
    );
  return (
    <FindingList
      findings={shown.report.findings}
      timeZone={shown.report.timezone}
      checks={shown.checks}
      renderEvidence={renderEvidence}
    />
  );
}

// Lines the photos up with the finding's text, past its icon.
const styles = StyleSheet.create({
  evidence: { paddingStart: 68, paddingEnd: space.lg, paddingBottom: space.md },
});
