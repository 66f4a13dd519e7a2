import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useApi } from '../../../stores';
import { Badge, EmptyState, ListRow, PageSheet, QueryState } from '../../common';
import { useSaverState } from '../editor/editor-context';
import { TEMPLATES_KEY } from '../template-queries';
import { LongList } from '../../common/LongList';
import { VersionSheet } from './VersionSheet';

export function VersionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const { id, revision, archived } = useSaverState(({ base }) => base);
  const [opened, setOpened] = useState<number>();
  const versions = useQuery({
    queryKey: [...TEMPLATES_KEY, 'versions', id, revision],
    queryFn: () => api.templateLibrary.versions({ params: { id } }),
  });
  if (opened) return <VersionSheet id={id} version={opened} onClose={() => setOpened(undefined)} />;

  return (
    <PageSheet visible title={t('templates.versions.title')} onClose={onClose}>
      <QueryState
        query={versions}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="history"
            title={t('templates.versions.none')}
            message={t('templates.versions.kept')}
          />
        }
      >
        {({ items }) => (
          <LongList
            items={items}
            render={({ version, publishedAt, publishedBy, pointCount }) => (
              <ListRow
                title={t('templates.version', { version })}
                subtitle={[
                  format.dateTime(publishedAt),
                  publishedBy,
                  t('templates.pointCount', { count: pointCount }),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={
                  version === items[0]?.version && !archived ? (
                    <Badge tone="ok" label={t('templates.versions.inUse')} />
                  ) : undefined
                }
                onPress={() => setOpened(version)}
                testID={`version-${version}`}
              />
            )}
          />
        )}
      </QueryState>
    </PageSheet>
  );
}
