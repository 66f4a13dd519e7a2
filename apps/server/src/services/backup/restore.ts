import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Resources } from '../../context';
import { organisations } from '../../models/accounts.table';
import type { Db } from '../../models/connection';
import { StartupError } from '../../startup-error';
import { hasOrganisation } from '../accounts/organisations';
import {
  JOBS_FILE,
  linesOf,
  listedFiles,
  MEDIA_PREFIX,
  tableFile,
  type Backup,
  type Progress,
} from './backup-folder';
import { migrationCount, storedTables } from './catalogue';

const STATEMENT_LETTERS = 2_000_000;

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

/** Loads a verified backup: the database changes whole or not at all. Returns the jobs that were waiting in it. */
export async function restoreBackup(
  { db, media }: Resources,
  { folder, manifest }: Backup,
  replace: boolean,
  progress: Progress,
): Promise<WaitingJob[]> {
  if (manifest.migrations !== (await migrationCount(db))) {
    throw new StartupError(
      'The backup has another database layout. Restore it with the release that made it, then upgrade.',
    );
  }
  if (!replace && (await hasOrganisation(db)))
    throw new StartupError('The database is not empty. Add --replace to overwrite it.');

  // First, so that no restored row ever names a file that is not there. A path always holds the same bytes.
  progress('Restoring media');
  for await (const { name } of listedFiles(folder)) {
    if (name.startsWith(MEDIA_PREFIX))
      await media.put(name.slice(MEDIA_PREFIX.length), await readFile(join(folder, name)));
  }

  const tables = await storedTables(db);
  await db.transaction(async (tx) => {
    await tx.execute(sql`truncate ${identifiers(tables.map(({ name }) => name))}`);
    for (const { name, columns } of tables) {
      progress(`Restoring ${name}`);
      await loadTable(tx, folder, name, columns);
    }
    // Tablets may hold changes made after the backup, so their cursors must lapse.
    await tx.update(organisations).set({ syncEpoch: sql`gen_random_uuid()` });
  });
  await db.execute(sql`analyze`);

  const jobs: WaitingJob[] = [];
  if (existsSync(join(folder, JOBS_FILE)))
    for await (const line of linesOf(folder, JOBS_FILE)) jobs.push(waitingJobSchema.parse(JSON.parse(line)));
  return jobs;
}
