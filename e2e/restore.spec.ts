import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { pdfContents } from '../apps/server/src/testing/pdf-contents';
import { test as base, expect, ONLINE_ONLY, screenshots, shown, signIn, submitSignIn } from './support';
import { answer, finishInspection, reportDefect, startInspection } from './support/inspection';
import { startServerProcess } from './support/server';

const PROGRAM = join(import.meta.dirname, '../apps/server/dist/cli.js');

/** A server of its own on the embedded database, and the operator's commands. */
async function install() {
  const folder = await mkdtemp(join(tmpdir(), 'loadgate-restore-'));
  const env = { DATA_DIR: join(folder, 'data') };
  const backup = join(folder, 'backup');
  const loadgate = (...args: string[]) => promisify(execFile)(process.execPath, [PROGRAM, ...args], { env });
  const server = await startServerProcess(env);
  let running = server;
  return {
    server,
    backUp: () => loadgate('backup', backup),
    async restore() {
      await running.stop();
      await loadgate('restore', backup, '--replace');
      running = await startServerProcess({ ...env, PORT: new URL(server.url).port });
    },
    remove: () => running.stop().then(() => rm(folder, { recursive: true })),
  };
}

const test = base.extend<object, { installation: Awaited<ReturnType<typeof install>> }>({
  installation: [
    async ({}, use) => {
      const installation = await install();
      await use(installation);
      await installation.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: [({ installation }, use) => use(installation.server), { scope: 'worker' }],
});

test.use(ONLINE_ONLY);

test('refusals on a truck and a version that a restore took away go again after a sign-in, and stay refusals', async ({
  page,
  org,
  fleet,
  link,
  installation,
}) => {
  test.slow();
  const { vehicles, templates, reports, alerts } = org.manager.api;
  async function publishWith(label: string, critical: boolean) {
    const [section] = fleet.template.sections;
    const extra = { id: 'extra', label: { en: label }, type: 'okNokNa', critical } as const;
    const sections = [{ ...section!, points: [...section!.points, extra] }];
    await templates.update({ params: fleet.template, body: { sections } });
    await templates.publish({ params: fleet.template });
  }
  async function refuseTruck() {
    await startInspection(page, { plate: 'NEW-1' });
    await answer(page, 'tyres', 'ok');
    await answer(page, 'lights', 'ok');
    await reportDefect(page, 'extra', 'Cut through');
    const id = await finishInspection(page);
    await shown(page, 'refusal-done').click();
    return id;
  }

  await installation.backUp();
  await vehicles.create({ body: { carrierId: fleet.carrier.id, plate: 'NEW-1', type: 'rigid' } });
  await publishWith('Earthing cable', true);
  await signIn(page, org.inspector);
  const synced = await refuseTruck();
  const report = (id: string) => reports.get({ params: { id } });
  await expect.poll(() => report(synced).catch(() => null)).toMatchObject({ missingMedia: [] });
  link.cut();
  const queued = await refuseTruck();

  await installation.restore();
  await publishWith('Mud flaps', false);
  // The records are held back until the sync screen has been read.
  let letThrough: () => void = () => undefined;
  const screenRead = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(`${link.url}/inspections`, (route) => screenRead.then(() => route.continue()));
  link.restore();
  // The backup is older than this sign-in.
  await expect(shown(page, 'session-ended')).toContainText('Sign in again');
  await screenshots(page, 'restore-sign-in');
  await submitSignIn(page, org.inspector);
  await shown(page, 'home-sync-status').click();
  await expect(shown(page, 'upload-resending')).toContainText('The server no longer has this inspection');
  await expect(shown(page, 'upload-card')).toHaveCount(2);
  await screenshots(page, 'restore-sync');
  letThrough();
  await expect(shown(page, 'upload-card')).toHaveCount(0);

  for (const inspectionId of [synced, queued]) {
    expect(await report(inspectionId)).toMatchObject({ result: 'fail', recovered: true, missingMedia: [] });
    expect((await alerts.list({ query: { inspectionId } })).items).toMatchObject([{ kind: 'refused' }]);
  }
  await page.goto(`/app/reports/${synced}`);
  await expect(shown(page, 'report-note')).toContainText('Recovered after a backup was restored');
  await screenshots(page, 'restore-report');
  const pdf = await reports.pdf({ params: { id: synced } });
  expect((await pdfContents(pdf.bytes)).text).toMatch(
    /Recovered after a backup was restored.*Earthing cable/,
  );
});
