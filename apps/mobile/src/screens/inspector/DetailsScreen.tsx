import type { Draft } from '@loadgate/offline';
import { findingTitle, recordFindings } from '@loadgate/shared';
import { memo, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Callout, Card, Columns, EmptyState, LoadingState, Stack } from '../../components/common';
import { OpenDefects } from '../../components/inspection/defects/OpenDefects';
import { UnfiledDefects, useUnfiledDefects } from '../../components/inspection/defects/UnfiledDefects';
import { AlreadyAtGate } from '../../components/inspection/details/AlreadyAtGate';
import { CarrierField } from '../../components/inspection/details/CarrierField';
import { DetailsFooter } from '../../components/inspection/details/DetailsFooter';
import { DriverField } from '../../components/inspection/details/DriverField';
import { GapFields } from '../../components/inspection/details/GapFields';
import { DepotField, ProductField, TemplateField } from '../../components/inspection/details/LoadFields';
import { SubjectChangeSheet } from '../../components/inspection/details/SubjectChangeSheet';
import { TimeAndPlace } from '../../components/inspection/details/TimeAndPlace';
import { UnitField } from '../../components/inspection/details/UnitField';
import { useDetails } from '../../components/inspection/details/useDetails';
import { ClosedStep } from '../../components/inspection/steps/ClosedStep';
import { StepScreen } from '../../components/inspection/steps/StepScreen';
import { useStepDraft } from '../../components/inspection/steps/useStepDraft';
import { TurnAwayButton } from '../../components/inspection/turn-away/TurnAwayButton';
import { VerdictBanner } from '../../components/inspection/VerdictBanner';
import { UpdateNotice } from '../../components/sync/UpdateNotice';
import { useReader } from '../../hooks/useReader';
import type { ScreenProps } from '../../navigation/types';
import { device, useLocalInspection, useSession, useToday } from '../../stores';
import { useBreakpoint } from '../../theme';

/** Long enough for this step to be on screen, and over before anyone has read it. */
const PRELOAD_AFTER_MS = 100;

export function DetailsScreen({ route }: ScreenProps<'InspectionDetails'>) {
  const draftId = route.params?.draftId;
  const draft = useStepDraft(draftId);
  // Running Step 2's code for the first time would otherwise take nearly half of its opening.
  useEffect(() => {
    const timer = setTimeout(() => void require('./ControlPointsScreen'), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return draftId && !draft ? <ClosedStep draftId={draftId} draft={draft} /> : <DetailsStep draft={draft} />;
}

const DetailsStep = memo(function DetailsStep({ draft }: { draft: Draft | undefined }) {
  const reader = useReader();
  const { t } = reader;
  const scroll = useRef<ScrollView>(null);
  const elsewhere = useSession(({ branches, activeBranch }) =>
    draft && draft.branchId !== activeBranch?.id
      ? branches.find(({ id }) => id === draft.branchId)
      : undefined,
  );
  const isPhone = useBreakpoint() === 'phone';
  const today = useToday();
  const { form, question, position, unanswered, incomplete, goOn, turnAway } = useDetails(draft);
  const { fields, details, master } = form;
  const refused = useLocalInspection(fields.follows?.inspectionId);
  const unfiled = useUnfiledDefects(draft);
  const frame = { step: 'details', draftId: draft?.id, plate: fields.plate } as const;

  if (elsewhere) {
    const action = {
      label: t('inspection.details.switchBranch', { branch: elsewhere.name }),
      onPress: () => void device().session.setBranch(elsewhere.id),
    };
    return (
      <StepScreen {...frame}>
        <EmptyState icon="swap-horizontal" title={t('inspection.details.otherBranch')} action={action} />
      </StepScreen>
    );
  }
  if (!master.ready) {
    const retry = {
      label: t('ui.retry'),
      icon: 'refresh',
      onPress: () => void device().master.refresh(),
    } as const;
    return (
      <StepScreen {...frame}>
        {master.loading ? (
          <LoadingState label={t('inspection.details.loading')} />
        ) : (
          <EmptyState
            icon="cloud-off-outline"
            title={t('inspection.details.noData')}
            message={t('inspection.details.connectOnce')}
            action={retry}
          />
        )}
      </StepScreen>
    );
  }

  const refusals = details.facts
    ? recordFindings(details.facts, today).filter(({ critical }) => critical)
    : [];
  // Under the truck where there are two columns. In one, they would push the driver out of view.
  const openDefects = <OpenDefects defects={fields.defects} />;
  const showEnd = () => scroll.current?.scrollToEnd();
  const next = () => {
    goOn();
    if (
      details.vehicle &&
      details.driver &&
      (unanswered || !details.template || !details.suited || !details.depot)
    )
      showEnd();
  };
  const footer = <DetailsFooter {...form} incomplete={incomplete} onShowQuestions={showEnd} onNext={next} />;
  return (
    <StepScreen {...frame} footer={footer} scrollRef={scroll} onTurnAway={turnAway}>
      {question && <SubjectChangeSheet {...question} />}
      {details.follows && (
        <Callout
          icon="link-variant"
          message={[t(`inspection.followUp.linked.${details.follows.kind}`), refused?.plate]
            .filter(Boolean)
            .join(' · ')}
          testID="follows"
        />
      )}
      <UnfiledDefects unfiled={unfiled} />
      {fields.plate !== '' && <AlreadyAtGate plate={fields.plate} />}
      {refusals.length > 0 && (
        <VerdictBanner
          result="fail"
          detail={refusals.map((finding) => findingTitle(finding, reader)).join('\n')}
        />
      )}
      {draft && refusals.length > 0 && <TurnAwayButton onPress={turnAway} />}
      <Columns min={340} gap="lg">
        <Stack gap="lg">
          <Card>
            <UnitField unit="vehicle" {...form} />
            <UnitField unit="trailer" {...form} />
            <CarrierField {...form} />
          </Card>
          {!isPhone && openDefects}
        </Stack>
        <Stack gap="lg">
          {/* At the top of its column, where no truck's history can push it out of view. */}
          <Card>
            <DriverField {...form} />
          </Card>
          <Card>
            <ProductField {...form} />
            <TemplateField {...form} />
            <UpdateNotice unitTypes={form.details.unitTypes} />
            <DepotField {...form} />
          </Card>
          {isPhone && openDefects}
          <GapFields {...form} />
          <TimeAndPlace startedAt={draft?.startedAt} position={position} />
        </Stack>
      </Columns>
      {draft && refusals.length === 0 && <TurnAwayButton onPress={turnAway} />}
    </StepScreen>
  );
});
