import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { fromDrizzle, type JobResult } from 'pg-boss';
import { mailSettingsSchema, openMailer } from '../adapters/mailer';
import { openPushSenders, pushSettingsSchema } from '../adapters/push/push-settings';
import { typesetterOf } from '../adapters/typesetter';
import { readSettings } from '../config';
import type { JobQueue, Resources } from '../context';
import type { Db } from '../database/connection';
import { refileLateReports } from '../services/master-data/move-reports';
import { mailAlert, pushAlert, recipientsOf } from '../services/follow-up/notices/send-notices';
import { QUEUE_OPTIONS, startBoss } from './boss';
import { createPdfJob } from './pdf-job';
import { workApart } from './work-apart';

interface Payloads {
  pdf: { inspectionId: string };
  /** Becomes one job for each recipient, so that one who cannot be reached makes nobody else hear twice. */
  notify: { alertId: string };
  mail: { alertId: string; to: string };
  push: { alertId: string; token: string };
  refile: object;
}

const STOP_TIMEOUT_MS = 5000;
/** By then, every inspection that read a record just before its merge has been stored. */
const REFILE_AFTER_SECONDS = 60;

/** The same work gets the same id, which pg-boss stores only once. */
const jobIdOf = (data: object) =>
  createHash('sha256').update(JSON.stringify(data)).digest('hex').slice(0, 32);

export async function startJobs(resources: Resources): Promise<JobQueue> {
  const { env, log, db } = resources;
  const mailer = await openMailer(readSettings(mailSettingsSchema, env));
  const pushSenders = await openPushSenders(readSettings(pushSettingsSchema, env));
  const notifies = mailer !== undefined || Object.keys(pushSenders).length > 0;

  const boss = await startBoss(resources);

  const senders: ReturnType<typeof workApart>[] = [];
  const stopping = new AbortController();

  async function serve<Name extends keyof Payloads>(
    queue: Name,
    batchSize: number,
    handle: (data: Payloads[Name]) => Promise<unknown>,
  ) {
    await boss.createQueue(queue, QUEUE_OPTIONS);
    const settle = async ({ id, data }: { id: string; data: Payloads[Name] }): Promise<JobResult> => {
      try {
        await handle(data);
        return { id, status: 'completed' };
      } catch (err) {
        log.warn({ err, queue, jobId: id }, 'job failed and will be tried again');
        return { id, status: 'failed' };
      }
    };
    const options = {
      batchSize,
      pollingIntervalSeconds: 1,
      burstWhenBatchFull: true,
      perJobResults: true,
    } as const;
    await boss.work<Payloads[Name], unknown, typeof options>(queue, options, (jobs) =>
      Promise.all(jobs.map(settle)),
    );
  }

  async function serveSending<Name extends 'mail' | 'push'>(
    queue: Name,
    batchSize: number,
    handle: (data: Payloads[Name]) => Promise<unknown>,
  ) {
    await boss.createQueue(queue, QUEUE_OPTIONS);
    senders.push(workApart({ boss, log, queue, batchSize, handle }));
  }

  async function enqueue<Name extends keyof Payloads>(tx: Db, queue: Name, payloads: Payloads[Name][]) {
    if (payloads.length === 0) return;
    await boss.insert(
      queue,
      payloads.map((data) => ({ id: jobIdOf(data), data })),
      { db: fromDrizzle(tx, sql) },
    );
  }

  await serve('pdf', 2, createPdfJob(resources, stopping.signal));
  await serve('refile', 1, () => refileLateReports(db));
  if (mailer) await serveSending('mail', 5, ({ alertId, to }) => mailAlert(resources, mailer, alertId, to));
  if (notifies) {
    await serveSending('push', 50, ({ alertId, token }) => pushAlert(resources, pushSenders, alertId, token));
    await serve('notify', 10, async ({ alertId }) => {
      const { addresses, devices } = await recipientsOf(db, alertId);
      if (mailer)
        await enqueue(
          db,
          'mail',
          addresses.map((to) => ({ alertId, to })),
        );
      await enqueue(
        db,
        'push',
        devices.filter(({ platform }) => pushSenders[platform]).map(({ token }) => ({ alertId, token })),
      );
      for (const sender of senders) sender.wake();
    });
  }

  const reportsCompleted = (tx: Db, inspectionIds: string[]) =>
    enqueue(
      tx,
      'pdf',
      inspectionIds.map((inspectionId) => ({ inspectionId })),
    );

  return {
    sendsMail: mailer !== undefined,
    reportsCompleted,
    // Under a new id, since the queue may still hold its finished job.
    pdfRetried: async (tx, inspectionId) =>
      void (await boss.send('pdf', { inspectionId }, { db: fromDrizzle(tx, sql) })),
    recordsMerged: async (tx) =>
      void (await boss.send('refile', {}, { startAfter: REFILE_AFTER_SECONDS, db: fromDrizzle(tx, sql) })),
    async inspectionsAccepted(tx, accepted) {
      if (notifies)
        await enqueue(
          tx,
          'notify',
          accepted.flatMap(({ alertId }) => (alertId ? [{ alertId }] : [])),
        );
      await reportsCompleted(
        tx,
        accepted.filter(({ mediaComplete }) => mediaComplete).map(({ inspectionId }) => inspectionId),
      );
    },
    async stop() {
      stopping.abort();
      await Promise.all([
        ...senders.map((sender) => sender.stop(STOP_TIMEOUT_MS)),
        boss.stop({ timeout: STOP_TIMEOUT_MS }),
      ]);
      await Promise.all([
        typesetterOf(resources).close(),
        ...Object.values(pushSenders).map((sender) => sender.close()),
      ]);
    },
  };
}
