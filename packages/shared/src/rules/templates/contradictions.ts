import { HAZARD_CLASSES, VEHICLE_TYPES } from '../../types/master-data.types';
import type { Condition, ConditionRule } from '../../types/template.types';
import { judgeCondition } from '../conditions';
import { SAMPLE_TRUCK, SAMPLE_UNITS, truckFacts, type SampleTruck } from './sample-truck';
import { valuesAround } from '../own-fields/field-rules';
import { FACT_HOLDERS } from '../../types/own-field.types';

const UNITS = VEHICLE_TYPES.map((type) => SAMPLE_UNITS[type]);

/** Rules can only contradict each other where they ask about the same thing. */
function topicOf(rule: ConditionRule): string {
  if (rule.kind === 'attribute') return `${rule.subject}.${rule.attribute}`;
  if (rule.kind === 'field') return `${rule.subject}.fields.${rule.key}`;
  return rule.kind === 'vehicleType' ? 'trailer' : rule.kind;
}

/** Trucks that between them take every value which this rule tells apart. */
function trucksFor(rule: ConditionRule): Partial<SampleTruck>[] {
  switch (rule.kind) {
    case 'fleet':
      return [{ ownFleet: true }, { ownFleet: false }];
    case 'hazardClass':
      return HAZARD_CLASSES.map((hazardClass) => ({ hazardClass }));
    case 'trailer':
    case 'vehicleType':
      return UNITS.flatMap((vehicle) => [null, ...UNITS].map((trailer) => ({ vehicle, trailer })));
    case 'attribute':
      return [-1, 0, 1].flatMap((step) => {
        const value = Math.max(0, Math.round(rule.value) + step);
        const unit = { ...SAMPLE_UNITS.rigid, [rule.attribute]: value };
        return [null, unit].map((trailer) => ({ vehicle: unit, trailer }));
      });
    case 'field':
      return valuesAround(rule.test).map((value) => ({
        trailer: SAMPLE_UNITS.trailer,
        fields: Object.fromEntries(FACT_HOLDERS.map((holder) => [holder, { [rule.key]: value }])),
      }));
    default:
      return [{}];
  }
}

function someTruckMeets(rules: ConditionRule[]): boolean {
  return rules.flatMap(trucksFor).some((truck) => {
    const facts = truckFacts({ ...SAMPLE_TRUCK, ...truck });
    return (['vehicle', 'trailer'] as const).some(
      (unit) =>
        judgeCondition({ match: 'all', rules }, { facts, unit, judgeAnswerRule: () => true }) === true,
    );
  });
}

/** Whether no truck can meet all of these conditions, as with "class 3" and "class 8". */
export function contradict(conditions: readonly (Condition | undefined)[]): boolean {
  const binding = conditions.flatMap((condition) =>
    condition && (condition.match === 'all' || condition.rules.length === 1) ? condition.rules : [],
  );
  return [...new Set(binding.map(topicOf))].some(
    (topic) => !someTruckMeets(binding.filter((rule) => topicOf(rule) === topic)),
  );
}
