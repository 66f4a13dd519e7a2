import { z } from 'zod';
import type { AnswerValue } from '../../types/answer.types';
import { formatDay } from '../../wording/formats';
import type { Reader } from '../../wording/reader';
import { addMonths, endOfMonth, isCalendarDate, isPast } from '../calendar';
import { documentOnRecord, documentSettings, LICENCE, type DocumentOnRecord } from '../known/documents';
import { latinDigits } from '../numbers';
import { accept, definePointType, refuse } from './point-rules';
import { flagColumn, unreadableSchema as unreadable, yesNoText } from './settings';

export const monthCountSchema = z.int().min(0).max(1200);
const dateRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('notExpired'), graceMonths: monthCountSchema.optional(), unreadable }),
  z.object({ kind: z.literal('maxAgeMonths'), months: monthCountSchema, unreadable }),
]);
export type DateRule = z.infer<typeof dateRuleSchema>;

const settings = {
  monthOnly: z.boolean().optional(),
  dateRule: dateRuleSchema.optional(),
  ...documentSettings,
};
type Settings = z.infer<z.ZodObject<typeof settings>>;

function lastValidDay(day: string, rule: DateRule, monthOnly: boolean): string {
  const last = addMonths(day, rule.kind === 'maxAgeMonths' ? rule.months : (rule.graceMonths ?? 0));
  return monthOnly ? endOfMonth(last) : last;
}

/** A document that has run out never passes, even where the manager has set no rule. */
export const dateRuleOf = ({ dateRule, documentTypeId }: Settings): DateRule | undefined =>
  dateRule ?? (documentTypeId ? { kind: 'notExpired' } : undefined);

const asksExpiry = ({ dateRule }: Settings) => dateRule?.kind !== 'maxAgeMonths';

/** The value that one tap confirms. A record holds an expiry, so it says nothing of a date that lies in the past. */
export const confirmableDate = (point: Settings, onRecord: DocumentOnRecord | undefined) =>
  asksExpiry(point) ? onRecord?.expiresOn?.slice(0, point.monthOnly ? 7 : undefined) : undefined;

/** A document's last day by a judged answer, where the point asks for that. */
export function paperExpiry(point: Settings, value: AnswerValue): string | undefined {
  if (!asksExpiry(point) || typeof value !== 'string') return undefined;
  return point.monthOnly ? endOfMonth(`${value}-01`) : value;
}

function ruleText(rule: DateRule | undefined, { t }: Reader): string {
  if (!rule) return '';
  if (rule.kind === 'notExpired')
    return rule.graceMonths
      ? t('requirement.grace', { count: rule.graceMonths })
      : t('requirement.notExpired');
  return rule.months > 12 && rule.months % 12 === 0
    ? t('requirement.maxAgeYears', { count: rule.months / 12 })
    : t('requirement.maxAge', { count: rule.months });
}

const unless = (kind: DateRule['kind'], rule: DateRule | undefined) =>
  rule?.kind === kind ? undefined : rule;

export const datePoint = definePointType(settings, {
  needsValue: true,
  judge(point, answer, { today, facts, instance }) {
    const { monthOnly = false } = point;
    const dateRule = dateRuleOf(point);
    if (typeof answer.value !== 'string') return refuse('invalidValue');
    const given = latinDigits(answer.value);
    const day = monthOnly && given.length === 7 ? `${given}-01` : given;
    if (!isCalendarDate(day)) return refuse('invalidDate');
    const value = monthOnly ? day.slice(0, 7) : day;
    // A last test dated in the future is a slip of the finger, and would pass any age limit.
    if (dateRule?.kind === 'maxAgeMonths' && value > today) return refuse('futureDate');
    if (!dateRule) return accept(value);
    // The record knows the very day, even where the paper shows only a month.
    const recorded = documentOnRecord(point, facts, instance)?.expiresOn;
    const byRecord = recorded && (asksExpiry(point) ? lastValidDay(recorded, dateRule, false) : recorded);
    return accept(
      value,
      [lastValidDay(day, dateRule, monthOnly), byRecord].every((last) => !last || !isPast(last, today)),
    );
  },
  valueMedia: null,

  valueText: (_point, { value }, { language }) => formatDay(String(value), language),
  requirementText: (point, reader) => ruleText(dateRuleOf(point), reader),
  settingTexts: {
    monthOnly: yesNoText,
    dateRule: ruleText,
    documentTypeId: (id, { t }) => (id === LICENCE ? t('reportText.licence') : (id ?? '')),
    documentOf: (holder, { t }) => t(holder ? `holder.${holder}` : 'templates.value.anyHolder'),
  },

  canFail: (point) => dateRuleOf(point) !== undefined,
  publishingProblems: ({ dateRule }) => (dateRule?.unreadable === undefined ? [] : ['unreadableNumber']),
  readBy: ['verdict'],

  texts: {},
  columns: {
    monthOnly: flagColumn('monthOnly'),
    notExpired: {
      kind: 'flag',
      get: ({ dateRule }) => dateRule?.kind === 'notExpired',
      set: ({ dateRule }, flag): Settings => ({
        dateRule: flag
          ? (unless('maxAgeMonths', dateRule) ?? { kind: 'notExpired' })
          : unless('notExpired', dateRule),
      }),
    },
    graceMonths: {
      kind: 'number',
      get: ({ dateRule }) => (dateRule?.kind === 'notExpired' ? dateRule.graceMonths : undefined),
      set({ dateRule }, graceMonths): Settings {
        if (graceMonths !== undefined) return { dateRule: { kind: 'notExpired', graceMonths } };
        return dateRule?.kind === 'notExpired' ? { dateRule: { kind: 'notExpired' } } : {};
      },
    },
    maxAgeMonths: {
      kind: 'number',
      get: ({ dateRule }) => (dateRule?.kind === 'maxAgeMonths' ? dateRule.months : undefined),
      set: ({ dateRule }, months): Settings => ({
        dateRule: months === undefined ? unless('maxAgeMonths', dateRule) : { kind: 'maxAgeMonths', months },
      }),
    },
    documentTypeId: {
      kind: 'text',
      get: ({ documentTypeId }) => documentTypeId,
      set: (_point, text) => ({ documentTypeId: text?.toLowerCase() }),
    },
    documentOf: {
      kind: 'text',
      get: ({ documentOf }) => documentOf,
      // Any other word is refused when the row's point is checked.
      set: (_point, text) => ({ documentOf: text?.toLowerCase() as Settings['documentOf'] }),
    },
  },
  columnAtFault: { 'dateRule.months': 'maxAgeMonths', 'dateRule.graceMonths': 'graceMonths' },
  columnProblem: (filled) =>
    filled.includes('maxAgeMonths') && (filled.includes('notExpired') || filled.includes('graceMonths'))
      ? ['maxAgeMonths', 'twoDateRules']
      : undefined,
});
