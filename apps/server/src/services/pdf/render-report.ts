import type { Report } from '@loadgate/shared';
import { readMedia, type MediaStore } from '../../adapters/media-store';
import { PICTURES_AT_ONCE, type Typesetter } from '../../adapters/typesetter';
import { reportContent, type Picture } from './report-content';

/** 280 dpi on the page. */
const PHOTO_PIXELS = 960;
const SIGNATURE_PIXELS = 600;

export async function renderReport(
  report: Report,
  media: MediaStore,
  typesetter: Typesetter,
): Promise<Uint8Array> {
  const content = reportContent(report);
  const images = new Map<string, [name: string, bytes: Uint8Array]>();

  async function original([path, pixels]: [string, number]) {
    const bytes = await readMedia(media, path);
    // The PDF is stored for good, so it waits for the file rather than go without.
    if (!bytes) throw new Error(`The media store has lost ${path}`);
    return { bytes, pixels };
  }

  const sized = (pictures: Picture[], pixels: number) =>
    pictures.flatMap(({ path }): [string, number][] => (path ? [[path, pixels]] : []));
  const wanted = [
    ...new Map([...sized(content.photos, PHOTO_PIXELS), ...sized(content.signatures, SIGNATURE_PIXELS)]),
  ];
  // A few at a time, so that 200 large photos never sit in memory together.
  for (let start = 0; start < wanted.length; start += PICTURES_AT_ONCE) {
    const batch = wanted.slice(start, start + PICTURES_AT_ONCE);
    const shrunk = await typesetter.shrink(await Promise.all(batch.map(original)));
    batch.forEach(([path], index) => {
      const bytes = shrunk[index];
      if (bytes) images.set(path, [`${images.size}.jpg`, bytes]);
    });
  }

  const placed = ({ path, caption, absence }: Picture) => ({
    caption,
    file: (path && images.get(path)?.[0]) ?? null,
    absence,
  });
  const [photos, signatures] = [content.photos.map(placed), content.signatures.map(placed)];
  return typesetter.typeset(JSON.stringify({ ...content, photos, signatures }), [...images.values()]);
}
