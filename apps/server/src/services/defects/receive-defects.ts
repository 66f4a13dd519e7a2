import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { openUntil } from '../../models/defects.table';
import { applyRepairs, findRepairs } from './find-repairs';
import { settle } from './settle';
import { asStored, withSameActions, type NewSighting, type StoredSighting } from './sightings';
import { visitReader, type Visit } from './stored-visits';

const selectAffected = prepared<StoredSighting, { holders: string }>(
  'affected_sightings',
  withSameActions(sql`select distinct standing.id, standing.action_id
    from json_to_recordset(${sql.placeholder('holders')}::text::json) as wanted("branchId" uuid, "holderId" uuid, at timestamptz),
    lateral (select id, action_id from defect_sightings
      where holder_id = wanted."holderId" and ${openUntil} >= wanted.at
        and (branch_id = wanted."branchId") is true offset 0) standing`),
);

/**
 * Closes what these inspections found repaired, and stores their own sightings, each with an action. They were
 * stored in this transaction, which holds their branches' locks. An inspection that came in earlier may already have
 * closed theirs.
 */
export async function receiveDefects(tx: Db, visits: Visit[], unsaved: NewSighting[]) {
  const newestFirst = visits.toSorted((one, other) => Date.parse(other.at) - Date.parse(one.at));
  const earliestOfHolder = new Map(
    newestFirst.flatMap(({ branchId, holderIds, at }) =>
      holderIds.map((holderId) => [branchId + holderId, { branchId, holderId, at }]),
    ),
  );
  const standing = await selectAffected(tx, { holders: JSON.stringify([...earliestOfHolder.values()]) });
  const own = unsaved.map(asStored);
  const sightings = [...standing, ...own];
  async function findClosings() {
    const ids = visits.map(({ id }) => id);
    await findRepairs(tx, visitReader(tx), own, ids);
    applyRepairs(sightings, visits);
  }
  await settle(tx, sightings, findClosings, { unsaved });
}
