import { StyleSheet, View } from 'react-native';
import { target } from '../../theme';
import { CountBadge, countText } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: TextColor;
  size?: keyof typeof target;
  count?: number;
  /** For steppers such as undo and zoom, where each of several quick presses counts. */
  repeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'muted',
  size = 'min',
  count,
  repeatable,
  ...rest
}: IconButtonProps) {
  const side = target[size];
  return (
    <Touchable
      {...rest}
      once={!repeatable}
      aria-label={count ? `${label} (${countText(count)})` : label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: side, height: side, borderRadius: side / 2 },
        rest.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={size === 'glove' ? 28 : 24} color={color} />
      {!!count && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: 0, end: 0 },
});
