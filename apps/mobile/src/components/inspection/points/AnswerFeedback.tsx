import {
  parseDecimal,
  problemText,
  quantityText,
  requirementText,
  type AnswerValue,
  type Check,
  type PointProblem,
} from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../common';
import { useChecklistTools, useTyped } from '../checklist/checklist-context';
import { verdictLook } from '../verdict-look';

/** A gap is no mistake, the evidence of a NOK asks for itself, and a field says what it cannot read. */
const SHOWN_ELSEWHERE: PointProblem[] = [
  'unanswered',
  'commentRequired',
  'photoRequired',
  'invalidNumber',
  'ambiguousNumber',
  'invalidDate',
];

const numberIn = (value: AnswerValue | undefined) =>
  typeof value === 'number' ? value : parseDecimal(String(value ?? ''));

/** Under an input: the limits, a number as it was read, and what the value amounts to. */
export function AnswerFeedback({ check: { key, point, verdict, problems } }: { check: Check }) {
  const { reader } = useChecklistTools();
  const number = useTyped(key, (typed) => (point.type === 'number' ? numberIn(typed?.value) : null));
  const asRead = number !== null && quantityText(number, point, reader.language);
  const requirement = requirementText(point, reader);
  const mistake = problems.find((problem) => !SHOWN_ELSEWHERE.includes(problem));
  const judged = verdict === 'nok' || (verdict === 'ok' && (requirement || asRead)) ? verdict : undefined;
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
        {[outcome, asRead, requirement].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
