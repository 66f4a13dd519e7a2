import { memo } from 'react';
import { MoveSheet } from '../outline/MoveSheet';
import { ClashSheet } from '../review/ClashSheet';
import { PublishSheet } from '../review/PublishSheet';
import { VersionsSheet } from '../review/VersionsSheet';
import { ImportSheet } from '../transfer/ImportSheet';
import { PasteSheet } from '../transfer/PasteSheet';
import { useEditor, useEditorState } from './editor-context';

const DIALOGS = {
  publish: PublishSheet,
  versions: VersionsSheet,
  paste: PasteSheet,
  import: ImportSheet,
  clashes: ClashSheet,
  move: MoveSheet,
};

export const EditorDialogs = memo(function EditorDialogs() {
  const editor = useEditor();
  const dialog = useEditorState((state) => state.dialog);
  const Dialog = dialog && DIALOGS[dialog];
  return Dialog && <Dialog onClose={() => editor.open(null)} />;
});
