import { UNREADABLE_DATE } from '@loadgate/shared';
import { useLayoutEffect, useRef, useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space, target, useTheme } from '../../theme';
import type { CalendarFieldProps } from './calendar-field';
import { Field, useInputBox } from './Field';
import { IconButton } from './IconButton';

// The browser takes a year typed as 28 for the year 0028.
const FIRST_DAY = '1900-01-01';

/** The browser gives no value for a half-typed date or for 31 June, and tells them from a blank only by `validity`. */
function dayIn({ value, validity }: HTMLInputElement): string | null {
  return validity.valid ? value || null : UNREADABLE_DATE;
}

export function DayField({ value, onChange, ...field }: CalendarFieldProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const [focused, setFocused] = useState(false);
  const input = useRef<HTMLInputElement>(null);
  const day = value || null;
  const unreadable = day === UNREADABLE_DATE;

  // The input keeps its own text, since no `value` can stand for a half-typed date.
  useLayoutEffect(() => {
    if (input.current && !unreadable && dayIn(input.current) !== day) input.current.value = day ?? '';
  }, [day, unreadable]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>) {
    if (dayIn(currentTarget) !== day) onChange(dayIn(currentTarget));
  }

  // Every date is unreadable while it is being typed, which is no mistake yet.
  const error = unreadable && focused ? undefined : field.error;
  // The browser orders day and month by its own locale, so the date is also spelled out.
  const hint = unreadable ? field.error : [day && format.day(day), field.hint].filter(Boolean).join(' · ');
  const box = useInputBox({ ...field, error }, focused);
  return (
    <Field {...field} error={error} hint={hint}>
      <View style={box}>
        <input
          ref={input}
          type="date"
          min={FIRST_DAY}
          max="9999-12-31"
          aria-label={field.label}
          aria-invalid={!!error}
          data-testid={field.testID}
          disabled={field.disabled}
          onChange={report}
          // No change event tells of the first digits typed, or the last ones deleted.
          onKeyUp={report}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            report(event);
          }}
          style={{
            ...inputStyle,
            color: day ? colors.text : colors.muted,
            colorScheme: dark ? 'dark' : 'light',
          }}
        />
        {unreadable && !focused && (
          <IconButton
            icon="close"
            label={t('ui.clearField', { field: field.label })}
            onPress={() => onChange(null)}
            testID={field.testID && `${field.testID}-clear`}
          />
        )}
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
