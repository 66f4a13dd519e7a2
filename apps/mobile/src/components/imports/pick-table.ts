import { LIMITS, type Translate, type UploadFile } from '@loadgate/shared';
import { Platform } from 'react-native';
import type { NamedFile } from '../../device/file-content';
import { FileTooLargeError, pickDocument } from '../../device/pick-file';
import { createTemporaryFile } from '../../device/temporary-file';
import { errorMessage } from '../common';

/** Any file may be chosen: systems disagree on a CSV's type, and the server judges by content. */
export const pickTable = () => pickDocument(['*/*']);

/** Sends a picked file. A device's network layer reads it from disk, since its Blob cannot be made from bytes. */
export async function withUpload<Result>(
  file: NamedFile,
  send: (upload: UploadFile) => Promise<Result>,
): Promise<Result> {
  if (Platform.OS === 'web') return send(new Blob([new Uint8Array(file.bytes)]));
  const { uri, discard } = createTemporaryFile(file);
  return send({ uri, name: 'table', type: 'application/octet-stream' }).finally(discard);
}

export const tableErrorMessage = (t: Translate, error: unknown) =>
  error instanceof FileTooLargeError
    ? t('errors.tableTooLarge', { limit: LIMITS.fileBytes / 2 ** 20 })
    : errorMessage(t, error);
