import type { FileStore } from '@loadgate/offline';

import { Directory, File, Paths } from 'expo-file-system';

const MIME_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.pdf': 'application/pdf',
};

// Under documents, since the system may empty the cache folder. Looked up on each use: iOS moves it in an update.
const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);
const mimeTypeOf = (file: File) => MIME_TYPES[file.extension] ?? 'application/octet-stream';

/** These calls are synchronous, and their callers expect a failure as a rejection. */
const later = <T>(work: () => T) => Promise.resolve().then(work);

function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const files: FileStore = {
  write: (path, { bytes }) =>
    later(() => {
      const file = fileAt(path);
      // One name will do, since nothing else runs until this function returns.
      const unfinished = fileAt('unfinished');
      try {
        unfinished.write(bytes);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        unfinished.moveSync(file);
      } catch (error) {
        removeIfThere(unfinished);
        throw error;
      }
    }),

  async read(path) {
    const file = fileAt(path);
    return { bytes: await file.bytes(), mimeType: mimeTypeOf(file) };
  },

  size: (path) =>
    later(() => {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    }),

  forUpload: (path) =>
    later(() => {
      const file = fileAt(path);
      return { uri: file.uri, name: file.name, type: mimeTypeOf(file) };
    }),

  list: (path) =>
    later(() => {
      const folder = folderAt(path);
      const entries = folder.exists ? folder.list() : [];
      return entries.filter((entry) => entry instanceof File).map(({ name }) => `${path}/${name}`);
    }),

  remove: (path) => later(() => removeIfThere(fileAt(path))),
  removeFolder: (path) => later(() => removeIfThere(folderAt(path))),
};

/** An address that an image can be shown from, until it is released. */
export const openFileUri = (path: string) =>
  later(() => ({ uri: fileAt(path).uri, release: (): void => undefined }));

export const freeBytes = (): Promise<number> => later(() => Paths.availableDiskSpace);
