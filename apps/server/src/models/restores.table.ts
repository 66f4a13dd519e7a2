import { sql } from 'drizzle-orm';
import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Each time that the database was put back to an earlier copy. */
export const restores = pgTable('restores', {
  id: uuid().primaryKey().defaultRandom(),
  restoredAt: instant().notNull(),
});

/** As an ISO instant; null where there has been none. */
export const lastRestoredAt = sql`(
  select to_char(max(restored_at) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') from restores)`;

/** Master data that a restore took away, and an inspection's own copy brought back. */
export const recoveredRecords = pgTable('recovered_records', { id: uuid().primaryKey() });
