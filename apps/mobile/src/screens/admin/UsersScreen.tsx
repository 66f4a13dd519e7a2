import type { User } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UserSheet } from '../../components/admin/UserSheet';
import {
  Badge,
  DataList,
  EmptyState,
  QueryState,
  Row,
  Screen,
  SearchField,
  Text,
  type Column,
} from '../../components/common';
import { usePagedList } from '../../hooks/usePagedList';
import { useSearchText } from '../../hooks/useSearchText';
import { device, useSession } from '../../stores';

export function UsersScreen() {
  const { t } = useTranslation();
  const branches = useSession((session) => session.branches);
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<{ user?: User }>();
  const search = useSearchText(typed.trim()) || undefined;
  const { query, paging } = usePagedList(['users', search], (cursor, signal) =>
    device().api().users.list({ query: { search, cursor }, signal }),
  );

  const badges = ({ role, active }: User) => (
    <Row wrap gap="xs">
      <Badge tone="primary" label={t(`roles.${role}.name`)} />
      {!active && <Badge icon="cancel" label={t('admin.user.disabled')} />}
    </Row>
  );
  const branchNames = ({ role, branchIds }: User) =>
    role === 'admin'
      ? t('kpis.allBranches')
      : branches
          .filter(({ id }) => branchIds.includes(id))
          .map(({ name }) => name)
          .join(', ') || '—';
  const columns: Column<User>[] = [
    { key: 'name', title: t('admin.name'), render: (user) => user.displayName },
    { key: 'email', title: t('signIn.email'), flex: 1.4, render: (user) => user.email },
    { key: 'role', title: t('admin.user.role'), render: badges },
    { key: 'branches', title: t('nav.Branches'), render: branchNames },
  ];

  return (
    <Screen
      testID="users-screen"
      title={t('nav.Users')}
      scroll={false}
      width="list"
      actions={[
        { icon: 'plus', label: t('admin.user.add'), onPress: () => setEditing({}), testID: 'add-user' },
      ]}
      toolbar={
        <SearchField
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          placeholder={t('admin.user.search')}
          testID="user-search"
        />
      }
    >
      <QueryState query={query}>
        {(users) => (
          <DataList
            {...paging}
            testID="users"
            items={users}
            keyOf={(user) => user.id}
            columns={columns}
            onPress={(user) => setEditing({ user })}
            empty={<EmptyState icon="magnify" title={t('ui.noMatch')} />}
            renderCard={(user) => (
              <>
                <Text variant="cardTitle">{user.displayName}</Text>
                <Text color="muted">{user.email}</Text>
                {badges(user)}
              </>
            )}
          />
        )}
      </QueryState>
      {editing && <UserSheet user={editing.user} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
