import { createHash } from 'node:crypto';
import type { PassPage, Routes } from '@loadgate/shared';
import { and, asc, eq, gt, gte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { loadings } from '../../models/passes.table';
import { requireBranch, type Caller } from '../access/policy';
import type { QueryOf } from '../support/request-types';
import { resumeRound, writtenSince } from '../sync/rounds';
import { serverPublicKey, tabletKeys } from './pass-keys';
import { blocksSince, inBranch, lastRestore, selectLoadings } from './pass-knowledge';
import { selectVisits } from './pass-visits';
import { recentSince } from './standings';

const PAGE_SIZE = 1000;

/** The cursor is a round's, then a dot and a digest of the endings that the tablet holds. */
export async function syncPasses(
  db: Db,
  caller: Caller,
  { branchId, since = '', limit = PAGE_SIZE }: QueryOf<Routes['passes']['sync']>,
): Promise<PassPage> {
  const { orgId } = caller;
  await requireBranch(db, caller, branchId);
  const [roundCursor, heldDigest] = since.split('.');
  const start = await recentSince(db, orgId);
  // The start moves once a day. The tablet then begins afresh, which drops what is no longer recent.
  const { from, after, progress } = await resumeRound(db, orgId, `${branchId} ${+start}`, roundCursor);
  const isNew = (writtenIn: PgColumn) => (from === undefined ? undefined : writtenSince(writtenIn, from));

  const visits = await selectVisits(
    db,
    and(
      inBranch({ orgId, branchId }),
      gte(inspections.effectiveAt, start),
      isNew(inspections.writtenIn),
      after ? gt(inspections.id, after) : undefined,
    ),
    { orderBy: [asc(inspections.id)], limit },
  );
  const marked = and(
    eq(loadings.branchId, branchId),
    gte(loadings.loadedAt, start),
    isNew(loadings.writtenIn),
  );
  const endings = {
    blocks: await blocksSince(db, orgId, start),
    keys: [...(await tabletKeys(db, orgId)), await serverPublicKey(db, orgId)],
    restoredAt: await lastRestore(db),
  };
  const digest = createHash('sha256').update(JSON.stringify(endings)).digest('base64url').slice(0, 22);
  const { cursor, hasMore, reset } = progress(
    visits.length === limit ? visits.at(-1)?.inspectionId : undefined,
  );
  return {
    visits,
    loadings: after ? [] : await selectLoadings(db, marked),
    endings: digest === heldDigest && !reset ? undefined : endings,
    cursor: `${cursor}.${digest}`,
    hasMore,
    reset,
  };
}
