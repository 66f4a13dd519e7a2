import {
  fieldLabel,
  fieldsOf,
  inOwnDirection,
  isolateLeftToRight,
  isUnset,
  labelledChoices,
  localize,
  nameFieldOf,
  sideOf,
  type AnyFields,
  type FieldChanges,
  type HeldDocument,
  type LocalizedText,
  type MasterField,
  type Names,
  type RecordField,
  type RecordKind,
  fieldsInUse,
  ownFieldName,
  ownValueOf,
  ownValueText,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useReader } from '../../hooks/useReader';
import { useTheme } from '../../theme';
import { useDocumentTypes } from './record-queries';
import { useOwnFields } from '../own-fields/useOwnFields';

export interface ChangeLine {
  /** The field, or the document type or key of an own field where it holds several. */
  key: string;
  field: RecordField;
  label: string;
  from: string;
  to: string;
}

const isLeftToRight = (field: MasterField) =>
  field.type === 'number'
    ? field.min < 0
    : field.type === 'capacities' ||
      (field.type === 'text' &&
        (field.format === 'plate' || field.format === 'code' || field.format === 'phone'));

/** Records in words: the same in lists, pages, history, conflicts and merges. */
export function useRecordWording() {
  const { t } = useTranslation();
  const reader = useReader();
  const { languages } = reader;
  const ownFields = useOwnFields();
  const { rtl } = useTheme();
  const format = useFormat();
  const documentTypes = useDocumentTypes().data;

  /** Several things on one line, each in its own direction. */
  const line = (parts: (string | null | undefined)[]) =>
    parts.flatMap((part) => (part ? inOwnDirection(part, rtl) : [])).join(' · ');

  const documentName = (typeId: string) =>
    localize(documentTypes?.find(({ id }) => id === typeId)?.name, languages) || t('records.document.one');

  function plainValue(record: AnyFields, field: MasterField, names: Names): string {
    const value = record[field.key];
    if (value === undefined || isUnset(value)) return '';
    switch (field.type) {
      case 'link':
      case 'branch':
        return names[String(value)] ?? '';
      case 'localizedText':
        return localize(value as LocalizedText, languages);
      case 'choice':
      case 'choices': {
        const choices = labelledChoices(field.choices, t);
        const labelOf = (chosen: unknown) => choices.find((choice) => choice.value === chosen)?.label;
        return [value].flat().map(labelOf).join(t('answer.separator'));
      }
      case 'date':
        return format.day(String(value));
      case 'yesNo':
        return t(
          value ? (field.shownAs?.yes ?? 'records.value.yes') : (field.shownAs?.no ?? 'records.value.no'),
        );
      case 'capacities':
        return [value]
          .flat()
          .map((litres) => format.number(Number(litres)))
          .join(' / ');
      case 'number':
        return format.number(Number(value));
      default:
        return [value].flat().join(t('answer.separator'));
    }
  }

  /** Empty where the field has no value. */
  function value(record: AnyFields, field: MasterField, names: Names = {}): string {
    const text = plainValue(record, field, names);
    return text && rtl && isLeftToRight(field) ? isolateLeftToRight(text) : text;
  }

  const label = (field: MasterField) =>
    field.type === 'yesNo' && field.shownAs ? t(field.shownAs.label) : fieldLabel(field, t);

  const documentText = (held?: HeldDocument) =>
    [
      held?.expiresOn && format.day(held.expiresOn),
      held?.reference,
      held?.scanPath && t('records.document.scan'),
    ]
      .filter(Boolean)
      .join(' · ') || t('records.value.none');

  function documentLines(before: HeldDocument[] = [], after: HeldDocument[] = []): ChangeLine[] {
    return [...new Set([...before, ...after].map(({ typeId }) => typeId))].flatMap((id) => {
      const [from, to] = [before, after].map((side) => side.find(({ typeId }) => typeId === id));
      if (documentText(from) === documentText(to) && from?.scanPath === to?.scanPath) return [];
      return {
        key: id,
        field: 'documents',
        label: documentName(id),
        from: documentText(from),
        to: documentText(to),
      };
    });
  }

  /** The organisation's own fields in use, each with the record's value. The value is empty where there is none. */
  const own = (kind: RecordKind, record: AnyFields) =>
    fieldsInUse(ownFields, kind).map((field) => ({
      field,
      label: ownFieldName(field, reader),
      value: ownValueText(field, ownValueOf(record, field.key), reader),
    }));

  function ownLines(kind: RecordKind, before: AnyFields, after: AnyFields): ChangeLine[] {
    return Object.keys({ ...before.fields, ...after.fields }).flatMap((key) => {
      const [from, to] = [ownValueOf(before, key), ownValueOf(after, key)];
      if (from === to) return [];
      const field = ownFields.find((each) => each.kind === kind && each.key === key);
      const shown = (held: typeof from) => ownValueText(field, held, reader) || t('records.value.none');
      return {
        key,
        field: 'fields',
        label: field ? ownFieldName(field, reader) : key,
        from: shown(from),
        to: shown(to),
      };
    });
  }

  function changeLines(kind: RecordKind, changes: FieldChanges, names: Names = {}): ChangeLine[] {
    const [before, after] = [sideOf(changes, 'from'), sideOf(changes, 'to')];
    const shown = (side: AnyFields, field: MasterField) => {
      // A changed translation shows only among the others.
      if (field.type === 'localizedText')
        return Object.values(side[field.key] ?? {})
          .filter(Boolean)
          .join(' / ');
      return (
        value(side, field, names) ||
        t(field.type === 'branch' ? 'records.value.elsewhere' : 'records.value.none')
      );
    };
    return fieldsOf(kind).flatMap((field) => {
      const { key } = field;
      if (!(key in changes)) return [];
      if (field.type === 'ownValues') return ownLines(kind, before, after);
      if (field.type === 'documents') return documentLines(before.documents, after.documents);
      return { key, field: key, label: label(field), from: shown(before, field), to: shown(after, field) };
    });
  }

  const name = (kind: RecordKind, record: AnyFields) => value(record, nameFieldOf(kind));
  const labelled = (record: AnyFields, field: MasterField) =>
    t('records.value.labelled', { label: label(field), value: value(record, field) });
  return { name, line, label, value, labelled, own, documentName, changeLines };
}
