import type { Language, Profile } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import { branches, organisations, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { branchesOf, type Caller } from '../access/policy';
import { found } from '../support/request-error';
import { asStored } from '../support/stored';

export async function readProfile(db: Db, caller: Caller): Promise<Profile> {
  const [[row], ownBranches, everyBranch] = await Promise.all([
    db
      .select()
      .from(users)
      .innerJoin(organisations, eq(organisations.id, users.orgId))
      .where(eq(users.id, caller.id)),
    db.select().from(branches).where(branchesOf(caller)).orderBy(branches.name, branches.id),
    // A carrier has no branch, yet reads reports from all of them.
    caller.role === 'carrier'
      ? db.select().from(branches).where(eq(branches.orgId, caller.orgId)).orderBy(branches.id)
      : undefined,
  ]);
  const { users: user, organisations: organisation } = found(row);
  return {
    user: { ...asStored(user), branchIds: ownBranches.map(({ id }) => id) },
    organisation,
    branches: ownBranches.map(asStored),
    timezones: Object.fromEntries((everyBranch ?? ownBranches).map(({ id, timezone }) => [id, timezone])),
    serverTime: new Date().toISOString(),
  };
}

/** Leaves the revision alone, so that it does not fail the save of an admin who has this user open. */
export async function setLanguage(db: Db, caller: Caller, language: Language): Promise<Profile> {
  await db.update(users).set({ language }).where(eq(users.id, caller.id));
  return readProfile(db, caller);
}
