import { LIMITS, signatureIdOf } from '@loadgate/shared';
import { Stack, TextField } from '../common';
import { useChecklistTools, useInspectionMedia } from '../inspection/checklist/checklist-context';
import { SignatureBox } from '../inspection/SignatureBox';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { ReportSignature } from '../report/ReportSignature';
import { PointSwitch } from '../templates/form/PointInputs';
import type { AnswerInputProps, PointView, ReportDetailProps } from './point-view';

function SignatureAnswer({ check, given, title }: AnswerInputProps<'signature'>) {
  const { reader, change, begin, typeIn } = useChecklistTools();
  const { files } = useInspectionMedia();
  const signature = check.verdict === 'ok' ? files[String(given.value)] : undefined;
  return (
    <Stack gap="sm">
      <OrNotApplicable check={check}>
        <SignatureBox
          label={title}
          source={signature?.original}
          onPress={() => begin({ kind: 'sign', check })}
          testID="answer-sign"
        />
      </OrNotApplicable>
      {check.verdict !== 'na' && (
        <TextField
          label={reader.t('checklist.signerName')}
          optional={!check.point.signerNameRequired}
          value={given.signerName ?? ''}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.shortText}
          onFocus={() => typeIn(check)}
          onChangeText={(signerName) => change(check, { signerName })}
          testID="signer-name"
        />
      )}
    </Stack>
  );
}

function SignatureOnReport({ check, label, shown }: ReportDetailProps<'signature'>) {
  const id = signatureIdOf(check);
  return id ? <ReportSignature id={id} label={label} shown={shown} /> : null;
}

export const signatureView: PointView<'signature'> = {
  icon: 'draw',
  Input: SignatureAnswer,
  Feedback: AnswerFeedback,
  answeredByVerdict: false,
  Settings: () => <PointSwitch field="signerNameRequired" />,
  startingSettings: ({ signerNameRequired = true }) => ({ signerNameRequired }),
  ReportDetail: SignatureOnReport,
};
