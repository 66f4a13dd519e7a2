import { isRightToLeft, languageName, type LocalizedText, SHEET_LIMITS } from '@loadgate/shared';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';

import { Columns, Field, IconButton, Row, Stack, Text, TextField, type IconName } from '../../common';
import { applyFormat, type Format, type Selection } from './apply-format';

const FORMATS: { format: Format; icon: IconName }[] = [
  { format: 'heading', icon: 'format-header-pound' },
  { format: 'bold', icon: 'format-bold' },
  { format: 'bullets', icon: 'format-list-bulleted' },
  { format: 'numbers', icon: 'format-list-numbered' },
];

interface BodyFieldProps {
  value: LocalizedText;
  onChange: (value: LocalizedText) => void;
  languages: readonly string[];
}

export function BodyField({ value, onChange, languages }: BodyFieldProps) {
  const { t } = useTranslation();
  return (
    <Field optional label={t('sheets.parts.body')} hint={t('sheets.editor.bodyHint')}>
      <Columns min={280} gap="sm">
        {languages.map((language) => (
          <BodyInput
            key={language}
            language={language}
            text={value[language] ?? ''}
            onChange={(text) => onChange({ ...value, [language]: text })}
          />
        ))}
      </Columns>
    </Field>
  );
}

function BodyInput({
  language,
  text,
  onChange,
}: {
  language: string;
  text: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const reported = useRef<Selection>({ start: 0, end: 0 });

  const apply = (format: Format) => {
    const element: unknown = input.current;
    // A browser does not report every move of a bare cursor.
    const selection =
      Platform.OS === 'web' && element instanceof HTMLTextAreaElement
        ? { start: element.selectionStart, end: element.selectionEnd }
        : reported.current;
    onChange(applyFormat(text, selection, format));
    input.current?.focus();
  };

  return (
    <Stack gap="none">
      <Row gap="none">
        <Stack grow>
          <Text variant="meta" color="muted" aria-hidden>
            {languageName(language)}
          </Text>
        </Stack>
        {FORMATS.map(({ format, icon }) => (
          <IconButton
            key={format}
            icon={icon}
            label={t(`sheets.editor.formats.${format}`)}
            onPress={() => apply(format)}
            testID={`format-${format}-${language}`}
          />
        ))}
      </Row>
      <TextField
        ref={input}
        hideLabel
        multiline
        lines={12}
        label={`${t('sheets.parts.body')} (${languageName(language)})`}
        direction={isRightToLeft(language) ? 'rtl' : 'ltr'}
        value={text}
        error={
          text.length > SHEET_LIMITS.bodyLength
            ? t('field.max.length', { maximum: SHEET_LIMITS.bodyLength })
            : undefined
        }
        onChangeText={onChange}
        onSelectionChange={(event) => (reported.current = event.nativeEvent.selection)}
        testID={`field-body-${language}`}
      />
    </Stack>
  );
}
