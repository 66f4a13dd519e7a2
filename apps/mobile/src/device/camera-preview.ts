import type { View } from 'react-native';

/** A phone's camera can take a full-size picture as soon as it reports that it is ready. */
export async function settleCameraPreview(_frame: View | null): Promise<void> {}
