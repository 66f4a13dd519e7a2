import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Job, PgBoss } from 'pg-boss';

const POLL_MS = 1000;
/** How long the next jobs wait for a slow one. */
const PATIENCE_MS = 2000;
const HEARTBEAT_MS = 5000;
/** Each may hold a connection to a server that hangs. */
const MOST_RUNNING = 500;

interface Options<Data> {
  boss: PgBoss;
  log: FastifyBaseLogger;
  queue: string;
  /** How many start together, and so how many connections a healthy server is asked for. */
  batchSize: number;
  handle: (data: Data) => Promise<unknown>;
}

/**
 * A worker for jobs that wait on someone else's server. pg-boss's own worker fetches nothing until its whole
 * batch is done, so one mail that hangs would hold up all the others. This one lets a slow job run on beside them.
 */
export function workApart<Data extends object>({ boss, log, queue, batchSize, handle }: Options<Data>) {
  const running = new Map<Job<Data>, Promise<unknown>>();
  let pause = new AbortController();
  let stopped = false;
  const report = (err: unknown) => log.warn({ err, queue }, 'job queue fault');

  async function settle(job: Job<Data>) {
    try {
      await handle(job.data);
    } catch (err) {
      log.warn({ err, queue, jobId: job.id }, 'job failed and will be tried again');
      return boss.fail(queue, job);
    }
    return boss.complete(queue, job);
  }

  function start(job: Job<Data>) {
    const done = settle(job)
      .catch(report)
      .finally(() => running.delete(job));
    running.set(job, done);
    return done;
  }

  async function work() {
    while (!stopped) {
      pause = new AbortController();
      const jobs =
        running.size < MOST_RUNNING ? await boss.fetch<Data>(queue, { batchSize }).catch(report) : undefined;
      await Promise.race([Promise.all(jobs?.map(start) ?? []), sleep(PATIENCE_MS, null, { ref: false })]);
      if (jobs?.length !== batchSize) await sleep(POLL_MS, null, pause).catch(() => undefined);
    }
  }

  const working = work();
  // Without it, the queue would take a slow job for abandoned and run it a second time.
  const heartbeat = setInterval(() => {
    if (running.size > 0) boss.touch(queue, [...running.keys()]).catch(report);
  }, HEARTBEAT_MS);

  return {
    /** Looks for jobs now. */
    wake: () => pause.abort(),
    /** A job that has not finished in time is taken up again after the restart. */
    async stop(timeoutMs: number) {
      stopped = true;
      pause.abort();
      clearInterval(heartbeat);
      const finished = working.then(() => Promise.all(running.values()));
      await Promise.race([finished, sleep(timeoutMs, null, { ref: false })]);
    },
  };
}
