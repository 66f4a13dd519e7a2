import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { settleCameraPreview, takePicture } from '../../device/camera-preview';
import type { FileContent } from '../../device/file-content';
import { preparePhoto, UnusablePhotoError } from '../../device/prepare-photo';
import { useCameraAccess } from '../../device/useCameraAccess';
import { useSharesScreen } from '../../device/useSharesScreen';
import { space } from '../../theme';
import { mediaColors } from '../../theme/media-colors';
import { Callout, IconButton, Touchable } from '../common';
import { StageModal } from './StageModal';
import { FilePending, StageError, StageNotice } from './StageNotice';
import { useAttempt } from './useAttempt';

const SHUTTER = 76;

interface CameraModalProps {
  /** Gets the photo upright and sized. If it throws, the camera stays open and says that the photo was not saved. */
  onCapture: (photo: FileContent) => unknown;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { t } = useTranslation();
  const { access, ask, reportUnavailable } = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const inBrowser = Platform.OS === 'web';
  const retry = { label: t('ui.retry'), onPress: ask, testID: 'camera-retry' };
  const openSettings = { label: t('media.camera.openSettings'), onPress: () => void Linking.openSettings() };

  return (
    <StageModal
      testID="camera"
      title={t('media.camera.title')}
      onClose={onClose}
      actions={
        access === 'granted' && (
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-off'}
            size="glove"
            color="onSolid"
            label={t(torch ? 'media.camera.torchOff' : 'media.camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )
      }
    >
      {access === 'asking' && <FilePending error={undefined} onRetry={ask} />}
      {access === 'granted' && (
        <Viewfinder torch={torch} onCapture={onCapture} onUnavailable={reportUnavailable} />
      )}
      {access === 'denied' && (
        <StageNotice
          testID="camera-denied"
          icon="camera-off-outline"
          title={t('media.camera.denied')}
          message={t(inBrowser ? 'media.camera.allowInBrowser' : 'media.camera.allowInSettings')}
          actions={[inBrowser ? retry : openSettings]}
        />
      )}
      {access === 'unavailable' && (
        <StageNotice
          testID="camera-unavailable"
          icon="camera-off-outline"
          title={t('media.camera.unavailable')}
          message={t(inBrowser ? 'media.camera.unavailableInBrowser' : 'media.camera.unavailableHelp')}
          actions={[retry]}
        />
      )}
    </StageModal>
  );
}

interface ViewfinderProps extends Pick<CameraModalProps, 'onCapture'> {
  torch: boolean;
  onUnavailable: () => void;
}

function Viewfinder({ torch, onCapture, onUnavailable }: ViewfinderProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const frame = useRef<View>(null);
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const { busy, error, run } = useAttempt();
  // Only some iPads run the camera beside another app, and the others report no error.
  const sharesScreen = useSharesScreen();

  const shoot = () =>
    run(async () => {
      const uri = await takePicture(camera.current, frame.current, 0.92).catch(() => undefined);
      if (!uri) throw new UnusablePhotoError('The camera gave no picture');
      await onCapture(await preparePhoto(uri));
    });
  const failure = error instanceof UnusablePhotoError ? 'media.camera.unusable' : 'media.saveFailed';

  return (
    <View style={[styles.fill, width > height && styles.landscape]}>
      <View ref={frame} style={styles.fill}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={torch}
          style={styles.fill}
          testID="camera-preview"
          onCameraReady={() => void settleCameraPreview(frame.current).then(() => setReady(true))}
          onMountError={onUnavailable}
        />
        <View style={styles.overPreview}>
          {sharesScreen && (
            <View style={styles.hint}>
              <Callout message={t('media.camera.needsFullScreen')} testID="camera-shared-screen" />
            </View>
          )}
          <StageError message={error ? t(failure) : undefined} />
        </View>
      </View>
      <View style={styles.controls}>
        <Touchable
          feedback="fade"
          aria-label={t('media.camera.shutter')}
          aria-busy={busy}
          disabled={!ready || busy}
          onPress={shoot}
          testID="camera-shutter"
          style={styles.shutter}
        >
          {ready && !busy ? (
            <View style={styles.shutterDisc} />
          ) : (
            <ActivityIndicator aria-hidden color={mediaColors.text} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  overPreview: { position: 'absolute', bottom: 0, start: 0, end: 0 },
  hint: { padding: space.sm },
  controls: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER / 2,
    borderWidth: 4,
    borderColor: mediaColors.text,
  },
  shutterDisc: {
    width: SHUTTER - 16,
    height: SHUTTER - 16,
    borderRadius: SHUTTER / 2,
    backgroundColor: mediaColors.text,
  },
});
