import type { AnyFields, Names, RecordKind } from '@loadgate/shared';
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
  const wording = useRecordWording();
  const known = KINDS[kind].summary.filter((field) => wording.value(record, field, names));
  const lines = [
    wording.line(
      known.filter((field) => !field.labelled).map((field) => wording.value(record, field, names)),
    ),
    ...known.filter((field) => field.labelled).map((field) => wording.labelled(record, field)),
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
