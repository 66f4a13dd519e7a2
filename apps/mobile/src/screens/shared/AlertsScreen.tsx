import { MANAGERS } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertList } from '../../components/alerts/AlertList';
import { ChipGroup, EmptyState, QueryState, Screen } from '../../components/common';
import { usePagedList } from '../../hooks/usePagedList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { device, useUser } from '../../stores';

export function AlertsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  // A manager works through what is open; for the others it is news, acknowledged or not.
  const [shown, setShown] = useState<'open' | 'all'>(MANAGERS.includes(role) ? 'open' : 'all');
  const { query, paging } = usePagedList(['alerts', shown], (cursor, signal) =>
    device()
      .api()
      .alerts.list({ query: { cursor, open: shown === 'open' || undefined }, signal }),
  );
  useRefetchOnFocus('alerts');
  const filters = [
    { value: 'open', label: t('alerts.waiting') },
    { value: 'all', label: t('ui.all') },
  ] as const;
  return (
    <Screen
      testID="alerts-screen"
      title={t('nav.Alerts')}
      scroll={false}
      width="list"
      toolbar={
        <ChipGroup
          options={filters}
          value={shown}
          onChange={setShown}
          label={t('actions.status.label')}
          testID="alert-filter"
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={(alerts) => alerts.length === 0}
        empty={
          <EmptyState
            icon="bell-check-outline"
            title={t(`alerts.empty.${shown}`)}
            message={t('alerts.empty.message')}
          />
        }
      >
        {(alerts) => <AlertList alerts={alerts} paging={paging} />}
      </QueryState>
    </Screen>
  );
}
