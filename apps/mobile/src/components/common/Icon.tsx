import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { useTheme } from '../../theme';
import { useTextStyles, type TextColor } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

const fontFamily = MaterialCommunityIcons.getFontFamily();
const pointsAlongText = /^(arrow-(left|right)|chevron-(left|right)|undo|redo|logout|login|send)$/;

const sizes = new Map<number, TextStyle>();

// Declared once a size: a browser compiles an inline style on every render.
function sized(size: number) {
  if (!sizes.has(size)) {
    const glyph = { fontFamily, fontSize: size, lineHeight: size, width: size, height: size, flexShrink: 0 };
    sizes.set(size, StyleSheet.create({ glyph }).glyph);
  }
  return sizes.get(size);
}

/** A bare glyph: the app loads the font once, so that no icon needs state of its own. Always decorative. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { rtl } = useTheme();
  const inks = useTextStyles();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[sized(size), inks[color], rtl && pointsAlongText.test(name) && styles.mirrored]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
