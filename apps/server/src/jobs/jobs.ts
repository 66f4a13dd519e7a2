import { createHash, randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { fromDrizzle, type Job } from 'pg-boss';
import { mailSettingsSchema, openMailer } from '../adapters/mailer';
import { openPushSenders, pushSettingsSchema } from '../adapters/push/push-settings';
import { typesetterOf } from '../adapters/typesetter';
import { readSettings } from '../config';
import type { Resources } from '../context';
import type { Db } from '../database/connection';
import type { Publish, ServerEvent } from '../services/events/events';
import type { JobSubscriber } from '../services/events/subscriber';
import { subscribersOf } from '../services/events/subscribers';
import { QUEUE_OPTIONS, startBoss } from './boss';
import { startWorker } from './worker';

/** pg-boss stores an id only once, so a job that runs again does not queue its events again. */
const idWithin = (parentJobId: string, event: ServerEvent) =>
  createHash('sha256').update(parentJobId).update(JSON.stringify(event)).digest('hex').slice(0, 32);

/** Connects the table of subscribers to the job queue, and starts a worker for each that runs as a job. */
export async function startJobs(resources: Resources) {
  const { env, log, db } = resources;
  const mailer = await openMailer(readSettings(mailSettingsSchema, env));
  const pushSenders = await openPushSenders(readSettings(pushSettingsSchema, env));
  const subscribers = Object.entries(subscribersOf(resources, { mailer, pushSenders }));
  const boss = await startBoss(resources);

  /** One statement for each subscriber that is concerned, however many events there are. */
  async function dispatch(tx: Db, allEvents: ServerEvent[], idOf: (event: ServerEvent) => string) {
    for (const [queue, subscriber] of subscribers) {
      const events = allEvents.filter(({ type }) => subscriber.on.includes(type));
      if (events.length === 0) continue;
      if ('inTransaction' in subscriber) {
        await subscriber.inTransaction(tx, events);
      } else {
        const jobs = events.map((data) => ({ id: idOf(data), data, startAfter: subscriber.delaySeconds }));
        await boss.insert(queue, jobs, { db: fromDrizzle(tx, sql) });
      }
    }
  }

  async function runJob(subscriber: JobSubscriber, { id, data }: Job<ServerEvent>) {
    const events = await subscriber.job(data);
    if (!events?.length) return;
    await dispatch(db, events, (event) => idWithin(id, event));
    for (const worker of workers) worker.wake();
  }

  const queues = subscribers.flatMap(([queue, subscriber]) =>
    'job' in subscriber ? { queue, subscriber } : [],
  );
  for (const { queue } of queues) await boss.createQueue(queue, QUEUE_OPTIONS);
  const workers = queues.map(({ queue, subscriber }) =>
    startWorker<ServerEvent>({ ...subscriber, boss, log, queue, run: (job) => runJob(subscriber, job) }),
  );

  const publish: Publish = (tx, events) => dispatch(tx, events, () => randomUUID());
  return {
    publish,
    sendsMail: mailer !== undefined,
    async stop() {
      await Promise.all(workers.map((worker) => worker.stop()));
      await boss.stop();
      await Promise.all([
        typesetterOf(resources).close(),
        ...Object.values(pushSenders).map((sender) => sender.close()),
      ]);
    },
  };
}
