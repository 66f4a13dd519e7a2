import { MANAGERS } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionEditor } from '../../components/actions/ActionEditor';
import { ActionRepair } from '../../components/actions/ActionRepair';
import { ActionSubject } from '../../components/actions/ActionSubject';
import { Card, Columns, Fact, QueryState, Screen } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { device, useUser } from '../../stores';

export function ActionScreen({ route: { params } }: ScreenProps<'Action'>) {
  const manages = MANAGERS.includes(useUser().role);
  if (!params?.id && params?.inspectionId && manages)
    return <ActionEditor inspectionId={params.inspectionId} />;
  return <StoredAction id={params?.id ?? ''} editable={manages} />;
}

function StoredAction({ id, editable }: { id: string; editable: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery({
    queryKey: ['actions', 'one', id],
    queryFn: ({ signal }) => device().api().actions.get({ params: { id }, signal }),
  });
  if (query.data && editable)
    return <ActionEditor key={id} action={query.data} inspectionId={query.data.inspectionId} />;
  return (
    <Screen testID="action-screen" title={t('actions.action')}>
      <QueryState query={query}>
        {(action) => (
          <>
            <ActionSubject action={action} />
            <ActionRepair action={action} />
            <Card>
              <Columns min={140}>
                <Fact label={t('actions.kind.label')} value={t(`actions.kind.${action.kind}`)} />
                <Fact label={t('actions.owner')} value={action.ownerName} />
                <Fact label={t('actions.dueDate')} value={action.dueDate && format.day(action.dueDate)} />
              </Columns>
              <Fact label={t('actions.note')} value={action.note} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
