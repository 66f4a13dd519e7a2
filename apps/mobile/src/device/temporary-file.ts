import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileContent } from './file-content';

export interface TemporaryFile {
  uri: string;
  discard: () => void;
}

/** Gives bytes an address that viewers and the share sheet can open. */
export function createTemporaryFile({ bytes }: FileContent, name = 'file'): TemporaryFile {
  const folder = new Directory(Paths.cache, 'temporary', randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.write(bytes);
  return {
    uri: file.uri,
    discard: () => {
      if (folder.exists) folder.delete();
    },
  };
}

export function readUri(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Removes what the camera, a picker or the image manipulator left in the cache folder. */
export function discardUri(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
