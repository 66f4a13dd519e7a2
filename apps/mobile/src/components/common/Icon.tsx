import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import { useTheme, type Theme } from '../../theme';
import type { TextColor } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

const fontFamily = MaterialCommunityIcons.getFontFamily();
const pointsAlongText = /^(arrow-(left|right)|chevron-(left|right)|undo|redo|logout|login|send)$/;

function resolveColor({ colors, tones }: Theme, color: TextColor) {
  switch (color) {
    case 'text':
    case 'muted':
    case 'onSolid':
    case 'onSolidMuted':
      return colors[color];
    default:
      return tones[color].text;
  }
}

/** A bare glyph: the app loads the font once, so that no icon needs state of its own. Always decorative. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const theme = useTheme();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        fontFamily,
        fontSize: size,
        lineHeight: size,
        width: size,
        height: size,
        flexShrink: 0,
        color: resolveColor(theme, color),
        transform: theme.rtl && pointsAlongText.test(name) ? [{ scaleX: -1 }] : undefined,
      }}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
