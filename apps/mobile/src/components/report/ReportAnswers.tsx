import {
  answerText,
  carriedText,
  checkRequirementText,
  checkTitle,
  instanceText,
  isRepaired,
  isUnchecked,
  localize,
  recheckText,
  repairText,
  verdictText,
  type Check,
  type CheckGroup,
} from '@loadgate/shared';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReader } from '../../hooks/useReader';
import { makeStyles, space } from '../../theme';
import { Badge, Card, Divider, Icon, IconButton, Row, Section, Stack, Text, Touchable } from '../common';
import { verdictLook } from '../inspection/verdict-look';
import { viewOf } from '../points/point-views';
import { ReportPhotos } from './ReportPhotos';
import type { ShownReport } from './useReport';

interface AnswersProps {
  shown: ShownReport;
  onOpenSheet: (sheetId: string) => void;
}

/** Beyond this, sections open one at a time, so that the verdict shows at once. */
const MOST_OPEN_POINTS = 120;

export const ReportAnswers = memo(function ReportAnswers(props: AnswersProps) {
  const { t } = useReader();
  return (
    <Section title={t('reportText.answers')} testID="report-answers">
      {props.shown.groups.map((group) => (
        <GroupCard key={group.key} group={group} {...props} />
      ))}
    </Section>
  );
});

function GroupCard({ group: { section, instance, checks }, ...props }: AnswersProps & { group: CheckGroup }) {
  const reader = useReader();
  const themed = useStyles();
  const [open, setOpen] = useState(props.shown.checks.length <= MOST_OPEN_POINTS);
  const failed = checks.filter(({ verdict }) => verdict === 'nok').length;
  return (
    <Card flush>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.heading}>
        <Row grow wrap justify="flex-end">
          <Row wrap style={themed.words}>
            <Text variant="cardTitle" bold style={styles.shrink}>
              {localize(section.title, reader.languages)}
            </Text>
            {instance && <Badge tone="primary" label={instanceText(instance, reader)} />}
          </Row>
          {failed > 0 && <Badge tone="nok" label={`${reader.t('verdict.nok')} ${failed}`} />}
        </Row>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {open && checks.map((check) => <AnswerRow key={check.key} check={check} {...props} />)}
    </Card>
  );
}

function AnswerRow({ check, shown, onOpenSheet }: AnswersProps & { check: Check }) {
  const reader = useReader();
  const themed = useStyles();
  const { point, verdict, answer } = check;
  const { sheetId } = point;
  const label = check.recheck ? checkTitle(check, reader) : localize(point.label, reader.languages);
  const value = isRepaired(check) ? repairText(check, reader) : answerText(check, reader);
  const note = [
    point.critical && reader.t('finding.critical'),
    recheckText(check, reader, shown.report.timezone),
    checkRequirementText(check, reader),
    point.legalReference,
    carriedText(answer, shown.report.timezone, reader),
  ]
    .filter(Boolean)
    .join(' · ');
  const { ReportDetail } = viewOf(point);
  return (
    <>
      <Divider />
      <Stack gap="sm" style={styles.answer} testID={`report-answer-${check.key}`}>
        <Row wrap justify="flex-end">
          <Stack gap="none" style={themed.words}>
            <Text>{label}</Text>
            {!!value && (
              <Text variant="cardTitle" selectable>
                {value}
              </Text>
            )}
            {!!note && (
              <Text variant="meta" color="muted">
                {note}
              </Text>
            )}
          </Stack>
          {!!sheetId && (
            <IconButton
              icon="information-outline"
              color="primary"
              label={reader.t('report.openSheet', { label })}
              onPress={() => onOpenSheet(sheetId)}
              testID="open-sheet"
            />
          )}
          {isRepaired(check) && (
            <Badge tone="warning" icon="wrench-outline" label={reader.t('repair.title')} />
          )}
          {isUnchecked(check) && <Badge label={reader.t('turnAway.notChecked')} />}
          {verdict && <Badge {...verdictLook[verdict]} label={verdictText(check, reader)} />}
        </Row>
        {!!answer.comment && (
          <Text color="muted" selectable>
            {answer.comment}
          </Text>
        )}
        {ReportDetail && <ReportDetail check={check} label={label} shown={shown} />}
        {verdict !== 'nok' && !isRepaired(check) && answer.photoIds.length > 0 && (
          <ReportPhotos check={check} shown={shown} />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  answer: { paddingHorizontal: space.lg, paddingVertical: space.md },
  shrink: { flexShrink: 1 },
});

const useStyles = makeStyles(({ textScale }) => ({
  // In large text, the verdict goes below rather than break the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale },
}));
