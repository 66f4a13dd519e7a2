import type { LoadgateApi } from '@loadgate/shared';
import { createDraftSaver, editableContent } from './draft-saver';
import type { EditorSession } from './editor-context';
import { createEditor } from './editor-store';
import type { UnsentShelf } from './unsent-edits';

/** Edits left on this device come first, and need no network. Their first save joins them with the server's copy. */
export async function openEditor(
  api: Pick<LoadgateApi, 'templates'>,
  shelf: UnsentShelf,
  id: string,
  language: string,
): Promise<EditorSession> {
  const start = (await shelf.read()) ?? (await api.templates.get({ params: { id } }));
  const editor = createEditor('base' in start ? start.content : editableContent(start), language);
  return { editor, saver: createDraftSaver(editor, api, shelf, start) };
}
