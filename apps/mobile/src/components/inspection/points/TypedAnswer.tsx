import { isBlank, LIMITS, type Point } from '@loadgate/shared';
import { useState } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { confirm, TextField } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import type { AnswerInputProps } from './answer-input';
import { OrNotApplicable } from './OrNotApplicable';

function keypadFor({ type, min }: Point): KeyboardTypeOptions {
  if (type !== 'number') return 'default';
  if (min != null && min >= 0) return 'decimal-pad';
  // The decimal pad has no minus sign. In a browser, `numeric` has no decimal mark.
  return Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: min == null ? 'decimal-pad' : 'default',
  });
}

/** A number or a text. It is kept as typed, and judged on every keystroke. */
export function TypedAnswer({ check, given, title }: AnswerInputProps) {
  const { reader, change, answer, leave, typeIn } = useChecklistTools();
  const { t } = reader;
  const { point } = check;
  // "na" is also how "name" begins.
  const [typing, setTyping] = useState(false);
  const text = check.verdict === 'na' && !typing ? '' : String(given.value ?? '');
  const isNumber = point.type === 'number';
  const multiline = !isNumber && point.multiline;

  const markNotApplicable = async () => {
    const question = {
      title: t('checklist.replaceText'),
      confirmLabel: t('checklist.replace'),
      destructive: true,
    };
    if (!isNumber && !isBlank(text) && !(await confirm(question))) return;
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
        suffix={isNumber ? point.unit : undefined}
        keyboardType={keypadFor(point)}
        autoCorrect={!isNumber}
        multiline={multiline}
        maxLength={isNumber ? LIMITS.shortText : LIMITS.longText}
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
