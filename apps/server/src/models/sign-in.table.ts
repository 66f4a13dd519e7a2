import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One row, shared by every server on the database. */
export const installation = pgTable('installation', {
  singleton: boolean().primaryKey().default(true),
  signingSecret: text().notNull(),
  /** Which rules made the stored plate, search and sort keys. See `updateStoredKeys`. */
  keyFormat: integer().notNull().default(0),
});

/** Wrong passwords in the current window, by a hash of the account, the address, or both. */
export const signInFailures = pgTable(
  'sign_in_failures',
  { key: text().primaryKey(), accountKey: text(), count: integer().notNull(), resetsAt: instant().notNull() },
  (table) => [index('sign_in_failures_expiry').on(table.resetsAt)],
);
