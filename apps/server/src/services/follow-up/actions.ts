import {
  UNFINISHED_STATUSES,
  type ActionStatus,
  type CorrectiveAction,
  type Page,
  type Routes,
} from '@loadgate/shared';
import { and, eq, isNull, not, type SQL, sql } from 'drizzle-orm';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { actions } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { type Caller, canSee, type Owned, visibleTo } from '../access/policy';
import { listedUnder, shownRepair } from '../defects/action-repair';
import { dismissDefects, reopenDefects } from '../defects/follow-action';
import { hideOtherCarriers } from '../defects/other-carriers';
import { lockDefects } from '../defects/sightings';
import { matching } from '../support/filters';
import { jsonBytes, withinPageBytes } from '../support/page-bytes';
import { keyset } from '../support/paging';
import { found, notFound, RequestError, requireRevision, unknownReference } from '../support/request-error';
import { findInspection, readReport } from '../reports/read-report';
import type { BodyOf, QueryOf } from '../support/request-types';
import { alreadyHas, repeatedCreation } from '../support/retries';
import { asStored, nextRevision } from '../support/stored';
import { isUnfinished, overdueIn } from './overdue';

type ActionRoutes = Routes['actions'];

const shownTo = (caller: Caller) => and(visibleTo(caller, actions), isNull(actions.withdrawnAt));

const selectActions = (db: Db, caller: Caller, overdue: SQL<boolean>) =>
  db
    .select({
      action: actions,
      overdue,
      repair: shownRepair(caller),
      ownerName: users.displayName,
      plate: inspections.plate,
      carrierName: inspections.carrierName,
    })
    .from(actions)
    .innerJoin(inspections, eq(inspections.id, actions.inspectionId))
    .leftJoin(users, eq(users.id, actions.ownerId));

function asAction({ action, ...labels }: Awaited<ReturnType<typeof selectActions>>[number]) {
  return {
    ...asStored(action),
    ...labels,
    createdAt: action.createdAt.toISOString(),
  } satisfies CorrectiveAction;
}

const newestFirst = (query: QueryOf<ActionRoutes['list']>) =>
  keyset(query, {
    by: [
      [actions.createdAt, 'timestamptz'],
      [actions.id, 'uuid'],
    ],
    descending: true,
  });

const findingBytes = (id: SQL) =>
  sql`select ${jsonBytes(actions.finding)} from ${actions} where ${actions.id} = ${id}`;

export async function listActions(
  db: Db,
  caller: Caller,
  query: QueryOf<ActionRoutes['list']>,
): Promise<Page<CorrectiveAction>> {
  const overdue = await overdueIn(db, caller.orgId);
  const { where, orderBy } = newestFirst(query);
  const conditions = and(
    shownTo(caller),
    query.inspectionId ? listedUnder(query.inspectionId) : undefined,
    ...(['status', 'kind', 'branchId'] as const).map((name) => matching(actions[name], query[name])),
    query.unfinished === undefined ? undefined : query.unfinished ? isUnfinished : not(isUnfinished),
    query.overdue === undefined ? undefined : query.overdue ? overdue : not(overdue),
    where,
  );
  const ids = db
    .select({ id: actions.id })
    .from(actions)
    .where(conditions)
    .orderBy(...orderBy)
    .limit(query.limit);
  const paging = newestFirst(await withinPageBytes(db, query, ids, findingBytes));
  const rows = await selectActions(db, caller, overdue)
    .where(conditions)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  await hideOtherCarriers(
    db,
    caller,
    rows.map(({ action }) => action.finding),
  );
  return paging.page(rows.map(asAction), ({ createdAt, id }) => [createdAt, id]);
}

async function findAction(db: Db, caller: Caller, id: string) {
  const [row] = await selectActions(db, caller, await overdueIn(db, caller.orgId)).where(
    and(eq(actions.id, id), shownTo(caller)),
  );
  if (row) await hideOtherCarriers(db, caller, [row.action.finding]);
  return row && asAction(row);
}

export const readAction = async (db: Db, caller: Caller, id: string) =>
  found(await findAction(db, caller, id));

async function requireOwner(db: Db, ownerId: string, action: Owned) {
  const [owner] = await db.select().from(users).where(eq(users.id, ownerId));
  if (owner?.orgId !== action.orgId || owner.deletedAt) throw unknownReference('ownerId');
  if (!owner.active || !canSee(owner, action))
    throw new RequestError(422, 'ownerCannotSee', { field: 'ownerId' });
}

export async function createAction(
  db: Db,
  caller: Caller,
  fields: BodyOf<ActionRoutes['create']>,
): Promise<CorrectiveAction> {
  const { inspectionId, pointId, ownerId } = fields;
  if (!(await findInspection(db, caller, inspectionId))) throw notFound('inspectionId');
  const { orgId, branchId, carrierId, findings, answers } = await readReport(db, caller, inspectionId);
  const finding = findings.find((candidate) => candidate.pointId === pointId);
  if (pointId !== null && !finding && !answers.some((answer) => answer.pointId === pointId))
    throw unknownReference('pointId');
  const owned = { orgId, branchId, carrierId };
  if (ownerId) await requireOwner(db, ownerId, owned);

  return db.transaction(async (tx) => {
    // A retry that overtakes the first request waits here, and then finds its action.
    const [report] = await tx
      .select({ voidedAt: inspections.voidedAt })
      .from(inspections)
      .where(eq(inspections.id, inspectionId))
      .for('update');
    if (report?.voidedAt) throw new RequestError(409, 'reportVoided');
    const earlier = fields.id && (await findAction(tx, caller, fields.id));
    if (earlier) return repeatedCreation(earlier, fields);
    const [action] = await tx
      .insert(actions)
      .values({ ...fields, ...owned, finding, automatic: false, createdAt: new Date() })
      .returning();
    return readAction(tx, caller, found(action).id);
  });
}

async function lockAction(tx: Db, caller: Caller, id: string) {
  const [action] = await tx
    .select()
    .from(actions)
    .where(and(eq(actions.id, id), shownTo(caller)))
    .for('update');
  return found(action);
}

const isFinished = (status: ActionStatus) => !UNFINISHED_STATUSES.some((unfinished) => unfinished === status);

export function updateAction(
  db: Db,
  caller: Caller,
  id: string,
  { revision, ...fields }: BodyOf<ActionRoutes['update']>,
): Promise<CorrectiveAction> {
  return db.transaction(async (tx) => {
    // Intake takes the branch's lock before any action's, so this does too.
    if (fields.status) await lockDefects(tx, [(await readAction(tx, caller, id)).branchId]);
    const before = await lockAction(tx, caller, id);
    if (alreadyHas(before, fields)) return readAction(tx, caller, id);
    requireRevision(before, revision);
    if (fields.ownerId && fields.ownerId !== before.ownerId) await requireOwner(tx, fields.ownerId, before);
    const wasFinished = isFinished(before.status);
    const finished = isFinished(fields.status ?? before.status);
    await tx
      .update(actions)
      .set({ ...fields, ...(!finished && { repair: null }), ...nextRevision(actions) })
      .where(eq(actions.id, id));
    if (finished !== wasFinished) await (finished ? dismissDefects(tx, id) : reopenDefects(tx, id));
    return readAction(tx, caller, id);
  });
}

/** Only an action that a manager added can be deleted. One raised by a NOK is part of the inspection's record. */
export function removeAction(db: Db, caller: Caller, id: string): Promise<CorrectiveAction> {
  return db.transaction(async (tx) => {
    if ((await lockAction(tx, caller, id)).automatic) throw new RequestError(409, 'actionOfFinding');
    const action = await readAction(tx, caller, id);
    await tx.delete(actions).where(eq(actions.id, id));
    return action;
  });
}
