import { answerKey, UNFINISHED_STATUSES } from '@loadgate/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { insertFromJson } from '../../database/json-rows';
import { prepared } from '../../database/prepared';
import { defectSightings } from '../../models/defects.table';
import { actions } from '../../models/follow-up.table';
import { installation } from '../../models/sign-in.table';
import { isOneOf } from '../master-data/record-store';
import { findRepairs } from './find-repairs';
import { settle } from './settle';
import { newSightings, readSightings, type NewSighting } from './sightings';
import { visitColumns, visitReader, VISITS_AT_ONCE, type ReadVisit, type VisitRow } from './stored-visits';

type Progress = (step: string) => void;

/** The holders of this many sightings are settled together, each with all of its own. */
const SIGHTINGS_AT_ONCE = 100;
const REPORTS_BETWEEN_NOTES = 1000 * VISITS_AT_ONCE;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const insertSightings = prepared<never, { sightings: string }>(
  'insert_sightings',
  insertFromJson(defectSightings, 'sightings'),
);

/** Earlier releases raised an action for every NOK. Each keeps its own, and one that is finished closes its sighting. */
async function withOwnActions(tx: Db, sightings: NewSighting[]): Promise<NewSighting[]> {
  const { id, inspectionId, pointId, status, updatedAt } = actions;
  const inspectionIds = [...new Set(sightings.map((sighting) => sighting.inspectionId))];
  const raised = await tx
    .select({ id, inspectionId, pointId, status, updatedAt, instance: sql<string>`finding ->> 'instance'` })
    .from(actions)
    .where(and(isOneOf(inspectionId, inspectionIds), eq(actions.automatic, true)));
  const keyOf = (row: Pick<(typeof raised)[number], 'inspectionId' | 'pointId' | 'instance'>) =>
    row.inspectionId + answerKey(row.pointId ?? '', row.instance);
  const byFinding = new Map(raised.map((action) => [keyOf(action), action]));
  return sightings.map((sighting) => {
    const action = byFinding.get(keyOf(sighting));
    const isUnfinished = UNFINISHED_STATUSES.some((unfinished) => unfinished === action?.status);
    return { ...sighting, actionId: action?.id, dismissedAt: isUnfinished ? null : action?.updatedAt };
  });
}

async function storeSightings(tx: Db, read: ReadVisit, progress: Progress) {
  for (let after = FIRST_ID, count = 0; ; count += VISITS_AT_ONCE) {
    const { rows } = await tx.execute<VisitRow>(sql`select ${visitColumns} from (
      select * from inspections where id > ${after} and (finding_count > 0 and voided_at is null) is true
      order by id limit ${VISITS_AT_ONCE}) visit order by visit.id`);
    const last = rows.at(-1);
    if (!last) return;
    if (count % REPORTS_BETWEEN_NOTES === 0) progress(`Reading earlier reports for defects: ${count} done`);
    const sightings: NewSighting[] = [];
    for (const row of rows) sightings.push(...newSightings(row.orgId, await read(row)));
    await insertSightings(tx, { sightings: JSON.stringify(await withOwnActions(tx, sightings)) });
    after = last.id;
  }
}

async function closeAnswered(tx: Db, read: ReadVisit) {
  const { holderId } = defectSightings;
  for (let after = FIRST_ID; ;) {
    const next = await tx
      .select({ id: holderId })
      .from(defectSightings)
      .where(gt(holderId, after))
      .orderBy(holderId)
      .limit(SIGHTINGS_AT_ONCE);
    const ids = [...new Set(next.map(({ id }) => id))];
    const last = ids.at(-1);
    if (!last) return;
    const sightings = await readSightings(tx, isOneOf(holderId, ids));
    const own = sightings.filter((sighting) => ids.includes(sighting.holderId));
    await settle(tx, sightings, () => findRepairs(tx, read, own));
    after = last;
  }
}

/**
 * Builds the defects of reports that releases up to 0.2.0 stored, a few reports at a time. It follows the migrations
 * and the upgrade of checks, at start and in a restore. Give it a transaction: servers that start together take turns.
 */
export async function upgradeDefects(tx: Db, progress: Progress) {
  const [stored] = await tx.select().from(installation).for('update');
  if (stored?.defectsBuilt) return;
  const read = visitReader(tx);
  await storeSightings(tx, read, progress);
  await closeAnswered(tx, read);
  await tx.update(installation).set({ defectsBuilt: true });
}
