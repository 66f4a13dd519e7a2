import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileContent, TemporaryFile } from './file-content';

// Android throws on a bracket in a file's address, and neither system takes a name over 255 bytes.
const safeName = (name: string) =>
  name.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '-').replace(/^(.{50}).+(\.\w+)$/u, '$1$2');

/** Gives bytes an address that viewers and the share sheet can open. */
export function createTemporaryFile({ bytes }: FileContent, name = 'file'): TemporaryFile {
  const folder = new Directory(Paths.cache, 'temporary', randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, safeName(name));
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
