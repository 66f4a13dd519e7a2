import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme';
import { isSecondPress } from './double-press';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `wash` shades a surface with no fill of its own; `fade` suits one that has a fill. */
  feedback?: 'wash' | 'fade';
  /** Ignores the second half of a double click or tap, even when the first half was on another control. */
  once?: boolean;
}

// Without a delay, a browser never draws the pressed look of a quick tap.
const lingeringPress = Platform.OS === 'web' && { delayPressOut: 80 };

/** Anything that can be tapped, showing that it was. */
export function Touchable({
  style,
  feedback = 'wash',
  role = 'button',
  disabled,
  once,
  onPress,
  ...rest
}: TouchableProps) {
  const styles = useStyles();
  const wash = feedback === 'wash';
  return (
    <Pressable
      {...lingeringPress}
      {...rest}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        const second = isSecondPress(event);
        if (!(once && second)) onPress?.(event);
      }}
      style={({ pressed, hovered }) => [
        style,
        hovered && !disabled && (wash ? styles.hoverWash : styles.hoverFade),
        pressed && (wash ? styles.pressWash : styles.pressFade),
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hoverWash: { backgroundColor: colors.hovered },
  pressWash: { backgroundColor: colors.pressed },
  hoverFade: { opacity: 0.96 },
  pressFade: { opacity: 0.75 },
}));
