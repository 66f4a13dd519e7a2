import { routes } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { Button, FormError, FormText, PageSheet, toast, useZodForm } from '../common';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, submit, formState } = useZodForm(routes.me.changePassword.body, {
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const save = submit(async (body) => {
    await device().api().me.changePassword({ body });
    toast(t('settings.password.changed'));
    onClose();
  });
  const secret = { control, secureTextEntry: true, autoCapitalize: 'none', direction: 'ltr' } as const;
  return (
    <PageSheet
      visible
      title={t('settings.password.change')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <Button
          grow
          label={t('ui.save')}
          onPress={save}
          loading={formState.isSubmitting}
          testID="save-password"
        />
      }
    >
      <FormText
        {...secret}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
      />
      <FormText
        {...secret}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('field.min.length', { minimum: 8 })}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <FormError control={control} />
    </PageSheet>
  );
}
