import { memo, useMemo, type ComponentProps } from 'react';
import { useChecklist } from '../../components/inspection/checklist/useChecklist';
import { ControlPoints } from '../../components/inspection/ControlPoints';
import { ClosedStep } from '../../components/inspection/steps/ClosedStep';
import { StepScreen } from '../../components/inspection/steps/StepScreen';
import { useDraftMedia } from '../../components/inspection/steps/useDraftMedia';
import { usePosition } from '../../components/inspection/steps/usePosition';
import { useSaveAnswers } from '../../components/inspection/steps/useSaveAnswers';
import { hasDetails, useStepDraft, type DetailedDraft } from '../../components/inspection/steps/useStepDraft';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../stores';

type Props = ScreenProps<'ControlPoints'>;

export function ControlPointsScreen(props: Props) {
  const { draftId } = props.route.params;
  const draft = useStepDraft(draftId);
  return draft && hasDetails(draft) ? (
    <OpenDraft key={draftId} {...props} draft={draft} />
  ) : (
    <ClosedStep draftId={draftId} draft={draft} />
  );
}

/** The draft changes with every tap. Only what seldom changes is passed on, so that a tap renders only its card. */
function OpenDraft({ draft, ...screen }: Props & { draft: DetailedDraft }) {
  const { id, template, facts, sheets, answers, defects } = draft;
  const checklist = useChecklist({
    template,
    facts,
    defects,
    evaluatedOn: useToday(),
    defaultAnswers: answers,
  });
  useSaveAnswers(id, checklist.form);
  const media = useDraftMedia(draft);
  usePosition(draft, { ask: false });
  return (
    <PointsStep {...screen} plate={facts.vehicle.plate} checklist={checklist} sheets={sheets} media={media} />
  );
}

type PointsStepProps = Props & { plate: string } & Pick<
    ComponentProps<typeof ControlPoints>,
    'checklist' | 'sheets' | 'media'
  >;

const PointsStep = memo(function PointsStep({
  route: { params },
  navigation,
  plate,
  ...points
}: PointsStepProps) {
  const { draftId } = params;
  const focus = useMemo(() => (params.point ? { key: params.point } : undefined), [params]);
  // No sync banner here: coming and going with the signal, it would push the cards about.
  return (
    <StepScreen
      step="points"
      draftId={draftId}
      plate={plate}
      scroll={false}
      width="full"
      banner={false}
      onBack={() => navigation.popTo('InspectionDetails', { draftId })}
    >
      <ControlPoints
        {...points}
        focus={focus}
        onFinish={() => navigation.navigate('Conclusion', { draftId })}
      />
    </StepScreen>
  );
});
