import { isBlank, LIMITS } from '@loadgate/shared';
import { useState } from 'react';
import { confirm, TextField } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { PointSwitch } from '../templates/form/PointInputs';
import type { AnswerInputProps, PointView } from './point-view';

function TextAnswer({ check, given, title }: AnswerInputProps<'text'>) {
  const { reader, change, answer, leave, typeIn } = useChecklistTools();
  const { t } = reader;
  const { multiline } = check.point;
  // "na" is also how "name" begins.
  const [typing, setTyping] = useState(false);
  const text = check.verdict === 'na' && !typing ? '' : String(given.value ?? '');

  const markNotApplicable = async () => {
    const question = {
      title: t('checklist.replaceText'),
      confirmLabel: t('checklist.replace'),
      destructive: true,
    };
    if (!isBlank(text) && !(await confirm(question))) return;
    setTyping(false);
    answer(check, 'na');
  };

  return (
    <OrNotApplicable check={check} onPress={markNotApplicable}>
      <TextField
        hideLabel
        size="glove"
        label={title}
        value={text}
        multiline={multiline}
        maxLength={LIMITS.longText}
        returnKeyType={multiline ? undefined : 'done'}
        onFocus={() => typeIn(check)}
        onChangeText={(value) => {
          setTyping(true);
          change(check, { value });
        }}
        onSubmitEditing={multiline ? undefined : () => leave(check)}
        testID="answer-input"
      />
    </OrNotApplicable>
  );
}

export const textView: PointView<'text'> = {
  icon: 'text',
  Input: TextAnswer,
  Feedback: AnswerFeedback,
  answeredByVerdict: false,
  Settings: () => <PointSwitch field="multiline" />,
  ReportDetail: null,
};
