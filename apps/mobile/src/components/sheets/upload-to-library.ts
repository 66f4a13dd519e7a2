import { LIMITS, type Translate } from '@loadgate/shared';
import type { NamedFile } from '../../device/file-content';
import { FileTooLargeError } from '../../device/pick-file';
import { withUploadFile } from '../../device/upload-file';
import { device } from '../../stores';
import { errorMessage } from '../common';

export const PDF_TYPES = ['application/pdf'];
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Stores a sheet's image or PDF, or a document's scan. */
export const uploadToLibrary = (file: NamedFile, onProgress: (fraction: number) => void) =>
  withUploadFile(file, (part) =>
    device()
      .api()
      .library.upload({ files: { file: part }, onProgress }),
  );

export const uploadErrorMessage = (t: Translate, error: unknown) =>
  error instanceof FileTooLargeError
    ? t('errors.fileTooLarge', { megabytes: LIMITS.fileBytes / 2 ** 20 })
    : errorMessage(t, error);
