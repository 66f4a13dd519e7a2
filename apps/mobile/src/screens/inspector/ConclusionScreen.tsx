import { SIGNERS, statementOf, strandedDefects, validSignatures, type Signer } from '@loadgate/offline';
import { evaluateInspection, LIMITS, type Blocker, type Check } from '@loadgate/shared';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, Columns, Section, Stack, Text, TextField } from '../../components/common';
import { BlockerList } from '../../components/inspection/conclusion/BlockerList';
import { DraftFindings } from '../../components/inspection/conclusion/DraftFindings';
import { Signatures } from '../../components/inspection/conclusion/Signatures';
import { SkippedCriticalPoints } from '../../components/inspection/conclusion/SkippedCriticalPoints';
import { StrandedDefects } from '../../components/inspection/conclusion/StrandedDefects';
import { UnfiledDefects, useUnfiledDefects } from '../../components/inspection/defects/UnfiledDefects';
import { ClosedStep } from '../../components/inspection/steps/ClosedStep';
import { SettlingRow } from '../../components/inspection/steps/SettlingRow';
import { StepScreen } from '../../components/inspection/steps/StepScreen';
import { hasDetails, useStepDraft, type DetailedDraft } from '../../components/inspection/steps/useStepDraft';
import { truckName } from '../../components/inspection/truck-name';
import { openTurnAway } from '../../components/inspection/turn-away/open-turn-away';
import { TurnAwayButton } from '../../components/inspection/turn-away/TurnAwayButton';
import { VerdictBanner } from '../../components/inspection/VerdictBanner';
import { useAttempt } from '../../components/media/useAttempt';
import { signalRefusal } from '../../device/haptics';
import type { ScreenProps } from '../../navigation/types';
import { device, useToday } from '../../stores';

type Props = ScreenProps<'Conclusion'>;

export function ConclusionScreen({ route, navigation }: Props) {
  const { draftId } = route.params;
  const draft = useStepDraft(draftId);
  // Submit ends the draft, and ClosedStep then leads to the pass or to the refusal.
  return draft && hasDetails(draft) ? (
    <ConclusionStep draft={draft} navigation={navigation} />
  ) : (
    <ClosedStep draftId={draftId} draft={draft} />
  );
}

function ConclusionStep({ draft, navigation }: Pick<Props, 'navigation'> & { draft: DetailedDraft }) {
  const { t } = useTranslation();
  const { id, template, facts, answers, defects, inspectorSig, driverSig } = draft;
  const evaluatedOn = useToday();
  const evaluation = useMemo(
    () => evaluateInspection({ template, facts, answers, defects, inspectorSig, driverSig, evaluatedOn }),
    [template, facts, answers, defects, inspectorSig, driverSig, evaluatedOn],
  );
  const { result, findings, checks } = evaluation;
  const statement = statementOf(draft, evaluation);
  const signatures = validSignatures(draft, statement);
  const mustSignAgain = SIGNERS.filter((signer) => draft[signer] && !signatures[signer]);
  const stranded = useMemo(
    () => strandedDefects({ template, facts, answers, evaluatedOn }),
    [template, facts, answers, evaluatedOn],
  );
  // A pad closes if the verdict changes behind it: nobody signs for what they have not seen.
  const [pad, setPad] = useState<{ signer: Signer; statement: string }>();
  const signing = pad?.statement === statement ? pad.signer : undefined;
  const setSigning = (signer: Signer | undefined) => setPad(signer && { signer, statement });
  if (pad && !signing) setPad(undefined);
  const { busy, error, run } = useAttempt();
  // Submit checks the files and the size too. What it finds holds until the draft changes.
  const [refused, setRefused] = useState<{ draft: DetailedDraft; blockers: Blocker[] }>();
  const blockers =
    refused?.draft === draft
      ? refused.blockers
      : [...evaluation.blockers, ...mustSignAgain.map((reason): Blocker => ({ reason }))];
  const unfiled = useUnfiledDefects(draft);
  const toFinishFirst = result === 'fail' ? 0 : unfiled.filter(({ isOwn }) => isOwn).length;
  const remaining = blockers.length + stranded.length + toFinishFirst;

  useEffect(() => {
    if (result === 'fail') signalRefusal();
  }, [result]);

  const showPoints = (check?: Check) => navigation.popTo('ControlPoints', { draftId: id, point: check?.key });
  const openBlocker = ({ reason, check }: Blocker) =>
    reason === 'inspectorSig' || reason === 'driverSig' ? setSigning(reason) : showPoints(check);
  const submit = () =>
    run(async () => {
      const submitted = await device().outbox.submit(id);
      // Stranded defects have a list of their own.
      const found = submitted.blockers.filter((blocker) => blocker.reason !== 'strandedDefect');
      if (found.length > 0) setRefused({ draft, blockers: found });
    });

  // A truck is never shown as cleared while a point could still fail it.
  const decided =
    result === 'fail' ||
    (stranded.length + toFinishFirst === 0 &&
      checks.every(({ verdict, problems }) => verdict !== null || problems.length === 0));
  const footer = (
    <Stack grow gap="sm">
      {!!error && (
        <Callout
          tone="nok"
          title={t('inspection.conclusion.notSubmitted')}
          message={t('inspection.saveFailed.message')}
          testID="submit-failed"
        />
      )}
      {remaining > 0 && (
        <Text variant="meta" color="muted" align="center">
          {t('inspection.conclusion.remaining', { total: remaining })}
        </Text>
      )}
      <SettlingRow>
        <Button
          grow
          size="glove"
          icon="send"
          tone={result === 'fail' ? 'nok' : 'primary'}
          label={t(
            result === 'fail' ? 'inspection.conclusion.submitRefusal' : 'inspection.conclusion.submit',
          )}
          disabled={remaining > 0}
          loading={busy}
          onPress={submit}
          testID="submit-inspection"
        />
      </SettlingRow>
    </Stack>
  );

  return (
    <StepScreen
      step="conclusion"
      draftId={id}
      plate={draft.plate}
      onBack={() => showPoints()}
      footer={footer}
    >
      <Columns min={340} gap="lg">
        <Stack gap="lg">
          <VerdictBanner result={decided ? result : null} detail={truckName(facts)} />
          {result === 'fail' && blockers.some(({ check }) => check) && (
            <TurnAwayButton onPress={() => openTurnAway(id, 'defect')} />
          )}
          {result !== 'fail' && <UnfiledDefects unfiled={unfiled} />}
          <StrandedDefects draftId={id} defects={stranded} />
          {mustSignAgain.length > 0 && (
            <Callout
              tone="warning"
              title={t('inspection.conclusion.signAgain')}
              message={t('inspection.conclusion.signAgainWhy')}
              testID="sign-again"
            />
          )}
          <BlockerList blockers={blockers} onOpen={openBlocker} />
          <DraftFindings draft={draft} findings={findings} checks={checks} onOpen={showPoints} />
          <SkippedCriticalPoints checks={checks} onOpen={showPoints} />
        </Stack>
        <Stack gap="lg">
          <Card>
            <TextField
              multiline
              optional
              label={t('reportText.comment')}
              value={draft.comment}
              maxLength={LIMITS.longText}
              onChangeText={(comment) => device().drafts.update(id, { comment })}
              testID="inspection-comment"
            />
            <TextField
              optional
              label={t('pass.orderNumber')}
              value={draft.orderNumber ?? ''}
              maxLength={LIMITS.shortText}
              autoCorrect={false}
              onChangeText={(text) => device().drafts.update(id, { orderNumber: text || undefined })}
              testID="order-number"
            />
          </Card>
          <Section title={t('reportText.signatures')}>
            <Card>
              <Signatures
                draft={draft}
                statement={statement}
                result={decided ? result : null}
                signing={signing}
                onSigning={setSigning}
              />
              {!signatures.driverSig && (
                <TurnAwayButton
                  label={t('inspection.conclusion.driverWontSign')}
                  onPress={() => openTurnAway(id, 'driverRefused')}
                />
              )}
            </Card>
          </Section>
        </Stack>
      </Columns>
    </StepScreen>
  );
}
