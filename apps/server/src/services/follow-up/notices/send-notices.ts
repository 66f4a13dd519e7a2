import { createHash } from 'node:crypto';
import { readerFor } from '@loadgate/shared';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Mailer } from '../../../adapters/mailer';
import type { PushSenders } from '../../../adapters/push/push-sender';
import type { Resources } from '../../../context';
import { devices, organisations, sessions, users } from '../../../models/accounts.table';
import type { Db } from '../../../database/connection';
import { alerts } from '../../../models/follow-up.table';
import { alertAudience, type Owned } from '../../access/policy';
import { found } from '../../support/request-error';
import { loadReport } from '../../reports/read-report';
import { mailText, pushText } from './notice-texts';

async function readAlert(db: Db, alertId: string) {
  const [row] = await db
    .select({ alert: alerts, defaultLanguage: organisations.defaultLanguage })
    .from(alerts)
    .innerJoin(organisations, eq(organisations.id, alerts.orgId))
    .where(eq(alerts.id, alertId));
  return found(row);
}

async function readNotice(db: Db, alertId: string) {
  const { alert, defaultLanguage } = await readAlert(db, alertId);
  return { alert, defaultLanguage, report: found(await loadReport(db, alert.inspectionId)) };
}

/** The jobs of one alert's recipients run together, and share one query for its report. */
const notices = new LRUCache<string, Awaited<ReturnType<typeof readNotice>>, Db>({
  max: 100,
  ttl: 2000,
  // Jobs may still be waiting for an entry that is evicted while it loads.
  ignoreFetchAbort: true,
  fetchMethod: (alertId, _stale, { context }) => readNotice(context, alertId),
});

export const devicesToAlert = (db: Db, alert: Owned, only?: SQL) =>
  db
    .select({ token: devices.token, platform: devices.platform, language: users.language })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(alertAudience(alert), gt(sessions.expiresAt, sql`now()`), only));

/** One event for each of the alert's recipients whom this server can reach. */
export async function noticesDue(
  db: Db,
  alertId: string,
  channels: { mail: boolean; pushSenders: PushSenders },
) {
  const { alert } = await readAlert(db, alertId);
  const addresses = channels.mail ? [...new Set(alert.recipients)] : [];
  const reachable = (await devicesToAlert(db, alert)).filter(
    ({ platform }) => channels.pushSenders[platform],
  );
  return [
    ...addresses.map((to) => ({ type: 'mailDue' as const, alertId, to })),
    ...reachable.map(({ token }) => ({ type: 'pushDue' as const, alertId, token })),
  ];
}

export async function mailAlert(
  { db, log }: Resources,
  mailer: Mailer,
  alertId: string,
  to: string,
): Promise<void> {
  const { alert, defaultLanguage, report } = await notices.forceFetch(alertId, { context: db });
  const id = createHash('sha256')
    .update(alertId + to)
    .digest('hex')
    .slice(0, 32);
  const text = mailText(alert.kind, report, readerFor(defaultLanguage), mailer.publicUrl);
  const outcome = await mailer.send({ id, to, ...text });
  await db
    .update(alerts)
    .set({ mailOutcomes: sql`${alerts.mailOutcomes} || jsonb_build_object(${to}::text, ${outcome}::text)` })
    .where(eq(alerts.id, alertId));
  if (outcome === 'noSuchAddress')
    log.warn({ alertId, carrierId: alert.carrierId }, "a carrier's alert address does not exist");
}

export async function pushAlert(
  { db }: Resources,
  senders: PushSenders,
  alertId: string,
  token: string,
): Promise<void> {
  const { alert, defaultLanguage, report } = await notices.forceFetch(alertId, { context: db });
  // Asked again at each attempt: since the last, its user may have signed out or lost the branch.
  const [device] = await devicesToAlert(db, alert, eq(devices.token, token));
  if (!device) return;
  const text = pushText(alert.kind, report, readerFor(device.language, defaultLanguage));
  const outcome = await senders[device.platform]?.send(token, {
    id: alertId,
    inspectionId: report.id,
    ...text,
  });
  if (outcome === 'deadToken') await db.delete(devices).where(eq(devices.token, token));
}
