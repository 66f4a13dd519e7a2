import { useTranslation } from 'react-i18next';
import { useSession } from '../../stores';
import { EmptyState } from '../common';

/** In place of the app, while its storage cannot be read. Starting empty would hide unsent work. */
export function StorageFailure() {
  const { t } = useTranslation();
  const storeIsNewer = useSession((session) => session.storeIsNewer);
  if (storeIsNewer)
    return (
      <EmptyState
        testID="newer-store"
        icon="update"
        tone="warning"
        title={t('sync.update.title')}
        message={t('sync.update.newerStore')}
      />
    );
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
