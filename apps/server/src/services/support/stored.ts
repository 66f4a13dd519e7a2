import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** A row as replies have it. Columns that the reply's schema does not name are dropped when it is sent. */
export const asStored = <Row extends { updatedAt: Date }>(row: Row) => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

/** To spread into every update of a record. */
export const nextRevision = (table: { revision: PgColumn }) => ({
  revision: sql`${table.revision} + 1`,
  updatedAt: sql`now()`,
});
