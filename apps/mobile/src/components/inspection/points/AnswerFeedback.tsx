import { problemText, requirementText, type Check, type PointProblem } from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import { verdictLook } from '../verdict-look';

/** A gap is no mistake, and the evidence of a NOK asks for itself. */
const SHOWN_ELSEWHERE: PointProblem[] = ['unanswered', 'commentRequired', 'photoRequired'];

/** Under an input: the limits, what the value amounts to, or why it cannot be read. */
export function AnswerFeedback({ check: { point, verdict, problems } }: { check: Check }) {
  const { reader } = useChecklistTools();
  const requirement = requirementText(point, reader);
  const mistake = problems.find((problem) => !SHOWN_ELSEWHERE.includes(problem));
  const judged = verdict === 'nok' || (verdict === 'ok' && requirement) ? verdict : undefined;
  if (!mistake && !requirement && !judged) return null;

  const { tone, icon } = mistake
    ? ({ tone: 'warning', icon: 'alert' } as const)
    : judged
      ? verdictLook[judged]
      : ({ tone: 'muted', icon: point.type === 'date' ? 'calendar-clock' : 'ruler' } as const);
  const outcome = mistake ? problemText(mistake, point, reader) : judged && reader.t(`verdict.${judged}`);
  return (
    <Row gap="xs" aria-live="polite">
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.words} testID="answer-feedback">
        {[outcome, requirement].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
