import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space, target, useTheme } from '../../theme';
import type { CalendarFieldProps } from './calendar-field';
import { Field, useInputBox } from './Field';

export function DayField({ value, onChange, ...field }: CalendarFieldProps) {
  const { colors, dark } = useTheme();
  const format = useFormat();
  const [focused, setFocused] = useState(false);
  // While a year is being typed the browser reports 0002, 0020, 0202: those stay in the input and count as no date.
  const [partial, setPartial] = useState('');
  const box = useInputBox(field, focused);
  return (
    // The browser orders day and month by its own locale, so the date is also spelled out.
    <Field {...field} hint={[value && format.day(value), field.hint].filter(Boolean).join(' · ')}>
      <View style={box}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={field.label}
          aria-invalid={!!field.error}
          data-testid={field.testID}
          disabled={field.disabled}
          value={value || partial}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setPartial('');
          }}
          onChange={({ target: { value: typed } }) => {
            const whole = typed.length === 10 && typed >= '1000';
            setPartial(whole ? '' : typed);
            onChange(whole ? typed : null);
          }}
          style={{
            ...inputStyle,
            color: value ? colors.text : colors.muted,
            colorScheme: dark ? 'dark' : 'light',
          }}
        />
      </View>
    </Field>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: target.control - 2,
  padding: 0,
  paddingInlineEnd: space.md,
  border: 0,
  outline: 0,
  background: 'none',
  font: '16px system-ui, sans-serif',
};
