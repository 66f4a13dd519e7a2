import { describe, expect, test } from 'vitest';
import { sampleAnswer as answer, sampleFacts, sampleId, samplePoint as point } from '../testing/samples';
import { findingTitle, readerFor } from '../wording/inspection-wording';
import { evaluateInspection } from './evaluate';
import { factGaps } from './fact-gaps';
import { addRepeat, removeRepeat } from './repeats';
import { localize } from './text';

const section = (points, rest = {}) => ({ id: points[0].id, title: {}, points, ...rest });
const when = (...rules) => ({ condition: { match: 'all', rules } });
const evaluate = (sections, answers = [], facts = sampleFacts()) =>
  evaluateInspection({
    template: { sections },
    answers,
    facts,
    evaluatedOn: '2027-01-06',
    inspectorSig: 'a',
    driverSig: 'b',
  });
const shown = (...input) => evaluate(...input).checks.map(({ key }) => key);
const reasons = ({ blockers }) => blockers.map(({ reason }) => reason);
const trailer = { plate: 'TR-1', type: 'trailer', axles: 2, compartments: 3, permittedMassKg: 18_000 };

describe('result and blockers', () => {
  const sections = [section([point('tyres', { critical: true }), point('horn')])];

  test.each([
    ['ok', 'ok', 'pass'],
    ['na', 'na', 'pass'],
    ['ok', 'nok', 'passWithRemarks'],
    ['nok', 'ok', 'fail'],
  ])('tyres %s and horn %s give %s', (tyres, horn, result) =>
    expect(evaluate(sections, [answer('tyres', tyres), answer('horn', horn)]).result).toBe(result),
  );

  test('every NOK needs a comment, and a critical one a photo', () => {
    expect(reasons(evaluate(sections, [answer('tyres', 'nok', { comment: ' ' })]))).toEqual([
      'commentRequired',
      'photoRequired',
      'unanswered',
    ]);
    const proven = [
      answer('tyres', 'nok', { comment: 'Cord', photoIds: [sampleId(1)] }),
      answer('horn', 'nok', { comment: 'Mute' }),
    ];
    expect(reasons(evaluate(sections, proven))).toEqual([]);
  });

  test('200 photos pass and 201 do not', () => {
    const withPhotos = (length) => [
      answer('tyres', 'ok', { photoIds: Array.from({ length }, (_, n) => sampleId(n)) }),
      answer('horn', 'ok'),
    ];
    expect(reasons(evaluate(sections, withPhotos(200)))).toEqual([]);
    expect(reasons(evaluate(sections, withPhotos(201)))).toEqual(['tooManyPhotos']);
  });
});

describe('master data', () => {
  const tankTest = (expiresOn) => ({
    documents: [
      {
        typeId: sampleId(1),
        name: { en: 'Tank test' },
        expiresOn,
        whenExpired: 'refusal',
        whenMissing: 'remark',
      },
    ],
  });

  test.each([
    [{ driver: { licenceExpiry: '2027-01-06' } }, 'pass'],
    [{ driver: { licenceExpiry: '2027-01-05' } }, 'passWithRemarks'],
    [{ driver: { blockedReason: 'Banned from site' } }, 'fail'],
    [{ vehicle: tankTest('2027-01-06') }, 'pass'],
    [{ vehicle: tankTest(null) }, 'passWithRemarks'],
    [{ trailer: { ...trailer, ...tankTest('2027-01-05') } }, 'fail'],
    [{ carrier: tankTest('2027-01-05') }, 'fail'],
  ])('%j gives %s with no comment or photo asked', (facts, result) => {
    expect(evaluate([], [], sampleFacts(facts))).toMatchObject({ result, blockers: [] });
  });
});

describe('conditions', () => {
  test('a hidden critical NOK counts for nothing, and returns when shown again', () => {
    const sections = [
      section([
        point('loaded'),
        point('straps', {
          critical: true,
          ...when({ kind: 'verdict', pointId: 'loaded', verdicts: ['ok'] }),
        }),
        point('spare', when({ kind: 'verdict', pointId: 'straps', verdicts: ['nok'] })),
      ]),
    ];
    const straps = answer('straps', 'nok');
    expect(evaluate(sections, [answer('loaded', 'na'), straps])).toMatchObject({
      result: 'pass',
      blockers: [],
      findings: [],
      checks: [{ key: 'loaded' }],
    });
    expect(evaluate(sections, [answer('loaded', 'ok'), straps]).result).toBe('fail');
  });

  const mass = (subject, value) => ({
    kind: 'attribute',
    subject,
    attribute: 'permittedMassKg',
    comparison: 'over',
    value,
  });
  const toxic = { kind: 'hazardClass', classes: ['2.3', '6.1'] };
  const product = (hazardClass) => ({ product: { name: 'Load', hazardClass } });

  test.each([
    [mass('vehicle', 26_000), {}, false, []],
    [mass('combination', 26_000), { trailer }, true, []],
    [mass('trailer', 0), {}, false, []],
    [mass('vehicle', 26_000), { vehicle: { permittedMassKg: null } }, true, ['vehicle.permittedMassKg']],
    [toxic, {}, true, ['product']],
    [toxic, product(null), true, ['hazardClass']],
    [toxic, product('2'), true, ['hazardClass']],
    [{ ...toxic, not: true }, product(null), true, ['hazardClass']],
    [toxic, product('3'), false, []],
    [{ kind: 'hazardClass', classes: ['2'] }, product('2.1'), true, []],
    [{ kind: 'vehicleType', subject: 'combination', types: ['trailer'] }, { trailer }, true, []],
    [{ kind: 'vehicleType', subject: 'vehicle', types: ['tanker'], not: true }, {}, false, []],
    [{ kind: 'trailer', present: true }, {}, false, []],
    [{ kind: 'fleet', ownFleet: false }, {}, true, []],
  ])('%j with %j: shown %s, asks %j', (rule, given, visible, gaps) => {
    const sections = [section([point('p', when(rule))])];
    expect(shown(sections, [], sampleFacts(given))).toEqual(visible ? ['p'] : []);
    expect(factGaps(sections, sampleFacts(given))).toEqual(gaps);
  });

  test('nothing is asked that could not change the outcome', () => {
    const rules = [toxic, { kind: 'trailer', present: false }];
    expect(factGaps([section([point('p', { condition: { match: 'any', rules } })])], sampleFacts())).toEqual(
      [],
    );
  });
});

describe('repeats', () => {
  const repeated = (kind, points = [point('p')]) => [section(points, { repeat: { kind } })];

  test('follow the vehicle and its trailer', () => {
    const facts = sampleFacts({ vehicle: { type: 'tractor', axles: 1, compartments: null }, trailer });
    expect(shown(repeated('unit'), [], facts)).toEqual(['p|vehicle', 'p|trailer']);
    expect(shown(repeated('axle'), [], facts)).toEqual(['p|vehicle.1', 'p|trailer.1', 'p|trailer.2']);
    const { findings } = evaluate(
      repeated('compartment'),
      [answer('p', 'nok', { instance: 'trailer.3' })],
      facts,
    );
    expect(findingTitle(findings[0], readerFor('en'))).toBe('p (Compartment 3)');
  });

  test('an unknown count is asked for and shows the section once', () => {
    const facts = sampleFacts({ vehicle: { compartments: null } });
    expect(shown(repeated('compartment'), [], facts)).toEqual(['p|vehicle.1']);
    expect(factGaps(repeated('compartment'), facts)).toEqual(['vehicle.compartments']);
  });

  test('with an unknown count, every axle up to the highest one answered counts', () => {
    const facts = sampleFacts({ vehicle: { axles: null }, trailer: { ...trailer, axles: null } });
    const sections = repeated('axle', [point('p', { critical: true })]);
    const answers = [
      answer('p', 'ok', { instance: 'vehicle.1' }),
      answer('p', 'nok', { instance: 'vehicle.3' }),
    ];
    expect(shown(sections, answers, facts)).toEqual([
      'p|vehicle.1',
      'p|vehicle.2',
      'p|vehicle.3',
      'p|trailer.1',
    ]);
    expect(evaluate(sections, answers, facts).result).toBe('fail');
  });

  test("a condition reads its own compartment's answer", () => {
    const sections = repeated('compartment', [
      point('empty'),
      point('previous', when({ kind: 'verdict', pointId: 'empty', verdicts: ['nok'] })),
    ]);
    const answers = [
      answer('empty', 'nok', { instance: 'vehicle.1' }),
      answer('empty', 'ok', { instance: 'vehicle.2' }),
    ];
    expect(shown(sections, answers)).toEqual(['empty|vehicle.1', 'previous|vehicle.1', 'empty|vehicle.2']);
  });

  test('items added by hand are renumbered on removal, and stop at 50', () => {
    const sections = repeated('manual');
    const three = ['ok', 'na', 'nok'].map((value, index) =>
      answer('p', value, { instance: String(index + 1) }),
    );
    expect(removeRepeat(sections[0], three, 2).map(({ instance, value }) => [instance, value])).toEqual([
      ['1', 'ok'],
      ['2', 'nok'],
    ]);
    expect(
      shown(
        sections,
        Array.from({ length: 60 }).reduce((answers) => addRepeat(sections[0], answers), []),
      ),
    ).toHaveLength(50);
  });
});

test("a blank translation falls back to the organisation's language, then to any", () => {
  expect(localize({ ar: 'إطارات', en: 'Tyres', fr: '  ' }, ['fr', 'en'])).toBe('Tyres');
  expect(localize({ en: '', de: 'Reifen' }, ['fr', 'en'])).toBe('Reifen');
});
