import { needsManager } from '@loadgate/offline';
import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  device,
  useClock,
  useOnline,
  usePendingCount,
  useQueue,
  useServerUnreachable,
  useSession,
  useSyncFailing,
} from '../../stores';
import { space, target, useTheme, type Tone } from '../../theme';
import { Button, Icon, Row, Text, Touchable, type IconName } from '../common';

interface Notice {
  tone: Tone;
  icon: IconName;
  title: string;
}

function useNotice(): Notice | null {
  const { t } = useTranslation();
  const online = useOnline();
  const unreachable = useServerUnreachable();
  const noServer = t(unreachable ? 'sync.unreachable' : 'sync.offline');
  const pending = usePendingCount();
  const failed = useQueue(({ stuck, unreadable }) => stuck + unreadable > 0);
  const stranded = useQueue(({ waiting }) => waiting.find(({ state }) => needsManager(state))?.state);
  const notSyncing = useSyncFailing();
  const clockWrong = useClock(device().isClockWrong);
  if (notSyncing && !failed) return { tone: 'nok', icon: 'cloud-alert', title: t('sync.failing.title') };
  if (clockWrong && !failed && !stranded)
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      title: [!online && noServer, t('sync.clock.title')].filter(Boolean).join(' · '),
    };
  if (unreachable && failed)
    return { tone: 'nok', icon: 'cloud-alert', title: `${t('sync.state.failed')} · ${noServer}` };
  if (!online) return { tone: 'warning', icon: 'cloud-off-outline', title: noServer };
  if (failed) return { tone: 'nok', icon: 'cloud-alert', title: t('sync.state.failed') };
  if (stranded) return { tone: 'warning', icon: 'account-off-outline', title: t(`sync.state.${stranded}`) };
  return pending > 0 ? { tone: 'primary', icon: 'cloud-upload-outline', title: '' } : null;
}

/** Hidden when there is nothing to say. */
export function SyncBanner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const screen = useContext(NavigationRouteContext)?.name;
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const pending = usePendingCount();
  const canRetry = useQueue(({ stuck }) => stuck > 0);
  const notice = useNotice();
  if (!notice || !signedIn || screen === 'SyncStatus') return null;

  const { tone, icon, title } = notice;
  const text = [title, pending > 0 && t('sync.count', { count: pending })].filter(Boolean).join(' · ');
  const showsRetry = canRetry && tone === 'nok';
  return (
    <Row gap="none" testID="sync-banner" style={{ backgroundColor: tones[tone].tint }}>
      <Touchable
        testID="sync-details"
        onPress={() => navigation.navigate('SyncStatus')}
        style={styles.notice}
      >
        <Icon name={icon} color={tone} size={20} />
        <Text variant="label" color={tone} aria-live="polite" style={styles.text}>
          {text}
        </Text>
        {!showsRetry && <Icon name="chevron-right" color={tone} size={20} />}
      </Touchable>
      {showsRetry && (
        <Button
          testID="sync-retry"
          label={t('sync.retry')}
          variant="text"
          size="min"
          tone={tone}
          onPress={() => void device().queue.retryAll()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.min,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
