import type { FastifyBaseLogger } from 'fastify';
import type { MediaStore } from './adapters/media-store';
import type { Config, Environment } from './config';
import type { Database, Db } from './database/connection';

export interface AcceptedForJobs {
  inspectionId: string;
  alertId: string | null;
  /** Whether the inspection waits for no file. */
  mediaComplete: boolean;
}

/** Background work. What takes a transaction is queued in it, so that it exists exactly if the data does. */
export interface JobQueue {
  sendsMail: boolean;
  inspectionsAccepted(tx: Db, accepted: AcceptedForJobs[]): Promise<void>;
  /** The last file of each has arrived, or a manager has closed it. */
  reportsCompleted(tx: Db, inspectionIds: string[]): Promise<void>;
  /** A manager has asked again for a PDF that was set aside. */
  pdfRetried(tx: Db, inspectionId: string): Promise<void>;
  /** Soon afterwards, moves the reports that were arriving during the merge. */
  recordsMerged(tx: Db): Promise<void>;
  stop(): Promise<void>;
}

/** What one process holds open. */
export interface Resources {
  config: Config;
  /** For adapters, which read their own settings with `readSettings`. */
  env: Environment;
  database: Database;
  db: Db;
  media: MediaStore;
  log: FastifyBaseLogger;
  signingSecret: string;
}

export interface ServerContext extends Resources {
  jobs: JobQueue;
}

/** State such as a cache, made on first use and kept apart for each server in the process. */
export function perServer<Context extends Resources, State>(create: (ctx: Context) => State) {
  const states = new WeakMap<Db, State>();
  return (ctx: Context): State => {
    const state = states.get(ctx.db) ?? create(ctx);
    states.set(ctx.db, state);
    return state;
  };
}
