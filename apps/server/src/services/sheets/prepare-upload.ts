import { LIMITS } from '@loadgate/shared';
import { readImageHeader } from '../../adapters/image-header';
import type { Typesetter } from '../../adapters/typesetter';
import { TypesetterDied } from '../../adapters/typesetter-process';
import { RequestError } from '../support/request-error';

const PDF_TAIL_BYTES = 4096;
const field = 'file';

// Only these reach sharp, which would also draw an SVG. The head of the file is read as Latin-1.
const IMAGE_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;

async function prepareImage(typesetter: Typesetter, upload: Buffer): Promise<Uint8Array> {
  const damaged = new RequestError(422, 'sheetImageDamaged', { field });
  const header = await readImageHeader(upload);
  if (!header) throw damaged;
  if (header.pixels > LIMITS.imagePixels)
    throw new RequestError(413, 'photoPixels', { field, values: { megapixels: LIMITS.imagePixels / 1e6 } });
  if (header.isTooLong)
    throw new RequestError(413, 'imageSide', { field, values: { pixels: LIMITS.imageSide } });
  const image = await typesetter.run({ name: 'libraryImage', args: [upload] }, header.bytesToShrink);
  if (!image) throw damaged;
  return image;
}

async function checkPdf(typesetter: Typesetter, upload: Buffer): Promise<void> {
  // A cut-off download often still opens, with its last pages blank.
  const isWhole = upload.includes('%%EOF', Math.max(0, upload.length - PDF_TAIL_BYTES));
  const state = isWhole && (await typesetter.run({ name: 'checkPdf', args: [upload] }, 4 * upload.length));
  if (state !== 'readable')
    throw new RequestError(422, state === 'locked' ? 'sheetPdfLocked' : 'sheetPdfDamaged', { field });
}

/** What the library stores of an image or a PDF, whatever its name says. */
export async function prepareUpload(typesetter: Typesetter, upload: Buffer) {
  if (upload.length === 0) throw new RequestError(422, 'sheetFileEmpty', { field });
  const head = upload.toString('latin1', 0, 1024);
  try {
    if (IMAGE_SIGNATURE.test(head))
      return { bytes: await prepareImage(typesetter, upload), extension: 'jpg' };
    if (!head.includes('%PDF-')) throw new RequestError(415, 'sheetFileType', { field });
    await checkPdf(typesetter, upload);
    return { bytes: upload, extension: 'pdf' };
  } catch (error) {
    throw error instanceof TypesetterDied ? new RequestError(413, 'fileTooComplex', { field }) : error;
  }
}
