import type { LiveChange } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { prepared } from '../../database/prepared';

export const LIVE_CHANNEL = 'loadgate_live';

export type VoidedReport = Record<'inspectionId' | 'orgId' | 'branchId' | 'carrierId' | 'plate', string>;

/** Sent through PostgreSQL, so that every process hears it, after the commit and in commit order. */
export type LiveNotice =
  | { alertId: string; orgId: string }
  /** With a branch, only its staff are told. */
  | { changed: LiveChange; orgId: string; branchId?: string }
  | { accessOf: string }
  | { voided: VoidedReport };

export const notifying = (notice: LiveNotice) => sql`pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(notice)})`;

/** The same for each row's own `org_id` and `branch_id`. PostgreSQL sends equal notices of one transaction once. */
export const notifyingOf = (changed: LiveChange) =>
  sql`pg_notify(${LIVE_CHANNEL}, json_build_object('changed', ${changed}::text, 'orgId', org_id, 'branchId', branch_id)::text)`;

const notifyAll = prepared<never, { payloads: string[] }>(
  'live_notices',
  sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${sql.placeholder('payloads')}::text[]) as payload`,
);

export async function announce(tx: Db, notices: LiveNotice[]) {
  await notifyAll(tx, { payloads: notices.map((notice) => JSON.stringify(notice)) });
}

/** Makes every server check this user's open sockets again. */
export const announceAccessChange = (tx: Db, userId: string) => announce(tx, [{ accessOf: userId }]);

/** Devices hold their branches as part of the user's profile. */
export const announceBranchChange = (tx: Db, orgId: string) => announce(tx, [{ changed: 'profile', orgId }]);
