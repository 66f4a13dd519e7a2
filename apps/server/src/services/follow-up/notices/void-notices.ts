import { createHash } from 'node:crypto';
import { readerFor } from '@loadgate/shared';
import { eq } from 'drizzle-orm';
import type { Mailer } from '../../../adapters/mailer';
import type { PushSenders } from '../../../adapters/push/push-sender';
import type { Db } from '../../../database/connection';
import { devices, organisations } from '../../../models/accounts.table';
import { carriers } from '../../../models/master-data.table';
import { loadReport } from '../../reports/read-report';
import { found } from '../../support/request-error';
import { voidMailText, voidPushText } from './notice-texts';
import { devicesToAlert } from './send-notices';

async function readVoided(db: Db, inspectionId: string) {
  const report = found(await loadReport(db, inspectionId));
  const [owner] = await db
    .select({ addresses: carriers.alertEmails, defaultLanguage: organisations.defaultLanguage })
    .from(carriers)
    .innerJoin(organisations, eq(organisations.id, carriers.orgId))
    .where(eq(carriers.id, report.carrierId));
  return { report, ...found(owner) };
}

/** A notice that is sent twice under one id shows once. */
const noticeId = (inspectionId: string, to = '') =>
  createHash('sha256').update(`void ${inspectionId} ${to}`).digest('hex').slice(0, 32);

/** One event for each recipient whom this server can reach. They are those of an alert, even if the report raised none. */
export async function voidNoticesDue(
  db: Db,
  inspectionId: string,
  channels: { mail: boolean; pushSenders: PushSenders },
) {
  const { report, addresses } = await readVoided(db, inspectionId);
  const reachable = (await devicesToAlert(db, report)).filter(
    ({ platform }) => channels.pushSenders[platform],
  );
  return [
    ...[...new Set(channels.mail ? addresses : [])].map((to) => ({
      type: 'voidMailDue' as const,
      inspectionId,
      to,
    })),
    ...reachable.map(({ token }) => ({ type: 'voidPushDue' as const, inspectionId, token })),
  ];
}

export async function mailVoiding(db: Db, mailer: Mailer, inspectionId: string, to: string): Promise<void> {
  const { report, defaultLanguage } = await readVoided(db, inspectionId);
  const text = voidMailText(report, readerFor(defaultLanguage), mailer.publicUrl);
  await mailer.send({ id: noticeId(inspectionId, to), to, ...text });
}

export async function pushVoiding(
  db: Db,
  senders: PushSenders,
  inspectionId: string,
  token: string,
): Promise<void> {
  const { report, defaultLanguage } = await readVoided(db, inspectionId);
  // Asked again at each attempt: since the last, its user may have signed out or lost the branch.
  const [device] = await devicesToAlert(db, report, eq(devices.token, token));
  if (!device) return;
  const text = voidPushText(report, readerFor(device.language, defaultLanguage));
  const outcome = await senders[device.platform]?.send(token, {
    id: noticeId(inspectionId),
    inspectionId,
    ...text,
  });
  if (outcome === 'deadToken') await db.delete(devices).where(eq(devices.token, token));
}
