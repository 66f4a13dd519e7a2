import { blockerText, findingTitle } from '@loadgate/shared';
import { View } from 'react-native';
import { BarText, inkOn, makeStyles, radius, space, useTheme } from '../../../theme';
import { Button, Callout, Icon, resultLook, Row, Text } from '../../common';
import { useChecklistState, useChecklistTools } from './checklist-context';
import { isMissing } from './checklist-state';
import { column } from './column';

interface ChecklistFooterProps {
  showResult: boolean;
  onNextMissing: () => void;
  onFinish?: () => void;
}

/** The verdict shows down here: above the list, it would push the cards from under the thumb. */
export function ChecklistFooter({ showResult, onNextMissing, onFinish }: ChecklistFooterProps) {
  const { t } = useChecklistTools().reader;
  const styles = useStyles();
  const incomplete = useChecklistState(({ evaluation }) => evaluation.checks.some(isMissing));
  const refused = useChecklistState(({ evaluation }) => evaluation.result === 'fail');
  return (
    <View style={styles.footer}>
      <BarText>
        <SizeWarning />
        <View style={[column, styles.halves]}>
          <View style={styles.half}>{(refused || (showResult && !incomplete)) && <RunningResult />}</View>
          <Row gap="md" align="stretch" style={[styles.half, styles.buttons]}>
            {onFinish && (
              <Button
                grow={!incomplete}
                size="glove"
                variant={incomplete ? 'outline' : 'solid'}
                icon={incomplete ? undefined : 'arrow-right'}
                label={t('inspection.steps.conclusion')}
                onPress={onFinish}
                testID="to-conclusion"
              />
            )}
            {incomplete && (
              <Button
                grow
                size="glove"
                icon="arrow-down"
                label={t('checklist.nextMissing')}
                onPress={onNextMissing}
                testID="next-missing"
              />
            )}
          </Row>
        </View>
      </BarText>
    </View>
  );
}

/** Warns that the checklist is too large to submit, before the inspector answers it all. */
function SizeWarning() {
  const { reader } = useChecklistTools();
  const styles = useStyles();
  const message = useChecklistState(({ evaluation: { blockers } }) => {
    const passed = blockers.find(({ reason }) => reason === 'tooManyAnswers' || reason === 'tooMuchText');
    return passed && blockerText(passed, reader);
  });
  if (!message) return null;
  return (
    <View style={[column, styles.limit]}>
      <Callout tone="warning" message={message} testID="passed-limit" />
    </View>
  );
}

function RunningResult() {
  const { reader } = useChecklistTools();
  const styles = useStyles();
  const result = useChecklistState(({ evaluation }) => evaluation.result);
  const cause = useChecklistState(
    ({ evaluation: { findings } }) => findings[0] && findingTitle(findings[0], reader),
  );
  const { tone, icon } = resultLook[result];
  const backgroundColor = useTheme().tones[tone].solid;
  const ink = inkOn(tone);
  return (
    <Row role="alert" testID="running-result" style={[styles.result, { backgroundColor }]}>
      <Icon name={icon} color={ink} />
      <Text color={ink} numberOfLines={1} style={styles.words}>
        <Text variant="cardTitle" color={ink} bold>
          {reader.t(`result.${result}`)}
        </Text>
        {!!cause && ` · ${cause}`}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    paddingBottom: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  // Side by side where there is room. The verdict keeps its half while empty, so that the buttons never move.
  halves: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
  limit: { marginTop: space.sm },
  buttons: { marginTop: space.sm },
  result: {
    flexGrow: 1,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
}));
