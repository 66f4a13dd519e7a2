import type { HazardClass } from '../types/master-data.types';
import type { Condition, ConditionRule, RuleSubject } from '../types/template.types';
import { exactOf, readExact } from './formulas/exact';
import type { Judgement } from './points/point-rules';
import type { AnswerRule, ConditionScope, Outcome } from './condition.types';
import { compartmentOf, productsOf } from './loads';
import { COMPARE } from './compare';
import { judgeFieldRule } from './own-fields/field-rules';
import { attributeGaps, attributeOf, type PresentUnit, unitsOf } from './units';

function subjectUnits(subject: RuleSubject, { facts, unit = 'vehicle' }: ConditionScope): PresentUnit[] {
  const wanted = subject === 'unit' ? unit : subject;
  return unitsOf(facts).filter((present) => wanted === 'combination' || present.unit === wanted);
}

/** Undefined where the class is unknown, or too broad: "Class 2" does not say whether the gas is the toxic 2.3. */
export function isOfClasses(
  actual: HazardClass | null,
  classes: readonly HazardClass[],
): boolean | undefined {
  if (actual === null) return undefined;
  if (classes.some((listed) => listed === actual || actual.startsWith(`${listed}.`))) return true;
  return classes.some((listed) => listed.startsWith(`${actual}.`)) ? undefined : false;
}

/** A compartment's repeat asks about its own product. Elsewhere, one product of the load is enough to meet the rule. */
function judgeHazardClass(
  { facts, instance }: ConditionScope,
  classes: HazardClass[],
  negated: boolean,
): Outcome {
  if (!facts.product) return ['product'];
  const compartment = compartmentOf(facts, instance);
  if (compartment?.empty) return false;
  const products = compartment?.product ? [compartment.product] : productsOf(facts);
  const listed = products.map(({ hazardClass }) => isOfClasses(hazardClass, classes));
  if (listed.includes(!negated)) return true;
  if (!listed.includes(undefined)) return false;
  // Step 1 asks for the main product's class alone.
  return products[listed.indexOf(undefined)] === facts.product ? ['hazardClass'] : [];
}

function judgeRule(rule: ConditionRule, scope: ConditionScope): Outcome {
  switch (rule.kind) {
    case 'vehicleType': {
      const units = subjectUnits(rule.subject, scope);
      return (
        units.length > 0 && units.some(({ facts }) => rule.types.includes(facts.type)) !== Boolean(rule.not)
      );
    }
    case 'attribute': {
      const units = subjectUnits(rule.subject, scope);
      const gaps = attributeGaps(units, rule.attribute);
      if (gaps.length > 0) return gaps;
      const total = units.reduce((sum, { facts }) => sum + (attributeOf(facts, rule.attribute) ?? 0), 0);
      return units.length > 0 && COMPARE[rule.comparison](total, rule.value);
    }
    case 'trailer':
      return (scope.facts.trailer !== null) === rule.present;
    case 'field':
      return judgeFieldRule(rule, scope);
    case 'fleet':
      return scope.facts.carrier.ownFleet === rule.ownFleet;
    case 'hazardClass':
      return judgeHazardClass(scope, rule.classes, Boolean(rule.not));
    default:
      return scope.judgeAnswerRule(rule);
  }
}

export function judgeCondition(condition: Condition | undefined, scope: ConditionScope): Outcome {
  if (!condition || condition.rules.length === 0) return true;
  const outcomes = condition.rules.map((rule) => judgeRule(rule, scope));
  const deciding = condition.match === 'any';
  if (outcomes.includes(deciding)) return deciding;
  const undecided = outcomes.filter((outcome) => typeof outcome !== 'boolean');
  return undecided.length > 0 ? undecided.flat() : !deciding;
}

/** An unanswered point meets no rule; it blocks Submit itself, so nothing is skipped by waiting for it. */
export function meetsAnswerRule(rule: AnswerRule, { verdict, value, calculation }: Judgement): boolean {
  if (verdict === null) return false;
  if (rule.kind === 'verdict') return rule.verdicts.includes(verdict);
  if (rule.kind === 'number' && calculation?.value) {
    // What could not be calculated hides no point.
    const { exact } = calculation.value;
    return !exact || COMPARE[rule.comparison](readExact(exact).compare(exactOf(rule.value)), 0);
  }
  if (rule.kind === 'number') return typeof value === 'number' && COMPARE[rule.comparison](value, rule.value);
  const chosen = [value].flat();
  return verdict !== 'na' && rule.optionIds.some((id) => chosen.includes(id)) !== Boolean(rule.not);
}
