import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '../testing';
import { evaluateInspection } from './evaluate';

const points = [samplePoint('tyres', { critical: true }), samplePoint('lights')];
const template = { sections: [{ id: 'main', title: { en: 'Main' }, points }] };

function turnAway(reason, answers, rest = {}) {
  const input = { template, facts: sampleFacts(), evaluatedOn: '2027-01-10', inspectorSig: sampleId(1) };
  const { result, blockers } = evaluateInspection({
    ...input,
    answers,
    stopped: { reason, note: '' },
    ...rest,
  });
  expect(result).toBe('fail');
  return blockers.map((blocker) => blocker.reason);
}

test('turning away gives "Do not load" whatever was answered, and needs only the inspector to sign', () => {
  expect(turnAway('driverRefused', [])).toEqual([]);
  expect(
    turnAway(
      'other',
      points.map(({ id }) => sampleAnswer(id, 'ok')),
    ),
  ).toEqual([]);
  expect(turnAway('other', [], { inspectorSig: null })).toEqual(['inspectorSig']);
});

test('only a critical defect that is the reason needs its comment and photo', () => {
  const bare = points.map(({ id }) => sampleAnswer(id, 'nok'));
  expect(turnAway('driverRefused', bare)).toEqual([]);
  expect(turnAway('defect', bare)).toEqual(['commentRequired', 'photoRequired']);
});

test('a critical defect cannot be the reason where there is none, and a block is one', () => {
  expect(turnAway('defect', [sampleAnswer('lights', 'nok')])).toEqual(['noCriticalDefect']);
  expect(turnAway('defect', [], { facts: sampleFacts({ vehicle: { blockedReason: 'Recall' } }) })).toEqual(
    [],
  );
});
