import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../common';

const DOUBLE_TAP_MS = 500;

/** Buttons that come up where the last screen had its own. The second half of a double tap must not press them. */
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
