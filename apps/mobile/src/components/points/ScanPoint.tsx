import { codeFaultTexts, exampleCode, fitOf, isolateLeftToRight, LIMITS } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text, TextField } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { useItemField, useItemProblem } from '../templates/form/ItemForm';
import { PointSwitch, PointText } from '../templates/form/PointInputs';
import type { AnswerInputProps, CheckOfType, PointView } from './point-view';
import { ReportWorking } from './Working';

function ScanAnswer({ check, given }: AnswerInputProps<'scan'>) {
  const { reader, change, begin, leave, typeIn } = useChecklistTools();
  const { t } = reader;
  const { pattern } = check.point;
  // The beginning of a good code is judged only when the field is left, or every seal would be NOK while it is typed.
  const [begun, setBegun] = useState<string>();
  const stored = given.value === 'na' ? '' : String(given.value ?? '');

  function type(typed: string) {
    const text = typed === 'na' ? 'NA' : typed;
    const isUnfinished = !!pattern && text !== '' && fitOf(text, pattern) === 'unfinished';
    setBegun(isUnfinished ? text : undefined);
    change(check, { value: isUnfinished ? null : text });
  }
  function finish() {
    if (begun !== undefined && given.value === null) change(check, { value: begun });
    setBegun(undefined);
  }

  return (
    <Stack gap="sm">
      <OrNotApplicable check={check}>
        <Button
          size="glove"
          icon="barcode-scan"
          variant={stored ? 'tint' : 'solid'}
          label={t(stored ? 'scan.again' : 'scan.open')}
          onPress={() => begin({ kind: 'scan', check })}
          testID="answer-scan"
        />
      </OrNotApplicable>
      <TextField
        size="glove"
        label={t('scan.orType')}
        value={given.value === null ? (begun ?? '') : stored}
        maxLength={LIMITS.shortText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={() => typeIn(check)}
        onChangeText={type}
        onBlur={finish}
        onSubmitEditing={() => {
          finish();
          leave(check);
        }}
        testID="answer-input"
      />
    </Stack>
  );
}

function ScanFeedback({ check }: { check: CheckOfType<'scan'> }) {
  const asRead = codeFaultTexts(check, useChecklistTools().reader).join(' · ');
  return <AnswerFeedback check={check} asRead={asRead} icon="barcode" />;
}

function ScanSettings() {
  const { t } = useTranslation();
  const [pattern] = useItemField('pattern');
  const error = useItemProblem('emptyPattern', 'patternIsExpression');
  return (
    <>
      <PointText field="pattern" hint={t('templates.hint.pattern')} error={error} />
      {!!pattern && !error && (
        <Text variant="label" testID="pattern-example">
          {t('scan.accepts', { example: isolateLeftToRight(exampleCode(pattern)) })}
        </Text>
      )}
      <PointSwitch field="codeMayRepeat" hint={t('templates.hint.codeMayRepeat')} />
    </>
  );
}

export const scanView: PointView<'scan'> = {
  icon: 'barcode-scan',
  Input: ScanAnswer,
  Feedback: ScanFeedback,
  answeredByVerdict: false,
  Settings: ScanSettings,
  ReportDetail: ReportWorking,
};
