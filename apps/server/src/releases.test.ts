import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestTablet } from '@loadgate/offline/testing';
import { httpTransport } from '@loadgate/shared';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../package.json';
import { startTestServer } from './testing';
import { contentsOf } from './testing/installation';

const RELEASES = join(import.meta.dirname, '../releases');
const recorded = await readdir(RELEASES);

test('this release is recorded', () => expect(recorded).toContain(`${version}.tar.br`));

test.each(recorded)("the data folder, and a tablet's draft and queue, of %s open whole", async (name) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'loadgate-release-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await extract({ file: join(RELEASES, name), cwd: DATA_DIR, preserveOwner: false });
  const { admin, inspector, contents, disk, queuedId, draftId } = JSON.parse(
    await readFile(join(DATA_DIR, 'release.json'), 'utf8'),
  );
  const server = await startTestServer({ DATA_DIR });
  onTestFinished(server.close);
  expect(await contentsOf(server, admin)).toMatchObject(contents);

  const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
  onTestFinished(tablet.kill);
  for (const store of ['records', 'secrets'])
    for (const [key, value] of disk[store]) tablet.disk[store].set(key, value);
  for (const [path, { mimeType, bytes }] of disk.files)
    tablet.disk.files.set(path, { mimeType, bytes: new Uint8Array(bytes) });
  await tablet.open();
  // The recorded session expires one day.
  await tablet.signIn(inspector);
  expect(await tablet.device.outbox.submit(draftId)).toEqual({ blockers: [] });
  await tablet.settle();

  const read = (id) => tablet.device.api().reports.get({ params: { id } });
  const whole = {
    missingMedia: [],
    photos: [{ originalPath: expect.any(String) }],
    findings: [{ comment: 'Cord showing' }],
  };
  expect(await read(queuedId)).toMatchObject({ ...whole, result: 'fail' });
  expect(await read(draftId)).toMatchObject({ ...whole, result: 'passWithRemarks' });
});
