import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { createTestTablet, recheckAll } from '@loadgate/offline/testing';
import { httpTransport } from '@loadgate/shared';
import { drizzle } from 'drizzle-orm/pglite';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../package.json';
import { openDiskMediaStore } from './adapters/disk-media-store';
import { DRIZZLE_OPTIONS } from './database/connection';
import { withResources } from './resources';
import { verifyBackup } from './services/backup/backup-folder';
import { restoreBackup } from './services/backup/restore';
import { writeBackup } from './services/backup/write-backup';
import { createTestDatabase, errorOf, startTestServer } from './testing';
import { contentsOf } from './testing/installation';
import { connect } from './testing/test-client';

const RELEASES = join(import.meta.dirname, '../releases');
const recorded = await readdir(RELEASES);

test('this release is recorded', () => expect(recorded).toContain(`${version}.tar.br`));

async function unpack(name: string) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'loadgate-release-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await extract({ file: join(RELEASES, name), cwd: DATA_DIR, preserveOwner: false });
  return { DATA_DIR, ...JSON.parse(await readFile(join(DATA_DIR, 'release.json'), 'utf8')) };
}

/** The last recorded report answers both NOKs with an OK, which releases up to 0.2.0 did not take for a repair. */
const upgraded = (contents) => ({
  ...contents,
  actions: {
    items: contents.actions.items.map(({ revision, updatedAt, ...action }) => ({
      ...action,
      status: 'done',
    })),
  },
  history: contents.history.map((vehicle) => ({ ...vehicle, openDefects: [] })),
});

test.each(recorded)('a backup in the layout of %s is restored whole', async (name) => {
  const { DATA_DIR, admin, contents } = await unpack(name);
  const folder = join(DATA_DIR, 'backup');
  // Opened directly, so that no later migration runs.
  const engine = await PGlite.create(join(DATA_DIR, 'database'));
  const source = { db: drizzle(engine, DRIZZLE_OPTIONS), media: await openDiskMediaStore(DATA_DIR) };
  await writeBackup(source, folder, () => undefined).finally(() => engine.close());

  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  await withResources(
    env,
    async (target) => void (await restoreBackup(target, await verifyBackup(folder), false, () => undefined)),
  );
  const server = await startTestServer(env);
  onTestFinished(server.close);
  expect(await contentsOf(server, admin)).toMatchObject(upgraded(contents));
});

/** The request that `fillInstallation` sent for a recorded report. */
function requestOf({ facts, evaluatedOn, result, answers, photos, signatures, ...report }, hashes) {
  const entry = (kind) => (file) => ({
    id: file.id,
    kind,
    sha256: hashes[file.originalPath],
    annotatedSha256: hashes[file.annotatedPath],
  });
  return {
    ...report,
    answers,
    media: [...signatures.map(entry('signature')), ...photos.map(entry('photo'))],
  };
}

test.each(recorded)('an inspection stored by %s gets its receipt when it is sent again', async (name) => {
  const { DATA_DIR, inspector, contents } = await unpack(name);
  const server = await startTestServer({ DATA_DIR });
  onTestFinished(server.close);
  const { accessToken } = await connect(server.url).auth.login({ body: inspector });
  const { submit } = connect(server.url, accessToken).inspections;
  expect(contents.reports).toHaveLength(3);
  for (const report of contents.reports) {
    const body = requestOf(report, contents.files);
    expect(await submit({ body })).toEqual({ id: report.id, result: report.result, missingMedia: [] });
    expect((await errorOf(submit({ body: { ...body, comment: 'Other' } }))).status).toBe(409);
  }
});

test.each(recorded)("the data folder, and a tablet's draft and queue, of %s open whole", async (name) => {
  const { DATA_DIR, admin, inspector, contents, disk, queuedId, draftId } = await unpack(name);
  const server = await startTestServer({ DATA_DIR });
  onTestFinished(server.close);
  expect(await contentsOf(server, admin)).toMatchObject(upgraded(contents));

  const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
  onTestFinished(tablet.kill);
  for (const store of ['records', 'secrets'])
    for (const [key, value] of disk[store]) tablet.disk[store].set(key, value);
  for (const [path, { mimeType, bytes }] of disk.files)
    tablet.disk.files.set(path, { mimeType, bytes: new Uint8Array(bytes) });
  tablet.online = false;
  const { master, session, queue } = await tablet.restart();
  const { vehicles, templates } = master.store.getState();
  expect(vehicles.search(vehicles.all[0].plate)).toContain(vehicles.all[0]);
  expect(templates.all).not.toEqual([]);
  expect(Object.keys(session.store.getState().timezones)).not.toEqual([]);
  expect(queue.store.getState()).toMatchObject({ pending: 1, unreadable: 0 });

  tablet.online = true;
  // The recorded session expires one day.
  await tablet.signIn(inspector);
  // The queued inspection refused the same truck, so the draft asks about that defect.
  await tablet.device.defects.applyStored(draftId);
  await recheckAll(tablet.device, draftId);
  expect(await tablet.device.outbox.submit(draftId)).toEqual({ blockers: [] });
  await tablet.settle();

  const read = (id) => tablet.device.api().reports.get({ params: { id } });
  const whole = {
    missingMedia: [],
    photos: [{ originalPath: expect.any(String) }],
    findings: [{ comment: 'Cord showing' }],
  };
  expect(await read(queuedId)).toMatchObject({ ...whole, result: 'fail' });
  const photos = [...whole.photos, ...whole.photos];
  expect(await read(draftId)).toMatchObject({ ...whole, photos, result: 'passWithRemarks' });
});
