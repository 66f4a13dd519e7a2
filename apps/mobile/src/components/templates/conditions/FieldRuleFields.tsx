import {
  COMPARISONS,
  findOwnField,
  kindOfHolder,
  LIMITS,
  localize,
  ownFieldName,
  type FieldRule,
  type FieldTest,
  type OwnField,
  type Reader,
} from '@loadgate/shared';
import { z } from 'zod';
import { useReader } from '../../../hooks/useReader';
import { ChipGroup, Columns, DateField, SelectField, TextField } from '../../common';
import { useOwnFields } from '../../own-fields/useOwnFields';
import { fieldRule } from './rule-starts';
import { Amount, Either, Sense, type RuleProps, Ticks } from './RuleParts';

const UNITS = ['vehicle', 'trailer', 'unit'] as const;
const valueSchema = z.number();

/** The fields that a condition can read, by id. */
export const fieldOptions = (fields: readonly OwnField[], reader: Reader) =>
  fields
    .filter(({ archived }) => !archived)
    .map((field) => ({
      value: field.id,
      label: ownFieldName(field, reader),
      detail: reader.t(`records.kind.${field.kind}.title`),
    }));

function Test({ rule: test, onChange, field }: RuleProps<FieldTest> & { field: OwnField }) {
  const reader = useReader();
  const { t, languages } = reader;
  const label = ownFieldName(field, reader);
  switch (test.type) {
    case 'number':
      return <Amount rule={test} onChange={onChange} schema={valueSchema} unit={field.unit} />;
    case 'yesNo':
      return (
        <Either
          label={label}
          yes={t('records.value.yes')}
          no={t('records.value.no')}
          value={test.is}
          onChange={(is) => onChange({ ...test, is })}
          testID="rule-yes"
        />
      );
    case 'text':
      return (
        <>
          <Sense rule={test} onChange={onChange} />
          <TextField
            hideLabel
            label={label}
            maxLength={LIMITS.shortText}
            value={test.text}
            onChangeText={(text) => onChange({ ...test, text })}
            testID="rule-text"
          />
        </>
      );
    case 'date':
      return (
        <Columns min={160} gap="sm">
          <SelectField
            hideLabel
            label={t('templates.rule.test')}
            options={COMPARISONS.map((value) => ({ value, label: t(`ownFields.dateComparison.${value}`) }))}
            value={test.comparison}
            onChange={(comparison) => onChange({ ...test, comparison })}
            testID="rule-comparison"
          />
          <DateField
            hideLabel
            label={label}
            value={test.day}
            onChange={(day) => onChange({ ...test, day: day ?? '' })}
            testID="rule-day"
          />
        </Columns>
      );
    case 'choice': {
      const names = new Map(field.choices.map((choice) => [choice.value, localize(choice.label, languages)]));
      return (
        <>
          <Sense rule={test} onChange={onChange} />
          <Ticks
            label={label}
            names={names}
            value={test.values}
            onChange={(values) => onChange({ ...test, values })}
            testID="rule-choices"
          />
        </>
      );
    }
  }
}

/** A rule on one of the organisation's own fields. `perUnit`: its section repeats for the vehicle and the trailer. */
export function FieldRuleFields({ rule, onChange, perUnit }: RuleProps<FieldRule> & { perUnit: boolean }) {
  const reader = useReader();
  const { t } = reader;
  const fields = useOwnFields();
  const found = findOwnField(fields, rule.subject, rule.key);
  const field = found?.type === rule.test.type ? found : undefined;

  function pick(id: string) {
    const picked = fields.find((each) => each.id === id);
    if (picked && picked !== field) onChange(fieldRule(picked, perUnit));
  }

  return (
    <>
      <SelectField
        hideLabel
        label={t('templates.rule.field')}
        options={fieldOptions(fields, reader)}
        value={field?.id ?? rule.key}
        valueLabel={field ? ownFieldName(field, reader) : rule.key}
        onChange={pick}
        testID="rule-field"
      />
      {kindOfHolder(rule.subject) === 'vehicles' && (
        <ChipGroup
          label={t('templates.rule.subject')}
          options={UNITS.filter((subject) => perUnit || subject !== 'unit' || subject === rule.subject).map(
            (value) => ({ value, label: t(`templates.subject.${value}`) }),
          )}
          value={UNITS.find((subject) => subject === rule.subject)}
          onChange={(subject) => onChange({ ...rule, subject })}
          testID="rule-subject"
        />
      )}
      {field && <Test rule={rule.test} field={field} onChange={(test) => onChange({ ...rule, test })} />}
    </>
  );
}
