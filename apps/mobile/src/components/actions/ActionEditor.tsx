import {
  ACTION_KINDS,
  ACTION_STATUSES,
  actionFieldsSchema,
  byField,
  type ActionFields,
  type CorrectiveAction,
} from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goToTab } from '../../navigation/navigation-ref';
import { useApi } from '../../stores';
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
} from '../common';
import { GoneNotice } from '../saving/GoneNotice';
import { useStoredForm } from '../saving/useStoredForm';
import { ActionClashDialog } from './ActionClashDialog';
import { ActionRepair } from './ActionRepair';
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
  const api = useApi();
  const { form, save, dirty, base, question, gone } = useStoredForm({
    schema: actionFieldsSchema,
    rule: byField<ActionFields>(),
    opened: action,
    blank: actionFieldsSchema.parse({}),
    contentOf: (stored) => actionFieldsSchema.parse(stored),
    api: {
      ...api.actions,
      create: ({ body }) => api.actions.create({ body: { ...body, inspectionId, pointId: action?.pointId } }),
    },
    queryKey: ['actions'],
    onSaved(stored, joined) {
      client.setQueryData(['actions', 'one', stored.id], stored);
      void client.invalidateQueries({ queryKey: ['kpis'] });
      toast(t(joined ? 'saving.savedJoined' : 'ui.saved'));
      allowLeave();
      if (navigation.canGoBack()) navigation.goBack();
      else goToTab('Actions');
    },
  });
  const { control, formState } = form;
  const ownerId = useWatch({ control, name: 'ownerId' });
  const allowLeave = useUnsavedGuard(dirty);

  const findOwners = async (search: string) => {
    const { items } = await api.users.list({ query: { search, limit: 200 } });
    return items
      .filter((user) => user.active && (user.role !== 'carrier' || user.carrierId === action?.carrierId))
      .map((user) => ({ value: user.id, label: user.displayName, detail: t(`roles.${user.role}.name`) }));
  };

  return (
    <Screen
      testID="action-screen"
      title={t(action ? 'actions.action' : 'actions.new')}
      footer={<SaveButton control={control} onSave={save} saveTestID="save-action" />}
      toolbar={formState.errors.root ? <FormError control={control} /> : gone && <GoneNotice {...gone} />}
    >
      {question && <ActionClashDialog question={question} />}
      {action && <ActionSubject action={action} />}
      {action && <ActionRepair action={action} />}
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
            valueLabel={(ownerId === base?.ownerId && base?.ownerName) || undefined}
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
