import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@loadgate/shared';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { plainImage, errorOf, sha256, startTestServer, uploadFiles } from '../../testing';
import { damage, lose, storeEveryKindOfFile } from '../../testing/lost-media';
import { pdfContents } from '../../testing/pdf-contents';
import { TEST_STORES } from '../../testing/test-stores';

const HARMS = [
  ['deleted', lose],
  ['damaged', damage],
];

function readerOf({ manager }) {
  return {
    report: (params) => manager.api.reports.get({ params }),
    pdf: async (params) => (await manager.api.reports.pdf({ params })).bytes,
    file: (path) => manager.api.media.get({ params: { '*': path } }),
  };
}

describe.each(TEST_STORES)('on $store', ({ createStore }) => {
  let server, media, org, gate, paths, read;
  beforeAll(async () => {
    server = await startTestServer(await createStore());
    ({ media } = server.ctx);
    ({ org, gate, paths } = await storeEveryKindOfFile(server));
    read = readerOf(org);
  });
  afterAll(() => server.close());

  async function refusedTruck() {
    const sent = await gate.submit({ nok: ['tyres'] });
    await uploadFiles(org.inspector, sent);
    const pdf = await read.pdf(sent);
    const report = await read.report(sent);
    return { sent, pdf, report, photo: report.photos[0] };
  }

  test.each(HARMS)('a %s photo is not served, is wanted again, and a tablet repairs it', async (_, harm) => {
    const { sent, report, photo } = await refusedTruck();
    await harm(media, photo.annotatedPath);
    expect(await errorOf(read.file(photo.annotatedPath))).toMatchObject({ status: 404, code: 'fileLost' });
    expect(await read.report(sent)).toMatchObject({
      missingMedia: [photo.id],
      lostMedia: [photo.id],
      photos: [{ originalPath: photo.originalPath, annotatedPath: null }],
    });
    const receipt = () => org.inspector.api.inspections.submit({ body: sent.body });
    expect((await receipt()).missingMedia).toEqual([photo.id]);

    await uploadFiles(org.inspector, { ...sent, files: sent.files.slice(2) });
    expect((await receipt()).missingMedia).toEqual([]);
    expect(await read.report(sent)).toEqual(report);
    expect(sha256((await read.file(photo.annotatedPath)).bytes)).toBe(sha256(sent.files[2].annotated));
  });

  test.each(HARMS)('sending a %s photo again repairs it before anyone has noticed', async (_, harm) => {
    const { sent, photo } = await refusedTruck();
    await harm(media, photo.originalPath);
    await uploadFiles(org.inspector, sent);
    expect(sha256((await read.file(photo.originalPath)).bytes)).toBe(sha256(sent.files[2].original));
  });

  test.each(HARMS)('the PDF shows a %s signature as missing until it is back', async (_, harm) => {
    const sent = await gate.submit();
    await uploadFiles(org.inspector, { ...sent, files: sent.files.slice(0, 1) });
    await harm(media, (await read.report(sent)).signatures[0].originalPath);
    await uploadFiles(org.inspector, { ...sent, files: sent.files.slice(1) });
    const { text } = await pdfContents(await read.pdf(sent));
    expect(text).toMatch(/Files missing or damaged on the server: 1.*Signatures.*File missing on the server/);
    expect(text).not.toContain('made again');

    await uploadFiles(org.inspector, sent);
    const whole = await pdfContents(await read.pdf(sent));
    expect(whole.text).not.toMatch(/missing|made again/);
    expect(whole.images).toHaveLength(2);
  });

  test.each(HARMS)('a %s PDF is made again once and says so, until the first comes back', async (_, harm) => {
    const { sent, pdf, report } = await refusedTruck();
    const putBack = await harm(media, report.pdfPath);
    const remade = await read.pdf(sent);
    expect(await read.pdf(sent)).toEqual(remade);
    expect((await read.file(report.pdfPath)).bytes).toEqual(remade);
    const { text, images } = await pdfContents(remade);
    expect(text).toMatch(/Do not load.*The first PDF was lost\. It was made again/);
    expect(images).toHaveLength(3);
    expect((await read.report(sent)).pdfRemadeAt).toEqual(expect.any(String));

    await putBack();
    expect(await read.report(sent)).toEqual(report);
    expect(sha256(await read.pdf(sent))).toBe(sha256(pdf));
  });

  test('a damaged sheet file is not served, and uploading it again repairs it', async () => {
    await damage(media, paths.sheetFile);
    expect((await errorOf(read.file(paths.sheetFile))).code).toBe('fileLost');
    await org.manager.api.library.upload({ files: { file: new Blob([await plainImage('png', 'blue')]) } });
    expect(paths.sheetFile).toContain(sha256((await read.file(paths.sheetFile)).bytes));
  });

  test('a damaged photo is not copied to a sheet', async () => {
    await damage(media, paths.photo);
    const copying = org.manager.api.library.copyPhoto({ body: { path: paths.photo } });
    expect((await errorOf(copying)).code).toBe('fileLost');
  });

  test('a store that does not answer gives 503, and no file is taken for lost', async () => {
    const { sent, report, photo } = await refusedTruck();
    const open = vi.spyOn(media, 'open').mockRejectedValue(Object.assign(new Error('Down'), { code: 'EIO' }));
    onTestFinished(() => open.mockRestore());
    expect((await errorOf(read.file(photo.originalPath))).status).toBe(503);
    expect((await org.manager.send(routes.reports.pdf, { params: sent })).status).toBe(503);
    expect(await read.report(sent)).toEqual(report);
  });
});

test('while the media disk is away no upload lands in its place, and afterwards all is as it was', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { org, gate, sent, paths } = await storeEveryKindOfFile(server);
  const read = readerOf(org);
  const [report, pdf] = [await read.report(sent), await read.pdf(sent)];
  const mountPoint = join(server.ctx.config.DATA_DIR, 'media');
  await rename(mountPoint, `${mountPoint}-away`);
  await mkdir(mountPoint);

  expect((await pdfContents(await read.pdf(sent))).text).toMatch(/made again.*File missing on the server/);
  expect((await read.report(sent)).lostMedia).toHaveLength(3);
  const later = await gate.submit();
  expect((await errorOf(uploadFiles(org.inspector, later))).status).toBe(503);
  expect(await readdir(mountPoint)).toEqual([]);

  await rename(`${mountPoint}-away`, mountPoint);
  expect(await read.report(sent)).toEqual(report);
  expect(sha256(await read.pdf(sent))).toBe(sha256(pdf));
  await uploadFiles(org.inspector, later);

  // A deleted folder is not an absent disk.
  await rm(join(mountPoint, 'inspections'), { recursive: true });
  await uploadFiles(org.inspector, sent);
  expect(sha256((await read.file(paths.photo)).bytes)).toBe(sha256(sent.files[2].original));
});
