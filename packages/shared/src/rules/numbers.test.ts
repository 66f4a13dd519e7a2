import { expect, test } from 'vitest';
import { latinDigits } from './numbers';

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
