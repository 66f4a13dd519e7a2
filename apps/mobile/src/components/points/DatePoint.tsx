import {
  confirmableDate,
  dateRuleOf,
  formatDay,
  monthCountSchema,
  patched,
  recordText,
  type DateRule,
} from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, DateField, Field, Text } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { AnswerButton } from '../inspection/points/AnswerButton';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { verdictLook } from '../inspection/verdict-look';
import { DraftNumber } from '../templates/form/DraftNumber';
import { useItemField } from '../templates/form/ItemForm';
import { PointSwitch } from '../templates/form/PointInputs';
import { DocumentTie } from './DocumentTie';
import type { AnswerInputProps, PointView } from './point-view';

/** The date on record is confirmed with one tap. Any other is typed. */
function DateAnswer({ check, given, title }: AnswerInputProps<'date'>) {
  const { change, answer, reader } = useChecklistTools();
  const { t, language } = reader;
  const [typing, setTyping] = useState(false);
  const { point, onRecord } = check;
  const offered = confirmableDate(point, onRecord);
  const value = typeof given.value === 'string' && given.value !== 'na' ? given.value : null;
  const differs = !!value && value !== offered;
  const field = (
    <DateField
      hideLabel={!offered}
      size="glove"
      label={offered ? t('known.paperDate') : title}
      precision={point.monthOnly ? 'month' : 'day'}
      value={value}
      onChange={(typed) => {
        if (offered) setTyping(true);
        change(check, { value: typed });
      }}
      testID="answer-input"
    />
  );
  const note = (text: string) => (
    <Text variant="meta" color="muted" testID="date-on-record">
      {text}
    </Text>
  );
  if (!offered || !onRecord?.expiresOn)
    return (
      <>
        <OrNotApplicable check={check}>{field}</OrNotApplicable>
        {onRecord && note(recordText(check, reader))}
      </>
    );

  const confirm = () => {
    setTyping(false);
    answer(check, offered);
  };
  const typeAnother = () => {
    setTyping(true);
    change(check, { value: null });
  };
  const failsByRecord = value === offered && check.verdict === 'nok';
  return (
    <>
      <OrNotApplicable check={check}>
        <AnswerButton
          {...verdictLook[failsByRecord ? 'nok' : 'ok']}
          label={t('known.confirm', { date: formatDay(onRecord.expiresOn, language) })}
          chosen={value === offered}
          onPress={confirm}
          style={null}
          testID="answer-on-record"
        />
      </OrNotApplicable>
      {typing || differs ? (
        field
      ) : (
        <Button
          variant="tint"
          size="min"
          icon="calendar-edit"
          label={t('known.otherDate')}
          onPress={typeAnother}
          testID="other-date"
        />
      )}
      {differs && note(t('known.worseDecides'))}
    </>
  );
}

const DATE_RULES: Record<'none' | DateRule['kind'], DateRule | undefined> = {
  none: undefined,
  notExpired: { kind: 'notExpired' },
  maxAgeMonths: { kind: 'maxAgeMonths', months: 12 },
};

function DateSettings() {
  const { t } = useTranslation();
  const [dateRule, change] = useItemField('dateRule');
  const [documentTypeId] = useItemField('documentTypeId');
  const rule = dateRuleOf({ dateRule, documentTypeId });
  // An expired document never passes, so "Any date" is no choice for one.
  const kinds = (['notExpired', 'maxAgeMonths', 'none'] as const).filter(
    (kind) => kind !== 'none' || !documentTypeId,
  );
  const label = t('templates.field.dateRule');
  return (
    <>
      <DocumentTie />
      <Field label={label}>
        <ChipGroup
          label={label}
          options={kinds.map((value) => ({
            value,
            label: t(`templates.dateRule.${value}`),
          }))}
          value={rule?.kind ?? 'none'}
          onChange={(kind) => kind !== rule?.kind && change(DATE_RULES[kind])}
          testID="date-rule"
        />
      </Field>
      {rule?.kind === 'maxAgeMonths' && (
        <DraftNumber
          keypad="whole"
          label={t('templates.column.maxAgeMonths')}
          schema={monthCountSchema}
          value={rule.months}
          unreadable={rule.unreadable}
          onChange={({ value = rule.months, unreadable }) =>
            change(patched(rule, { months: value, unreadable }))
          }
          testID="max-age-months"
        />
      )}
      {rule?.kind === 'notExpired' && (
        <DraftNumber
          keypad="whole"
          optional
          label={t('templates.graceMonths')}
          schema={monthCountSchema.optional()}
          value={rule.graceMonths}
          unreadable={rule.unreadable}
          onChange={({ value, unreadable }) => change(patched(rule, { graceMonths: value, unreadable }))}
          testID="grace-months"
        />
      )}
      <PointSwitch field="monthOnly" hint={t('templates.hint.monthOnly')} />
    </>
  );
}

export const dateView: PointView<'date'> = {
  icon: 'calendar-outline',
  Input: DateAnswer,
  Feedback: ({ check }) => <AnswerFeedback check={check} icon="calendar-clock" />,
  answeredByVerdict: false,
  Settings: DateSettings,
  ReportDetail: null,
};
