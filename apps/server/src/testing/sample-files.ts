import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';

/** A valid PDF with one line of text on each page. */
export function samplePdf(pages: string[], { locked = false } = {}): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((text, index) => {
      const content = `BT /F 28 Tf 60 760 Td (${text}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  const entries = objects.map((object, index) => {
    const entry = `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return entry;
  });
  const key = `<${'ab'.repeat(32)}>`;
  const lock = locked
    ? `/ID [${key} ${key}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >>`
    : '';
  const size = objects.length + 1;
  return Buffer.from(
    `${file}xref\n0 ${size}\n0000000000 65535 f \n${entries.join('')}trailer\n<< /Size ${size} /Root 1 0 R ${lock} >>\nstartxref\n${file.length}\n%%EOF\n`,
  );
}

export const colouredImage = (background: string, width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background } });

/**
 * What a phone held upright writes: 4000×3000 sideways pixels, EXIF orientation 6, a location, and over 2 MB.
 * Seen upright, it is dark grey with a blue square in the top left corner.
 */
export async function sidewaysPhoto(): Promise<Buffer> {
  const grain = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(4000 * 3000),
  );
  const grey = await sharp(grain, { raw: { width: 4000, height: 3000, channels: 1 } })
    .linear(0.15, 60)
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const square = await colouredImage('blue', 1000, 1000).png().toBuffer();
  return sharp(grey, { raw: { width: 4000, height: 3000, channels: 3 } })
    .composite([{ input: square, left: 0, top: 2000 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '49/1 28/1 34/1' } })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** The size of an image as stored, and the strongest colour at a point given as fractions of it. */
export async function inspectImage(bytes: Uint8Array) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const colourAt = (x: number, y: number) => {
    const start = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    const channels = [...data.subarray(start, start + 3)];
    const strongest = Math.max(...channels);
    return strongest - Math.min(...channels) < 60
      ? 'grey'
      : ['red', 'green', 'blue'][channels.indexOf(strongest)];
  };
  return { size: [info.width, info.height], colourAt, exif: (await sharp(bytes).metadata()).exif };
}
