import { sql } from 'drizzle-orm';
import type { Db } from '../models/connection';

export const LIVE_CHANNEL = 'loadgate_live';

/** Sent through PostgreSQL, so that every process hears it, after the commit and in commit order. */
export type LiveNotice = { alertId: string; orgId: string } | { accessOf: string };

/** Makes every server check this user's open sockets again. */
export async function announceAccessChange(tx: Db, userId: string) {
  const notice: LiveNotice = { accessOf: userId };
  await tx.execute(sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(notice)})`);
}
