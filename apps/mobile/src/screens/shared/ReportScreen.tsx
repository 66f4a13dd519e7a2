import { lettersAndDigits } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, toast } from '../../components/common';
import { PdfViewerModal } from '../../components/media/PdfViewerModal';
import { ReportBody } from '../../components/report/ReportBody';
import { useReport } from '../../components/report/useReport';
import { SheetPanel } from '../../components/sheets/SheetPanel';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { useApi } from '../../stores';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const query = useReport(id);
  const [pdfOpen, setPdfOpen] = useState(false);
  const [sheetId, setSheetId] = useState<string | null>(null);
  const report = query.data?.report;
  const title = [t('report.title'), report?.plate].filter(Boolean).join(' · ');
  const openPdf = () => (query.data?.complete ? setPdfOpen(true) : toast(t('report.pdfNotYet')));

  return (
    <Screen
      title={title}
      subtitle={report && format.dateTime(report.submittedAt, report.timezone)}
      actions={[
        report && { label: t('report.pdf'), icon: 'file-pdf-box', onPress: openPdf, testID: 'open-pdf' },
      ]}
      width="list"
      testID="report-screen"
    >
      <QueryState query={query}>
        {(shown) => <ReportBody shown={shown} onOpenSheet={setSheetId} />}
      </QueryState>
      {report && pdfOpen && (
        <PdfViewerModal
          title={title}
          fileName={`${lettersAndDigits(report.plate)}-${report.evaluatedOn}.pdf`}
          source={{ key: `report-${id}-${!!report.voided}`, load: () => api.reports.pdf({ params: { id } }) }}
          onClose={() => setPdfOpen(false)}
        />
      )}
      <SheetPanel
        sheetId={sheetId}
        reportId={id}
        revision={report?.sheetRevisions[sheetId ?? '']}
        savedBy={report?.sheetsSavedBy}
        onClose={() => setSheetId(null)}
      />
    </Screen>
  );
}
