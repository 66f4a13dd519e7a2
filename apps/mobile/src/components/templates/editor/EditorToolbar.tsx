import { useTranslation } from 'react-i18next';
import { useBreakpoint } from '../../../theme';
import { ChipGroup, IconButton, type Option, Row, Stack } from '../../common';
import { useEditor, useEditorState } from './editor-context';
import type { EditorTab } from './editor-store';

export function EditorToolbar() {
  const { t } = useTranslation();
  const editor = useEditor();
  const breakpoint = useBreakpoint();
  const tab = useEditorState((state) => state.tab);
  const tabs: Option<EditorTab>[] = [
    { value: 'points', label: t('templates.tab.points'), icon: 'format-list-checks' },
    { value: 'translations', label: t('templates.tab.translations'), icon: 'translate' },
    { value: 'preview', label: t('templates.tab.preview'), icon: 'eye-outline' },
  ];
  return (
    <Row gap="xs">
      <Stack grow>
        <ChipGroup
          scroll
          label={t('templates.tab.label')}
          options={tabs
            .filter(({ value }) => value !== 'preview' || breakpoint !== 'desktop')
            .map((option) => (breakpoint === 'phone' ? { ...option, icon: undefined } : option))}
          value={breakpoint === 'desktop' && tab === 'preview' ? 'points' : tab}
          onChange={(next) => editor.store.setState({ tab: next })}
          testID="editor-tab"
        />
      </Stack>
      {breakpoint !== 'phone' && <UndoButtons />}
    </Row>
  );
}

export function UndoButtons() {
  const { t } = useTranslation();
  const { undo, redo } = useEditor();
  const canUndo = useEditorState(({ past }) => past.length > 0);
  const canRedo = useEditorState(({ future }) => future.length > 0);
  return (
    <Row gap="none">
      <IconButton
        repeatable
        icon="undo"
        color="text"
        label={t('templates.undo')}
        disabled={!canUndo}
        onPress={undo}
        testID="undo"
      />
      <IconButton
        repeatable
        icon="redo"
        color="text"
        label={t('templates.redo')}
        disabled={!canRedo}
        onPress={redo}
        testID="redo"
      />
    </Row>
  );
}
