import {
  fieldErrorMap,
  fieldMessages,
  fieldsOf,
  isPlaceholder,
  namesNothing,
  RECORD_FIELDS,
  recordProblems,
  type AnyFields,
  type FieldsOf,
  type MasterKind,
  type Translate,
} from '@loadgate/shared';
import { quoted } from './import-field';
import type { RowFault } from './read-rows';

/** Holds a row to the rules of the form, and fills in what a new record leaves out. */
export function checkRow(
  kind: MasterKind,
  record: AnyFields,
  changed: AnyFields,
  t: Translate,
): FieldsOf<MasterKind> | RowFault[] {
  const faults: RowFault[] = [];
  for (const descriptor of fieldsOf(kind)) {
    if (descriptor.type !== 'text' || descriptor.default !== undefined) continue;
    const { key: field, format } = descriptor;
    const meansNone = format === 'plate' || format === 'code' ? isPlaceholder : namesNothing;
    const value = changed[field];
    if (typeof value === 'string' && meansNone(value))
      faults.push({ field, message: () => t('imports.problem.placeholder', { value: quoted(value) }) });
  }
  const { lat = null, lng = null, type, compartments, compartmentLitres } = record;
  const setsTank = 'type' in changed || 'compartments' in changed || 'compartmentLitres' in changed;
  for (const { path, key } of recordProblems({
    lat,
    lng,
    ...(setsTank && { type, compartments, compartmentLitres }),
  })) {
    faults.push({ field: String(path[0]), message: () => t(`field.custom.${key}`) });
  }

  const schema = RECORD_FIELDS[kind];
  const { data, error } = schema.safeParse(record);
  if (data && faults.length === 0) return data;
  for (const path of error?.issues.map((issue) => issue.path.join('.')) ?? []) {
    const [field = ''] = path.split('.');
    const message = () => {
      const worded = schema.safeParse(record, { error: fieldErrorMap(t) }).error;
      return (worded && fieldMessages(worded)[path]) ?? t('field.invalid');
    };
    if (!faults.some((fault) => fault.field === field))
      faults.push({ field, message: field in record ? message : () => t('field.required') });
  }
  return faults;
}
