import {
  ownValueOf,
  ownValueSchema,
  fieldErrorMap,
  type AnyFields,
  type RecordKind,
  type Translate,
  fieldsInUse,
  fittingValues,
  type FieldsOf,
} from '@loadgate/shared';
import type { Db } from '../../database/connection';
import { RequestError, type Wording } from '../support/request-error';
import { readOwnFields } from './read-own-fields';

/** Refuses a new value that does not suit its field, or that no field in use is for. */
export async function requireOwnValues(
  tx: Db,
  orgId: string,
  kind: RecordKind,
  record: AnyFields,
  before: AnyFields = {},
) {
  const changed = Object.entries(record.fields ?? {}).filter(
    ([key, value]) => value !== ownValueOf(before, key),
  );
  if (changed.length === 0) return;
  const inUse = fieldsInUse(await readOwnFields(tx, orgId), kind);
  const fields: Record<string, Wording> = {};
  for (const [key, value] of changed) {
    const field = inUse.find((each) => each.key === key);
    const schema = field && ownValueSchema(field);
    if (schema?.safeParse(value).success) continue;
    fields[`fields.${key}`] = (t: Translate) =>
      schema?.safeParse(value, { error: fieldErrorMap(t) }).error?.issues[0]?.message ??
      t('field.custom.unknownField');
  }
  if (Object.keys(fields).length > 0) throw new RequestError(422, 'invalidRequest', { fields });
}

/** For a record made from an inspection's facts, which is never refused: values that fit no field are left out. */
export async function withFittingValues<Kind extends RecordKind>(
  tx: Db,
  orgId: string,
  kind: Kind,
  record: FieldsOf<Kind>,
): Promise<FieldsOf<Kind>> {
  const { fields }: AnyFields = record;
  if (!fields) return record;
  return { ...record, fields: fittingValues(fieldsInUse(await readOwnFields(tx, orgId), kind), { fields }) };
}
