import { useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType, type SwipeDirection } from 'react-native-zoom-toolkit';

import { space, useTheme } from '../../theme';
import { Chip, IconButton, Row, Text } from '../common';
import type { Size } from './geometry';
import type { MediaSource } from './media-source';
import { StageModal } from './StageModal';
import { FilePending } from './StageNotice';
import { useMediaUri } from './useMediaUri';
import { ZoomButtons } from './ZoomButtons';

export interface ViewerItem {
  id: string;
  source: MediaSource;
  label: string;
  caption?: string;
  /** The photo without its drawings, where `source` is the annotated copy. */
  original?: MediaSource;
}

interface ImageViewerModalProps {
  items: readonly ViewerItem[];
  initialIndex?: number;
  onClose: () => void;
}

export function ImageViewerModal({ items, initialIndex = 0, onClose }: ImageViewerModalProps) {
  const { t } = useTranslation();
  const { rtl } = useTheme();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [plain, setPlain] = useState(false);
  const item = items[index];
  if (!item) return null;

  const step = (by: number) => items[index + by] && setIndex(index + by);
  const swipe = (direction: SwipeDirection) => {
    if (direction === 'left' || direction === 'right') step((direction === 'left') === rtl ? -1 : 1);
  };

  return (
    <StageModal
      testID="image-viewer"
      title={item.label}
      onClose={onClose}
      actions={
        <ZoomButtons onZoom={(factor) => zoom.current?.zoom(zoom.current.getState().scale * factor)} />
      }
    >
      <ZoomableImage
        key={item.id}
        item={plain && item.original ? { ...item, source: item.original } : item}
        zoomRef={zoom}
        onSwipe={swipe}
      />
      {item.original && (
        <Row justify="center" style={styles.caption}>
          <Chip
            icon="image-outline"
            label={t('media.viewer.original')}
            selected={plain}
            onPress={() => setPlain(!plain)}
            testID="image-viewer-original"
          />
        </Row>
      )}
      {!!item.caption && (
        <Text color="onSolid" align="center" numberOfLines={6} style={styles.caption}>
          {item.caption}
        </Text>
      )}
      {items.length > 1 && (
        <Row justify="center" gap="xl" style={styles.pager}>
          <IconButton
            repeatable
            icon="chevron-left"
            size="glove"
            color="onSolid"
            label={t('media.viewer.previous')}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <Text color="onSolid" aria-live="polite">
            {t('media.viewer.position', { number: index + 1, total: items.length })}
          </Text>
          <IconButton
            repeatable
            icon="chevron-right"
            size="glove"
            color="onSolid"
            label={t('media.viewer.next')}
            disabled={index === items.length - 1}
            onPress={() => step(1)}
            testID="image-viewer-next"
          />
        </Row>
      )}
    </StageModal>
  );
}

interface ZoomableImageProps {
  item: ViewerItem;
  zoomRef: Ref<ResumableZoomRefType>;
  onSwipe: (direction: SwipeDirection) => void;
}

function ZoomableImage({ item, zoomRef, onSwipe }: ZoomableImageProps) {
  const { uri, error, onError, retry } = useMediaUri(item.source);
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
    >
      {uri && frame ? (
        <View style={StyleSheet.absoluteFill}>
          <ResumableZoom ref={zoomRef} onSwipe={onSwipe}>
            <Image
              source={{ uri }}
              accessibilityLabel={item.caption ?? item.label}
              accessible
              resizeMode="contain"
              resizeMethod="scale"
              onError={onError}
              style={frame}
              testID="image-viewer-image"
            />
          </ResumableZoom>
        </View>
      ) : (
        <FilePending error={error} onRetry={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  caption: { padding: space.md },
  pager: { paddingBottom: space.sm },
});
