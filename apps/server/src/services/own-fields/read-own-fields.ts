import { inFieldOrder, type OwnField } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { ownFields } from '../../models/master-data.table';
import { storedJson } from '../master-data/record-store';

export const ownFieldJson = sql<OwnField>`json_build_object(${storedJson(ownFields)},
  'kind', ${ownFields.kind}, 'key', ${ownFields.key}, 'label', ${ownFields.label}, 'type', ${ownFields.type},
  'unit', ${ownFields.unit}, 'choices', ${ownFields.choices}, 'position', ${ownFields.position},
  'inList', ${ownFields.inList}, 'archived', ${ownFields.archived})`;

/** An organisation's fields as one JSON array, for use inside another query. */
export const ownFieldsOf = (orgId: SQL | string) => sql`(
  select coalesce(json_agg(${ownFieldJson}), '[]') from ${ownFields}
  where ${ownFields.orgId} = ${orgId} and ${ownFields.deletedAt} is null)`;

/** Of every kind, retired ones included. */
export async function readOwnFields(db: Db, orgId: string): Promise<OwnField[]> {
  const { rows } = await db.execute<{ fields: OwnField[] }>(sql`select ${ownFieldsOf(orgId)} as fields`);
  return inFieldOrder(rows[0]?.fields ?? []);
}
