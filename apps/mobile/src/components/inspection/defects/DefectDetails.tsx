import { defectHoldersText, foundOnText, type KnownDefect } from '@loadgate/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../../hooks/useReader';
import { device, useSession } from '../../../stores';
import { Row, Stack, Text } from '../../common';
import type { MediaSource } from '../../media/media-source';
import { ThumbnailStrip } from '../../media/ThumbnailStrip';

const sourceOf = (photo: KnownDefect['photos'][number]): MediaSource =>
  'file' in photo ? photo : { key: photo.mediaPath, load: () => device().defects.photo(photo.mediaPath) };

/** Since when a defect is open and whom it stays with, then what its finder wrote and photographed. */
export const DefectDetails = memo(function DefectDetails({ defect }: { defect: KnownDefect }) {
  const reader = useReader();
  const { t } = reader;
  const timezone = useSession((session) => session.activeBranch?.timezone);
  const photos = defect.photos.map((photo, index) => ({
    id: String(index),
    source: sourceOf(photo),
    label: t('recheck.photo', { number: index + 1 }),
    caption: defect.comment,
  }));
  return (
    <Row wrap align="flex-start" testID="open-defect">
      <Stack gap="xs" style={styles.words}>
        <Text variant="label" color={defect.critical ? 'nok' : 'warning'}>
          {t('recheck.openSince', { date: foundOnText(defect, reader, timezone) })}
        </Text>
        <Text variant="meta" color="muted">
          {defectHoldersText(defect, reader)}
        </Text>
        {!!defect.comment && <Text selectable>{defect.comment}</Text>}
      </Stack>
      {photos.length > 0 && (
        <View style={styles.photos}>
          <ThumbnailStrip items={photos} />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  photos: { maxWidth: '100%' },
});
