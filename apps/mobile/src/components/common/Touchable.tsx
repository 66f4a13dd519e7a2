import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `wash` shades a surface with no fill of its own; `fade` suits one that has a fill. */
  feedback?: 'wash' | 'fade';
}

// In a browser only buttons answer the space bar by themselves; radios, checkboxes, switches and tabs should too.
const spaceBar = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget || !(event.target instanceof HTMLElement))
      return;
    event.preventDefault();
    event.target.click();
  },
};

/** Anything that can be tapped, showing that it was. */
export function Touchable({ style, feedback = 'wash', role = 'button', disabled, ...rest }: TouchableProps) {
  const styles = useStyles();
  const wash = feedback === 'wash';
  return (
    <Pressable
      {...(role !== 'button' && spaceBar)}
      {...rest}
      role={role}
      disabled={disabled}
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
