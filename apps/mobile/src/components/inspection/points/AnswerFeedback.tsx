import { checkRequirementText, problemText, type Check, type PointProblem } from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Row, Text } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import { verdictLook } from '../verdict-look';

/** A gap is no mistake, the evidence of a NOK asks for itself, and a field says what it cannot read. */
const SHOWN_ELSEWHERE: PointProblem[] = [
  'unanswered',
  'commentRequired',
  'photoRequired',
  'photoNeeded',
  'invalidNumber',
  'ambiguousNumber',
  'invalidDate',
];

interface AnswerFeedbackProps {
  check: Check;
  /** How what was typed is understood. */
  asRead?: string;
  /** Beside the requirement, until the answer is judged. */
  icon?: IconName;
}

/** Under an input: what passes, and what the value amounts to. */
export function AnswerFeedback({ check, asRead, icon = 'ruler' }: AnswerFeedbackProps) {
  const { reader } = useChecklistTools();
  const { point, verdict, problems } = check;
  const requirement = checkRequirementText(check, reader);
  const mistake = problems.find((problem) => !SHOWN_ELSEWHERE.includes(problem));
  const judged = verdict === 'nok' || (verdict === 'ok' && (requirement || asRead)) ? verdict : undefined;
  if (!mistake && !requirement && !judged) return null;

  const look = mistake
    ? ({ tone: 'warning', icon: 'alert' } as const)
    : judged
      ? verdictLook[judged]
      : ({ tone: 'muted', icon } as const);
  const outcome = mistake ? problemText(mistake, point, reader) : judged && reader.t(`verdict.${judged}`);
  return (
    <Row gap="xs" aria-live="polite">
      <Icon name={look.icon} size={18} color={look.tone} />
      <Text variant="label" color={look.tone} style={styles.words} testID="answer-feedback">
        {[outcome, asRead, requirement].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
