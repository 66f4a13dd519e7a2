import { LIMITS } from '@loadgate/shared';
import sharp from 'sharp';

/** How many rows the decoder and the resizer may hold together, at up to 8 bytes a pixel. */
const ROWS_HELD = 600;

/** What an image's header says of the work of shrinking it. Undefined for a file that is no readable image. */
export async function readImageHeader(bytes: Uint8Array) {
  const header = await sharp(bytes, { failOn: 'none', limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header) return undefined;
  const { width, height, format, isProgressive } = header;
  const pixels = width * height;
  // A plain JPEG is reduced as it is read, and a plain PNG is read row by row. The others are held whole.
  const rowByRow = format === 'jpeg' ? pixels / 2 : width * Math.min(height, ROWS_HELD) * 8 + pixels;
  return {
    pixels,
    isTooLong: Math.max(width, height) > LIMITS.imageSide,
    bytesToShrink: 3 * bytes.length + (isProgressive || format === 'webp' ? pixels * 8 : rowByRow),
  };
}
