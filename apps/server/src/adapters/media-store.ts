import type { Readable } from 'node:stream';

export interface StoredFile {
  size: number;
  stream: Readable;
}

/** Photos, signatures, sheet media and PDFs, by path. */
export interface MediaStore {
  /** Stores the whole file or nothing, and resolves only once it would survive a power cut. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  open(path: string): Promise<StoredFile | undefined>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  list(): AsyncIterable<string>;
  /** Says that the store should not be empty, so that a disk that is not mounted takes no writes. */
  expectFiles?(): void;
}

/** Segments of letters, digits, dashes, underscores and inner dots: nothing that could leave the store. */
export const isMediaPath = (path: string) => path.length <= 240 && /^\w[\w.-]*(\/\w[\w.-]*)*$/.test(path);

export async function readMedia(store: MediaStore, path: string): Promise<Buffer | undefined> {
  const file = await store.open(path);
  return file && Buffer.concat(await file.stream.toArray());
}
