import { MANAGERS } from '@loadgate/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi, useUser } from '../../stores';
import { Callout, errorMessage, toast } from '../common';
import { reportKey } from './useReport';

export const SET_ASIDE_PDFS_KEY = ['set-aside-pdfs'];

/** The server has stopped trying to make this report's PDF. */
export function SetAsidePdf({ id }: { id: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const manages = MANAGERS.includes(useUser().role);
  const retrying = useMutation({
    mutationFn: () => api.reports.retryPdf({ params: { id } }),
    onSuccess: (report) => {
      queryClient.setQueryData(reportKey(id), report);
      void queryClient.invalidateQueries({ queryKey: SET_ASIDE_PDFS_KEY });
      toast(t('report.pdfSetAside.retrying'));
    },
    onError: (error) => toast(errorMessage(t, error)),
  });
  const retry = {
    label: t('report.pdfSetAside.retry'),
    onPress: () => retrying.mutate(),
    disabled: retrying.isPending,
    testID: 'retry-pdf',
  };
  return (
    <Callout
      tone="warning"
      icon="file-alert-outline"
      title={t('report.pdfSetAside.title')}
      message={t(manages ? 'report.pdfSetAside.manager' : 'report.pdfSetAside.others')}
      action={manages ? retry : undefined}
      testID="pdf-set-aside"
    />
  );
}
