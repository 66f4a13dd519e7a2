import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxTextScale, space, target, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Under the subtitle, such as badges. */
  children?: ReactNode;
  /** At the end of the row, in place of the chevron. Not a control: use `action` for that. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that can be pressed. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    icon,
    tone = 'primary',
    children,
    trailing,
    action,
    onPress,
    disabled,
    testID,
  } = props;
  // Large text needs the width more than the picture does.
  const pictured = useTheme().textScale <= maxTextScale.bar;
  const content = (
    <>
      {icon && pictured && <IconDisc icon={icon} tone={disabled ? 'neutral' : tone} />}
      <Stack grow style={styles.texts}>
        <Text variant="cardTitle" color={disabled ? 'muted' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (onPress && !action && !disabled && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  const style = [styles.row, !!action && styles.beside];
  const row = onPress ? (
    <Touchable once testID={testID} onPress={() => onPress()} disabled={disabled} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
  if (!action) return row;
  return (
    <Row gap="none" style={styles.withAction}>
      {row}
      {action}
    </Row>
  );
}

/** A label and its value, as on a record's page. */
export function Fact({ label, value, testID }: { label: string; value: ReactNode; testID?: string }) {
  return (
    <View testID={testID} style={styles.texts}>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      {typeof value === 'object' && value ? (
        value
      ) : (
        <Text selectable>{value === '' ? '—' : (value ?? '—')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.glove,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { gap: 2 },
  beside: { flex: 1 },
  withAction: { paddingEnd: space.sm },
});
