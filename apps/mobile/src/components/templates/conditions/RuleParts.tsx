import { type Comparison, COMPARISONS, patched } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChipGroup, Columns, SelectField } from '../../common';
import { DraftNumber } from '../form/DraftNumber';

export interface RuleProps<Rule> {
  rule: Rule;
  onChange: (rule: Rule) => void;
}

interface EitherProps {
  label: string;
  yes: string;
  no: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function Either({ label, yes, no, value, onChange, testID }: EitherProps) {
  return (
    <ChipGroup
      label={label}
      options={[
        { value: 'yes', label: yes },
        { value: 'no', label: no },
      ]}
      value={value ? 'yes' : 'no'}
      onChange={(choice) => onChange(choice === 'yes')}
      testID={testID}
    />
  );
}

export function Sense<Rule extends { not?: boolean }>({ rule, onChange }: RuleProps<Rule>) {
  const { t } = useTranslation();
  return (
    <Either
      label={t('templates.rule.test')}
      yes={t('templates.rule.is')}
      no={t('templates.rule.isNot')}
      value={!rule.not}
      onChange={(is) => onChange({ ...rule, not: !is })}
      testID="rule-is"
    />
  );
}

interface TicksProps {
  label: string;
  /** What can be ticked, by id. */
  names: ReadonlyMap<string, string>;
  value: string[];
  onChange: (value: string[]) => void;
  testID: string;
}

/** A deleted option stays in view until it is unticked. */
export function Ticks({ names, ...rest }: TicksProps) {
  const { t } = useTranslation();
  const options = [...new Set([...names.keys(), ...rest.value])].map((value) => ({
    value,
    label: names.get(value) ?? t('templates.sentence.deletedOption'),
  }));
  return <ChipGroup multiple options={options} {...rest} />;
}

export function Amount<Rule extends { comparison: Comparison; value: number; unreadable?: string }>({
  rule,
  onChange,
  schema,
  unit,
}: RuleProps<Rule> & { schema: z.ZodType<number>; unit?: string }) {
  const { t } = useTranslation();
  return (
    <Columns min={120} gap="sm">
      <SelectField
        hideLabel
        label={t('templates.rule.test')}
        options={COMPARISONS.map((value) => ({ value, label: t(`templates.comparison.${value}`) }))}
        value={rule.comparison}
        onChange={(comparison) => onChange({ ...rule, comparison })}
        testID="rule-comparison"
      />
      <DraftNumber
        keypad="signed"
        hideLabel
        label={t('templates.rule.number')}
        suffix={unit}
        schema={schema}
        value={rule.value}
        unreadable={rule.unreadable}
        onChange={({ value = rule.value, unreadable }) =>
          onChange(patched<Rule>(rule, { ...rule, value, unreadable }))
        }
        testID="rule-value"
      />
    </Columns>
  );
}
