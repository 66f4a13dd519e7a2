import {
  holderIdsOf,
  type Combination,
  type DefectReference,
  type Finding,
  type RecheckedDefect,
} from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import { openUntil } from '../../models/defects.table';
import { isoInstant } from '../master-data/record-store';
import { shownSightings } from './open-defects';

export interface NamedSighting {
  inspectionId: string;
  holderId: string;
  checkId: string;
  position: string;
  seenAt: string;
  finding: Finding;
}

/** An array of the critical sightings that were open at a time, for `joinSightings`. A manager's closing counts at once. */
export const criticalSightingsAt = (branchId: SQL, holderIds: SQL, at: SQL) =>
  sql`array(${shownSightings(
    sql`holder_id = any(${holderIds}) and critical and ${openUntil} > ${at}
      and (seen_at < ${at} and branch_id = ${branchId}) is true`,
    { withPhotos: false },
  )})`;

/** An array of `NamedSighting`s: all that these reports saw in the branch, open or not. Each report is looked up alone: given a list, the planner may read the whole table. */
export const sightingsOfReports = (branchId: SQL, inspectionIds: SQL) => sql`array(
  select json_build_object('inspectionId', inspection_id, 'holderId', holder_id, 'checkId', check_id,
    'position', position, 'seenAt', ${isoInstant(sql`seen_at`)}, 'finding', finding)
  from unnest(${inspectionIds}) as named(id),
    lateral (select * from defect_sightings where inspection_id = named.id offset 0) seen
  where branch_id = ${branchId})`;

/** Looks up what a recheck names. It finds only a defect of this truck, trailer or driver. */
export function namedDefects(sightings: readonly NamedSighting[], combination: Combination) {
  const ids = holderIdsOf(combination);
  const keyOf = ({ inspectionId, pointId, instance }: DefectReference) =>
    [inspectionId, pointId, instance].join('|');
  const defects = new Map<string, RecheckedDefect>();
  for (const holder of ['vehicle', 'trailer', 'driver'] as const)
    for (const { inspectionId, holderId, checkId, position, seenAt, finding } of sightings) {
      if (holderId !== ids[holder]) continue;
      const { label, critical, repeat, earlierDefect } = finding;
      const key = keyOf({ ...finding, inspectionId });
      const foundAt = earlierDefect?.foundAt ?? seenAt;
      const defect = defects.get(key) ?? { checkId, position, holders: [], label, critical, repeat, foundAt };
      if (defect.checkId === checkId && !defect.holders.includes(holder)) defect.holders.push(holder);
      defects.set(key, defect);
    }
  return (reference: DefectReference) => defects.get(keyOf(reference));
}
