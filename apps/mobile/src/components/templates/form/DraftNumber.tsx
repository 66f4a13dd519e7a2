import { fieldErrorMap, parseDecimal } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { NumberField, typedNumberText, type NumberFieldProps, type TypedNumber } from '../../common';

interface DraftEntry {
  value?: number;
  /** What was typed, where `schema` refuses it. */
  unreadable?: string;
}

interface DraftNumberProps extends Omit<NumberFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  unreadable: string | undefined;
  schema: z.ZodType<number | null | undefined>;
  onChange: (entry: DraftEntry) => void;
}

/** A number of a template. What cannot be used goes into the draft as text, where the publishing checks find it. */
export function DraftNumber({ value, unreadable, schema, onChange, ...field }: DraftNumberProps) {
  const { t } = useTranslation();

  function change(typed: TypedNumber) {
    const { success, data } = schema.safeParse(typed ?? undefined);
    if (success) return onChange({ value: data ?? undefined });
    onChange({ unreadable: typedNumberText(typed) });
  }

  const invalid =
    unreadable === undefined
      ? undefined
      : schema.safeParse(parseDecimal(unreadable), { error: fieldErrorMap(t) }).error;
  return (
    <NumberField
      {...field}
      value={unreadable ?? value}
      error={invalid?.issues[0]?.message}
      onChange={change}
    />
  );
}
