import { memo } from 'react';
import { MoveSheet } from '../outline/MoveSheet';
import { PublishSheet } from '../review/PublishSheet';
import { VersionsSheet } from '../review/VersionsSheet';
import { ImportSheet } from '../transfer/ImportSheet';
import { PasteSheet } from '../transfer/PasteSheet';
import { useEditor, useEditorState, useSaverState } from './editor-context';
import { TemplateClashes } from './TemplateClashes';

const DIALOGS = {
  publish: PublishSheet,
  versions: VersionsSheet,
  paste: PasteSheet,
  import: ImportSheet,
  move: MoveSheet,
};

export const EditorDialogs = memo(function EditorDialogs() {
  const editor = useEditor();
  const dialog = useEditorState((state) => state.dialog);
  const question = useSaverState((state) => state.question);
  if (question) return <TemplateClashes question={question} />;
  const Dialog = dialog && DIALOGS[dialog];
  return Dialog && <Dialog onClose={() => editor.open(null)} />;
});
