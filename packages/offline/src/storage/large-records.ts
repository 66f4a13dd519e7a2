import type { Platform, RecordStore } from '../platform';
import { writeWholeFile } from './whole-file';

/** Android cannot read back a row over 2 MB, and a character takes up to three bytes. */
const LONGEST_ROW = 600_000;
/** Marks a row that holds a file's path. No JSON text starts with it. */
const IN_FILE = '@';

const folderOf = (key: string) => `records/${key}`;

/** A record store without a size limit: a long value goes to a file, and its row points there. */
export function withLargeRecords({ records, files, newId }: Platform): RecordStore {
  return {
    keys: () => records.keys(),

    async get(key) {
      const row = await records.get(key);
      if (!row?.startsWith(IN_FILE)) return row;
      return new TextDecoder().decode((await files.read(row.slice(IN_FILE.length))).bytes);
    },

    async set(key, value) {
      if (value.length <= LONGEST_ROW) return records.set(key, value);
      // A power cut can undo the write of the row, so the file that it points to now is kept until the next write.
      const row = await records.get(key);
      const stale = (await files.list(folderOf(key))).filter((path) => IN_FILE + path !== row);
      const path = `${folderOf(key)}/${newId()}.json`;
      await writeWholeFile(files, path, {
        bytes: new TextEncoder().encode(value),
        mimeType: 'application/json',
      });
      await records.set(key, IN_FILE + path);
      await Promise.allSettled(stale.map((copy) => files.remove(copy)));
    },

    async remove(key) {
      await records.remove(key);
      await files.removeFolder(folderOf(key));
    },
  };
}
