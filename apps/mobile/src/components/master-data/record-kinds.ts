import {
  FIELD_GROUPS,
  fieldsOf,
  nameFieldOf,
  type RecordField,
  type RecordKind,
  type RecordQuery,
} from '@loadgate/shared';
import type { IconName } from '../common';

/** The field behind each order of a list. The name and the time of change are no field of their own. */
export const SORT_OF: Partial<Record<RecordField, RecordQuery['sort']>> = {
  type: 'type',
  carrierId: 'carrier',
  licenceExpiry: 'licenceExpiry',
};

function layoutOf(kind: RecordKind, icon: IconName) {
  const fields = fieldsOf(kind);
  const summary = fields
    .filter(({ listColumn }) => listColumn)
    .sort((a, b) => Number(a.listColumn) - Number(b.listColumn));
  const sorts: RecordQuery['sort'][] = [
    'name',
    ...summary.flatMap(({ key }) => SORT_OF[key] ?? []),
    'updatedAt',
  ];
  const groups = FIELD_GROUPS.flatMap((title) => {
    const members = fields.filter(({ form }) => form?.[0] === title);
    const numbers = [...new Set(members.map(({ form }) => Number(form?.[1])))].sort((a, b) => a - b);
    const rows = numbers.map((row) => members.filter(({ form }) => form?.[1] === row));
    return rows.length > 0 ? { title, rows } : [];
  });
  return { icon, heading: nameFieldOf(kind).key, summary, sorts, groups };
}

/** How each kind's list, form and page are laid out. `summary` is what a list shows beside the name. */
export const KINDS = {
  vehicles: layoutOf('vehicles', 'truck-outline'),
  drivers: layoutOf('drivers', 'card-account-details-outline'),
  carriers: layoutOf('carriers', 'domain'),
  depots: layoutOf('depots', 'warehouse'),
  products: layoutOf('products', 'barrel-outline'),
  documentTypes: layoutOf('documentTypes', 'file-certificate-outline'),
};
