import type { Check, Verdict } from '@loadgate/shared';
import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, maxTextScale, radius, space, target, useTheme, type Tone } from '../../../theme';
import { Icon, Text, Touchable, type IconName } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import { verdictLook } from '../verdict-look';

interface AnswerButtonProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  chosen: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  testID: string;
}

/** Outlined until chosen, then filled. Its size never changes, so that nothing moves. */
export function AnswerButton({
  label,
  tone,
  icon,
  chosen,
  role = 'radio',
  onPress,
  style,
  testID,
}: AnswerButtonProps) {
  const styles = useStyles();
  const { solid } = useTheme().tones[tone];
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      feedback={chosen ? 'fade' : 'wash'}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, style, chosen && { backgroundColor: solid, borderColor: solid }]}
    >
      {icon && <Icon name={icon} size={20} color={chosen ? 'onSolid' : tone} />}
      <Text
        variant="cardTitle"
        color={chosen ? 'onSolid' : 'text'}
        maxFontSizeMultiplier={maxTextScale.bar}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface VerdictButtonProps {
  check: Check;
  verdict: Verdict;
  chosen: boolean;
  /** Beside an input, where it takes only the room that it needs. */
  narrow?: boolean;
  onPress?: () => void;
}

/** A tap changes the check, but the look of at most two of its buttons. */
const looksTheSame = (before: VerdictButtonProps, after: VerdictButtonProps) =>
  before.check.point === after.check.point &&
  before.onPress === after.onPress &&
  before.chosen === after.chosen;

export const VerdictButton = memo(function VerdictButton({
  check,
  verdict,
  chosen,
  narrow,
  onPress,
}: VerdictButtonProps) {
  const { reader, answer } = useChecklistTools();
  const styles = useStyles();
  return (
    <AnswerButton
      {...verdictLook[verdict]}
      label={reader.t(`verdict.${verdict}`)}
      chosen={chosen}
      onPress={onPress ?? (() => answer(check, verdict))}
      style={narrow ? styles.narrow : styles.equal}
      testID={`answer-${verdict}`}
    />
  );
}, looksTheSame);

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.glove,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  equal: { flex: 1, justifyContent: 'center' },
  narrow: { minWidth: 76, justifyContent: 'center' },
  label: { flexShrink: 1 },
}));
