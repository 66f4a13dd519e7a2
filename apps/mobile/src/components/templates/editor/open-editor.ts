import { editableContent, languagesUsed, type LoadgateApi, templateTexts } from '@loadgate/shared';
import type { UnsentEditsStore } from '../../../stores/unsent-edits';
import { createDraftSaver, type UnsentEdits } from './draft-saver';
import type { EditorSession } from './editor-context';
import { createEditor } from './editor-store';

/** Edits left on this device come first, and need no network. Their first save joins them with the server's copy. */
export async function openEditor(
  api: Pick<LoadgateApi, 'templates' | 'templateLibrary'>,
  unsent: UnsentEditsStore<UnsentEdits>,
  id: string,
  { language, defaultLanguage }: { language: string; defaultLanguage: string },
  ownFields?: Parameters<typeof createEditor>[2],
): Promise<EditorSession> {
  const start = (await unsent.read()) ?? (await api.templates.get({ params: { id } }));
  const content = 'base' in start ? start.content : editableContent(start);
  // Every other language falls back to the organisation's, so a new template is written in that one.
  const isTranslated = languagesUsed(templateTexts(content.sections.slice(0, 1))).includes(language);
  const editor = createEditor(content, isTranslated ? language : defaultLanguage, ownFields);
  return { editor, saver: createDraftSaver(editor, api, unsent, start) };
}
