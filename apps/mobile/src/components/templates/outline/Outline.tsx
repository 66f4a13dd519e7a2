import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Divider, SearchField, Text } from '../../common';
import { useEditor, useEditorState } from '../editor/editor-context';
import { useItemActions } from '../editor/useItemActions';
import { type OutlineRow, outlineRows, rowKey } from './outline-rows';
import { AddItem, PointItem, SectionItem, SettingsItem } from './OutlineItems';

const keyOf = ({ key }: OutlineRow) => key;
const kindOf = ({ kind }: OutlineRow) => kind;

function renderRow({ item }: ListRenderItemInfo<OutlineRow>) {
  if (item.kind === 'section') return <SectionItem section={item.section} faulty={item.faulty} />;
  if (item.kind === 'point') return <PointItem point={item.point} faulty={item.faulty} />;
  return <AddPoint sectionId={item.sectionId} />;
}

const AddPoint = memo(function AddPoint({ sectionId }: { sectionId: string }) {
  const { t } = useTranslation();
  const { addPoint } = useItemActions();
  return <AddItem label={t('templates.addPoint')} onPress={() => addPoint(sectionId)} testID="add-point" />;
});

function Footer() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { addSection } = useItemActions();
  return (
    <View style={styles.footer}>
      <Divider />
      <AddItem
        icon="playlist-plus"
        label={t('templates.addSection')}
        onPress={addSection}
        testID="add-section"
      />
      <AddItem
        icon="text-box-plus-outline"
        label={t('templates.paste.title')}
        onPress={() => editor.open('paste')}
        testID="outline-paste"
      />
      <AddItem
        icon="tray-arrow-up"
        label={t('templates.import.title')}
        onPress={() => editor.open('import')}
        testID="outline-import"
      />
    </View>
  );
}

export const Outline = memo(function Outline() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const sections = useEditorState(({ settled }) => settled.sections);
  const problems = useEditorState((state) => state.problems);
  const selectedKey = useEditorState(({ place }) =>
    place && 'id' in place ? rowKey(place.kind, place.id) : '',
  );
  const rows = useMemo(() => outlineRows(sections, problems, search), [sections, problems, search]);
  const list = useRef<FlashListRef<OutlineRow>>(null);

  const selectedIndex = rows.findIndex(({ key }) => key === selectedKey);
  const reveal = () => {
    const visible = list.current?.computeVisibleIndices();
    if (
      selectedIndex < 0 ||
      !visible ||
      (selectedIndex > visible.startIndex && selectedIndex < visible.endIndex)
    )
      return;
    void list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  };
  const revealSelection = useEffectEvent(reveal);
  useEffect(() => revealSelection(), [selectedIndex]);

  return (
    <View style={styles.fill} testID="outline">
      <View style={styles.search}>
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('templates.searchPoints')}
          testID="outline-search"
        />
      </View>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        onLoad={reveal}
        maintainVisibleContentPosition={NOT_ANCHORED}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={SettingsItem}
        ListFooterComponent={Footer}
        ListEmptyComponent={
          <Text color="muted" style={styles.empty}>
            {t(search ? 'templates.noMatch' : 'templates.emptyOutline')}
          </Text>
        }
      />
    </View>
  );
});

const NOT_ANCHORED = { disabled: true };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { padding: space.md },
  empty: { padding: space.lg },
  footer: { paddingBottom: space.lg },
});
