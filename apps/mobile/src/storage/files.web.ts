import type { FileStore } from '@loadgate/offline';
import { createStore, delMany, get, getMany, promisifyRequest, setMany } from 'idb-keyval';

const store = createStore('loadgate-files', 'values');
/** The keys under a folder. The range ends at `0`, the character that sorts after `/`. */
const within = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

/**
 * A file is two values: its size and type under its path, and its bytes under this key, so that checking a size loads no
 * photo. A Blob would do both, but Safari refuses to store one in a private window.
 */
const bytesKey = (path: string) => `${path}/bytes`;
type Description = Pick<Blob, 'size' | 'type'>;

async function blobAt(path: string): Promise<Blob> {
  const [file, bytes] = await getMany<Description | ArrayBuffer | undefined>([path, bytesKey(path)], store);
  // As releases up to 0.2.0 stored it.
  if (file instanceof Blob) return file;
  if (!file || !('type' in file) || !(bytes instanceof ArrayBuffer)) throw new Error('No such file');
  return new Blob([bytes], { type: file.type });
}

export const files: FileStore = {
  write: (path, { bytes, mimeType }) =>
    setMany(
      [
        [path, { size: bytes.length, type: mimeType } satisfies Description],
        // A copy, since `bytes` may be a view of a larger buffer.
        [bytesKey(path), new Uint8Array(bytes).buffer],
      ],
      store,
    ),

  async read(path) {
    const blob = await blobAt(path);
    return { bytes: new Uint8Array(await blob.arrayBuffer()), mimeType: blob.type };
  },

  size: async (path) => (await get<Description>(path, store))?.size ?? null,
  forUpload: blobAt,

  async list(folder) {
    const keys = await store('readonly', (values) => promisifyRequest(values.getAllKeys(within(folder))));
    return keys
      .filter((key) => typeof key === 'string')
      .filter((path) => !path.includes('/', folder.length + 1));
  },

  remove: (path) => delMany([path, bytesKey(path)], store),

  removeFolder: (folder) =>
    store('readwrite', (values) => {
      values.delete(within(folder));
      return promisifyRequest(values.transaction);
    }),
};

/** An address that an image can be shown from, until it is released. */
export async function openFileUri(path: string) {
  const uri = URL.createObjectURL(await blobAt(path));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

/** Fails where the browser has no `navigator.storage`, and the Sync screen then shows no figure. */
export async function freeBytes(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}
