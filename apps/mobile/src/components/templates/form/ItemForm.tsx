import {
  changePoint,
  changeSection,
  type FieldHolder,
  patched,
  POINT_FIELDS,
  SECTION_FIELDS,
  type TemplateField,
  type TemplateProblemKind,
  typedPath,
} from '@loadgate/shared';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useEditor, useProblemText } from '../editor/editor-context';
import { findItem, type ItemSelection } from '../editor/editor-store';

const FIELDS = { point: ['id', ...POINT_FIELDS], section: ['id', ...SECTION_FIELDS] } as const;

// A form reads undefined as "back to the default", so a field that the item lacks is null in it.
const formValues = (kind: ItemSelection['kind'], item: FieldHolder | undefined) =>
  Object.fromEntries(FIELDS[kind].map((field) => [field, item?.[field] ?? null]));
export const itemFields = (values: object): FieldHolder =>
  Object.fromEntries(Object.entries(values).map(([field, value]) => [field, value ?? undefined]));

/**
 * The form of one point or section. Each change goes straight to the draft, finished or not, and whatever else
 * changes the item, such as undo or a colleague's save, comes back to the form.
 */
export function ItemForm({ item, children }: { item: ItemSelection; children: ReactNode }) {
  const editor = useEditor();
  const { kind, id } = item;
  const [defaultValues] = useState(() => formValues(kind, findItem(editor.store.getState().content, item)));
  const form = useForm({ defaultValues });
  const { reset, subscribe } = form;

  useEffect(() => {
    const current = () => findItem(editor.store.getState().content, { kind, id });
    let writing = false;
    const stopWriting = subscribe({
      formState: { values: true },
      callback({ values, type }) {
        const before = current();
        if (type !== 'change' || !before) return;
        const fields = itemFields(values);
        const typed = typedPath(before, patched<FieldHolder>(before, fields));
        const change = kind === 'point' ? changePoint : changeSection;
        writing = true;
        editor.editSections((sections) => change(sections, id, fields), typed && `${kind}|${id}|${typed}`);
        writing = false;
      },
    });
    const stopReading = editor.store.subscribe(({ content }, before) => {
      if (!writing && content !== before.content && current()) reset(formValues(kind, current()));
    });
    return () => {
      stopWriting();
      stopReading();
    };
  }, [editor, kind, id, reset, subscribe]);

  return <FormProvider {...form}>{children}</FormProvider>;
}

/** One field of the form around it, so that a keystroke renders only its own input. */
export function useItemField<Name extends TemplateField>(name: Name) {
  const { field } = useController({ name });
  const value: FieldHolder[Name] | undefined = field.value ?? undefined;
  return [value, (next: FieldHolder[Name] | undefined) => field.onChange(next ?? null)] as const;
}

export const useItemId = () => useWatch<{ id: string }, 'id'>({ name: 'id' });

export const useItemProblem = (...kinds: TemplateProblemKind[]) => useProblemText(useItemId(), ...kinds);
