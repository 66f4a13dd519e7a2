import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../../testing/samples';
import { answerKey } from '../answers';
import { evaluateInspection } from '../evaluate';
import { lapsedAnswerFindings } from '../receipt/lapsed-answers';
import { removeRepeat } from '../repeats';
import { carriedAnswers } from './carry-over';
import { contradictionsBy, faultsOf, unchangedPoints } from './carry-rules';

const HOUR = 3_600_000;
const START = Date.parse('2026-05-04T08:00:00Z');
const instant = (hours: number) => new Date(START + hours * HOUR).toISOString();
const after = (pointId: string) => ({
  condition: { match: 'all', rules: [{ kind: 'verdict', pointId, verdicts: ['ok', 'nok', 'na'] }] },
});
const critical = (id: string, settings = {}) => samplePoint(id, { critical: true, ...settings });

const sections = [
  {
    id: 'cab',
    title: {},
    points: [critical('brakes'), critical('hoses', after('brakes')), critical('horn')],
  },
  { id: 'later', title: {}, ...after('hoses'), points: [critical('couplings')] },
  {
    id: 'tank',
    title: {},
    repeat: { kind: 'compartment' },
    points: [critical('lid'), critical('seal', after('lid'))],
  },
  { id: 'end', title: {}, points: [samplePoint('signed', { type: 'signature' })] },
];
const template = { id: sampleId(1), version: 1, name: 'Tanker', sections };
const KEYS = [
  'brakes',
  'hoses',
  'horn',
  'couplings',
  'lid|vehicle.1',
  'seal|vehicle.1',
  'lid|vehicle.2',
  'seal|vehicle.2',
];
const subject = {
  vehicleId: 'truck',
  trailerId: null,
  carrierId: 'carrier',
  driverId: 'driver',
  productId: null,
};

function reportOf(number: number, hours: number, answers) {
  const input = { template, facts: sampleFacts(), evaluatedOn: '2026-05-04', answers };
  const { findings, groups } = evaluateInspection(input);
  const times = {
    startedAt: instant(hours),
    submittedAt: instant(hours),
    effectiveAt: new Date(instant(hours)),
  };
  return {
    ...input,
    ...subject,
    ...times,
    id: sampleId(number),
    inspectorName: `Inspector ${number}`,
    findings,
    groups,
  };
}

/** Keeps the carried answers, and gives every other point its value in `values`, or OK. */
const filled = (values = {}, carried = []) => [
  ...KEYS.map((key) => {
    const [pointId, instance = ''] = key.split('|');
    const kept = carried.find((one) => one.carriedFrom && answerKey(one.pointId, one.instance) === key);
    return kept ?? sampleAnswer(pointId, key in values ? values[key] : 'ok', { instance });
  }),
  sampleAnswer('signed', sampleId(9)),
];
const asked = (answers) =>
  answers.flatMap(({ pointId, instance, carriedFrom }) => (carriedFrom ? [] : answerKey(pointId, instance)));

test.each([
  ['a NOK, and all that depends on it', { brakes: 'nok' }, ['brakes', 'hoses', 'couplings']],
  ['only the compartment that failed', { 'lid|vehicle.2': 'nok' }, ['lid|vehicle.2', 'seal|vehicle.2']],
  ['what was not checked, but not what did not apply', { horn: null, couplings: 'na' }, ['horn']],
])('inspecting again asks %s, and every signature', (_, values, expected) => {
  expect(asked(carriedAnswers(reportOf(1, 0, filled(values)), START + HOUR))).toEqual([
    ...expected,
    'signed',
  ]);
});

test('an answer keeps its first time and inspector through a chain, and ends four hours after it', () => {
  const first = reportOf(1, 0, filled({ horn: 'nok', couplings: 'nok' }));
  const second = reportOf(2, 3, filled({ horn: 'nok' }, carriedAnswers(first, START + 3 * HOUR)));
  const sourcesAt = (ms: number) =>
    Object.fromEntries(carriedAnswers(second, START + ms).map((one) => [one.pointId, one.carriedFrom]));
  expect(sourcesAt(4 * HOUR)).toMatchObject({
    brakes: { inspectionId: first.id, answeredAt: instant(0), inspectorName: 'Inspector 1' },
    couplings: { inspectionId: second.id, answeredAt: instant(3), inspectorName: 'Inspector 2' },
  });
  expect(sourcesAt(4 * HOUR + 1)).toEqual({});
});

test('a draft that lay open makes no answer look newer, and a voided report carries nothing', () => {
  const report = reportOf(1, 0, filled({ horn: 'nok' }));
  expect(carriedAnswers({ ...report, submittedAt: instant(5) }, START + 5 * HOUR)).toEqual([]);
  expect(carriedAnswers({ ...report, voided: {} }, START)).toEqual([]);
  const second = reportOf(2, 1, filled({}, carriedAnswers(report, START)));
  expect(asked(carriedAnswers({ ...second, voidedSourceIds: [report.id] }, START))).not.toContain('horn');
  expect(asked(carriedAnswers({ ...second, voidedSourceIds: [report.id] }, START))).toContain('brakes');
});

test('a point is unchanged only in the same template, with the same settings and the same section rule', () => {
  const [cab, later, ...rest] = sections;
  const points = [...cab.points.slice(0, 2), { ...cab.points[2], critical: false }];
  const next = {
    ...template,
    version: 2,
    sections: [{ ...cab, points }, { ...later, condition: undefined }, ...rest],
  };
  expect([...unchangedPoints(template, next)]).toEqual(['brakes', 'hoses', 'lid', 'seal', 'signed']);
  expect(unchangedPoints(template, { ...template, id: sampleId(2) }).size).toBe(0);
});

test('a later NOK contradicts only the same check, in the same place, on this truck', () => {
  const later = reportOf(2, 1, filled({ 'lid|vehicle.2': 'nok' }));
  const contradicted = (vehicleId: string, sourceHours: number) => {
    const isContradicted = contradictionsBy(
      faultsOf({ ...later, vehicleId }, START + HOUR),
      template,
      subject,
    );
    const source = { id: sampleId(1), at: START + sourceHours * HOUR };
    return later.groups.flatMap(({ section, checks }) =>
      checks.filter((check) => isContradicted({ ...check, section }, source)).map(({ key }) => key),
    );
  };
  expect(contradicted('truck', 0)).toEqual(['lid|vehicle.2']);
  expect(contradicted('another', 0)).toEqual([]);
  expect(contradicted('truck', 2)).toEqual([]);
});

test('removing an item that was added by hand asks again those that take another number', () => {
  const section = { id: 'hoses', title: {}, repeat: { kind: 'manual' }, points: [samplePoint('hose')] };
  const carriedFrom = { inspectionId: sampleId(1), answeredAt: instant(0), inspectorName: 'Ida' };
  const answers = ['1', '2', '3'].map((instance) => sampleAnswer('hose', 'ok', { instance, carriedFrom }));
  expect(removeRepeat(section, answers, 2)).toMatchObject([answers[0], { instance: '2', value: null }]);
});

test('through any chain of visits, the server accepts what is carried, and no fault or stale answer is', () => {
  const value = fc.constantFrom('ok', 'ok', 'ok', 'ok', 'na', 'nok', null);
  const visit = fc.record({
    minutesLater: fc.integer({ min: 1, max: 200 }),
    values: fc.record(Object.fromEntries(KEYS.map((key) => [key, value]))),
  });
  const chain = fc.property(fc.array(visit, { minLength: 2, maxLength: 5 }), (visits) => {
    const reports = [];
    let hours = 0;
    for (const { minutesLater, values } of visits) {
      hours += minutesLater / 60;
      const last = reports.at(-1);
      const carried = last ? carriedAnswers(last, Date.parse(instant(hours))) : [];
      const report = reportOf(reports.length + 1, hours, filled(values, carried));
      for (const { carriedFrom, value } of carried.filter((one) => one.carriedFrom)) {
        expect(['ok', 'na']).toContain(value);
        expect(Date.parse(report.submittedAt) - Date.parse(carriedFrom.answeredAt)).toBeLessThanOrEqual(
          4 * HOUR,
        );
      }
      const faults = reports.flatMap((earlier) => faultsOf(earlier, earlier.effectiveAt.getTime()));
      expect(
        lapsedAnswerFindings(report.groups, { subject, template, sources: reports, faults }, report),
      ).toEqual([]);
      reports.push(report);
    }
  });
  fc.assert(chain, { seed: 16, numRuns: 150 });
});
