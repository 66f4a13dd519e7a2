import { createHash } from 'node:crypto';
import { formatInstant, readerFor, tabletCode, type Language } from '@loadgate/shared';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Mailer } from '../../adapters/mailer';
import type { PushSenders } from '../../adapters/push/push-sender';
import type { ServerContext } from '../../context';
import type { Db } from '../../database/connection';
import { branches, devices, sessions, users } from '../../models/accounts.table';
import { tablets } from '../../models/tablets.table';
import { managersOf } from '../access/policy';
import type { ServerEvent } from '../events/events';
import { tabletState } from './tablets';

/** The first look waits this long too, so that tablets can make contact after the server's own outage. */
const LOOK_EVERY_MS = 600_000;

const isSilent = eq(tabletState, 'silent');

/** Publishes each silence once, however many servers look. The tablet's next contact ends it. */
export const noteSilentTablets = ({ db, publish }: ServerContext) =>
  db.transaction(async (tx) => {
    const silent = await tx
      .update(tablets)
      .set({ silenceToldAt: sql`now()` })
      .where(and(isSilent, isNull(tablets.silenceToldAt)))
      .returning({ tabletId: tablets.id });
    await publish(
      tx,
      silent.map(({ tabletId }) => ({ type: 'tabletSilent', tabletId })),
    );
  });

/** Returns the function that stops it. */
export function watchTablets(ctx: ServerContext) {
  let looking = Promise.resolve();
  const timer = setInterval(() => {
    looking = noteSilentTablets(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'tablets not checked'));
  }, LOOK_EVERY_MS);
  return () => {
    clearInterval(timer);
    return looking;
  };
}

/** Undefined once the tablet has been heard from, or retired. */
async function readSilence(db: Db, tabletId: string) {
  const [row] = await db
    .select({ tablet: tablets, branch: branches })
    .from(tablets)
    .innerJoin(branches, eq(branches.id, tablets.branchId))
    .where(and(eq(tablets.id, tabletId), isSilent, isNull(branches.deletedAt)));
  return row;
}
type Silence = NonNullable<Awaited<ReturnType<typeof readSilence>>>;

const managersToMail = (db: Db, { tablet }: Silence, only?: SQL) =>
  db
    .select({ userId: users.id, email: users.email, language: users.language })
    .from(users)
    .where(and(managersOf(tablet), only));

const devicesToPush = (db: Db, { tablet }: Silence, only?: SQL) =>
  db
    .select({ token: devices.token, platform: devices.platform, language: users.language })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(managersOf(tablet), gt(sessions.expiresAt, sql`now()`), only));

function noticeOf({ tablet, branch }: Silence, language: Language, recipient: string) {
  const { t } = readerFor(language);
  const time = formatInstant(tablet.lastContactAt.getTime(), language, branch.timezone);
  return {
    id: createHash('sha256').update(`${tablet.id} ${time} ${recipient}`).digest('hex').slice(0, 32),
    title: t('tablets.silentTitle', { code: tabletCode(tablet.id) }),
    body: t('tablets.silentNotice', { branch: branch.name, time, total: tablet.waiting }),
  };
}

/** One event for each way to reach a manager of the tablet's branch. */
export async function silenceNoticesDue(
  db: Db,
  tabletId: string,
  channels: { mail: boolean; pushSenders: PushSenders },
): Promise<ServerEvent[]> {
  const silence = await readSilence(db, tabletId);
  if (!silence) return [];
  const managers = channels.mail ? await managersToMail(db, silence) : [];
  const reachable = (await devicesToPush(db, silence)).filter(
    ({ platform }) => channels.pushSenders[platform],
  );
  return [
    ...managers.map(({ userId }) => ({ type: 'silenceMailDue' as const, tabletId, userId })),
    ...reachable.map(({ token }) => ({ type: 'silencePushDue' as const, tabletId, token })),
  ];
}

export async function mailSilence(
  db: Db,
  mailer: Mailer,
  { tabletId, userId }: ServerEvent<'silenceMailDue'>,
) {
  const silence = await readSilence(db, tabletId);
  if (!silence) return;
  for (const { email, language } of await managersToMail(db, silence, eq(users.id, userId))) {
    const { id, title, body } = noticeOf(silence, language, email);
    const link = mailer.publicUrl && new URL('/app/tablets', mailer.publicUrl).href;
    await mailer.send({ id, to: email, subject: title, text: [body, link].filter(Boolean).join('\n\n') });
  }
}

export async function pushSilence(
  db: Db,
  senders: PushSenders,
  { tabletId, token }: ServerEvent<'silencePushDue'>,
) {
  const silence = await readSilence(db, tabletId);
  if (!silence) return;
  for (const { platform, language } of await devicesToPush(db, silence, eq(devices.token, token))) {
    const outcome = await senders[platform]?.send(token, noticeOf(silence, language, token));
    if (outcome === 'deadToken') await db.delete(devices).where(eq(devices.token, token));
  }
}
