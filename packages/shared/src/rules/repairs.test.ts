import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../testing';
import { evaluateInspection } from './evaluate';

const [BEFORE, AFTER] = [sampleId(1), sampleId(2)];
const TREAD = samplePoint('tread', { type: 'number', min: 1.6, critical: true });
const worn = { value: '1,2', comment: 'Worn', photoIds: [BEFORE] };
const tread = (value, changes = {}) =>
  sampleAnswer('tread', value, { photoIds: [AFTER], beforeRepair: worn, ...changes });

function judge(points, answers, rest = {}) {
  const template = { sections: [{ id: 'main', title: { en: 'Main' }, points }] };
  const signed = { inspectorSig: sampleId(3), driverSig: sampleId(4), evaluatedOn: '2027-01-10' };
  const evaluation = evaluateInspection({ template, facts: sampleFacts(), answers, ...signed, ...rest });
  return { ...evaluation, reasons: evaluation.blockers.map(({ reason }) => reason) };
}

test('a critical NOK that is put right becomes a remark, and keeps what was found', () => {
  const { result, findings, checks, reasons } = judge([TREAD], [tread(8)]);
  expect([result, reasons]).toEqual(['passWithRemarks', []]);
  expect(findings).toMatchObject([{ pointId: 'tread', critical: false, repaired: true, comment: 'Worn' }]);
  expect(checks[0].answer).toMatchObject({ value: 8, beforeRepair: { value: 1.2, photoIds: [BEFORE] } });
});

test.each([
  ['is not answered again', tread(null), 'repairMustPass'],
  ['is still outside its limits', tread(1.5), 'repairMustPass'],
  ['is now NA', tread('na'), 'repairMustPass'],
  ['cannot be read', tread('8,,'), 'invalidNumber'],
  ['has no photo after', tread(8, { photoIds: [] }), 'repairPhotoRequired'],
  ['shows the old photo again', tread(8, { photoIds: [BEFORE] }), 'repairPhotoRequired'],
  ['had no photo before', tread(8, { beforeRepair: { ...worn, photoIds: [] } }), 'photoRequired'],
  ['had no comment before', tread(8, { beforeRepair: { ...worn, comment: ' ' } }), 'commentRequired'],
])('a repaired point that %s stays a critical NOK', (_, answer, reason) => {
  expect(judge([TREAD], [answer])).toMatchObject({ result: 'fail', reasons: [reason] });
});

test('only a NOK can have been repaired', () => {
  expect(judge([TREAD], [tread(8, { beforeRepair: { ...worn, value: 5 } })]).reasons).toEqual([
    'repairNotNok',
  ]);
});

test('the points that the NOK led to stay, and those that the OK leads to are asked too', () => {
  const after = (verdict) => ({
    match: 'all',
    rules: [{ kind: 'verdict', pointId: 'tread', verdicts: [verdict] }],
  });
  const points = [
    TREAD,
    samplePoint('rim', { critical: true, condition: after('nok') }),
    samplePoint('pressure', { condition: after('ok') }),
  ];
  const cracked = sampleAnswer('rim', 'nok', { comment: 'Cracked', photoIds: [sampleId(5)] });
  const { result, checks, reasons } = judge(points, [tread(8), cracked]);
  expect(checks.map(({ key }) => key)).toEqual(['tread', 'rim', 'pressure']);
  expect([result, reasons]).toEqual(['fail', ['unanswered']]);
});

test('a repair does not lift a block', () => {
  const facts = sampleFacts({ vehicle: { blockedReason: 'Recall' } });
  expect(judge([TREAD], [tread(8)], { facts }).result).toBe('fail');
});
