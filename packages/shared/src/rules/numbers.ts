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

// Each of these marks decimals for some people and thousands for others.
const EITHER_MARK = /[,٫،，．、。﹐﹒]/g;
const DECIMAL = /^[+-]?((\d+|\d{1,3}([\s٬]\d{3})+)(\.\d*)?|\.\d+)$/;
const DECIMAL_OR_THOUSANDS = /^[+-]?(?!0+\.)\d{1,3}\.\d{3}$/;

/**
 * The numbers that a typed text can mean. One comma or point is the decimal mark, and spaces may group thousands.
 * `44,500` and `44.500` have two readings, the decimal one first. Anything else, blank included, has none.
 */
export function numberReadings(typed: string): number[] {
  const text = latinDigits(typed)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(EITHER_MARK, '.')
    .replace(/[−－]/, '-');
  if (!DECIMAL.test(text)) return [];
  const spellings = DECIMAL_OR_THOUSANDS.test(text) ? [text, text.replace('.', '')] : [text];
  // Adding zero turns -0 into 0, as JSON would.
  return spellings.map((spelling) => Number(spelling.replace(/[\s٬]/g, '')) + 0).filter(Number.isFinite);
}

/** Null unless the text has exactly one reading. */
export function parseDecimal(typed: string): number | null {
  const [reading = null, other] = numberReadings(typed);
  return other === undefined ? reading : null;
}

/** A text that reads as this number and no other: 1.234 is written `1.2340`. */
export function unambiguousText(value: number): string {
  const text = String(value).includes('e')
    ? value.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 20 })
    : String(value);
  return DECIMAL_OR_THOUSANDS.test(text) ? `${text}0` : text;
}

export function fitsDecimals(value: number, decimals: number): boolean {
  return Number(value.toFixed(decimals)) === value;
}
