import type { Page, Routes, User } from '@loadgate/shared';
import { and, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { branches, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { actions } from '../../models/follow-up.table';
import { inspections } from '../../models/inspections.table';
import { carriers } from '../../models/master-data.table';
import { branchesOf, type Caller } from '../access/policy';
import { announceAccessChange } from '../support/live-notices';
import { keyset } from '../support/paging';
import { hashPassword } from './passwords';
import { found, removed, RequestError, requireRevision, unknownReference } from '../support/request-error';
import type { BodyOf, QueryOf } from '../support/request-types';
import { alreadyHas, repeatedCreation } from '../support/retries';
import { asStored, nextRevision } from '../support/stored';
import { changeAccounts } from './account-lock';
import { refuseTakenEmail } from './organisations';
import { storePassword } from './password-changes';
import { endSessions } from './sessions';

type UserRoutes = Routes['users'];
type Access = Pick<User, 'role' | 'branchIds' | 'carrierId'>;

/** An admin sees everyone. A manager sees whom they could give an action to: their branches' staff, admins and carrier users. */
function knownTo(caller: Caller): SQL | undefined {
  const colleagues = or(
    inArray(users.role, ['admin', 'carrier']),
    sql`${users.branchIds} && ${sql.param(caller.branchIds, users.branchIds)}::uuid[]`,
  );
  return and(eq(users.orgId, caller.orgId), caller.role === 'admin' ? undefined : colleagues);
}

export async function listUsers(
  db: Db,
  caller: Caller,
  query: QueryOf<UserRoutes['list']>,
): Promise<Page<User>> {
  const sortName = sql<string>`lower(${users.displayName})`;
  const paging = keyset(query, {
    by: [
      [sortName, 'text'],
      [users.id, 'uuid'],
    ],
  });
  const matches = query.search
    ? sql`strpos(lower(${users.displayName} || ' ' || ${users.email}), lower(${query.search.trim()})) > 0`
    : undefined;
  const rows = await db
    .select({ user: users, sortName })
    .from(users)
    .where(and(knownTo(caller), isNull(users.deletedAt), matches, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, nextCursor } = paging.page(rows, (row) => [row.sortName, row.user.id]);
  return { items: items.map(({ user }) => asStored(user)), nextCursor };
}

export async function readUser(db: Db, caller: Caller, id: string): Promise<User> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(knownTo(caller), eq(users.id, id)));
  if (user?.deletedAt) throw removed();
  return asStored(found(user));
}

/** Checks what a role needs, and drops what it has no use for. */
async function checkedAccess(tx: Db, caller: Caller, { role, carrierId, ...given }: Access): Promise<Access> {
  const branchIds = [...new Set(given.branchIds)];
  if (
    (await tx.$count(branches, and(branchesOf(caller), inArray(branches.id, branchIds)))) < branchIds.length
  ) {
    throw unknownReference('branchIds');
  }
  if (role !== 'carrier') return { role, branchIds, carrierId: null };
  if (!carrierId) throw new RequestError(422, 'carrierRequired', { field: 'carrierId' });
  const carrier = and(
    eq(carriers.id, carrierId),
    eq(carriers.orgId, caller.orgId),
    isNull(carriers.deletedAt),
  );
  if ((await tx.$count(carriers, carrier)) === 0) throw unknownReference('carrierId');
  return { role, branchIds, carrierId };
}

async function requireAnAdmin(tx: Db, orgId: string) {
  const admins = and(
    eq(users.orgId, orgId),
    eq(users.role, 'admin'),
    eq(users.active, true),
    isNull(users.deletedAt),
  );
  if ((await tx.$count(users, admins)) === 0) throw new RequestError(409, 'lastAdmin');
}

export async function createUser(
  db: Db,
  caller: Caller,
  { password, ...fields }: BodyOf<UserRoutes['create']>,
): Promise<User> {
  const { orgId, defaultLanguage } = caller;
  const passwordHash = await hashPassword(password);
  return changeAccounts(db, orgId, async (tx) => {
    const access = await checkedAccess(tx, caller, fields);
    if (fields.id && (await tx.$count(users, and(knownTo(caller), eq(users.id, fields.id))))) {
      const earlier = repeatedCreation(await readUser(tx, caller, fields.id), { ...fields, ...access });
      // Comparing passwords here would let an admin guess them, so the one sent last is stored.
      await storePassword(tx, earlier, passwordHash, caller.sessionId);
      return earlier;
    }
    const [user] = await tx
      .insert(users)
      .values({ ...fields, ...access, orgId, passwordHash, language: fields.language ?? defaultLanguage })
      .returning();
    return asStored(found(user));
  }).catch(refuseTakenEmail);
}

export async function updateUser(
  db: Db,
  caller: Caller,
  id: string,
  { password, revision, ...fields }: BodyOf<UserRoutes['update']>,
): Promise<User> {
  const passwordHash = password && (await hashPassword(password));
  return changeAccounts(db, caller.orgId, async (tx) => {
    const before = await readUser(tx, caller, id);
    const access =
      fields.role || fields.branchIds || 'carrierId' in fields
        ? await checkedAccess(tx, caller, { ...before, ...fields })
        : {};
    if (passwordHash) await storePassword(tx, { ...before, ...fields }, passwordHash, caller.sessionId);
    if (alreadyHas(before, { ...fields, ...access })) return before;
    requireRevision(before, revision);
    const [row] = await tx
      .update(users)
      .set({ ...fields, ...access, ...nextRevision(users) })
      .where(eq(users.id, id))
      .returning();
    await requireAnAdmin(tx, caller.orgId);
    await announceAccessChange(tx, id);
    return asStored(found(row));
  }).catch(refuseTakenEmail);
}

/** The row stays as a tombstone, since a tablet may still hold this person's unsent work. */
export function removeUser(db: Db, caller: Caller, id: string): Promise<User> {
  return changeAccounts(db, caller.orgId, async (tx) => {
    const user = await readUser(tx, caller, id);
    await tx
      .update(users)
      .set({ deletedAt: new Date(), active: false, passwordHash: '', ...nextRevision(users) })
      .where(eq(users.id, id));
    await requireAnAdmin(tx, caller.orgId);
    const uses = {
      reports: await tx.$count(inspections, eq(inspections.inspectorId, id)),
      actions: await tx.$count(actions, and(eq(actions.orgId, caller.orgId), eq(actions.ownerId, id))),
    };
    if (uses.reports + uses.actions > 0)
      throw new RequestError(409, 'userInUse', { values: uses, details: uses });
    await endSessions(tx, id);
    return user;
  });
}
