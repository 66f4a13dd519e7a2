import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latinDigits, numberReadings, parseDecimal, unambiguousText } from './numbers';

const digitsOf = (numberingSystem) =>
  new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890);
const SCRIPTS = Intl.supportedValuesOf('numberingSystem').filter((name) => /^\p{Nd}+$/u.test(digitsOf(name)));

test('the digits of every script read as those digits', () => {
  expect(SCRIPTS).toEqual(expect.arrayContaining(['arab', 'deva', 'thai', 'fullwide', 'adlm', 'mathmono']));
  for (const script of SCRIPTS) expect(latinDigits(digitsOf(script)), script).toBe('1234567890');
});

test('letters, powers and fractions are no digits', () => {
  expect(latinDigits('KA-७३ m³ ½ Ⅳ')).toBe('KA-73 m³ ½ Ⅳ');
});

test.each([
  ['44,500', [44.5, 44_500]],
  ['44.500', [44.5, 44_500]],
  [' -1,000 ', [-1, -1000]],
  ['044,500', [44.5, 44_500]],
  ['٤٤٫٥٠٠', [44.5, 44_500]],
  ['۴۴،۵۰۰', [44.5, 44_500]],
  ['４４，５００', [44.5, 44_500]],
  ['४४,५००', [44.5, 44_500]],
  ['1,6', [1.6]],
  ['๑.๖', [1.6]],
  ['0,500', [0.5]],
  [',500', [0.5]],
  ['44,5000', [44.5]],
  ['1234,500', [1234.5]],
  ['44 500', [44_500]],
  ['٤٤٬٥٠٠', [44_500]],
  ['12 000,500', [12_000.5]],
  ['1,234,567', []],
  ['10²', []],
  ['-', []],
  ['', []],
])('%j reads as %j', (typed, readings) => expect(numberReadings(typed)).toEqual(readings));

test('a stored number, shown again, reads as itself on any keypad', () => {
  const arabic = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replace('.', '٫');
  const thousandths = fc.integer({ min: -2_000_000, max: 2_000_000 }).map((count) => count / 1000);
  fc.assert(
    fc.property(fc.oneof(thousandths, fc.constantFrom(1.234, 44.5, 1e-7, 1e21)), (value) => {
      const text = unambiguousText(value);
      for (const typed of [text, text.replace('.', ','), arabic(text)])
        expect(parseDecimal(typed)).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no text makes the reader throw or give a number that JSON cannot hold', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ e٫٣x'), maxLength: 400 });
  fc.assert(
    fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), (typed) =>
      numberReadings(typed).every(Number.isFinite),
    ),
    { seed: 2, numRuns: 2000 },
  );
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});
