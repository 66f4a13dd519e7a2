import { capacitiesText, isBlank, parseDecimal, splitCapacities, type AnyFields } from '@loadgate/shared';
import { useState, type ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { TextField } from '../../common';

interface CapacitiesInputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> {
  control: Control<AnyFields>;
}

/** The litres, null for a blank, or the text itself where it is unreadable, which blocks Save. */
function read(text: string): number[] | string | null {
  if (isBlank(text)) return null;
  const litres = splitCapacities(text).map((part) => parseDecimal(part.replace(/ ?l$/i, '')));
  return litres.every((amount) => amount !== null) ? litres : text;
}

const textOf = (held: ReturnType<typeof read> | undefined) =>
  Array.isArray(held) ? capacitiesText(held) : (held ?? '');

/** The capacities of all compartments on one line, with their count and total as they were understood. */
export function CapacitiesInput({ control, hint, ...props }: CapacitiesInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'compartmentLitres' });
  const [typed, setTyped] = useState('');
  const stored = textOf(value);
  const litres = Array.isArray(value) ? value : undefined;
  const total = format.number(litres?.reduce((sum, amount) => sum + amount, 0) ?? 0);
  return (
    <TextField
      {...props}
      ref={ref}
      direction="ltr"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      // What was typed stays as it was typed until the list is changed from elsewhere.
      value={textOf(read(typed)) === stored ? typed : stored}
      hint={litres ? t('records.value.capacitiesTotal', { number: litres.length, litres: total }) : hint}
      error={error && ((litres && error.message) || t('field.capacities'))}
      onBlur={onBlur}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
