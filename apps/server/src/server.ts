import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { buildApp } from './api/app';
import type { Environment } from './config';
import type { ServerContext } from './context';
import { startJobs } from './jobs/jobs';
import { faultCode } from './database/database-faults';
import { openResources } from './resources';
import { watchTablets } from './services/gate/silent-tablets';
import { StartupError } from './startup-error';

export interface RunningServer {
  url: string;
  ctx: ServerContext;
  /** Finishes the requests in progress, then the jobs, then closes the database. */
  close(): Promise<void>;
}

interface StartOptions {
  logDestination?: DestinationStream;
  /** Runs before the first request is accepted. */
  prepare?: (ctx: ServerContext) => Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;

async function listen(app: FastifyInstance, { config: { HOST, PORT } }: ServerContext) {
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const code = faultCode(error);
    const setting = {
      EADDRINUSE: 'PORT',
      EACCES: 'PORT',
      EADDRNOTAVAIL: 'HOST',
      ENOTFOUND: 'HOST',
      EAI_AGAIN: 'HOST',
    }[code];
    throw setting
      ? new StartupError(`Bad setting ${setting}: cannot listen on ${HOST}:${PORT} (${code})`)
      : error;
  }
}

async function closeApp(app: FastifyInstance) {
  // A connection kept alive after its last reply would hold the shutdown up; so would an upload that has stalled.
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

export async function startServer(env: Environment, options: StartOptions = {}): Promise<RunningServer> {
  const resources = await openResources(env, options.logDestination);
  const closers = [() => resources.database.close()];
  async function close() {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const jobs = await startJobs(resources);
    closers.push(() => jobs.stop());
    const ctx = { ...resources, publish: jobs.publish, sendsMail: jobs.sendsMail };
    closers.push(watchTablets(ctx));
    const app = await buildApp(ctx);
    closers.push(() => closeApp(app));
    await options.prepare?.(ctx);
    return { url: await listen(app, ctx), ctx, close };
  } catch (error) {
    await close();
    throw error;
  }
}
