import {
  changeTemplateText,
  currentTemplateText,
  lacksTranslation,
  type Language,
  languageName,
  LANGUAGES,
  languagesUsed,
  placeName,
  type TemplateText,
  templateTexts,
} from '@loadgate/shared';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../../hooks/useReader';
import { contentWidth, space } from '../../../theme';
import { Card, Chip, ChipGroup, Columns, EmptyState, FormScroll, Row, Stack, Text } from '../../common';
import { useEditor, useEditorState } from '../editor/editor-context';
import { WordingInput } from '../form/WordingInput';
import { SheetGaps } from './SheetGaps';

interface RowProps {
  entry: TemplateText;
  languages: readonly Language[];
}

const TranslationRow = memo(function TranslationRow({ entry, languages }: RowProps) {
  const reader = useReader();
  const { t } = reader;
  const editor = useEditor();
  const text = useEditorState(({ content }) => currentTemplateText(content.sections, entry));
  const { section, point, role } = entry;
  const owner = placeName({ section, point: role === 'label' ? undefined : point }, reader);
  return (
    <View style={styles.row}>
      <Card testID="translation-row">
        <Text variant="meta" color="muted" numberOfLines={1}>
          {`${t(`templates.textRole.${role}`)} · ${owner}`}
        </Text>
        <Columns min={220} gap="sm">
          {languages.map((language) => (
            <WordingInput
              key={language}
              label={
                text && lacksTranslation(text, language)
                  ? `${languageName(language)} · ${t('templates.translations.missing')}`
                  : languageName(language)
              }
              language={language}
              value={text}
              onChange={(next) =>
                editor.editSections(
                  (sections) => changeTemplateText(sections, entry, next),
                  `${entry.key}|${language}`,
                )
              }
              testID={`translation-${language}`}
            />
          ))}
        </Columns>
      </Card>
    </View>
  );
});

/** Those that the template is written in, and at least one to translate into. */
function startingLanguages(texts: TemplateText[], first: string): Language[] {
  const used = [...new Set([first, ...languagesUsed(texts)])].flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag),
  );
  return used.length > 1 ? used : [...used, first === 'fr' ? 'en' : 'fr'];
}

export const TranslationsPane = memo(function TranslationsPane() {
  const { t } = useTranslation();
  const editor = useEditor();
  const sections = useEditorState(({ settled }) => settled.sections);
  const replacements = useEditorState((state) => state.replacements);
  const texts = useMemo(() => templateTexts(sections), [sections]);
  const [languages, setLanguages] = useState(() =>
    startingLanguages(texts, editor.store.getState().language),
  );
  const [gapsOnly, setGapsOnly] = useState(false);

  // Listed once, so that a row stays under the cursor when its gap is filled.
  const rows = useMemo(() => {
    const all = templateTexts(editor.store.getState().content.sections);
    return gapsOnly
      ? all.filter(({ text }) => languages.some((language) => lacksTranslation(text, language)))
      : all;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- undo and imports change which texts there are
  }, [editor, gapsOnly, languages, replacements, texts.length]);

  const options = LANGUAGES.map((value) => {
    const count = texts.filter(({ text }) => lacksTranslation(text, value)).length;
    const name = languageName(value);
    return { value, label: count > 0 ? t('templates.translations.gaps', { name, count }) : name };
  });

  return (
    <View style={styles.pane} testID="translations">
      <Row wrap justify="space-between" style={styles.filters}>
        <Stack style={styles.languages}>
          <ChipGroup
            multiple
            scroll
            label={t('templates.textLanguage')}
            options={options}
            value={languages}
            onChange={(next) => next.length > 0 && setLanguages(next)}
            testID="translate"
          />
        </Stack>
        <Chip
          icon="filter-variant"
          label={t('templates.translations.gapsOnly')}
          selected={gapsOnly}
          onPress={() => setGapsOnly(!gapsOnly)}
          testID="gaps-only"
        />
      </Row>
      <FlashList
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <TranslationRow key={item.key} entry={item} languages={languages} />}
        renderScrollComponent={FormScroll}
        ListHeaderComponent={<SheetGaps languages={languages} />}
        ListEmptyComponent={
          <EmptyState
            icon="translate"
            title={t(texts.length > 0 ? 'templates.translations.complete' : 'templates.translations.empty')}
          />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, width: '100%', maxWidth: contentWidth.list, alignSelf: 'center' },
  filters: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  languages: { maxWidth: '100%' },
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
