import { optionsOf, unitOf } from '../rules/answers';
import { localize } from '../rules/text';
import type { Condition, ConditionRule, Point } from '../types/template.types';
import { formatNumber } from './formats';
import { hazardClassText, type Reader } from './inspection-wording';
import { fieldRuleText } from './own-field-wording';
import type { OwnFieldFact } from '../types/own-field.types';

type Points = ReadonlyMap<string, Point>;

/** A point's label in quotes, for a sentence. */
export const pointName = (point: Point | undefined, { t, languages }: Reader) =>
  point
    ? t('templates.sentence.quoted', {
        text: localize(point.label, languages) || t('templates.unnamedPoint'),
      })
    : t('templates.sentence.deletedPoint');

function ruleText(
  rule: ConditionRule,
  points: Points,
  reader: Reader,
  ownFields: readonly OwnFieldFact[],
): string {
  const { t, language, languages } = reader;
  const anyOf = (names: string[]) => names.join(t('templates.sentence.or')) || '…';
  const sense = 'not' in rule && rule.not ? 'isNot' : 'is';
  const source = 'pointId' in rule ? points.get(rule.pointId) : undefined;
  const quote = (text: string) => t('templates.sentence.quoted', { text });
  const point = pointName(source, reader);
  const amount =
    'comparison' in rule
      ? `${t(`templates.comparison.${rule.comparison}`)} ${rule.unreadable === undefined ? formatNumber(rule.value, language) : '…'}`
      : '';

  switch (rule.kind) {
    case 'vehicleType':
      return t(`templates.sentence.type.${sense}`, {
        subject: t(`templates.sentence.subject.${rule.subject}`),
        types: anyOf(rule.types.map((type) => t(`vehicleType.${type}`))),
      });
    case 'attribute':
      return t(`templates.sentence.attribute.${rule.attribute}`, {
        subject: t(`templates.sentence.subject.${rule.subject}`),
        amount,
      });
    case 'trailer':
      return t(rule.present ? 'templates.sentence.trailer' : 'templates.sentence.noTrailer');
    case 'field':
      return fieldRuleText(rule, ownFields, reader);
    case 'fleet':
      return t(rule.ownFleet ? 'templates.sentence.ownFleet' : 'templates.sentence.partner');
    case 'hazardClass':
      if (rule.classes.join() === 'none')
        return t(rule.not ? 'templates.sentence.dangerous' : 'templates.sentence.harmless');
      return t(`templates.sentence.product.${sense}`, {
        classes: anyOf(rule.classes.map((hazardClass) => hazardClassText(hazardClass, reader))),
      });
    case 'verdict':
      return t('templates.sentence.answer.is', {
        point,
        answer: anyOf(rule.verdicts.map((verdict) => t(`verdict.${verdict}`))),
      });
    case 'number':
      return t('templates.sentence.answer.is', {
        point,
        answer: `${amount} ${(source && unitOf(source)) ?? ''}`.trim(),
      });
    case 'option': {
      const labels = new Map((source ? optionsOf(source) : []).map(({ id, label }) => [id, label]));
      const names = rule.optionIds.map((id) =>
        labels.has(id) ? quote(localize(labels.get(id), languages)) : t('templates.sentence.deletedOption'),
      );
      return t(`templates.sentence.answer.${sense}`, { point, answer: anyOf(names) });
    }
  }
}

/** "Shown when there is a trailer, and the product is Class 3." */
export function conditionSentence(
  condition: Condition | undefined,
  points: Points,
  reader: Reader,
  ownFields: readonly OwnFieldFact[] = [],
): string {
  const { t } = reader;
  if (!condition || condition.rules.length === 0) return t('templates.sentence.always');
  const rules = condition.rules.map((rule) => ruleText(rule, points, reader, ownFields));
  return t('templates.sentence.shownWhen', { rules: rules.join(t(`templates.sentence.${condition.match}`)) });
}
