import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileContent } from '../../../device/file-content';
import { pickDocument } from '../../../device/pick-file';
import { Button, ProgressBar, Row, Stack, Text } from '../../common';
import { CameraModal } from '../../media/CameraModal';
import { IMAGE_TYPES, PDF_TYPES, uploadErrorMessage, uploadToLibrary } from '../../sheets/upload-to-library';
import { ScanViewer } from '../ScanViewer';

interface ScanInputProps {
  title: string;
  path: string | null;
  error?: string;
  onChange: (path: string | null) => void;
  onBusy: (busy: boolean) => void;
}

export function ScanInput({ title, path, error, onChange, onBusy }: ScanInputProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'camera' | 'viewer'>();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const close = () => setOpen(undefined);

  async function upload(file: FileContent) {
    setProgress(0);
    onBusy(true);
    try {
      const stored = await uploadToLibrary({ name: 'scan', ...file }, setProgress);
      onChange(stored.path);
    } finally {
      setProgress(undefined);
      onBusy(false);
    }
  }

  async function pick() {
    setFailure(undefined);
    try {
      const file = await pickDocument([...IMAGE_TYPES, ...PDF_TYPES]);
      if (file) await upload(file);
    } catch (cause) {
      setFailure(uploadErrorMessage(t, cause));
    }
  }

  const small = { variant: 'tint', size: 'min', disabled: progress !== undefined } as const;
  return (
    <Stack gap="xs">
      <Row wrap>
        {path ? (
          <>
            <Button
              {...small}
              icon="file-eye-outline"
              testID="scan-view"
              label={t('records.document.view')}
              onPress={() => setOpen('viewer')}
            />
            <Button
              {...small}
              variant="text"
              tone="nok"
              label={t('records.document.detach')}
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <>
            <Button
              {...small}
              icon="paperclip"
              testID="scan-attach"
              label={t('records.document.attach')}
              onPress={pick}
            />
            <Button
              {...small}
              icon="camera-outline"
              label={t('records.document.photograph')}
              onPress={() => setOpen('camera')}
            />
          </>
        )}
      </Row>
      {progress !== undefined && <ProgressBar value={progress} label={t('records.document.attach')} />}
      {!!(failure ?? error) && (
        <Text variant="meta" color="nok" role="alert">
          {failure ?? error}
        </Text>
      )}
      {open === 'camera' && <CameraModal onCapture={(photo) => upload(photo).then(close)} onClose={close} />}
      {open === 'viewer' && path && <ScanViewer path={path} title={title} onClose={close} />}
    </Stack>
  );
}
