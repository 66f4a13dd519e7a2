import type { Branch } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchSheet, zoneLabel } from '../../components/admin/BranchSheet';
import { DataList, EmptyState, QueryState, Screen, Text } from '../../components/common';
import { usePagedList } from '../../hooks/usePagedList';
import { device } from '../../stores';

export function BranchesScreen() {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ branch?: Branch }>();
  const { query, paging } = usePagedList(['branches'], (cursor, signal) =>
    device().api().branches.list({ query: { cursor }, signal }),
  );
  const add = { icon: 'plus', label: t('admin.branch.add'), onPress: () => setEditing({}) } as const;
  return (
    <Screen
      testID="branches-screen"
      title={t('nav.Branches')}
      scroll={false}
      width="list"
      actions={[{ ...add, testID: 'add-branch' }]}
    >
      <QueryState query={query}>
        {(branches) => (
          <DataList
            {...paging}
            testID="branches"
            items={branches}
            keyOf={(branch) => branch.id}
            onPress={(branch) => setEditing({ branch })}
            columns={[
              { key: 'name', title: t('admin.name'), render: (branch) => branch.name },
              {
                key: 'timezone',
                title: t('admin.branch.timezone'),
                render: (branch) => zoneLabel(branch.timezone),
              },
            ]}
            empty={<EmptyState icon="office-building-outline" title={t('admin.branch.empty')} action={add} />}
            renderCard={(branch) => (
              <>
                <Text variant="cardTitle">{branch.name}</Text>
                <Text color="muted">{zoneLabel(branch.timezone)}</Text>
              </>
            )}
          />
        )}
      </QueryState>
      {editing && <BranchSheet branch={editing.branch} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
