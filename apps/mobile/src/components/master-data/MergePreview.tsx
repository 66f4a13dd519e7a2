import {
  changedFields,
  dateDisputes,
  fieldsOf,
  isUnset,
  mergeRecords,
  type AnyFields,
  type MasterKind,
  ownValueOf,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, ChipGroup, Fact, Field, Section, Text } from '../common';
import { ChangeLines } from './ChangeLines';
import { KINDS } from './record-kinds';
import { useRecordNames, type StoredRecord } from './record-queries';
import { useRecordWording } from './useRecordWording';

interface MergePreviewProps {
  kind: MasterKind;
  duplicate: StoredRecord;
  survivor: StoredRecord;
  laterDates: string[];
  onLaterDates: (keys: string[]) => void;
}

/** What the merge would do, worked out by the rule that the server applies. */
export function MergePreview({ kind, duplicate, survivor, laterDates, onLaterDates }: MergePreviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRecordWording();
  const names = useRecordNames([duplicate, survivor]);
  const merged: AnyFields = mergeRecords(kind, survivor, duplicate, laterDates);
  const disputes = dateDisputes(kind, survivor, duplicate);
  const gained = wording.changeLines(kind, changedFields(kind, survivor, merged), names);
  const differing = changedFields(kind, duplicate, merged);
  const dropped = KINDS[kind].groups
    .flatMap(({ rows }) => rows.flat())
    .filter(
      ({ key, type }) => key in differing && !isUnset(duplicate[key]) && type !== 'date' && type !== 'emails',
    );
  const droppedOwn = wording
    .own(kind, duplicate)
    .filter(
      ({ field, value }) => value && ownValueOf(duplicate, field.key) !== ownValueOf(merged, field.key),
    );

  return (
    <>
      {disputes.length > 0 && (
        <Section title={t('records.merge.dates')}>
          <Card tone="warning">
            <Text>{t('records.merge.datesHint')}</Text>
            {disputes.map(({ key, earlier, later }) => {
              const field = fieldsOf(kind).find((each) => each.key === key);
              const label = field ? wording.label(field) : wording.documentName(key);
              const others = laterDates.filter((other) => other !== key);
              return (
                <Field key={key} label={label}>
                  <ChipGroup
                    testID="date"
                    label={label}
                    options={[earlier, later].map((day) => ({ value: day, label: format.day(day) }))}
                    value={laterDates.includes(key) ? later : earlier}
                    onChange={(day) => onLaterDates(day === later ? [...others, key] : others)}
                  />
                </Field>
              );
            })}
          </Card>
        </Section>
      )}
      <Section title={t('records.merge.gains', { name: wording.name(kind, survivor) })} testID="merge-gains">
        <Card>
          {gained.length > 0 ? (
            <ChangeLines lines={gained} />
          ) : (
            <Text color="muted">{t('records.merge.noGains')}</Text>
          )}
        </Card>
      </Section>
      {dropped.length + droppedOwn.length > 0 && (
        <Section title={t('records.merge.drops', { name: wording.name(kind, duplicate) })}>
          <Card>
            {dropped.map((field) => (
              <Fact
                key={field.key}
                label={wording.label(field)}
                value={wording.value(duplicate, field, names)}
              />
            ))}
            {droppedOwn.map(({ field, label, value }) => (
              <Fact key={field.id} label={label} value={value} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
