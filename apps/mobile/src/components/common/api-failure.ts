import type { TFunction } from 'i18next';

export const isUnreachable = (error: unknown) =>
  error instanceof Error && !('status' in error && error.status);

/** What went wrong, in words for the user. */
export function errorMessage(t: TFunction, error: unknown): string {
  if (isUnreachable(error)) return t('ui.offline.message');
  return error instanceof Error ? error.message : t('ui.error.message');
}

export function serverFieldErrors(_error: unknown): Record<string, string> {
  return {};
}
