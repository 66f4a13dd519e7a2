import type { Point } from '@loadgate/shared';
import { useState } from 'react';
import { Platform } from 'react-native';
import { NumberField } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import type { AnswerInputProps } from './answer-input';
import { OrNotApplicable } from './OrNotApplicable';

/** A browser's only keypad with a minus is the whole keyboard, so it shows only where the minimum is negative. */
const offersMinus = ({ min }: Point) => (min == null ? Platform.OS !== 'web' : min < 0);

/** Judged on every keystroke. */
export function NumberAnswer({ check, given: { value }, title }: AnswerInputProps) {
  const { change, answer, leave, typeIn } = useChecklistTools();
  // Typed letters stay in view, even those that spell "na".
  const [typing, setTyping] = useState(false);
  const markNotApplicable = () => {
    setTyping(false);
    answer(check, 'na');
  };
  return (
    <OrNotApplicable check={check} onPress={markNotApplicable}>
      <NumberField
        hideLabel
        size="glove"
        label={title}
        value={(value === 'na' && !typing) || Array.isArray(value) ? null : value}
        suffix={check.point.unit}
        keypad={offersMinus(check.point) ? 'signed' : 'decimal'}
        returnKeyType="done"
        onFocus={() => typeIn(check)}
        onChange={(typed) => {
          setTyping(true);
          change(check, { value: typed });
        }}
        // The two readings of a number stay in view until one is tapped.
        onSubmitEditing={() => !check.problems.includes('ambiguousNumber') && leave(check)}
        testID="answer-input"
      />
    </OrNotApplicable>
  );
}
