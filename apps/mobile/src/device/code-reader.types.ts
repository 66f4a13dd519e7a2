import type { CameraViewProps } from 'expo-camera';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** `any` adds Data Matrix and the barcodes found on seals and labels, and takes longer over each frame. */
export type CodeKinds = 'qr' | 'any';

export interface CodeReaderOptions {
  kinds: CodeKinds;
  /** The view that holds the camera. */
  frame: RefObject<View | null>;
  /** Called for every frame that shows a code. */
  onRead: (text: string) => void;
  onUnavailable: () => void;
}

/** What the camera's view needs to read codes. */
export type CodeReaderProps = Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned' | 'onCameraReady'
>;
