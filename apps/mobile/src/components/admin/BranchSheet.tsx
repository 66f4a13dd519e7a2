import { branchFieldsSchema, byField, foldText, isTimeZone, type Branch } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { device, useApi } from '../../stores';
import { Button, confirm, errorMessage, FormSelect, FormSheet, FormText, toast } from '../common';
import { ClashDialog } from '../saving/ClashDialog';
import { describeField } from '../saving/describe-field';
import { GoneNotice } from '../saving/GoneNotice';
import { useStoredForm } from '../saving/useStoredForm';

type BranchFields = Pick<Branch, 'name' | 'timezone'>;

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
  const api = useApi();
  const finish = async () => {
    await device().checkIn();
    onClose();
  };
  const { form, save, question, gone } = useStoredForm({
    schema: branchFieldsSchema,
    rule: byField<BranchFields>(),
    opened: branch,
    blank: { name: '', timezone: deviceZone() },
    contentOf: ({ name, timezone }) => ({ name, timezone }),
    api: api.branches,
    queryKey: ['branches'],
    async onSaved(_, joined) {
      await finish();
      toast(t(joined ? 'saving.savedJoined' : 'ui.saved'));
    },
  });
  const { control, setError } = form;
  const timezone = useWatch({ control, name: 'timezone' });
  const describe = describeField((fields: BranchFields) => ({
    name: [t('admin.name'), fields.name],
    timezone: [t('admin.branch.timezone'), zoneLabel(fields.timezone)],
  }));

  const remove = async ({ id, name }: Branch) => {
    if (
      !(await confirm({
        title: t('admin.branch.confirmDelete', { name }),
        confirmLabel: t('ui.delete'),
        destructive: true,
      }))
    )
      return;
    await api.branches
      .remove({ params: { id } })
      .then(() => client.invalidateQueries({ queryKey: ['branches'] }))
      .then(finish, (error: unknown) => setError('root', { message: errorMessage(t, error) }));
  };

  return (
    <FormSheet
      title={t(branch ? 'admin.branch.edit' : 'admin.branch.add')}
      control={control}
      onSave={save}
      onClose={onClose}
      notice={gone && <GoneNotice {...gone} />}
      saveTestID="save-branch"
    >
      {question && <ClashDialog question={question} describe={describe} />}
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
