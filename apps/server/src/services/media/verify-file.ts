import { createHash } from 'node:crypto';
import { basename, extname } from 'node:path';
import type { MediaStore, StoredFile } from '../../adapters/media-store';
import { notFound, RequestError } from '../support/request-error';

/** A file as the database knows it. Only a PDF stored by release 0.2.0 or earlier has no hash. */
export interface KnownFile {
  path: string;
  sha256: string | null;
}

export type FileFault = 'missing' | 'damaged';

/** The media store, or the media of a backup. */
export type FileSource = Pick<MediaStore, 'open'>;

const PDF_END_BYTES = 32;

/** A sheet's file or a document scan is named after its hash. */
export const libraryFile = (path: string): KnownFile => ({ path, sha256: basename(path, extname(path)) });

/** Reads the whole file, a piece at a time. A store that cannot be read throws: that says nothing about the file. */
export async function faultOf(
  source: FileSource,
  { path, sha256 }: KnownFile,
): Promise<FileFault | undefined> {
  const file = await source.open(path);
  if (!file) return 'missing';
  const hash = createHash('sha256');
  let end = Buffer.alloc(0);
  for await (const chunk of file.stream as AsyncIterable<Buffer>) {
    hash.update(chunk);
    end = Buffer.concat([end, chunk.subarray(-PDF_END_BYTES)]).subarray(-PDF_END_BYTES);
  }
  const intact = sha256 ? hash.digest('hex') === sha256 : end.includes('%%EOF');
  return intact ? undefined : 'damaged';
}

export const fileLost = () => new RequestError(404, 'fileLost');

/** Opens a file that has just been verified. Reading it twice spares holding it in memory for a slow reader. */
export async function openVerified(media: FileSource, path: string): Promise<StoredFile> {
  const file = await media.open(path);
  if (!file) throw fileLost();
  return file;
}

export async function openLibraryFile(media: FileSource, path: string): Promise<StoredFile> {
  const fault = await faultOf(media, libraryFile(path));
  // Nothing here tells whether an absent one ever existed.
  if (fault) throw fault === 'missing' ? notFound() : fileLost();
  return openVerified(media, path);
}
