import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileContent } from '../../device/file-content';
import { Button, confirmDiscard, Row } from '../common';
import { loadEditor } from './annotation/load-editor';
import { historyOf, NO_MARKS, withLabel, type LabelMark, type MarkHistory } from './annotation/marks';
import { marksFile, readMarks } from './annotation/marks-file';
import { mediaKey, readMedia, type MediaSource } from './media-source';
import { StageModal } from './StageModal';
import { FilePending, StageError } from './StageNotice';
import { useAttempt } from './useAttempt';
import { useLoaded } from './useLoaded';

interface SavedDrawing {
  annotated: MediaSource;
  /** Without them, as in a draft from an older release, the drawing can only be added to or removed whole. */
  marks?: MediaSource;
  /** Called by Save when no mark is left. */
  onRemove: () => unknown;
}

interface AnnotatorModalProps {
  /** The photo with nothing drawn on it. */
  source: MediaSource;
  saved?: SavedDrawing;
  /** Gets a flattened copy, and the marks to reopen it with. If it throws, the drawing stays open and says so. */
  onSave: (annotated: FileContent, marks?: FileContent) => unknown;
  /** Also called by Save when nothing has changed. */
  onClose: () => void;
}

async function openDrawing(source: MediaSource, saved: SavedDrawing | undefined) {
  const marks = saved?.marks && (await readMarks(saved.marks).catch(() => undefined));
  const flattened = marks ? undefined : saved?.annotated;
  const [editor, bytes] = await Promise.all([loadEditor(), readMedia(flattened ?? source)]);
  const drawable = await editor.openDrawable(bytes);
  return { editor, drawable, history: historyOf(marks ?? []), isFlattened: !!flattened };
}

export function AnnotatorModal({ source, saved, onSave, onClose }: AnnotatorModalProps) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<MarkHistory>();
  const [label, setLabel] = useState<LabelMark>();
  const [startedAgain, setStartedAgain] = useState(false);
  const saving = useAttempt();
  const {
    value: opened,
    error,
    retry,
  } = useLoaded(`${mediaKey(source)} ${startedAgain}`, () =>
    openDrawing(source, startedAgain ? undefined : saved),
  );
  const atOpening = opened?.history ?? NO_MARKS;
  const history = edited ?? atOpening;
  // A label that is still being typed is saved too.
  const { marks } = withLabel(history, label);
  const changed = startedAgain || (marks !== atOpening.marks && marks.length + atOpening.marks.length > 0);

  const save = () => {
    if (!changed) return onClose();
    if (!opened) return;
    const { editor, drawable, isFlattened } = opened;
    void saving.run(() =>
      marks.length === 0
        ? saved?.onRemove()
        : onSave(
            editor.flattenMarks(drawable.image, marks, drawable.fonts),
            isFlattened ? undefined : marksFile(marks),
          ),
    );
  };
  const close = async () => {
    if (!changed || (await confirmDiscard(t))) onClose();
  };

  return (
    <StageModal
      testID="annotator"
      title={t('media.annotate.title')}
      onClose={close}
      actions={<Button label={t('ui.save')} loading={saving.busy} onPress={save} testID="annotator-save" />}
    >
      <StageError message={saving.error ? t('media.saveFailed') : undefined} />
      {opened?.isFlattened && (
        <Row justify="center">
          <Button
            variant="tint"
            icon="eraser"
            label={t('media.annotate.startAgain')}
            onPress={() => setStartedAgain(true)}
            testID="annotator-start-again"
          />
        </Row>
      )}
      {opened ? (
        <opened.editor.AnnotationEditor
          drawable={opened.drawable}
          history={history}
          onHistory={(change) => setEdited((before) => change(before ?? atOpening))}
          label={label}
          onLabel={setLabel}
        />
      ) : (
        <FilePending error={error} onRetry={retry} />
      )}
    </StageModal>
  );
}
