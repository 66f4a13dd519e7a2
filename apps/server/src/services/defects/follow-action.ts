import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { defectSightings, isOpenSighting } from '../../models/defects.table';
import { isOneOf } from '../master-data/record-store';
import { endPassesHeldBackBy } from '../passes/end-passes';
import { notifyTablets, settle } from './settle';
import { readSightings } from './sightings';

// Both need the branch's defects locked, and do nothing for an action that follows no defect.

/** A manager has closed the action, which closes its defect. Any other action for the same defect is done too. */
export async function dismissDefects(tx: Db, actionId: string) {
  const own = sql`from defect_sightings where action_id = ${actionId} and ${isOpenSighting}`;
  const sameDefects = sql`holder_id = any(array(select holder_id ${own}))
    and (branch_id, holder_id, check_id, position) in (select branch_id, holder_id, check_id, position ${own})`;
  await endPassesHeldBackBy(tx, sameDefects);
  const { rows } = await tx.execute<{ actionId: string }>(sql`
    update defect_sightings set dismissed_at = now(), written_in = default
    where ${sameDefects} and ${isOpenSighting}
    returning action_id as "actionId", ${notifyTablets}`);
  const actionIds = [...new Set(rows.map((row) => row.actionId))].filter((id) => id !== actionId);
  if (actionIds.length === 0) return;
  const sightings = await readSightings(tx, isOneOf(defectSightings.actionId, actionIds));
  await settle(tx, sightings, () => undefined, { staleActionIds: actionIds });
}

/** A manager has reopened the action, so no repair made until now counts. */
export async function reopenDefects(tx: Db, actionId: string) {
  await tx.execute(sql`
    update defect_sightings
    set reopened_at = greatest(${new Date().toISOString()}::timestamptz, repaired_at),
      dismissed_at = null, repaired_at = null, repaired_in = null, repair = null, written_in = default
    where action_id = ${actionId} and withdrawn_at is null
    returning ${notifyTablets}`);
}
