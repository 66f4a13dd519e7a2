import { checkTitle, instanceText, takesAnswer, type Check } from '@loadgate/shared';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space } from '../../../theme';
import type { AnswerInputProps } from '../../points/point-view';
import { viewOf } from '../../points/point-views';
import { useChecklistState, useChecklistTools, useTyped } from '../checklist/checklist-context';
import { AboutChoice } from '../defects/AboutChoice';
import { CardDefects } from '../defects/CardDefects';
import { RecheckAnswer } from '../defects/RecheckAnswer';
import { CarriedCard } from './CarriedCard';
import { InstructionCard } from './InstructionCard';
import { PointEvidence } from './PointEvidence';
import { PointHeading } from './PointHeading';
import { SetAsideNote } from './SetAsideNote';

export const PointCard = memo(function PointCard({ answerKey }: { answerKey: string }) {
  const { reader } = useChecklistTools();
  const styles = useStyles();
  const check = useChecklistState((state) => state.checks.get(answerKey));
  const spotlit = useChecklistState((state) => state.spotlit === true && state.current === answerKey);
  const annotated = useTyped(answerKey, (typed) => !!typed?.photoIds.length || !!typed?.comment);
  const hasSetAside = useTyped(answerKey, (typed) => !!typed?.setAside);
  const isCarried = useTyped(answerKey, (typed) => !!typed?.carriedFrom);
  const hasEvidence =
    check?.verdict === 'nok' ||
    annotated ||
    !!check?.problems.some((problem) => problem === 'repairPhotoRequired' || problem === 'photoNeeded');
  // The answer paints first, and the camera and comment a frame later.
  const evidenceReady = useDeferredValue(hasEvidence);
  if (!check) return null;
  if (!takesAnswer(check.point)) return <InstructionCard check={check} />;
  if (isCarried) return <CarriedCard check={check} />;

  const { point, instance, verdict } = check;
  const { Feedback } = viewOf(point);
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
          <Input check={check} title={checkTitle(check, reader)} />
          {Feedback && <Feedback check={check} />}
        </View>
      </View>
      {check.defects && <CardDefects check={check} />}
      {verdict === 'nok' && evidenceReady && <AboutChoice check={check} />}
      {hasEvidence && evidenceReady && <Evidence check={check} />}
      {hasSetAside && verdict !== 'nok' && <SetAsideNote check={check} />}
    </View>
  );
});

function useGiven(check: Check) {
  const { answerTo } = useChecklistTools();
  return useTyped(check.key, (typed) => typed) ?? answerTo(check);
}

/** Apart from the card, so that a tap renders the buttons and nothing around them. */
function Input({ check, title }: Omit<AnswerInputProps, 'given'>) {
  const OfItsType = check.recheck ? RecheckAnswer : viewOf(check.point).Input;
  return <OfItsType check={check} given={useGiven(check)} title={title} />;
}

const Evidence = ({ check }: { check: Check }) => <PointEvidence check={check} given={useGiven(check)} />;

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
