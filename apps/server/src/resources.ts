import { mkdir } from 'node:fs/promises';
import type { DestinationStream } from 'pino';
import { openDiskMediaStore } from './adapters/disk-media-store';
import { type Config, type Environment, readConfig } from './config';
import type { Resources } from './context';
import { createLogger } from './logging';
import { openDatabase } from './models/database';
import { loadSigningSecret } from './services/accounts/tokens';
import { updateStoredKeys } from './services/master-data/stored-keys';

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
): Promise<Resources> {
  const config = readConfig(env);
  const log = createLogger(config.LOG_LEVEL, logDestination);
  const database = await openDatabase(config, (err) => log.warn({ err }, 'database fault'));
  try {
    const media = await openMediaStore(config, env);
    const { db } = database;
    const signingSecret = await loadSigningSecret(db);
    await db.transaction((tx) => updateStoredKeys(tx, (step) => log.info(step)));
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
