import { STAFF } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../stores';
import { Card, Columns, Section, Stack, Text } from '../common';
import { CarrierPhone } from '../inspection/CarrierPhone';
import { FollowUpButtons } from '../inspection/FollowUpButtons';
import { truckName } from '../inspection/truck-name';
import { VerdictBanner } from '../inspection/VerdictBanner';
import { ReportPass } from '../pass/ReportPass';
import { ReportActions } from './ReportActions';
import { ReportAlert } from './ReportAlert';
import { ReportAnswers } from './ReportAnswers';
import { ReportFacts } from './ReportFacts';
import { ReportFindings } from './ReportFindings';
import { ReportLinks } from './ReportLinks';
import { ReportNotices } from './ReportNotices';
import type { ShownReport } from './useReport';
import { VoidBanner, VoidButton } from './Voiding';
import { WhoWasAlerted } from './WhoWasAlerted';

/** The verdict and what was found come first; the record of every answer last. */
export function ReportBody({
  shown,
  onOpenSheet,
}: {
  shown: ShownReport;
  onOpenSheet: (sheetId: string) => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = STAFF.includes(useUser().role);
  const { report, received } = shown;
  const inThisBranch = useSession((session) => session.activeBranch?.id === report.branchId);
  const alerted = received && report.result !== 'pass';
  const refused = report.result === 'fail' && isStaff && !report.voided;

  return (
    <Stack gap="lg">
      {report.voided ? (
        <VoidBanner report={report} />
      ) : (
        <VerdictBanner result={report.result} detail={truckName(report.facts)} />
      )}
      <ReportNotices shown={shown} />
      <Columns min={330} gap="lg">
        <Stack gap="lg">
          <ReportPass report={report} />
          {alerted && <ReportAlert inspectionId={report.id} />}
          <ReportFindings shown={shown} />
          {report.findings.length === 0 && (
            <Section title={t('reportText.findings')}>
              <Card>
                <Text>{t('reportText.noFindings')}</Text>
              </Card>
            </Section>
          )}
          {!!report.comment.trim() && (
            <Section title={t('reportText.comment')}>
              <Card>
                <Text selectable>{report.comment}</Text>
              </Card>
            </Section>
          )}
          {alerted && isStaff && <WhoWasAlerted inspectionId={report.id} carrier={report.facts.carrier} />}
          {refused && <CarrierPhone carrier={report.facts.carrier} />}
          {refused && inThisBranch && (
            <FollowUpButtons
              report={report}
              onOpen={(draftId) => navigation.navigate('InspectionDetails', { draftId })}
            />
          )}
          <ReportLinks report={report} />
          {received && <ReportActions inspectionId={report.id} voided={!!report.voided} />}
        </Stack>
        <Stack gap="lg">
          <ReportFacts shown={shown} />
          {received && <VoidButton report={report} />}
        </Stack>
      </Columns>
      <ReportAnswers shown={shown} onOpenSheet={onOpenSheet} />
    </Stack>
  );
}
