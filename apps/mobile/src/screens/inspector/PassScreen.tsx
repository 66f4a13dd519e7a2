import type { Pass, PassProblem } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Columns,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  Stack,
  Text,
} from '../../components/common';
import { SettlingRow } from '../../components/inspection/steps/SettlingRow';
import { KnowledgeAge } from '../../components/pass/KnowledgeAge';
import { PassCode } from '../../components/pass/PassCode';
import { PassFacts } from '../../components/pass/PassFacts';
import { PassHeader } from '../../components/pass/PassHeader';
import { SlipButtons } from '../../components/pass/SlipButtons';
import { usePassCheck } from '../../components/pass/usePassCheck';
import { useReport } from '../../components/report/useReport';
import { goHome } from '../../navigation/navigation-ref';
import type { ScreenProps } from '../../navigation/types';
import { useLocalInspection } from '../../stores';

type Props = ScreenProps<'Pass'>;

/** What follows the Submit of a clearance. It is green only for as long as the pass is good. */
export const PassScreen = (props: Props) => <FollowedPass key={props.route.params.id} {...props} />;

function FollowedPass({ route, navigation }: Props) {
  const { id } = route.params;
  const { t } = useTranslation();
  const [query, setQuery] = useState({ inspectionId: id });
  const { check, error } = usePassCheck(query, { atOnce: true });
  const result = useLocalInspection(id)?.result;
  const footer = (
    <SettlingRow>
      <Button
        grow
        size="glove"
        variant="outline"
        label={t('inspection.refusal.openReport')}
        onPress={() => navigation.navigate('Report', { id }, { pop: true })}
        testID="open-report"
      />
      <Button
        grow
        size="glove"
        label={t('ui.done')}
        onPress={navigation.canGoBack() ? navigation.goBack : goHome}
        testID="pass-done"
      />
    </SettlingRow>
  );

  if (!check?.pass)
    return (
      <Screen title={t('pass.title')} footer={check && footer} testID={check && 'no-pass'}>
        {!!error && <ErrorState error={error} onRetry={() => setQuery({ inspectionId: id })} />}
        {!error && !check && <LoadingState />}
        {check && (
          <>
            <KnowledgeAge check={check} />
            <EmptyState
              icon="qrcode-remove"
              title={t('pass.problem.none.title')}
              message={t('pass.absent.message')}
            />
          </>
        )}
      </Screen>
    );

  const reason = result === 'fail' ? 'overruled' : check.reason;
  return (
    <Screen
      title={t('pass.title')}
      header={<PassHeader pass={check.pass} reason={reason} withRemarks={result === 'passWithRemarks'} />}
      banner={false}
      width="list"
      footer={footer}
      testID="pass"
    >
      {reason ? (
        <EndedPass pass={check.pass} reason={reason} loadedAt={check.loadedAt} />
      ) : (
        <GoodPass pass={check.pass} />
      )}
    </Screen>
  );
}

function GoodPass({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const report = useReport(pass.inspectionId).data?.report;
  return (
    <Columns min={320} gap="lg">
      <PassCode number={pass.number} code={pass.code ?? report?.pass?.code} />
      <Stack gap="lg">
        <PassFacts pass={pass} loadedAt={null} />
        <Text color="muted">{t('pass.once')}</Text>
        {report?.pass && <SlipButtons report={report} />}
      </Stack>
    </Columns>
  );
}

/** It has no code and no slip, since the driver has nothing to show. */
function EndedPass({ pass, reason, loadedAt }: { pass: Pass; reason: PassProblem; loadedAt: string | null }) {
  const { t } = useTranslation();
  return (
    <>
      <Callout tone="nok" message={t(`pass.problem.${reason}.advice`)} />
      <PassFacts pass={pass} loadedAt={loadedAt} reason={reason} withPlates />
    </>
  );
}
