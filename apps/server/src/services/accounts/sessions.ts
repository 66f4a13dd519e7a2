import { randomUUID } from 'node:crypto';
import type { Routes, Tokens } from '@loadgate/shared';
import { and, eq, gt, isNull, lt, ne, or, sql } from 'drizzle-orm';
import type { Resources } from '../../context';
import { devices, sessions, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { accountsOf, admit, authenticate } from '../access/authenticate';
import { type Caller, requirePerson } from '../access/policy';
import { announceAccessChange } from '../support/live-notices';
import { isRightPassword } from './passwords';
import { RequestError } from '../support/request-error';
import type { BodyOf } from '../support/request-types';
import { readProfile } from './profile';
import { readRefreshToken, type RefreshToken, successorOf, writeRefreshToken } from './refresh-tokens';
import { type Attempt, limitAttempts } from './sign-in-limits';
import { hashToken, randomToken, signAccessToken } from '../access/tokens';

/** Apple's push tokens are hexadecimal; Google's are not. */
const APNS_TOKEN = /^[\da-f]{64,}$/i;

/** Each refresh starts this anew, so only a device unused for so long must sign in again. */
const idleExpiry = sql`now() + interval '90 days'`;

export async function openSession(ctx: Resources, userId: string): Promise<Tokens> {
  const refreshToken = randomToken();
  const session = {
    id: randomUUID(),
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: idleExpiry,
  };
  await ctx.db.delete(sessions).where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, sql`now()`)));
  await ctx.db.insert(sessions).values(session);
  return { accessToken: signAccessToken(ctx, session), refreshToken };
}

export function checkPassword(ctx: Resources, attempt: Attempt, password: string) {
  return limitAttempts(ctx, attempt, async () => {
    const [user] = await ctx.db
      .select()
      .from(users)
      .where(and(eq(users.email, attempt.email), isNull(users.deletedAt)));
    return (await isRightPassword(password, user?.passwordHash)) ? user : undefined;
  });
}

export async function signIn(ctx: Resources, attempt: Attempt, password: string) {
  const user = await checkPassword(ctx, attempt, password);
  if (!user) throw new RequestError(401, 'invalidCredentials');
  // Only someone who knows the password learns that the account exists.
  if (!user.active) throw new RequestError(403, 'accountDisabled');
  const tokens = await openSession(ctx, user.id);
  return { ...tokens, ...(await readProfile(ctx.db, await authenticate(ctx, tokens.accessToken))) };
}

/**
 * A refresh token holds until its successor is used, so a lost reply locks nobody out. One that is ahead of its session
 * was given out after the backup that has since been restored, and holds too.
 */
const heldBy = (ctx: Resources, { secret, renewal }: RefreshToken) =>
  or(
    eq(sessions.refreshTokenHash, hashToken(secret)),
    eq(sessions.refreshTokenHash, hashToken(successorOf(ctx, secret))),
    renewal && and(eq(sessions.id, renewal.sessionId), lt(sessions.renewals, renewal.count)),
  );

export function refreshSession(ctx: Resources, refreshToken: string): Promise<Tokens> {
  const token = readRefreshToken(ctx, refreshToken);
  const successor = successorOf(ctx, token.secret);
  const renewals = (token.renewal?.count ?? 0) + 1;
  return ctx.db.transaction(async (tx) => {
    const [session] = await tx
      .update(sessions)
      .set({ refreshTokenHash: hashToken(successor), renewals, expiresAt: idleExpiry })
      .where(and(heldBy(ctx, token), gt(sessions.expiresAt, sql`now()`)))
      .returning();
    const [account] = session ? await accountsOf(tx, [session.id]) : [];
    const caller = admit(account);
    return {
      accessToken: signAccessToken(ctx, { id: caller.sessionId, userId: caller.id }),
      refreshToken: writeRefreshToken(ctx, successor, caller.sessionId, renewals),
    };
  });
}

/** Ends this device's session and push registration. An unknown token is already signed out. */
export function signOut(ctx: Resources, refreshToken: string) {
  return ctx.db.transaction(async (tx) => {
    const [session] = await tx
      .delete(sessions)
      .where(heldBy(ctx, readRefreshToken(ctx, refreshToken)))
      .returning();
    if (session) await announceAccessChange(tx, session.userId);
  });
}

export async function endSessions(tx: Db, userId: string, keptSessionId?: string) {
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
  await announceAccessChange(tx, userId);
}

/** A session has one token, and a token one session: on a shared tablet it moves to whoever registered last. */
export function registerDevice(db: Db, caller: Caller, device: BodyOf<Routes['devices']['register']>) {
  const { sessionId } = requirePerson(caller);
  const { token, platform = APNS_TOKEN.test(token) ? 'ios' : 'android' } = device;
  return db.transaction(async (tx) => {
    await tx.delete(devices).where(eq(devices.sessionId, sessionId));
    await tx
      .insert(devices)
      .values({ token, platform, sessionId })
      .onConflictDoUpdate({ target: devices.token, set: { platform, sessionId } });
  });
}
