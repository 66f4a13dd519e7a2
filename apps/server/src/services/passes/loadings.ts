import { randomUUID } from 'node:crypto';
import { judgePasses, type Loading, type Routes } from '@loadgate/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Db } from '../../database/connection';
import { users } from '../../models/accounts.table';
import { inspections } from '../../models/inspections.table';
import { loadings } from '../../models/passes.table';
import { inBranchesOf, requireBranch, type Caller } from '../access/policy';
import { announce } from '../support/live-notices';
import { found, RequestError } from '../support/request-error';
import type { BodyOf } from '../support/request-types';
import { inBranch, knowledgeAbout, selectLoadings, subjectOf } from './pass-knowledge';
import { amongThose, newestVisit } from './pass-visits';

/** A branch's markings take turns, so that two servers cannot both find one pass unused. */
const takeTurn = (tx: Db, branchId: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`loadings ${branchId}`}, 0))`);

/** The marking already stored under this id, if the request is a repeat. */
async function earlierMarking(tx: Db, orgId: string, id: string, inspectionId: string) {
  const [earlier] = await selectLoadings(tx, eq(loadings.id, id));
  if (earlier && (earlier.orgId !== orgId || earlier.inspectionId !== inspectionId))
    throw new RequestError(409, 'alreadyExists', { field: 'id' });
  return earlier;
}

async function store(
  ctx: ServerContext,
  tx: Db,
  orgId: string,
  loading: Loading,
  by: Pick<Caller, 'id' | 'displayName'>,
) {
  const { id, inspectionId, branchId, depotId, plate, trailerPlate, loadedAt } = loading;
  await tx.insert(loadings).values({
    id,
    orgId,
    inspectionId,
    branchId,
    depotId,
    plate,
    trailerPlate,
    loadedAt: new Date(loadedAt),
    receivedAt: new Date(),
    byId: by.id,
    byName: by.displayName,
  });
  await announce(tx, [{ changed: 'passes', orgId, branchId }]);
  await ctx.publish(tx, [{ type: 'passUsed', loadingId: id, inspectionId, orgId, branchId, loadedAt }]);
}

/** Uses up a pass, if it is good. */
export function markLoaded(
  ctx: ServerContext,
  caller: Caller,
  inspectionId: string,
  id: string = randomUUID(),
) {
  const { orgId } = caller;
  return ctx.db.transaction(async (tx): Promise<Loading> => {
    const isWanted = amongThose(eq(inspections.id, inspectionId), inBranchesOf(caller, inspections));
    const visit = found(await newestVisit(tx, isWanted));
    await takeTurn(tx, visit.branchId);
    const earlier = await earlierMarking(tx, orgId, id, inspectionId);
    if (earlier) return earlier;

    const knowledge = await knowledgeAbout(tx, { orgId, branchId: visit.branchId }, subjectOf(visit));
    const current = knowledge.visits.find((other) => other.inspectionId === inspectionId) ?? visit;
    const now = new Date();
    const reason = judgePasses(knowledge).problemWith(current, now.getTime());
    if (reason) throw new RequestError(409, 'passNotGood', { details: { reason } });
    const loading = { ...visit, id, loadedAt: now.toISOString() };
    await store(ctx, tx, orgId, loading, caller);
    return loading;
  });
}

/** A late marking can also show that one stored earlier was the second. */
async function recordProblems(tx: Db, orgId: string, loading: Loading) {
  const { inspectionId, branchId, loadedAt } = loading;
  const branch = { orgId, branchId };
  const visit = await newestVisit(tx, amongThose(eq(inspections.id, inspectionId), inBranch(branch)));
  const unreceived = { ...loading, unitIds: [], driverId: null, issuedAt: loadedAt, validUntil: loadedAt };
  const knowledge = await knowledgeAbout(tx, branch, visit ? subjectOf(visit) : unreceived);
  const judge = judgePasses(knowledge);
  for (const use of knowledge.loadings) {
    const problem = use.inspectionId === inspectionId && judge.problemOfLoading(use);
    if (problem)
      await tx
        .update(loadings)
        .set({ problem })
        .where(and(eq(loadings.id, use.id), isNull(loadings.problem)));
  }
}

/** The truck has loaded, so this is kept whatever its pass was worth, and even if its inspection has yet to arrive. */
export async function noteLoading(
  ctx: ServerContext,
  caller: Caller,
  { markedBy = caller.id, ...sent }: BodyOf<Routes['passes']['noteLoading']>,
) {
  const { orgId } = caller;
  await requireBranch(ctx.db, caller, sent.branchId);
  const [author] = await ctx.db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(and(eq(users.id, markedBy), eq(users.orgId, orgId)));
  // Dated in the future, it would use up the truck's later passes.
  const loadedAt = new Date(Math.min(Date.parse(sent.loadedAt), Date.now())).toISOString();
  const loading = { ...sent, loadedAt };
  await ctx.db.transaction(async (tx) => {
    await takeTurn(tx, loading.branchId);
    if (await earlierMarking(tx, orgId, loading.id, loading.inspectionId)) return;
    await store(ctx, tx, orgId, loading, author ?? caller);
    await recordProblems(tx, orgId, loading);
  });
  return { id: loading.id };
}
