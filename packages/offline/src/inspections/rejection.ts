import { ApiError } from '@loadgate/shared';
import type { Rejection } from './stored-inspection';

export class LostFileError extends Error {
  override readonly name = 'LostFileError';
}

/** Null where trying again might help. */
export function rejectionOf(error: unknown): Rejection | null {
  if (error instanceof LostFileError) return { code: 'fileLost', message: '' };
  // An expired session, a timeout and a rate limit are not faults of the inspection.
  const isFinal = error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
  return isFinal
    ? { code: error.code, message: [...new Set([error.message, ...Object.values(error.fields)])].join('\n') }
    : null;
}
