import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { perServer, type Resources } from '../../context';
import type { Db } from '../../database/connection';
import { signInFailures } from '../../models/sign-in.table';
import { RequestError } from '../support/request-error';
import { hashToken } from '../access/tokens';

const WINDOW_MINUTES = 15;

/** Wrong passwords allowed in one window. */
export const SIGN_IN_LIMITS = {
  accountAtAddress: 10,
  account: 100,
  /** Past this, an address is not shut out, since a whole depot may be behind it, but each account gets few tries. */
  address: 100,
  accountAtBusyAddress: 2,
};

export interface Attempt {
  email: string;
  address: string;
}

// Counted by the e-mail as typed, whether or not it has an account. Hashed, since people type passwords there too.
const keysOf = ({ email, address }: Attempt) => ({
  pair: hashToken(`pair ${address} ${email}`),
  account: hashToken(`account ${email}`),
  address: hashToken(`address ${address}`),
});

async function countFailure(db: Db, keys: ReturnType<typeof keysOf>) {
  await db.delete(signInFailures).where(lt(signInFailures.resetsAt, sql`now()`));
  const resetsAt = sql`now() + make_interval(mins => ${WINDOW_MINUTES})`;
  await db
    .insert(signInFailures)
    .values(
      Object.values(keys).map((key) => ({
        key,
        accountKey: key === keys.address ? null : keys.account,
        count: 1,
        resetsAt,
      })),
    )
    .onConflictDoUpdate({ target: signInFailures.key, set: { count: sql`${signInFailures.count} + 1` } });
}

async function attemptAlone<Proof>(
  { db }: Resources,
  attempt: Attempt,
  check: () => Promise<Proof | undefined>,
) {
  const keys = keysOf(attempt);
  const rows = await db
    .select()
    .from(signInFailures)
    .where(and(inArray(signInFailures.key, Object.values(keys)), gt(signInFailures.resetsAt, sql`now()`)));
  const reached = (key: string, limit: number) => rows.find((row) => row.key === key && row.count >= limit);

  const busy = reached(keys.address, SIGN_IN_LIMITS.address);
  const blocking =
    reached(keys.account, SIGN_IN_LIMITS.account) ??
    reached(keys.pair, busy ? SIGN_IN_LIMITS.accountAtBusyAddress : SIGN_IN_LIMITS.accountAtAddress);
  if (blocking) {
    const retryAfterSeconds = Math.max(1, Math.ceil((blocking.resetsAt.getTime() - Date.now()) / 1000));
    throw new RequestError(429, 'tooManyAttempts', {
      retryAfterSeconds,
      values: { minutes: Math.ceil(retryAfterSeconds / 60) },
    });
  }

  const proof = await check();
  if (proof === undefined) await countFailure(db, keys);
  else if (reached(keys.pair, 1)) await db.delete(signInFailures).where(eq(signInFailures.key, keys.pair));
  return proof;
}

const turns = perServer(() => new Map<string, Promise<unknown>>());

/**
 * Runs a password check, which gives undefined for a wrong one, unless there have been too many of those.
 * Attempts on one account take turns, so that guesses sent together are each counted before the next.
 */
export function limitAttempts<Proof>(
  ctx: Resources,
  attempt: Attempt,
  check: () => Promise<Proof | undefined>,
) {
  const waiting = turns(ctx);
  const outcome = (waiting.get(attempt.email) ?? Promise.resolve()).then(() =>
    attemptAlone(ctx, attempt, check),
  );
  const turn: Promise<unknown> = outcome
    .catch(() => undefined)
    .then(() => waiting.get(attempt.email) === turn && waiting.delete(attempt.email));
  waiting.set(attempt.email, turn);
  return outcome;
}

/** A new password lets its owner in straight away. */
export async function forgetFailures(db: Db, email: string) {
  await db
    .delete(signInFailures)
    .where(eq(signInFailures.accountKey, keysOf({ email, address: '' }).account));
}
