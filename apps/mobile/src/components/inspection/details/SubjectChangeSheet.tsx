import { subjectName } from '@loadgate/shared';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useReader } from '../../../hooks/useReader';
import { Fact, ListRow, PageSheet, Row, RowGroup, Stack, Text } from '../../common';
import { SettlingRow } from '../steps/SettlingRow';
import type { SubjectChange } from './subject-changes';

export interface SubjectQuestion {
  changes: SubjectChange[];
  /** Whether the draft holds defects, and so stays on Home if this is another truck. */
  keepsDraft: boolean;
  onAnother: () => void;
  onWrongEntry: () => void;
  onCancel: () => void;
}

/** Asked when the truck, trailer, driver or product is changed after points have been answered. */
export function SubjectChangeSheet({
  changes,
  keepsDraft,
  onAnother,
  onWrongEntry,
  onCancel,
}: SubjectQuestion) {
  const reader = useReader();
  const { t } = reader;
  // A browser's Forward button can leave Step 1 with the question open.
  const focused = useIsFocused();
  const none = t('inspection.changed.none');
  return (
    <PageSheet
      visible={focused}
      title={t('inspection.changed.title')}
      onClose={onCancel}
      testID="subject-changed"
    >
      {changes.map(({ subject, before, after }) => (
        <Stack key={subject} gap="xs">
          <Text variant="label">{subjectName(subject, reader)}</Text>
          <Row align="flex-start">
            <Stack style={styles.half}>
              <Fact label={t('inspection.changed.before')} value={before.name || none} />
            </Stack>
            <Stack style={styles.half}>
              <Fact label={t('inspection.changed.after')} value={after.name || none} />
            </Stack>
          </Row>
        </Stack>
      ))}
      <SettlingRow>
        <Stack grow>
          <RowGroup>
            <ListRow
              icon="swap-horizontal"
              title={t(`inspection.changed.another.${changes[0]?.subject ?? 'vehicle'}`)}
              subtitle={t(`inspection.changed.${keepsDraft ? 'answerAgainKeepDraft' : 'answerAgain'}`)}
              onPress={onAnother}
              testID="answer-again"
            />
            <ListRow
              icon="pencil-outline"
              title={t('inspection.changed.wrongEntry')}
              subtitle={t('inspection.changed.keepAnswers')}
              onPress={onWrongEntry}
              testID="keep-answers"
            />
          </RowGroup>
        </Stack>
      </SettlingRow>
    </PageSheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
