import { isBlank, isolateLeftToRight, numberReadings, unambiguousText } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { TextField, type TextFieldProps } from './TextField';

/** A number, null for a blank, or the text itself where it is unreadable. No number schema accepts that text. */
export type TypedNumber = number | string | null;

/** For a form that stores text. The field reads it back as the same value. */
export const typedNumberText = (value: TypedNumber | undefined) =>
  typeof value === 'number' ? unambiguousText(value) : (value ?? '');

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: TypedNumber | undefined;
  onChange: (value: TypedNumber) => void;
  keypad?: keyof typeof KEYPADS;
  /** For what never reaches a thousand, such as degrees: `49.476` is then a decimal, with no question. */
  noThousands?: boolean;
}

const KEYPADS = {
  whole: 'number-pad',
  decimal: 'decimal-pad',
  // The decimal pad has no minus sign. In a browser, `numeric` has no decimal mark.
  signed: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  } as const),
} as const;

const LONGEST_TEXT = 40;

/** The one field for numbers. Where a text reads two ways, it offers both and takes neither until one is tapped. */
export function NumberField({
  value,
  onChange,
  keypad = 'decimal',
  noThousands,
  ...field
}: NumberFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();

  const readingsOf = (text: string) => numberReadings(text).slice(0, noThousands ? 1 : undefined);
  function read(text: string): TypedNumber {
    const [reading, other] = readingsOf(text);
    if (reading !== undefined && other === undefined) return reading;
    return isBlank(text) ? null : text;
  }
  function change(text: string) {
    setTyped(text);
    onChange(read(text));
  }

  const stored = noThousands ? String(value ?? '') : typedNumberText(value);
  // What was typed stays as it was typed until the value is changed from elsewhere.
  const text = typed !== undefined && read(typed) === read(stored) ? typed : stored;
  const readings = readingsOf(text);
  const ambiguous = readings.length > 1;
  const unreadable = typeof read(text) === 'string';

  return (
    <Stack gap="sm">
      <TextField
        direction="ltr"
        keyboardType={KEYPADS[keypad]}
        autoCorrect={false}
        maxLength={LONGEST_TEXT}
        {...field}
        value={text}
        error={unreadable ? t(ambiguous ? 'ui.whichNumber' : 'blocker.invalidNumber') : field.error}
        onChangeText={change}
      />
      {ambiguous && (
        <Row wrap>
          {readings.map(unambiguousText).map((reading) => (
            <Button
              key={reading}
              variant="tint"
              size={field.size}
              label={[isolateLeftToRight(reading), field.suffix].filter(Boolean).join(' ')}
              onPress={() => change(reading)}
              testID={`reading-${reading}`}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
