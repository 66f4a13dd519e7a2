import { sheetFilePath } from '@loadgate/offline';

import type { FileContent, TemporaryFile } from '../../device/file-content';
import { createTemporaryFile } from '../../device/temporary-file';
import { openFileUri } from '../../storage/files';
import { device } from '../../stores';

export type MediaSource =
  /** A path in this device's file store. */
  | { file: string }
  /** A path for `GET /media`. A sheet's file that has been downloaded is read from the device. */
  | { media: string }
  /** Anything else. `key` names the content: it is loaded again when that changes. */
  | { key: string; load: () => Promise<FileContent> };

export function mediaKey(source: MediaSource): string {
  if ('file' in source) return `file:${source.file}`;
  return 'media' in source ? `media:${source.media}` : source.key;
}

function resolve(source: MediaSource): Exclude<MediaSource, { media: string }> {
  if (!('media' in source)) return source;
  const file = sheetFilePath(source.media);
  if (device().sheetFiles.getState().held.has(file)) return { file };
  // Through the API client, so that the token travels in a header and never in an address.
  return {
    key: source.media,
    load: () =>
      device()
        .api()
        .media.get({ params: { '*': source.media } }),
  };
}

export async function readMedia(source: MediaSource): Promise<Uint8Array> {
  const found = resolve(source);
  return (await ('file' in found ? device().files.read(found.file) : found.load())).bytes;
}

export async function openMediaUri(source: MediaSource): Promise<TemporaryFile> {
  const found = resolve(source);
  if ('load' in found) return createTemporaryFile(await found.load());
  const { uri, release } = await openFileUri(found.file);
  return { uri, discard: release };
}
