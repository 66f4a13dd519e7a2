import { drizzle, NodePgSession } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { paths } from '../paths';
import { StartupError } from '../startup-error';
import { type Database, DRIZZLE_OPTIONS, type ReportFault } from './connection';
import { type ConnectionWatch, hangUp, watchConnections } from './postgres-watch';

const MIGRATION_LOCK = 0x10ad6a7e;
const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const RELISTEN_DELAY_MS = 500;
const LISTENER_PING_MS = 1000;
const JOB_CONNECTIONS = 2;

/** Sent once connected, since PgBouncer refuses them as options of the connection. */
const SESSION_SETTINGS = `
  set timezone = 'UTC';
  -- Compiling a plan costs more than any of our queries takes to run.
  set jit = off;
  -- So that PostgreSQL frees the locks of a lost connection in half a minute, not in two hours.
  set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3`;

async function applyMigrations(settings: pg.ClientConfig, report: ReportFault) {
  const client = new pg.Client(settings).on('error', report);
  await client.connect().catch((error: Error) => {
    throw new StartupError(`Bad setting DATABASE_URL: cannot connect (${error.message || 'refused'})`);
  });
  try {
    await client.query(SESSION_SETTINGS);
    // Servers that start together take turns. The lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: paths.migrations });
  } finally {
    await client.end();
  }
}

/** Holds a connection of its own on the channel, and opens another whenever it drops. Returns how to stop. */
async function keepListening(
  settings: pg.ClientConfig,
  watch: ConnectionWatch,
  report: ReportFault,
  ...[channel, onMessage, onGap]: Parameters<Database['listen']>
) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let ping: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client(settings)
      .on('error', report)
      .on('notification', ({ payload }) => onMessage(payload ?? ''))
      .once('end', () => {
        clearTimeout(ping);
        if (!stopped)
          retry = setTimeout(() => void connect().then(onGap, () => hangUp(client)), RELISTEN_DELAY_MS);
      });
    await client.connect();
    await watch.add(client);
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    // A lost connection looks idle until it runs a query. `watchConnections` ends it when the ping goes unanswered.
    ping = setTimeout(
      () => void client.query('select 1').then(() => ping?.refresh(), report),
      LISTENER_PING_MS,
    );
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    hangUp(client);
  };
}

function openPool(settings: pg.PoolConfig, watch: ConnectionWatch, report: ReportFault) {
  async function onConnect(client: pg.ClientBase) {
    // The pool's clients are always `pg.Client`s, though typed as their base class.
    await watch.add(client.on('error', report) as pg.Client);
    await client.query(SESSION_SETTINGS);
  }
  const pool = new pg.Pool({ ...settings, idleTimeoutMillis: 60_000, stream: watch.newSocket, onConnect });
  // Without this and each client's own listener, a connection that drops would end the process.
  return pool.on('error', () => undefined);
}

export async function openPostgres(url: string, poolSize: number, report: ReportFault): Promise<Database> {
  const settings: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'loadgate',
  };
  await applyMigrations(settings, report);

  const watch = watchConnections(settings, report);
  const pool = openPool({ ...settings, max: poolSize }, watch, report);
  const jobPool = openPool({ ...settings, max: JOB_CONNECTIONS }, watch, report);

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const dialect = new PgDialect(DRIZZLE_OPTIONS);
  // Drizzle never returns a connection whose BEGIN failed, so an outage would drain the pool for good.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      return await new NodePgSession<Record<string, never>, Record<string, never>>(
        client,
        dialect,
        undefined,
      ).transaction(work, options);
    } finally {
      client.release();
    }
  };

  const listeners: (() => void)[] = [];
  return {
    db,
    jobPool,
    listen: async (...args) => void listeners.push(await keepListening(settings, watch, report, ...args)),
    async close() {
      for (const stop of listeners) stop();
      await Promise.all([pool.end(), jobPool.end()]);
      watch.stop();
    },
  };
}
