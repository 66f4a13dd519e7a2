import type { PassProblem } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One for each clearance. Whether it is still good is never stored: the shared rule works that out. */
export const passes = pgTable(
  'passes',
  {
    inspectionId: uuid().primaryKey(),
    branchId: uuid().notNull(),
    number: text().notNull(),
    issuedAt: instant().notNull(),
    validUntil: instant().notNull(),
    productName: text(),
    orderNumber: text(),
    /** The code that a tablet sent, and the key that it names. The signature is checked when the code is read. */
    code: text(),
    keyId: text(),
    /** The tablet issued it for a better result than the server's. */
    overruled: boolean().notNull(),
    /** The inspections that its answers were carried over from. */
    sourceIds: uuid().array().notNull(),
    /** When one of those was voided. */
    sourceVoidedAt: instant(),
    /** When a critical defect was found that held this pass back, and was then closed with no recheck. */
    uncheckedDefectAt: instant(),
  },
  (table) => [
    index('passes_number').on(table.number),
    index('passes_valid').on(table.branchId, table.validUntil),
  ],
);

/** Each marking of a pass as loaded. Its inspection may still be on a tablet. */
export const loadings = pgTable(
  'loadings',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    branchId: uuid().notNull(),
    depotId: uuid().notNull(),
    inspectionId: uuid().notNull(),
    plate: text().notNull(),
    trailerPlate: text(),
    loadedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    byId: uuid().notNull(),
    byName: text().notNull(),
    /** Why the pass was not good, as known when the marking arrived: `loaded` where it had been used already. */
    problem: text().$type<PassProblem>(),
    /** When a manager took its problem off Home. */
    acknowledgedAt: instant(),
    /** As on `inspections`. */
    writtenIn: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
  },
  (table) => [
    index('loadings_inspection').on(table.inspectionId),
    index('loadings_newest').on(table.branchId, table.loadedAt),
    index('loadings_unacknowledged')
      .on(table.orgId)
      .where(sql`problem is not null and acknowledged_at is null`),
    index('loadings_written').on(table.branchId, table.writtenIn),
  ],
);

/** Moments at which a vehicle or driver was blocked, kept so that lifting a block revives no pass. */
export const blocks = pgTable(
  'blocks',
  {
    orgId: uuid().notNull(),
    holderId: uuid().notNull(),
    /** Null for a driver. */
    plate: text(),
    at: instant().notNull(),
  },
  (table) => [index('blocks_newest').on(table.orgId, table.at)],
);
