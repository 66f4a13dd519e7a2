import { sql } from 'drizzle-orm';
import { maxBy, partition } from 'es-toolkit';
import type { Db } from '../../database/connection';
import { insertFromJson } from '../../database/json-rows';
import { prepared } from '../../database/prepared';
import { defectSightings } from '../../models/defects.table';
import { groupInMap } from '../support/group-in-map';
import { notifyingOf } from '../support/live-notices';
import { timeOrderedId } from '../support/time-ordered-id';
import { repairsOnTheSpotOf } from './action-repair';
import { assignActions } from './assign-actions';
import type { NewSighting, StoredSighting } from './sightings';

/** For the `returning` of a write to `defect_sightings`: tells the branch's tablets to fetch their defects. */
export const notifyTablets = notifyingOf('defects');

const sentActions = (placeholder: string) =>
  sql`json_to_recordset(${sql.placeholder(placeholder)}::text::json) as sent(id uuid, "sightingId" uuid, open boolean, repair jsonb)`;

/** The subquery hides the list's length. Seeing that it is often empty, PostgreSQL would plan every call anew. */
const listed = (placeholder: string) => sql`array(select unnest(${sql.placeholder(placeholder)}::uuid[]))`;

const raisingColumns = sql`id, org_id, branch_id, carrier_id, inspection_id, point_id, finding`;

// `= any` keeps each update a look-up by key, whatever the tables held when the plan was made.
const write = prepared<never, Record<string, string | string[]>>(
  'settle_defects',
  sql`with added as (
      ${insertFromJson(defectSightings, 'added')} returning ${raisingColumns}, ${notifyTablets}
    ), changed as (
      update defect_sightings seen
      set action_id = sent."actionId", repair = sent.repair, repaired_at = sent."repairedAt",
        repaired_in = sent."repairedIn", written_in = default
      from json_to_recordset(${sql.placeholder('sightings')}::text::json)
        as sent(id uuid, "actionId" uuid, repair jsonb, "repairedAt" timestamptz, "repairedIn" uuid)
      where seen.id = any(${listed('sightingIds')}) and seen.id = sent.id
      returning ${notifyTablets}
    ), raised as (
      insert into actions (id, org_id, branch_id, carrier_id, inspection_id, point_id, finding, automatic, kind, status, note, created_at, repair)
      select sent.id, org_id, branch_id, carrier_id, inspection_id, point_id, finding, true, 'corrective',
        case when sent.open then 'open' else 'done' end, '', (select received_at from inspections where id = seen.inspection_id), sent.repair
      from ${sentActions('raised')} join (
        select ${raisingColumns} from added
        union all
        select ${raisingColumns} from defect_sightings where id = any(${listed('raiserIds')})
      ) seen on seen.id = sent."sightingId"
    )
    update actions
    set status = case when sent.open = (status in ('open', 'inProgress')) then status when sent.open then 'open' else 'done' end,
      repair = sent.repair, revision = revision + 1, updated_at = now()
    from ${sentActions('moved')}
    where actions.id = any(${listed('actionIds')}) and actions.id = sent.id
      and (sent.open <> (status in ('open', 'inProgress')) or sent.repair is distinct from actions.repair)`,
);

// One that a manager has already taken up stays.
const withdrawSecondActions = prepared<never, { sightingIds: string[] }>(
  'withdraw_second_actions',
  sql`update actions set withdrawn_at = now(), revision = revision + 1, updated_at = now()
    where status = 'done' and note = '' and owner_id is null and id = any(array(
      select second.id from defect_sightings seen, lateral (${repairsOnTheSpotOf(sql`seen`)}) second
      where seen.id = any(${sql.placeholder('sightingIds')}::uuid[])))`,
);

/** An action is done once none of its sightings is open. The last repair is its evidence. */
function stateOf(sightings: StoredSighting[]) {
  const open = sightings.some(({ repair, dismissed }) => !repair && !dismissed);
  const repairs = open ? [] : sightings.flatMap(({ repair }) => repair ?? []);
  return { open, repair: maxBy(repairs, ({ at }) => Date.parse(at)) ?? null };
}

/** The columns of a sighting that settling decides. */
const outcomeOf = ({ id, actionId, repair }: StoredSighting) => ({
  id,
  actionId,
  repair,
  repairedAt: repair?.at,
  repairedIn: repair?.inspectionId,
});

interface SettleOptions {
  /** The actions whose sightings the caller has already changed. */
  staleActionIds?: (string | null)[];
  /** The rows of those sightings that are not stored yet. They are written once, with their outcome. */
  unsaved?: NewSighting[];
}

/**
 * Lets `findClosings` set the sightings' repairs, then stores what changed and brings their actions into line.
 * `sightings` must hold all of each action's, and the branch's defects must be locked.
 */
export async function settle(
  tx: Db,
  sightings: StoredSighting[],
  findClosings: () => Promise<void> | void,
  { staleActionIds = [], unsaved = [] }: SettleOptions = {},
) {
  const before = new Map(sightings.map((sighting) => [sighting.id, { ...sighting }]));
  await findClosings();
  const raisers = assignActions(sightings, () => timeOrderedId(new Date()));

  const changed = sightings.filter(({ id, actionId, repair }) => {
    const was = before.get(id);
    return actionId !== was?.actionId || repair?.inspectionId !== was.repair?.inspectionId;
  });
  const stale = new Set([
    ...staleActionIds,
    ...changed.flatMap(({ id, actionId }) => [actionId, before.get(id)?.actionId]),
  ]);
  if (stale.size === 0) return;
  for (const { actionId } of raisers) stale.delete(actionId);

  const byAction = groupInMap(sightings, ({ actionId }) => actionId);
  const moved = [...byAction].flatMap(([id, ofAction]) =>
    id && stale.has(id) ? { id, ...stateOf(ofAction) } : [],
  );
  const raised = raisers.map(({ id: sightingId, actionId }) => ({
    id: actionId,
    sightingId,
    ...stateOf(byAction.get(actionId) ?? []),
  }));
  // An unsaved sighting has just been given its action, so it is among the changed.
  const rows = new Map(unsaved.map((row) => [row.id, row]));
  const [added, updated] = partition(changed.map(outcomeOf), ({ id }) => rows.has(id));
  await write(tx, {
    added: JSON.stringify(added.map((outcome) => Object.assign(outcome, rows.get(outcome.id)))),
    sightings: JSON.stringify(updated),
    sightingIds: updated.map(({ id }) => id),
    raiserIds: raisers.flatMap(({ id }) => (rows.has(id) ? [] : id)),
    raised: JSON.stringify(raised),
    moved: JSON.stringify(moved),
    actionIds: moved.map(({ id }) => id),
  });
  // A defect that is found again and fixed on the spot stays one action.
  const sightingIds = changed.flatMap(({ id, repair }) => (repair?.photoIds.length ? id : []));
  if (sightingIds.length > 0) await withdrawSecondActions(tx, { sightingIds });
}
