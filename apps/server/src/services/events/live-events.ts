import type { LiveChange } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';

export const LIVE_CHANNEL = 'loadgate_live';

/** Sent through PostgreSQL, so that every process hears it, after the commit and in commit order. */
export type LiveNotice =
  { alertId: string; orgId: string } | { changed: LiveChange; orgId: string } | { accessOf: string };

export const notifying = (notice: LiveNotice) => sql`pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(notice)})`;

/** Makes every server check this user's open sockets again. */
export async function announceAccessChange(tx: Db, userId: string) {
  await tx.execute(sql`select ${notifying({ accessOf: userId })}`);
}

/** Devices hold their branches as part of the user's profile. */
export async function announceBranchChange(tx: Db, orgId: string) {
  await tx.execute(sql`select ${notifying({ changed: 'profile', orgId })}`);
}
