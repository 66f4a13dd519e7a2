import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Each time that the database was put back to an earlier copy. */
export const restores = pgTable('restores', {
  id: uuid().primaryKey().defaultRandom(),
  restoredAt: instant().notNull(),
});

/** Master data that a restore took away, and an inspection's own copy brought back. */
export const recoveredRecords = pgTable('recovered_records', { id: uuid().primaryKey() });
