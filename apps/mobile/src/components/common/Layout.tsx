import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useTheme } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const layoutOf = ({ gap = 'md', align, justify, grow }: StackProps) => [
  gaps[gap],
  align && aligned[align],
  justify && justified[justify],
  grow && styles.grow,
];

export function Stack({ gap, align, justify, grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[layoutOf({ gap, align, justify, grow }), style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[layoutOf({ gap, align, justify, grow }), styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

// Declared once each: a browser compiles an inline style on every render.
const gaps = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
