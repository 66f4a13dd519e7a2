import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { makeStyles, radius, shadow, space, useTheme } from '../../theme';
import { Button } from './Button';
import { useBrowserModal } from '../../device/keyboard';
import { Row } from './Layout';
import { useOverlays } from './overlays';
import { inReadingOrder } from './reading-order';
import { Text } from './Text';

/** Draws `confirm()`, `interrupt()` and `toast()`. The app has one, and so does each modal. */
export function OverlayHost() {
  const id = useId();
  const onTop = useOverlays((state) => state.hosts.at(-1) === id);
  const interruption = useOverlays((state) => state.interruption);
  useEffect(() => {
    // An earlier "Saved" must not follow the user into the next form.
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id], toast: undefined }));
    return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  if (!onTop) return null;
  // An open question waits, and comes back afterwards.
  if (interruption) {
    return (
      <DialogLayer label={interruption.label} onDismiss={() => undefined}>
        {interruption.content}
        <ToastBar />
      </DialogLayer>
    );
  }
  return (
    <>
      <ToastBar />
      <QuestionDialog />
    </>
  );
}

function ToastBar() {
  const styles = useStyles();
  const { rtl } = useTheme();
  const toast = useOverlays((state) => state.toast);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      testID="toast"
      duration={toast.action ? 8000 : 4000}
      action={toast.action}
      onDismiss={() => useOverlays.setState({ toast: undefined })}
      pointerEvents={toast.action ? 'auto' : 'none'}
      wrapperStyle={styles.toastArea}
      style={styles.toast}
    >
      {rtl ? inReadingOrder(toast.message) : toast.message}
    </Snackbar>
  );
}

function QuestionDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOverlays((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('ui.cancel'), destructive, answer } = question;
  return (
    <DialogLayer label={title} onDismiss={() => answer(false)}>
      <View style={styles.scrim}>
        <View testID="confirm-dialog" style={styles.dialog}>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!message && (
            <ScrollView>
              <Text color="muted">{message}</Text>
            </ScrollView>
          )}
          <Row wrap justify="flex-end" style={styles.buttons}>
            {cancelLabel !== null && (
              <Button
                variant="text"
                label={cancelLabel}
                onPress={() => answer(false)}
                testID="confirm-cancel"
              />
            )}
            <Button
              tone={destructive ? 'nok' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
              testID="confirm-accept"
            />
          </Row>
        </View>
      </View>
    </DialogLayer>
  );
}

function DialogLayer({
  label,
  onDismiss,
  children,
}: {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}) {
  useBrowserModal(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  // iOS cannot dismiss a modal and the one under it together, as discarding a sheet would ask of it.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Clear of a footer's buttons and of the tab bar.
  toastArea: { bottom: 80, alignItems: 'center' },
  toast: { width: '92%', maxWidth: 480 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '90%',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  buttons: { marginTop: space.sm },
}));
