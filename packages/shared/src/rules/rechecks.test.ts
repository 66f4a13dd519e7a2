import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswer as answer, sampleFacts, sampleId, samplePoint as point } from '../testing/samples';
import { submissionSchema } from '../types/inspection.types';
import { findingDetail, readerFor, rejectionFields } from '../wording/inspection-wording';
import { checkIdOf } from './checks';
import { observe, repairIn } from './defects/observe';
import { evaluateInspection } from './evaluate';
import { judgeSubmission } from './receipt/judge-submission';
import { prepareSubmission } from './submission';

const [PHOTO, SIGNATURE, EARLIER] = [sampleId(1), sampleId(2), sampleId(3)];
const IDS = { vehicle: sampleId(4), trailer: sampleId(5), driver: sampleId(6) };
const facts = sampleFacts({ vehicle: { axles: 2 }, trailer: { plate: 'TR-1', type: 'trailer', axles: 2 } });
const evaluatedOn = '2027-01-06';

const templateOf = (points, repeat?) => ({ sections: [{ id: 's', title: {}, points, repeat }] });
const tyres = templateOf([point('tyres')]);

const defect = (name, rest = {}) => ({
  inspectionId: EARLIER,
  pointId: `old-${name}`,
  instance: '',
  checkId: checkIdOf(templateOf([]), point(name)),
  position: '',
  holders: ['vehicle'],
  label: { en: name },
  critical: true,
  foundAt: '2027-01-02T23:30:00Z',
  comment: 'Of another carrier',
  photos: [{ mediaPath: 'another-carrier.jpg' }],
  ...rest,
});

const request = (rest) =>
  submissionSchema.parse({
    ...Object.fromEntries(
      ['id', 'branchId', 'depotId', 'carrierId', 'templateId'].map((id) => [id, sampleId(9)]),
    ),
    vehicleId: IDS.vehicle,
    trailerId: IDS.trailer,
    driverId: IDS.driver,
    templateVersion: 1,
    startedAt: '2027-01-06T08:00:00Z',
    submittedAt: '2027-01-06T08:06:00Z',
    evaluatedOn,
    inspectorSig: SIGNATURE,
    driverSig: SIGNATURE,
    facts,
    answers: [answer('tyres', 'ok')],
    media: [
      { id: PHOTO, kind: 'photo', sha256: 'a'.repeat(64) },
      { id: SIGNATURE, kind: 'signature', sha256: 'b'.repeat(64) },
    ],
    ...rest,
  });

const receive = (submission, template = tyres, rest = {}) =>
  judgeSubmission(submissionSchema.parse(JSON.parse(JSON.stringify(submission))), {
    template: { branchIds: [], vehicleTypes: [], ...template },
    currentFacts: facts,
    lookalikes: { vehicles: [], drivers: [] },
    language: 'en',
    timezone: 'UTC',
    receivedAt: new Date('2027-01-06T09:00:00Z'),
    ...rest,
  });

const evaluate = (template, defects, answers = []) =>
  evaluateInspection({ template, facts, defects, answers, evaluatedOn });
const cards = ({ checks }) => checks.filter(({ recheck }) => recheck);

test('the point that has the same check shows the defect, and closes a critical one with a photo', () => {
  const defects = [defect('tyres')];
  expect(evaluate(tyres, defects, [answer('tyres', 'ok')]).checks).toMatchObject([
    { key: 'tyres', defects, problems: ['repairPhotoRequired'] },
  ]);
  const closed = evaluate(tyres, defects, [answer('tyres', 'ok', { photoIds: [PHOTO] })]);
  expect(closed).toMatchObject({ result: 'pass', checks: [{ problems: [] }] });
  const lesser = [defect('tyres', { critical: false })];
  expect(evaluate(tyres, lesser, [answer('tyres', 'ok')]).checks[0].problems).toEqual([]);
});

test('a critical defect that is found again refuses the truck on a checklist that takes it lightly', () => {
  const { result, findings } = evaluate(
    tyres,
    [defect('tyres')],
    [answer('tyres', 'nok', { comment: 'Bald' })],
  );
  expect(result).toBe('fail');
  expect(findingDetail(findings[0], readerFor('en'), 'Europe/Paris')).toBe(
    'Still there. First found on 3 Jan 2027. · Bald',
  );
});

const hidden = { match: 'all', rules: [{ kind: 'trailer', present: false }] };
const carriedFrom = { inspectionId: EARLIER, answeredAt: '2027-01-06T07:00:00Z', inspectorName: 'Ann' };
test.each([
  ['is on no point', templateOf([point('horn')]), {}, []],
  ['is hidden', templateOf([point('tyres', { condition: hidden })]), {}, []],
  ['is NA', tyres, {}, [answer('tyres', 'na')]],
  ['is carried over', tyres, {}, [answer('tyres', 'ok', { carriedFrom })]],
  ['was answered before the defect was known', tyres, { askApart: true }, [answer('tyres', 'ok')]],
  ['is about the trailer', templateOf([point('tyres', { about: 'trailer' })]), {}, []],
  ['fails for the trailer', tyres, {}, [answer('tyres', 'nok', { about: 'trailer' })]],
  ['lacks that axle', templateOf([point('tyres')], { kind: 'axle' }), { position: '3' }, []],
])('a card comes first and asks where the check %s', (_, template, differences, answers) => {
  const { checks } = evaluate(template, [defect('tyres', differences)], answers);
  expect(checks[0]).toMatchObject({ recheck: { pointId: 'old-tyres' }, problems: ['unanswered'] });
  expect(checks.filter(({ defects }) => defects)).toHaveLength(1);
});

test('a defect of tractor and trailer is asked about only for the unit that no point checks', () => {
  const template = templateOf([point('tyres')], { kind: 'unit' });
  const defects = [defect('tyres', { holders: ['vehicle', 'trailer'] })];
  expect(cards(evaluate(template, defects))).toEqual([]);
  expect(cards(evaluate(template, defects, [answer('tyres', 'na', { instance: 'trailer' })]))).toMatchObject([
    { recheck: { holders: ['trailer'] } },
  ]);
});

test('"Still there" stands when the point that was NA is then answered OK', () => {
  const defects = [defect('tyres')];
  const [card] = cards(evaluate(tyres, defects, [answer('tyres', 'na')]));
  expect(evaluate(tyres, defects, [{ ...card.answer, value: 'nok' }, answer('tyres', 'ok')])).toMatchObject({
    result: 'fail',
    findings: [{ pointId: 'old-tyres', about: 'vehicle', earlierDefect: { inspectionId: EARLIER } }],
  });
});

test("a NOK on the point that shows the driver's defect stays with the driver", () => {
  const { checks, findings } = evaluate(
    tyres,
    [defect('tyres', { holders: ['driver'] })],
    [answer('tyres', 'nok')],
  );
  expect(checks).toHaveLength(1);
  expect(findings).toMatchObject([{ about: 'driver' }]);
});

test('a recheck sent over HTTP needs no evidence, but a defect that the server knows, named once', () => {
  const reference = { inspectionId: EARLIER, pointId: 'old-earth' };
  const known = { citedDefect: ({ pointId }) => (pointId === 'old-earth' ? defect('earth') : undefined) };
  const send = (...rechecks) => receive(request({ rechecks }), tyres, known);

  const repaired = send({ ...reference, repaired: true });
  expect(repaired).toMatchObject({ result: 'pass', rechecks: [{ defect: { label: { en: 'earth' } } }] });
  expect(JSON.stringify(repaired)).not.toContain('carrier.jpg');
  expect(send({ ...reference, repaired: false })).toMatchObject({
    result: 'fail',
    answers: [{ value: 'ok' }],
  });
  expect(send({ ...reference, repaired: true, photoIds: [sampleId(7)] }).accepted).toBe(false);

  const refusedAt = (...rechecks) => Object.keys(rejectionFields(send(...rechecks), readerFor('en')));
  expect(refusedAt({ ...reference, pointId: 'misspelt', repaired: false })).toEqual(['rechecks.0']);
  expect(refusedAt({ ...reference, repaired: true }, { ...reference, repaired: false })).toEqual([
    'rechecks.1',
  ]);
});

const NAMES = ['tyres', 'earth', 'helmet'];
const anyTemplate = fc
  .uniqueArray(
    fc.record({
      name: fc.constantFrom(...NAMES),
      critical: fc.boolean(),
      about: fc.constantFrom(undefined, undefined, 'vehicle', 'trailer', 'driver', 'load'),
      kind: fc.constantFrom(undefined, 'unit', 'axle'),
    }),
    { selector: ({ name }) => name },
  )
  .map((points) => ({
    sections: points.map(({ name, kind, ...settings }) => ({
      id: name,
      title: {},
      points: [point(name, settings)],
      repeat: kind && { kind },
    })),
  }));
const anyDefects = fc
  .uniqueArray(
    fc.record({
      name: fc.constantFrom(...NAMES),
      position: fc.constantFrom('', '1', '3'),
      holders: fc.constantFrom(['vehicle'], ['trailer'], ['driver'], ['vehicle', 'trailer']),
      critical: fc.boolean(),
      askApart: fc.constantFrom(false, false, true),
    }),
    { selector: ({ name, position }) => name + position, minLength: 1 },
  )
  .map((list) => list.map(({ name, ...rest }) => defect(name, { ...rest, instance: rest.position })));
const anyTaps = fc.infiniteStream(
  fc.record({
    value: fc.constantFrom('ok', 'ok', 'ok', 'nok', 'na'),
    about: fc.constantFrom(undefined, undefined, 'vehicle', 'trailer', 'driver', 'load'),
  }),
);

/** Does whatever Step 2 asks for next, until it asks for nothing. */
function fillIn(template, defects, taps) {
  const given = new Map();
  for (;;) {
    const next = evaluate(template, defects, [...given.values()]).checks.find(
      ({ problems }) => problems.length,
    );
    if (!next) return [...given.values()];
    const added = next.verdict ? { comment: 'Seen', photoIds: [PHOTO] } : taps.next().value;
    given.set(next.key, { ...next.answer, ...added });
  }
}

test('whatever Submit allows is accepted, answers every defect, and clears no truck with a critical one left', () => {
  fc.assert(
    fc.property(anyTemplate, anyDefects, anyTaps, (template, defects, taps) => {
      const filled = { ...request({}), answers: fillIn(template, defects, taps) };
      const { submission, evaluation, blockers } = prepareSubmission(filled, template, defects);
      expect(blockers).toEqual([]);
      expect(JSON.stringify([submission, evaluation.findings])).not.toMatch(/another.carrier/);
      const judged = receive(submission, template);
      expect(judged).toMatchObject({ accepted: true, result: evaluation.result });

      const { checks } = evaluateInspection({ ...submission, ...judged, template });
      expect(checks.map(({ key, verdict }) => [key, verdict])).toEqual(
        evaluation.checks.map(({ key, verdict }) => [key, verdict]),
      );
      const observed = observe({ ...submission, at: submission.submittedAt, ...evaluation });
      for (const { holders, checkId, position, critical } of defects)
        for (const holderId of holders.map((holder) => IDS[holder])) {
          if (repairIn(observed, { holderId, checkId, position })) continue;
          expect(observed.sightings).toContainEqual(expect.objectContaining({ holderId, checkId }));
          if (critical) expect(evaluation.result).toBe('fail');
        }
    }),
    { seed: 16, numRuns: 400 },
  );
});
