import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { useCodeReader } from '../../device/code-reader';
import type { CodeKinds } from '../../device/code-reader.types';
import { useCameraAccess } from '../../device/useCameraAccess';
import { radius, space } from '../../theme';
import { mediaColors } from '../../theme/media-colors';
import { Callout, IconButton, Stack, Text } from '../common';

/** With nothing read by then, the code is probably damaged. */
const PATIENCE_MS = 8000;

interface CodeScannerProps {
  kinds: CodeKinds;
  /** Called once for a code, however long it stays in view. */
  onCode: (text: string) => void;
}

/** A camera that reads codes, with no network. Put a field beside it: when it cannot scan, it says to type instead. */
export function CodeScanner(props: CodeScannerProps) {
  const { t } = useTranslation();
  const { access, ask, reportUnavailable } = useCameraAccess();
  const inBrowser = Platform.OS === 'web';
  const retry = { label: t('ui.retry'), onPress: ask, testID: 'scanner-retry' };
  const openSettings = { label: t('media.camera.openSettings'), onPress: () => void Linking.openSettings() };

  if (access === 'granted') return <Viewfinder {...props} onUnavailable={reportUnavailable} />;
  if (access === 'asking')
    return (
      <View style={[styles.frame, styles.centred]}>
        <ActivityIndicator aria-label={t('ui.loading')} size="large" color={mediaColors.text} />
      </View>
    );
  const denied = access === 'denied';
  const howToAllow = inBrowser ? 'scanner.allowInBrowser' : 'scanner.allowInSettings';
  return (
    <Callout
      tone="warning"
      icon="camera-off-outline"
      title={t(denied ? 'media.camera.denied' : 'scanner.unavailable')}
      message={t(denied ? howToAllow : 'scanner.unavailableHelp')}
      action={denied && !inBrowser ? openSettings : retry}
      testID={`scanner-${access}`}
    />
  );
}

function Viewfinder({ kinds, onCode, onUnavailable }: CodeScannerProps & { onUnavailable: () => void }) {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const lastRead = useRef<string>(undefined);
  const [torch, setTorch] = useState(false);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  function onRead(text: string) {
    if (text === lastRead.current) return;
    lastRead.current = text;
    onCode(text);
  }
  const reader = useCodeReader({ kinds, frame, onRead, onUnavailable });

  return (
    <Stack gap="sm">
      <View ref={frame} role="group" aria-label={t('scanner.label')} style={styles.frame}>
        <CameraView
          {...reader}
          facing="back"
          enableTorch={torch}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
          testID="scanner"
        />
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <View style={styles.guide} />
        </View>
        <View style={styles.torch}>
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-off'}
            size="glove"
            color="onSolid"
            label={t(torch ? 'media.camera.torchOff' : 'media.camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </View>
      <Text color="muted" align="center" aria-live="polite">
        {t(slow ? 'scanner.slow' : 'scanner.aim')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: mediaColors.backdrop,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  guide: {
    height: '72%',
    aspectRatio: 1,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: mediaColors.text,
  },
  torch: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    borderRadius: radius.header + space.xs,
    backgroundColor: mediaColors.panel,
  },
});
