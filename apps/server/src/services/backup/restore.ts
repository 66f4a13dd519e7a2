import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { z } from 'zod';
import type { MediaStore } from '../../adapters/media-store';
import type { Resources } from '../../context';
import type { Db } from '../../database/connection';
import { paths } from '../../paths';
import { StartupError } from '../../startup-error';
import { hasOrganisation } from '../accounts/organisations';
import { verifyInspectionFiles } from '../media/inspection-files';
import {
  JOBS_FILE,
  linesOf,
  MEDIA_PREFIX,
  mediaOf,
  tableFile,
  type Backup,
  type Progress,
} from './backup-folder';
import { storedTables } from './catalogue';
import { recordRestore } from './record-restore';
import { upgradeStoredData } from '../upgrades/upgrade-stored-data';

const STATEMENT_LETTERS = 2_000_000;
const FILES_A_STEP = 1000;

const waitingJobSchema = z.object({ id: z.string(), name: z.string(), data: z.looseObject({}) });
export type WaitingJob = z.infer<typeof waitingJobSchema>;

const identifiers = (names: string[]) =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

async function loadTable(tx: Db, folder: string, name: string, columns: string[]) {
  const [table, fields] = [sql.identifier(name), identifiers(columns)];
  let rows = '';
  async function insert() {
    await tx.execute(
      sql`insert into ${table} (${fields}) select ${fields} from json_populate_recordset(null::${table}, ${`[${rows}]`}::text::json)`,
    );
    rows = '';
  }
  for await (const line of linesOf(folder, tableFile(name))) {
    rows += rows ? `,${line}` : line;
    if (rows.length > STATEMENT_LETTERS) await insert();
  }
  await insert();
}

async function apply(tx: Db, migrations: MigrationMeta[]) {
  for (const statement of migrations.flatMap((migration) => migration.sql))
    await tx.execute(sql.raw(statement));
}

/** The database may also hold tables of the operator's, which no migration would bring back. */
async function ownTables(tx: Db, migrations: MigrationMeta[]) {
  const script = migrations.flatMap((migration) => migration.sql).join('');
  return (await storedTables(tx)).filter(({ name }) => script.includes(`CREATE TABLE "${name}"`));
}

async function restoreMedia(media: MediaStore, { folder, faulty }: Backup, progress: Progress) {
  if (!existsSync(join(folder, MEDIA_PREFIX))) return;
  // The store may still hold a good copy of these.
  const damaged = new Set(faulty.map(({ path }) => path));
  let count = 0;
  for await (const path of mediaOf(folder).list()) {
    if (count++ % FILES_A_STEP === 0) progress(`Restoring media, from file ${count}`);
    if (!damaged.has(path)) await media.put(path, await readFile(join(folder, MEDIA_PREFIX, path)));
  }
}

/** Loads a verified backup: the database changes whole or not at all. Returns the jobs that were waiting in it. */
export async function restoreBackup(
  resources: Resources,
  backup: Backup,
  replace: boolean,
  progress: Progress,
): Promise<WaitingJob[]> {
  const { db, media } = resources;
  const { folder, manifest, faulty } = backup;
  const migrations = readMigrationFiles({ migrationsFolder: paths.migrations });
  if (manifest.migrations > migrations.length)
    throw new StartupError('The backup was made by a later release. Upgrade, then restore it.');
  if (!replace && (await hasOrganisation(db)))
    throw new StartupError('The database is not empty. Add --replace to overwrite it.');

  // First, so that no restored row ever names a file that is not there. A path always holds the same bytes.
  await restoreMedia(media, backup, progress);

  await db.transaction(async (tx) => {
    // The rows go into the layout that they came from, and are then upgraded as a live database would be.
    const replaced = await ownTables(tx, migrations);
    await tx.execute(sql`drop table ${identifiers(replaced.map(({ name }) => name))}`);
    await apply(tx, migrations.slice(0, manifest.migrations));
    for (const { name, columns } of await ownTables(tx, migrations)) {
      progress(`Restoring ${name}`);
      await loadTable(tx, folder, name, columns);
    }
    await apply(tx, migrations.slice(manifest.migrations));
    await upgradeStoredData(tx, progress);
    await recordRestore(tx);
  });
  await db.execute(sql`analyze`);
  // So that tablets are asked for the files that the store lacks too.
  for (const id of new Set(faulty.flatMap(({ inspectionId }) => inspectionId ?? [])))
    await verifyInspectionFiles(resources, id);

  const jobs: WaitingJob[] = [];
  if (existsSync(join(folder, JOBS_FILE)))
    for await (const line of linesOf(folder, JOBS_FILE)) jobs.push(waitingJobSchema.parse(JSON.parse(line)));
  return jobs;
}
