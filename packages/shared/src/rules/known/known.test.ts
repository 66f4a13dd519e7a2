import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../../testing/samples';
import { answerText, readerFor } from '../../wording/inspection-wording';
import { evaluateInspection } from '../evaluate';

const typeId = sampleId(1);
const holding = (expiresOn: string | null) => ({
  documents: [{ typeId, name: { en: 'Tank test' }, expiresOn }],
});

const judge = (point, facts, answers, repeat?) =>
  evaluateInspection({
    template: { sections: [{ id: 'only', title: {}, repeat, points: [point] }] },
    facts: sampleFacts(facts),
    answers,
    evaluatedOn: '2027-01-10',
  });
const tied = (settings = {}) => samplePoint('tank', { type: 'date', documentTypeId: typeId, ...settings });
const faultsOf = ({ findings }) =>
  findings.map(({ pointId, critical }) => (critical ? `${pointId}!` : pointId));
const grace = { dateRule: { kind: 'notExpired', graceMonths: 3 } };
const age = { dateRule: { kind: 'maxAgeMonths', months: 36 } };

test.each([
  ['2028-03-15', '2028-03-15', {}, []],
  ['2028-03-15', '2027-01-09', {}, ['tank!']],
  ['2027-01-09', '2028-03-15', {}, ['tank!']],
  ['2027-01-09', '2027-01-09', {}, ['tank!']],
  ['2027-01-09', 'na', {}, [`@document:${typeId}!`]],
  [null, '2028-03-15', {}, [`@document:${typeId}`]],
  [null, '2027-01-09', {}, ['tank!']],
  ['2027-01-20', '2027-01', { monthOnly: true }, []],
  ['2027-01-05', '2027-01', { monthOnly: true }, ['tank!']],
  ['2028-03-15', '2026-12-01', grace, []],
  ['2028-03-15', '2025-03-15', age, []],
  ['2028-03-15', '2023-03-15', age, ['tank']],
  ['2027-01-09', '2025-03-15', age, ['tank!']],
])('%s on record and %s on the paper, with %j, give %j', (record, paper, settings, faults) =>
  expect(
    faultsOf(judge(tied(settings), { vehicle: holding(record) }, [sampleAnswer('tank', paper)])),
  ).toEqual(faults),
);

test('each unit of a repeat is held against its own document, and the report has both dates', () => {
  const trailer = { plate: 'T-1', type: 'tanker', ...holding('2026-06-30') };
  const answers = ['vehicle', 'trailer'].map((instance) => sampleAnswer('tank', '2028-03-15', { instance }));
  const { checks } = judge(tied(), { vehicle: holding('2028-03-15'), trailer }, answers, { kind: 'unit' });
  expect(checks.map(({ verdict }) => verdict)).toEqual(['ok', 'nok']);
  expect(answerText(checks[1], readerFor('en'))).toMatch(/paper.*2028.*record.*2026/);
});

test('an expired licence is one fault', () => {
  const facts = { driver: { licenceExpiry: '2026-12-31' } };
  const answers = [sampleAnswer('tank', '2026-12-31')];
  expect(faultsOf(judge(tied({ documentTypeId: 'licence' }), facts, answers))).toEqual(['tank']);
});

test('a lower odometer blocks Submit until that very value is confirmed, and is then a remark', () => {
  const point = samplePoint('km', { type: 'number', unit: 'Km', odometer: true, critical: true });
  const lastReadings = [{ unit: 'vehicle', measure: 'km', value: 1000, at: '2027-01-01T08:00:00.000Z' }];
  const read = (value: number, confirmedReading?: number) =>
    judge(point, { lastReadings }, [sampleAnswer('km', value, { confirmedReading })]);
  expect(read(1000)).toMatchObject({ result: 'pass', checks: [{ problems: [] }] });
  expect(read(999).checks[0].problems).toEqual(['lowerReading']);
  expect(read(99, 999).checks[0].problems).toEqual(['lowerReading']);
  expect(read(999, 999)).toMatchObject({ result: 'passWithRemarks', checks: [{ problems: [] }] });
});
