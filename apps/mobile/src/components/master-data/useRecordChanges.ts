import { useQueryClient } from '@tanstack/react-query';
import type { BulkAction, RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { confirm, errorMessage, toast } from '../common';
import { RECORDS } from './record-queries';

const UNDO = { archive: 'restore', restore: 'archive', approve: undefined } as const;

export function useRecordChanges() {
  const { t } = useTranslation();
  const queries = useQueryClient();

  /** Brings the lists up to date, and the device's own copy, which Step 1 reads. */
  function refresh() {
    void queries.invalidateQueries({ queryKey: [RECORDS] });
    void device().master.refresh();
  }

  /** For a change made outside a form. Resolves to whether it was made; a failure is shown. */
  async function attempt(change: () => Promise<unknown>): Promise<boolean> {
    try {
      await change();
      return true;
    } catch (error) {
      const message = errorMessage(t, error);
      void confirm({ title: t('ui.error.title'), message, confirmLabel: t('ui.close'), cancelLabel: null });
      return false;
    } finally {
      refresh();
    }
  }

  /** `what` names the records in the notice that follows. */
  function apply(kind: RecordKind, { action, ids }: BulkAction, what: string): Promise<boolean> {
    return attempt(async () => {
      await device().api().records.bulk({ params: { kind }, body: { action, ids } });
      const undo = UNDO[action];
      toast(
        t(`records.done.${action}`, { what }),
        undo && {
          label: t('records.action.undo'),
          onPress: () => void apply(kind, { action: undo, ids }, what),
        },
      );
    });
  }

  return { refresh, attempt, apply };
}
