import { hkdfSync } from 'node:crypto';
import { keyIdOf, signingKeyFrom, type PassKey, type Routes, type SigningKey } from '@loadgate/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../database/connection';
import { installation } from '../../models/sign-in.table';
import { tablets } from '../../models/tablets.table';
import { requireBranch, type Caller } from '../access/policy';
import { announce } from '../support/live-notices';
import { found, RequestError } from '../support/request-error';
import type { BodyOf } from '../support/request-types';

/** By the secret and the organisation that each was derived from. */
const derivedKeys = new LRUCache<string, SigningKey>({ max: 1000 });

/** Derived from the installation's secret, so that every server has the same, and each organisation its own. */
export async function serverKeyOf(db: Db, orgId: string): Promise<SigningKey> {
  const [row] = await db.select({ secret: installation.signingSecret }).from(installation);
  const { secret } = found(row);
  const key =
    derivedKeys.get(secret + orgId) ??
    signingKeyFrom(new Uint8Array(hkdfSync('sha256', secret, orgId, 'loadgate pass key', 32)));
  derivedKeys.set(secret + orgId, key);
  return key;
}

export async function tabletKeys(db: Db, orgId: string, keyId?: string): Promise<PassKey[]> {
  const rows = await db
    .select({ id: tablets.keyId, publicKey: tablets.publicKey, endedAt: tablets.keyEndedAt })
    .from(tablets)
    .where(and(eq(tablets.orgId, orgId), keyId === undefined ? undefined : eq(tablets.keyId, keyId)))
    .orderBy(tablets.keyId);
  return rows.map((row) => ({ ...row, endedAt: row.endedAt?.toISOString() ?? null }));
}

export async function serverPublicKey(db: Db, orgId: string): Promise<PassKey> {
  const { id, publicKey } = await serverKeyOf(db, orgId);
  return { id, publicKey, endedAt: null };
}

export async function registerTablet(
  db: Db,
  caller: Caller,
  { id, branchId, publicKey }: BodyOf<Routes['tabletKeys']['register']>,
) {
  const { orgId } = caller;
  await requireBranch(db, caller, branchId);
  const key = { keyId: keyIdOf(publicKey), publicKey, registeredBy: caller.id, registeredAt: new Date() };
  await db.transaction(async (tx) => {
    await tx
      .insert(tablets)
      .values({ id, orgId, branchId, ...key })
      .onConflictDoNothing();
    const same = and(eq(tablets.id, id), eq(tablets.orgId, orgId), eq(tablets.publicKey, publicKey));
    if ((await tx.$count(tablets, same)) === 0) throw new RequestError(409, 'alreadyExists', { field: 'id' });
    await announce(tx, [{ changed: 'passes', orgId }]);
  });
  return { id };
}

/** For good: no route brings a key back. */
export function endTabletKey(db: Db, caller: Caller, id: string) {
  const { orgId } = caller;
  const isTablet = and(eq(tablets.id, id), eq(tablets.orgId, orgId));
  return db.transaction(async (tx) => {
    await tx
      .update(tablets)
      .set({ keyEndedAt: new Date(), keyEndedBy: caller.id })
      .where(and(isTablet, isNull(tablets.keyEndedAt)));
    const [tablet] = await tx.select({ endedAt: tablets.keyEndedAt }).from(tablets).where(isTablet);
    const keyEndedAt = found(tablet?.endedAt).toISOString();
    await announce(tx, [{ changed: 'passes', orgId }]);
    return { id, keyEndedAt };
  });
}
