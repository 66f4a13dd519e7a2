import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { type Db, DRIZZLE_OPTIONS } from './connection';

const dialect = new PgDialect(DRIZZLE_OPTIONS);

/** Drizzle tells the embedded database no name, so the text carries it too. */
export const PREPARED_MARK = /^\/\* prepared (\w+) \*\//;

/**
 * For the hottest paths: SQL with `sql.placeholder`s that is turned into text once and planned once a connection.
 * Unlike Drizzle's own `prepare`, the result also runs inside any transaction.
 */
export function prepared<Row, Values extends Record<string, unknown>>(name: string, statement: SQL) {
  const query = dialect.sqlToQuery(sql`/* prepared ${sql.raw(name)} */ ${statement}`);
  return async (db: Db, values: Values): Promise<Row[]> => {
    const result = await db._.session
      .prepareQuery<{ execute: { rows: Row[] }; all: unknown; values: unknown }>(
        query,
        undefined,
        name,
        false,
      )
      .execute(values);
    return result.rows;
  };
}
