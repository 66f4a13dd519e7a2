import {
  fieldNamesOf,
  type FieldsOf,
  type RecordField,
  type RecordKind,
  type RecordOf,
} from '@loadgate/shared';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../database/connection';
import { carriers, depots, documentTypes, drivers, products, vehicles } from '../../models/master-data.table';

/** A field whose column is missing, or of another type, is a compiler error here. */
const TABLES = { vehicles, carriers, drivers, depots, products, documentTypes } satisfies {
  [Kind in RecordKind]: { $inferSelect: FieldsOf<Kind> };
};

export const tableOf = (kind: RecordKind) => TABLES[kind];

/** The column of a field, if the kind has that field. */
export function columnOf(kind: RecordKind, field: RecordField): PgColumn | undefined {
  const columns: Record<string, PgColumn> = getTableColumns(tableOf(kind));
  return columns[field];
}

/** An organisation's records, without its tombstones. */
export function liveIn(kind: RecordKind, orgId: string): SQL {
  const table = tableOf(kind);
  return sql`${table.orgId} = ${orgId} and ${table.deletedAt} is null`;
}

/** Takes any number of ids as one parameter. Cast from text, it would be parsed again for every row. */
export const isOneOf = (column: PgColumn | SQL, ids: readonly string[]) =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

export const isoInstant = (column: PgColumn | SQL) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The arguments of `json_build_object` for what the server adds to every record. */
export const storedJson = (table: Record<'id' | 'orgId' | 'revision' | 'updatedAt', PgColumn>) =>
  sql`'id', ${table.id}, 'orgId', ${table.orgId}, 'revision', ${table.revision}, 'updatedAt', ${isoInstant(table.updatedAt)}`;

/** A row as the API gives it. The database builds it: one JSON value decodes much faster than twenty columns. */
export function recordJson<Kind extends RecordKind>(kind: Kind): SQL<RecordOf[Kind]> {
  const table = tableOf(kind);
  const fields = fieldNamesOf(kind).map((field) => sql`${sql.raw(`'${field}'`)}, ${columnOf(kind, field)}`);
  return sql`json_build_object(${storedJson(table)}, ${sql.join(fields, sql`, `)})`;
}

export async function selectRecords<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  where: SQL | undefined,
): Promise<RecordOf[Kind][]> {
  const table = tableOf(kind);
  const { rows } = await db.execute<{ record: RecordOf[Kind] }>(
    sql`select ${recordJson(kind)} as record from ${table} where ${where ?? sql`true`}`,
  );
  return rows.map(({ record }) => record);
}
