import type { ActionFields } from '@loadgate/shared';
import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useApi } from '../../stores';
import { ClashDialog, type ClashQuestion } from '../saving/ClashDialog';
import { describeField } from '../saving/describe-field';

export function ActionClashDialog({ question }: { question: ClashQuestion<ActionFields> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const ownerIds = new Set(Object.values(question.ways).flatMap(({ ownerId }) => ownerId ?? []));
  const owners = useQueries({
    queries: [...ownerIds].map((id) => ({
      queryKey: ['users', 'one', id],
      queryFn: () => api.users.get({ params: { id } }),
    })),
  });
  const nameOf = (id: string) => owners.find(({ data }) => data?.id === id)?.data?.displayName ?? '…';
  const describe = describeField(({ status, kind, ownerId, dueDate, note }: ActionFields) => ({
    status: [t('actions.status.label'), t(`actions.status.${status}`)],
    kind: [t('actions.kind.label'), t(`actions.kind.${kind}`)],
    ownerId: [t('actions.owner'), ownerId ? nameOf(ownerId) : t('actions.noOwner')],
    dueDate: [t('actions.dueDate'), dueDate && format.day(dueDate)],
    note: [t('actions.note'), note],
  }));
  return <ClashDialog question={question} describe={describe} />;
}
