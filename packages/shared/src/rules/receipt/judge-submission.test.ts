import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswer as answer, sampleFacts, sampleId, samplePoint as point } from '../../testing/samples';
import { findingSchema, submissionSchema } from '../../types/inspection.types';
import { findingDetail, findingTitle, readerFor, rejectionFields } from '../../wording/inspection-wording';
import { answerKey } from '../answers';
import { evaluateInspection } from '../evaluate';
import { factGaps } from '../fact-gaps';
import { factsFrom } from '../facts';
import { POINT_TYPES } from '../points/registry';
import { isWorse } from '../results';
import { prepareSubmission } from '../submission';
import { checkTemplate } from '../templates/publishing-checks';
import { judgeSubmission } from './judge-submission';

const [PHOTO, SIGNATURE] = [sampleId(1), sampleId(2)];
const filled = (rest = {}) =>
  submissionSchema.parse({
    ...Object.fromEntries(
      ['id', 'branchId', 'depotId', 'vehicleId', 'carrierId', 'driverId', 'templateId'].map((name) => [
        name,
        sampleId(9),
      ]),
    ),
    templateVersion: 1,
    startedAt: '2027-01-06T08:00:00Z',
    submittedAt: '2027-01-06T08:06:00Z',
    evaluatedOn: '2027-01-06',
    inspectorSig: SIGNATURE,
    driverSig: SIGNATURE,
    facts: sampleFacts(),
    answers: [answer('tyres', 'ok')],
    media: [
      { id: PHOTO, kind: 'photo', sha256: 'a'.repeat(64) },
      { id: SIGNATURE, kind: 'signature', sha256: 'b'.repeat(64) },
    ],
    ...rest,
  });
const tyres = { sections: [{ id: 's', title: {}, points: [point('tyres', { critical: true })] }] };
const receive = (submission, { template = tyres, ...rest } = {}) =>
  judgeSubmission(submission, {
    template: { branchIds: [], vehicleTypes: [], ...template },
    currentFacts: sampleFacts(),
    lookalikes: { vehicles: [], drivers: [] },
    language: 'en',
    timezone: 'UTC',
    receivedAt: new Date('2027-01-06T09:00:00Z'),
    ...rest,
  });

test("the server's result comes from the answers, and is never better than the one shown", () => {
  const cord = [answer('tyres', 'nok', { comment: 'Cord', photoIds: [PHOTO] })];
  expect(receive(filled({ answers: cord, result: 'pass' }))).toMatchObject({
    result: 'fail',
    deviceResult: 'pass',
    alertKind: 'refused',
  });
  expect(receive(filled({ result: 'fail' }))).toMatchObject({
    result: 'fail',
    findings: [{ pointId: '@result', critical: true }],
    alertKind: 'refused',
  });
  expect(receive(filled())).toMatchObject({ result: 'pass', alertKind: null });
});

test('a block that the tablet had not heard of is found on receipt', () => {
  expect(
    receive(filled(), { currentFacts: sampleFacts({ vehicle: { blockedReason: 'Stolen' } }) }),
  ).toMatchObject({
    result: 'fail',
    deviceResult: 'pass',
    facts: { vehicle: { blockedReason: null } },
    findings: [{ kind: 'block', foundOnReceipt: true }],
  });
});

test('a clock set to 1980 does not revive a licence, and a late upload does not expire one', () => {
  const facts = sampleFacts({ driver: { licenceExpiry: '2026-12-30' } });
  const madeOn = (day) =>
    receive(filled({ facts, evaluatedOn: day, submittedAt: `${day}T08:00:00Z` }), { currentFacts: facts });
  expect(madeOn('1980-01-06')).toMatchObject({
    result: 'passWithRemarks',
    deviceResult: 'pass',
    day: '2027-01-06',
  });
  expect(madeOn('2026-12-29')).toMatchObject({ result: 'pass', day: '2026-12-29' });
});

test.each([
  [{ answers: [answer('tyres', 'ok'), answer('tyre', 'nok')] }, 'tyre'],
  [{ answers: [answer('tyres', 'ok'), answer('tyres', 'nok', { instance: '1' })] }, 'tyres|1'],
  [{ answers: [answer('tyres', 'na'), answer('tyres', 'ok')] }, 'tyres'],
  [{ answers: [answer('tyres', 'nok', { comment: 'Cord', photoIds: [sampleId(7)] })] }, 'tyres'],
  [{ driverSig: PHOTO }, 'driverSig'],
])('%j is refused, naming %s', (change, field) => {
  expect(Object.keys(rejectionFields(receive(filled(change)), readerFor('en')))).toEqual([field]);
});

test('Submit refuses what would pass the size limit of the request', () => {
  const points = Array.from({ length: 600 }, (_, n) => point(`p${n}`));
  const commented = (letter) =>
    filled({ answers: points.map(({ id }) => answer(id, 'ok', { comment: letter.repeat(5000) })) });
  const template = { sections: [{ id: 's', title: {}, points }] };
  expect(prepareSubmission(commented('a'), template).blockers).toEqual([]);
  expect(prepareSubmission(commented('ع'), template).blockers).toEqual([{ reason: 'tooLarge' }]);
});

const repeated = (kind, pointCount, settings = {}) => {
  const points = Array.from({ length: pointCount }, (_, n) => point(`p${n}`, settings));
  return { sections: [{ id: 's', title: {}, repeat: { kind }, points }] };
};
const allOk = ({ sections }, instances) =>
  instances.flatMap((instance) => sections[0].points.map(({ id }) => answer(id, 'ok', { instance })));
const numbered = (length) => Array.from({ length }, (_, n) => String(n + 1));

test('Submit and the server refuse over 5,000 answers, except from an app that knew no such limit', () => {
  const template = repeated('manual', 125);
  const [most, over] = [40, 41].map((count) =>
    filled({ answers: allOk(template, numbered(count)), result: 'pass' }),
  );
  expect(prepareSubmission(most, template).blockers).toEqual([]);
  expect(receive(most, { template }).accepted).toBe(true);
  expect(prepareSubmission(over, template).blockers).toEqual([{ reason: 'tooManyAnswers' }]);
  expect(receive(over, { template }).blockers).toEqual([{ reason: 'tooManyAnswers' }]);

  const earlier = { template: { ...template, predatesLimits: true } };
  expect(receive(over, earlier).accepted).toBe(true);
  expect(receive({ ...over, result: undefined }, earlier).accepted).toBe(false);
});

test('Submit refuses over 200 signatures', () => {
  const template = repeated('manual', 199, { type: 'signature' });
  const signedBy = (driverSig) => {
    const answers = template.sections[0].points.map(({ id }, n) =>
      answer(id, sampleId(100 + n), { instance: '1' }),
    );
    return evaluateInspection({ ...filled({ answers, driverSig }), template }).blockers;
  };
  expect([signedBy(SIGNATURE), signedBy(sampleId(3))]).toEqual([[], [{ reason: 'tooManySignatures' }]]);
});

test('more unasked critical points than a report can list refuse the truck in one finding that counts them', () => {
  const template = repeated('axle', 500, { critical: true });
  const withAxles = (axles) => ({ ...sampleFacts(), vehicle: { ...sampleFacts().vehicle, axles } });
  const submission = filled({ facts: withAxles(1), answers: allOk(template, ['vehicle.1']) });
  const { result, findings } = receive(submission, { template, currentFacts: withAxles(12) });
  expect([result, findings.length]).toEqual(['fail', 1]);
  expect(findingDetail(findings[0], readerFor('en'))).toContain('5,500');
});

test('a manager is warned of a template whose repeats could pass the limit on answers', () => {
  const warnings = (pointCount) =>
    checkTemplate(repeated('axle', pointCount).sections).filter(({ kind }) => kind === 'mayPassLimits');
  expect([warnings(100), warnings(101)]).toEqual([[], [{ kind: 'mayPassLimits', blocking: false }]]);
});

const section = (points, settings = {}) => ({ id: points[0].id, title: {}, points, ...settings });
const when = (rule) => ({ condition: { match: 'all', rules: [rule] } });
const forClass = (...classes) => when({ kind: 'hazardClass', classes });
const carrying = (hazardClass) => sampleFacts({ product: { name: 'Load', hazardClass } });
const tanker = (compartments) => sampleFacts({ vehicle: { compartments } });
const valves = {
  sections: [section([point('valve', { critical: true })], { repeat: { kind: 'compartment' } })],
};
const valve = (number, value = 'ok') =>
  answer('valve', value, { instance: `vehicle.${number}`, comment: 'Seen', photoIds: [PHOTO] });
const fromApp = (rest) => filled({ result: 'pass', ...rest });
const fieldsOf = (judged) => Object.keys(rejectionFields(judged, readerFor('en')));
const worded = ({ findings }, language = 'en') =>
  findings.map((finding) => [findingTitle, findingDetail].map((word) => word(finding, readerFor(language))));

test('a critical point that the facts hid is a finding that says why, in each language', () => {
  const points = [point('earthing', { critical: true, ...forClass('3') }), point('leaflet', forClass('3'))];
  const currentFacts = { ...carrying('3'), vehicle: tanker(6).vehicle };
  const judged = receive(fromApp({ facts: carrying('none'), answers: [] }), {
    template: { sections: [section(points)] },
    currentFacts,
    language: 'fr',
  });
  expect(judged).toMatchObject({ result: 'fail', deviceResult: 'pass', findings: [{ notAsked: true }] });
  expect(worded(judged)).toEqual([
    [
      'earthing',
      'Not asked at the gate, although it applies by the server’s records. Load product: “Class 3” on record, “Not dangerous” on the tablet.',
    ],
  ]);
  expect(worded(judged, 'ar')[0][1]).toContain('الفئة 3');
  expect(judged.findings[0].comment).toBe(worded(judged, 'fr')[0][1]);
});

test('a point that nobody asked does not hide the critical one behind it', () => {
  const points = [
    point('hose', forClass('3')),
    point('leak', { critical: true, ...when({ kind: 'verdict', pointId: 'hose', verdicts: ['nok'] }) }),
  ];
  const records = { template: { sections: [section(points)] }, currentFacts: carrying('3') };
  expect(receive(fromApp({ facts: carrying('none'), answers: [] }), records).findings).toMatchObject([
    { pointId: 'leak' },
  ]);
});

test.each([
  [null, 'none', 'pass'],
  ['2', '2.1', 'pass'],
  ['2', 'none', 'fail'],
  ['2.3', '2.1', 'fail'],
  ['8', '9', 'pass'],
])('class %s on record and %s on the tablet give %s', (recorded, shown, result) => {
  const template = { sections: [section([point('mask', { critical: true, ...forClass('2.3') })])] };
  const submission = fromApp({ facts: carrying(shown), answers: [] });
  expect(receive(submission, { template, currentFacts: carrying(recorded) }).result).toBe(result);
});

test.each([
  [4, 2, [1, 2], ['valve|vehicle.3', 'valve|vehicle.4']],
  [2, 3, [1, 2, 3], []],
  [null, 2, [1, 2], []],
  [0, 2, [1, 2], []],
  [2, null, [1], ['valve|vehicle.2']],
  [2, 0, [], ['valve|vehicle.1', 'valve|vehicle.2']],
  [null, null, [1], ['@count:compartments|vehicle']],
  [0, 0, [], ['@count:compartments|vehicle']],
])(
  '%s compartments on record, %s on the tablet and answers to %j find %j',
  (recorded, shown, asked, found) => {
    const submission = fromApp({ facts: tanker(shown), answers: asked.map((number) => valve(number)) });
    const { findings, result } = receive(submission, { template: valves, currentFacts: tanker(recorded) });
    expect(findings.map(({ pointId, instance }) => answerKey(pointId, instance))).toEqual(found);
    expect(result).toBe(found.length > 0 ? 'fail' : 'pass');
  },
);

test('where no count is known, the answers of a call that is not the app’s do not set it', () => {
  const records = { template: valves, currentFacts: tanker(null) };
  for (const facts of [undefined, tanker(null)])
    expect(fieldsOf(receive(filled({ facts, answers: [valve(1), valve(2)] }), records))).toEqual([
      'facts.vehicle.compartments',
    ]);
});

test('a NOK on a compartment or trailer that the truck lacks is refused, and a spare OK is not', () => {
  const withThird = (third) =>
    receive(fromApp({ answers: [valve(1), valve(2), third] }), { template: valves });
  expect(fieldsOf(withThird(valve(3, 'nok')))).toEqual(['valve|vehicle.3']);
  expect(fieldsOf(withThird(valve(3, 'broken')))).toEqual(['valve|vehicle.3']);
  expect(fieldsOf(withThird({ ...valve(1, 'nok'), instance: 'trailer.1' }))).toEqual(['valve|trailer.1']);
  expect(withThird(valve(3)).result).toBe('pass');
});

test('a tanker’s 0 compartments are asked for and stop Submit, while a stored report shows as it did', () => {
  const onRecord = (type) =>
    factsFrom({ ...sampleFacts({ vehicle: { type, compartments: 0 } }), documentTypes: [] });
  expect(factGaps(valves.sections, onRecord('tanker'))).toEqual(['vehicle.compartments']);
  expect(factGaps(valves.sections, onRecord('rigid'))).toEqual([]);
  const earlier = filled({ facts: tanker(0), answers: [] });
  expect(prepareSubmission(earlier, valves).blockers).toEqual([{ reason: 'countMissing' }]);
  expect(evaluateInspection({ ...earlier, template: valves }).checks).toEqual([]);
});

test('a block found on receipt is kept where the truck was refused for something else', () => {
  const answers = [answer('tyres', 'nok', { comment: 'Cord', photoIds: [PHOTO] })];
  const currentFacts = sampleFacts({ driver: { blockedReason: 'Banned', licenceExpiry: '2020-01-01' } });
  expect(receive(filled({ answers }), { currentFacts }).findings.map(({ pointId }) => pointId)).toEqual([
    '@block',
    'tyres',
    '@licence',
  ]);
});

test('a last test dated after today is a finding, though a fast clock let it pass', () => {
  const dateRule = { kind: 'maxAgeMonths', months: 12 };
  const template = { sections: [section([point('test', { type: 'date', critical: true, dateRule })])] };
  const fastClock = { evaluatedOn: '2028-01-06', submittedAt: '2028-01-06T08:00:00Z' };
  const testedOn = (day) => receive(filled({ ...fastClock, answers: [answer('test', day)] }), { template });
  expect(testedOn('2027-12-01')).toMatchObject({
    result: 'fail',
    findings: [{ pointId: 'test', comment: 'This date cannot be in the future', foundOnReceipt: true }],
  });
  expect(testedOn('2027-01-06').result).toBe('pass');
});

test('a block lifted since still refuses the truck that it was shown for', () => {
  expect(receive(filled({ facts: sampleFacts({ vehicle: { blockedReason: 'Stolen' } }) })).result).toBe(
    'fail',
  );
});

const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
const rule = fc.oneof(
  fc.record({
    kind: fc.constant('verdict'),
    pointId: fc.constantFrom(...ids),
    verdicts: fc.subarray(['ok', 'nok', 'na']),
  }),
  fc.record({
    kind: fc.constant('option'),
    pointId: fc.constantFrom(...ids),
    optionIds: fc.subarray(['x', 'y']),
    not: fc.boolean(),
  }),
  fc.record({
    kind: fc.constant('number'),
    pointId: fc.constantFrom(...ids),
    comparison: fc.constantFrom('under', 'atLeast'),
    value: fc.constant(2),
  }),
  fc.record({ kind: fc.constant('trailer'), present: fc.boolean() }),
  fc.record({ kind: fc.constant('hazardClass'), classes: fc.subarray(['2.3', '3']), not: fc.boolean() }),
  fc.record({
    kind: fc.constant('attribute'),
    subject: fc.constantFrom('unit', 'combination'),
    attribute: fc.constant('axles'),
    comparison: fc.constant('over'),
    value: fc.nat(3),
  }),
);
const condition = fc.option(
  fc.record({ match: fc.constantFrom('all', 'any'), rules: fc.array(rule, { maxLength: 2 }) }),
  { nil: undefined, freq: 2 },
);
/** Settings and answers for every type of point. */
const SAMPLES = {
  okNokNa: [{}, ['ok', 'nok', 'na']],
  number: [{ min: 1.6 }, ['1,5', 2, '٣']],
  calculated: [{ formula: '${vehicle.axles} / 3', maxFormula: '1' }, [null, 0, 'na']],
  choice: [{ multiple: true, options: ['x', { id: 'y', label: {}, nok: true }] }, [['x'], ['y', 'x']]],
  date: [{ monthOnly: true, dateRule: { kind: 'notExpired' } }, ['2026-12', '2027-01-02']],
  text: [{}, ['Seal 42', 'na']],
  scan: [{ pattern: 'A9', photoRequired: true }, ['a١', 'B2 ', 'B', 'na']],
  photo: [{}, [null, 'na']],
  instruction: [{}, [null]],
  signature: [{}, [SIGNATURE, 'na']],
};
const KINDS = POINT_TYPES.map((type) => [{ type, ...SAMPLES[type][0] }, SAMPLES[type][1]]);
const INSTANCES = {
  none: [''],
  unit: ['vehicle', 'trailer'],
  manual: ['1', '2'],
  axle: ['vehicle.1', 'vehicle.2', 'trailer.1'],
};

/** A random template with conditions and repeats, and answers to every pass that it could show, most of them complete. */
const inspections = fc.gen().map((draw) => {
  const answers = [];
  const sections = [ids.slice(0, 2), ids.slice(2, 4), ids.slice(4)].map((pointIds) => {
    const kind = draw(fc.constantFrom, ...Object.keys(INSTANCES));
    const points = pointIds.map((id) => {
      const [settings, values] = draw(fc.constantFrom, ...KINDS);
      for (const instance of INSTANCES[kind]) {
        const slip = draw(fc.nat, 30);
        const value = slip === 0 ? '1,2,3' : draw(fc.constantFrom, ...values);
        answers.push(
          answer(id, value, {
            instance,
            comment: slip === 1 ? '' : 'Seen',
            photoIds: slip === 2 ? [] : [PHOTO],
          }),
        );
      }
      return point(id, { ...settings, critical: draw(fc.boolean), condition: draw(() => condition) });
    });
    return {
      id: pointIds[0],
      title: {},
      points,
      condition: draw(() => condition),
      repeat: kind === 'none' ? undefined : { kind },
    };
  });
  const facts = sampleFacts({
    vehicle: { axles: draw(fc.constantFrom, null, 1, 2) },
    trailer: draw(fc.constantFrom, null, { plate: 'T', type: 'trailer', axles: 1 }),
    product: draw(
      fc.constantFrom,
      null,
      { name: 'Gas', hazardClass: '2' },
      { name: 'Diesel', hazardClass: '3' },
    ),
  });
  const records = sampleFacts({
    vehicle: { axles: draw(fc.constantFrom, null, 1, 2), blockedReason: draw(fc.nat, 9) ? null : 'Stolen' },
    trailer: facts.trailer,
    product: facts.product && { name: 'Load', hazardClass: draw(fc.constantFrom, '2.3', '3', 'none') },
  });
  return { template: { sections }, draft: filled({ facts, answers }), records };
});

test('a hidden answer never changes the result or what blocks Submit', () => {
  fc.assert(
    fc.property(inspections, fc.constantFrom('ok', 'nok', null, 0, ['y']), ({ template, draft }, value) => {
      const before = evaluateInspection({ ...draft, template });
      const visible = new Set(before.checks.map(({ key }) => key));
      const answers = draft.answers.map((given) =>
        visible.has(answerKey(given.pointId, given.instance)) ? given : { ...given, value },
      );
      expect(evaluateInspection({ ...draft, template, answers })).toEqual(before);
    }),
    { seed: 6, numRuns: 300 },
  );
});

const sent = (submission) => submissionSchema.parse(JSON.parse(JSON.stringify(submission)));
const earlierReleasesAllow = (blockers) => blockers.every(({ reason }) => reason === 'countMissing');

test('the server accepts exactly what Submit allows, with the same findings', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(inspections, ({ template, draft }) => {
      const { submission, blockers, evaluation } = prepareSubmission(draft, template);
      const judged = receive(sent(submission), { template, currentFacts: draft.facts });
      expect(judged.accepted).toBe(earlierReleasesAllow(blockers));
      if (blockers.length === 0)
        expect(judged).toMatchObject({ result: evaluation.result, findings: evaluation.findings });
      outcomes.add(judged.result ?? 'refused');
    }),
    { seed: 7, numRuns: 500 },
  );
  expect(outcomes).toEqual(new Set(['pass', 'passWithRemarks', 'fail', 'refused']));
});

test('whatever the records say, what Submit allowed is accepted, and is never better than shown or than they give', () => {
  const found = new Set();
  fc.assert(
    fc.property(inspections, ({ template, draft, records }) => {
      const { submission, blockers, evaluation } = prepareSubmission(draft, template);
      if (!earlierReleasesAllow(blockers)) return;
      const judged = receive(sent(submission), { template, currentFacts: records });
      expect(judged.findings).toEqual(expect.arrayContaining(evaluation.findings));

      // As if the tablet had known the records, and the inspector had given every answer of the draft.
      const axles = records.vehicle.axles ?? draft.facts.vehicle.axles;
      const facts = { ...records, vehicle: { ...records.vehicle, axles } };
      const informed = evaluateInspection({ ...draft, template, facts });
      expect(isWorse(evaluation.result, judged.result)).toBe(false);
      if (informed.result === 'fail') expect(judged.result).toBe('fail');
      const asked = new Set(evaluation.checks.map(({ key }) => key));
      const needAsking = informed.checks.filter(
        ({ point }) => !['calculated', 'instruction'].includes(point.type),
      );
      if (needAsking.some(({ key, point }) => point.critical && !asked.has(key)))
        expect(judged.result).toBe('fail');

      for (const finding of judged.findings) {
        expect(['answer', 'licence', 'document', 'block']).toContain(findingSchema.parse(finding).kind);
        if (finding.foundOnReceipt) found.add(finding.notAsked ? 'notAsked' : finding.pointId);
      }
    }),
    { seed: 8, numRuns: 600 },
  );
  expect(found).toEqual(new Set(['notAsked', '@block', '@count:axles']));
});
