import { checkTitle, LIMITS, rulesOf, type Sheet } from '@loadgate/shared';
import { useStore, type StoreApi } from 'zustand';
import type { FileContent } from '../../../device/file-content';
import { AnnotatorModal } from '../../media/AnnotatorModal';
import { CameraModal } from '../../media/CameraModal';
import { SignatureModal } from '../../media/SignatureModal';
import { viewOf } from '../../points/point-views';
import { ScanSheet } from '../../scanner/ScanSheet';
import { SheetPanel } from '../../sheets/SheetPanel';
import {
  useChecklistState,
  useChecklistTools,
  useInspectionMedia,
  type PointTask,
} from './checklist-context';

interface PointTasksProps {
  tasks: StoreApi<{ task?: PointTask }>;
  sheets: readonly Sheet[];
}

/** The camera, the annotator, the scanner, the signature pad or the sheet, for the point that asked. */
export function PointTasks({ tasks, sheets }: PointTasksProps) {
  const { reader, answerTo, change, answer, begin } = useChecklistTools();
  const media = useInspectionMedia();
  const { task } = useStore(tasks);
  // An open defect is closed only on the card that shows it.
  const answersDefect = useChecklistState(({ checks }) => !!task && !!checks.get(task.check.key)?.defects);
  if (!task) return null;
  const onEnd = () => tasks.setState({ task: undefined });
  const { check } = task;

  const keepPhoto = async (photo: FileContent) => {
    const photoId = await media.add('photo', photo);
    const photoIds = [...answerTo(check).photoIds, photoId];
    // Where the photo is the answer, it takes the place of an NA.
    const isTheAnswer = rulesOf(check.point).takes === 'photos';
    change(check, isTheAnswer ? { photoIds, value: null } : { photoIds });
    // A photo that the template asks for shows no defect to mark, so it costs no further tap.
    const isAskedFor = isTheAnswer || !!check.point.photoRequired;
    if (isAskedFor && check.verdict !== 'nok') onEnd();
    else begin({ kind: 'annotate', check, photoId });
  };

  const keepSignature = async (png: FileContent) => {
    const replaced = answerTo(check).value;
    answer(check, await media.add('signature', png));
    if (typeof replaced === 'string' && replaced in media.files) media.discard(replaced);
    onEnd();
  };

  if (task.kind === 'photo') return <CameraModal onCapture={keepPhoto} onClose={onEnd} />;
  if (task.kind === 'scan')
    return (
      <ScanSheet
        title={checkTitle(check, reader)}
        onCode={(code) => answer(check, code === 'na' ? 'NA' : code.slice(0, LIMITS.longText))}
        onClose={onEnd}
      />
    );
  if (task.kind === 'sign')
    return <SignatureModal title={checkTitle(check, reader)} onSave={keepSignature} onClose={onEnd} />;
  if (task.kind !== 'annotate') {
    const { sheetId = null } = check.point;
    return (
      <SheetPanel
        sheetId={sheetId}
        revision={sheets.find(({ id }) => id === sheetId)?.revision}
        savedBy={sheets.find(({ id }) => id === sheetId)?.updatedAt}
        answer={
          viewOf(check.point).answeredByVerdict && !answersDefect
            ? { value: check.verdict, onAnswer: (verdict) => answer(check, verdict) }
            : undefined
        }
        onClose={onEnd}
      />
    );
  }

  const file = media.files[task.photoId];
  const keepDrawing = async (annotated: FileContent | null, marks?: FileContent) => {
    await media.annotate(task.photoId, annotated, marks);
    onEnd();
  };
  if (!file) return null;
  const { original, annotated, marks } = file;
  const saved = annotated && { annotated, marks, onRemove: () => keepDrawing(null) };
  return <AnnotatorModal source={original} saved={saved} onSave={keepDrawing} onClose={onEnd} />;
}
