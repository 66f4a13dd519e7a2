import type { AnyFields, Names, RecordField, RecordKind } from '@loadgate/shared';
import { Text } from '../../common';
import { KINDS } from '../record-kinds';
import { RecordBadges } from '../RecordBadges';
import { useRecordWording } from '../useRecordWording';

/** Values that mean nothing without their label. */
const LABELLED: RecordField[] = ['licenceExpiry', 'unNumber', 'whenExpired', 'whenMissing'];

interface RecordCardProps {
  kind: RecordKind;
  record: AnyFields;
  names?: Names;
}

/** The inside of a record's card. */
export function RecordCard({ kind, record, names }: RecordCardProps) {
  const wording = useRecordWording();
  const known = KINDS[kind].summary.filter((field) => wording.value(record, field, names));
  const lines = [
    wording.line(
      known.filter((field) => !LABELLED.includes(field)).map((field) => wording.value(record, field, names)),
    ),
    ...known.filter((field) => LABELLED.includes(field)).map((field) => wording.labelled(record, field)),
  ];
  return (
    <>
      <Text variant="cardTitle">{wording.name(record)}</Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="meta" color="muted" numberOfLines={2}>
          {line}
        </Text>
      ))}
      <RecordBadges kind={kind} record={record} />
    </>
  );
}
