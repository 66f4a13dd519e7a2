import type { FastifyBaseLogger } from 'fastify';
import type { MediaStore } from './adapters/media-store';
import type { Config, Environment } from './config';
import type { Database, Db } from './database/connection';
import type { Publish } from './services/events/events';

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
  publish: Publish;
  sendsMail: boolean;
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
