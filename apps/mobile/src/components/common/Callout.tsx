import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

const toneIcons: Record<Tone, IconName> = {
  primary: 'information-outline',
  ok: 'check-circle-outline',
  nok: 'alert-circle-outline',
  warning: 'alert-outline',
  neutral: 'information-outline',
};

export function Callout({ tone = 'primary', icon, title, message, action, children, testID }: CalloutProps) {
  const { tint, bar } = useTheme().tones[tone];
  return (
    <Row
      testID={testID}
      role={tone === 'nok' ? 'alert' : undefined}
      align="flex-start"
      gap="md"
      style={[styles.callout, { backgroundColor: tint, borderStartColor: bar }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={tone} />
      <Stack grow gap="xs">
        {!!title && (
          <Text variant="cardTitle" color={tone}>
            {title}
          </Text>
        )}
        {!!message && <Text>{message}</Text>}
        {children}
        {action && <Button {...action} variant="outline" size="min" tone={tone} style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radius.control, borderStartWidth: 4 },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
