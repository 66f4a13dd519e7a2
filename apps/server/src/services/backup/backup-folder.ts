import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline as joinStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import splitLines from 'split2';
import { z } from 'zod';
import { readFolder } from '../../adapters/disk-media-store';
import { syncFolder, syncTree } from '../../adapters/durable-files';
import { isMediaPath } from '../../adapters/media-store';
import { StartupError } from '../../startup-error';
import { checkCitedFiles, type CheckedFile } from '../media/cited-files';

// A backup is a folder. Its manifest is written last and holds the checksum of SHA256SUMS, which holds every other file's.

const MANIFEST = 'manifest.json';
const CHECKSUMS = 'SHA256SUMS';

export const tableFile = (table: string) => `tables/${table}.jsonl`;
export const JOBS_FILE = 'jobs.jsonl';
export const MEDIA_PREFIX = 'media/';

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** The version of the database's layout. */
  migrations: z.int(),
  checksums: z.string(),
});

export interface Backup {
  folder: string;
  manifest: z.infer<typeof manifestSchema>;
  /** The files that its tables cite and that it lacks, or holds damaged. */
  faulty: CheckedFile[];
}

export type Content = AsyncIterable<string | Uint8Array>;
export type Progress = (step: string) => void;

async function writeAndHash(path: string, content: Content): Promise<string> {
  const hash = createHash('sha256');
  await mkdir(dirname(path), { recursive: true });
  await pipeline(async function* () {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }, createWriteStream(path));
  return hash.digest('hex');
}

async function hashOf(path: string): Promise<string | undefined> {
  if (!existsSync(path)) return undefined;
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export async function writeBackupFolder(
  folder: string,
  migrations: number,
  files: AsyncIterable<[name: string, Content]>,
) {
  if (existsSync(folder)) throw new StartupError(`${folder} already exists. Name a new folder.`);
  // It holds password hashes and the signing secret.
  await mkdir(folder, { recursive: true, mode: 0o700 });
  async function* checksumLines() {
    for await (const [name, content] of files)
      yield `${await writeAndHash(join(folder, name), content)}  ${name}\n`;
  }
  const createdAt = new Date().toISOString();
  const checksums = await writeAndHash(join(folder, CHECKSUMS), checksumLines());
  await syncTree(folder);
  const manifest: Backup['manifest'] = { format: 1, createdAt, migrations, checksums };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest), { flush: true });
  await syncFolder(folder);
}

/** Not with readline, which on Node 24 also splits at U+2028 inside a user's text. A read error reaches the reader. */
export const linesOf = (folder: string, name: string): AsyncIterable<string> =>
  joinStreams(createReadStream(join(folder, name)), splitLines(), () => undefined);

async function* listedFiles(folder: string) {
  for await (const line of linesOf(folder, CHECKSUMS)) {
    const [sha256, name = ''] = line.split('  ');
    yield { sha256, name };
  }
}

export const mediaOf = (folder: string) => readFolder(join(folder, MEDIA_PREFIX));

/** Checks the backup against its own tables. The checksums cannot: they only say that it is as it was written. */
export async function faultyFilesOf(folder: string, progress: Progress): Promise<CheckedFile[]> {
  const faulty: CheckedFile[] = [];
  const readTable = (table: string) => linesOf(folder, tableFile(table));
  for await (const file of checkCitedFiles(readTable, mediaOf(folder), progress))
    if (file.fault) faulty.push(file);
  return faulty;
}

/** Reads every byte, so that damage is found before anything is overwritten. */
export async function verifyBackup(folder: string, progress: Progress = () => undefined): Promise<Backup> {
  const damaged = (name: string) =>
    new StartupError(
      `The backup is damaged or unfinished: ${name} is missing or has changed. Nothing was restored.`,
    );
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => Promise.reject(damaged(MANIFEST)));
  if ((await hashOf(join(folder, CHECKSUMS))) !== manifest.checksums) throw damaged(CHECKSUMS);
  for await (const { sha256, name } of listedFiles(folder)) {
    if (!isMediaPath(name) || (await hashOf(join(folder, name))) !== sha256) throw damaged(name);
  }
  return { folder, manifest, faulty: await faultyFilesOf(folder, progress) };
}
