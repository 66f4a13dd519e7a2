import type { View } from 'react-native';

const WANTED_SIZE = { width: { ideal: 1920 }, height: { ideal: 1440 } };

/**
 * In a browser expo-camera reports that it is ready before the first frame, and opens the stream at
 * 640×480, too coarse to show a cut in a tyre. This waits for frames and asks for more pixels.
 */
export async function settleCameraPreview(frame: View | null): Promise<void> {
  const video = frame instanceof HTMLElement ? frame.querySelector('video') : null;
  if (!video) return;
  // The whole frame is captured, so the whole frame is shown.
  video.style.objectFit = 'contain';
  if (video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((resolve) => video.addEventListener('canplaythrough', resolve, { once: true }));
  }
  const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
  // A camera that cannot change its size still takes a usable photo.
  await track?.applyConstraints(WANTED_SIZE).catch(() => undefined);
}
