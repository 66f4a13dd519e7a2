import { ApiError, type Sheet, type SheetContent } from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';

import { useReader } from '../../../hooks/useReader';
import { device } from '../../../stores';
import { confirm, useZodForm } from '../../common';
import { contentOf, formOf, sheetFormSchema, type SheetForm } from './sheet-form';
import { useSheetUploads } from './useSheetUploads';

// Every field has a value from the start, so the form's input is as complete as its output.
const schema = sheetFormSchema as z.ZodType<SheetForm, SheetForm>;

interface SheetFormOptions {
  opened?: Sheet;
  newTitle?: string;
  onSaved: (sheet: Sheet) => void;
}

export type SheetEditing = ReturnType<typeof useSheetForm>;

export function useSheetForm({ opened, newTitle, onSaved }: SheetFormOptions) {
  const { t, language } = useReader();
  const [sheet, setSheet] = useState(opened);
  // Saving again after a lost reply must not make a second sheet.
  const [newId] = useState(randomUUID);
  const blank: SheetForm = {
    title: newTitle ? { [language]: newTitle } : {},
    body: {},
    refuseWhen: [],
    regulation: '',
    tags: '',
    files: [],
  };
  const form = useZodForm(schema, { defaultValues: opened ? formOf(opened) : blank });
  const uploads = useSheetUploads(form.control, () => form.getValues('files'));

  const store = async (content: SheetContent): Promise<Sheet | undefined> => {
    const params = { id: sheet?.id ?? newId };
    try {
      if (!sheet)
        return await device()
          .api()
          .sheets.create({ body: { ...content, ...params } });
      return await device()
        .api()
        .sheets.update({ params, body: { ...content, revision: sheet.revision } });
    } catch (error) {
      if (!(error instanceof ApiError && error.is(sheet ? 'staleRevision' : 'alreadyExists'))) throw error;
      const question = {
        title: t('sheets.editor.conflictTitle'),
        message: t('sheets.editor.conflictMessage'),
        confirmLabel: t('sheets.editor.conflictSave'),
      };
      return !sheet || (await confirm(question))
        ? device().api().sheets.update({ params, body: content })
        : undefined;
    }
  };

  const startFrom = (stored: Sheet) => {
    setSheet(stored);
    form.reset(formOf(stored));
  };

  const save = form.submit(async (values) => {
    const saved = await store(contentOf(values));
    if (!saved) return;
    startFrom(saved);
    await device().master.refresh();
    onSaved(saved);
  });

  return {
    form,
    sheet,
    uploads,
    save,
    startFrom,
    setArchived: (archived: boolean) => setSheet((stored) => stored && { ...stored, archived }),
    saving: form.formState.isSubmitting,
    dirty: form.formState.isDirty || uploads.busy,
  };
}
