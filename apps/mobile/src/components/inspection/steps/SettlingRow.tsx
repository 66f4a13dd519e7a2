import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../common';

const DOUBLE_TAP_MS = 500;

/** Ignores taps for a moment after it appears, so that a double tap on the previous screen does not press its buttons. */
export function SettlingRow({ children }: { children: ReactNode }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Row gap="md" style={styles.row}>
      {children}
      {!settled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { width: '100%' } });
