const ARABIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

export function latinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_ZERO));
  });
}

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
