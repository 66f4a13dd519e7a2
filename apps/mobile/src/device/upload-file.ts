import type { UploadFile } from '@loadgate/shared';

import type { NamedFile } from './file-content';
import { createTemporaryFile } from './temporary-file';

/** React Native sends a form's files from disk, so the bytes are put there for as long as `send` takes. */
export async function withUploadFile<Reply>(
  file: NamedFile,
  send: (part: UploadFile) => Promise<Reply>,
): Promise<Reply> {
  const { uri, discard } = createTemporaryFile(file);
  try {
    return await send({ uri, name: file.name, type: file.mimeType });
  } finally {
    discard();
  }
}
