import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, space } from '../../theme';
import { Icon, isUnreachable, Text } from '../common';
import type { MediaSource } from './media-source';
import { useMediaUri } from './useMediaUri';

const ROOM_FOR_WORDS = 120;

interface MediaImageProps {
  source: MediaSource;
  /** What the image shows, for screen readers. */
  label: string;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
  testID?: string;
}

export function MediaImage({ source, label, style, resizeMode = 'cover', testID }: MediaImageProps) {
  const styles = useStyles();
  const { uri, error, onError } = useMediaUri(source);
  return (
    <View style={[styles.frame, !uri && styles.empty, style]} testID={testID}>
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible
          resizeMode={resizeMode}
          resizeMethod="resize"
          onError={onError}
          style={styles.image}
        />
      )}
      {!!error && <Unavailable label={label} notDownloaded={isUnreachable(error)} />}
    </View>
  );
}

function Unavailable({ label, notDownloaded }: { label: string; notDownloaded: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const reason = t(notDownloaded ? 'media.notDownloaded.title' : 'media.unreadable.title');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${reason}`}
      testID="image-unavailable"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, styles.unavailable]}
    >
      <Icon name={notDownloaded ? 'cloud-off-outline' : 'image-broken-variant'} color="muted" />
      {width >= ROOM_FOR_WORDS && (
        <Text variant="meta" color="muted" align="center">
          {reason}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  empty: { backgroundColor: colors.page },
  image: { width: '100%', height: '100%' },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.page,
  },
}));
