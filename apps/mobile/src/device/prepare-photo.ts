import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { FileContent } from './file-content';
import { discardUri, readUri } from './temporary-file';

const DOWNSCALE_ABOVE_BYTES = 2_000_000;
const LONG_SIDE_PX = 1920;
const JPEG_QUALITY = 0.85;

// Expo's web types describe the module's class, where what it exports is an instance.
const manipulator = ImageManipulator as unknown as {
  manipulate(source: string | ImageRef): ImageManipulatorContext;
};

/** The capture is empty or cannot be decoded, as when the disk is full. */
export class UnusablePhotoError extends Error {}

/**
 * Turns a capture into the "original" of a photo: an upright JPEG without EXIF data,
 * at most 1920 px on its long side if it is over 2 MB. The capture itself is removed.
 */
export async function preparePhoto(uri: string): Promise<FileContent> {
  const images: ImageRef[] = [];
  const render = async (source: string | ImageRef, size?: { width: number; height: number }) => {
    const context = manipulator.manipulate(source);
    try {
      const image = await (size ? context.resize(size) : context).renderAsync();
      images.push(image);
      return image;
    } finally {
      context.release();
    }
  };

  try {
    const capturedBytes = (await readUri(uri)).length;
    // Decoding applies the EXIF orientation, so these are the upright dimensions.
    const upright = await render(uri);
    const scale = LONG_SIDE_PX / Math.max(upright.width, upright.height);
    if (scale >= 1 || capturedBytes <= DOWNSCALE_ABOVE_BYTES) {
      const photo = await encode(upright);
      if (scale >= 1 || photo.bytes.length <= DOWNSCALE_ABOVE_BYTES) return photo;
    }
    const size = { width: Math.round(upright.width * scale), height: Math.round(upright.height * scale) };
    return await encode(await render(upright, size));
  } catch (cause) {
    throw new UnusablePhotoError('The capture could not be read as a photo', { cause });
  } finally {
    images.forEach(release);
    discardUri(uri);
  }
}

async function encode(image: ImageRef): Promise<FileContent> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const bytes = await readUri(uri);
  discardUri(uri);
  if (bytes.length === 0) throw new Error('The photo was written with no content');
  return { bytes, mimeType: 'image/jpeg' };
}

function release(image: ImageRef): void {
  // In a browser each rendered image also holds a full-size blob.
  if ('uri' in image && typeof image.uri === 'string') discardUri(image.uri);
  image.release();
}
