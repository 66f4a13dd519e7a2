import { hasField, nameFieldOf, type Names, type RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useBreakpoint } from '../../../theme';
import type { Column } from '../../common';
import { KINDS, SORT_OF } from '../record-kinds';
import type { StoredRecord } from '../record-queries';
import { RecordBadges } from '../RecordBadges';
import { useRecordWording } from '../useRecordWording';

/** A sortable column's key is its order's name. */
export function useRecordColumns(kind: RecordKind, names: Names | undefined): Column<StoredRecord>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRecordWording();
  const desktop = useBreakpoint() === 'desktop';
  const { heading, summary } = KINDS[kind];
  const columns: (Column<StoredRecord> | false)[] = [
    {
      key: 'name',
      title: wording.label(nameFieldOf(kind)),
      render: (record) => wording.name(kind, record),
      flex: heading === 'plate' ? 1.3 : 2,
      sortable: true,
    },
    ...summary.map((field) => ({
      key: SORT_OF[field.key] ?? field.key,
      title: wording.label(field),
      render: (record: StoredRecord) => wording.value(record, field, names) || '—',
      flex: ['link', 'emails', 'choices'].includes(field.type) ? 1.6 : 1,
      sortable: field.key in SORT_OF,
    })),
    hasField(kind, 'documents') && {
      key: 'status',
      title: t('records.list.status'),
      render: (record) => <RecordBadges kind={kind} record={record} />,
      flex: 1.6,
    },
    desktop && {
      key: 'updatedAt',
      title: t('records.list.updatedAt'),
      render: ({ updatedAt }) => format.dateTime(updatedAt),
      flex: 1.3,
      sortable: true,
    },
  ];
  return columns.filter((column) => !!column);
}
