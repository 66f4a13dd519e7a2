import { voidingSchema, type Report } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { device, useApi } from '../../stores';
import { Button, FormError, FormText, PageSheet, Text, useZodForm } from '../common';
import { reportKey } from './useReport';

export function VoidSheet({ report: { id, plate }, onClose }: { report: Report; onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const form = useZodForm(voidingSchema, { defaultValues: { reason: '' } });
  const voidReport = form.submit(async (body) => {
    queryClient.setQueryData(reportKey(id), await api.reports.void({ params: { id }, body }));
    // Lists, alerts, actions and figures all change with it.
    void queryClient.invalidateQueries();
    void device().sync();
    onClose();
  });
  return (
    <PageSheet
      visible
      title={t('voiding.question', { plate })}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          grow
          tone="nok"
          icon="file-cancel-outline"
          label={t('voiding.action')}
          loading={form.formState.isSubmitting}
          onPress={voidReport}
          testID="confirm-void"
        />
      }
    >
      <Text>{t('voiding.warning')}</Text>
      <FormText
        multiline
        autoFocus
        control={form.control}
        name="reason"
        label={t('voiding.reason')}
        hint={t('voiding.reasonHint')}
      />
      <FormError control={form.control} />
    </PageSheet>
  );
}
