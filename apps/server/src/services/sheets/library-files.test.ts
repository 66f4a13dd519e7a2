import { crc32 } from 'node:zlib';
import { LIMITS } from '@loadgate/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { errorOf, sharedTestServer } from '../../testing';
import { inspectImage, colouredImage, samplePdf, sidewaysPhoto } from '../../testing/sample-files';

const server = await sharedTestServer();
const { manager, inspector } = await server.createOrg();

const upload = (bytes: Uint8Array, name = 'picture.jpg') =>
  manager.api.library.upload({
    files: { file: new File([new Uint8Array(bytes)], name, { type: 'image/jpeg' }) },
  });
const download = (path: string) => inspector.api.media.get({ params: { '*': path } });

test('an image is turned upright, sized for a tablet and stripped of its location', async () => {
  const photo = await sidewaysPhoto();
  expect((await inspectImage(photo)).exif).toBeDefined();

  const stored = await inspectImage((await download((await upload(photo)).path)).bytes);
  expect(stored.size).toEqual([1440, 1920]);
  expect([stored.colourAt(0.1, 0.1), stored.colourAt(0.9, 0.1)]).toEqual(['blue', 'grey']);
  expect(stored.exif).toBeUndefined();
});

test('a file is judged by its content, and its path names that content', async () => {
  const pdf = samplePdf(['Rules']);
  const { path } = await upload(pdf, 'holiday.jpg');
  expect(await download(path)).toEqual({ bytes: new Uint8Array(pdf), mimeType: 'application/pdf' });
  expect((await upload(pdf, 'other.pdf')).path).toBe(path);

  const webp = await upload(await colouredImage('green').webp().toBuffer(), 'rules.pdf');
  expect((await download(webp.path)).mimeType).toBe('image/jpeg');
});

test('the clear parts of a diagram become white, and a small one is not enlarged', async () => {
  const clear = await sharp({ create: { width: 40, height: 30, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
  const { bytes } = await download((await upload(clear)).path);
  expect((await sharp(bytes).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  expect((await inspectImage(bytes)).size).toEqual([40, 30]);
});

const jpeg = await colouredImage('red', 800, 600).jpeg().toBuffer();
const png = await colouredImage('red').png().toBuffer();
const longPdf = samplePdf(['One', 'Two']);

function pngClaiming(width: number, height: number) {
  const file = Buffer.from(png);
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

test.each([
  ['an empty file', Buffer.alloc(0), 422, /empty/],
  [
    'a web page',
    Buffer.from('<html><script>alert(1)</script></html>'),
    415,
    /not a JPEG, PNG or WebP image, or a PDF/,
  ],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    /not a JPEG/,
  ],
  ['a GIF', await colouredImage('red').gif().toBuffer(), 415, /not a JPEG/],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 422, /image is damaged/],
  ['half a PNG', png.subarray(0, png.length / 2), 422, /image is damaged/],
  ['over 100 megapixels', pngClaiming(10_001, 10_000), 413, /100 megapixels/],
  ['a PDF cut short', longPdf.subarray(0, longPdf.length - 200), 422, /PDF is damaged/],
  ['a PDF with no pages in it', Buffer.from('%PDF-1.7\nnothing\n%%EOF'), 422, /PDF is damaged/],
  ['a PDF with a password', samplePdf(['Secret'], { locked: true }), 422, /password/],
  ['over 25 MB', Buffer.concat([jpeg], LIMITS.fileBytes + 1), 413, /25 MB/],
])('%s is refused with its cause', async (_, bytes, status, message) => {
  const rejection = await errorOf(upload(bytes));
  expect(rejection.status).toBe(status);
  expect(rejection.message).toMatch(message);
});
