import { positionOf, reportDetails } from '@loadgate/shared';
import { View } from 'react-native';
import { PositionMap } from '../map/PositionMap';
import { useReader } from '../../hooks/useReader';
import { makeStyles, space } from '../../theme';
import { Card, Columns, Fact, Icon, Row, Section, Text } from '../common';
import { ReportSignature } from './ReportSignature';
import type { ShownReport } from './useReport';

/** Who, what and where, and both signatures. */
export function ReportFacts({ shown }: { shown: ShownReport }) {
  const reader = useReader();
  const { t } = reader;
  const styles = useStyles();
  const { report } = shown;
  const position = positionOf(report);
  const signature = (label: string, id: string | null) => (
    <Fact label={label} value={<ReportSignature id={id} label={label} shown={shown} />} />
  );
  return (
    <>
      <Section title={t('reportText.details')} testID="report-details">
        <Card>
          <Row wrap gap="none" align="flex-start" style={styles.facts}>
            {reportDetails(report, reader).map((row) => (
              <View key={row.label} style={styles.fact}>
                <Fact {...row} />
              </View>
            ))}
          </Row>
        </Card>
      </Section>
      <Section title={t('reportText.position')} testID="report-position">
        <Card>
          {position ? (
            <PositionMap position={position} label={report.plate} depot={report.facts.depot} />
          ) : (
            <Row>
              <Icon name="map-marker-off-outline" color="muted" />
              <Text>{t('reportText.noPosition')}</Text>
            </Row>
          )}
        </Card>
      </Section>
      <Section title={t('reportText.signatures')}>
        <Card>
          <Columns min={200}>
            {signature(`${t('reportText.inspector')} · ${report.inspectorName}`, report.inspectorSig)}
            {signature(`${t('holder.driver')} · ${report.driverName}`, report.driverSig)}
          </Columns>
        </Card>
      </Section>
    </>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  facts: { marginBottom: -space.md },
  fact: { width: textScale > 1.3 ? '100%' : '50%', paddingEnd: space.lg, paddingBottom: space.md },
}));
