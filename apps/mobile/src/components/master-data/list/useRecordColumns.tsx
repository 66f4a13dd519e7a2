import {
  hasField,
  nameFieldOf,
  type Names,
  type RecordKind,
  ownFieldName,
  ownValueOf,
  ownValueText,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useBreakpoint } from '../../../theme';
import type { Column } from '../../common';
import { KINDS, SORT_OF } from '../record-kinds';
import type { StoredRecord } from '../record-queries';
import { RecordBadges } from '../RecordBadges';
import { useRecordWording } from '../useRecordWording';
import { useFieldsInUse } from '../../own-fields/useOwnFields';
import { useReader } from '../../../hooks/useReader';

/** As many of the organisation's own fields as leave the table readable. */
const OWN_COLUMNS = { desktop: 3, tablet: 1 };

/** A sortable column's key is its order's name. */
export function useRecordColumns(kind: RecordKind, names: Names | undefined): Column<StoredRecord>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRecordWording();
  const desktop = useBreakpoint() === 'desktop';
  const reader = useReader();
  const own = useFieldsInUse(kind)
    .filter(({ inList }) => inList)
    .slice(0, desktop ? OWN_COLUMNS.desktop : OWN_COLUMNS.tablet);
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
    ...own.map((field) => ({
      key: `fields.${field.key}`,
      title: ownFieldName(field, reader),
      render: (record: StoredRecord) => ownValueText(field, ownValueOf(record, field.key), reader) || '—',
      flex: 1,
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
