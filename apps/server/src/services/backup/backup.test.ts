import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { withResources } from '../../resources';
import { connect, createTestDatabase, startTestServer } from '../../testing';
import { contentsOf, fillInstallation } from '../../testing/installation';
import { startMailMock } from '../../testing/notice-mocks';
import { buildServer, runProgram } from '../../testing/server-process';
import { verifyBackup } from './backup-folder';
import { restoreBackup } from './restore';

let source, mail, folder, org, before, cursor;
const loadgate = (env, ...args) => runProgram(env, ...args).finished;

beforeAll(async () => {
  await buildServer();
  // Always embedded, so that the run on PostgreSQL tests the move from one to the other.
  source = await createTestDatabase('');
  mail = Object.assign(await startMailMock(), { down: true });
  const server = await startTestServer({ ...source.env, ...mail.settings });
  ({ org } = await fillInstallation(server));
  before = await contentsOf(server, org.admin);
  ({ cursor } = await org.inspector.api.sync.master({ query: { branchId: org.branchId } }));
  await server.close();
  folder = join(source.env.DATA_DIR, 'backup');
  expect(await loadgate(source.env, 'backup', folder)).toMatchObject({ code: 0 });
});

afterAll(() => Promise.all([source.drop(), mail.close()]));

test('a restore gives back every report and file, sends the mail that was waiting, and makes tablets start over', async () => {
  const target = await createTestDatabase();
  onTestFinished(target.drop);
  expect(
    await loadgate(target.env, 'create-org', '--name', 'Other', '--admin-email', 'other@test.example'),
  ).toMatchObject({ code: 0 });
  expect(await loadgate(target.env, 'restore', folder)).toMatchObject({
    code: 1,
    output: expect.stringContaining('--replace'),
  });
  expect(await loadgate(target.env, 'restore', folder, '--replace')).toMatchObject({ code: 0 });

  mail.down = false;
  const server = await startTestServer({ ...target.env, ...mail.settings });
  onTestFinished(server.close);
  expect(before.reports).toHaveLength(3);
  expect(await contentsOf(server, org.admin)).toEqual(before);
  const tablet = connect(server.url, org.inspector.accessToken);
  expect(await tablet.sync.master({ query: { branchId: org.branchId, since: cursor } })).toMatchObject({
    reset: true,
  });
  await vi.waitFor(() => expect(mail.received).toHaveLength(2), { timeout: 30_000 });
});

test("a restore leaves alone a table that is not Loadgate's", async () => {
  const target = await createTestDatabase();
  onTestFinished(target.drop);
  await withResources(target.env, async (resources) => {
    const { db } = resources;
    await db.execute(sql`create table weighings as select 40 as tonnes`);
    await restoreBackup(resources, await verifyBackup(folder), false, () => undefined);
    expect((await db.execute(sql`select * from weighings`)).rows).toEqual([{ tonnes: 40 }]);
  });
});

test.each([
  [
    'a changed table',
    () => 'tables/inspections.jsonl',
    async (path) => writeFile(path, (await readFile(path, 'utf8')).replace('fail', 'pass')),
  ],
  ['a missing photo', () => `media/${Object.keys(before.files)[0]}`, rm],
  ['a shortened list', () => 'SHA256SUMS', (path) => writeFile(path, '')],
  ['no manifest', () => 'manifest.json', rm],
])('a backup with %s is refused before the database is opened', async (label, name, damage) => {
  const copy = join(source.env.DATA_DIR, label);
  await cp(folder, copy, { recursive: true });
  await damage(join(copy, name()));
  const DATA_DIR = join(copy, 'untouched');
  expect(await loadgate({ DATA_DIR }, 'restore', copy, '--replace')).toMatchObject({
    code: 1,
    output: expect.stringContaining(name()),
  });
  await expect(readFile(DATA_DIR)).rejects.toMatchObject({ code: 'ENOENT' });
});
