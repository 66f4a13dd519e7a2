import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles, radius, target } from '../../theme';
import { IconButton, Row, Stack, Touchable } from '../common';
import { ImageViewerModal, type ViewerItem } from './ImageViewerModal';
import { MediaImage } from './MediaImage';

const SIDE = 2 * target.min;

interface ThumbnailStripProps {
  items: readonly ViewerItem[];
  onRemove?: (id: string) => void;
  onAnnotate?: (id: string) => void;
  /** Another control under a photo. */
  renderAction?: (id: string) => ReactNode;
}

export function ThumbnailStrip({ items, onRemove, onAnnotate, renderAction }: ThumbnailStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewed, setViewed] = useState<number>();
  if (items.length === 0) return null;
  return (
    <Row wrap align="flex-start">
      {items.map(({ id, source, label }, index) => (
        <Stack key={id} gap="none" style={styles.tile}>
          <Touchable
            feedback="fade"
            aria-label={t('media.viewer.open', { label })}
            onPress={() => setViewed(index)}
            testID="thumbnail"
          >
            <MediaImage source={source} label={label} style={styles.image} />
          </Touchable>
          {(onAnnotate ?? onRemove ?? renderAction) && (
            <Row gap="none" justify="center">
              {onAnnotate && (
                <IconButton
                  icon="draw"
                  color="primary"
                  label={t('media.annotate.open', { label })}
                  onPress={() => onAnnotate(id)}
                  testID="thumbnail-annotate"
                />
              )}
              {renderAction?.(id)}
              {onRemove && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('media.remove', { label })}
                  onPress={() => onRemove(id)}
                  testID="thumbnail-remove"
                />
              )}
            </Row>
          )}
        </Stack>
      ))}
      {viewed !== undefined && (
        <ImageViewerModal items={items} initialIndex={viewed} onClose={() => setViewed(undefined)} />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { borderRadius: radius.control, borderWidth: 1, borderColor: colors.divider, overflow: 'hidden' },
  image: { width: SIDE, height: SIDE },
}));
