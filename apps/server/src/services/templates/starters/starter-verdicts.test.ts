import { randomUUID } from 'node:crypto';
import {
  type AnswerValue,
  evaluateInspection,
  factGaps,
  factsSchema,
  rulesOf,
  STARTER_TEMPLATES,
  type StarterTemplate,
  templatePoints,
} from '@loadgate/shared';
import { describe, expect, test } from 'vitest';
import { soundValue } from '../../../demo/demo-values';
import { createDice } from '../../../demo/dice';
import { withLinks } from './starter-links';
import { STARTERS } from './starters';

const TODAY = '2027-04-15';
const YESTERDAY = '2027-04-14';
const documents = new Map(
  ['driver-certificate', 'induction', 'approval', 'tank-test'].map((key) => [key, randomUUID()]),
);
const links = { sheets: new Map(), fields: new Map(), documents };
const templates = Object.fromEntries(
  STARTER_TEMPLATES.map((starter) => [starter, { sections: withLinks(STARTERS[starter].sections, links) }]),
);

const holding = (dates: Record<string, string>) =>
  Object.entries(dates).map(([key, expiresOn]) => ({
    typeId: documents.get(key),
    name: { en: key },
    expiresOn,
    whenExpired: 'remark',
    onlyWhereAsked: true,
  }));
const LATER = '2028-01-31';
const tank = (changes = {}, dates = {}) => ({
  plate: 'TANK',
  type: 'tanker',
  permittedMassKg: 26_000,
  axles: 3,
  compartments: 2,
  compartmentLitres: [10_000, 7500],
  fields: { tareKg: 10_000 },
  documents: holding({ approval: LATER, 'tank-test': LATER, ...dates }),
  ...changes,
});
const TRACTOR = tank({
  type: 'tractor',
  compartments: 0,
  compartmentLitres: undefined,
  documents: holding({ approval: LATER }),
});
const RIGID = { plate: 'BOX', type: 'rigid', permittedMassKg: 18_000, axles: 2, compartments: 0 };
const van = (permittedMassKg: number) =>
  tank({ permittedMassKg, compartments: 1, compartmentLitres: [1000], fields: { tareKg: 2000 } });
const driver = (dates = {}) => ({
  fullName: 'Dan Driver',
  licenceNo: 'L1',
  licenceExpiry: LATER,
  documents: holding({ 'driver-certificate': LATER, induction: LATER, ...dates }),
});
const product = (hazardClass: string, densityKgPerLitre: number, fields = {}) => ({
  id: randomUUID(),
  name: 'Product',
  hazardClass,
  densityKgPerLitre,
  fields: { maxFillPercent: 97, needsFl: false, ...fields },
});
const DIESEL = product('3', 0.84);
const PETROL = product('3', 0.745, { needsFl: true });

const factsOf = (truck: object) =>
  factsSchema.parse({
    vehicle: tank(),
    carrier: { name: 'Haulier' },
    driver: driver(),
    depot: { name: 'Depot' },
    product: DIESEL,
    ...truck,
  });

/** By point id, or by answer key for one repeat. */
type Given = Record<string, AnswerValue>;

/** Answers every other point as for a sound truck. */
function inspect(starter: StarterTemplate, truck: object, given: Given) {
  const visit = { template: templates[starter]!, facts: factsOf(truck), evaluatedOn: TODAY };
  const dice = createDice(1);
  const answers = new Map();
  for (;;) {
    const evaluation = evaluateInspection({ ...visit, answers: [...answers.values()] });
    const open = evaluation.checks.filter(({ key }) => !answers.has(key));
    if (open.length === 0) return evaluation;
    for (const check of open) {
      const { key, point, answer } = check;
      const sound = rulesOf(point).valueMedia ? randomUUID() : soundValue(check, visit, dice);
      answers.set(key, { ...answer, value: given[key] ?? given[point.id] ?? sound });
    }
  }
}

/** What is tried, how the truck differs, what is answered, and the points that refuse it. */
type Try = [string, object, Given, string[]];
const litres = (first: number, second = 7000) => ({
  'maximum-fill|vehicle.1': first,
  'maximum-fill|vehicle.2': second,
});
const sizes = (...kilograms: number[]) => ({
  'extinguisher-count': kilograms.length,
  ...Object.fromEntries(kilograms.map((size, index) => [`extinguisher-size|${index + 1}`, size])),
});
const AT = { 'approval-type': 'at' };
const WITH_L = { 'tank-plate': 'with-l' };
const HEAVY = { product: product('8', 1) };
const WITH_TRAILER = { vehicle: RIGID, trailer: { ...RIGID, type: 'trailer' } };

// prettier-ignore
const TRIES: Record<StarterTemplate, Try[]> = {
  tanker: [
    ['a fill of 150%', { product: product('3', 0.5) }, litres(15_000), ['maximum-fill']],
    ['petrol in an AT vehicle', { product: PETROL }, AT, ['approval-too-low']],
    ['two extinguishers declared, and the second empty', {}, { 'extinguisher-state|2': 'nok' }, ['extinguisher-state']],
    ['a tank test in date on paper and overdue on record', { vehicle: tank({}, { 'tank-test': YESTERDAY }) }, { 'tank-test': '2029-01' }, ['tank-test']],

    ['a tank test overdue on paper only', {}, { 'tank-test': '2027-03' }, ['tank-test']],
    ['a tank test due this month', {}, { 'tank-test': '2027-04' }, []],
    ['an L, three months late', { vehicle: tank({}, { 'tank-test': '2027-01-31' }) }, WITH_L, []],
    ['an L, four months late', { vehicle: tank({}, { 'tank-test': '2026-12-31' }) }, WITH_L, ['tank-test-l']],
    ['no tank plate', {}, { 'tank-plate': 'unreadable' }, ['tank-plate']],
    ['a driver’s certificate expired on record', { driver: driver({ 'driver-certificate': YESTERDAY }) }, { 'adr-certificate': LATER }, ['adr-certificate']],
    ['the same driver with a harmless load', { driver: driver({ 'driver-certificate': YESTERDAY }), product: product('none', 0.9) }, {}, []],
    ['a trailer’s approval expired', { vehicle: TRACTOR, trailer: tank({}, { approval: YESTERDAY }) }, {}, ['approval-expiry']],
    ['no documents on record, and good papers', { vehicle: tank({ documents: [] }) }, {}, []],

    ['diesel in an AT vehicle', {}, AT, []],
    ['petrol in an FL vehicle', { product: PETROL }, {}, []],
    ['petrol in an FL tank behind an AT tractor', { vehicle: TRACTOR, trailer: tank(), product: PETROL }, { 'approval-type|vehicle': 'at' }, ['approval-too-low']],
    ['one compartment of petrol in an AT vehicle', { compartmentProducts: { 'vehicle.2': PETROL } }, AT, ['approval-too-low']],
    ['flammable gas in an AT vehicle, whatever its record says', { product: product('2.1', 0.5) }, AT, ['approval-too-low']],
    ['an AT vehicle, where nobody says what the product needs', { product: product('3', 0.8, { needsFl: null }) }, AT, ['approval-too-low']],
    ['no approval', {}, { 'approval-type': 'unfit' }, ['approval-type']],
    ['a toxic liquid that also burns, not earthed', { product: product('6.1', 0.8, { needsFl: true }) }, { earthing: 'nok' }, ['earthing']],
    ['a toxic load with no escape mask', { product: product('6.1', 0.8) }, { 'escape-mask': 'nok' }, ['escape-mask']],
    ['an earth of 10 Ω', {}, { 'earth-resistance': 10 }, []],
    ['an earth of 10.1 Ω', {}, { 'earth-resistance': 10.1 }, ['earth-resistance']],
    ['a lamp out', {}, { 'tanker-lamps': 'nok' }, []],
    ['brake lamps out', {}, { 'tanker-lamps': 'nok', 'tanker-brake-lamps': 'nok' }, ['tanker-brake-lamps']],

    ['no extinguisher', {}, sizes(), ['extinguisher-count']],
    ['one large extinguisher', {}, sizes(12), ['extinguisher-count']],
    ['a second extinguisher of 1 kg', {}, sizes(12, 1), ['extinguisher-size']],
    ['60 kg typed for 6', {}, sizes(60, 2), ['extinguisher-size']],
    ['12 kg in small extinguishers', {}, sizes(4, 4, 4), ['largest-extinguisher']],
    ['4 kg of powder at 3,500 kg', { vehicle: van(3500) }, sizes(2, 2), []],
    ['4 kg of powder at 3,501 kg', { vehicle: van(3501) }, sizes(2, 2), ['powder-8', 'largest-extinguisher']],
    ['8 kg of powder at 7,500 kg', { vehicle: van(7500) }, sizes(6, 2), []],
    ['8 kg of powder at 7,501 kg', { vehicle: van(7501) }, sizes(6, 2), ['powder-12']],

    ['exactly the maximum fill', {}, litres(9700), []],
    ['one litre over the maximum fill', {}, litres(9701), ['maximum-fill']],
    ['the large compartment’s quantity in the small one', {}, litres(9000, 9000), ['maximum-fill']],
    ['a maximum fill of 150% on record', { product: product('3', 0.5, { maxFillPercent: 150 }) }, litres(10_001), ['maximum-fill']],
    ['an unknown capacity', { vehicle: tank({ compartmentLitres: undefined }) }, { 'maximum-fill': 100, 'surge-level': 'plates' }, ['maximum-fill']],
    ['a large compartment just over 20%', {}, { ...litres(2001), 'surge-level': 'nothing' }, ['surge-level']],
    ['a large compartment just under 80%', {}, { ...litres(7999), 'surge-level': 'nothing' }, ['surge-level']],
    ['a large compartment at 20%', {}, { ...litres(2000), 'surge-level': 'nothing' }, []],
    ['a large compartment at 80%, and one of 7,500 L half full', {}, { ...litres(8000, 3750), 'surge-level': 'nothing' }, []],
    ['half full, with surge plates', {}, { ...litres(5000), 'surge-level': 'plates' }, []],
    ['residue', {}, { 'compartment-state': 'residue' }, ['compartment-state']],
    ['an incompatible previous product', {}, { 'compartment-state': 'incompatible' }, ['compartment-state']],
    ['one compartment left empty', {}, { 'compartment-state|vehicle.2': 'unused' }, []],
    ['every compartment called empty', {}, { 'compartment-state': 'unused' }, ['total-quantity']],
    ['one seal for two compartments', {}, { seal: 'AB-123456' }, ['seal']],

    ['exactly the permitted mass', HEAVY, litres(9000), []],
    ['one litre over the permitted mass', HEAVY, litres(9001), ['loaded-mass']],
    ['an overload, part of it already on board', HEAVY, { ...litres(9001), 'compartment-state|vehicle.2': 'loaded' }, ['loaded-mass']],
    ['an overload from one heavy compartment', { compartmentProducts: { 'vehicle.2': product('8', 1.84) } }, litres(9000), ['loaded-mass']],
    ['an unknown tare', { vehicle: tank({ fields: {} }) }, {}, ['loaded-mass']],
    ['over 44 t, within the two permitted masses', { vehicle: TRACTOR, trailer: tank(), product: product('8', 1.7) }, {}, ['loaded-mass']],
    ['an overloaded truck with an empty drawbar trailer', { ...HEAVY, trailer: tank() }, { ...litres(9001), 'compartment-state|trailer.1': 'unused', 'compartment-state|trailer.2': 'unused' }, ['unit-loaded-mass']],
  ],
  truck: [
    ['a roadworthiness test a year ago', {}, { 'annual-inspection': '2026-04-15' }, []],
    ['a roadworthiness test a year and a day ago', {}, { 'annual-inspection': '2026-04-14' }, ['annual-inspection']],
    ['a tread of 1.6 mm', {}, { tread: 1.6 }, []],
    ['a tread of 1.5 mm on the trailer’s last axle', WITH_TRAILER, { 'tread|trailer.2': 1.5 }, ['tread']],
    ['a tread of 1.5 typed as 150', {}, { tread: 150 }, ['tread']],
    ['a front tyre over ten years old', {}, { 'front-tyre-age': '2017-03' }, ['front-tyre-age']],
    ['a lamp out and a chipped mirror', {}, { lamps: 'nok', view: 'nok' }, []],
    ['brake lamps out', {}, { lamps: 'nok', 'brake-lamps': 'nok' }, ['brake-lamps']],
    ['a windscreen that cannot be seen through', {}, { view: 'nok', 'view-clear': 'nok' }, ['view-clear']],
    ['landing legs down', WITH_TRAILER, { 'landing-legs': 'nok' }, ['landing-legs']],
  ],
  site: [
    ['a leak ticked beside None', {}, { 'site-leaks': ['none', 'brake'] }, ['site-leaks']],
    ['no warning when reversing', {}, { reversing: 'none' }, ['reversing']],
    ['a spotter in place of an alarm', {}, { reversing: 'spotter' }, []],
    ['no beacon, and an escort', {}, { beacon: 'nok' }, []],
    ['glass that cannot be seen through', {}, { 'site-view': 'nok', 'site-view-clear': 'nok' }, ['site-view-clear']],
  ],
};

const GOOD_TRUCKS = {
  tanker: { vehicle: TRACTOR, trailer: tank() },
  truck: WITH_TRAILER,
  site: WITH_TRAILER,
};
const MAY_BE_NA = {
  tanker: ['transport-document', 'seal', 'earth-resistance', 'overfill-plug'],
  truck: ['landing-legs', 'lashing'],
  site: ['tipper', 'rollover'],
};

const refusedBy = ({ findings }: ReturnType<typeof inspect>) => [
  ...new Set(findings.filter(({ critical }) => critical).map(({ pointId }) => pointId)),
];

describe.each(STARTER_TEMPLATES)('the %s starter', (starter) => {
  const good = inspect(starter, GOOD_TRUCKS[starter], {});
  const criticalPoints = templatePoints(templates[starter]!.sections).filter(({ critical }) => critical);

  test('clears a good truck, and asks Step 1 nothing about it', () => {
    expect(good.result).toBe('pass');
    expect(good.checks.filter(({ verdict }) => verdict !== 'ok')).toEqual([]);
    expect(factGaps(templates[starter]!.sections, factsOf(GOOD_TRUCKS[starter]))).toEqual([]);
  });

  test.each(TRIES[starter])('judges %s', (_name, truck, given, refusing) => {
    const evaluation = inspect(starter, truck, given);
    expect(refusedBy(evaluation)).toEqual(refusing);
    expect(evaluation.checks.filter(({ verdict }) => verdict === null)).toEqual([]);
  });

  test('refuses a truck on each critical point', () => {
    const plain = good.checks.filter(({ point }) => point.critical && point.type === 'okNokNa');
    for (const { key, point } of plain)
      expect(refusedBy(inspect(starter, GOOD_TRUCKS[starter], { [key]: 'nok' }))).toEqual([point.id]);
    const tried = [...plain.map(({ point }) => point.id), ...TRIES[starter].flatMap((each) => each[3])];
    // Two extinguishers of at least 2 kg always make 4 kg.
    const untried = criticalPoints.filter(({ id }) => !tried.includes(id) && id !== 'powder-4');
    expect(untried.map(({ id }) => id)).toEqual([]);
  });

  test('takes NA on a critical point only where it may not apply', () =>
    expect(criticalPoints.filter(({ naAllowed }) => naAllowed !== false).map(({ id }) => id)).toEqual(
      MAY_BE_NA[starter],
    ));
});

test('the tanker cannot be submitted with two extinguishers declared and one checked', () => {
  const answers = inspect('tanker', {}, {})
    .checks.map(({ answer }) => answer)
    .filter(({ instance }) => instance !== '2');
  const { blockers } = evaluateInspection({
    template: templates.tanker!,
    facts: factsOf({}),
    answers,
    evaluatedOn: TODAY,
  });
  expect(blockers.map(({ check }) => check?.key)).toContain('extinguisher-state|2');
});

test('every date that the tanker asks is on record', () => {
  const dates = inspect('tanker', GOOD_TRUCKS.tanker, {}).checks.filter(({ point }) => point.type === 'date');
  expect(dates.map(({ onRecord }) => onRecord?.expiresOn)).toEqual(Array(5).fill(LATER));
});
