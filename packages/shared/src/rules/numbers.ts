const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lists each script's digits in one run from zero to nine, and some runs follow each other. */
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let first = codePoint;
  while (isDigit(first - 1)) first--;
  return (codePoint - first) % 10;
}

/** Writes the digits of any script as 0 to 9, and leaves the rest of the text alone. */
export const latinDigits = (text: string) =>
  text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(digitValue(digit)));

/**
 * Reads a number as typed on any keypad: one comma or point is the decimal mark, and spaces may group thousands.
 * Anything else, blank included, gives null.
 */
export function parseDecimal(typed: string): number | null {
  const text = latinDigits(typed)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/[,٫،]/g, '.')
    .replace('−', '-');
  if (!/^[+-]?((\d+|\d{1,3}([\s٬]\d{3})+)(\.\d*)?|\.\d+)$/.test(text)) return null;
  const value = Number(text.replace(/[\s٬]/g, ''));
  // Adding zero turns -0 into 0, as JSON would.
  return Number.isFinite(value) ? value + 0 : null;
}

export function fitsDecimals(value: number, decimals: number): boolean {
  return Number(value.toFixed(decimals)) === value;
}
