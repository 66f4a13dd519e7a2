import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * `insert … select` from a placeholder that holds any number of rows as JSON, so that the statement's text never
 * changes and can be prepared. Columns with a default are omitted, except the primary key. The rows are called `sent`.
 */
export function insertFromJson(table: PgTable, placeholder: string): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => column.primary || !column.hasDefault,
  );
  const list = (write: (name: string, type: string) => string) =>
    sql.raw(columns.map(([name, column]) => write(name, column.getSQLType())).join(', '));
  return sql`insert into ${table} (${list((name) => `"${toSnakeCase(name)}"`)})
    select sent.* from json_to_recordset(${sql.placeholder(placeholder)}::text::json)
      as sent(${list((name, type) => `"${name}" ${type}`)})`;
}
