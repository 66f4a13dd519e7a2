import {
  hazardClassText,
  inOwnDirection,
  isolateLeftToRight,
  isUnset,
  localize,
  recordName,
  sideOf,
  type AnyFields,
  type DocumentType,
  type FieldChanges,
  type HazardClass,
  type HeldDocument,
  type Names,
  type RecordField,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useReader } from '../../hooks/useReader';
import { useTheme } from '../../theme';
import { useDocumentTypes } from './record-queries';

export interface ChangeLine {
  /** The field, with the document type where it is one of several. */
  key: string;
  field: RecordField;
  label: string;
  from: string;
  to: string;
}

const LEFT_TO_RIGHT: RecordField[] = ['plate', 'fleetNumber', 'licenceNo', 'phone', 'lat', 'lng'];

/** Records in words: the same in lists, pages, history, conflicts and merges. */
export function useRecordWording() {
  const { t } = useTranslation();
  const { languages } = useReader();
  const { rtl } = useTheme();
  const format = useFormat();
  const documentTypes = useDocumentTypes().data;

  /** Several things on one line, each in its own direction. */
  const line = (parts: (string | null | undefined)[]) =>
    parts.flatMap((part) => (part ? inOwnDirection(part, rtl) : [])).join(' · ');

  const holder = (role: DocumentType['appliesTo'][number]) =>
    t(role === 'driver' || role === 'carrier' ? `holder.${role}` : `vehicleType.${role}`);
  const hazard = (number: HazardClass) => hazardClassText(number, { t });
  const documentName = (typeId: string) =>
    localize(documentTypes?.find(({ id }) => id === typeId)?.name, languages) || t('records.document.one');

  function plainValue(record: AnyFields, field: RecordField, names: Names): string {
    const value = record[field];
    if (value === undefined || isUnset(value)) return '';
    if (field.endsWith('Id')) return names[String(value)] ?? '';
    if (field === 'name') return recordName({ name: record.name }, languages);
    if (field === 'type' && record.type) return holder(record.type);
    if (field === 'appliesTo' && record.appliesTo)
      return record.appliesTo.map(holder).join(t('answer.separator'));
    if (field === 'hazardClass' && record.hazardClass) return hazard(record.hazardClass);
    if (field === 'licenceExpiry') return format.day(String(value));
    if (field === 'ownFleet') return t(value ? 'records.field.ownFleet' : 'records.value.partner');
    if (field === 'whenExpired' || field === 'whenMissing')
      return t(`records.value.${record[field] ?? 'remark'}`);
    if (typeof value === 'boolean') return t(value ? 'records.value.yes' : 'records.value.no');
    if (typeof value === 'number') return format.number(value);
    return Array.isArray(value) ? value.join(t('answer.separator')) : String(value);
  }

  /** Empty where the field has no value. */
  function value(record: AnyFields, field: RecordField, names: Names = {}): string {
    const text = plainValue(record, field, names);
    return text && rtl && LEFT_TO_RIGHT.includes(field) ? isolateLeftToRight(text) : text;
  }

  const label = (field: RecordField) => t(`records.field.${field === 'ownFleet' ? 'type' : field}`);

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

  function changeLines(changes: FieldChanges, names: Names = {}): ChangeLine[] {
    const [before, after] = [sideOf(changes, 'from'), sideOf(changes, 'to')];
    const shown = (side: AnyFields, field: RecordField) => {
      // A changed translation shows only among the others.
      if (field === 'name' && typeof side.name === 'object')
        return Object.values(side.name).filter(Boolean).join(' / ');
      return (
        value(side, field, names) ||
        t(field === 'branchId' ? 'records.value.elsewhere' : 'records.value.none')
      );
    };
    // Changes are keyed by the fields of a record.
    return (Object.keys(changes) as RecordField[]).flatMap((field) =>
      field === 'documents'
        ? documentLines(before.documents, after.documents)
        : { key: field, field, label: label(field), from: shown(before, field), to: shown(after, field) },
    );
  }

  const name = (record: AnyFields) => (record.plate ? value(record, 'plate') : recordName(record, languages));
  const labelled = (record: AnyFields, field: RecordField) =>
    t('records.value.labelled', { label: label(field), value: value(record, field) });
  return { name, line, label, value, labelled, holder, hazard, documentName, changeLines };
}
