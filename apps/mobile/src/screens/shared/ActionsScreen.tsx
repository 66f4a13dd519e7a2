import { ACTION_STATUSES, type CorrectiveAction } from '@loadgate/shared';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { actionTitle } from '../../components/actions/action-title';
import { ActionStatusBadge } from '../../components/actions/ActionStatusBadge';
import {
  ChipGroup,
  DataList,
  EmptyState,
  QueryState,
  Screen,
  Text,
  type Column,
} from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { useReader } from '../../hooks/useReader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { TabParams } from '../../navigation/types';
import { device } from '../../stores';

const VIEWS = ['unfinished', 'overdue', ...ACTION_STATUSES, 'all'] as const;

export function ActionsScreen() {
  const { t } = useTranslation();
  const reader = useReader();
  const format = useFormat();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Actions'>>();
  const view = VIEWS.find((name) => name === params?.view) ?? 'unfinished';
  const filter =
    view === 'all' ? {} : view === 'overdue' || view === 'unfinished' ? { [view]: true } : { status: view };
  const { query, paging } = usePagedList(['actions', 'list', view], (cursor, signal) =>
    device()
      .api()
      .actions.list({ query: { ...filter, cursor }, signal }),
  );
  useRefetchOnFocus('actions');

  const views = [
    { value: 'unfinished', label: t('actions.unfinished') } as const,
    { value: 'overdue', label: t('actions.overdue') } as const,
    ...ACTION_STATUSES.map((value) => ({ value, label: t(`actions.status.${value}`) })),
    { value: 'all', label: t('ui.all') } as const,
  ];
  const owner = (action: CorrectiveAction) => action.ownerName ?? t('actions.noOwner');
  const columns: Column<CorrectiveAction>[] = [
    { key: 'title', title: t('actions.action'), flex: 2.4, render: (action) => actionTitle(action, reader) },
    {
      key: 'plate',
      title: t('holder.vehicle'),
      flex: 1.4,
      render: ({ plate, carrierName }) => (
        <>
          <Text>{plate}</Text>
          <Text variant="meta" color="muted">
            {carrierName}
          </Text>
        </>
      ),
    },
    { key: 'kind', title: t('actions.kind.label'), render: ({ kind }) => t(`actions.kind.${kind}`) },
    { key: 'owner', title: t('actions.owner'), flex: 1.2, render: owner },
    {
      key: 'due',
      title: t('actions.dueDate'),
      render: ({ dueDate }) => (dueDate ? format.day(dueDate) : '—'),
    },
    {
      key: 'status',
      title: t('actions.status.label'),
      flex: 1.2,
      render: (action) => <ActionStatusBadge action={action} />,
    },
  ];

  return (
    <Screen
      testID="actions-screen"
      title={t('actions.title')}
      scroll={false}
      width="list"
      toolbar={
        <ChipGroup
          scroll
          label={t('actions.status.label')}
          options={views}
          value={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Actions', params: { view: next } })}
          testID="action-filter"
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={(actions) => actions.length === 0}
        empty={
          <EmptyState
            icon="wrench-outline"
            title={t('actions.empty.title')}
            message={t('actions.empty.message')}
          />
        }
      >
        {(actions) => (
          <DataList
            {...paging}
            testID="actions"
            items={actions}
            keyOf={(action) => action.id}
            columns={columns}
            onPress={({ id }) => navigation.navigate('Action', { id })}
            renderCard={(action) => (
              <>
                <Text variant="cardTitle" numberOfLines={3}>
                  {actionTitle(action, reader)}
                </Text>
                <Text>{`${action.plate} · ${action.carrierName}`}</Text>
                <Text variant="meta" color="muted">
                  {[
                    t(`actions.kind.${action.kind}`),
                    owner(action),
                    action.dueDate && t('actions.dueOn', { date: format.day(action.dueDate) }),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
                <ActionStatusBadge action={action} />
              </>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
