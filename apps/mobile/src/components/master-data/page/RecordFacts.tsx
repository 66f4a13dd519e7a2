import { isUnset, positionOf, type RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PositionMap } from '../../map/PositionMap';
import { makeStyles, space } from '../../../theme';
import { Card, Fact, Section } from '../../common';
import { KINDS } from '../record-kinds';
import { useRecordNames, type StoredRecord } from '../record-queries';
import { useRecordWording } from '../useRecordWording';

export function RecordFacts({ kind, record }: { kind: RecordKind; record: StoredRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wording = useRecordWording();
  const names = useRecordNames([record]);
  const { groups, heading } = KINDS[kind];
  const position = positionOf({ lat: record.lat ?? null, lng: record.lng ?? null });
  const fields = groups
    .filter(({ title }) => title !== 'position' || !position)
    .flatMap(({ rows }) => rows.flat())
    .filter(({ key }) => key !== heading)
    // A vehicle has so many optional fields that their blanks would bury the rest.
    .filter((field) => kind !== 'vehicles' || !isUnset(record[field.key]));
  return (
    <Section title={t('records.form.details')} testID="record-facts">
      <Card>
        <View style={styles.grid}>
          {fields.map((field) => (
            <View key={field.key} style={[styles.cell, Array.isArray(record[field.key]) && styles.wide]}>
              <Fact label={wording.label(field)} value={wording.value(record, field, names)} />
            </View>
          ))}
          {wording
            .own(kind, record)
            .filter(({ value }) => value || kind !== 'vehicles')
            .map(({ field, label, value }) => (
              <View key={field.id} style={styles.cell}>
                <Fact label={label} value={value} />
              </View>
            ))}
        </View>
        {position && <PositionMap position={position} label={t('records.form.position')} />}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { width: textScale > 1.3 ? '100%' : '50%', paddingEnd: space.sm },
  wide: { width: '100%' },
}));
