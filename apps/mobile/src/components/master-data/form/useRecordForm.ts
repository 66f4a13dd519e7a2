import {
  ApiError,
  fieldNamesOf,
  RECORD_FIELDS,
  recordProblems,
  recordJoinRule,
  type AnyFields,
  type RecordField,
  type RecordKind,
  hasField,
  schemaOfOwnValues,
  type OwnField,
} from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../../stores';
import { useStoredForm } from '../../saving/useStoredForm';
import { KINDS } from '../record-kinds';
import { recordApi, RECORDS, type StoredRecord } from '../record-queries';
import { useFieldsInUse } from '../../own-fields/useOwnFields';

function formSchema(kind: RecordKind, own: readonly OwnField[]) {
  const builtIn: z.ZodObject = RECORD_FIELDS[kind];
  const whole: z.ZodType = own.length > 0 ? builtIn.extend({ fields: schemaOfOwnValues(own) }) : builtIn;
  // The form holds a whole record of this kind, defaults included.
  const fields = whole as z.ZodType<AnyFields, AnyFields>;
  return fields.superRefine((values, context) => {
    for (const { path, key } of recordProblems(values))
      context.addIssue({ code: 'custom', path, params: { key } });
  });
}

/** A new record: the schema's defaults, and nothing where there is none. */
function blankFields(kind: RecordKind): AnyFields {
  const shape: Record<string, z.ZodType> = RECORD_FIELDS[kind].shape;
  const blank = (field: RecordField) =>
    shape[field]?.safeParse(undefined).data ?? (shape[field]?.safeParse(null).success ? null : '');
  const fields: AnyFields = Object.fromEntries(fieldNamesOf(kind).map((field) => [field, blank(field)]));
  if (hasField(kind, 'fields')) fields.fields = {};
  return kind === 'documentTypes' ? { ...fields, name: {}, appliesTo: [] } : fields;
}

/** A PATCH leaves alone the keys that it does not name, so a value that was emptied is sent as null. */
function clearingApi(kind: RecordKind, own: readonly OwnField[]): ReturnType<typeof recordApi> {
  const api = recordApi(kind);
  const cleared = Object.fromEntries(own.map(({ key }) => [key, null]));
  return {
    ...api,
    update: ({ params, body }) =>
      api.update({ params, body: body.fields ? { ...body, fields: { ...cleared, ...body.fields } } : body }),
  };
}

const plateHolderSchema = z.object({ id: z.string(), plate: z.string(), archived: z.boolean() });
export type PlateHolder = z.infer<typeof plateHolderSchema>;

export interface RecordFormStart {
  record?: StoredRecord;
  /** A new record that another form's picker waits for. */
  awaited?: { newId?: string; name?: string };
}

export function useRecordForm(
  kind: RecordKind,
  { record: opened, awaited }: RecordFormStart,
  onSaved: (record: StoredRecord, joined: boolean) => void,
) {
  const branchId = useSession((session) => session.activeBranch?.id);
  const [blank] = useState(() => ({
    ...blankFields(kind),
    ...(kind === 'depots' && { branchId }),
    ...(awaited?.name && { [KINDS[kind].heading]: awaited.name }),
  }));
  const own = useFieldsInUse(kind);
  const schema = useMemo(() => formSchema(kind, own), [kind, own]);
  const editor = useStoredForm({
    schema,
    rule: recordJoinRule(kind),
    opened,
    blank,
    newId: awaited?.newId,
    contentOf: (stored): AnyFields =>
      Object.fromEntries(fieldNamesOf(kind).map((field) => [field, stored[field]])),
    api: clearingApi(kind, own),
    queryKey: [RECORDS],
    onSaved,
  });
  const { failure } = editor;
  const plateTaken = failure instanceof ApiError && failure.is('plateExists');
  return {
    ...editor,
    plateHolder: plateTaken ? plateHolderSchema.safeParse(failure.details).data : undefined,
  };
}

export type RecordFormState = ReturnType<typeof useRecordForm>['form'];
