import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../theme';
import { Icon, Stack, Text } from '../common';

const ROOM_FOR_ICON = 600;

/** Keeps room for the two lines of `truck` while they load. */
export function RefusalHeader({ truck = '\n' }: { truck: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const { height } = useWindowDimensions();
  return (
    <Stack align="center" gap="xs" role="alert" testID="verdict" style={[styles.header, { paddingTop }]}>
      {height >= ROOM_FOR_ICON && <Icon name="close-octagon" size={64} color="onSolid" />}
      <Text
        variant="display"
        color="onSolid"
        align="center"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1.3}
        style={styles.verdict}
      >
        {t('result.fail')}
      </Text>
      <Text variant="cardTitle" color="onSolid" align="center" numberOfLines={2}>
        {truck}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  header: {
    padding: space.lg,
    borderBottomStartRadius: radius.header,
    borderBottomEndRadius: radius.header,
    backgroundColor: tones.nok.solid,
  },
  verdict: { fontSize: 36, lineHeight: 46 },
}));
