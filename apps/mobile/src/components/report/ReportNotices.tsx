import { awaitedMedia, MANAGERS, reportNotes } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useReader } from '../../hooks/useReader';
import { useApi, useUser } from '../../stores';
import { Callout, confirm, errorMessage, toast } from '../common';
import { ReportFlags } from './ReportFlags';
import { SetAsidePdf } from './SetAsidePdf';
import { reportKey, type ShownReport } from './useReport';

/** What a reader must know before trusting the report: unsent, incomplete, or at odds with the tablet. */
export function ReportNotices({ shown }: { shown: ShownReport }) {
  const reader = useReader();
  const { t } = reader;
  const navigation = useNavigation();
  const { report, received, complete } = shown;
  const awaited = awaitedMedia(report).length;
  return (
    <>
      {!received && (
        <Callout
          tone="warning"
          icon="cloud-upload-outline"
          title={t('report.unsent')}
          message={report.result === 'pass' ? undefined : t('inspection.refusal.notNotified')}
          action={{ label: t('report.seeQueue'), onPress: () => navigation.navigate('SyncStatus') }}
          testID="report-unsent"
        />
      )}
      {received && !complete && awaited > 0 && <OutstandingFiles id={report.id} count={awaited} />}
      {report.pdfSetAside && <SetAsidePdf id={report.id} />}
      <ReportFlags report={report} />
      {reportNotes(report, reader).map((note) => (
        <Callout key={note} tone="warning" message={note} testID="report-note" />
      ))}
    </>
  );
}

function OutstandingFiles({ id, count }: { id: string; count: number }) {
  const { t } = useReader();
  const api = useApi();
  const queryClient = useQueryClient();
  const manages = MANAGERS.includes(useUser().role);
  const closing = useMutation({
    mutationFn: () => api.reports.close({ params: { id } }),
    onSuccess: (closed) => queryClient.setQueryData(reportKey(id), closed),
    onError: (error) => toast(errorMessage(t, error)),
  });
  const close = async () => {
    const question = { title: t('report.close.question'), message: t('report.close.warning') };
    if (await confirm({ ...question, confirmLabel: t('report.close.confirm'), destructive: true }))
      closing.mutate();
  };
  return (
    <Callout
      tone="warning"
      icon="image-sync-outline"
      title={t('report.outstanding', { total: count })}
      message={t('report.pdfWaits')}
      action={
        manages
          ? {
              label: t('report.close.action'),
              onPress: close,
              disabled: closing.isPending,
              testID: 'close-report',
            }
          : undefined
      }
      testID="report-outstanding"
    />
  );
}
