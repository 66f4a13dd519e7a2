import {
  languageName,
  LANGUAGES,
  SHEET_LIMITS,
  type SheetContent,
  sheetLanguages,
  untranslatedParts,
} from '@loadgate/shared';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useReader } from '../../../hooks/useReader';
import {
  Callout,
  Card,
  ChipGroup,
  Columns,
  Field,
  FormLocalizedText,
  FormText,
  languageOptions,
  Section,
  Text,
} from '../../common';
import { BodyField } from './BodyField';
import { CriteriaField } from './CriteriaField';
import { FilesField } from './FilesField';
import type { SheetEditing } from './useSheetForm';

export function SheetFields({
  editing: { form, uploads },
  content,
}: {
  editing: SheetEditing;
  content: SheetContent;
}) {
  const { t, languages: ownLanguages } = useReader();
  const { control } = form;
  const [chosen, setChosen] = useState<string[]>(() => [...ownLanguages, ...sheetLanguages(content)]);
  const languages = LANGUAGES.filter((language) => chosen.includes(language));
  const gaps = [...new Set([...languages, ...sheetLanguages(content)])]
    .map((language) => ({ language, parts: untranslatedParts(content, language) }))
    .filter(({ parts }) => parts.length > 0);

  return (
    <>
      <Card>
        <Field label={t('sheets.editor.languages')}>
          <ChipGroup
            multiple
            label={t('sheets.editor.languages')}
            options={languageOptions}
            value={languages}
            onChange={(wanted) => wanted.length > 0 && setChosen(wanted)}
            testID="sheet-languages"
          />
        </Field>
        <FormLocalizedText
          control={control}
          name="title"
          label={t('sheets.parts.title')}
          languages={languages}
          maxLength={SHEET_LIMITS.lineLength}
        />
        <Controller
          control={control}
          name="body"
          render={({ field }) => (
            <BodyField value={field.value} onChange={field.onChange} languages={languages} />
          )}
        />
        <Columns>
          <FormText
            optional
            control={control}
            name="regulation"
            label={t('sheets.editor.regulation')}
            hint={t('sheets.editor.regulationHint')}
          />
          <FormText
            optional
            control={control}
            name="tags"
            label={t('sheets.editor.tags')}
            hint={t('sheets.editor.tagsHint')}
            autoCapitalize="none"
          />
        </Columns>
      </Card>
      <Section title={t('sheets.refuseWhen')}>
        <Card>
          <Controller
            control={control}
            name="refuseWhen"
            render={({ field }) => (
              <CriteriaField
                value={field.value}
                onChange={field.onChange}
                current={() => form.getValues('refuseWhen')}
                languages={languages}
              />
            )}
          />
        </Card>
      </Section>
      <Section title={t('sheets.files.title')}>
        <FilesField uploads={uploads} languages={languages} />
      </Section>
      {gaps.length > 0 && (
        <Callout
          tone="warning"
          icon="translate"
          title={t('sheets.editor.gapsTitle')}
          testID="sheet-translation-gaps"
        >
          {gaps.map(({ language, parts }) => (
            <Text key={language}>
              {t('sheets.editor.gap', {
                language: languageName(language),
                parts: parts.map((part) => t(`sheets.parts.${part}`)).join(', '),
              })}
            </Text>
          ))}
        </Callout>
      )}
    </>
  );
}
