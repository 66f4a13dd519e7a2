import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { Card, Text } from '../common';

interface FigureCardProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
  children?: ReactNode;
  testID: string;
}

export function FigureCard({ label, value, tone, onPress, children, testID }: FigureCardProps) {
  return (
    <Card onPress={onPress} testID={testID} style={styles.card}>
      <Text variant="display" color={tone} testID={`${testID}-value`}>
        {value}
      </Text>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 2, padding: space.md } });
