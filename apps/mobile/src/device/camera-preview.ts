import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

/** A phone's camera can take a full-size picture as soon as it reports that it is ready. */
export async function settleCameraPreview(_frame: View | null): Promise<void> {}

/** The address of a JPEG of what the camera sees. `quality` is from 0 to 1. */
export async function takePicture(
  camera: CameraView | null,
  _frame: View | null,
  quality: number,
): Promise<string | undefined> {
  return (await camera?.takePictureAsync({ quality }))?.uri;
}
