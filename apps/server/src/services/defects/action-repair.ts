import type { CorrectiveAction } from '@loadgate/shared';
import { sql, type SQL } from 'drizzle-orm';
import { actions } from '../../models/follow-up.table';
import type { Caller } from '../access/policy';

/** An action's repair as this caller may see it. Of a repair in another carrier's report, a carrier learns only who and when. */
export function shownRepair({ role }: Caller): SQL<CorrectiveAction['repair']> {
  const { repair, carrierId } = actions;
  const repairedIn = sql`(${repair} ->> 'inspectionId')::uuid`;
  const maySee =
    role === 'carrier'
      ? sql`(select carrier_id from inspections repairing where repairing.id = ${repairedIn}) = ${carrierId}`
      : sql`true`;
  const photos = sql`coalesce((
    select jsonb_agg(jsonb_build_object('id', file.id, 'originalPath', original_path, 'annotatedPath', annotated_path) order by position)
    from inspection_files file where file.inspection_id = ${repairedIn} and ${repair} -> 'photoIds' ? file.id::text), '[]')`;
  return sql`case when ${maySee} then ${repair} || jsonb_build_object('photos', ${photos})
    else (${repair} - 'photoIds') || '{"inspectionId": null, "comment": "", "photos": []}' end`;
}

/** Selects the action of the repair on the spot that closed a row of `defect_sightings`. Both have the same photos. */
export const repairsOnTheSpotOf = (seen: SQL) => sql`select spot.id from actions spot
  where spot.inspection_id = ${seen}.repaired_in and (spot.carrier_id = ${seen}.carrier_id) is true
    and spot.finding ->> 'repaired' = 'true' and spot.repair -> 'photoIds' = ${seen}.repair -> 'photoIds' offset 0`;

/** A condition on actions: those that a report raised, and those of the earlier defects that it names. */
export const listedUnder = (inspectionId: string) => sql`${actions.id} = any(array(
  select raised.id from actions raised where raised.inspection_id = ${inspectionId}
  union
  select action_id from defect_sightings where inspection_id = ${inspectionId} and withdrawn_at is null
  union
  select action_id from defect_sightings seen
  where repaired_in = ${inspectionId} and exists(${repairsOnTheSpotOf(sql`seen`)})
  union
  select named.action_id
  from inspection_contents, json_array_elements(content -> 'findings') as listed(finding), lateral (
    select action_id from defect_sightings
    where inspection_id = (listed.finding #>> '{earlierDefect,inspectionId}')::uuid
      and check_id = listed.finding ->> 'checkId' and instance = listed.finding #>> '{earlierDefect,instance}' offset 0) named
  where inspection_contents.inspection_id = ${inspectionId} and listed.finding ->> 'notRechecked' = 'true'))`;
