import { LIMITS, templateContentSchema, VEHICLE_TYPES } from '@loadgate/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../stores';
import { Callout, FormMultiSelect, FormText, useZodForm } from '../../common';
import { useEditor, useSaverState } from '../editor/editor-context';
import { FormCard } from './FormCard';
import { LoadLimitFields, PassTimeField } from './LoadSettings';

const settingsSchema = templateContentSchema.pick({ name: true, vehicleTypes: true, branchIds: true });

/** Only valid values reach the draft; the form keeps the rest, with its error. */
export function SettingsForm() {
  const { t } = useTranslation();
  const editor = useEditor();
  const branches = useSession((session) => session.branches);
  const base = useSaverState((state) => state.base);
  const { control, watch } = useZodForm(settingsSchema, {
    mode: 'onChange',
    defaultValues: settingsSchema.parse(editor.store.getState().content),
  });

  useEffect(() => {
    const { unsubscribe } = watch((values, { name }) => {
      const { data } = settingsSchema.safeParse({
        ...values,
        name: values.name?.trim() || editor.store.getState().content.name,
      });
      if (data) editor.edit(data, name === 'name' ? name : undefined);
    });
    return unsubscribe;
  }, [editor, watch]);

  return (
    <>
      <FormCard>
        <FormText
          control={control}
          name="name"
          label={t('templates.field.name')}
          maxLength={LIMITS.shortText}
        />
      </FormCard>
      <FormCard title={t('templates.offeredFor')}>
        <FormMultiSelect
          control={control}
          name="vehicleTypes"
          label={t('templates.field.vehicleTypes')}
          placeholder={t('templates.allTypes')}
          hint={t('templates.hint.vehicleTypes')}
          options={VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }))}
        />
        <FormMultiSelect
          control={control}
          name="branchIds"
          label={t('templates.field.branchIds')}
          placeholder={t('templates.allBranches')}
          options={[
            ...branches.map(({ id, name }) => ({ value: id, label: name })),
            ...base.branchIds
              .filter((id) => !branches.some((branch) => branch.id === id))
              .map((value) => ({ value, label: t('templates.otherBranch') })),
          ]}
        />
        <LoadLimitFields />
      </FormCard>
      <FormCard>
        <PassTimeField />
      </FormCard>
      {base.archived && <Callout tone="warning" message={t('templates.retiredNotice')} />}
      {base.published || base.version > 1 ? (
        <Callout
          message={t('templates.versionNotice', {
            version: base.published ? base.version : base.version - 1,
          })}
        />
      ) : (
        <Callout icon="shield-account-outline" message={t('templates.adviserNotice')} />
      )}
    </>
  );
}
