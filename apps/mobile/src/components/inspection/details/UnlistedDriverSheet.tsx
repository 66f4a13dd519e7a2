import type { UnlistedDriver } from '@loadgate/offline';
import { driverFieldsSchema } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Button, FormDate, FormText, PageSheet, Text, useZodForm } from '../../common';

interface UnlistedDriverSheetProps {
  /** What was typed in the search. */
  fullName: string;
  onAdd: (driver: UnlistedDriver) => void;
  onClose: () => void;
}

const unlistedDriverSchema = driverFieldsSchema.pick({
  fullName: true,
  licenceNo: true,
  licenceExpiry: true,
});

export function UnlistedDriverSheet({ fullName, onAdd, onClose }: UnlistedDriverSheetProps) {
  const { t } = useTranslation();
  const { control, formState, submit } = useZodForm(unlistedDriverSchema, {
    defaultValues: { fullName, licenceNo: '', licenceExpiry: '' },
  });
  return (
    <PageSheet
      visible
      title={t('inspection.unlisted.driver')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button grow submits size="glove" label={t('ui.add')} onPress={submit(onAdd)} testID="add-unlisted" />
      }
    >
      <Text color="muted">{t('inspection.unlisted.explanation')}</Text>
      <FormText
        control={control}
        name="fullName"
        label={t('inspection.unlisted.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="licenceNo"
        label={t('inspection.unlisted.licenceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDate control={control} name="licenceExpiry" label={t('inspection.unlisted.licenceExpiry')} />
    </PageSheet>
  );
}
