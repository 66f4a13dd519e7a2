import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { version } from '../../package.json';
import type { Config } from '../config';
import { paths } from '../paths';
import { StartupError } from '../startup-error';
import type { Database, Db, ReportFault } from './connection';

/** Only one driver is loaded. */
async function openAndMigrate(config: Config, report: ReportFault): Promise<Database> {
  if (config.DATABASE_URL) {
    const { openPostgres } = await import('./postgres-database');
    return openPostgres(config.DATABASE_URL, config.DATABASE_POOL_SIZE, report);
  }
  const { openEmbedded } = await import('./embedded-database');
  return openEmbedded(config.DATA_DIR, report);
}

/** The version of the database's layout. */
export async function migrationCount(db: Db): Promise<number> {
  return (await db.execute(sql`select 1 from drizzle.__drizzle_migrations`)).rows.length;
}

/** A newer database has had all of this release's migrations, so nothing has been written to it by now. */
async function refuseNewerLayout(db: Db) {
  if ((await migrationCount(db)) > readMigrationFiles({ migrationsFolder: paths.migrations }).length)
    throw new StartupError(
      `This database needs a newer Loadgate than ${version}: a later release has upgraded it. Nothing was changed. ` +
        'Install that release, or restore a backup from before the upgrade into an empty database.',
    );
}

/** Opens and migrates PostgreSQL when DATABASE_URL is set, else the embedded database. */
export async function openDatabase(config: Config, report: ReportFault): Promise<Database> {
  const database = await openAndMigrate(config, report);
  try {
    await refuseNewerLayout(database.db);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
