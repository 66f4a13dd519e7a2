import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Resources } from '../../context';

// A session's first refresh token is a random secret. Each later one is `secret.sessionId.renewals.signature`, so that a
// database put back from a backup can tell a token that is newer than the one it remembers from one that was replaced.

export interface RefreshToken {
  /** The database keeps its hash. */
  secret: string;
  /** Absent from a first token, and where the signature is wrong. */
  renewal?: { sessionId: string; count: number };
}

const sign = ({ signingSecret }: Resources, purpose: string, text: string) =>
  createHmac('sha256', `${purpose}:${signingSecret}`).update(text).digest('base64url');

export function writeRefreshToken(ctx: Resources, secret: string, sessionId: string, renewals: number) {
  const signed = `${secret}.${sessionId}.${renewals}`;
  return `${signed}.${sign(ctx, 'renewal', signed)}`;
}

export function readRefreshToken(ctx: Resources, token: string): RefreshToken {
  const [secret = '', sessionId = '', renewals] = token.split('.');
  const count = Number(renewals);
  const [given, genuine] = [
    Buffer.from(token),
    Buffer.from(writeRefreshToken(ctx, secret, sessionId, count)),
  ];
  const isSigned = given.length === genuine.length && timingSafeEqual(given, genuine);
  return isSigned ? { secret, renewal: { sessionId, count } } : { secret: token };
}

/** The same secret always has the same successor, so a refresh can be repeated when its reply is lost. */
export const successorOf = (ctx: Resources, secret: string) => sign(ctx, 'refresh', secret);
