import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { LIMITS, packPhotos, routes } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import {
  plainImage,
  errorOf,
  setUpGate,
  sha256,
  sharedTestServer,
  type TestGate,
  type TestOrganisation,
  type TestServer,
  uploadFiles,
} from '../../testing';
import { closeReport } from '../reports/close-report';
import { receivePhotos } from './receive-photo';

let server: TestServer, org: TestOrganisation, gate: TestGate;
beforeAll(async () => {
  server = await sharedTestServer();
  org = await server.createOrg();
  gate = await setUpGate(org);
});

const read = (id: string) => org.manager.api.reports.get({ params: { id } });
const download = async (path: string) =>
  Buffer.from((await org.manager.api.media.get({ params: { '*': path } })).bytes);

/** Submits an inspection that lists these bytes, then sends them. */
async function uploadListed(original: Buffer) {
  const { body } = gate.fill();
  body.media[0].sha256 = sha256(original);
  await org.inspector.api.inspections.submit({ body });
  const response = await org.inspector.send(routes.inspections.uploadPhoto, {
    fields: { id: body.media[0].id, inspectionId: body.id },
    files: { original: new Blob([original]) },
  });
  return {
    status: response.status,
    message: (await response.json()).message,
    stored: (await read(body.id)).missingMedia.length === 1,
  };
}

const converted = ({ id, original, annotated }, convert) => ({
  id,
  original: original && convert(original),
  annotated: annotated && convert(annotated),
});

/** A context that notes which reports it is told are complete. */
function watched() {
  const completed: string[] = [];
  const publish = async (_tx, events) => void completed.push(...events.map((event) => event.inspectionId));
  return {
    completed,
    ctx: { ...server.ctx, db: Object.create(server.ctx.db), publish },
  };
}

test('acceptance 6: the report says what is outstanding, and keeps the original beside the annotated copy', async () => {
  const sent = await gate.submit({ nok: ['tyres'] });
  const [first, second, photo] = sent.files;
  await uploadFiles(org.inspector, { ...sent, files: [first, photo] });
  expect((await org.inspector.api.inspections.submit({ body: sent.body })).missingMedia).toEqual([second.id]);

  const report = await read(sent.id);
  expect(report.missingMedia).toEqual([second.id]);
  expect(await download(report.photos[0].originalPath)).toEqual(photo.original);
  expect(await download(report.photos[0].annotatedPath)).toEqual(photo.annotated);
  await uploadFiles(org.inspector, sent);
  expect((await read(sent.id)).missingMedia).toEqual([]);
});

test('files sent together and twice over complete the report exactly once', async () => {
  const [a, b] = [watched(), watched()];
  const sent = await gate.submit({ nok: ['tyres'] });
  await Promise.all(
    [a, b, a].flatMap(({ ctx }) =>
      sent.files.map((file) =>
        receivePhotos(ctx, org.inspector.caller, sent.id, [converted(file, (bytes) => ({ bytes }))]),
      ),
    ),
  );
  expect([...a.completed, ...b.completed]).toEqual([sent.id]);
});

test('a manager closes a report whose files never came, and one that comes later is still kept', async () => {
  const { ctx, completed } = watched();
  const sent = await gate.submit();
  await closeReport(ctx, org.manager.caller, sent.id);
  expect(await closeReport(ctx, org.admin.caller, sent.id)).toMatchObject({
    closedByName: 'Test manager',
    missingMedia: sent.missingMedia,
  });
  for (const file of sent.files)
    await receivePhotos(ctx, org.inspector.caller, sent.id, [converted(file, (bytes) => ({ bytes }))]);
  expect((await read(sent.id)).missingMedia).toEqual([]);
  expect(completed).toEqual([sent.id]);
});

test('bytes other than those listed are refused by field, and nothing is stored', async () => {
  const sent = await gate.submit({ nok: ['tyres'] });
  const [signature, , photo] = sent.files;
  const attempts = [
    [{ ...photo, original: photo.original.subarray(0, 100) }, 'original'],
    [{ ...photo, original: Buffer.alloc(0) }, 'original'],
    [{ ...photo, annotated: photo.original }, 'annotated'],
    [{ ...photo, annotated: undefined }, 'annotated'],
    [{ ...signature, annotated: photo.annotated }, 'annotated'],
    [{ ...photo, id: randomUUID() }, 'id'],
  ] as const;
  for (const [file, field] of attempts) {
    const { status, fields } = await errorOf(uploadFiles(org.inspector, { ...sent, files: [file] }));
    expect([status, Object.keys(fields)]).toEqual([422, [field]]);
  }
  expect((await read(sent.id)).missingMedia).toHaveLength(3);
});

test('a batch is stored whole or not at all, and may repeat a file', async () => {
  const sent = await gate.submit({ nok: ['tyres'] });
  const [first, second, photo] = sent.files;
  const send = (...files) =>
    org.inspector.api.inspections.uploadPhotos(
      packPhotos(
        sent.id,
        files.map((file) => converted(file, (bytes) => new Blob([bytes]))),
      ),
    );
  const large = { ...first, original: Buffer.alloc(18 * 2 ** 20) };
  const refused = [
    [422, first, { ...photo, annotated: photo.original }],
    [422, first, { ...second, original: undefined }],
    [422, first, { ...second, id: randomUUID() }],
    [400, ...Array(9).fill(first)],
    [413, large, large, large],
  ];
  for (const [status, ...files] of refused) expect((await errorOf(send(...files))).status).toBe(status);
  expect((await read(sent.id)).missingMedia).toHaveLength(3);

  expect(await send(first, first)).toEqual({ ids: [first.id, first.id] });
  expect((await org.manager.send(routes.reports.pdf, { params: sent })).status).toBe(202);
  await send(first, photo, second);
  const { missingMedia, photos } = await read(sent.id);
  expect(missingMedia).toEqual([]);
  expect(await download(photos[0].annotatedPath)).toEqual(photo.annotated);
});

test('a file is judged by its content', async () => {
  expect(await uploadListed(await plainImage('webp'))).toMatchObject({ status: 200, stored: true });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [await plainImage('gif'), Buffer.from(svg), Buffer.from('%PDF-1.4'), Buffer.alloc(0)]) {
    expect(await uploadListed(bytes)).toMatchObject({ status: 415, stored: false });
  }
});

test('a photo may have 25 MB and 100 megapixels, and no more', async () => {
  const png = await plainImage('png');
  const padded = (size: number) => Buffer.concat([png], size);
  expect(await uploadListed(padded(LIMITS.fileBytes))).toMatchObject({ status: 200, stored: true });
  expect(await uploadListed(padded(LIMITS.fileBytes + 1))).toEqual({
    status: 413,
    stored: false,
    message: 'The file passes the limit of 25 MB.',
  });

  function claiming(height: number) {
    const bytes = Buffer.from(png);
    bytes.writeUInt32BE(10_000, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
    return bytes;
  }
  expect(await uploadListed(claiming(10_000))).toMatchObject({ status: 200, stored: true });
  expect(await uploadListed(claiming(10_001))).toEqual({
    status: 413,
    stored: false,
    message: 'The image passes the limit of 100 megapixels.',
  });
});
