import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A device on which staff have signed in, with the key that signs its passes. With a new key it is a new row. */
export const tablets = pgTable(
  'tablets',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    /** Where it was registered. Its key is good in every branch. */
    branchId: uuid().notNull(),
    keyId: text().notNull(),
    publicKey: text().notNull(),
    registeredBy: uuid().notNull(),
    registeredAt: instant().notNull(),
    keyEndedAt: instant(),
    keyEndedBy: uuid(),
  },
  (table) => [uniqueIndex('tablets_key').on(table.orgId, table.keyId)],
);
