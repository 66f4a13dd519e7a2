import type { FileContent } from '../../device/file-content';
import { createTemporaryFile, type TemporaryFile } from '../../device/temporary-file';

/** Where a file comes from. `key` names the content: the file is loaded again when it changes. */
export type MediaSource = { key: string; load: () => Promise<FileContent> };

export function mediaKey(source: MediaSource): string {
  return source.key;
}

export async function readMedia(source: MediaSource): Promise<Uint8Array> {
  return (await source.load()).bytes;
}

export async function openMediaUri(source: MediaSource): Promise<TemporaryFile> {
  return createTemporaryFile(await source.load());
}
