import { languageSettings } from '@loadgate/shared';
import { Columns } from './Columns';
import { Field, type FieldProps } from './Field';
import { languageOptions } from './languages';
import { Stack } from './Layout';
import { Text } from './Text';
import { TextField } from './TextField';

type Translations = Partial<Record<string, string>>;

export interface LocalizedTextFieldProps extends FieldProps {
  value: Translations | undefined;
  onChange: (value: Record<string, string>) => void;
  /** The languages to show; all by default. */
  languages?: readonly string[];
  multiline?: boolean;
  lines?: number;
  maxLength?: number;
  autoFocus?: boolean;
  onBlur?: () => void;
}

/** One input a language, side by side where there is room. Each gets `<testID>-<language>`. */
export function LocalizedTextField(props: LocalizedTextFieldProps) {
  const { value = {}, onChange, languages, multiline, lines, maxLength, autoFocus, onBlur, ...field } = props;
  const shown = languageOptions.filter((option) => !languages || languages.includes(option.value));
  const change = (language: string, text: string) =>
    onChange(
      Object.fromEntries(
        Object.entries({ ...value, [language]: text }).flatMap(([key, kept]) => (kept ? [[key, kept]] : [])),
      ),
    );
  return (
    <Field {...field}>
      <Columns min={multiline ? 280 : 200} gap="sm">
        {shown.map(({ value: language, label }, index) => (
          <Stack key={language} gap="none">
            <Text variant="meta" color="muted" aria-hidden>
              {label}
            </Text>
            <TextField
              {...{ multiline, lines, maxLength, onBlur }}
              hideLabel
              label={`${field.label} (${label})`}
              autoFocus={autoFocus && index === 0}
              direction={languageSettings(language).direction}
              disabled={field.disabled}
              value={value[language] ?? ''}
              onChangeText={(text) => change(language, text)}
              testID={field.testID && `${field.testID}-${language}`}
            />
          </Stack>
        ))}
      </Columns>
    </Field>
  );
}
