import type { Config } from '../config';
import type { Database, ReportFault } from './connection';

/** Opens and migrates PostgreSQL when DATABASE_URL is set, else the embedded database. Only one driver is loaded. */
export async function openDatabase(config: Config, report: ReportFault): Promise<Database> {
  if (config.DATABASE_URL) {
    const { openPostgres } = await import('./postgres-database');
    return openPostgres(config.DATABASE_URL, config.DATABASE_POOL_SIZE, report);
  }
  const { openEmbedded } = await import('./embedded-database');
  return openEmbedded(config.DATA_DIR, report);
}
