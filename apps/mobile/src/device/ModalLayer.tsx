import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useBrowserModal } from './keyboard';
import { whenModalMayOpen, noteModalClosed } from './modal-turns';

interface ModalLayerProps {
  label: string;
  /** Android's back button, and Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

/** A clear layer over the whole screen, open for as long as it is mounted. Gestures need a root of their own in it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  useBrowserModal(onClose);
  const [open, setOpen] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const cancel = whenModalMayOpen(() => setOpen(true));
    return () => {
      cancel();
      noteModalClosed();
    };
  }, []);
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
