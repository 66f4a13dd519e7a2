import {
  sheetSaveTarget,
  tidySheet,
  type LocalizedText,
  type Sheet,
  type SheetContent,
} from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { device } from '../../../stores';
import { toast, useZodForm } from '../../common';
import { useSaveFlow } from '../../saving/useSaveFlow';
import { BLANK_SHEET, contentOf, formOf, sheetFormSchema, type SheetForm } from './sheet-form';
import type { SheetStart } from './useSheetStart';
import { useSheetUploads } from './useSheetUploads';

// Every field has a value from the start, so the form's input is as complete as its output.
const schema = sheetFormSchema as z.ZodType<SheetForm, SheetForm>;

interface SheetFormOptions {
  start: SheetStart;
  newTitle?: LocalizedText;
  onSaved: (sheet: Sheet) => void;
}

export type SheetEditing = ReturnType<typeof useSheetForm>;

/** Every change is kept on the device until it is saved or discarded. */
export function useSheetForm({ start, newTitle, onSaved }: SheetFormOptions) {
  const { t } = useTranslation();
  const { unsent } = start;
  const id = useRef(start.id);
  const flow = useSaveFlow<Sheet, SheetContent>(start);
  const [archived, setArchived] = useState<boolean>();
  const [restored, setRestored] = useState(start.values !== undefined);
  const [unkept, setUnkept] = useState(false);
  const unedited = (stored: Sheet | undefined) =>
    stored ? formOf(stored) : { ...BLANK_SHEET, title: newTitle ?? {} };
  const form = useZodForm(schema, { defaultValues: start.values ?? unedited(start.base) });
  const { getValues, subscribe } = form;
  const uploads = useSheetUploads(form.control, () => getValues('files'));

  function keepOnDevice(values: SheetForm) {
    const { base, unanswered } = flow.readState();
    const unchanged =
      !unanswered && JSON.stringify(values) === JSON.stringify(base ? formOf(base) : BLANK_SHEET);
    (unchanged ? unsent.clear() : unsent.keep({ id: id.current, base, unanswered, values })).then(
      () => setUnkept(false),
      () => setUnkept(true),
    );
  }

  const onChange = useEffectEvent(keepOnDevice);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && onChange(values),
      }),
    [subscribe],
  );

  /** A failure is harmless: the editor then offers the same edits again. */
  const forget = () => unsent.clear().catch(() => undefined);

  /** Without a stored sheet it takes a new id, since another tab may still save the one that it had. */
  function editSheet(stored: Sheet | undefined) {
    id.current = stored?.id ?? randomUUID();
    flow.restart(stored);
  }

  function startFrom(stored: Sheet | undefined) {
    editSheet(stored);
    setRestored(false);
    form.reset(unedited(stored));
    return forget();
  }

  const submit = form.submit(async (values) => {
    const saved = await flow
      .save(sheetSaveTarget(device().api(), id.current), tidySheet(contentOf(values)), (joined) =>
        form.reset(formOf(joined), { keepDefaultValues: true }),
      )
      .catch((error: unknown) => {
        keepOnDevice(getValues());
        throw error;
      });
    if (!saved) return;
    await startFrom(saved.stored);
    await device().master.refresh();
    toast(t(saved.joined ? 'saving.savedJoined' : 'sheets.editor.saved'));
    onSaved(saved.stored);
  });

  const sheet = flow.base && { ...flow.base, archived: archived ?? flow.base.archived };
  return {
    form,
    sheet,
    uploads,
    save: submit,
    saveAsNew() {
      editSheet(undefined);
      return submit();
    },
    question: flow.question,
    gone: flow.gone,
    startFrom,
    forget,
    restored,
    unkept,
    setArchived,
    saving: form.formState.isSubmitting,
    dirty: restored || form.formState.isDirty || uploads.busy,
  };
}
