import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileContent } from '../../device/file-content';
import { Button, confirmDiscard } from '../common';
import { loadEditor } from './annotation/load-editor';
import { NO_MARKS, withLabel, type LabelMark } from './annotation/marks';
import { mediaKey, readMedia, type MediaSource } from './media-source';
import { StageModal } from './StageModal';
import { FilePending, StageError } from './StageNotice';
import { useAttempt } from './useAttempt';
import { useLoaded } from './useLoaded';

interface AnnotatorModalProps {
  source: MediaSource;
  /** Gets a flattened copy. If it throws, the drawing stays open and says that it was not saved. */
  onSave: (annotated: FileContent) => unknown;
  /** Also called by Save when nothing is drawn. */
  onClose: () => void;
}

export function AnnotatorModal({ source, onSave, onClose }: AnnotatorModalProps) {
  const { t } = useTranslation();
  const [history, setHistory] = useState(NO_MARKS);
  const [label, setLabel] = useState<LabelMark>();
  const saving = useAttempt();
  const {
    value: opened,
    error,
    retry,
  } = useLoaded(mediaKey(source), async () => {
    const [editor, bytes] = await Promise.all([loadEditor(), readMedia(source)]);
    return { editor, drawable: await editor.openDrawable(bytes) };
  });
  // A label that is still being typed is saved too.
  const { marks } = withLabel(history, label);

  const save = () => {
    if (!opened || marks.length === 0) return onClose();
    const { image, fonts } = opened.drawable;
    void saving.run(() => onSave(opened.editor.flattenMarks(image, marks, fonts)));
  };
  const close = async () => {
    if (marks.length === 0 || (await confirmDiscard(t))) onClose();
  };

  return (
    <StageModal
      testID="annotator"
      title={t('media.annotate.title')}
      onClose={close}
      actions={<Button label={t('ui.save')} loading={saving.busy} onPress={save} testID="annotator-save" />}
    >
      <StageError message={saving.error ? t('media.saveFailed') : undefined} />
      {opened ? (
        <opened.editor.AnnotationEditor
          drawable={opened.drawable}
          history={history}
          onHistory={setHistory}
          label={label}
          onLabel={setLabel}
        />
      ) : (
        <FilePending error={error} onRetry={retry} />
      )}
    </StageModal>
  );
}
