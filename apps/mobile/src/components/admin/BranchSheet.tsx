import { branchFieldsSchema, foldText, isTimeZone, type Branch } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { Button, confirm, errorMessage, FormSelect, FormSheet, FormText, toast, useZodForm } from '../common';

const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
export const zoneLabel = (zone: string) => zone.replaceAll('_', ' ');

function findZones(query: string) {
  const typed = query.trim().replaceAll(' ', '_');
  // Hermes cannot list the zones, so on a device any other is typed in full.
  const known = new Set([deviceZone(), 'UTC', ...(Intl.supportedValuesOf?.('timeZone') ?? [])]);
  const matches = [...known].filter((zone) => foldText(zone).includes(foldText(typed)));
  return (matches.length === 0 && isTimeZone(typed) ? [typed] : matches).map((zone) => ({
    value: zone,
    label: zoneLabel(zone),
  }));
}

/** Adds a branch, or edits `branch`. */
export function BranchSheet({ branch, onClose }: { branch?: Branch; onClose: () => void }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { control, submit, setError } = useZodForm(branchFieldsSchema, {
    defaultValues: { name: branch?.name ?? '', timezone: branch?.timezone ?? deviceZone() },
  });
  const timezone = useWatch({ control, name: 'timezone' });

  const finish = async () => {
    await Promise.all([client.invalidateQueries({ queryKey: ['branches'] }), device().checkIn()]);
    onClose();
  };
  const save = submit(async (fields) => {
    if (branch)
      await device()
        .api()
        .branches.update({ params: { id: branch.id }, body: { ...fields, revision: branch.revision } });
    else await device().api().branches.create({ body: fields });
    toast(t('ui.saved'));
    await finish();
  });
  const remove = async ({ id, name }: Branch) => {
    if (
      !(await confirm({
        title: t('admin.branch.confirmDelete', { name }),
        confirmLabel: t('ui.delete'),
        destructive: true,
      }))
    )
      return;
    await device()
      .api()
      .branches.remove({ params: { id } })
      .then(finish, (error: unknown) => setError('root', { message: errorMessage(t, error) }));
  };

  return (
    <FormSheet
      title={t(branch ? 'admin.branch.edit' : 'admin.branch.add')}
      control={control}
      onSave={save}
      onClose={onClose}
      saveTestID="save-branch"
    >
      <FormText control={control} name="name" autoFocus={!branch} label={t('admin.name')} />
      <FormSelect
        control={control}
        name="timezone"
        label={t('admin.branch.timezone')}
        hint={t('admin.branch.timezoneHint')}
        search={findZones}
        searchPlaceholder="Europe/Paris"
        valueLabel={timezone && zoneLabel(timezone)}
      />
      {branch && (
        <Button
          variant="text"
          tone="nok"
          icon="trash-can-outline"
          label={t('ui.delete')}
          onPress={() => remove(branch)}
          testID="delete-branch"
        />
      )}
    </FormSheet>
  );
}
