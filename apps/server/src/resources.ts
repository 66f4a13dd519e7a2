import type { DestinationStream } from 'pino';
import { openDiskMediaStore } from './adapters/disk-media-store';
import { type Environment, readConfig } from './config';
import type { Resources } from './context';
import { createLogger } from './logging';
import { openDatabase } from './models/database';
import { loadSigningSecret } from './services/accounts/tokens';

/** Reads the settings, then opens the database and the media store. Close with `database.close()`. */
export async function openResources(
  env: Environment,
  logDestination?: DestinationStream,
): Promise<Resources> {
  const config = readConfig(env);
  const log = createLogger(config.LOG_LEVEL, logDestination);
  const database = await openDatabase(config, (err) => log.warn({ err }, 'database fault'));
  try {
    const media = await openDiskMediaStore(config.DATA_DIR);
    return {
      config,
      env,
      log,
      database,
      db: database.db,
      media,
      signingSecret: await loadSigningSecret(database.db),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
