import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { mediaColors } from '../../theme/media-colors';
import { Button, Callout, Icon, isUnreachable, Text, type Action, type IconName } from '../common';

interface StageNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  actions: Action[];
  testID?: string;
}

export function StageNotice({ icon, title, message, actions, testID }: StageNoticeProps) {
  return (
    <ScrollView contentContainerStyle={styles.notice} testID={testID}>
      <Icon name={icon} size={48} color="onSolid" />
      <Text variant="section" color="onSolid" align="center" role="alert">
        {title}
      </Text>
      <Text color="onSolid" align="center">
        {message}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.action} />
      ))}
    </ScrollView>
  );
}

/** Stands in for a file that is still loading, or says why it cannot be shown. */
export function FilePending({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('media.loading')}
        size="large"
        color={mediaColors.text}
        style={styles.fill}
      />
    );
  }
  const cause = isUnreachable(error) ? 'notDownloaded' : 'unreadable';
  return (
    <StageNotice
      testID="file-unavailable"
      icon={cause === 'notDownloaded' ? 'cloud-off-outline' : 'file-alert-outline'}
      title={t(`media.${cause}.title`)}
      message={t(`media.${cause}.message`)}
      actions={[{ label: t('ui.retry'), icon: 'refresh', onPress: onRetry }]}
    />
  );
}

export function StageError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View style={styles.error}>
      <Callout tone="nok" message={message} testID="media-error" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 460,
    gap: space.md,
    padding: space.xl,
  },
  action: { minWidth: 220 },
  error: { alignSelf: 'center', width: '100%', maxWidth: 640, padding: space.sm },
});
