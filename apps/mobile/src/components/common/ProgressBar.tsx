import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  testID?: string;
}

export function ProgressBar({ value, label, tone = 'primary', testID }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].text }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } });
