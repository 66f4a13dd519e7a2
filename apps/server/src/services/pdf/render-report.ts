import type { Report } from '@loadgate/shared';
import { readMedia, type MediaStore } from '../../adapters/media-store';
import type { Typesetter } from '../../adapters/typesetter';
import { reportContent, type Picture } from './report-content';

// Half of the 1920 that tablets send, which a JPEG decoder gives almost for free; 280 dpi on the page.
const PHOTO_PIXELS = 960;
const SIGNATURE_PIXELS = 600;
/** Originals are read a few at a time, so that 200 large photos never sit in memory together. */
const BATCH_SIZE = 6;

export async function renderReport(
  report: Report,
  media: MediaStore,
  typesetter: Typesetter,
): Promise<Uint8Array> {
  const { absences, ...content } = reportContent(report);
  const images = new Map<string, [name: string, bytes: Uint8Array]>();

  async function original(path: string): Promise<Uint8Array> {
    const bytes = await readMedia(media, path);
    // The PDF is stored for good, so it waits for the file rather than go without.
    if (!bytes) throw new Error(`The media store has lost ${path}`);
    return bytes;
  }

  async function place(pictures: Picture[], pixels: number) {
    const paths = [...new Set(pictures.flatMap(({ path }) => path ?? []))];
    for (let start = 0; start < paths.length; start += BATCH_SIZE) {
      const batch = paths.slice(start, start + BATCH_SIZE);
      const shrunk = await typesetter.shrink(await Promise.all(batch.map(original)), pixels);
      batch.forEach((path, index) => {
        const bytes = shrunk[index];
        if (bytes) images.set(path, [`${images.size}.jpg`, bytes]);
      });
    }
    return pictures.map(({ path, caption }) => ({
      caption,
      file: (path && images.get(path)?.[0]) ?? null,
      absence: path ? absences.unreadable : absences.neverReceived,
    }));
  }

  const photos = await place(content.photos, PHOTO_PIXELS);
  const signatures = await place(content.signatures, SIGNATURE_PIXELS);
  return typesetter.typeset(JSON.stringify({ ...content, photos, signatures }), [...images.values()]);
}
