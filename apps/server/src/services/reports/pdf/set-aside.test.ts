import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  connect,
  createTestDatabase,
  errorOf,
  setUpGate,
  startTestServer,
  uploadFiles,
} from '../../../testing';
import { buildServer, serveProgram } from '../../../testing/server-process';

// Loaded into the typesetter. A comment of KILL-ONCE kills it once, and one of KILL for as long as the file is there.
const SABOTEUR = `
  const fs = require('node:fs');
  if (process.send) process.prependListener('message', (task) => {
    const word = /KILL(-ONCE)?/.exec(JSON.stringify(task, (_, value) => (value?.type === 'Buffer' ? 0 : value)))?.[0];
    if (!word || !fs.existsSync(__dirname + '/' + word)) return;
    if (word === 'KILL-ONCE') fs.rmSync(__dirname + '/' + word);
    process.kill(process.pid, 'SIGKILL');
  });`;

let program, database, gate, manager, inspector;
const inData = (name: string) => join(database.env.DATA_DIR, name);

beforeAll(async () => {
  await buildServer();
  database = await createTestDatabase();
  const server = await startTestServer(database.env);
  const org = await server.createOrg();
  gate = await setUpGate(org);
  await server.close();
  await writeFile(inData('saboteur.cjs'), SABOTEUR);
  program = await serveProgram({ ...database.env, NODE_OPTIONS: `--require ${inData('saboteur.cjs')}` });
  [manager, inspector] = [org.manager, org.inspector].map((user) => connect(program.url, user.accessToken));
});
afterAll(() => program.stop().then(database.drop));

async function send(comment: string) {
  const filled = gate.fill({ comment });
  await inspector.inspections.submit({ body: filled.body });
  await uploadFiles({ api: inspector }, filled);
  return { id: filled.body.id };
}

const eventually = (params, wanted) =>
  vi.waitFor(async () => expect(await manager.reports.get({ params })).toMatchObject(wanted), {
    timeout: 50_000,
    interval: 200,
  });
const WITH_PDF = { pdfPath: expect.stringMatching(/\.pdf$/) };

test('a typesetter that is killed while it holds two reports makes both, unasked', async () => {
  await writeFile(inData('KILL-ONCE'), '');
  for (const sent of await Promise.all([send('KILL-ONCE'), send('KILL-ONCE')]))
    await eventually(sent, WITH_PDF);
  await expect(rm(inData('KILL-ONCE'))).rejects.toThrow('ENOENT');
});

test('a report that keeps killing it is set aside alone, until a manager tries again', async () => {
  await writeFile(inData('KILL'), '');
  const [params, other] = await Promise.all([send('KILL'), send('Harmless')]);
  await eventually(other, WITH_PDF);
  await eventually(params, { pdfSetAside: true, pdfPath: null });
  expect((await manager.reports.setAsidePdfs()).items).toMatchObject([params]);

  await rm(inData('KILL'));
  const rejection = await errorOf(inspector.reports.pdf({ params }));
  expect(rejection).toMatchObject({ status: 409, code: 'pdfSetAside' });
  expect(await manager.reports.retryPdf({ params })).toMatchObject({ pdfSetAside: false });
  await eventually(params, WITH_PDF);
  expect((await manager.reports.setAsidePdfs()).items).toEqual([]);
});
