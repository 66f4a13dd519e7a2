import type { Finding } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import type { StoredRepair } from './follow-up.table';
import { ownerColumns } from './inspections.table';

/** A condition on `defect_sightings`: neither a manager nor a voiding has ended it. */
export const stands = sql`(dismissed_at is null and withdrawn_at is null)`;
export const openUntil = sql`coalesce(repaired_at, 'infinity')`;
export const isOpenSighting = sql`(${stands} and ${openUntil} = 'infinity')`;

/**
 * One fault that one inspection saw on one vehicle or driver. The open sightings of the same thing are one defect.
 * OKs are not stored here: they are read from the reports. The SQL function `awaits_recheck` reads this table too.
 */
export const defectSightings = pgTable(
  'defect_sightings',
  {
    id: uuid().primaryKey(),
    ...ownerColumns(),
    inspectionId: uuid().notNull(),
    holderId: uuid().notNull(),
    checkId: text().notNull(),
    position: text().notNull(),
    seenAt: instant().notNull(),
    pointId: text().notNull(),
    instance: text().notNull(),
    critical: boolean().notNull(),
    hasComment: boolean().notNull(),
    finding: json().$type<Finding>().notNull(),
    photoIds: uuid().array().notNull(),
    /** Null only within the transaction that stores it. */
    actionId: uuid(),
    /** These three are of the first later inspection that found it repaired. */
    repairedAt: instant(),
    repairedIn: uuid(),
    repair: jsonb().$type<StoredRepair>(),
    /** When a manager closed its action, or reopened it. */
    dismissedAt: instant(),
    reopenedAt: instant(),
    /** When its report was voided. */
    withdrawnAt: instant(),
    /** The id of the transaction that last changed it, for sync. */
    writtenIn: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
  },
  (table) => [
    index('defect_sightings_standing').on(table.holderId, openUntil).where(stands),
    index('defect_sightings_critical')
      .on(table.holderId, openUntil)
      .where(sql`${stands} and critical`),
    index('defect_sightings_holder').on(table.holderId),
    index('defect_sightings_open').on(table.branchId, table.holderId).where(isOpenSighting),
    index('defect_sightings_inspection').on(table.inspectionId),
    index('defect_sightings_action').on(table.actionId),
    index('defect_sightings_repair')
      .on(table.repairedIn)
      .where(sql`repaired_in is not null`),
    index('defect_sightings_written').on(table.orgId, table.writtenIn),
  ],
);
