import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, shadow, space, useTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** No padding and no gaps, for rows that reach the edges. */
  flush?: boolean;
  /** A bar on the leading edge. */
  tone?: Tone;
}

export function Card({ onPress, flush, tone, style, ...rest }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    tone && { borderStartWidth: 4, borderStartColor: tones[tone].bar },
    style,
  ];
  if (!onPress) return <View {...rest} style={look} />;
  return <Touchable {...rest} once feedback="fade" onPress={() => onPress()} style={look} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadow.card },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
}));
