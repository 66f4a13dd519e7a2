import { fieldErrorMap, parseDecimal } from '@loadgate/shared';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { TextField } from '../../common';

interface NumberInputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Called only with what `schema` accepts; a blank gives undefined. */
  onChange: (value: number | undefined) => void;
  schema: z.ZodType;
}

const textOf = (value: number | null | undefined) => String(value ?? '');

const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2},\d{3}$/;

// iOS has no minus sign on its decimal pad.
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberInput({ value, onChange, schema, error, ...field }: NumberInputProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{
    text: string;
    of: typeof value;
    start: typeof value;
    fault?: string;
  }>();
  // What was typed stands until the value is changed from elsewhere.
  const shown = typed && (typed.of ?? null) === (value ?? null) ? typed : undefined;

  function change(text: string) {
    const number = text.trim() === '' ? undefined : parseDecimal(text);
    const fault =
      number === null
        ? t('blocker.invalidNumber')
        : THOUSANDS_OR_DECIMALS.test(text.trim())
          ? t('templates.ambiguousNumber')
          : schema.safeParse(number, { error: fieldErrorMap(t) }).error?.issues[0]?.message;
    // On the way to "1,2,3" the draft took 1.2. A fault puts back what it held before the typing began.
    const start = shown ? shown.start : value;
    const taken = (fault ? start : number) ?? undefined;
    setTyped({ text, fault, start, of: taken });
    if (taken !== (value ?? undefined)) onChange(taken);
  }

  return (
    <TextField
      {...field}
      keyboardType={KEYBOARD}
      direction="ltr"
      maxLength={20}
      value={shown?.text ?? textOf(value)}
      error={shown?.fault ?? error}
      onChangeText={change}
      onBlur={() => shown && !shown.fault && setTyped(undefined)}
    />
  );
}
