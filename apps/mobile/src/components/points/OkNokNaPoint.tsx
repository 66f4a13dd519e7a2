import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Row, Text } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { VerdictButton } from '../inspection/points/AnswerButton';
import type { AnswerInputProps, PointView } from './point-view';

/** Three places even without NA, so that OK and NOK are under the same thumb on every card. */
function VerdictAnswer({ check, given, title }: AnswerInputProps<'okNokNa'>) {
  const { t } = useChecklistTools().reader;
  return (
    <Row role="radiogroup" aria-label={title} align="stretch">
      <VerdictButton check={check} verdict="ok" chosen={given.value === 'ok'} />
      <VerdictButton check={check} verdict="nok" chosen={given.value === 'nok'} />
      {check.point.naAllowed === false ? (
        <View style={styles.place}>
          <Text variant="meta" color="muted" align="center" maxFontSizeMultiplier={1.2}>
            {t('checklist.alwaysApplies')}
          </Text>
        </View>
      ) : (
        <VerdictButton check={check} verdict="na" chosen={given.value === 'na'} />
      )}
    </Row>
  );
}

export const okNokNaView: PointView<'okNokNa'> = {
  icon: 'check-circle-outline',
  Input: VerdictAnswer,
  Feedback: null,
  answeredByVerdict: true,
  Settings: null,
  ReportDetail: null,
};

// Padded like a button and its border, to be as wide as one.
const styles = StyleSheet.create({ place: { flex: 1, justifyContent: 'center', padding: space.sm + 1 } });
