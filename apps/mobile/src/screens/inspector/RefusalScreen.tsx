import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Columns, QueryState, Screen, Stack } from '../../components/common';
import { CarrierPhone } from '../../components/inspection/CarrierPhone';
import { FollowUpButtons } from '../../components/inspection/FollowUpButtons';
import { SettlingRow } from '../../components/inspection/steps/SettlingRow';
import { RefusalHeader } from '../../components/inspection/RefusalHeader';
import { truckName } from '../../components/inspection/truck-name';
import { SlipButtons } from '../../components/pass/SlipButtons';
import { ReportFindings } from '../../components/report/ReportFindings';
import { ReportLinks } from '../../components/report/ReportLinks';
import { useReport } from '../../components/report/useReport';
import { WhoWasAlerted } from '../../components/report/WhoWasAlerted';
import { signalRefusal } from '../../device/haptics';
import { goHome } from '../../navigation/navigation-ref';
import type { ScreenProps } from '../../navigation/types';

/** What follows the Submit of a fail: the verdict for the driver, who knows of it, and the ways on. */
export function RefusalScreen({ route, navigation }: ScreenProps<'Refusal'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useReport(id);
  useEffect(signalRefusal, []);

  const footer = (
    <SettlingRow>
      <Button
        grow
        size="glove"
        variant="outline"
        label={t('inspection.refusal.openReport')}
        onPress={() => navigation.navigate('Report', { id })}
        testID="open-report"
      />
      <Button
        grow
        size="glove"
        variant="outline"
        label={t('ui.done')}
        onPress={goHome}
        testID="refusal-done"
      />
    </SettlingRow>
  );
  return (
    <Screen
      title={t('result.fail')}
      header={<RefusalHeader truck={query.data && truckName(query.data.report.facts)} />}
      banner={false}
      width="list"
      footer={footer}
      testID="refusal"
    >
      <QueryState query={query}>
        {(shown) => (
          <Columns min={340} gap="lg">
            <Stack gap="lg">
              {shown.received ? (
                <WhoWasAlerted inspectionId={id} carrier={shown.report.facts.carrier} />
              ) : (
                <Callout
                  tone="warning"
                  icon="bell-off-outline"
                  title={t('inspection.refusal.notNotified')}
                  message={t('inspection.refusal.tellThem')}
                  testID="not-notified"
                />
              )}
              <CarrierPhone carrier={shown.report.facts.carrier} />
              <FollowUpButtons
                report={shown.report}
                onOpen={(draftId) => navigation.replace('InspectionDetails', { draftId })}
              />
              <SlipButtons report={shown.report} />
              <ReportLinks report={shown.report} />
            </Stack>
            <ReportFindings shown={shown} />
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
