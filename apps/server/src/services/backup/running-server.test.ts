import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { holdOffCheckpoints, lockFolder, unlessBeingCopied } from '../../database/folder-lock';
import { connect, createTestDatabase, setUpGate, startTestServer, uploadFiles } from '../../testing';
import { buildServer, runProgram } from '../../testing/server-process';

const loadgate = (env, ...args) => runProgram(env, ...args).finished;

beforeAll(buildServer);

test('the embedded database is backed up whole while inspections arrive', { timeout: 180_000 }, async () => {
  const [source, target] = [await createTestDatabase(''), await createTestDatabase()];
  onTestFinished(() => Promise.all([source.drop(), target.drop()]));
  const server = await startTestServer(source.env);
  onTestFinished(server.close);
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const acknowledged = [];
  async function inspect() {
    const sent = await gate.submit({ nok: ['tyres'] });
    await uploadFiles(org.inspector, sent);
    acknowledged.push(sent.id);
  }
  await inspect();
  const [earlier] = acknowledged;

  const backups = join(source.env.DATA_DIR, 'backups');
  const folder = join(backups, 'nightly');
  let outcome;
  void loadgate(source.env, 'backup', folder).then((finished) => (outcome = finished));
  while (!outcome) await inspect();
  await server.close();
  expect(outcome).toMatchObject({ code: 0 });
  expect(acknowledged.length).toBeGreaterThan(2);
  expect(await readdir(backups)).toEqual(['nightly']);
  expect((await stat(folder)).mode & 0o077).toBe(0);

  expect(await loadgate(target.env, 'restore', folder)).toMatchObject({ code: 0 });
  const restored = await startTestServer(target.env);
  onTestFinished(restored.close);
  const { reports } = connect(restored.url, org.manager.accessToken);
  expect(await reports.get({ params: { id: earlier } })).toMatchObject({ result: 'fail', missingMedia: [] });
  // It is one moment's state: the first so many inspections, each with all its rows.
  const { rows } = await restored.ctx.db.execute(sql`
    select i.id, (select count(*)::int from inspection_files where inspection_id = i.id) as files,
      (select count(*)::int from alerts where inspection_id = i.id) as alerts
    from inspections i order by received_at`);
  expect(rows).toEqual(acknowledged.slice(0, rows.length).map((id) => ({ id, files: 3, alerts: 1 })));
});

test('the server makes no checkpoint while its database is being copied', async () => {
  const { env, drop } = await createTestDatabase('');
  onTestFinished(drop);
  onTestFinished(lockFolder(env.DATA_DIR));
  const checkpoint = vi.fn(() => Promise.resolve());
  const release = await holdOffCheckpoints(env.DATA_DIR);
  await unlessBeingCopied(env.DATA_DIR, checkpoint);
  expect(checkpoint).not.toHaveBeenCalled();
  release();
  await unlessBeingCopied(env.DATA_DIR, checkpoint);
  expect(checkpoint).toHaveBeenCalledOnce();
});
