import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTheme, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
