import { LIMITS, type Translate } from '@loadgate/shared';
import { FileTooLargeError, pickDocument } from '../../device/pick-file';
import { errorMessage } from '../common';

/** Any file may be chosen: systems disagree on a CSV's type, and the server judges by content. */
export const pickTable = () => pickDocument(['*/*']);

export const tableErrorMessage = (t: Translate, error: unknown) =>
  error instanceof FileTooLargeError
    ? t('errors.tableTooLarge', { limit: LIMITS.fileBytes / 2 ** 20 })
    : errorMessage(t, error);
