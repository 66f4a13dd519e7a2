import { latinDigits, parseDecimal, type AnyFields } from '@loadgate/shared';
import { useState, type ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField } from '../../common';

interface InputProps<Name> extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> {
  control: Control<AnyFields>;
  name: Name;
}

/** Shows the text as typed for as long as it still means the form's value. */
function useTypedText<Value>(value: Value, parse: (text: string) => Value, show: (value: Value) => string) {
  const [typed, setTyped] = useState<string>();
  return [typed !== undefined && show(parse(typed)) === show(value) ? typed : show(value), setTyped] as const;
}

/** "32,000" kg is 32 tonnes to some and 32 kg to others. */
const mayBeGrouped = (text: string) => /^[1-9]\d{0,2}[.,٫،]\d{3}$/.test(latinDigits(text).trim());

// Only this keypad has a minus on iOS; a browser gets the full keyboard.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export type NumberName =
  'capacityLitres' | 'permittedMassKg' | 'axles' | 'compartments' | 'warningDays' | 'lat' | 'lng';

export function NumberInput({ control, name, ...props }: InputProps<NumberName>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const coordinate = name === 'lat' || name === 'lng';
  const unclear = (text: string) => !coordinate && mayBeGrouped(text);
  const parse = (text: string) =>
    text.trim() === '' ? null : unclear(text) ? NaN : (parseDecimal(text) ?? NaN);
  const [text, setText] = useTypedText(value ?? null, parse, (number) => String(number ?? ''));
  return (
    <TextField
      {...props}
      ref={ref}
      direction="ltr"
      keyboardType={coordinate ? SIGNED_KEYPAD : 'decimal-pad'}
      value={text}
      error={fieldState.error && (unclear(text) ? t('records.form.noGrouping') : fieldState.error.message)}
      onBlur={onBlur}
      onChangeText={(typed) => {
        setText(typed);
        onChange(parse(typed));
      }}
    />
  );
}

const splitAddresses = (text: string) => text.split(/[\s,;]+/).filter(Boolean);

export function EmailsInput({ control, name, ...props }: InputProps<'alertEmails'>) {
  const { t } = useTranslation();
  const {
    field: { ref, value = [], onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [text, setText] = useTypedText(value, splitAddresses, (addresses) => addresses.join('\n'));
  const wrong = error && value.find((_, index) => index in error);
  return (
    <TextField
      {...props}
      ref={ref}
      multiline
      direction="ltr"
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="email-address"
      value={text}
      error={wrong ? t('records.value.labelled', { label: wrong, value: t('field.email') }) : error?.message}
      onBlur={onBlur}
      onChangeText={(typed) => {
        setText(typed);
        onChange(splitAddresses(typed));
      }}
    />
  );
}
