import { type DateRule, monthCountSchema, patched } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DateField, Field } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { DraftNumber } from '../templates/form/DraftNumber';
import { useItemField } from '../templates/form/ItemForm';
import { PointSwitch } from '../templates/form/PointInputs';
import type { AnswerInputProps, PointView } from './point-view';

function DateAnswer({ check, given, title }: AnswerInputProps<'date'>) {
  const { change } = useChecklistTools();
  return (
    <OrNotApplicable check={check}>
      <DateField
        hideLabel
        size="glove"
        label={title}
        precision={check.point.monthOnly ? 'month' : 'day'}
        value={typeof given.value === 'string' && given.value !== 'na' ? given.value : null}
        onChange={(value) => change(check, { value })}
        testID="answer-input"
      />
    </OrNotApplicable>
  );
}

const DATE_RULES: Record<'none' | DateRule['kind'], DateRule | undefined> = {
  none: undefined,
  notExpired: { kind: 'notExpired' },
  maxAgeMonths: { kind: 'maxAgeMonths', months: 12 },
};

function DateSettings() {
  const { t } = useTranslation();
  const [rule, change] = useItemField('dateRule');
  const label = t('templates.field.dateRule');
  return (
    <>
      <Field label={label}>
        <ChipGroup
          label={label}
          options={(['notExpired', 'maxAgeMonths', 'none'] as const).map((value) => ({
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
