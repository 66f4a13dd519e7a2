import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { inkOn, radius, space, target, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { submitButton } from '../../device/keyboard';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

interface ButtonProps extends Action {
  variant?: 'solid' | 'outline' | 'tint' | 'text';
  tone?: Tone;
  size?: keyof typeof target;
  loading?: boolean;
  grow?: boolean;
  /** In a browser, Enter in a one-line field of the same screen or sheet presses it. */
  submits?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'solid', tone = 'primary', size = 'control', loading, disabled } = props;
  const { colors, tones } = useTheme();
  const { solid, tint, text } = tones[disabled ? 'neutral' : tone];
  const filled = variant === 'solid' && !disabled;
  const fill = { solid: filled ? solid : colors.divider, tint, outline: undefined, text: undefined }[variant];
  const ink = filled ? inkOn(tone) : disabled ? 'muted' : tone;
  const outline = disabled ? colors.divider : text;
  return (
    <Touchable
      {...(props.submits && submitButton)}
      once
      testID={props.testID}
      onPress={() => props.onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={props.accessibilityLabel}
      feedback={fill ? 'fade' : 'wash'}
      style={[
        styles.button,
        {
          minHeight: target[size],
          backgroundColor: fill,
          borderColor: variant === 'outline' ? outline : 'transparent',
        },
        variant === 'text' && styles.tight,
        props.grow && styles.grow,
        props.style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={filled ? colors[inkOn(tone)] : text} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={size === 'min' ? 'label' : 'cardTitle'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    maxWidth: '100%',
  },
  tight: { paddingHorizontal: space.sm },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
