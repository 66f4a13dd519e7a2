import type { Mailer } from '../../adapters/mailer';
import type { PushSenders } from '../../adapters/push/push-sender';
import type { Resources } from '../../context';
import { mailAlert, noticesDue, pushAlert } from '../follow-up/notices/send-notices';
import { mailVoiding, pushVoiding, voidNoticesDue } from '../follow-up/notices/void-notices';
import { mailSilence, pushSilence, silenceNoticesDue } from '../gate/silent-tablets';
import { refileLateReports } from '../master-data/move-reports';
import { ignoreSetAside } from '../reports/pdf/set-aside';
import { ensurePdf } from '../reports/pdf/stored-pdf';
import { announce } from '../support/live-notices';
import { subscriber, type Subscriber } from './subscriber';

/**
 * Everything that reacts to an event. A job's name here is also its queue's, so a released one is never renamed.
 * A subscriber that this installation has not set up is left out, and then nothing is queued for it.
 */
export function subscribersOf(
  resources: Resources,
  { mailer, pushSenders }: { mailer: Mailer | undefined; pushSenders: PushSenders },
): Record<string, Subscriber> {
  const { db } = resources;
  const channels = { mail: mailer !== undefined, pushSenders };
  const sendsNotices = channels.mail || Object.keys(pushSenders).length > 0;

  return {
    socket: subscriber({
      on: ['alertRaised'],
      inTransaction: (tx, events) =>
        announce(
          tx,
          events.map(({ alertId, orgId }) => ({ alertId, orgId })),
        ),
    }),

    voidSocket: subscriber({
      on: ['reportVoided'],
      inTransaction: (tx, events) =>
        announce(
          tx,
          events.map(({ type, ...voided }) => ({ voided })),
        ),
    }),

    ...(sendsNotices && {
      voidNotify: subscriber({
        on: ['reportVoided'],
        job: ({ inspectionId }) => voidNoticesDue(db, inspectionId, channels),
      }),
      voidPush: subscriber({
        on: ['voidPushDue'],
        job: ({ inspectionId, token }) => pushVoiding(db, pushSenders, inspectionId, token),
      }),
      notify: subscriber({ on: ['alertRaised'], job: ({ alertId }) => noticesDue(db, alertId, channels) }),
      push: subscriber({
        on: ['pushDue'],
        job: ({ alertId, token }) => pushAlert(resources, pushSenders, alertId, token),
        batchSize: 50,
      }),
    }),

    ...(mailer && {
      voidMail: subscriber({
        on: ['voidMailDue'],
        job: ({ inspectionId, to }) => mailVoiding(db, mailer, inspectionId, to),
        batchSize: 5,
      }),
      mail: subscriber({
        on: ['mailDue'],
        job: ({ alertId, to }) => mailAlert(resources, mailer, alertId, to),
        batchSize: 5,
      }),
    }),

    ...(sendsNotices && {
      notifySilence: subscriber({
        on: ['tabletSilent', 'silenceMailDue', 'silencePushDue'],
        job: async (event) => {
          if (event.type === 'tabletSilent') return silenceNoticesDue(db, event.tabletId, channels);
          if (event.type === 'silencePushDue') await pushSilence(db, pushSenders, event);
          else if (mailer) await mailSilence(db, mailer, event);
        },
      }),
    }),

    pdf: subscriber({
      on: ['reportCompleted', 'pdfRetried'],
      job: async ({ inspectionId }) => void (await ensurePdf(resources, inspectionId).catch(ignoreSetAside)),
      batchSize: 2,
      // Each holds its report in memory.
      maxRunning: 6,
      lowPriority: true,
    }),

    refile: subscriber({
      on: ['recordsMerged'],
      job: () => refileLateReports(db),
      batchSize: 1,
      maxRunning: 1,
      // By then, every inspection that read a record just before its merge has been stored.
      delaySeconds: 60,
    }),
  };
}
