import { drizzle, NodePgSession } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { paths } from '../paths';
import { StartupError } from '../startup-error';
import { type Database, DRIZZLE_OPTIONS, type ReportFault } from './connection';

const MIGRATION_LOCK = 0x10ad6a7e;
const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_DELAY_MS = 500;

async function applyMigrations(settings: pg.ClientConfig, report: ReportFault) {
  const client = new pg.Client(settings).on('error', report);
  await client.connect().catch((error: Error) => {
    throw new StartupError(`Bad setting DATABASE_URL: cannot connect (${error.message || 'refused'})`);
  });
  try {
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
  report: ReportFault,
  ...[channel, onMessage, onGap]: Parameters<Database['listen']>
) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client(settings)
      .on('error', report)
      .on('notification', ({ payload }) => onMessage(payload ?? ''))
      .once('end', () => {
        if (!stopped)
          retry = setTimeout(() => void connect().then(onGap, () => client.end()), RELISTEN_DELAY_MS);
      });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(url: string, poolSize: number, report: ReportFault): Promise<Database> {
  const settings: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'loadgate',
    // Compiling a plan costs more than any of our queries takes to run.
    options: '-c timezone=UTC -c jit=off',
  };
  await applyMigrations(settings, report);

  const pool = new pg.Pool({ ...settings, max: poolSize, idleTimeoutMillis: 60_000 });
  // Without these, a connection that drops, idle or in use, would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', report));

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

  const listeners: (() => Promise<void>)[] = [];
  return {
    db,
    listen: async (...args) => void listeners.push(await keepListening(settings, report, ...args)),
    async close() {
      await Promise.all(listeners.map((stop) => stop()));
      await pool.end();
    },
  };
}
