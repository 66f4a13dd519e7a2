import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ReduceMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from '../../device/ModalLayer';
import { afterPaint } from '../../hooks/after-paint';
import { BarText, contentWidth, makeStyles, radius, space } from '../../theme';
import { Icon, IconButton, OverlayHost, Row, Text } from '../common';

const SNAP_POINTS = ['100%'];
const SLIDE = { duration: 180 };
const GAP_ABOVE = 32;

interface SheetDrawerProps {
  onClose: () => void;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** In a modal, so that the screen below keeps its place and its focus, and Back or Escape closes only this. */
export function SheetDrawer(props: SheetDrawerProps) {
  const { t } = useTranslation();
  return (
    <ModalLayer label={t('sheets.one')} onClose={props.onClose}>
      <Drawer {...props} />
      <OverlayHost />
    </ModalLayer>
  );
}

function Drawer({ onClose, footer, children }: SheetDrawerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const margin = Math.max(0, (width - contentWidth.form) / 2);
  const top = insets.top + GAP_ABOVE;
  // Told its room, it opens without waiting a frame to be measured. The measure then corrects it.
  const room = useSharedValue({ height: height - top, offset: { top, bottom: 0, left: 0, right: 0 } });
  // It opens with no rise, so that it can be read at once. Only a drag slides it.
  const [opening, setOpening] = useState(true);
  useEffect(() => afterPaint(() => setOpening(false)), []);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={SNAP_POINTS}
      topInset={top}
      containerLayoutState={room}
      animateOnMount={false}
      overrideReduceMotion={opening ? ReduceMotion.Always : ReduceMotion.System}
      enableDynamicSizing={false}
      enablePanDownToClose
      animationConfigs={SLIDE}
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{ marginHorizontal: margin }}
    >
      <View style={[styles.drawer, { paddingBottom: insets.bottom }]} testID="sheet-panel">
        <View style={styles.grip} />
        <BarText>
          <Row style={styles.bar}>
            <Icon name="information-outline" size={20} color="primary" />
            <Text variant="label" color="primary" style={styles.fill}>
              {t('sheets.one')}
            </Text>
            <IconButton
              icon="close"
              size="control"
              label={t('ui.close')}
              onPress={onClose}
              testID="sheet-panel-close"
            />
          </Row>
        </BarText>
        <BottomSheetScrollView focusable contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
        {!!footer && (
          <BarText>
            <Row gap="md" style={styles.footer}>
              {footer}
            </Row>
          </BarText>
        )}
      </View>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('ui.close')}
      accessibilityHint=""
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  drawer: {
    flex: 1,
    borderTopStartRadius: radius.chip,
    borderTopEndRadius: radius.chip,
    backgroundColor: colors.card,
  },
  grip: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  bar: { paddingStart: space.lg, paddingEnd: space.xs, paddingTop: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
