import { countReadySheets, DAY_MS } from '@loadgate/offline';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { freeBytes } from '../../storage/files';
import {
  device,
  useClock,
  useMasterData,
  useOnline,
  useQueue,
  useServerUnreachable,
  useSyncFailing,
  useToday,
} from '../../stores';
import { Callout, ListRow, RowGroup, Stack } from '../common';
import { agoText, sizeText } from './sync-wording';
import { UpdateNotice } from './UpdateNotice';

const LOW_STORAGE_BYTES = 300e6;
const MINUTE_MS = 60_000;
const thisMinute = () => Math.floor(device().now() / MINUTE_MS) * MINUTE_MS;

function ClockWarning() {
  const { t } = useTranslation();
  const format = useFormat();
  const day = format.day(useToday());
  const time = useClock(() => format.dateTime(device().deviceTime()));
  return (
    <Callout
      testID="clock-warning"
      tone="warning"
      icon="clock-alert-outline"
      title={t('sync.clock.title')}
      message={t('sync.clock.message', { time, day })}
    />
  );
}

/** Shows whether the device has what it needs to work offline. */
export function SyncOverview() {
  const { t, i18n } = useTranslation();
  const online = useOnline();
  const unreachable = useServerUnreachable();
  const failing = useSyncFailing();
  const now = useClock(thisMinute);
  const clockWrong = useClock(device().isClockWrong);
  const { syncedAt, sheets } = useMasterData();
  const held = useStore(device().sheetFiles, (files) => files.held);
  const oldest = useQueue(({ oldestQueuedAt }) => oldestQueuedAt);
  const unreadable = useQueue((queue) => queue.unreadable > 0);
  const draftsUnreadable = useStore(device().drafts.stored.store, (drafts) => drafts.unreadable.length > 0);
  const { data: free } = useQuery({
    queryKey: ['free-storage'],
    queryFn: freeBytes,
    networkMode: 'always',
    staleTime: 0,
  });

  const { ready, total } = countReadySheets(sheets.all, held);
  const isOld = syncedAt !== null && now - syncedAt > DAY_MS;
  const isLow = free !== undefined && free < LOW_STORAGE_BYTES;
  return (
    <Stack>
      {(unreadable || draftsUnreadable) && (
        <Callout tone="nok" title={t('sync.unreadable.title')} message={t('sync.unreadable.message')} />
      )}
      {failing && (
        <Callout
          testID="sync-failing"
          tone="nok"
          title={t('sync.failing.title')}
          message={t('sync.failing.message')}
        />
      )}
      <UpdateNotice />
      {clockWrong && <ClockWarning />}
      {isLow && (
        <Callout
          testID="storage-warning"
          tone="warning"
          title={t('sync.storage.lowTitle')}
          message={t('sync.storage.lowMessage')}
        />
      )}
      {isOld && (
        <Callout
          testID="old-data-warning"
          tone="warning"
          title={t('sync.master.oldTitle')}
          message={t('sync.master.oldMessage')}
        />
      )}
      <RowGroup>
        <ListRow
          testID="sync-connection"
          icon={online ? 'cloud-check-outline' : 'cloud-off-outline'}
          tone={online ? 'ok' : 'warning'}
          title={t(online ? 'sync.online' : unreachable ? 'sync.unreachable' : 'sync.offline')}
          subtitle={online ? undefined : t('sync.offlineNote')}
        />
        <ListRow
          testID="master-age"
          icon="database-outline"
          tone={isOld || failing ? 'warning' : 'primary'}
          title={t('sync.master.label')}
          subtitle={
            syncedAt === null
              ? t('sync.master.never')
              : t('sync.master.updated', { when: agoText(t, now - syncedAt) })
          }
        />
        <ListRow
          testID="sheets-ready"
          icon="book-open-variant"
          tone={ready < total ? 'warning' : 'primary'}
          title={t('sync.sheets.label')}
          subtitle={total === 0 ? t('sync.sheets.none') : t('sync.sheets.ready', { ready, count: total })}
        />
        {oldest !== null && (
          <ListRow
            testID="oldest-upload"
            icon="timer-sand"
            tone={now - oldest > DAY_MS ? 'warning' : 'primary'}
            title={t('sync.oldest.label')}
            subtitle={t('sync.oldest.since', { when: agoText(t, now - oldest) })}
          />
        )}
        {free !== undefined && (
          <ListRow
            testID="free-storage"
            icon="harddisk"
            tone={isLow ? 'warning' : 'primary'}
            title={t('sync.storage.label')}
            subtitle={sizeText(t, i18n.language, free)}
          />
        )}
      </RowGroup>
    </Stack>
  );
}
