import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

const WANTED_SIZE = { width: { ideal: 1920 }, height: { ideal: 1440 } };

const videoIn = (frame: View | null) => (frame instanceof HTMLElement ? frame.querySelector('video') : null);

/**
 * In a browser expo-camera reports that it is ready before the first frame, and opens the stream at
 * 640×480, too coarse to show a cut in a tyre. This waits for frames and asks for more pixels.
 */
export async function settleCameraPreview(frame: View | null): Promise<void> {
  const video = videoIn(frame);
  if (!video) return;
  // The whole frame is captured, so the whole frame is shown.
  video.style.objectFit = 'contain';
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    await new Promise((resolve) => video.addEventListener('loadeddata', resolve, { once: true }));
  }
  const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
  // A camera that cannot change its size still takes a usable photo.
  await track?.applyConstraints(WANTED_SIZE).catch(() => undefined);
}

/** expo-camera would take none until the video has "enough data", which a live stream in WebKit may never report. */
export function takePicture(
  _camera: CameraView | null,
  frame: View | null,
  quality: number,
): Promise<string | undefined> {
  const video = videoIn(frame);
  if (!video || video.readyState < video.HAVE_CURRENT_DATA) return Promise.resolve(undefined);
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return Promise.resolve(canvas.toDataURL('image/jpeg', quality));
}
