import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

/** In place of the app, while its storage cannot be read. Starting empty would hide unsent work. */
export function StorageFailure() {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="storage-failure"
      icon="database-alert-outline"
      tone="nok"
      title={t('sync.unreadable.title')}
      message={t('sync.unreadable.message')}
    />
  );
}
