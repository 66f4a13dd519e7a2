import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { PdfDocument } from '../../device/PdfDocument';
import { shareFile } from '../../device/share-file';
import { space } from '../../theme';
import { IconButton, Row, Text } from '../common';
import { mediaKey, readMedia, type MediaSource } from './media-source';
import { StageModal } from './StageModal';
import { FilePending, StageError } from './StageNotice';
import { useAttempt } from './useAttempt';
import { useLoaded } from './useLoaded';
import { ZoomButtons } from './ZoomButtons';

const MAX_ZOOM = 4;

interface PdfViewerModalProps {
  source: MediaSource;
  title: string;
  /** The name that it is shared or downloaded under. */
  fileName: string;
  onClose: () => void;
}

export function PdfViewerModal({ source, title, fileName, onClose }: PdfViewerModalProps) {
  const { t } = useTranslation();
  const { value: bytes, error, retry } = useLoaded(mediaKey(source), () => readMedia(source));
  const sharing = useAttempt();
  const [zoom, setZoom] = useState(1);
  const [position, setPosition] = useState<{ number: number; total: number }>();
  const [damage, setDamage] = useState<Error>();
  const onPage = useCallback((number: number, total: number) => setPosition({ number, total }), []);
  const onError = useCallback(() => setDamage(new Error('The PDF could not be drawn')), []);
  const inBrowser = Platform.OS === 'web';

  return (
    <StageModal
      testID="pdf-viewer"
      title={title}
      onClose={onClose}
      actions={
        bytes && (
          <IconButton
            icon={inBrowser ? 'download' : 'share-variant-outline'}
            size="glove"
            color="onSolid"
            label={t(inBrowser ? 'media.pdf.download' : 'media.pdf.share')}
            onPress={() =>
              sharing.run(() => shareFile({ bytes, mimeType: 'application/pdf', name: fileName }))
            }
            testID="pdf-share"
          />
        )
      }
    >
      <StageError message={sharing.error ? t('media.pdf.shareFailed') : undefined} />
      {bytes && !damage ? (
        <>
          <PdfDocument bytes={bytes} zoom={zoom} onPage={onPage} onError={onError} />
          <Row style={styles.footer}>
            <Text color="onSolid" style={styles.position} testID="pdf-position">
              {position && t('media.pdf.page', position)}
            </Text>
            <ZoomButtons onZoom={(factor) => setZoom(Math.min(Math.max(zoom * factor, 1), MAX_ZOOM))} />
          </Row>
        </>
      ) : (
        <FilePending
          error={damage ?? error}
          onRetry={() => {
            setDamage(undefined);
            retry();
          }}
        />
      )}
    </StageModal>
  );
}

const styles = StyleSheet.create({
  footer: { paddingStart: space.lg, paddingEnd: space.md },
  position: { flex: 1 },
});
