import { StyleSheet } from 'react-native';
import { Row } from '../../common';
import type { AnswerInputProps } from '../../points/point-view';
import { useChecklistTools } from '../checklist/checklist-context';
import { AnswerButton } from '../points/AnswerButton';
import { verdictLook } from '../verdict-look';

const ANSWERS = [
  { verdict: 'ok', name: 'repaired' },
  { verdict: 'nok', name: 'stillThere' },
] as const;

/** The two answers about an open defect that the checklist does not cover. */
export function RecheckAnswer({ check, given, title }: AnswerInputProps) {
  const { reader, answer } = useChecklistTools();
  return (
    <Row role="radiogroup" aria-label={title} align="stretch">
      {ANSWERS.map(({ verdict, name }) => (
        <AnswerButton
          key={verdict}
          {...verdictLook[verdict]}
          label={reader.t(`recheck.${name}`)}
          chosen={given.value === verdict}
          onPress={() => answer(check, verdict)}
          style={styles.button}
          testID={`answer-${verdict}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, justifyContent: 'center' } });
