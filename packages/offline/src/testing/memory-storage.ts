import type { FileStore, RecordStore } from '../platform';

/** Android fails to read a row larger than this. */
const ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export interface Access {
  store: 'records' | 'secrets' | 'files';
  kind: 'read' | 'write' | 'remove';
  key: string;
}

export type Disk = ReturnType<typeof createDisk>;

/** What survives a restart. */
export const createDisk = () => ({
  records: new Map<string, string>(),
  secrets: new Map<string, string>(),
  files: new Map<string, { bytes: Uint8Array; mimeType: string }>(),
  /** Records fail to write, and files seem to but are left empty. */
  full: false,
  /** Runs before each access, and may throw. */
  onAccess: undefined as ((access: Access) => void) | undefined,
});

/** `guard` runs around each access. It throws once the app that holds these stores has been killed. */
export function storesOn(disk: Disk, guard: () => void) {
  async function access<T>(
    store: Access['store'],
    kind: Access['kind'],
    key: string,
    work: () => T,
  ): Promise<T> {
    await Promise.resolve();
    guard();
    disk.onAccess?.({ store, kind, key });
    guard();
    return work();
  }

  const keyValues = (store: 'records' | 'secrets'): RecordStore => ({
    keys: () => access(store, 'read', '', () => [...disk[store].keys()]),
    remove: (key) => access(store, 'remove', key, () => void disk[store].delete(key)),
    get: (key) =>
      access(store, 'read', key, () => {
        const value = disk[store].get(key) ?? null;
        const mayBeTooBig = value !== null && value.length > ROW_LIMIT_BYTES / 3;
        if (mayBeTooBig && new TextEncoder().encode(value).length > ROW_LIMIT_BYTES)
          throw new Error('Row too big');
        return value;
      }),
    set: (key, value) =>
      access(store, 'write', key, () => {
        if (disk.full) throw new Error('The disk is full');
        disk[store].set(key, value);
      }),
  });

  const under = (folder: string) => [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));
  const read = (path: string) =>
    access('files', 'read', path, () => {
      const file = disk.files.get(path);
      if (!file) throw new Error('No such file');
      return file;
    });

  const files: FileStore = {
    read,
    write: (path, { bytes, mimeType }) =>
      access(
        'files',
        'write',
        path,
        () => void disk.files.set(path, { bytes: disk.full ? new Uint8Array() : bytes, mimeType }),
      ),
    size: (path) => access('files', 'read', path, () => disk.files.get(path)?.bytes.length ?? null),
    forUpload: (path) => read(path).then(({ bytes, mimeType }) => new Blob([bytes], { type: mimeType })),
    list: (folder) =>
      access('files', 'read', folder, () =>
        under(folder).filter((path) => !path.includes('/', folder.length + 1)),
      ),
    remove: (path) => access('files', 'remove', path, () => void disk.files.delete(path)),
    removeFolder: (folder) =>
      access('files', 'remove', folder, () => under(folder).forEach((path) => disk.files.delete(path))),
  };

  return { records: keyValues('records'), secrets: keyValues('secrets'), files };
}
