import { integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A device on which staff have signed in, with the key that signs its passes. With a new key it is a new row. */
export const tablets = pgTable(
  'tablets',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    /** Where it was last used. Its key is good in every branch. */
    branchId: uuid().notNull(),
    keyId: text().notNull(),
    publicKey: text().notNull(),
    registeredBy: uuid().notNull(),
    registeredAt: instant().notNull(),
    keyEndedAt: instant(),
    keyEndedBy: uuid(),
    lastContactAt: instant().notNull().defaultNow(),
    /** These five are what it said at that contact: see `tabletStatusSchema`. */
    lastUserId: uuid(),
    waiting: integer().notNull().default(0),
    waitingSince: instant(),
    usedAt: instant(),
    openPlates: text().array().notNull().default([]),
    /** A later use at the gate puts it back in service. */
    retiredAt: instant(),
    /** When managers were told of its present silence. */
    silenceToldAt: instant(),
  },
  (table) => [uniqueIndex('tablets_key').on(table.orgId, table.keyId)],
);
