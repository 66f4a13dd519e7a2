import { isPdfPath, movedItem, SHEET_LIMITS } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileContent } from '../../../device/file-content';
import { pickDocument, pickImage } from '../../../device/pick-file';
import { Button, Callout, Card, confirm, ProgressBar, Row, Text, type Action } from '../../common';
import { AnnotatorModal } from '../../media/AnnotatorModal';
import { CameraModal } from '../../media/CameraModal';
import { IMAGE_TYPES, PDF_TYPES } from '../upload-to-library';
import { FileCard } from './FileCard';
import { ReportPhotoPicker } from './ReportPhotoPicker';
import type { SheetUploads } from './useSheetUploads';

export function FilesField({ uploads, languages }: { uploads: SheetUploads; languages: readonly string[] }) {
  const { t } = useTranslation();
  const { files, setFiles, busy, transfer, failure } = uploads;
  const [adding, setAdding] = useState<'camera' | 'report'>();
  const [annotated, setAnnotated] = useState<string>();
  const close = () => {
    setAdding(undefined);
    setAnnotated(undefined);
  };
  const uploadPhoto = (photo: FileContent) => {
    close();
    void uploads.upload({ ...photo, name: t('sheets.files.image') }, annotated);
  };
  const remove = async (path: string) => {
    const question = {
      title: t('sheets.files.removeTitle'),
      confirmLabel: t('sheets.files.remove'),
      destructive: true,
    };
    if (await confirm(question)) uploads.remove(path);
  };

  const sources: Action[] = [
    {
      icon: 'camera-outline',
      label: t('sheets.files.camera'),
      onPress: () => setAdding('camera'),
      testID: 'sheet-add-camera',
    },
    {
      icon: 'image-outline',
      label: t('sheets.files.gallery'),
      onPress: () => void uploads.pickAndUpload(pickImage),
      testID: 'sheet-add-gallery',
    },
    {
      icon: 'paperclip',
      label: t('sheets.files.file'),
      onPress: () => void uploads.pickAndUpload(() => pickDocument([...IMAGE_TYPES, ...PDF_TYPES])),
      testID: 'sheet-add-file',
    },
    {
      icon: 'clipboard-check-outline',
      label: t('sheets.files.report'),
      onPress: () => setAdding('report'),
      testID: 'sheet-add-report',
    },
  ];

  return (
    <>
      {files.map((file, index) => (
        <FileCard
          key={file.path}
          file={file}
          languages={languages}
          busy={busy}
          onChange={(changed) => setFiles(files.map((other) => (other === file ? changed : other)))}
          onMoveUp={index > 0 ? () => setFiles(movedItem(files, index, index - 1)) : undefined}
          onMoveDown={
            index < files.length - 1 ? () => setFiles(movedItem(files, index, index + 1)) : undefined
          }
          onAnnotate={() => setAnnotated(file.path)}
          onReplace={() =>
            void uploads.pickAndUpload(
              () => pickDocument(isPdfPath(file.path) ? PDF_TYPES : IMAGE_TYPES),
              file.path,
            )
          }
          onRemove={() => void remove(file.path)}
        />
      ))}
      <Card>
        {transfer && (
          <>
            <Text numberOfLines={1}>
              {t('sheets.files.uploading', { name: transfer.name ?? t('sheets.files.image') })}
            </Text>
            <ProgressBar
              value={transfer.progress}
              label={t('sheets.files.progress')}
              testID="sheet-upload-progress"
            />
          </>
        )}
        {failure && (
          <Callout
            tone="nok"
            title={failure.name}
            message={failure.message}
            action={failure.retry && { label: t('ui.retry'), onPress: failure.retry }}
            testID="sheet-upload-error"
          />
        )}
        <Text color="muted">
          {uploads.full ? t('sheets.files.full', { maximum: SHEET_LIMITS.files }) : t('sheets.files.hint')}
        </Text>
        <Row wrap>
          {sources.map((source) => (
            <Button key={source.testID} {...source} variant="tint" disabled={busy || uploads.full} />
          ))}
        </Row>
      </Card>
      {adding === 'camera' && <CameraModal onCapture={uploadPhoto} onClose={close} />}
      {adding === 'report' && (
        <ReportPhotoPicker
          onClose={close}
          onPick={(path) => {
            close();
            void uploads.copyPhoto(path);
          }}
        />
      )}
      {annotated && <AnnotatorModal source={{ media: annotated }} onSave={uploadPhoto} onClose={close} />}
    </>
  );
}
