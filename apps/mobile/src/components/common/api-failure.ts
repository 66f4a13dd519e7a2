import { ApiError, UnreadableReply, wentUnanswered, type Translate } from '@loadgate/shared';

export const isUnreachable = wentUnanswered;

/** What went wrong, in words for the user. The server words its own errors. */
export function errorMessage(t: Translate, error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof UnreadableReply) return t('errors.appOutdated');
  return t(isUnreachable(error) ? 'ui.offline.message' : 'ui.error.message');
}
