import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { defectSightings } from '../../models/defects.table';
import { actions } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { isOneOf } from '../master-data/record-store';
import { endPassesHeldBackBy } from '../passes/end-passes';
import { announce } from '../support/live-notices';
import { found } from '../support/request-error';
import { nextRevision } from '../support/stored';
import { findRepairs } from './find-repairs';
import { settle } from './settle';
import { lockDefects, readSightings, type StoredSighting } from './sightings';
import { visitReader } from './stored-visits';

/** Forgets how these were closed, and looks again. */
function searchAgain(tx: Db, sightings: StoredSighting[]) {
  for (const sighting of sightings) sighting.repair = null;
  return findRepairs(tx, visitReader(tx), sightings);
}

/** An action that another report saw too goes to that report. The voided report's other ones are withdrawn, even those added by hand. */
async function withdrawActions(tx: Db, inspectionId: string) {
  await tx.execute(sql`
    update actions set (inspection_id, point_id, finding) = (
      select inspection_id, point_id, finding from defect_sightings
      where action_id = actions.id and withdrawn_at is null order by seen_at limit 1), revision = revision + 1
    where inspection_id = ${inspectionId}
      and exists(select from defect_sightings where action_id = actions.id and withdrawn_at is null)`);
  await tx
    .update(actions)
    .set({ withdrawnAt: new Date(), ...nextRevision(actions) })
    .where(and(eq(actions.inspectionId, inspectionId), isNull(actions.withdrawnAt)));
}

/** Withdraws the defects that a report raised, and reopens those that it closed. Call it once `voidedAt` is set. */
export async function redoDefects(tx: Db, inspectionId: string) {
  const [voided] = await tx.select().from(inspections).where(eq(inspections.id, inspectionId));
  const { orgId, branchId } = found(voided);
  await lockDefects(tx, [branchId]);
  await endPassesHeldBackBy(tx, eq(defectSightings.inspectionId, inspectionId));
  const withdrawn = await tx
    .update(defectSightings)
    .set({ withdrawnAt: new Date(), writtenIn: sql`default` })
    .where(eq(defectSightings.inspectionId, inspectionId))
    .returning({ actionId: defectSightings.actionId });
  await withdrawActions(tx, inspectionId);

  const actionIds = withdrawn.flatMap(({ actionId }) => actionId ?? []);
  const sightings = await readSightings(
    tx,
    sql`repaired_in = ${inspectionId} or ${isOneOf(defectSightings.actionId, actionIds)}`,
  );
  const closedByIt = sightings.filter(({ repair }) => repair?.inspectionId === inspectionId);
  await settle(tx, sightings, () => searchAgain(tx, closedByIt), { staleActionIds: actionIds });
  await announce(tx, [{ changed: 'defects', orgId }]);
}

/**
 * Gives a duplicate's defects to the survivor, once its reports have moved. An OK under either name then closes a
 * defect found under the other. The defects of every branch must be locked.
 */
export async function moveDefects(
  tx: Db,
  { orgId, kind, fromId, toId }: { orgId: string; kind: string; fromId: string; toId: string },
) {
  if (!['vehicles', 'drivers', 'carriers'].includes(kind)) return;
  const field = kind === 'carriers' ? 'carrierId' : 'holderId';
  await tx
    .update(defectSightings)
    .set({ [field]: toId, writtenIn: sql`default` })
    .where(and(eq(defectSightings.orgId, orgId), eq(defectSightings[field], fromId)));
  if (kind === 'carriers') return;

  const sightings = await readSightings(tx, eq(defectSightings.holderId, toId));
  if (sightings.length === 0) return;
  const own = sightings.filter(({ holderId, dismissed }) => holderId === toId && !dismissed);
  await settle(tx, sightings, () => searchAgain(tx, own));
  await announce(tx, [{ changed: 'defects', orgId }]);
}
