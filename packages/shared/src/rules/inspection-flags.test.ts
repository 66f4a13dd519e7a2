import { expect, test } from 'vitest';
import { countFreshAnswers, flagInspection, type FlagInput } from './inspection-flags';

const at = (seconds: number) => new Date(Date.parse('2027-01-10T08:00:00Z') + seconds * 1000).toISOString();
const HURRIED: FlagInput = {
  lat: 48.8,
  lng: 2.3,
  depot: { lat: 48.8, lng: 2.3 },
  startedAt: at(0),
  submittedAt: at(79),
  receivedAt: at(80_000),
  turnedAway: false,
  freshAnswers: 40,
};

test.each([
  ['at 990 m', { lat: 48.8089 }, false],
  ['at 1,010 m', { lat: 48.8091 }, true],
  ['with no position', { lat: null, lng: null }, false],
  ['at a depot with no position', { depot: { lat: null, lng: null } }, false],
])('whether an inspection %s is far', (_name, changes, far) => {
  expect(flagInspection({ ...HURRIED, ...changes }).far).toBe(far);
});

test.each([
  ['in under 2 s an answer, and sent a day later', {}, true],
  ['in 2 s an answer', { submittedAt: at(80) }, false],
  ['of a truck that was turned away', { turnedAway: true }, false],
  ['of a few points', { freshAnswers: 9, submittedAt: at(5) }, false],
  ['whose clock stood still', { submittedAt: at(0.001) }, false],
  ['whose clock was turned back', { submittedAt: at(-3600) }, false],
  ['whose clock went wrong, and may have hidden time', { wrongDeviceTime: at(-1e9) }, false],
  [
    'with a wrong clock, that the server received at once',
    { wrongDeviceTime: at(-1e9), receivedAt: at(79) },
    true,
  ],
])('whether an inspection %s is fast', (_name, changes, fast) => {
  expect(flagInspection({ ...HURRIED, ...changes }).fast).toBe(fast);
});

test('carried answers are given no time', () => {
  expect(countFreshAnswers([{}, { carriedFrom: {} }])).toBe(1);
});
