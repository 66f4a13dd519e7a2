import { ApiError } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, isUnreachable } from './api-failure';
import { EmptyState, LoadingState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        testID="error-state"
        icon="file-search-outline"
        title={t('ui.absent.title')}
        message={t('ui.absent.message')}
      />
    );
  }
  const offline = isUnreachable(error);
  return (
    <EmptyState
      testID={offline ? 'offline-state' : 'error-state'}
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'neutral' : 'nok'}
      title={t(offline ? 'ui.offline.title' : 'ui.error.title')}
      message={errorMessage(t, error)}
      action={onRetry && { label: t('ui.retry'), icon: 'refresh', onPress: onRetry, testID: 'retry' }}
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none. Data that it already has outlives a failed refresh. */
export function QueryState<Data>({ query, isEmpty, empty, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}
