import type { Report } from '@loadgate/shared';
import type { MediaStore } from '../../../adapters/media-store';
import type { Typesetter } from '../../../adapters/typesetter';
import { passContent } from './pass-content';
import { reportContent, type Picture } from './report-content';
import { splitIntoParts } from './report-parts';
import { shrinkPictures } from './shrink-pictures';

/** 280 dpi on the page. */
const PHOTO_PIXELS = 960;
/** With more, the file itself could pass 100 MB, and joining its parts takes several times that. */
const MANY_PHOTOS = { over: 80, pixels: 640 };
const SIGNATURE_PIXELS = 600;

const sized = (pictures: Picture[], pixels: number) =>
  pictures.flatMap(({ path }): [string, number][] => (path ? [[path, pixels]] : []));

export async function renderReport(
  report: Report,
  media: MediaStore,
  typesetter: Typesetter,
  partBytes?: number,
): Promise<Uint8Array> {
  const whole = reportContent(report);
  const parts = await splitIntoParts(whole, partBytes);
  const photoPixels = whole.photos.length > MANY_PHOTOS.over ? MANY_PHOTOS.pixels : PHOTO_PIXELS;

  async function typeset({ content, bytes }: (typeof parts)[number], index: number) {
    const wanted = new Map([
      ...sized(content.photos, photoPixels),
      ...sized(content.signatures, SIGNATURE_PIXELS),
    ]);
    const shrunk = await shrinkPictures([...wanted], media, typesetter);
    const images = new Map(
      [...shrunk].map(([path, image], at): [string, [string, Uint8Array]] => [path, [`${at}.jpg`, image]]),
    );
    const placed = ({ path, caption, absence }: Picture) => ({
      caption,
      file: (path && images.get(path)?.[0]) ?? null,
      absence,
    });
    const input = JSON.stringify({
      ...content,
      part: index + 1,
      partCount: parts.length,
      pass: index === 0 ? passContent(report) : null,
      hasFindings: whole.findings.length > 0,
      photos: content.photos.map(placed),
      signatures: content.signatures.map(placed),
    });
    return typesetter.run(
      { name: 'typeset', args: [input, [...images.values()], parts.length === 1] },
      bytes,
    );
  }

  const pdfs: Uint8Array[] = [];
  for (const [index, part] of parts.entries()) pdfs.push(await typeset(part, index));
  if (pdfs.length === 1 && pdfs[0]) return pdfs[0];
  return typesetter.run({ name: 'join', args: [pdfs, whole.documentTitle, whole.language] }, Infinity);
}
