import type { Finding } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import type { StoredRepair } from './follow-up.table';
import { ownerColumns } from './inspections.table';

/** Of a row of `defect_sightings`. One that a manager closed, or a voiding withdrew, counts as never open. */
export const openUntil = sql`(case when dismissed_at is null and withdrawn_at is null then coalesce(repaired_at, 'infinity') else '-infinity' end)`;
export const isOpenSighting = sql`(${openUntil} = 'infinity')`;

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
    /** Null only while `upgradeDefects` runs. */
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
    // The only one by holder, so that a plan made for an empty table cannot pick one that reads a truck's whole past.
    index('defect_sightings_of_holder').on(table.holderId, openUntil, table.critical),
    index('defect_sightings_open_in_branch').on(table.branchId, table.holderId).where(isOpenSighting),
    index('defect_sightings_inspection').on(table.inspectionId),
    index('defect_sightings_action').on(table.actionId),
    index('defect_sightings_repair')
      .on(table.repairedIn)
      .where(sql`repaired_in is not null`),
    index('defect_sightings_written').on(table.orgId, table.writtenIn),
  ],
);
