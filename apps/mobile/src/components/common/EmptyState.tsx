import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
  testID = 'empty-state',
}: EmptyStateProps) {
  return (
    <Stack testID={testID} align="center" justify="center" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Stack testID="loading-state" align="center" justify="center" style={styles.state}>
      <ActivityIndicator size="large" color={tones.primary.text} aria-label={label ?? t('ui.loading')} />
      {!!label && <Text color="muted">{label}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: space.xl, paddingVertical: 40 },
  message: { maxWidth: 420 },
  action: { marginTop: space.xs },
});
