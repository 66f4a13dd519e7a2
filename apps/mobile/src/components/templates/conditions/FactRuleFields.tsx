import {
  type AnswerRule,
  type ConditionRule,
  HAZARD_CLASSES,
  hazardClassText,
  type RuleSubject,
  VEHICLE_ATTRIBUTES,
  VEHICLE_TYPES,
  type FieldRule,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup, MultiSelectField, SelectField } from '../../common';
import { Amount, Either, type RuleProps, Sense } from './RuleParts';

// Whole numbers only, so that 3.5 meant as tonnes is not read as kilograms.
const countSchema = z.int().min(0);

interface FactRuleProps extends RuleProps<Exclude<ConditionRule, AnswerRule | FieldRule>> {
  subjects: readonly RuleSubject[];
}

export function FactRuleFields({ rule, onChange, subjects }: FactRuleProps) {
  const { t } = useTranslation();
  const topic = t(`templates.rule.${rule.kind}`);
  const subject = 'subject' in rule && (
    <SelectField
      hideLabel
      label={t('templates.rule.subject')}
      options={subjects.map((value) => ({ value, label: t(`templates.subject.${value}`) }))}
      value={rule.subject}
      valueLabel={t(`templates.subject.${rule.subject}`)}
      onChange={(next) => onChange({ ...rule, subject: next })}
      testID="rule-subject"
    />
  );

  switch (rule.kind) {
    case 'trailer':
      return (
        <Either
          label={topic}
          yes={t('templates.rule.withTrailer')}
          no={t('templates.rule.noTrailer')}
          value={rule.present}
          onChange={(present) => onChange({ ...rule, present })}
          testID="rule-trailer"
        />
      );
    case 'fleet':
      return (
        <Either
          label={topic}
          yes={t('templates.rule.ownFleet')}
          no={t('templates.rule.partner')}
          value={rule.ownFleet}
          onChange={(ownFleet) => onChange({ ...rule, ownFleet })}
          testID="rule-fleet"
        />
      );
    case 'hazardClass':
      return (
        <>
          <Sense rule={rule} onChange={onChange} />
          <MultiSelectField
            hideLabel
            label={topic}
            placeholder={t('templates.rule.chooseClasses')}
            options={HAZARD_CLASSES.map((value) => ({ value, label: hazardClassText(value, { t }) }))}
            value={rule.classes}
            onChange={(classes) => onChange({ ...rule, classes })}
            testID="rule-classes"
          />
        </>
      );
    case 'vehicleType':
      return (
        <>
          {subject}
          <Sense rule={rule} onChange={onChange} />
          <ChipGroup
            multiple
            label={topic}
            options={VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }))}
            value={rule.types}
            onChange={(types) => onChange({ ...rule, types })}
            testID="rule-types"
          />
        </>
      );
    case 'attribute':
      return (
        <>
          {subject}
          <SelectField
            hideLabel
            label={topic}
            options={VEHICLE_ATTRIBUTES.map((value) => ({ value, label: t(`attribute.${value}`) }))}
            value={rule.attribute}
            onChange={(attribute) =>
              onChange({ ...rule, attribute, value: attribute === 'permittedMassKg' ? 3500 : 2 })
            }
            testID="rule-attribute"
          />
          <Amount rule={rule} onChange={onChange} schema={countSchema} />
        </>
      );
  }
}
