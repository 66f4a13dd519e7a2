import type { AnyFields, RecordField } from '@loadgate/shared';
import { useState, type ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../common';

interface EmailsInputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> {
  control: Control<AnyFields>;
  name: RecordField;
}

const splitAddresses = (text: string) => text.split(/[\s,;]+/).filter(Boolean);

export function EmailsInput({ control, name, ...props }: EmailsInputProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value: held, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const value = Array.isArray(held) ? held.map(String) : [];
  const [text, setText] = useState('');
  const stored = value.join('\n');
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
      // What was typed stays as it was typed until the addresses are changed from elsewhere.
      value={splitAddresses(text).join('\n') === stored ? text : stored}
      error={wrong ? t('records.value.labelled', { label: wrong, value: t('field.email') }) : error?.message}
      onBlur={onBlur}
      onChangeText={(typed) => {
        setText(typed);
        onChange(splitAddresses(typed));
      }}
    />
  );
}
