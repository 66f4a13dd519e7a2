import { sql } from 'drizzle-orm';
import { isMediaPath } from '../../adapters/media-store';
import type { Resources } from '../../context';
import type { Db } from '../../database/connection';
import { migrationCount } from '../../database/database';
import { StartupError } from '../../startup-error';
import { hasOrganisation } from '../accounts/organisations';
import { failedToRead } from '../media/cited-files';
import {
  JOBS_FILE,
  MEDIA_PREFIX,
  tableFile,
  writeBackupFolder,
  type Content,
  type Progress,
} from './backup-folder';
import { inSnapshot, jsonLines, storedTables, tableLines } from './catalogue';

const FILES_A_STEP = 5000;

async function* withLineEnds(lines: AsyncIterable<string>) {
  // In JSON, a line break can only be white space.
  for await (const line of lines) yield `${line.replace(/[\r\n]/g, ' ')}\n`;
}

async function* backupFiles(
  { media }: Resources,
  tx: Db,
  progress: Progress,
): AsyncGenerator<[string, Content]> {
  for (const { name } of await storedTables(tx)) {
    progress(`Copying ${name}`);
    yield [tableFile(name), withLineEnds(tableLines(tx, name))];
  }
  // The queue's tables exist once a server has run.
  const { rows: queues } = await tx.execute(sql`select 1 where to_regclass('pgboss.job') is not null`);
  if (queues.length > 0)
    yield [
      JOBS_FILE,
      withLineEnds(jsonLines(tx, sql`select id, name, data from pgboss.job where state < 'completed'`)),
    ];

  // A file is stored before the row that names it and never changes, so files listed now cover the snapshot.
  let count = 0;
  for await (const path of media.list()) {
    if (count++ % FILES_A_STEP === 0) progress(`Copying media, from file ${count}`);
    const file = isMediaPath(path) && (await media.open(path).catch(failedToRead(path)));
    if (file) yield [MEDIA_PREFIX + path, file.stream];
  }
}

/** One consistent snapshot. `faultyFilesOf` then tells whether it holds every file that it cites. */
export async function writeBackup(resources: Resources, folder: string, progress: Progress): Promise<void> {
  const { db } = resources;
  if (!(await hasOrganisation(db)))
    throw new StartupError('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  await inSnapshot(db, async (tx) =>
    writeBackupFolder(folder, await migrationCount(tx), backupFiles(resources, tx, progress)),
  );
}
