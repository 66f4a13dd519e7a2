import {
  ApiError,
  changedFields,
  fieldNamesOf,
  rebaseEdits,
  RECORD_FIELDS,
  recordProblems,
  sideOf,
  type AnyFields,
  type RecordField,
  type RecordKind,
} from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../../stores';
import { useZodForm } from '../../common';
import { KINDS } from '../record-kinds';
import { recordApi, type StoredRecord } from '../record-queries';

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

export interface Conflict {
  changedBy: string[];
  /** The record as the form last knew it, and as it is now. */
  before: AnyFields;
  current: AnyFields;
  /** The form's values if the other person won wherever both made a change. */
  theirWay: AnyFields;
  /** The same, if this user did. */
  myWay: AnyFields;
}

export interface RecordFormStart {
  record?: StoredRecord;
  /** A new record that another form's picker waits for. */
  awaited?: { newId?: string; name?: string };
}

export function useRecordForm(
  kind: RecordKind,
  { record: opened, awaited }: RecordFormStart,
  onSaved: (record: StoredRecord) => void,
) {
  const branchId = useSession((session) => session.activeBranch?.id);
  const [blank] = useState(() => ({
    ...blankFields(kind),
    ...(kind === 'depots' && { branchId }),
    ...(awaited?.name && { [KINDS[kind].heading]: awaited.name }),
  }));
  // Chosen once, so that saving again after a lost reply cannot add the record twice.
  const [newId] = useState(() => awaited?.newId ?? randomUUID());
  const [base, setBase] = useState(opened);
  const [conflict, setConflict] = useState<Conflict>();
  const [plateHolder, setPlateHolder] = useState<PlateHolder>();
  const schema = useMemo(() => formSchema(kind), [kind]);
  const form = useZodForm(schema, { defaultValues: opened ?? blank });
  const api = recordApi(kind);

  function update(from: StoredRecord, values: AnyFields) {
    const edits = sideOf(changedFields(kind, from, values), 'to');
    return api.update({ params: { id: from.id }, body: { ...edits, revision: from.revision } });
  }

  async function create(values: AnyFields) {
    try {
      return await api.create({ body: { ...values, id: newId } });
    } catch (error) {
      if (!(error instanceof ApiError && error.is('alreadyExists'))) throw error;
      return update(await api.get({ params: { id: newId } }), values);
    }
  }

  async function takeInChanges(from: StoredRecord, { details }: ApiError) {
    const current = await api.get({ params: { id: from.id } });
    const versions = { base: from, mine: form.getValues(), theirs: current };
    const myWay = rebaseEdits(kind, versions, 'mine');
    const changedBy = z.array(z.string()).catch([]).parse(details.changedBy);
    setBase(current);
    setConflict({ changedBy, before: from, current, myWay, theirWay: rebaseEdits(kind, versions, 'theirs') });
    form.reset(myWay);
  }

  const save = form.submit(async (values) => {
    setPlateHolder(undefined);
    try {
      onSaved(await (base ? update(base, values) : create(values)));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (base && error.is('staleRevision')) return takeInChanges(base, error);
      if (error.is('plateExists')) setPlateHolder(plateHolderSchema.safeParse(error.details).data);
      throw error;
    }
  });

  return { form, save, conflict, plateHolder, saved: base ?? blank };
}

export type RecordFormState = ReturnType<typeof useRecordForm>['form'];
