import { routes } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { FormSheet, FormText, toast, useZodForm } from '../common';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, submit } = useZodForm(routes.me.changePassword.body, {
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const save = submit(async (body) => {
    await device().api().me.changePassword({ body });
    toast(t('settings.password.changed'));
    onClose();
  });
  const secret = { control, secureTextEntry: true, autoCapitalize: 'none', direction: 'ltr' } as const;
  return (
    <FormSheet
      title={t('settings.password.change')}
      control={control}
      onSave={save}
      onClose={onClose}
      saveTestID="save-password"
    >
      <FormText
        {...secret}
        autoFocus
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
    </FormSheet>
  );
}
