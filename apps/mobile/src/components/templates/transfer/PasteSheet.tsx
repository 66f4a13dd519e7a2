import {
  addPastedLines,
  LIMITS,
  placeName,
  readPastedLines,
  sectionOfPoint,
  templatePoints,
} from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { Button, PageSheet, SelectField, TextField } from '../../common';
import { useEditor, useEditorState } from '../editor/editor-context';
import { exceedsPointLimit } from '../editor/editor-store';

export function PasteSheet({ onClose }: { onClose: () => void }) {
  const reader = useReader();
  const { t } = reader;
  const editor = useEditor();
  const sections = useEditorState(({ content }) => content.sections);
  const language = useEditorState((state) => state.language);
  const [text, setText] = useState('');
  const [sectionId, setSectionId] = useState(() => {
    const { place } = editor.store.getState();
    const id = place && 'id' in place ? place.id : '';
    return (sections.find((section) => section.id === id) ?? sectionOfPoint(sections, id) ?? sections.at(-1))
      ?.id;
  });

  const pasted = useMemo(() => readPastedLines(text, language), [text, language]);
  const result = addPastedLines(sections, pasted, sectionId);
  const count = pasted.points.length + templatePoints(pasted.sections).length;
  const error = pasted.overlongLine
    ? t('templates.paste.overlong', { line: pasted.overlongLine })
    : exceedsPointLimit(result)
      ? t('field.custom.tooManyPoints', { maximum: LIMITS.templatePoints })
      : undefined;

  function add() {
    editor.edit({ sections: result });
    onClose();
  }

  return (
    <PageSheet
      visible
      title={t('templates.paste.title')}
      dirty={text.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('templates.paste.add', { count })}
          disabled={count === 0 || !!error}
          onPress={add}
          testID="add-pasted"
        />
      }
    >
      <TextField
        multiline
        autoFocus
        lines={9}
        label={t('templates.paste.label')}
        hint={t('templates.paste.hint')}
        placeholder={t('templates.paste.example')}
        error={error}
        value={text}
        onChangeText={setText}
        testID="pasted-lines"
      />
      {sections.length > 1 && (
        <SelectField
          label={t(
            pasted.points.length === 0 && count > 0 ? 'templates.paste.after' : 'templates.paste.into',
          )}
          options={sections.map((section) => ({ value: section.id, label: placeName({ section }, reader) }))}
          value={sectionId}
          onChange={setSectionId}
          testID="paste-section"
        />
      )}
    </PageSheet>
  );
}
