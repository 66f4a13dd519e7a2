import { bigint, integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const recordColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  orgId: uuid().notNull(),
  revision: integer().notNull().default(1),
  updatedAt: instant().notNull().defaultNow(),
});

/** For what tablets cache. */
export const syncedColumns = () => ({
  ...recordColumns(),
  /** The organisation's `changeNumber` when the row was last written. */
  changeNumber: bigint({ mode: 'number' }).notNull(),
  /** A deleted record stays as a hidden tombstone: a tablet that was offline may still cite it. */
  deletedAt: instant(),
});
