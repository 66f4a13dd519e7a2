import type { LocalizedText, Sheet } from '@loadgate/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { device } from '../../../stores';
import { toast, useZodForm } from '../../common';
import { createSheet, reviseSheet } from './save-sheet';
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
export function useSheetForm({
  start: { id, base, values: kept, shelf },
  newTitle,
  onSaved,
}: SheetFormOptions) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(base);
  const [restored, setRestored] = useState(kept !== undefined);
  const [unkept, setUnkept] = useState(false);
  const unedited = (stored: Sheet | undefined) =>
    stored ? formOf(stored) : { ...BLANK_SHEET, title: newTitle ?? {} };
  const form = useZodForm(schema, { defaultValues: kept ?? unedited(base) });
  const { getValues, subscribe } = form;
  const uploads = useSheetUploads(form.control, () => getValues('files'));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== 'change') return;
          const unchanged = JSON.stringify(values) === JSON.stringify(sheet ? formOf(sheet) : BLANK_SHEET);
          (unchanged ? shelf.clear() : shelf.keep({ id, base: sheet, values })).then(
            () => setUnkept(false),
            () => setUnkept(true),
          );
        },
      }),
    [id, sheet, shelf, subscribe],
  );

  /** A copy that stays behind only offers itself again. */
  const forget = () => shelf.clear().catch(() => undefined);

  function startFrom(stored: Sheet | undefined) {
    setSheet(stored);
    setRestored(false);
    form.reset(unedited(stored));
    return forget();
  }

  const save = form.submit(async (values) => {
    const content = contentOf(values);
    const saved = await (sheet ? reviseSheet(sheet, content, t) : createSheet(id, content));
    if (!saved) return;
    await startFrom(saved.sheet);
    await device().master.refresh();
    toast(t(saved.joined ? 'sheets.editor.savedWithTheirs' : 'sheets.editor.saved'));
    onSaved(saved.sheet);
  });

  return {
    form,
    sheet,
    uploads,
    save,
    startFrom,
    forget,
    restored,
    unkept,
    setArchived: (archived: boolean) => setSheet((stored) => stored && { ...stored, archived }),
    saving: form.formState.isSubmitting,
    dirty: restored || form.formState.isDirty || uploads.busy,
  };
}
