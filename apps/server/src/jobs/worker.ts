import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Job, PgBoss } from 'pg-boss';
import type { JobSubscriber } from '../services/events/subscriber';

const POLL_MS = 1000;
/** How long the next jobs wait for a slow one. */
const SLOW_JOB_MS = 2000;
const HEARTBEAT_MS = 5000;
const STOP_TIMEOUT_MS = 5000;

const LOAD_SAMPLE_MS = 100;
/** Well under a full thread: a burst of uploads spends much of its time waiting for the disk. */
const BUSY_UTILIZATION = 0.25;
/** So that low-priority jobs still run on a server that is never idle. */
const LONGEST_WAIT_FOR_IDLE_MS = 5000;

interface Options<Data> extends Pick<JobSubscriber, 'batchSize' | 'maxRunning' | 'lowPriority'> {
  boss: PgBoss;
  log: FastifyBaseLogger;
  queue: string;
  run: (job: Job<Data>) => Promise<unknown>;
}

/**
 * Runs the jobs of one queue. pg-boss's own worker fetches nothing until its whole batch is done, so one mail that
 * hangs or one long PDF would hold up all the others. This one lets a slow job run on beside them.
 */
export function startWorker<Data extends object>(options: Options<Data>) {
  const { boss, log, queue, run, batchSize = 10, maxRunning = 500, lowPriority } = options;
  const running = new Map<Job<Data>, Promise<unknown>>();
  let pause = new AbortController();
  let stopped = false;
  const report = (err: unknown) => log.warn({ err, queue }, 'job queue fault');

  async function settle(job: Job<Data>) {
    try {
      await run(job);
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

  async function waitUntilIdle() {
    for (let waited = 0; waited < LONGEST_WAIT_FOR_IDLE_MS && !stopped; waited += LOAD_SAMPLE_MS) {
      const before = performance.eventLoopUtilization();
      await sleep(LOAD_SAMPLE_MS);
      if (performance.eventLoopUtilization(before).utilization < BUSY_UTILIZATION) return;
    }
  }

  async function work() {
    while (!stopped) {
      pause = new AbortController();
      const room = Math.min(batchSize, maxRunning - running.size);
      const jobs = (room > 0 && (await boss.fetch<Data>(queue, { batchSize: room }).catch(report))) || [];
      if (lowPriority && jobs.length > 0) await waitUntilIdle();
      await Promise.race([Promise.all(jobs.map(start)), sleep(SLOW_JOB_MS, null, { ref: false })]);
      if (jobs.length < batchSize) await sleep(POLL_MS, null, pause).catch(() => undefined);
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
    async stop() {
      stopped = true;
      pause.abort();
      clearInterval(heartbeat);
      const finished = working.then(() => Promise.all(running.values()));
      await Promise.race([finished, sleep(STOP_TIMEOUT_MS, null, { ref: false })]);
    },
  };
}
