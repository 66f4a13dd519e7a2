import { describe, expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { answerText, checkRequirementText, readerFor } from '../../wording/inspection-wording';
import { repairText } from '../../wording/repair-wording';
import { workingTexts } from '../../wording/working-wording';
import { evaluateInspection } from '../evaluate';
import { factGaps } from '../fact-gaps';
import { secondLook } from '../receipt/second-look';
import { copyOfSection, dependentCount } from '../templates/editing';
import { checkTemplate } from '../templates/publishing-checks';

const reader = readerFor('en');
const DAY = '2027-01-06';
const number = (id, settings = {}) => samplePoint(id, { type: 'number', ...settings });
const calculated = (id, formula, settings = {}) =>
  samplePoint(id, { type: 'calculated', formula, ...settings });
const each = (id, kind, ...points) => sampleSection(id, points, { repeat: { kind } });
const once = (...points) => sampleSection('once', points);
const NEVER = { condition: { match: 'all', rules: [{ kind: 'fleet', ownFleet: true }] } };

const TARE = { kind: 'vehicles', key: 'tareKg', label: { en: 'Tare' }, type: 'number' };
const truck = (vehicle = {}, rest = {}) =>
  sampleFacts({
    vehicle: { compartmentLitres: [12_000, 11_000], fields: { tareKg: 7520 }, ...vehicle },
    product: { name: 'Diesel', densityKgPerLitre: 0.84 },
    ownFields: [TARE],
    ...rest,
  });
const trailer = (fields) => ({
  trailer: { plate: 'TR-1', type: 'trailer', axles: 1, compartments: 1, fields },
});
const WITH_PETROL = {
  compartmentProducts: { 'vehicle.2': { id: sampleId(1), name: 'Petrol', densityKgPerLitre: 0.75 } },
};

const GROSS = 'sum(${litres} * ${product.densityKgPerLitre}) + ${vehicle.tareKg}';
const payload = (formula = GROSS, ofLitres = {}) => [
  each('compartments', 'compartment', number('litres', { unit: 'L', ...ofLitres })),
  once(
    calculated('gross', formula, { critical: true, unit: 'kg', maxFormula: '${vehicle.permittedMassKg}' }),
  ),
];
const loaded = (...litres) =>
  litres.map((value, index) => sampleAnswer('litres', value, { instance: `vehicle.${index + 1}` }));
const evaluate = (sections, answers, facts = truck()) =>
  evaluateInspection({ template: { sections }, facts, answers, evaluatedOn: DAY });
const last = (...input) => evaluate(...input).checks.at(-1);
const shown = (check) => [check.verdict, answerText(check, reader), ...workingTexts(check, reader)];

describe('a calculated point', () => {
  test('clears a load exactly at the limit, and refuses one litre more', () => {
    const check = last(payload(), loaded(12_000, 10_000));
    expect(shown(check)).toEqual(['ok', '26,000 kg', '12,000 × 0.84 + 10,000 × 0.84 + 7,520 = 26,000 kg']);
    expect(checkRequirementText(check, reader)).toBe('At most 26,000 kg');
    const over = evaluate(payload(), loaded(12_000, 10_001));
    expect([over.result, over.checks.at(-1).problems]).toEqual([
      'fail',
      ['commentRequired', 'photoRequired'],
    ]);
  });

  test.each([1, 'na', 'ok'])('takes no notice of a value of %s that is sent for it', (value) => {
    const check = last(payload(), [...loaded(12_000, 10_001), sampleAnswer('gross', value)]);
    expect(check).toMatchObject({ verdict: 'nok', answer: { value: 26_000.84 } });
  });

  test('waits for its inputs', () => {
    expect(last(payload(), loaded(12_000))).toMatchObject({ verdict: null, problems: ['unanswered'] });
  });

  test('uses the density of each compartment, and never one product for a mixed load', () => {
    const mixed = truck({}, WITH_PETROL);
    expect(last(payload(), loaded(1000, 1000), mixed).answer.value).toBe(9110);
    const check = last(payload('sum(${litres}) * ${product.densityKgPerLitre}'), loaded(1000, 1000), mixed);
    expect([check.verdict, check.calculation.value.failure.reason]).toEqual(['nok', 'severalProducts']);
  });

  test.each([
    [GROSS, loaded(1, 'na'), truck(), '“litres (Compartment 2)” is NA, and a number is needed'],
    ['count(${litres})', loaded(1, 'na'), truck(), '“litres (Compartment 2)” is NA, and a number is needed'],
    ['1 / sum(${litres})', loaded(0, 0), truck(), 'It divides by zero'],
    [GROSS, loaded(1, 1), truck({ fields: {} }), 'Not known: Tare (Vehicle)'],
    ['${trailer.tareKg}', loaded(1, 1), truck(), 'It needs a trailer’s value, and there is no trailer'],
  ])(
    'is a NOK that says why, and can be submitted, where %s has no result',
    (formula, answers, facts, why) => {
      const noted = sampleAnswer('gross', null, { comment: 'Cannot tell', photoIds: [sampleId(1)] });
      const check = last(payload(formula), [...answers, noted], facts);
      expect([check.verdict, check.problems, workingTexts(check, reader).at(-1)]).toEqual(['nok', [], why]);
    },
  );

  test('reads a trailer that may not be there, but not past an unknown value', () => {
    const sections = [once(calculated('tare', '${vehicle.tareKg} + coalesce(${trailer.tareKg}, 0)'))];
    expect(last(sections, []).answer.value).toBe(7520);
    expect(last(sections, [], truck({}, trailer({ tareKg: 6000 }))).answer.value).toBe(13_520);
    expect(last(sections, [], truck({}, trailer({}))).verdict).toBe('nok');
  });

  test.each([
    ['sum(${a}, ${hidden})', 5],
    ['${a} + ${hidden} * 2', 5],
    ['sum(${hidden})', 0],
    ['count(${a}, ${hidden})', 1],
    ['min(${a}, ${hidden})', 5],
    ['coalesce(${a} * ${hidden}, 7)', 7],
    ['${a} * ${hidden} + 1', null],
    ['sum(${a} / ${hidden})', null],
    ['${hidden}', null],
  ])('leaves a hidden answer out of a sum, and never an answer with it: %s', (formula, value) => {
    const sections = [once(number('a'), number('hidden', NEVER), calculated('c', formula))];
    const check = last(sections, [sampleAnswer('a', 5), sampleAnswer('hidden', 100)]);
    expect([check.answer.value, check.verdict]).toEqual([value, value === null ? 'nok' : 'ok']);
  });

  test('reads its own pass, and all passes in an aggregate of one argument', () => {
    const sections = [
      each('first', 'compartment', number('litres')),
      each('second', 'compartment', calculated('share', 'max(${litres}, 0) / sum(${litres})')),
      each('units', 'unit', calculated('ofUnit', 'sum(${litres})')),
      once(calculated('whole', 'sum(${share})')),
    ];
    const answers = [...loaded(1, 2), sampleAnswer('litres', 3, { instance: 'trailer.1' })];
    const values = evaluate(sections, answers, truck({}, trailer({}))).checks.map(
      ({ answer }) => answer.value,
    );
    expect(values.slice(3)).toEqual([1 / 6, 1 / 3, 1 / 2, 3, 3, 1]);
  });

  test('shows a point by its number, and hides none when it has no result', () => {
    const condition = {
      match: 'all',
      rules: [{ kind: 'number', pointId: 'c', comparison: 'over', value: 1 }],
    };
    const sections = [once(number('a'), calculated('c', '3 / ${a}'), samplePoint('more', { condition }))];
    expect([3, 2, 0].map((a) => last(sections, [sampleAnswer('a', a)]).key)).toEqual(['c', 'more', 'more']);
  });

  test('is repaired on the spot by correcting its input', () => {
    const beforeRepair = { value: 26_000.84, comment: 'Too heavy', photoIds: [sampleId(1)] };
    const repair = sampleAnswer('gross', null, { beforeRepair, photoIds: [sampleId(2)] });
    expect(last(payload(), [...loaded(12_000, 10_001), repair]).problems).toEqual(['repairMustPass']);
    const { result, checks } = evaluate(payload(), [...loaded(12_000, 10_000), repair]);
    expect([result, repairText(checks.at(-1), reader)]).toEqual([
      'passWithRemarks',
      'Before: 26,000.84 kg · After: 26,000 kg',
    ]);
  });

  test('is worked out again by the server’s records, which say how', () => {
    const template = { sections: payload(), branchIds: [], vehicleTypes: [] };
    const seen = {
      branchId: sampleId(1),
      productId: null,
      facts: truck(),
      answers: loaded(12_000, 10_000),
      day: DAY,
    };
    const currentFacts = truck({ fields: { tareKg: 7521 } });
    const { findings } = secondLook(seen, {
      template,
      currentFacts,
      lookalikes: { vehicles: [], drivers: [] },
    });
    expect(findings).toMatchObject([
      { pointId: 'gross', critical: true, explanation: { en: expect.stringContaining('7,521 = 26,001 kg') } },
    ]);
  });
});

describe('a calculated limit', () => {
  const sections = payload('0', { maxFormula: '${compartment.capacityLitres} * 0.97', max: 11_000 });

  test('is each compartment’s own, shown before the answer, and the stricter of two holds', () => {
    const limits = evaluate(sections, []).checks.slice(0, 2);
    expect(limits.map((check) => checkRequirementText(check, reader))).toEqual([
      'At most 11,000 L',
      'At most 10,670 L',
    ]);
    const verdicts = (...litres) =>
      evaluate(sections, loaded(...litres)).checks.map(({ verdict }) => verdict);
    expect([verdicts(11_000, 10_670), verdicts(11_001, 10_671)]).toEqual([
      ['ok', 'ok', 'ok'],
      ['nok', 'nok', 'ok'],
    ]);
  });

  test('keeps a typed number while it waits', () => {
    const check = last([once(number('a'), number('b', { minFormula: '${a}' }))], [sampleAnswer('b', '1,5')]);
    expect(check).toMatchObject({ verdict: null, problems: ['unanswered'], answer: { value: 1.5 } });
  });
});

test('Step 1 asks for the unknown values that the formulas of this truck read', () => {
  const sections = [
    ...payload(GROSS, { maxFormula: '${compartment.capacityLitres}' }),
    sampleSection('other', [calculated('c', '${driver.kg}', NEVER)]),
  ];
  expect(factGaps(sections, truck())).toEqual([]);
  expect(
    factGaps(
      sections,
      truck(
        { fields: {}, compartmentLitres: undefined, permittedMassKg: null },
        { product: { name: 'Oil' } },
      ),
    ),
  ).toEqual([
    'vehicle.compartmentLitres.1',
    'vehicle.compartmentLitres.2',
    'product.densityKgPerLitre',
    'vehicle.fields.tareKg',
    'vehicle.permittedMassKg',
  ]);
});

describe('publishing', () => {
  const ownFields = [TARE, { ...TARE, key: 'colour', type: 'text' }];
  const kinds = (sections) => checkTemplate(sections, ownFields).map(({ kind }) => kind);

  test.each([
    [GROSS, undefined],
    ['count(${horn}) + sum(${compartment.capacityLitres}) + sum(${unit.tareKg})', undefined],
    ['', 'formulaMissing'],
    ['1 +', 'formulaUnreadable'],
    ['${c}', 'formulaLaterPoint'],
    ['${after}', 'formulaLaterPoint'],
    ['${gone}', 'formulaMissingPoint'],
    ['${horn}', 'formulaWrongType'],
    ['${vehicle.plate}', 'formulaWrongType'],
    ['${vehicle.colour}', 'formulaWrongType'],
    ['${driver.tareKg}', 'formulaUnknownField'],
    ['${litres}', 'formulaRepeats'],
    ['${compartment.capacityLitres}', 'formulaRepeats'],
    ['sum(${litres} * ${load})', 'formulaRepeats'],
  ])('of “%s” finds %s', (formula, kind) => {
    const sections = [
      each('compartments', 'compartment', number('litres')),
      each('axles', 'axle', number('load')),
      once(samplePoint('horn'), calculated('c', formula), calculated('after', '${c}')),
    ];
    expect(kinds(sections)).toEqual(kind ? [kind] : []);
  });

  test('refuses a total inside the repeat that it adds up, in a limit too', () => {
    expect(kinds([each('s', 'manual', number('a'), number('b', { maxFormula: 'sum(${a})' }))])).toEqual([
      'formulaOwnRepeat',
    ]);
  });
});

test('a copied section’s formulas follow the copies, and deleting a point counts those that read it', () => {
  const section = once(
    number('a'),
    calculated('c', '${a}+${outside}', { maxFormula: '${a} * ${vehicle.axles}' }),
  );
  const [{ id }, copy] = copyOfSection(section).points;
  expect(copy).toMatchObject({
    formula: `\${${id}}+\${outside}`,
    maxFormula: `\${${id}} * \${vehicle.axles}`,
  });
  expect(dependentCount([section], new Set(['a']))).toBe(1);
});

test('a total waits for a point that an unanswered question may still show', () => {
  const after = (pointId) => ({
    condition: { match: 'all', rules: [{ kind: 'verdict', pointId, verdicts: ['ok'] }] },
  });
  const sections = [
    once(samplePoint('carried'), samplePoint('reachable', after('carried'))),
    sampleSection('weights', [number('kg')], after('reachable')),
    sampleSection('totals', [calculated('total', 'sum(${kg})', { min: 12 })]),
  ];
  expect(last(sections, [])).toMatchObject({ verdict: null, problems: ['unanswered'] });
  expect(last(sections, [sampleAnswer('carried', 'ok')]).verdict).toBeNull();
  expect(last(sections, [sampleAnswer('carried', 'na')])).toMatchObject({
    verdict: 'nok',
    answer: { value: 0 },
  });
});
