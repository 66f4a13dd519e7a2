import type Fraction from 'fraction.js';
import type { Calculation } from '../rules/formulas/calculation.types';
import { digitsOf, exactOf, readExact, rounded } from '../rules/formulas/exact';
import { knownLimits, type Limits, resultOfWorked } from '../rules/formulas/limits';
import type { AnswerValue } from '../types/answer.types';
import { formatNumber } from './formats';
import type { Reader } from './reader';

type Measured = Limits & { unit?: string; decimals?: number | null };

const USUAL_DECIMALS = 3;
const LIMIT_DECIMALS = 6;

/** With "≈" where it had to be rounded. */
function exactNumberText(value: Fraction, decimals: number, language: string): string {
  const [whole, rest] = digitsOf(value, decimals);
  const shown = rounded(value, decimals);
  const grouped = whole.length > 15 ? whole : formatNumber(Number(whole), language);
  const point = formatNumber(0.5, language).replace(/\d/g, '');
  return `${shown.equals(value) ? '' : '≈'}${shown.lt(0n) ? '-' : ''}${grouped}${rest && point}${rest}`;
}

/** As many decimals as it takes for the value to stand to its limits as it truly does: 26,000.4 never shows as 26,000. */
function decimalsShown(point: Measured, calculation: Calculation, answer?: AnswerValue) {
  const typed = !calculation.value && typeof answer === 'number' ? exactOf(answer) : undefined;
  const value = typed ?? resultOfWorked(calculation.value);
  const limits = Object.values(knownLimits(point, calculation)).filter((limit) => limit !== undefined);
  for (let decimals = point.decimals ?? USUAL_DECIMALS; ; decimals++) {
    const ofLimits = Math.max(decimals, LIMIT_DECIMALS);
    const shown = typed ?? (value && rounded(value, decimals));
    if (limits.every((limit) => shown?.compare(rounded(limit, ofLimits)) === value?.compare(limit)))
      return { value: decimals, min: ofLimits, max: ofLimits };
  }
}

const withUnit = (text: string, { unit }: Measured) => (unit ? `${text} ${unit}` : text);

export function calculatedText(point: Measured, calculation: Calculation, { language }: Reader): string {
  const value = resultOfWorked(calculation.value);
  return value
    ? withUnit(exactNumberText(value, decimalsShown(point, calculation).value, language), point)
    : '';
}

/** A limit for `requirementText`: its number once that is known. */
export function limitText(
  point: Measured,
  side: 'min' | 'max',
  { t, language }: Reader,
  calculation: Calculation = {},
  answer?: AnswerValue,
): string {
  const limit = knownLimits(point, calculation)[side];
  if (!limit) return point[`${side}Formula`] ? t('calculation.calculatedLimit') : '';
  return withUnit(exactNumberText(limit, decimalsShown(point, calculation, answer)[side], language), point);
}

/** "(9,000 + 8,000) × 0.84 + 7,500 = 21,780 kg". Empty for a lone number, which needs no working. */
export function equationText(
  point: Measured,
  calculation: Calculation,
  part: keyof Calculation,
  { language }: Reader,
  answer?: AnswerValue,
): string {
  const worked = calculation[part];
  if (!worked || /^(\{[^}]*\}|\?)$/.test(worked.working)) return '';
  const decimals = decimalsShown(point, calculation, answer)[part];
  const working = worked.working.replace(/\{([^}]*)\}/g, (_all, exact: string) => {
    const value = readExact(exact);
    const text = exactNumberText(value, Math.max(decimals, LIMIT_DECIMALS), language);
    return value.lt(0n) ? `(${text})` : text;
  });
  const result = resultOfWorked(worked);
  if (!result) return working;
  return `${working} = ${withUnit(exactNumberText(result, decimals, language), point)}`.replace('= ≈', '≈ ');
}
