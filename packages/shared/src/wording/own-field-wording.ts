import { isCalendarDate } from '../rules/calendar';
import { findOwnField } from '../rules/own-fields/own-values';
import { localize } from '../rules/text';
import type { OwnFieldFact, OwnValue } from '../types/own-field.types';
import type { FieldRule } from '../types/template.types';
import { formatDay, formatNumber } from './formats';
import type { Reader } from './reader';
import type { OwnFact } from '../rules/own-fields/fact-values';

export const ownFieldName = (
  { label, key }: Pick<OwnFieldFact, 'label' | 'key'>,
  { languages }: Pick<Reader, 'languages'>,
) => localize(label, languages) || key;

/** "Tare · Trailer". */
export const ownFactName = ({ holder, field }: Pick<OwnFact, 'holder' | 'field'>, reader: Reader) =>
  `${ownFieldName(field, reader)} · ${reader.t(holder === 'product' ? 'reportText.product' : `holder.${holder}`)}`;

/** "Tare (kg)", for a column. */
export function ownFieldHeading(field: OwnFieldFact, reader: Pick<Reader, 'languages'>): string {
  const name = ownFieldName(field, reader);
  return field.unit && !name.includes(`(${field.unit})`) ? `${name} (${field.unit})` : name;
}

/** Empty where the value is unknown. */
export function ownValueText(
  field: OwnFieldFact | undefined,
  value: OwnValue | null | undefined,
  { t, language, languages }: Reader,
): string {
  if (value === undefined || value === null) return '';
  if (typeof value === 'boolean') return t(value ? 'records.value.yes' : 'records.value.no');
  if (typeof value === 'number') return `${formatNumber(value, language)} ${field?.unit ?? ''}`.trim();
  if (field?.type === 'date' && isCalendarDate(value)) return formatDay(value, language);
  return localize(field?.choices.find((choice) => choice.value === value)?.label, languages) || value;
}

/** "“Tare” of the vehicle is over 7,500 kg". A field that is not among `fields` goes by its key. */
export function fieldRuleText(
  { subject, key, test }: FieldRule,
  fields: readonly OwnFieldFact[],
  reader: Reader,
) {
  const { t } = reader;
  const field = findOwnField(fields, subject, key);
  const quote = (text: string) => t('templates.sentence.quoted', { text });
  const word = (value: OwnValue) => ownValueText(field, value, reader) || '…';

  function answer(): string {
    switch (test.type) {
      case 'text':
        return quote(word(test.text));
      case 'yesNo':
        return quote(word(test.is));
      case 'choice':
        return test.values.map(word).map(quote).join(t('templates.sentence.or')) || '…';
      case 'number':
        return `${t(`templates.comparison.${test.comparison}`)} ${test.unreadable === undefined ? word(test.value) : '…'}`;
      case 'date':
        return `${t(`ownFields.dateComparison.${test.comparison}`)} ${isCalendarDate(test.day) ? formatDay(test.day, reader.language) : '…'}`;
    }
  }
  const point = t(`ownFields.of.${subject}`, { field: quote(field ? ownFieldName(field, reader) : key) });
  const sense = 'not' in test && test.not ? 'isNot' : 'is';
  return t(`templates.sentence.answer.${sense}`, { point, answer: answer() });
}
