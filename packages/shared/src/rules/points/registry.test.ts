import { afterEach, describe, expect, test, vi } from 'vitest';
import { POINT_OF_EACH_TYPE, sampleAnswer, sampleFacts, samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { pointSchema } from '../../types/template.types';
import { answerText, readerFor, requirementText } from '../../wording/inspection-wording';
import { evaluateInspection } from '../evaluate';
import { withOwnSettingsOnly } from '../templates/editing';
import { checkTemplate } from '../templates/publishing-checks';
import { templateTexts } from '../templates/translations';
import { accept } from './point-rules';
import { POINT_RULES, SETTING_SCHEMAS } from './registry';

const points = Object.values(POINT_OF_EACH_TYPE);
const reader = readerFor('en');
const evaluate = (sections, answers) =>
  evaluateInspection({ template: { sections }, facts: sampleFacts(), answers, evaluatedOn: '2027-01-06' });

describe.each(points)('a $type point', (point) => {
  const { settings } = POINT_RULES[point.type];
  const withLeftovers = pointSchema.parse(Object.assign({}, ...points, point));

  test('has a sample with all of its settings, none of which another type redefines', () => {
    for (const [name, schema] of Object.entries(settings)) {
      expect(SETTING_SCHEMAS[name]).toBe(schema);
      if (name !== 'unreadable') expect(point).toHaveProperty(name);
    }
  });

  test('keeps the settings of other types until it is published', () => {
    expect(withLeftovers).toMatchObject({ min: 20, multiple: true });
    expect(withOwnSettingsOnly([sampleSection('s', [withLeftovers])])[0].points).toEqual([point]);
  });

  test.each(['ok', 'nok', 'na', 50, '90', 'residue', '2020-01', null])(
    'treats %s the same whatever settings of other types it holds',
    (value) => {
      const [clean, mixed] = [point, withLeftovers].map((each) => {
        const sections = [sampleSection('s', [each])];
        const [check] = evaluate(sections, [sampleAnswer(point.id, value)]).checks;
        return [
          check.verdict,
          check.problems,
          answerText(check, reader),
          requirementText(each, reader),
          checkTemplate(sections),
          templateTexts(sections).map(({ key }) => key),
        ];
      });
      expect(mixed).toEqual(clean);
    },
  );
});

describe('a judge', () => {
  const { needsValue } = POINT_RULES.text;
  afterEach(() => {
    vi.restoreAllMocks();
    POINT_RULES.text.needsValue = needsValue;
  });

  test('reads the facts and the earlier answers that apply, with no value of its own', () => {
    POINT_RULES.text.needsValue = false;
    vi.spyOn(POINT_RULES.text, 'judge').mockImplementation((_point, _answer, { earlier, facts }) => {
      const total = earlier('load').reduce((sum, { value }) => sum + value, 0);
      return accept(total, total <= facts.vehicle.permittedMassKg);
    });
    const sections = [
      sampleSection('each', [samplePoint('load', { type: 'number' })], { repeat: { kind: 'compartment' } }),
      sampleSection('all', [samplePoint('total', { type: 'text' })]),
    ];
    const answers = [1, 2, 3].map((number) =>
      sampleAnswer('load', 13_001, { instance: `vehicle.${number}` }),
    );
    expect(evaluate(sections, answers).checks.at(-1)).toMatchObject({
      verdict: 'nok',
      answer: { value: 26_002 },
    });
  });

  test('may give no verdict without blocking Submit', () => {
    POINT_RULES.text.needsValue = false;
    vi.spyOn(POINT_RULES.text, 'judge').mockReturnValue({ verdict: null, value: null });
    const { blockers, result } = evaluate([sampleSection('s', [samplePoint('read', { type: 'text' })])], []);
    expect([result, blockers.filter(({ check }) => check)]).toEqual(['pass', []]);
  });
});
