import { readerFor } from '@loadgate/shared';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Mailer } from '../../adapters/mailer';
import type { PushSenders } from '../../adapters/push/push-sender';
import type { Resources } from '../../context';
import { devices, organisations, sessions, users } from '../../models/accounts.table';
import type { Db } from '../../models/connection';
import { alerts } from '../../models/follow-up.table';
import { alertAudience, type Owned } from '../access/policy';
import { found } from '../refusal';
import { loadReport } from '../reports/read-report';
import { mailText, pushText } from './notice-texts';

async function readAlert(db: Db, alertId: string) {
  const [row] = await db
    .select({ alert: alerts, defaultLanguage: organisations.defaultLanguage })
    .from(alerts)
    .innerJoin(organisations, eq(organisations.id, alerts.orgId))
    .where(eq(alerts.id, alertId));
  return found(row);
}

const devicesHearingOf = (db: Db, alert: Owned, only?: SQL) =>
  db
    .select({ token: devices.token, platform: devices.platform, language: users.language })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(alertAudience(alert), gt(sessions.expiresAt, sql`now()`), only));

export async function recipientsOf(db: Db, alertId: string) {
  const { alert } = await readAlert(db, alertId);
  return { addresses: alert.recipients, devices: await devicesHearingOf(db, alert) };
}

export async function mailAlert(
  resources: Resources,
  mailer: Mailer,
  alertId: string,
  to: string,
): Promise<void> {
  const { alert, defaultLanguage } = await readAlert(resources.db, alertId);
  const report = found(await loadReport(resources.db, alert.inspectionId));
  await mailer.send({ to, ...mailText(alert.kind, report, readerFor(defaultLanguage), mailer.publicUrl) });
}

export async function pushAlert(
  resources: Resources,
  senders: PushSenders,
  alertId: string,
  token: string,
): Promise<void> {
  const { db } = resources;
  const { alert, defaultLanguage } = await readAlert(db, alertId);
  // Asked again at each attempt: since the last, its user may have signed out or lost the branch.
  const [device] = await devicesHearingOf(db, alert, eq(devices.token, token));
  if (!device) return;
  const { inspectionId } = alert;
  const text = pushText(
    alert.kind,
    found(await loadReport(resources.db, inspectionId)),
    readerFor(device.language, defaultLanguage),
  );
  const outcome = await senders[device.platform]?.send(token, { id: alertId, inspectionId, ...text });
  if (outcome === 'deadToken') await db.delete(devices).where(eq(devices.token, token));
}
