import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { readMedia } from '../adapters/media-store';
import { withResources } from '../resources';
import { connect, createTestDatabase, startTestServer, uploadFiles } from '../testing';
import { damage, lose, storeEveryKindOfFile } from '../testing/lost-media';
import { buildServer, runProgram, serveProgram } from '../testing/server-process';
import { TEST_STORES } from '../testing/test-stores';

const loadgate = (env, ...args) => runProgram(env, ...args).finished;
const faultsIn = ({ output }) => (output.match(/^(missing|damaged) \S+/gm) ?? []).sort();

beforeAll(buildServer);

describe.each(TEST_STORES)('on $store', { timeout: 180_000 }, ({ createStore }) => {
  async function emptyInstallation() {
    const { env, drop } = await createTestDatabase();
    onTestFinished(drop);
    return { ...env, ...(await createStore()) };
  }

  async function filledInstallation() {
    const env = await emptyInstallation();
    const server = await startTestServer(env);
    const filled = await storeEveryKindOfFile(server).finally(server.close);
    return { env, media: server.ctx.media, ...filled };
  }

  test('a backup fails naming each file that it lacks, and is restored only knowingly', async () => {
    const { env, media, org, sent, paths } = await filledInstallation();
    const goodPhoto = await readMedia(media, paths.photo);
    const [missing, damaged] = [
      [paths.signature, paths.sheetFile],
      [paths.photo, paths.annotated, paths.pdf, paths.scan],
    ];
    for (const path of missing) await lose(media, path);
    for (const path of damaged) await damage(media, path);
    const faults = [
      ...missing.map((path) => `missing ${path}`),
      ...damaged.map((path) => `damaged ${path}`),
    ].sort();

    const failed = await loadgate(env, 'backup', join(env.DATA_DIR, 'first'));
    expect([failed.code, faultsIn(failed)]).toEqual([1, faults]);
    expect(failed.output).toContain('--allow-missing 6');
    const folder = join(env.DATA_DIR, 'second');
    expect(await loadgate(env, 'backup', folder, '--allow-missing', '6')).toMatchObject({ code: 0 });

    const target = await emptyInstallation();
    for (const allowance of [[], ['--allow-missing', '5']]) {
      const refused = await loadgate(target, 'restore', folder, ...allowance);
      expect([refused.code, faultsIn(refused)]).toEqual([1, faults]);
    }
    // A good copy in the store outlives the backup's damaged one.
    await withResources(target, (resources) => resources.media.put(paths.photo, goodPhoto));
    expect(await loadgate(target, 'restore', folder, '--allow-missing', '6')).toMatchObject({ code: 0 });

    const server = await startTestServer(target);
    onTestFinished(server.close);
    expect(await readMedia(server.ctx.media, paths.photo)).toEqual(goodPhoto);
    const receipt = await connect(server.url, org.inspector.accessToken).inspections.submit({
      body: sent.body,
    });
    expect(receipt.missingMedia).toEqual([sent.files[0].id, sent.files[2].id]);
  });

  test('a check beside the running server lists lost files, has tablets asked for them, and the PDF made again', async () => {
    const { env, media, org, gate, sent, paths } = await filledInstallation();
    const server = await serveProgram(env);
    onTestFinished(() => server.stop());
    const tablet = connect(server.url, org.inspector.accessToken);
    const other = await gate.submit({}, { api: tablet });
    await uploadFiles({ api: tablet }, other);
    const soon = (assertion) => vi.waitFor(assertion, { timeout: 50_000, interval: 200 });
    // Made by its job, which would otherwise still be waiting, and make the lost PDF again before the check.
    await soon(async () => expect((await tablet.reports.get({ params: other })).pdfPath).not.toBeNull());
    const { pdfPath } = await tablet.reports.get({ params: other });
    await damage(media, paths.photo);
    await lose(media, pdfPath);
    const putScanBack = await lose(media, paths.scan);

    const first = await loadgate(env, 'check');
    expect([first.code, faultsIn(first)]).toEqual([
      1,
      [`damaged ${paths.photo}`, `missing ${pdfPath}`, `missing ${paths.scan}`],
    ]);
    expect(first.output).toMatch(/Checking media, from file 1\n.*Files checked: 10\./s);
    await soon(async () =>
      expect((await tablet.inspections.submit({ body: sent.body })).missingMedia).toEqual([sent.files[2].id]),
    );

    await uploadFiles({ api: tablet }, sent);
    await putScanBack();
    await soon(async () => expect((await tablet.reports.get({ params: other })).pdfRemadeAt).toBeDefined());
    expect(await loadgate(env, 'check')).toEqual({
      code: 0,
      output: expect.stringContaining('Missing or damaged: 0.'),
    });
    await soon(async () => expect((await readdir(env.DATA_DIR)).join()).not.toContain('reports-to-update'));
  });
});
