import {
  type AnswerRule,
  localize,
  optionsOf,
  type Point,
  possibleVerdicts,
  rulesOf,
  unitOf,
} from '@loadgate/shared';
import { z } from 'zod';
import { useReader } from '../../../hooks/useReader';
import { ChipGroup } from '../../common';
import { answerRule } from './rule-starts';
import { Amount, type RuleProps, Sense, Ticks } from './RuleParts';

const valueSchema = z.number();

function Test({ rule, onChange, source }: RuleProps<AnswerRule> & { source: Point }) {
  const { t, languages } = useReader();
  const label = t(`templates.rule.${rule.kind}`);
  if (rule.kind === 'number')
    return <Amount rule={rule} onChange={onChange} schema={valueSchema} unit={unitOf(source)} />;
  if (rule.kind === 'verdict') {
    const offered = new Set([...possibleVerdicts(source), ...rule.verdicts]);
    return (
      <ChipGroup
        multiple
        label={label}
        options={[...offered].map((value) => ({ value, label: t(`verdict.${value}`) }))}
        value={rule.verdicts}
        onChange={(verdicts) => onChange({ ...rule, verdicts })}
        testID="rule-verdicts"
      />
    );
  }
  const names = new Map(
    optionsOf(source).map((option) => [option.id, localize(option.label, languages) || '…']),
  );
  return (
    <>
      <Sense rule={rule} onChange={onChange} />
      <Ticks
        label={label}
        names={names}
        value={rule.optionIds}
        onChange={(optionIds) => onChange({ ...rule, optionIds })}
        testID="rule-options"
      />
    </>
  );
}

export function AnswerRuleFields({ rule, onChange, source }: RuleProps<AnswerRule> & { source: Point }) {
  const { t } = useReader();
  const kinds = rulesOf(source).readBy;
  const fits = kinds.includes(rule.kind);
  return (
    <>
      {(kinds.length > 1 || !fits) && (
        <ChipGroup
          label={t('templates.rule.test')}
          options={kinds.map((value) => ({ value, label: t(`templates.rule.${value}`) }))}
          value={rule.kind}
          onChange={(kind) => kind !== rule.kind && onChange(answerRule(source, kind))}
          testID="rule-reads"
        />
      )}
      {fits && <Test rule={rule} onChange={onChange} source={source} />}
    </>
  );
}
