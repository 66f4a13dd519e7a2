import type { CorrectiveAction, Page, Routes } from '@loadgate/shared';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { actions } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { type Caller, canSee, type Owned, visibleTo } from '../access/policy';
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

const selectActions = (db: Db, overdue: SQL<boolean>) =>
  db
    .select({
      action: actions,
      overdue,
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

export const findingBytes = (id: SQL) =>
  sql`select ${jsonBytes(actions.finding)} from ${actions} where ${actions.id} = ${id}`;

export async function listActions(
  db: Db,
  caller: Caller,
  query: QueryOf<ActionRoutes['list']>,
): Promise<Page<CorrectiveAction>> {
  const overdue = await overdueIn(db, caller.orgId);
  const { where, orderBy } = newestFirst(query);
  const conditions = and(
    visibleTo(caller, actions),
    ...(['status', 'kind', 'inspectionId', 'branchId'] as const).map((name) =>
      matching(actions[name], query[name]),
    ),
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
  const rows = await selectActions(db, overdue)
    .where(conditions)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows.map(asAction), ({ createdAt, id }) => [createdAt, id]);
}

async function findAction(db: Db, caller: Caller, id: string) {
  const [row] = await selectActions(db, await overdueIn(db, caller.orgId)).where(
    and(eq(actions.id, id), visibleTo(caller, actions)),
  );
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

/** Tablets sync a vehicle's open defects with their inspection, so it must count as changed too. */
const touchInspection = (tx: Db, id: string) =>
  tx
    .update(inspections)
    .set({ writtenIn: sql`default` })
    .where(eq(inspections.id, id));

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
    // This locks the inspection, so a retry that overtakes the first request waits here and then finds its action.
    await touchInspection(tx, inspectionId);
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
    .where(and(eq(actions.id, id), visibleTo(caller, actions)))
    .for('update');
  return found(action);
}

export function updateAction(
  db: Db,
  caller: Caller,
  id: string,
  { revision, ...fields }: BodyOf<ActionRoutes['update']>,
): Promise<CorrectiveAction> {
  return db.transaction(async (tx) => {
    const before = await lockAction(tx, caller, id);
    if (alreadyHas(before, fields)) return readAction(tx, caller, id);
    requireRevision(before, revision);
    if (fields.ownerId && fields.ownerId !== before.ownerId) await requireOwner(tx, fields.ownerId, before);
    await tx
      .update(actions)
      .set({ ...fields, ...nextRevision(actions) })
      .where(eq(actions.id, id));
    await touchInspection(tx, before.inspectionId);
    return readAction(tx, caller, id);
  });
}

/** Only an action that a manager added can be deleted. One raised by a NOK is part of the inspection's record. */
export function removeAction(db: Db, caller: Caller, id: string): Promise<CorrectiveAction> {
  return db.transaction(async (tx) => {
    if ((await lockAction(tx, caller, id)).automatic) throw new RequestError(409, 'actionOfFinding');
    const action = await readAction(tx, caller, id);
    await tx.delete(actions).where(eq(actions.id, id));
    await touchInspection(tx, action.inspectionId);
    return action;
  });
}
