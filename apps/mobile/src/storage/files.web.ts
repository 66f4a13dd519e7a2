import type { FileStore } from '@loadgate/offline';
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

const store = createStore('loadgate-files', 'values');
/** `0` is the character after `/`. */
const within = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error('No such file');
  return blob;
}

export const files: FileStore = {
  write: (path, { bytes, mimeType }) =>
    set(path, new Blob([new Uint8Array(bytes)], { type: mimeType }), store),

  async read(path) {
    const blob = await blobAt(path);
    return { bytes: new Uint8Array(await blob.arrayBuffer()), mimeType: blob.type };
  },

  size: async (path) => (await get<Blob>(path, store))?.size ?? null,
  forUpload: blobAt,

  async list(folder) {
    const keys = await store('readonly', (values) => promisifyRequest(values.getAllKeys(within(folder))));
    return keys
      .filter((key) => typeof key === 'string')
      .filter((path) => !path.includes('/', folder.length + 1));
  },

  remove: (path) => del(path, store),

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

export async function freeBytes(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}
