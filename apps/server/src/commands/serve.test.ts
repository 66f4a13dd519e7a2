import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { connect, createTestDatabase, errorOf, setUpGate, startTestServer, uploadFiles } from '../testing';
import { buildServer, serveProgram } from '../testing/server-process';

beforeAll(buildServer);

test('a server that starts without its media disk takes no upload until the disk is back', async () => {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  const earlier = await startTestServer(env);
  const org = await earlier.createOrg();
  const gate = await setUpGate(org);
  const [sent, waiting] = [await gate.submit(), await gate.submit()];
  await uploadFiles(org.inspector, { ...sent, files: sent.files.slice(0, 1) });
  await earlier.close();

  const mountPoint = join(env.DATA_DIR, 'media');
  await rename(mountPoint, `${mountPoint}-away`);
  const server = await serveProgram(env);
  onTestFinished(() => server.stop());
  const tablet = { api: connect(server.url, org.inspector.accessToken) };
  expect((await errorOf(uploadFiles(tablet, waiting))).status).toBe(503);
  expect(await readdir(mountPoint)).toEqual([]);

  await rename(`${mountPoint}-away`, mountPoint);
  await uploadFiles(tablet, waiting);
  expect((await tablet.api.reports.get({ params: waiting })).missingMedia).toEqual([]);
});
