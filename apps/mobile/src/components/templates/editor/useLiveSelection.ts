import { findPoint } from '@loadgate/shared';
import { useEditorState } from './editor-context';

/** The selection, unless its section or point is gone. Undo brings both back. */
export const useLiveSelection = () =>
  useEditorState(({ selection, content: { sections } }) => {
    if (!selection || selection.kind === 'settings') return selection;
    const item =
      selection.kind === 'point'
        ? findPoint(sections, selection.id)
        : sections.find(({ id }) => id === selection.id);
    return item ? selection : null;
  });
