import type { SheetExample } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';

import { makeStyles, radius, space, useTheme } from '../../theme';
import { Icon, Row, Text, Touchable } from '../common';
import type { ViewerItem } from '../media/ImageViewerModal';
import { MediaImage } from '../media/MediaImage';

export const EXAMPLE_LOOKS = {
  acceptable: { tone: 'ok', icon: 'check-circle' },
  notAcceptable: { tone: 'nok', icon: 'close-circle' },
} as const;

interface SheetFigureProps {
  item: ViewerItem;
  example: SheetExample | null;
  onPress: () => void;
}

export function SheetFigure({ item: { source, label, caption }, example, onPress }: SheetFigureProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const look = example && EXAMPLE_LOOKS[example];
  return (
    <Touchable
      feedback="fade"
      aria-label={t('media.viewer.open', { label: caption ? `${label}. ${caption}` : label })}
      onPress={onPress}
      testID={`sheet-figure-${look?.tone ?? 'plain'}`}
      style={[styles.figure, look && { borderColor: tones[look.tone].solid }]}
    >
      {look && (
        <Row gap="xs" style={[styles.verdict, { backgroundColor: tones[look.tone].solid }]}>
          <Icon name={look.icon} size={18} color="onSolid" />
          <Text variant="label" color="onSolid" style={styles.shrink}>
            {label}
          </Text>
        </Row>
      )}
      <MediaImage source={source} label={caption || label} resizeMode="contain" style={styles.image} />
      {!!caption && (
        <Text variant="meta" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  figure: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  verdict: { paddingHorizontal: space.sm, paddingVertical: 6 },
  shrink: { flexShrink: 1 },
  image: { width: '100%', aspectRatio: 4 / 3 },
  caption: { padding: space.sm },
}));
