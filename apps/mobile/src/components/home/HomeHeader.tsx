import { STAFF } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goToTab } from '../../navigation/navigation-ref';
import {
  useOnline,
  usePendingCount,
  useServerUnreachable,
  useSession,
  useSyncFailing,
  useUser,
} from '../../stores';
import { contentWidth, makeStyles, radius, space, target } from '../../theme';
import { useOpenAlertCount } from '../alerts/useOpenAlertCount';
import { Icon, IconButton, Row, Text, Touchable, type IconName } from '../common';
import { SyncBanner } from '../sync/SyncBanner';
import { UpdateNotice } from '../sync/UpdateNotice';

export const HomeHeader = memo(function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const user = useUser();
  const branch = useSession((session) => session.activeBranch);
  const hasChoice = useSession((session) => session.branches.length > 1);
  const online = useOnline();
  const noServer = useServerUnreachable() ? 'sync.unreachable' : 'home.offline';
  const failing = useSyncFailing();
  const pending = usePendingCount();
  const openAlerts = useOpenAlertCount();
  const inspects = STAFF.includes(user.role);
  const onlineIcon = pending > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
  const connection = [
    t(failing ? 'sync.failing.title' : online ? 'home.online' : noServer),
    pending > 0 && t('home.pending', { count: pending }),
  ];

  return (
    <>
      <View style={[styles.header, { paddingTop: top + space.sm }]}>
        <View style={styles.column}>
          <Row gap="none">
            <Text
              variant="title"
              color="onSolid"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              style={styles.greeting}
            >
              {t('home.greeting', { name: user.displayName })}
            </Text>
            {inspects && (
              <IconButton
                icon="account-switch-outline"
                color="onSolid"
                label={t('settings.switchUser')}
                onPress={() => navigation.navigate('SwitchUser')}
                testID="home-switch-user"
              />
            )}
            <IconButton
              icon="bell-outline"
              color="onSolid"
              count={openAlerts}
              label={t('nav.Alerts')}
              onPress={() => goToTab('Alerts')}
              testID="home-bell"
            />
          </Row>
          <Row wrap>
            {inspects && branch && (
              <Pill
                icon="office-building-outline"
                label={branch.name}
                chevron={hasChoice}
                onPress={hasChoice ? () => navigation.navigate('BranchPicker') : undefined}
                testID="home-branch"
              />
            )}
            <Pill
              icon={failing ? 'cloud-alert' : online ? onlineIcon : 'cloud-off-outline'}
              label={connection.filter(Boolean).join(' · ')}
              onPress={inspects ? () => navigation.navigate('SyncStatus') : undefined}
              testID="home-sync-status"
            />
          </Row>
        </View>
      </View>
      <View style={styles.column}>
        <View style={styles.banner}>
          <SyncBanner />
        </View>
        <UpdateNotice />
      </View>
    </>
  );
});

interface PillProps {
  icon: IconName;
  label: string;
  chevron?: boolean;
  onPress?: () => void;
  testID: string;
}

function Pill({ icon, label, chevron, onPress, testID }: PillProps) {
  const styles = useStyles();
  const Shape = onPress ? Touchable : View;
  return (
    <Shape {...(onPress && { onPress, feedback: 'fade' })} testID={testID} style={styles.pill}>
      <Icon name={icon} size={18} color="onSolid" />
      <Text variant="label" color="onSolid" numberOfLines={1} style={styles.pillLabel}>
        {label}
      </Text>
      {chevron && <Icon name="chevron-down" size={18} color="onSolid" />}
    </Shape>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.header,
    borderBottomStartRadius: radius.header,
    borderBottomEndRadius: radius.header,
    paddingBottom: space.lg,
  },
  column: {
    width: '100%',
    maxWidth: contentWidth.list,
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  banner: { marginTop: space.sm, borderRadius: radius.card, overflow: 'hidden' },
  greeting: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: target.min,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: target.min / 2,
    backgroundColor: colors.onSolidWash,
  },
  pillLabel: { flexShrink: 1 },
}));
