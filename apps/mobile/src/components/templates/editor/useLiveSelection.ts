import { useEditorState } from './editor-context';
import { findItem } from './editor-store';

/** The selection, unless its section or point is gone. Undo brings both back. */
export const useLiveSelection = () =>
  useEditorState(({ selection, content }) =>
    !selection || selection.kind === 'settings' || findItem(content, selection) ? selection : null,
  );
