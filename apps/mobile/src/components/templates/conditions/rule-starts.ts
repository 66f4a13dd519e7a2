import {
  type AnswerRule,
  type ConditionRule,
  type Point,
  possibleVerdicts,
  rulesOf,
  type RuleSubject,
  type FieldRule,
  type FieldTest,
  type OwnField,
} from '@loadgate/shared';

export const FACT_TOPICS = ['hazardClass', 'vehicleType', 'attribute', 'trailer', 'fleet'] as const;
export type FactTopic = (typeof FACT_TOPICS)[number];

/** Lists start empty, which the publishing checks report until something is chosen. */
export function factRule(topic: FactTopic, subject: RuleSubject): ConditionRule {
  switch (topic) {
    case 'hazardClass':
      return { kind: topic, classes: [] };
    case 'vehicleType':
      return { kind: topic, subject, types: [] };
    case 'attribute':
      return { kind: topic, subject, attribute: 'permittedMassKg', comparison: 'over', value: 3500 };
    case 'trailer':
      return { kind: topic, present: true };
    case 'fleet':
      return { kind: topic, ownFleet: true };
  }
}

const FIRST_TESTS: Record<OwnField['type'], FieldTest> = {
  text: { type: 'text', text: '' },
  number: { type: 'number', comparison: 'over', value: 0 },
  choice: { type: 'choice', values: [] },
  yesNo: { type: 'yesNo', is: true },
  date: { type: 'date', comparison: 'under', day: '' },
};

export function fieldRule({ kind, key, type }: OwnField, perUnit: boolean): FieldRule {
  const subjects = {
    vehicles: perUnit ? 'unit' : 'vehicle',
    drivers: 'driver',
    carriers: 'carrier',
    products: 'product',
  } as const;
  return { kind: 'field', subject: subjects[kind], key, test: FIRST_TESTS[type] };
}

export function answerRule(point: Point, kind = rulesOf(point).readBy[0]): AnswerRule {
  const pointId = point.id;
  if (kind === 'option') return { kind, pointId, optionIds: [] };
  if (kind === 'number') return { kind, pointId, comparison: 'over', value: 0 };
  return { kind: 'verdict', pointId, verdicts: possibleVerdicts(point).includes('nok') ? ['nok'] : [] };
}
