import { ROLES, userFieldsSchema, type User } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { device, useApi, useSession, useUser } from '../../stores';
import {
  FormChips,
  FormMultiSelect,
  FormSelect,
  FormSwitch,
  FormSheet,
  FormText,
  languageOptions,
  toast,
} from '../common';
import { GoneNotice } from '../saving/GoneNotice';
import { useStoredForm } from '../saving/useStoredForm';
import { joinUser, userFormSchema, type UserContent } from './user-form';
import { UserClashDialog } from './UserClashDialog';

async function findCarriers(search: string) {
  const { items } = await device().api().carriers.list({ query: { search } });
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

/** Adds a user, or edits `user`. */
export function UserSheet({ user, onClose }: { user?: User; onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const me = useUser();
  const branches = useSession((session) => session.branches);
  const language = useSession((session) => session.organisation?.defaultLanguage);
  const { form, save, base, question, gone } = useStoredForm({
    schema: userFormSchema(!user),
    rule: joinUser,
    opened: user,
    blank: {
      email: '',
      displayName: '',
      role: 'inspector',
      branchIds: branches.length === 1 ? branches.map(({ id }) => id) : [],
      carrierId: null,
      active: true,
      language,
    },
    contentOf: (stored): UserContent => userFieldsSchema.parse(stored),
    api: {
      ...api.users,
      create: ({ body }) => api.users.create({ body: { ...body, password: body.password ?? '' } }),
    },
    queryKey: ['users'],
    onSaved({ id }, joined) {
      if (id === me.id) void device().checkIn();
      toast(t(joined ? 'saving.savedJoined' : 'ui.saved'));
      onClose();
    },
  });
  const { control } = form;
  const [role, carrierId] = useWatch({ control, name: ['role', 'carrierId'] });
  const carrier = useQuery({
    queryKey: ['carriers', 'name', carrierId],
    queryFn: () => api.carriers.get({ params: { id: carrierId ?? '' } }),
    enabled: !!carrierId,
  });

  return (
    <FormSheet
      title={t(user ? 'admin.user.edit' : 'admin.user.add')}
      control={control}
      onSave={save}
      onClose={onClose}
      notice={gone && <GoneNotice {...gone} />}
      saveTestID="save-user"
    >
      {question && <UserClashDialog question={question} />}
      <FormText
        control={control}
        name="displayName"
        autoFocus={!user}
        label={t('admin.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        direction="ltr"
      />
      <FormChips
        control={control}
        name="role"
        label={t('admin.user.role')}
        hint={t(`roles.${role}.hint`)}
        options={ROLES.map((value) => ({ value, label: t(`roles.${value}.name`) }))}
      />
      {role === 'carrier' && (
        <FormSelect
          control={control}
          name="carrierId"
          label={t('holder.carrier')}
          search={findCarriers}
          valueLabel={carrier.data?.name}
          emptyTitle={t('admin.user.noCarriers')}
        />
      )}
      {(role === 'inspector' || role === 'manager') && (
        <FormMultiSelect
          control={control}
          name="branchIds"
          label={t('nav.Branches')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormChips control={control} name="language" label={t('settings.language')} options={languageOptions} />
      <FormText
        control={control}
        name="password"
        label={t(base ? 'settings.password.new' : 'signIn.password')}
        optional={!!base}
        hint={t(base ? 'admin.user.resetHint' : 'admin.user.passwordHint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
      />
      {user && (
        <FormSwitch
          control={control}
          name="active"
          label={t('admin.user.active')}
          hint={t('admin.user.activeHint')}
        />
      )}
    </FormSheet>
  );
}
