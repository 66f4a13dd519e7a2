import { placeName, sectionOfPoint } from '@loadgate/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReader } from '../../../hooks/useReader';
import { contentWidth, space } from '../../../theme';
import { ChipGroup, FormScroll, languageOptions, Menu, Row, Stack, Text } from '../../common';
import { useEditor, useEditorState } from '../editor/editor-context';
import type { ItemSelection, Selection } from '../editor/editor-store';
import { useItemActions } from '../editor/useItemActions';
import { PointForm } from './PointForm';
import { SectionForm } from './SectionForm';
import { SettingsForm } from './SettingsForm';

function Heading({ item }: { item: ItemSelection }) {
  const reader = useReader();
  const { t } = reader;
  const editor = useEditor();
  const { menuOf } = useItemActions();
  const language = useEditorState((state) => state.language);
  const place = useEditorState(({ settled: { sections } }) => {
    const section = item.kind === 'point' ? sectionOfPoint(sections, item.id) : undefined;
    const items = section?.points ?? sections;
    const position = { number: items.findIndex(({ id }) => id === item.id) + 1, total: items.length };
    return section
      ? t('templates.pointPosition', { ...position, section: placeName({ section }, reader) })
      : t('templates.sectionPosition', position);
  });
  return (
    <Stack gap="xs">
      <Row>
        <Stack grow>
          <Text variant="section" role="heading" aria-level={2} numberOfLines={2}>
            {place}
          </Text>
        </Stack>
        <Menu items={menuOf(item)} label={t('templates.actionsFor', { name: place })} testID="item-menu" />
      </Row>
      <ChipGroup
        label={t('templates.textLanguage')}
        options={languageOptions}
        value={language}
        onChange={(next) => editor.store.setState({ language: next })}
        testID="text-language"
      />
    </Stack>
  );
}

function Settings() {
  const { t } = useTranslation();
  const replacements = useEditorState((state) => state.replacements);
  return (
    <>
      <Text variant="section" role="heading" aria-level={2}>
        {t('templates.settings')}
      </Text>
      <SettingsForm key={replacements} />
    </>
  );
}

export const ItemPane = memo(function ItemPane({ selection }: { selection: Selection }) {
  return (
    <FormScroll
      key={'id' in selection ? `${selection.kind}|${selection.id}` : selection.kind}
      style={styles.pane}
      contentContainerStyle={styles.content}
      testID="item-pane"
    >
      {selection.kind === 'settings' ? <Settings /> : <Heading item={selection} />}
      {selection.kind === 'point' && <PointForm pointId={selection.id} />}
      {selection.kind === 'section' && <SectionForm sectionId={selection.id} />}
    </FormScroll>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: contentWidth.form,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
  },
});
