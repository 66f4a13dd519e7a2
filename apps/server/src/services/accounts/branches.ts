import { foldText, type Branch, type Page, type Routes } from '@loadgate/shared';
import { and, arrayContains, eq, isNull, ne, sql } from 'drizzle-orm';
import { branches, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { depots } from '../../models/master-data.table';
import { branchesOf, type Caller, inBranchesOf } from '../access/policy';
import { announceBranchChange } from '../support/live-notices';
import { keyset } from '../support/paging';
import { found, notFound, removed, RequestError, requireRevision } from '../support/request-error';
import type { BodyOf, QueryOf } from '../support/request-types';
import { alreadyHas, repeatedCreation } from '../support/retries';
import { asStored, nextRevision } from '../support/stored';
import { changeAccounts } from './account-lock';

type BranchRoutes = Routes['branches'];

export async function listBranches(
  db: Db,
  caller: Caller,
  query: QueryOf<BranchRoutes['list']>,
): Promise<Page<Branch>> {
  const paging = keyset(query, {
    by: [
      [branches.name, 'text'],
      [branches.id, 'uuid'],
    ],
  });
  const rows = await db
    .select()
    .from(branches)
    .where(and(branchesOf(caller), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows.map(asStored), ({ name, id }) => [name, id]);
}

export async function readBranch(db: Db, caller: Caller, id: string): Promise<Branch> {
  const visible = inBranchesOf(caller, { orgId: branches.orgId, branchId: branches.id });
  const [branch] = await db
    .select()
    .from(branches)
    .where(and(visible, eq(branches.id, id)));
  if (!branch) throw notFound('id');
  if (branch.deletedAt) throw removed();
  return asStored(branch);
}

/** Pickers and imports know a branch by its name alone. */
async function requireFreeName(tx: Db, caller: Caller, name: string, ownId?: string) {
  const all = await tx
    .select({ id: branches.id, name: branches.name })
    .from(branches)
    .where(branchesOf(caller));
  if (all.some((other) => other.id !== ownId && foldText(other.name) === foldText(name)))
    throw new RequestError(409, 'branchNameTaken', { field: 'name' });
}

function changeBranches(db: Db, orgId: string, change: (tx: Db) => Promise<Branch>) {
  return changeAccounts(db, orgId, async (tx) => {
    await announceBranchChange(tx, orgId);
    return change(tx);
  });
}

export function createBranch(
  db: Db,
  caller: Caller,
  fields: BodyOf<BranchRoutes['create']>,
): Promise<Branch> {
  const { orgId } = caller;
  return changeBranches(db, orgId, async (tx) => {
    if (fields.id && (await tx.$count(branches, and(branchesOf(caller), eq(branches.id, fields.id)))))
      return repeatedCreation(await readBranch(tx, caller, fields.id), fields);
    await requireFreeName(tx, caller, fields.name);
    const [branch] = await tx
      .insert(branches)
      .values({ ...fields, orgId })
      .returning();
    return asStored(found(branch));
  });
}

export function updateBranch(
  db: Db,
  caller: Caller,
  id: string,
  { revision, ...fields }: BodyOf<BranchRoutes['update']>,
): Promise<Branch> {
  return changeBranches(db, caller.orgId, async (tx) => {
    const stored = await readBranch(tx, caller, id);
    if (alreadyHas(stored, fields)) return stored;
    requireRevision(stored, revision);
    if (fields.name && fields.name !== stored.name) await requireFreeName(tx, caller, fields.name, id);
    const [branch] = await tx
      .update(branches)
      .set({ ...fields, ...nextRevision(branches) })
      .where(eq(branches.id, id))
      .returning();
    return asStored(found(branch));
  });
}

export function removeBranch(db: Db, caller: Caller, id: string): Promise<Branch> {
  return changeBranches(db, caller.orgId, async (tx) => {
    const branch = await readBranch(tx, caller, id);
    const members = and(eq(users.orgId, caller.orgId), arrayContains(users.branchIds, [id]));
    const uses = {
      depots: await tx.$count(
        depots,
        and(eq(depots.orgId, caller.orgId), eq(depots.branchId, id), isNull(depots.deletedAt)),
      ),
      users: await tx.$count(users, and(members, ne(users.role, 'admin'), isNull(users.deletedAt))),
      reports: await tx.$count(inspections, eq(inspections.branchId, id)),
    };
    if (Object.values(uses).some((count) => count > 0))
      throw new RequestError(409, 'branchInUse', { values: uses, details: uses });
    if ((await tx.$count(branches, branchesOf(caller))) === 1) throw new RequestError(409, 'lastBranch');

    await tx
      .update(branches)
      .set({ deletedAt: new Date(), ...nextRevision(branches) })
      .where(eq(branches.id, id));
    await tx
      .update(users)
      .set({ branchIds: sql`array_remove(${users.branchIds}, ${id})` })
      .where(members);
    return branch;
  });
}
