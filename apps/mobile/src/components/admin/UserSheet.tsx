import { passwordSchema, ROLES, userFieldsSchema, type User } from '@loadgate/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { device, useSession, useUser } from '../../stores';
import {
  FormChips,
  FormMultiSelect,
  FormSelect,
  FormSwitch,
  FormSheet,
  FormText,
  languageOptions,
  toast,
  useZodForm,
} from '../common';

const userFormSchema = (isNew: boolean) =>
  userFieldsSchema
    .extend({
      password: z
        .string()
        .transform((typed) => (typed || isNew ? typed : undefined))
        .pipe(passwordSchema.optional()),
    })
    .refine(({ role, carrierId }) => role !== 'carrier' || carrierId, {
      path: ['carrierId'],
      params: { key: 'chooseCarrier' },
    })
    .refine(({ role, branchIds }) => role === 'carrier' || role === 'admin' || branchIds.length > 0, {
      path: ['branchIds'],
      params: { key: 'chooseBranch' },
    });

async function findCarriers(search: string) {
  const { items } = await device().api().carriers.list({ query: { search } });
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

/** Adds a user, or edits `user`. */
export function UserSheet({ user, onClose }: { user?: User; onClose: () => void }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const me = useUser();
  const branches = useSession((session) => session.branches);
  const language = useSession((session) => session.organisation?.defaultLanguage);
  const blank = {
    email: '',
    displayName: '',
    role: 'inspector',
    carrierId: null,
    active: true,
    language,
  } as const;
  const { control, submit } = useZodForm(userFormSchema(!user), {
    defaultValues: {
      ...blank,
      branchIds: branches.length === 1 ? branches.map(({ id }) => id) : [],
      ...user,
      password: '',
    },
  });
  const [role, carrierId] = useWatch({ control, name: ['role', 'carrierId'] });
  const carrier = useQuery({
    queryKey: ['carriers', 'name', carrierId],
    queryFn: () =>
      device()
        .api()
        .carriers.get({ params: { id: carrierId ?? '' } }),
    enabled: !!carrierId,
  });

  const save = submit(async ({ password, ...fields }) => {
    const body = fields.role === 'carrier' ? { ...fields, branchIds: [] } : { ...fields, carrierId: null };
    if (user)
      await device()
        .api()
        .users.update({ params: { id: user.id }, body: { ...body, password, revision: user.revision } });
    else
      await device()
        .api()
        .users.create({ body: { ...body, password: password ?? '' } });
    await client.invalidateQueries({ queryKey: ['users'] });
    if (user?.id === me.id) void device().checkIn();
    toast(t('ui.saved'));
    onClose();
  });

  return (
    <FormSheet
      title={t(user ? 'admin.user.edit' : 'admin.user.add')}
      control={control}
      onSave={save}
      onClose={onClose}
      saveTestID="save-user"
    >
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
        label={t(user ? 'settings.password.new' : 'signIn.password')}
        optional={!!user}
        hint={t(user ? 'admin.user.resetHint' : 'admin.user.passwordHint')}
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
