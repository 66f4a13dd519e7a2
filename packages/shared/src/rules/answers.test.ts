import { describe, expect, test } from 'vitest';
import { samplePoint } from '../testing/samples';
import { judgeValue } from './answers';

const judge = (settings, value, today = '2027-01-06') => {
  const { verdict, problem } = judgeValue(samplePoint('p', settings), value, today);
  return verdict ?? problem;
};

describe('numbers', () => {
  test.each([
    ['1,6', 'ok'],
    ['1.6', 'ok'],
    ['١٫٦', 'ok'],
    ['1,5', 'nok'],
    ['', 'unanswered'],
    [' ', 'unanswered'],
    ['1,2,3', 'invalidNumber'],
    ['1e3', 'invalidNumber'],
    ['1 6', 'invalidNumber'],
    ['12 000,5', 'ok'],
    [0, 'nok'],
  ])('with a minimum of 1.6, %j is %s', (typed, expected) =>
    expect(judge({ type: 'number', min: 1.6 }, typed)).toBe(expected),
  );

  test('zero is an answer and a limit', () => {
    expect([0, -0.1, 0.1].map((value) => judge({ type: 'number', min: 0, max: 0 }, value))).toEqual([
      'ok',
      'nok',
      'nok',
    ]);
  });

  test('limits turned round pass the ends and fail the middle', () => {
    const surge = { type: 'number', min: 20, max: 80, outsideLimits: true };
    expect([20, 20.1, 79.9, 80].map((value) => judge(surge, value))).toEqual(['ok', 'nok', 'nok', 'ok']);
  });

  test('too many decimals are refused, never rounded up to the limit', () => {
    expect(judge({ type: 'number', min: 1.6, decimals: 1 }, '1.59')).toBe('tooManyDecimals');
    expect(judge({ type: 'number', decimals: 1 }, '1.60')).toBe('ok');
  });

  test.each(['44,500', '44.500', '٤٤٫٥٠٠'])(
    '%s is no answer, since it passes as a decimal and fails as thousands',
    (typed) => expect(judge({ type: 'number', max: 44_000 }, typed)).toBe('ambiguousNumber'),
  );

  test('a stored number with three decimals is judged as it is', () => {
    expect(judge({ type: 'number', max: 2 }, 1.234)).toBe('ok');
  });
});

describe('dates', () => {
  const notExpired = { type: 'date', dateRule: { kind: 'notExpired' } };
  const yearOld = { type: 'date', dateRule: { kind: 'maxAgeMonths', months: 12 } };

  test.each([
    [notExpired, '2027-01-06', '2027-01-06', 'ok'],
    [notExpired, '२०२७-०१-०५', '2027-01-06', 'nok'],
    [notExpired, '2027-01-05', '2027-01-06', 'nok'],
    [notExpired, '9999-12-31', '2027-01-06', 'ok'],
    [notExpired, '2027-02-31', '2027-01-06', 'invalidDate'],
    [notExpired, '2027-02', '2027-01-06', 'invalidDate'],
    [{ ...notExpired, monthOnly: true }, '2028-02', '2028-02-29', 'ok'],
    [{ ...notExpired, monthOnly: true }, '2028-02', '2028-03-01', 'nok'],
    [
      { type: 'date', monthOnly: true, dateRule: { kind: 'notExpired', graceMonths: 3 } },
      '2026-10',
      '2027-01-31',
      'ok',
    ],
    [yearOld, '2026-01-06', '2027-01-06', 'ok'],
    [yearOld, '2026-01-05', '2027-01-06', 'nok'],
    [yearOld, '2072-01-05', '2027-01-06', 'futureDate'],
    [{ ...yearOld, monthOnly: true }, '2026-01', '2027-01-31', 'ok'],
    [{ ...yearOld, monthOnly: true }, '2027-01', '2027-01-01', 'ok'],
  ])('%j: %s on %s is %s', (point, value, today, expected) =>
    expect(judge(point, value, today)).toBe(expected),
  );
});

describe('choices and NA', () => {
  const residue = {
    type: 'choice',
    options: ['clean', { id: 'residue', label: { en: 'Residue' }, nok: true }],
  };

  test('one failing option fails the point', () => {
    expect(judge(residue, 'clean')).toBe('ok');
    expect(judge(residue, 'residue')).toBe('nok');
    expect(judge({ ...residue, multiple: true }, ['clean', 'residue'])).toBe('nok');
  });

  test('an unknown option, or two for a single choice, is no answer', () => {
    expect(judge(residue, 'other')).toBe('invalidValue');
    expect(judge(residue, ['clean', 'residue'])).toBe('invalidValue');
    expect(judge({ ...residue, multiple: true }, [])).toBe('unanswered');
  });

  test.each(['okNokNa', 'number', 'text', 'choice', 'date', 'signature'])(
    'a %s point takes NA unless it is turned off',
    (type) => {
      expect(judge({ type }, 'na')).toBe('na');
      expect(judge({ type, naAllowed: false }, 'na')).toBe('naNotAllowed');
    },
  );
});
