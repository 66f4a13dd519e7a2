import { needsManager } from '@loadgate/offline';
import { tabletCode } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, EmptyState, ListRow, RowGroup, Screen, Section, Stack, Text } from '../../components/common';
import { whoCanSendText } from '../../components/sync/sync-wording';
import { SyncOverview } from '../../components/sync/SyncOverview';
import { UploadCard } from '../../components/sync/UploadCard';
import { device, usePendingCount, useQueue } from '../../stores';
import { space } from '../../theme';

/** Only how much and whose: what is in it is for its author and their managers. */
function OthersWork() {
  const { t } = useTranslation();
  const others = useQueue((queue) => queue.others);
  if (others.length === 0) return null;
  return (
    <Section title={t('sync.others')} testID="others-work">
      <RowGroup>
        {others.map(({ authorId, count, ...work }) => (
          <ListRow
            key={authorId}
            icon={needsManager(work.state) ? 'account-off-outline' : 'account-outline'}
            tone={needsManager(work.state) ? 'warning' : 'primary'}
            title={work.authorName}
            subtitle={t('sync.count', { count })}
          >
            {needsManager(work.state) && <Text variant="meta">{whoCanSendText(t, work)}</Text>}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function TabletName() {
  const { t } = useTranslation();
  const id = device().passes.tabletId();
  return (
    id && (
      <Text variant="meta" color="muted">
        {t('tablets.thisOne', { code: tabletCode(id) })}
      </Text>
    )
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const waiting = useQueue((queue) => queue.waiting);
  const pending = usePendingCount();
  const [syncing, setSyncing] = useState(false);

  async function syncNow() {
    setSyncing(true);
    await Promise.all([device().queue.retryAll(), device().sync()]);
    setSyncing(false);
  }

  return (
    <Screen
      testID="sync-screen"
      title={t('sync.title')}
      subtitle={pending > 0 ? t('sync.count', { count: pending }) : undefined}
      scroll={false}
      footer={
        <Button
          grow
          testID="sync-now"
          icon="sync"
          label={t('sync.now')}
          loading={syncing}
          onPress={() => void syncNow()}
        />
      }
    >
      <FlatList
        data={waiting}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UploadCard item={item} />}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Stack gap="lg">
            <SyncOverview />
            <TabletName />
            <OthersWork />
            {waiting.length > 0 && (
              <Text variant="section" role="heading" aria-level={2}>
                {t('sync.waitingTitle')}
              </Text>
            )}
            {pending === 0 && (
              <EmptyState
                icon="check-all"
                tone="ok"
                title={t('sync.allSent')}
                message={t('sync.allSentNote')}
              />
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg } });
