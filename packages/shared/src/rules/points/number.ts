import { z } from 'zod';
import { limitText } from '../../wording/calculation-wording';
import { formatNumber } from '../../wording/formats';
import type { Reader } from '../../wording/reader';
import { exactOf } from '../formulas/exact';
import { FORMULA_LENGTH, type FormulaSetting } from '../formulas/formula.types';
import { calculatedLimits, hasLimit, judgeCalculation } from '../formulas/limits';
import { fitsDecimals, numberReadings } from '../numbers';
import { accept, definePointType, refuse } from './point-rules';
import { flagColumn, type SettingColumn, unreadableSchema, yesNoText } from './settings';

export const formulaSchema = z.string().max(FORMULA_LENGTH).optional();

const settings = {
  unit: z.string().trim().max(20).optional(),
  decimals: z.int().min(0).max(6).nullish(),
  min: z.number().nullish(),
  max: z.number().nullish(),
  minFormula: formulaSchema,
  maxFormula: formulaSchema,
  unreadable: z
    .object({ decimals: unreadableSchema, min: unreadableSchema, max: unreadableSchema })
    .optional(),
  /** Turns the limits round: at most `min` or at least `max` passes, as for the fill level against surge. */
  outsideLimits: z.boolean().optional(),
  /** It is held against the truck's last reading. */
  odometer: z.boolean().optional(),
};
type Settings = z.infer<z.ZodObject<typeof settings>>;
type NumberSetting = 'min' | 'max' | 'decimals';

/** A point's unreadable numbers, with this one set or, for undefined, corrected. */
export function unreadableWith(
  { unreadable }: Settings,
  name: NumberSetting,
  text: string | undefined,
): Settings['unreadable'] {
  const texts = Object.entries({ ...unreadable, [name]: text }).filter(([, typed]) => typed !== undefined);
  return texts.length > 0 ? Object.fromEntries(texts) : undefined;
}

export const quantityText = (value: number, { unit }: Settings, language: string) =>
  [formatNumber(value, language), unit].filter(Boolean).join(' ');

function withinLimits({ min, max, outsideLimits }: Settings, value: number): boolean {
  if (outsideLimits && min != null && max != null) return value <= min || value >= max;
  return (min == null || value >= min) && (max == null || value <= max);
}

const numberText = (value: number | null | undefined, { language }: Reader) =>
  value == null ? '' : formatNumber(value, language);

const numberColumn = (name: NumberSetting): SettingColumn<Settings> => ({
  kind: 'number',
  get: (point) => point[name],
  set: (point, value) => ({ [name]: value, unreadable: unreadableWith(point, name, undefined) }),
});

export const formulaColumn = (name: FormulaSetting) => ({
  kind: 'text' as const,
  get: (point: Partial<Record<FormulaSetting, string>>) => point[name],
  set: (_point: unknown, formula: string | undefined) => ({ [name]: formula }),
});

const hasCalculatedLimit = ({ minFormula, maxFormula }: Settings) => !!(minFormula || maxFormula);

export const numberPoint = definePointType(settings, {
  needsValue: true,
  limitsAhead: (point, scope) => (hasCalculatedLimit(point) ? calculatedLimits(point, scope) : undefined),
  judge(point, { value: given }, scope) {
    const [value, other] = typeof given === 'string' ? numberReadings(given) : [given];
    if (typeof value !== 'number') return refuse('invalidNumber');
    if (other !== undefined) return refuse('ambiguousNumber');
    if (point.decimals != null && !fitsDecimals(value, point.decimals)) return refuse('tooManyDecimals');
    if (hasCalculatedLimit(point))
      return judgeCalculation(point, calculatedLimits(point, scope), exactOf(value), value);
    return accept(value, withinLimits(point, value));
  },
  valueMedia: null,

  valueText: (point, { value }, { language }) => quantityText(Number(value), point, language),
  requirementText(point, reader, check) {
    const { t, language } = reader;
    const [min, max] = (['min', 'max'] as const).map((side) => {
      if (point[`${side}Formula`])
        return limitText(point, side, reader, check?.calculation, check?.answer.value);
      const limit = point[side];
      return limit == null ? '' : quantityText(limit, point, language);
    });
    if (min && max)
      return t(point.outsideLimits ? 'requirement.outside' : 'requirement.between', { min, max });
    if (min) return t('requirement.atLeast', { min });
    return max ? t('requirement.atMost', { max }) : '';
  },
  problemText({ decimals }, problem, { t }) {
    if (problem !== 'tooManyDecimals') return undefined;
    return decimals === 0 ? t('blocker.wholeNumber') : t('blocker.tooManyDecimals', { decimals });
  },
  settingTexts: {
    unit: (unit) => unit ?? '',
    decimals: numberText,
    min: numberText,
    max: numberText,
    minFormula: (formula) => formula ?? '',
    maxFormula: (formula) => formula ?? '',
    unreadable: (texts) => Object.values(texts ?? {}).join(' · '),
    outsideLimits: yesNoText,
    odometer: yesNoText,
  },

  canFail: (point) => hasLimit(point, 'min') || hasLimit(point, 'max'),
  *publishingProblems(point) {
    const { min, max, outsideLimits, unreadable } = point;
    const hasRange = hasLimit(point, 'min') && hasLimit(point, 'max') && (min == null || min !== max);
    if (Object.keys(unreadable ?? {}).length > 0) yield 'unreadableNumber';
    else if (min != null && max != null && min > max) yield 'minAboveMax';
    else if (outsideLimits && !hasRange) yield 'outsideNeedsRange';
  },

  readBy: ['number', 'verdict'],
  unit: ({ unit }) => unit,

  texts: {},
  columns: {
    unit: { kind: 'text', get: ({ unit }) => unit, set: (_point, unit) => ({ unit }) },
    decimals: numberColumn('decimals'),
    min: numberColumn('min'),
    max: numberColumn('max'),
    minFormula: formulaColumn('minFormula'),
    maxFormula: formulaColumn('maxFormula'),
    outsideLimits: flagColumn('outsideLimits'),
    odometer: flagColumn('odometer'),
  },
  columnAtFault: { minAboveMax: 'min', outsideNeedsRange: 'outsideLimits' },
});
