import { ApiError, isArchived, type BulkAction, type RecordKind } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../common';
import { recordApi, type StoredRecord } from '../record-queries';
import { useRecordChanges } from '../useRecordChanges';
import { useRecordWording } from '../useRecordWording';

export function useRecordActions(kind: RecordKind, record: StoredRecord) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apply, attempt } = useRecordChanges();
  const name = useRecordWording().name(kind, record);
  const { id, revision } = record;

  const run = (action: BulkAction['action']) => apply(kind, { action, ids: [id] }, name);

  async function offerArchive({ message }: ApiError) {
    const question = { title: t('records.remove.refused', { name }), message };
    if (isArchived(kind, record))
      await confirm({ ...question, confirmLabel: t('ui.close'), cancelLabel: null });
    else if (await confirm({ ...question, confirmLabel: t('records.action.archive') })) await run('archive');
  }

  async function remove() {
    const question = { title: t('records.remove.title', { name }), message: t('records.remove.message') };
    if (!(await confirm({ ...question, confirmLabel: t('ui.delete'), destructive: true }))) return;
    await attempt(async () => {
      try {
        await recordApi(kind).remove({ params: { id } });
      } catch (error) {
        if (error instanceof ApiError && error.is('recordInUse')) return offerArchive(error);
        throw error;
      }
      toast(t('records.done.deleted', { what: name }));
      navigation.goBack();
    });
  }

  async function unblock() {
    const question = {
      title: t('records.block.liftTitle', { name }),
      message: record.blockedReason ?? undefined,
    };
    if (await confirm({ ...question, confirmLabel: t('records.action.unblock') }))
      await attempt(() =>
        recordApi(kind).update({ params: { id }, body: { blockedReason: null, revision } }),
      );
  }

  return {
    run,
    remove,
    unblock,
    edit: () => navigation.navigate('RecordForm', { kind, id }),
    merge: kind === 'documentTypes' ? undefined : () => navigation.navigate('RecordMerge', { kind, id }),
  };
}
export type RecordActions = ReturnType<typeof useRecordActions>;
