import {
  ApiError,
  fieldNamesOf,
  RECORD_FIELDS,
  recordProblems,
  recordJoinRule,
  type AnyFields,
  type RecordField,
  type RecordKind,
} from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../../stores';
import { useStoredForm } from '../../saving/useStoredForm';
import { KINDS } from '../record-kinds';
import { recordApi, RECORDS, type StoredRecord } from '../record-queries';

function formSchema(kind: RecordKind) {
  // The form holds a whole record of this kind, defaults included.
  const fields = RECORD_FIELDS[kind] as z.ZodType<AnyFields, AnyFields>;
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
  return kind === 'documentTypes' ? { ...fields, name: {}, appliesTo: [] } : fields;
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
  const schema = useMemo(() => formSchema(kind), [kind]);
  const editor = useStoredForm({
    schema,
    rule: recordJoinRule(kind),
    opened,
    blank,
    newId: awaited?.newId,
    contentOf: (stored): AnyFields =>
      Object.fromEntries(fieldNamesOf(kind).map((field) => [field, stored[field]])),
    api: recordApi(kind),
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
