import { checkTitle, instanceText, type PointType } from '@loadgate/shared';
import { memo, useDeferredValue, type ComponentType } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space } from '../../../theme';
import { fieldName } from '../checklist/answer-fields';
import { useChecklistState, useChecklistTools } from '../checklist/checklist-context';
import type { AnswerInputProps } from './answer-input';
import { AnswerFeedback } from './AnswerFeedback';
import { ChoiceAnswer } from './ChoiceAnswer';
import { DateAnswer } from './DateAnswer';
import { PointEvidence } from './PointEvidence';
import { PointHeading } from './PointHeading';
import { SignatureAnswer } from './SignatureAnswer';
import { TypedAnswer } from './TypedAnswer';
import { VerdictAnswer } from './VerdictAnswer';

const INPUTS: Record<PointType, ComponentType<AnswerInputProps>> = {
  okNokNa: VerdictAnswer,
  number: TypedAnswer,
  text: TypedAnswer,
  choice: ChoiceAnswer,
  date: DateAnswer,
  signature: SignatureAnswer,
};

export const PointCard = memo(function PointCard({ answerKey }: { answerKey: string }) {
  const { reader, control, answerTo } = useChecklistTools();
  const styles = useStyles();
  const check = useChecklistState((state) => state.checks.get(answerKey));
  const spotlit = useChecklistState((state) => state.spotlit === true && state.current === answerKey);
  const typed = useWatch({ control, name: fieldName(answerKey), exact: true });
  const hasEvidence = check?.verdict === 'nok' || !!typed?.photoIds.length || !!typed?.comment;
  // The answer paints first, and the camera and comment a frame later.
  const evidenceReady = useDeferredValue(hasEvidence);
  if (!check) return null;

  const { point, instance, verdict } = check;
  const given = typed ?? answerTo(check);
  const Input = INPUTS[point.type];
  return (
    <View
      testID={`point-${answerKey}`}
      style={[styles.card, verdict === 'nok' && styles.failed, spotlit && styles.spotlit]}
    >
      <View style={styles.question}>
        <PointHeading
          answerKey={answerKey}
          point={point}
          place={instance && instanceText(instance, reader)}
        />
        <View style={styles.answer}>
          <Input check={check} given={given} title={checkTitle(check, reader)} />
          {point.type !== 'okNokNa' && <AnswerFeedback check={check} />}
        </View>
      </View>
      {hasEvidence && evidenceReady && <PointEvidence check={check} given={given} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  failed: { borderColor: tones.nok.text },
  spotlit: { borderColor: tones.primary.text },
  // Side by side where there is room, by the card's own width: the editor's preview is narrow on a wide screen.
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: space.sm },
}));
