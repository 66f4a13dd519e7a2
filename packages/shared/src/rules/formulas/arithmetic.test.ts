import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswer, sampleFacts, samplePoint } from '../../testing/samples';
import { sampleSection } from '../../testing/template-arbitraries';
import { answerText, checkRequirementText, readerFor } from '../../wording/inspection-wording';
import { workingTexts } from '../../wording/working-wording';
import { evaluateInspection } from '../evaluate';
import { checkTemplate } from '../templates/publishing-checks';
import { readFormula } from './read-formula';
import { writeFormula } from './write-formula';

const RUNS = { seed: 17, numRuns: 500 };
const reader = readerFor('en');
const facts = sampleFacts();

function judged(settings, input = 1) {
  const points = [
    samplePoint('a', { type: 'number' }),
    samplePoint('c', { type: 'calculated', ...settings }),
  ];
  const sections = [sampleSection('s', points)];
  const answers = [sampleAnswer('a', input)];
  const [, check] = evaluateInspection({
    template: { sections },
    facts,
    answers,
    evaluatedOn: '2027-01-06',
  }).checks;
  return { check, sections };
}

// A second calculator that shares nothing with the first: pairs of BigInts, never reduced. Null is a division by zero.
const tidy = (n, d) => (d === 0n ? null : d < 0n ? [-n, -d] : [n, d]);
const below = ([a, b], [c, d]) => a * d < c * b;
const floor = (n, d) => (n - (((n % d) + d) % d)) / d;
const BINARY = {
  '(% + %)': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '(% - %)': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '(% * %)': ([a, b], [c, d]) => [a * c, b * d],
  '(% / %)': ([a, b], [c, d]) => tidy(a * d, b * c),
  '(% div %)': ([a, b], [c, d]) => tidy(a * d, b * c),
  'sum(%, %)': ([a, b], [c, d]) => [a * d + c * b, b * d],
  'min(%, %)': (x, y) => (below(x, y) ? x : y),
  'max(%, %)': (x, y) => (below(x, y) ? y : x),
};
const UNARY = {
  '(-%)': ([a, b]) => [-a, b],
  'abs(%)': ([a, b]) => [a < 0n ? -a : a, b],
  'round(%)': ([a, b]) => [floor(2n * a + b, 2n * b), 1n],
  'round(%, 2)': ([a, b]) => [floor(200n * a + b, 2n * b), 100n],
};
const INPUT = [12_345.67, [1_234_567n, 100n]];
const applied = (table, ...parts) =>
  fc.tuple(fc.constantFrom(...Object.keys(table)), ...parts).map(([shape, ...operands]) => ({
    text: operands.reduce((text, operand) => text.replace('%', () => operand.text), shape),
    pair: operands.every(({ pair }) => pair) ? table[shape](...operands.map(({ pair }) => pair)) : null,
  }));
const { sums } = fc.letrec((tie) => ({
  sums: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(
      fc.nat(99_999).map((n) => ({ text: (n / 1000).toFixed(3), pair: [BigInt(n), 1000n] })),
      fc.constant({ text: '${a}', pair: INPUT[1] }),
    ),
    applied(BINARY, tie('sums'), tie('sums')),
    applied(BINARY, tie('sums'), tie('sums')),
    applied(UNARY, tie('sums')),
  ),
}));

test('gives exactly what a separate BigInt calculation gives', () => {
  fc.assert(
    fc.property(sums, ({ text, pair }) => {
      const { verdict, calculation } = judged({ formula: text }, INPUT[0]).check;
      if (!pair)
        return void expect([verdict, calculation.value.failure.reason]).toEqual(['nok', 'divisionByZero']);
      const [n, d] = pair;
      if ((n < 0n ? -n : n) >= d * 10n ** 15n)
        return void expect(calculation.value.failure.reason).toBe('tooLarge');
      const [ours, over] = calculation.value.exact.split('/').map(BigInt);
      expect(ours * d).toBe(n * over);
    }),
    RUNS,
  );
});

test('writes a formula so that it reads back the same', () => {
  fc.assert(
    fc.property(sums, ({ text }) => {
      const { tree } = readFormula(text);
      expect(readFormula(writeFormula(tree)).tree).toEqual(tree);
    }),
    RUNS,
  );
});

test('shows a value and its limit so that they bear out the verdict', () => {
  const shownNumber = (text) => Number(text.replace(/[^\d.]/g, ''));
  fc.assert(
    fc.property(
      fc.integer({ min: -3, max: 3 }),
      fc.nat(9),
      fc.integer({ min: 1, max: 9 }),
      fc.nat(3),
      (step, power, divisor, decimals) => {
        const maxFormula = `1000 / ${divisor}`;
        const { check } = judged({
          formula: `${maxFormula} + ${step} / ${10 ** power}`,
          maxFormula,
          decimals,
        });
        expect(check.verdict).toBe(step > 0 ? 'nok' : 'ok');
        const shown =
          shownNumber(answerText(check, reader)) - shownNumber(checkRequirementText(check, reader));
        expect(Math.sign(shown)).toBe(Math.sign(step));
      },
    ),
    RUNS,
  );
});

test('reads any text without throwing, and never passes one that it cannot read', () => {
  const pieces = [
    '${a}',
    '${',
    '}',
    '${vehicle.axles}',
    '${__proto__}',
    'sum(',
    'round(',
    'count(',
    'constructor',
    ' div ',
    '1e9',
    ...'()(),.+-*/ 019[]"?$\n',
  ];
  const texts = fc.oneof(
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 9 }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(texts, (formula) => {
      const { check, sections } = judged({ formula });
      workingTexts(check, reader);
      if (readFormula(formula).tree) return;
      expect(check.verdict).toBe('nok');
      expect(checkTemplate(sections).some(({ blocking }) => blocking)).toBe(true);
    }),
    { ...RUNS, numRuns: 3000 },
  );
});

test.each([
  ['sum(1 000)', 'formulaUnreadable'],
  ['1,5', 'formulaUnreadable'],
  ['1,', 'formulaUnreadable'],
  ['2 ** 3', 'formulaUnreadable'],
  ['1e3', 'formulaUnreadable'],
  ['${a}.constructor', 'formulaUnreadable'],
  ['${a} ${a}', 'formulaUnreadable'],
  ['$0', 'formulaUnreadable'],
  ['litres', 'formulaUnreadable'],
  ['eval(1)', 'formulaFunction'],
  ['abs(1, 2)', 'formulaFunction'],
  ['round(1, 999999999)', 'formulaFunction'],
  ['1234567890123456', 'formulaTooBig'],
  [`${'('.repeat(400)}1${')'.repeat(400)}`, 'formulaTooBig'],
  [`${'1+'.repeat(500)}1`, 'formulaTooBig'],
])('refuses faulty formula %#', (text, fault) => {
  expect(readFormula(text)).toEqual({ fault });
});

test('keeps the usual order of operations, in the longest formula too', () => {
  expect(judged({ formula: '20 - 8 div 4 * 3 - 1' }).check.answer.value).toBe(13);
  expect(judged({ formula: `${'1+'.repeat(499)}1` }).check.answer.value).toBe(500);
});

test.each([1e308, 5e-324])('gives a NOK and no endless work for powers of %d', (input) => {
  const { check } = judged({ formula: Array(100).fill('${a}').join('*') }, input);
  expect([check.verdict, ...workingTexts(check, reader).slice(-1)]).toEqual([
    'nok',
    'The numbers are too large to calculate with',
  ]);
});
