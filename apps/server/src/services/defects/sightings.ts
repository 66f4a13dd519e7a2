import type { Observed } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import type { defectSightings } from '../../models/defects.table';
import type { StoredRepair } from '../../models/follow-up.table';
import { isoInstant } from '../master-data/record-store';
import { timeOrderedId } from '../support/time-ordered-id';

/** What settling needs of a row of `defect_sightings`. */
export interface StoredSighting {
  id: string;
  orgId: string;
  branchId: string;
  carrierId: string;
  inspectionId: string;
  holderId: string;
  checkId: string;
  position: string;
  pointId: string;
  instance: string;
  seenAt: string;
  reopenedAt: string | null;
  dismissed: boolean;
  actionId: string | null;
  /** Its action was raised by this very report. */
  raisedAction: boolean;
  repair: StoredRepair | null;
}

export type NewSighting = typeof defectSightings.$inferInsert;

export const newSightings = (orgId: string, { sightings }: Observed): NewSighting[] =>
  sightings.map(({ branchId, carrierId, inspectionId, holderId, checkId, position, finding, ...seen }) => ({
    id: timeOrderedId(new Date()),
    orgId,
    branchId,
    carrierId,
    inspectionId,
    holderId,
    checkId,
    position,
    seenAt: new Date(seen.lastSeenAt),
    pointId: finding.pointId,
    instance: finding.instance,
    critical: finding.critical,
    hasComment: finding.comment.trim() !== '',
    finding,
    photoIds: seen.photoIds,
  }));

/** A new sighting as it would be read back: open, and with no action yet. */
export const asStored = (sighting: NewSighting): StoredSighting => ({
  id: sighting.id,
  orgId: sighting.orgId,
  branchId: sighting.branchId,
  carrierId: sighting.carrierId,
  inspectionId: sighting.inspectionId,
  holderId: sighting.holderId,
  checkId: sighting.checkId,
  position: sighting.position,
  pointId: sighting.pointId,
  instance: sighting.instance,
  seenAt: sighting.seenAt.toISOString(),
  reopenedAt: null,
  dismissed: false,
  actionId: null,
  raisedAction: false,
  repair: null,
});

/** Selects `StoredSighting`s: those whose `id` and `action_id` the query gives, and all others of the same actions. */
export const withSameActions = (chosen: SQL) => sql`
  with chosen as materialized (${chosen})
  select id, org_id as "orgId", branch_id as "branchId", carrier_id as "carrierId", inspection_id as "inspectionId",
    holder_id as "holderId", check_id as "checkId", position, point_id as "pointId", instance,
    ${isoInstant(sql`seen_at`)} as "seenAt", ${isoInstant(sql`reopened_at`)} as "reopenedAt",
    dismissed_at is not null as dismissed, action_id as "actionId", repair,
    coalesce(inspection_id = (select inspection_id from actions where actions.id = seen.action_id), false) as "raisedAction"
  from (
    select found.* from chosen, lateral (select * from defect_sightings where id = chosen.id offset 0) found
    where chosen.action_id is null
    union all
    select found.* from (select distinct action_id from chosen) listed,
      lateral (select * from defect_sightings where action_id = listed.action_id offset 0) found
  ) seen where withdrawn_at is null`;

export async function readSightings(tx: Db, condition: SQL): Promise<StoredSighting[]> {
  const chosen = sql`select id, action_id from defect_sightings where ${condition}`;
  const { rows } = await tx.execute<Pick<StoredSighting, keyof StoredSighting>>(withSameActions(chosen));
  return rows;
}

/**
 * Defects are written by one transaction of a branch at a time, so two servers cannot each miss the other's
 * inspection. Intake takes the same lock through the SQL function `awaits_recheck`.
 */
export async function lockDefects(tx: Db, branchIds: string[]) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended('defects ' || id, 0))
    from (select unnest(${sql.param(branchIds)}::uuid[]) as id order by id) branch`);
}
