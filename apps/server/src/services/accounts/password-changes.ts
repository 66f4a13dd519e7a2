import { and, eq, isNull } from 'drizzle-orm';
import type { Resources } from '../../context';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { type Caller, requirePerson } from '../access/policy';
import { hashPassword } from './passwords';
import { RequestError } from '../support/request-error';
import { checkPassword, endSessions } from './sessions';
import { forgetFailures } from './sign-in-limits';

/** Also signs the user out everywhere, except in the session that made the change. */
export async function storePassword(
  tx: Db,
  user: { id: string; email: string },
  passwordHash: string,
  keptSessionId?: string,
) {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  await endSessions(tx, user.id, keptSessionId);
  await forgetFailures(tx, user.email);
}

export async function changePassword(
  ctx: Resources,
  caller: Caller,
  change: { currentPassword: string; newPassword: string; address: string },
) {
  const person = requirePerson(caller);
  if (!(await checkPassword(ctx, { email: person.email, address: change.address }, change.currentPassword))) {
    throw new RequestError(422, 'wrongPassword', { field: 'currentPassword' });
  }
  const passwordHash = await hashPassword(change.newPassword);
  await ctx.db.transaction((tx) => storePassword(tx, person, passwordHash, person.sessionId));
}

/** For the operator. Returns whether there is such an account. */
export async function resetPassword(db: Db, email: string, password: string): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  if (user) await db.transaction((tx) => storePassword(tx, user, passwordHash));
  return user !== undefined;
}
