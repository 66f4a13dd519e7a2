import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { DestinationStream } from 'pino';
import { openDiskMediaStore } from './adapters/disk-media-store';
import { type Config, type Environment, readConfig } from './config';
import type { Resources } from './context';
import { createLogger } from './logging';
import { openDatabase } from './database/database';
import { copyEmbedded } from './database/embedded-copy';
import { FolderInUse } from './database/folder-lock';
import { loadSigningSecret } from './services/access/tokens';
import { upgradeStoredData } from './services/upgrades/upgrade-stored-data';

/** Either S3 setting asks for that store, so that half of them is refused rather than filling a local disk unseen. */
async function openMediaStore({ DATA_DIR }: Config, env: Environment) {
  if (!env.S3_URL && !env.S3_BUCKET) return openDiskMediaStore(DATA_DIR);
  // Free space is watched there, whatever holds the data.
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const { openS3MediaStore } = await import('./adapters/s3-media-store');
  return openS3MediaStore(env);
}

/** Reads the settings, then opens the database and the media store. Close with `database.close()`. */
export async function openResources(
  env: Environment,
  logDestination?: DestinationStream,
  databaseDir?: string,
): Promise<Resources> {
  const config = readConfig(env);
  const log = createLogger(config.LOG_LEVEL, logDestination);
  const database = await openDatabase({ ...config, DATA_DIR: databaseDir ?? config.DATA_DIR }, (err) =>
    log.warn({ err }, 'database fault'),
  );
  try {
    const media = await openMediaStore(config, env);
    const { db } = database;
    const signingSecret = await loadSigningSecret(db);
    await db.transaction((tx) => upgradeStoredData(tx, (step) => log.info(step)));
    return { config, env, log, database, db, media, signingSecret };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** For a command that runs once and ends. */
export async function withResources(env: Environment, use: (resources: Resources) => Promise<void>) {
  const resources = await openResources(env);
  await use(resources).finally(() => resources.database.close());
}

/**
 * For a command that reads. If a server holds the embedded database, it gets a copy, kept meanwhile under `copyParent`.
 * The media store is always the real one.
 */
export async function withResourcesOrCopy(
  env: Environment,
  copyParent: string,
  progress: (step: string) => void,
  use: (resources: Resources, isCopy: boolean) => Promise<void>,
) {
  try {
    return await withResources(env, (resources) => use(resources, false));
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
  }
  progress("Copying the running server's database");
  await mkdir(copyParent, { recursive: true, mode: 0o700 });
  // Readable by this user alone.
  const copyDir = await mkdtemp(join(copyParent, '.loadgate-copy-'));
  try {
    await copyEmbedded(readConfig(env).DATA_DIR, copyDir);
    const resources = await openResources(env, undefined, copyDir);
    await use(resources, true).finally(() => resources.database.close());
  } finally {
    await rm(copyDir, { recursive: true, force: true });
  }
}
