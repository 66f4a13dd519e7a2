import { DateField } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import type { AnswerInputProps } from './answer-input';
import { OrNotApplicable } from './OrNotApplicable';

export function DateAnswer({ check, given, title }: AnswerInputProps) {
  const { change } = useChecklistTools();
  return (
    <OrNotApplicable check={check}>
      <DateField
        hideLabel
        size="glove"
        label={title}
        precision={check.point.monthOnly ? 'month' : 'day'}
        value={typeof given.value === 'string' && given.value !== 'na' ? given.value : null}
        onChange={(value) => change(check, { value })}
        testID="answer-input"
      />
    </OrNotApplicable>
  );
}
