import { StyleSheet, View } from 'react-native';
import { space, target, useTheme, type Tone } from '../../theme';
import { Card, Row, Text, Touchable } from '../common';

interface Bar {
  key: string;
  label: string;
  detail?: string;
  /** From 0 to 1. */
  share: number;
  figure: string;
  onPress: () => void;
}

/** Horizontal bars, so that long labels stay readable on a phone. */
export function BarChart({
  bars,
  tone,
  empty,
  testID,
}: {
  bars: Bar[];
  tone: Tone;
  empty: string;
  testID: string;
}) {
  const { tones } = useTheme();
  if (bars.length === 0) {
    return (
      <Card>
        <Text color="muted">{empty}</Text>
      </Card>
    );
  }
  return (
    <Card flush testID={testID} style={styles.chart}>
      {bars.map(({ key, label, detail, share, figure, onPress }) => (
        <Touchable key={key} onPress={onPress} testID={`${testID}-bar`} style={styles.bar}>
          <Row align="flex-start">
            <Text style={styles.label}>{label}</Text>
            <Text bold>{figure}</Text>
          </Row>
          <View style={[styles.track, { backgroundColor: tones.neutral.tint }]}>
            <View style={[styles.track, { width: `${share * 100}%`, backgroundColor: tones[tone].text }]} />
          </View>
          {!!detail && (
            <Text variant="meta" color="muted">
              {detail}
            </Text>
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: space.sm },
  bar: { minHeight: target.min, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  label: { flex: 1 },
  track: { height: 10, borderRadius: 3 },
});
