import { createHash, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { z } from 'zod';
import { perServer, type Resources } from '../../context';
import type { Db } from '../../database/connection';
import { installation } from '../../models/sign-in.table';
import { found } from '../support/request-error';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Made on first start and kept in the database, so that every server on it accepts the others' tokens. */
export async function loadSigningSecret(db: Db): Promise<string> {
  await db
    .insert(installation)
    .values({ signingSecret: randomToken(), checksRelease: true })
    .onConflictDoNothing();
  const [row] = await db.select().from(installation);
  return found(row).signingSecret;
}

const jwt = perServer(({ signingSecret: key, config }: Resources) => ({
  sign: createSigner({ key, algorithm: 'HS256', expiresIn: config.ACCESS_TOKEN_SECONDS * 1000 }),
  // Remembers only that a whole token's signature was right, and never past its expiry.
  verify: createVerifier({ key, algorithms: ['HS256'], requiredClaims: ['exp'], cache: true }),
}));

export const signAccessToken = (ctx: Resources, session: { id: string; userId: string }) =>
  jwt(ctx).sign({ sub: session.userId, sid: session.id });

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid() });

function claimsOf(ctx: Resources, accessToken: string) {
  try {
    return claimsSchema.parse(jwt(ctx).verify(accessToken));
  } catch {
    return undefined;
  }
}

export const sessionIdOf = (ctx: Resources, accessToken: string) => claimsOf(ctx, accessToken)?.sid;

/** Whose token this is, without asking the database. It does not say that they are still signed in. */
export const userIdOf = (ctx: Resources, accessToken: string) => claimsOf(ctx, accessToken)?.sub;

export const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
