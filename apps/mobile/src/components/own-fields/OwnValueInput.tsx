import { LIMITS, localize, type OwnFieldFact, type OwnValue } from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { DateField, NumberField, SelectField, TextField } from '../common';

interface OwnValueInputProps {
  field: OwnFieldFact;
  label: string;
  /** A number or date that cannot be read is held as text, so that it blocks the save. */
  value: OwnValue | null | undefined;
  onChange: (value: OwnValue | null) => void;
  error?: string;
  testID: string;
}

/** The control for one of the organisation's own fields. Each can be left unknown, a yes or no too. */
export function OwnValueInput({ field, value, onChange, ...rest }: OwnValueInputProps) {
  const { t, languages } = useReader();
  const shared = { ...rest, optional: true };
  const text = typeof value === 'string' ? value : undefined;
  const onClear = () => onChange(null);

  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...shared}
          maxLength={LIMITS.shortText}
          value={text ?? ''}
          onChangeText={(typed) => onChange(typed.trimStart() || null)}
        />
      );
    case 'number':
      return (
        <NumberField
          {...shared}
          keypad="signed"
          suffix={field.unit || undefined}
          value={typeof value === 'number' ? value : text}
          onChange={onChange}
        />
      );
    case 'date':
      return <DateField {...shared} value={text} onChange={onChange} />;
    case 'choice': {
      const options = field.choices.map((choice) => ({
        ...choice,
        label: localize(choice.label, languages),
      }));
      return (
        <SelectField
          {...shared}
          options={options}
          value={text || null}
          onChange={(chosen) => onChange(chosen)}
          onClear={onClear}
        />
      );
    }
    case 'yesNo':
      return (
        <SelectField
          {...shared}
          options={(['yes', 'no'] as const).map((word) => ({
            value: word,
            label: t(`records.value.${word}`),
          }))}
          value={typeof value === 'boolean' ? (value ? 'yes' : 'no') : null}
          onChange={(word) => onChange(word === 'yes')}
          onClear={onClear}
        />
      );
  }
}
