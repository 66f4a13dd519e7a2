import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One row, shared by every server on the database. */
export const installation = pgTable(
  'installation',
  {
    singleton: boolean().primaryKey().default(true),
    signingSecret: text().notNull(),
    /** Which rules made the stored plate, search and sort keys. See `updateStoredKeys`. */
    keyFormat: integer().notNull().default(0),
    /** Whether the reports of releases up to 0.2.0 have been read for defects. See `upgradeDefects`. */
    defectsBuilt: boolean().notNull().default(false),
    /**
     * Releases up to 0.2.0 do not check whether a database is newer than they are. At start they offer a row without
     * this column, so the constraint below stops them, and its name tells the operator why.
     */
    checksRelease: boolean().notNull().default(false),
  },
  () => [check('This database needs a newer Loadgate than 0.2.0', sql`checks_release`)],
);

/** Wrong passwords in the current window, by a hash of the account, the address, or both. */
export const signInFailures = pgTable(
  'sign_in_failures',
  { key: text().primaryKey(), accountKey: text(), count: integer().notNull(), resetsAt: instant().notNull() },
  (table) => [index('sign_in_failures_expiry').on(table.resetsAt)],
);
