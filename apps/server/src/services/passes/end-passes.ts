import { and, arrayContains, eq, gte, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { isOpenSighting } from '../../models/defects.table';
import { inspections } from '../../models/inspections.table';
import { passes } from '../../models/passes.table';
import { isOneOf } from '../master-data/record-store';
import { announce, notifyingOf } from '../support/live-notices';

/** Call it in the transaction that sets `voidedAt`. It also ends the passes that carried answers from that report. */
export async function endPassesOnVoid(
  tx: Db,
  { id, orgId, branchId }: Pick<typeof inspections.$inferSelect, 'id' | 'orgId' | 'branchId'>,
) {
  const now = new Date();
  const dependent = await tx
    .update(passes)
    .set({ sourceVoidedAt: now })
    .where(
      and(
        eq(passes.branchId, branchId),
        gte(passes.validUntil, now),
        arrayContains(passes.sourceIds, [id]),
        isNull(passes.sourceVoidedAt),
      ),
    )
    .returning({ id: passes.inspectionId });
  // A renewed `written_in` makes tablets fetch them again.
  await tx
    .update(inspections)
    .set({ writtenIn: sql`default` })
    .where(isOneOf(inspections.id, [id, ...dependent.map((pass) => pass.id)]));
  await announce(tx, [{ changed: 'passes', orgId }]);
}

/**
 * For passes just stored, while their branches' defects are locked. A voiding takes that lock too, so either it finds
 * the pass or this finds the voiding.
 */
export async function endPassesOfVoidedSources(tx: Db, inspectionIds: string[]) {
  if (inspectionIds.length === 0) return;
  await tx.execute(sql`
    update passes set source_voided_at = (select min(voided_at) from inspections where id = any(source_ids))
    where ${isOneOf(passes.inspectionId, inspectionIds)}`);
}

/**
 * Call it just before these sightings are closed with no recheck, with the branch's defects locked. The passes that
 * they hold back would otherwise become good.
 */
export async function endPassesHeldBackBy(tx: Db, sightings: SQL) {
  await tx.execute(sql`
    with closing as materialized (
      select branch_id, holder_id, min(seen_at) as found_at,
        (select plate_key from vehicles where id = holder_id) as plate_key
      from defect_sightings where ${sightings} and critical and ${isOpenSighting}
      group by branch_id, holder_id
    ), held as (
      select pass.inspection_id, min(found_at) as found_at
      from closing
      join passes pass on pass.branch_id = closing.branch_id and valid_until >= ${new Date().toISOString()},
        lateral (select * from inspections where id = pass.inspection_id offset 0) visit
      where holder_id in (vehicle_id, trailer_id, driver_id)
        or closing.plate_key in (visit.plate_key, trailer_plate_key)
      group by pass.inspection_id
    ), ended as (
      update passes set unchecked_defect_at = least(unchecked_defect_at, found_at)
      from held where passes.inspection_id = held.inspection_id
    )
    update inspections set written_in = default where id = any(array(select inspection_id from held))
    returning ${notifyingOf('passes')}`);
}
