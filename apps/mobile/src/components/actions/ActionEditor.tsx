import { ACTION_KINDS, ACTION_STATUSES, actionFieldsSchema, type CorrectiveAction } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goToTab } from '../../navigation/navigation-ref';
import { device } from '../../stores';
import {
  Card,
  Columns,
  FormChips,
  FormDate,
  FormError,
  FormSelect,
  FormText,
  SaveButton,
  Screen,
  toast,
  useUnsavedGuard,
  useZodForm,
} from '../common';
import { ActionSubject } from './ActionSubject';

interface ActionEditorProps {
  inspectionId: string;
  /** Left out for a new one. */
  action?: CorrectiveAction;
}

export function ActionEditor({ inspectionId, action }: ActionEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  // Someone else's change flows into the fields that this user has not touched.
  const { control, submit, formState } = useZodForm(actionFieldsSchema, {
    values: actionFieldsSchema.parse(action ?? {}),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const ownerId = useWatch({ control, name: 'ownerId' });
  const allowLeave = useUnsavedGuard(formState.isDirty);

  const findOwners = async (search: string) => {
    const { items } = await device()
      .api()
      .users.list({ query: { search, limit: 200 } });
    return items
      .filter((user) => user.active && (user.role !== 'carrier' || user.carrierId === action?.carrierId))
      .map((user) => ({ value: user.id, label: user.displayName, detail: t(`roles.${user.role}.name`) }));
  };

  const save = submit(async (fields) => {
    try {
      if (action)
        await device()
          .api()
          .actions.update({ params: { id: action.id }, body: { ...fields, revision: action.revision } });
      else
        await device()
          .api()
          .actions.create({ body: { ...fields, inspectionId } });
    } finally {
      void client.invalidateQueries({ queryKey: ['actions'] });
    }
    void client.invalidateQueries({ queryKey: ['kpis'] });
    toast(t('ui.saved'));
    allowLeave();
    if (navigation.canGoBack()) navigation.goBack();
    else goToTab('Actions');
  });

  return (
    <Screen
      testID="action-screen"
      title={t(action ? 'actions.action' : 'actions.new')}
      footer={<SaveButton control={control} onSave={save} saveTestID="save-action" />}
      toolbar={formState.errors.root && <FormError control={control} />}
    >
      {action && <ActionSubject action={action} />}
      <Card>
        <FormChips
          control={control}
          name="status"
          label={t('actions.status.label')}
          options={ACTION_STATUSES.map((value) => ({ value, label: t(`actions.status.${value}`) }))}
        />
        <FormChips
          control={control}
          name="kind"
          label={t('actions.kind.label')}
          options={ACTION_KINDS.map((value) => ({ value, label: t(`actions.kind.${value}`) }))}
        />
        <Columns>
          <FormSelect
            control={control}
            name="ownerId"
            optional
            label={t('actions.owner')}
            placeholder={t('actions.noOwner')}
            search={findOwners}
            valueLabel={(ownerId === action?.ownerId && action?.ownerName) || undefined}
          />
          <FormDate control={control} name="dueDate" optional label={t('actions.dueDate')} />
        </Columns>
        <FormText
          control={control}
          name="note"
          multiline
          lines={4}
          label={t('actions.note')}
          hint={t('actions.noteHint')}
        />
      </Card>
    </Screen>
  );
}
