import { PIN_LENGTH } from '@loadgate/offline';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space } from '../../theme';
import { errorMessage, Icon, Row, Stack, Text, Touchable } from '../common';

interface PinPadProps {
  title: string;
  note?: string;
  /** Resolves with what to tell the user if the PIN will not do. The pad empties either way. */
  onComplete: (pin: string) => Promise<string | undefined> | string | undefined;
}

const ROWS = ['123', '456', '789'];

/** Keys of its own, since the system's are too small for gloves. */
export function PinPad({ title, note, onComplete }: PinPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Two quick taps can both arrive before the next render.
  const typed = useRef('');
  const [entered, setEntered] = useState(0);
  const [problem, setProblem] = useState<string>();

  function show(pin: string) {
    typed.current = pin;
    setEntered(pin.length);
  }

  async function press(digit: string) {
    if (typed.current.length === PIN_LENGTH) return;
    setProblem(undefined);
    show(typed.current + digit);
    if (typed.current.length < PIN_LENGTH) return;
    try {
      setProblem(await onComplete(typed.current));
    } catch (error) {
      setProblem(errorMessage(t, error));
    }
    show('');
  }

  const key = (digit: string) => (
    <Touchable
      key={digit}
      testID={`pin-${digit}`}
      feedback="fade"
      onPress={() => void press(digit)}
      style={[styles.key, styles.raised]}
    >
      <Text variant="display">{digit}</Text>
    </Touchable>
  );

  return (
    <Stack align="center" justify="center" gap="md" grow>
      <Text variant="section" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {!!note && (
        <Text color="muted" align="center">
          {note}
        </Text>
      )}
      <Row
        gap="lg"
        accessible
        role="img"
        aria-label={t('pin.progress', { entered, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < entered && styles.filled]} />
        ))}
      </Row>
      <Text testID="pin-problem" role="alert" color="nok" align="center" style={styles.problem}>
        {problem}
      </Text>
      <Stack gap="md" align="center">
        {ROWS.map((row) => (
          <Row key={row} gap="md" style={styles.keys}>
            {[...row].map(key)}
          </Row>
        ))}
        <Row gap="md" style={styles.keys}>
          <View style={styles.key} />
          {key('0')}
          <Touchable
            testID="pin-erase"
            aria-label={t('pin.erase')}
            disabled={entered === PIN_LENGTH}
            onPress={() => show(typed.current.slice(0, -1))}
            style={styles.key}
          >
            <Icon name="backspace-outline" size={28} />
          </Touchable>
        </Row>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones, rtl }) => ({
  // A keypad reads 1, 2, 3 from the left in every language.
  keys: { flexDirection: rtl ? 'row-reverse' : 'row' },
  dots: { paddingTop: space.sm },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: colors.outline },
  filled: { backgroundColor: tones.primary.text, borderColor: tones.primary.text },
  problem: { minHeight: space.xl },
  key: {
    width: 88,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadow.card },
}));
