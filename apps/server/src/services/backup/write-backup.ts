import { sql, type SQL } from 'drizzle-orm';
import type { Resources } from '../../context';
import type { Db } from '../../models/connection';
import { StartupError } from '../../startup-error';
import { hasOrganisation } from '../accounts/organisations';
import {
  JOBS_FILE,
  MEDIA_PREFIX,
  tableFile,
  writeBackupFolder,
  type Content,
  type Progress,
} from './backup-folder';
import { migrationCount, storedTables } from './catalogue';

const FILES_A_STEP = 5000;

async function* jsonLines(tx: Db, query: SQL) {
  await tx.execute(
    sql`declare backup cursor for select row_to_json(copied.*)::text as line from (${query}) copied`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(sql`fetch 200 from backup`);
    if (rows.length === 0) break;
    // In JSON, a line break can only be white space.
    yield rows.map(({ line }) => `${line.replace(/[\r\n]/g, ' ')}\n`).join('');
  }
  await tx.execute(sql`close backup`);
}

async function* backupFiles(
  { media }: Resources,
  tx: Db,
  progress: Progress,
): AsyncGenerator<[string, Content]> {
  for (const { name } of await storedTables(tx)) {
    progress(`Copying ${name}`);
    yield [tableFile(name), jsonLines(tx, sql`select * from ${sql.identifier(name)}`)];
  }
  // The queue's tables exist once a server has run.
  const { rows: queues } = await tx.execute(sql`select 1 where to_regclass('pgboss.job') is not null`);
  if (queues.length > 0)
    yield [JOBS_FILE, jsonLines(tx, sql`select id, name, data from pgboss.job where state < 'completed'`)];

  // A file is stored before the row that names it and never changes, so files listed now cover the snapshot.
  let count = 0;
  for await (const path of media.list()) {
    if (count++ % FILES_A_STEP === 0) progress(`Copying media, from file ${count}`);
    const file = await media.open(path);
    if (file) yield [MEDIA_PREFIX + path, file.stream];
  }
}

/** One consistent snapshot. On PostgreSQL the servers may keep running meanwhile. */
export async function writeBackup(resources: Resources, folder: string, progress: Progress): Promise<void> {
  const { db } = resources;
  if (!(await hasOrganisation(db)))
    throw new StartupError('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  await db.transaction(
    async (tx) => writeBackupFolder(folder, await migrationCount(tx), backupFiles(resources, tx, progress)),
    {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    },
  );
}
