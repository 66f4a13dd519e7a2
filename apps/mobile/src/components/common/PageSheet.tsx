import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from '../../device/ModalLayer';
import { BarText, makeStyles, radius, shadow, space, useBreakpoint } from '../../theme';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';
import { confirmDiscard } from './useUnsavedGuard';

interface PageSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, laid out in a row that stays in view. */
  footer?: ReactNode;
  /** Stays in view above the footer, such as why a save failed. */
  notice?: ReactNode;
  /** Asks before closing. */
  dirty?: boolean;
  /** False for a body that scrolls itself, such as a list. It then has no padding. */
  scroll?: boolean;
  /** Keeps its full height, whatever it holds. */
  tall?: boolean;
  wide?: boolean;
  testID?: string;
}

/** A modal page: it rises from the bottom of a phone, and is centred on anything larger. */
export function PageSheet(props: PageSheetProps) {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  notice,
  dirty,
  scroll = true,
  tall,
  wide,
  testID,
}: PageSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const phone = useBreakpoint() === 'phone';
  const close = async () => {
    if (!dirty || (await confirmDiscard(t))) onClose();
  };
  const shape = phone
    ? [styles.rising, { paddingBottom: insets.bottom }]
    : [styles.centred, wide && styles.wide];
  return (
    <ModalLayer label={title} onClose={close}>
      <View style={styles.scrim}>
        <Portal.Host>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={[phone ? styles.bottom : styles.middle, { marginTop: insets.top }]}>
              <View testID={testID} style={[styles.sheet, shape, tall && styles.fill]}>
                <Row style={styles.header}>
                  <BarText>
                    <Text variant="section" role="heading" aria-level={2} style={styles.fill}>
                      {title}
                    </Text>
                  </BarText>
                  <IconButton icon="close" label={t('ui.close')} onPress={close} testID="sheet-close" />
                </Row>
                {scroll ? (
                  <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
                ) : (
                  <View style={styles.body}>{children}</View>
                )}
                {!!notice && <View style={styles.notice}>{notice}</View>}
                {!!footer && (
                  <Row justify="flex-end" gap="md" style={styles.footer}>
                    <BarText>{footer}</BarText>
                  </Row>
                )}
              </View>
              <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
            </View>
          </KeyboardAvoidingView>
        </Portal.Host>
        <OverlayHost />
      </View>
    </ModalLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl },
  middle: { flex: 1, justifyContent: 'center', alignItems: 'center', padding: space.xl },
  sheet: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  rising: { borderTopStartRadius: radius.chip, borderTopEndRadius: radius.chip },
  centred: { maxWidth: 600, maxHeight: 820, borderRadius: radius.card },
  wide: { maxWidth: 960 },
  header: { padding: space.sm, paddingStart: space.lg, borderBottomWidth: 1, borderColor: colors.divider },
  content: { padding: space.lg, gap: space.lg },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  body: { flexGrow: 1, flexShrink: 1 },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
