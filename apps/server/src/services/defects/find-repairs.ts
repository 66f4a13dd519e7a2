import { closingAnswer } from '@loadgate/shared';
import { minBy } from 'es-toolkit';
import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';
import { groupInMap } from '../support/group-in-map';
import type { StoredSighting } from './sightings';
import { visitColumns, VISITS_AT_ONCE, type ReadVisit, type Visit, type VisitRow } from './stored-visits';

/** Of two inspections in the same millisecond, the lower id counts as the first, whichever arrived first. */
const comesBefore = (visit: Visit, { repair }: StoredSighting) =>
  !repair || visit.at < repair.at || (visit.at === repair.at && visit.id < repair.inspectionId);

/** Notes on each sighting the first of these inspections that closes it, unless an earlier one has. */
export function applyRepairs(sightings: readonly StoredSighting[], visits: readonly Visit[]) {
  const byHolder = groupInMap(sightings, ({ holderId }) => holderId);
  for (const visit of visits)
    for (const sighting of visit.holderIds.flatMap((holderId) => byHolder.get(holderId) ?? [])) {
      if (sighting.dismissed || !comesBefore(visit, sighting)) continue;
      const { seenAt, reopenedAt } = sighting;
      const ok = closingAnswer(visit, { lastSeenAt: seenAt, ...sighting, reopenedAt: reopenedAt ?? seenAt });
      if (!ok) continue;
      const { id: inspectionId, at, inspectorName: byName } = visit;
      sighting.repair = { inspectionId, at, byName, comment: ok.comment, photoIds: ok.photoIds };
    }
}

const limit = sql.raw(String(VISITS_AT_ONCE));

// `is true` leaves the planner only the holder's own index.
const visitsAs = (column: string) => sql`(
  select id, effective_at from inspections
  where ${sql.identifier(column)} = wanted."holderId" and effective_at >= wanted.since
    and ((effective_at, id) > (${sql.placeholder('afterAt')}::timestamptz, ${sql.placeholder('afterId')}::uuid)
      and branch_id = wanted."branchId" and voided_at is null and id <> all(${sql.placeholder('knownIds')}::uuid[])) is true
  order by effective_at, id limit ${limit})`;

const selectLaterVisits = prepared<
  VisitRow,
  { wanted: string; afterAt: string; afterId: string; knownIds: string[] }
>(
  'later_visits',
  sql`select ${visitColumns} from (
      select distinct later.effective_at, later.id
      from json_to_recordset(${sql.placeholder('wanted')}::text::json) as wanted("branchId" uuid, "holderId" uuid, since timestamptz),
        lateral (${visitsAs('vehicle_id')} union all ${visitsAs('trailer_id')} union all ${visitsAs('driver_id')}) later
      order by later.effective_at, later.id limit ${limit}
    ) page, lateral (select * from inspections where id = page.id offset 0) visit
    order by page.effective_at, page.id`,
);

const START = { at: '0001-01-01T00:00:00.000Z', id: '00000000-0000-0000-0000-000000000000' };

/**
 * Reads the reports that follow these sightings, oldest first, until each has met its repair or none is left.
 * Usually there is none. Those in `knownIds` are passed over.
 */
export async function findRepairs(
  tx: Db,
  read: ReadVisit,
  sightings: readonly StoredSighting[],
  knownIds: string[] = [],
) {
  let after = START;
  for (let left = sightings; ;) {
    left = left.filter(({ repair, dismissed }) => !repair && !dismissed);
    if (left.length === 0) return;
    const wanted = [...groupInMap(left, ({ branchId, holderId }) => branchId + holderId).values()]
      .flatMap((ofHolder) => minBy(ofHolder, ({ seenAt }) => Date.parse(seenAt)) ?? [])
      .map(({ branchId, holderId, seenAt }) => ({
        branchId,
        holderId,
        since: seenAt > after.at ? seenAt : after.at,
      }));
    const rows = await selectLaterVisits(tx, {
      wanted: JSON.stringify(wanted),
      afterAt: after.at,
      afterId: after.id,
      knownIds,
    });
    for (const row of rows) applyRepairs(left, [await read(row)]);
    const last = rows[VISITS_AT_ONCE - 1];
    if (!last) return;
    after = last;
  }
}
