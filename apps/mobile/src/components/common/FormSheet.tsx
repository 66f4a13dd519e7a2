import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FormError } from './FormFields';
import { PageSheet } from './PageSheet';

interface SaveButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  onSave: () => void;
  saveTestID: string;
}

interface FormSheetProps<Values extends FieldValues, Output> extends SaveButtonProps<Values, Output> {
  title: string;
  onClose: () => void;
  /** Stays in view above Save. */
  notice?: ReactNode;
  children: ReactNode;
}

export function SaveButton<Values extends FieldValues, Output>({
  control,
  onSave,
  saveTestID,
}: SaveButtonProps<Values, Output>) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control });
  return (
    <Button grow submits label={t('ui.save')} onPress={onSave} loading={isSubmitting} testID={saveTestID} />
  );
}

/** A form in a modal page. Save, and why it failed, stay in view; closing asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  onClose,
  notice,
  children,
  ...save
}: FormSheetProps<Values, Output>) {
  const { isDirty, errors } = useFormState({ control: save.control });
  return (
    <PageSheet
      visible
      title={title}
      onClose={onClose}
      dirty={isDirty}
      notice={errors.root ? <FormError control={save.control} /> : notice}
      footer={<SaveButton {...save} />}
    >
      {children}
    </PageSheet>
  );
}
