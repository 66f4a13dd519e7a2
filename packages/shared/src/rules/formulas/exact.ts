import Fraction from 'fraction.js';

/** The decimal that a number is written as, so that 0.1 is one tenth and not its binary neighbour. */
export function exactOf(value: number): Fraction {
  if (Number.isSafeInteger(value)) return new Fraction(BigInt(value));
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const [whole = '', decimals = ''] = mantissa.split('.');
  const shift = Number(exponent) - decimals.length;
  const [digits, scale] = [BigInt(whole + decimals), 10n ** BigInt(Math.abs(shift))];
  return shift < 0 ? new Fraction(digits, scale) : new Fraction(digits * scale);
}

/** As "-21/25". Results are kept as text, which JSON can hold and `===` can compare. */
export const exactText = ({ s, n, d }: Fraction) => `${s * n}/${d}`;

export function readExact(text: string): Fraction {
  const [numerator = '', denominator = ''] = text.split('/');
  return new Fraction(BigInt(numerator), BigInt(denominator));
}

/** To the nearest, and a half upwards, as XLSForm rounds. */
export function rounded(value: Fraction, decimals: number): Fraction {
  const scale = 10n ** BigInt(decimals);
  return value.mul(scale).add(1n, 2n).floor().div(scale);
}

/** The whole part and the decimals, without the sign and without zeros at the end. */
export function digitsOf(value: Fraction, decimals: number): [whole: string, decimals: string] {
  const { n, d } = rounded(value, decimals);
  const digits = String((n * 10n ** BigInt(decimals)) / d).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return [digits.slice(0, point), digits.slice(point).replace(/0+$/, '')];
}

/** The nearest ordinary number, for storing and exporting. No verdict rests on it. */
export const nearestNumber = (value: Fraction) => Number(value.s) * Number(digitsOf(value, 20).join('.')) + 0;
