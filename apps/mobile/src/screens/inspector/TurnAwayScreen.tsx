import { asTurnedAway, statementOf, validSignatures, type Draft, type Signer } from '@loadgate/offline';
import {
  evaluateInspection,
  isBlank,
  isTurnedAway,
  isUnchecked,
  type Blocker,
  type Check,
} from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { Button, Callout, Card, Columns, Screen, Stack, Text } from '../../components/common';
import { BlockerList } from '../../components/inspection/conclusion/BlockerList';
import { DraftFindings } from '../../components/inspection/conclusion/DraftFindings';
import { Signatures } from '../../components/inspection/conclusion/Signatures';
import { ClosedStep } from '../../components/inspection/steps/ClosedStep';
import { SettlingRow } from '../../components/inspection/steps/SettlingRow';
import { useStepDraft } from '../../components/inspection/steps/useStepDraft';
import { truckName } from '../../components/inspection/truck-name';
import { ReasonFields } from '../../components/inspection/turn-away/ReasonFields';
import { VerdictBanner } from '../../components/inspection/VerdictBanner';
import { useAttempt } from '../../components/media/useAttempt';
import { useReader } from '../../hooks/useReader';
import type { ScreenProps } from '../../navigation/types';
import { device, useMasterData, useToday } from '../../stores';

type Props = ScreenProps<'TurnAway'>;

/** Ends an inspection that cannot be completed with "Do not load". Going back leaves the draft as it was. */
export function TurnAwayScreen({ route, navigation }: Props) {
  const { draftId } = route.params;
  const draft = useStepDraft(draftId);
  const [records, evaluatedOn, reader] = [useMasterData(), useToday(), useReader()];
  const turnedAway = useMemo(
    () => draft && asTurnedAway(draft, { records, evaluatedOn, reader }),
    [draft, records, evaluatedOn, reader],
  );
  return draft && turnedAway ? (
    <TurnAwayForm {...turnedAway} draft={draft} navigation={navigation} />
  ) : (
    <ClosedStep draftId={draftId} draft={draft} />
  );
}

type FormProps = Pick<Props, 'navigation'> & NonNullable<ReturnType<typeof asTurnedAway>> & { draft: Draft };

function TurnAwayForm({ draft, filed, notes, navigation }: FormProps) {
  const { t } = useReader();
  const evaluatedOn = useToday();
  const evaluation = useMemo(() => evaluateInspection({ ...filed, evaluatedOn }), [filed, evaluatedOn]);
  const statement = statementOf(filed, evaluation);
  const isSigned = validSignatures(filed, statement).inspectorSig !== null;
  // A pad closes if the findings change behind it: nobody signs for what they have not seen.
  const [padFor, setPadFor] = useState<string>();
  const setSigning = (signer: Signer | undefined) => setPadFor(signer && statement);
  const { busy, error, run } = useAttempt();
  const [refused, setRefused] = useState<{ draft: Draft; blockers: Blocker[] }>();

  const { reason, note = '' } = draft.turningAway ?? {};
  const noteLacks = reason === 'other' && isBlank(note) && t('turnAway.noteRequired');
  const reasonLacks = reason ? noteLacks : t('turnAway.chooseReason');
  const blockers: Blocker[] =
    refused?.draft === draft
      ? refused.blockers
      : evaluation.blockers.filter((lack) => lack.reason !== 'inspectorSig');
  const lacks = reasonLacks || (!isSigned && t('blocker.inspectorSig'));
  const unchecked = evaluation.checks.filter(isUnchecked).length;

  const showPoints = (check?: Check) =>
    navigation.popTo('ControlPoints', { draftId: draft.id, point: check?.key });
  const turnAway = () =>
    run(async () => {
      const submitted = await device().turnAway(draft.id);
      const found = submitted.blockers.filter((blocker) => blocker.reason !== 'strandedDefect');
      if (found.length > 0) setRefused({ draft, blockers: found });
    });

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
      {(lacks || blockers.length > 0) && (
        <Text variant="meta" color="muted" align="center" testID="turn-away-lacks">
          {lacks || t('inspection.conclusion.remaining', { total: blockers.length })}
        </Text>
      )}
      <SettlingRow>
        <Button
          grow
          size="glove"
          tone="nok"
          icon="truck-remove-outline"
          label={t('turnAway.action')}
          disabled={!!lacks || blockers.length > 0}
          loading={busy}
          onPress={turnAway}
          testID="confirm-turn-away"
        />
      </SettlingRow>
    </Stack>
  );

  return (
    <Screen title={t('turnAway.action')} width="list" footer={footer} testID="turn-away-screen">
      <Columns min={340} gap="lg">
        <Stack gap="lg">
          <VerdictBanner result="fail" detail={truckName(filed.facts)} />
          <Text color="muted">{t('turnAway.effect')}</Text>
          <ReasonFields draft={draft} />
        </Stack>
        <Stack gap="lg">
          <BlockerList
            blockers={blockers}
            onOpen={(blocker) =>
              blocker.reason === 'inspectorSig' ? setSigning(blocker.reason) : showPoints(blocker.check)
            }
          />
          <DraftFindings
            draft={filed}
            findings={evaluation.findings.filter((finding) => !isTurnedAway(finding))}
            checks={evaluation.checks}
            onOpen={showPoints}
          />
          {notes.length > 0 && (
            <Callout
              tone="warning"
              title={t('turnAway.unfinished')}
              message={notes.join('\n')}
              testID="unfinished"
            />
          )}
          {unchecked > 0 && (
            <Callout
              tone="neutral"
              message={t('turnAway.uncheckedTotal', { total: unchecked })}
              testID="unchecked"
            />
          )}
          {reason && (
            <Card>
              <Signatures
                inspectorOnly
                draft={filed}
                result="fail"
                statement={statement}
                signing={padFor === statement ? 'inspectorSig' : undefined}
                onSigning={setSigning}
              />
            </Card>
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}
