import type { AnyFields, Names, RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Text } from '../../common';
import { KINDS } from '../record-kinds';
import { RecordBadges } from '../RecordBadges';
import { useRecordWording } from '../useRecordWording';

interface RecordCardProps {
  kind: RecordKind;
  record: AnyFields;
  names?: Names;
}

/** The inside of a record's card. */
export function RecordCard({ kind, record, names }: RecordCardProps) {
  const { t } = useTranslation();
  const wording = useRecordWording();
  const known = KINDS[kind].summary.filter((field) => wording.value(record, field, names));
  const lines = [
    wording.line(
      known.filter((field) => !field.labelled).map((field) => wording.value(record, field, names)),
    ),
    ...known.filter((field) => field.labelled).map((field) => wording.labelled(record, field)),
    wording.line(
      wording
        .own(kind, record)
        .filter(({ field, value }) => field.inList && value)
        .map(({ label, value }) => t('records.value.labelled', { label, value })),
    ),
  ];
  return (
    <>
      <Text variant="cardTitle">{wording.name(kind, record)}</Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="meta" color="muted" numberOfLines={2}>
          {line}
        </Text>
      ))}
      <RecordBadges kind={kind} record={record} />
    </>
  );
}
