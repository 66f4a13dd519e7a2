import type { FileReply } from '@loadgate/shared';
import type { FileStore } from '../platform';
import { SaveError } from './save-error';

/** On a full disk a write can seem to succeed and leave a short file, so its size is read back. */
export async function writeWholeFile(files: FileStore, path: string, content: FileReply): Promise<void> {
  try {
    await files.write(path, content);
    if ((await files.size(path)) !== content.bytes.length) throw new Error('The file is incomplete');
  } catch (cause) {
    await files.remove(path).catch(() => undefined);
    throw new SaveError('storage', cause);
  }
}
