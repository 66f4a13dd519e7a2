import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Row, Stack, Text } from '../common';

const STEPS = ['file', 'columns', 'preview', 'done'] as const;
export type ImportStep = (typeof STEPS)[number];

export function ImportSteps({ current }: { current: ImportStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row align="flex-start" role="list">
      {STEPS.map((step, index) => (
        <Stack key={step} gap="xs" grow role="listitem" aria-current={step === current ? 'step' : undefined}>
          <View style={[styles.bar, index <= STEPS.indexOf(current) && styles.reached]} />
          <Text
            maxFontSizeMultiplier={1.2}
            variant="meta"
            bold={step === current}
            color={step === current ? 'primary' : 'muted'}
          >
            {t(`imports.step.${step}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
  reached: { backgroundColor: tones.primary.text },
}));
