import { templateFieldsSchema } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Button, FormError, FormText, PageSheet, useZodForm } from '../../common';

const nameFormSchema = templateFieldsSchema.pick({ name: true });

interface NameSheetProps {
  title: string;
  name: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, name, onSave, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(nameFormSchema, { defaultValues: { name } });
  const save = form.submit((values) => onSave(values.name));
  return (
    <PageSheet
      visible
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('templates.create')}
          loading={form.formState.isSubmitting}
          onPress={save}
          testID="create-template"
        />
      }
    >
      <FormText
        autoFocus
        control={form.control}
        name="name"
        label={t('templates.field.name')}
        onSubmitEditing={save}
      />
      <FormError control={form.control} />
    </PageSheet>
  );
}
