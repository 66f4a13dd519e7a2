import type { InspectionResult } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inkOn, radius, space, useTheme } from '../../theme';
import { Icon, resultLook, Row, Stack, Text } from '../common';

interface VerdictBannerProps {
  /** Null while it cannot be told yet. */
  result: InspectionResult | null;
  detail: string;
}

const UNDECIDED = { tone: 'neutral', icon: 'progress-clock' } as const;

/** The verdict by word, icon and colour, large enough to show a driver. */
export function VerdictBanner({ result, detail }: VerdictBannerProps) {
  const { t } = useTranslation();
  const { tone, icon } = result ? resultLook[result] : UNDECIDED;
  const backgroundColor = useTheme().tones[tone].solid;
  const ink = inkOn(tone);
  return (
    <Row
      gap="lg"
      role={result === 'fail' ? 'alert' : undefined}
      testID="verdict"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={48} color={ink} />
      <Stack grow gap="none">
        <Text variant={result === 'fail' ? 'display' : 'title'} color={ink} role="heading" aria-level={2}>
          {result ? t(`result.${result}`) : t('inspection.conclusion.unfinished')}
        </Text>
        <Text color={ink}>{detail}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: space.lg, borderRadius: radius.card } });
