import { lacksTranslation, type Language, languageName, localize, sheetIdsOf } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../../hooks/useReader';
import { useMasterData } from '../../../stores';
import { space } from '../../../theme';
import { Callout, OptionSheet } from '../../common';
import { useEditorState } from '../editor/editor-context';

/** The template's explanatory sheets that lack one of these languages, each leading to its own editor. */
export function SheetGaps({ languages }: { languages: readonly Language[] }) {
  const reader = useReader();
  const { t } = reader;
  const navigation = useNavigation();
  const { sheets } = useMasterData();
  const sections = useEditorState(({ settled }) => settled.sections);
  const [listed, setListed] = useState(false);

  const gaps = sheetIdsOf(sections).flatMap((id) => {
    const sheet = sheets.get(id);
    if (!sheet) return [];
    const missing = languages.filter((language) =>
      [sheet.title, sheet.body].some((text) => lacksTranslation(text, language)),
    );
    const detail = missing.map((language) => languageName(language)).join(t('answer.separator'));
    return missing.length > 0 ? { value: id, label: localize(sheet.title, reader.languages), detail } : [];
  });
  if (gaps.length === 0) return null;

  const title = t('templates.translations.sheetGaps', { count: gaps.length });
  return (
    <View style={styles.notice}>
      <Callout
        tone="warning"
        message={title}
        action={{ label: t('templates.translations.showSheets'), onPress: () => setListed(true) }}
        testID="sheet-gaps"
      />
      {listed && (
        <OptionSheet
          title={title}
          options={gaps}
          selected={[]}
          onClose={() => setListed(false)}
          onPick={({ value }) => {
            setListed(false);
            navigation.navigate('SheetEditor', { id: value });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
