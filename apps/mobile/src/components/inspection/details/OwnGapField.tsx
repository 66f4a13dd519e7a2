import { isUnreadableValue } from '@loadgate/offline';
import { ownFactName, type OwnFact, type OwnValue } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { typedNumberText } from '../../common';
import { OwnValueInput } from '../../own-fields/OwnValueInput';
import type { DetailsProps } from './resolve-details';

const asTyped = (value: OwnValue | null) =>
  typeof value === 'boolean' ? (value ? 'yes' : 'no') : typedNumberText(value);

/** Asks for one of the organisation's own fields. The draft keeps the answer as text. */
export function OwnGapField({
  question,
  fields: { supplied },
  checked,
  onChange,
}: DetailsProps & { question: OwnFact }) {
  const reader = useReader();
  const { field, gap } = question;
  const typed = supplied[gap];
  const fault = field.type === 'number' ? 'blocker.invalidNumber' : 'field.invalid';
  return (
    <OwnValueInput
      field={field}
      label={ownFactName(question, reader)}
      value={field.type === 'yesNo' && typed ? typed === 'yes' : typed}
      error={checked && isUnreadableValue(field, typed) ? reader.t(fault) : undefined}
      onChange={(value) => onChange({ supplied: { ...supplied, [gap]: asTyped(value) } })}
      testID={`gap-${gap}`}
    />
  );
}
