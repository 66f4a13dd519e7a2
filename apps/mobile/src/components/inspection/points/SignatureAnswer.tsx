import { LIMITS } from '@loadgate/shared';
import { Stack, TextField } from '../../common';
import { useChecklistTools, useInspectionMedia } from '../checklist/checklist-context';
import { SignatureBox } from '../SignatureBox';
import type { AnswerInputProps } from './answer-input';
import { OrNotApplicable } from './OrNotApplicable';

export function SignatureAnswer({ check, given, title }: AnswerInputProps) {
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
