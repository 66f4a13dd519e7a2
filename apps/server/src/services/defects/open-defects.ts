import { joinSightings, type OpenDefect } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { isOpenSighting } from '../../models/defects.table';
import { isoInstant } from '../master-data/record-store';

const photoPaths = sql`array(
  select path from unnest(seen.photo_ids) with ordinality as photo(id, place), lateral (
    select coalesce(annotated_path, original_path) as path from inspection_files
    where inspection_id = seen.inspection_id and id = photo.id offset 0) file
  where path is not null order by place)`;

/**
 * A query of the sightings that meet a condition, each as a JSON `OpenDefect`, to be given to `joinSightings`.
 * A defect may have been noted at every visit for years, so it leaves out those that would add nothing.
 */
export function shownSightings(condition: SQL, { withPhotos }: { withPhotos: boolean }): SQL {
  const key = sql`branch_id, holder_id, check_id, position`;
  const kind = sql`critical, has_comment, cardinality(photo_ids) > 0`;
  return sql`select json_strip_nulls(json_build_object(
      'branchId', branch_id, 'holderId', holder_id, 'checkId', check_id, 'position', position,
      'foundAt', ${isoInstant(sql`found_at`)}, 'lastSeenAt', ${isoInstant(sql`seen_at`)},
      'reopenedAt', ${isoInstant(sql`last_reopened_at`)}, 'inspectionId', inspection_id, 'carrierId', carrier_id,
      'finding', finding, 'photoIds', photo_ids, 'photoPaths', ${withPhotos ? photoPaths : sql`'[]'::json`})) as sighting
    from (
      select distinct on (${key}, ${kind}) *,
        min(seen_at) over defect as found_at, max(reopened_at) over defect as last_reopened_at
      from defect_sightings where ${condition} window defect as (partition by ${key})
      order by ${key}, ${kind}, seen_at desc, inspection_id desc) seen`;
}

/** By holder, critical ones first and then the newest. `scope` is a condition on `defect_sightings`. */
export async function openDefectsOf(
  db: Db,
  holderIds: string[],
  scope: SQL | undefined,
): Promise<Map<string, OpenDefect[]>> {
  const byHolder = new Map(holderIds.map((id) => [id, [] as OpenDefect[]]));
  if (holderIds.length === 0) return byHolder;
  // `is true` rules out the scope's indexes, which a planner with no statistics would read whole.
  const condition = sql`holder_id = any(${sql.param(holderIds)}::uuid[]) and ${isOpenSighting} and (${scope ?? sql`true`}) is true`;
  const { rows } = await db.execute<{ sighting: OpenDefect }>(
    shownSightings(condition, { withPhotos: true }),
  );
  const worstFirst = joinSightings(rows.map(({ sighting }) => sighting)).sort(
    (one, other) =>
      Number(other.finding.critical) - Number(one.finding.critical) ||
      Date.parse(other.lastSeenAt) - Date.parse(one.lastSeenAt),
  );
  for (const defect of worstFirst) byHolder.get(defect.holderId)?.push(defect);
  return byHolder;
}

/** About how much `openDefectsOf` gives for one holder. */
export const openDefectBytes = (holderId: SQL) => sql`select sum(bytes)::integer from (
  select max(octet_length(finding::text)) as bytes from defect_sightings
  where holder_id = ${holderId} and ${isOpenSighting} group by branch_id, check_id, position) defect`;
