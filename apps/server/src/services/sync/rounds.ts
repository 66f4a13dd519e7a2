import { createHash } from 'node:crypto';
import { idSchema } from '@loadgate/shared';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../database/connection';
import { readCursor, readSyncState, writeCursor } from './cursor';

/**
 * Intake takes no change number. Its rows carry their transaction's id, and a round ends at `to`, the oldest
 * transaction still running when it began. The next round starts there, so a late commit is never missed.
 */
const positionSchema = z.object({
  scope: z.string(),
  from: z.int().optional(),
  round: z.object({ to: z.int(), after: idSchema }).optional(),
});

async function oldestRunningTransaction(db: Db): Promise<number> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select pg_snapshot_xmin(pg_current_snapshot())::text as id`,
  );
  return Number(rows[0]?.id);
}

/** Rows restored from another database may carry ids that this one has yet to reach. Those do not count. */
export const writtenSince = (writtenIn: SQLWrapper, from: number) =>
  sql`${writtenIn} between ${from} and (select pg_snapshot_xmax(pg_current_snapshot())::text::bigint)`;

/**
 * Where a cursor stands: the page holds what was written since the transaction `from` (everything, without one),
 * in the order of ids and past `after`. A cursor given for other `branches` starts over.
 */
export async function resumeRound(db: Db, orgId: string, branches: string, since: string | undefined) {
  const { epoch } = await readSyncState(db, orgId);
  const scope = createHash('sha256').update(`${epoch} ${branches}`).digest('base64url').slice(0, 22);
  const oldest = await oldestRunningTransaction(db);
  const sent = readCursor(positionSchema, since);
  const resumes = sent?.scope === scope && (sent.round?.to ?? sent.from ?? 0) <= oldest;
  const { from, round }: Partial<z.infer<typeof positionSchema>> = resumes ? sent : {};
  const to = round?.to ?? oldest;
  return {
    from,
    after: round?.after,
    /** `lastId` ends a page that has more to follow. */
    progress: (lastId: string | undefined) => ({
      cursor: writeCursor(lastId ? { scope, from, round: { to, after: lastId } } : { scope, from: to }),
      hasMore: lastId !== undefined,
      reset: !!since && !resumes,
    }),
  };
}
