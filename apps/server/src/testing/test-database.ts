import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openEmbedded } from '../database/embedded-database';
import { paths } from '../paths';

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

/** A migrated embedded database, built once for each set of migrations and then only copied. */
export async function migratedFolder() {
  const hash = createHash('sha256');
  for (const name of readdirSync(paths.migrations).filter((file) => file.endsWith('.sql'))) {
    hash.update(readFileSync(join(paths.migrations, name)));
  }
  // The journal holds the times that tell which migrations have run.
  hash.update(readFileSync(join(paths.migrations, 'meta/_journal.json')));
  const cache = join(paths.migrations, '../node_modules/.cache/test-databases');
  const folder = join(cache, hash.digest('hex').slice(0, 16));
  if (!existsSync(folder)) {
    await mkdir(cache, { recursive: true });
    const unfinished = await mkdtemp(`${folder}-`);
    await (await openEmbedded(unfinished, console.error)).close();
    // Another test process may have got there first.
    await rename(unfinished, folder).catch(() => rm(unfinished, { recursive: true }));
  }
  return folder;
}

async function administer(url: string, command: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query<{ datname: string }>(command).finally(() => client.end());
}

const prefixOf = (run = 'any') => `loadgate_test_${run}_`;

/** An empty database of its own: on the PostgreSQL at TEST_DATABASE_URL if that is set, else embedded. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL): Promise<TestDatabase> {
  const name = `${prefixOf(process.env.TEST_RUN)}${randomUUID().slice(0, 8)}`;
  const DATA_DIR = await mkdtemp(join(tmpdir(), name));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!serverUrl) {
    await cp(await migratedFolder(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, drop: removeFolder };
  }

  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    drop: () => administer(serverUrl, `drop database ${name} with (force)`).then(removeFolder),
  };
}

export async function dropTestDatabases(run: string) {
  const ofRun = (name: string) => name.startsWith(prefixOf(run));
  for (const name of readdirSync(tmpdir()).filter(ofRun)) {
    await rm(join(tmpdir(), name), { recursive: true, force: true, maxRetries: 5 });
  }
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return;
  const { rows } = await administer(serverUrl, 'select datname from pg_database');
  for (const { datname } of rows) {
    if (ofRun(datname)) await administer(serverUrl, `drop database ${datname} with (force)`);
  }
}
