import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswer as answer, sampleFacts, sampleId, samplePoint as point } from '../testing/samples';
import { submissionSchema } from '../types/inspection.types';
import { readerFor, refusalFields } from '../wording/inspection-wording';
import { answerKey } from './answers';
import { evaluateInspection } from './evaluate';
import { judgeSubmission, prepareSubmission } from './submission';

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
const receive = (submission, rest = {}) =>
  judgeSubmission(submission, {
    template: tyres,
    currentFacts: sampleFacts(),
    timezone: 'UTC',
    receivedAt: new Date('2027-01-06T09:00:00Z'),
    ...rest,
  });

test("the server's result comes from the answers, and the alert from the worse of the two", () => {
  const cord = [answer('tyres', 'nok', { comment: 'Cord', photoIds: [PHOTO] })];
  expect(receive(filled({ answers: cord, result: 'pass' }))).toMatchObject({
    result: 'fail',
    deviceResult: 'pass',
    alertKind: 'refused',
  });
  expect(receive(filled({ result: 'fail' }))).toMatchObject({
    result: 'pass',
    deviceResult: 'fail',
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

test('Q8: a clock set to 1980 does not revive a licence, and a late upload does not expire one', () => {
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
  expect(Object.keys(refusalFields(receive(filled(change)), readerFor('en')))).toEqual([field]);
});

test('Submit refuses what would pass the size limit of the request', () => {
  const points = Array.from({ length: 600 }, (_, n) => point(`p${n}`));
  const commented = (letter) =>
    filled({ answers: points.map(({ id }) => answer(id, 'ok', { comment: letter.repeat(5000) })) });
  const template = { sections: [{ id: 's', title: {}, points }] };
  expect(prepareSubmission(commented('a'), template).blockers).toEqual([]);
  expect(prepareSubmission(commented('ع'), template).blockers).toEqual([{ reason: 'tooLarge' }]);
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
const KINDS = [
  [{ type: 'okNokNa' }, ['ok', 'nok', 'na']],
  [{ type: 'number', min: 1.6 }, ['1,5', 2, '٣']],
  [
    { type: 'choice', multiple: true, options: ['x', { id: 'y', label: {}, nok: true }] },
    [['x'], ['y', 'x']],
  ],
  [{ type: 'date', monthOnly: true, dateRule: { kind: 'notExpired' } }, ['2026-12', '2027-01-02']],
  [{ type: 'signature' }, [SIGNATURE, 'na']],
];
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
  return { template: { sections }, draft: filled({ facts, answers }) };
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

test('the server accepts exactly what Submit allows, with the same findings', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(inspections, ({ template, draft }) => {
      const { submission, blockers, evaluation } = prepareSubmission(draft, template);
      const judged = receive(submissionSchema.parse(JSON.parse(JSON.stringify(submission))), { template });
      expect(judged.accepted).toBe(blockers.length === 0);
      if (judged.accepted)
        expect(judged).toMatchObject({ result: evaluation.result, findings: evaluation.findings });
      outcomes.add(judged.result ?? 'refused');
    }),
    { seed: 7, numRuns: 500 },
  );
  expect(outcomes).toEqual(new Set(['pass', 'passWithRemarks', 'fail', 'refused']));
});
