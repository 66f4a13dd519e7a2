import { ApiError, NetworkError, type Translate } from '@loadgate/shared';

export const isUnreachable = (error: unknown) => error instanceof NetworkError;

/** What went wrong, in words for the user. The server words its own refusals. */
export function errorMessage(t: Translate, error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return t(isUnreachable(error) ? 'ui.offline.message' : 'ui.error.message');
}
