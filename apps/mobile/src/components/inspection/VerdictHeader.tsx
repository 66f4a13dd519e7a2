import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useTheme } from '../../theme';
import { Icon, Stack, Text, type IconName } from '../common';

const ROOM_FOR_ICON = 600;

interface VerdictHeaderProps {
  tone: 'ok' | 'nok' | 'primary';
  icon: IconName;
  title: string;
  /** Large, under the title. */
  lead?: string;
  detail?: string;
}

/** The top of a screen that gives a verdict, to be read from a cab. */
export function VerdictHeader({ tone, icon, title, lead, detail }: VerdictHeaderProps) {
  const backgroundColor = useTheme().tones[tone].solid;
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const { height } = useWindowDimensions();
  return (
    <Stack
      align="center"
      gap="xs"
      role="alert"
      testID="verdict"
      style={[styles.header, { paddingTop, backgroundColor }]}
    >
      {height >= ROOM_FOR_ICON && <Icon name={icon} size={64} color="onSolid" />}
      <Text
        variant="display"
        color="onSolid"
        align="center"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {!!lead && (
        <Text variant="title" color="onSolid" align="center" numberOfLines={2}>
          {lead}
        </Text>
      )}
      {!!detail && (
        <Text variant="cardTitle" color="onSolid" align="center" numberOfLines={2}>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: space.lg,
    borderBottomStartRadius: radius.header,
    borderBottomEndRadius: radius.header,
  },
  title: { fontSize: 36, lineHeight: 46 },
});
