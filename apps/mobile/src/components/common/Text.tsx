import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, maxHeadingScale, typography, useTheme, type Tone } from '../../theme';
import { inReadingOrder } from './reading-order';

export type TextColor = Tone | 'text' | 'muted' | 'onSolid' | 'onSolidMuted' | 'onAmber';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  align?: 'start' | 'center' | 'end';
  bold?: boolean;
}

export function Text({ variant = 'body', color = 'text', align = 'start', bold, style, ...rest }: TextProps) {
  const styles = useTextStyles();
  const { textScale, rtl } = useTheme();
  const { numberOfLines: lines, children } = rest;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(textScale, maxHeadingScale[variant] ?? textScale)}
      {...rest}
      // The same words need more lines in larger text. One line is meant as one.
      numberOfLines={lines && lines > 1 ? Math.round(lines * textScale) : lines}
      style={[styles[variant], styles[color], styles[align], bold && styles.bold, style]}
    >
      {rtl && typeof children === 'string' ? inReadingOrder(children) : children}
    </NativeText>
  );
}

export const useTextStyles = makeStyles(({ colors, tones, rtl }) => {
  // A device mirrors left and right itself. A browser aligns by the text's own script, which scatters plates.
  const mirror = rtl && Platform.OS === 'web';
  return {
    ...typography,
    text: { color: colors.text },
    muted: { color: colors.muted },
    onSolid: { color: colors.onSolid },
    onSolidMuted: { color: colors.onSolidMuted },
    onAmber: { color: colors.onAmber },
    primary: { color: tones.primary.text },
    ok: { color: tones.ok.text },
    nok: { color: tones.nok.text },
    warning: { color: tones.warning.text },
    neutral: { color: tones.neutral.text },
    start: { textAlign: mirror ? 'right' : 'left' },
    center: { textAlign: 'center' },
    end: { textAlign: mirror ? 'left' : 'right' },
    bold: { fontWeight: '700' },
  };
});
