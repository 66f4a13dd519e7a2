import { pointsById, type TemplateProblemKind } from '@loadgate/shared';
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DraftSaver, SaverState } from './draft-saver';
import type { Editor, EditorState } from './editor-store';

export interface EditorSession {
  editor: Editor;
  saver: DraftSaver;
}

export const EditorContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  const session = use(EditorContext);
  if (!session) throw new Error('Not inside the template editor');
  return session;
}

export const useEditor = () => useEditorSession().editor;

export const useEditorState = <Value>(select: (state: EditorState) => Value) =>
  useStore(useEditor().store, select);

export const useSaverState = <Value>(select: (state: SaverState) => Value) =>
  useStore(useEditorSession().saver.store, select);

export function useSettledPoints() {
  const sections = useEditorState(({ settled }) => settled.sections);
  return useMemo(() => pointsById(sections), [sections]);
}

/** What the publishing checks say of this point or section, among these kinds. */
export function useProblemText(id: string, ...kinds: TemplateProblemKind[]): string | undefined {
  const { t } = useTranslation();
  const kind = useEditorState(
    ({ problems }) =>
      problems.find(
        (problem) => (problem.point ?? problem.section)?.id === id && kinds.includes(problem.kind),
      )?.kind,
  );
  return kind && t(`templates.problem.${kind}`);
}
