import { join } from 'node:path';
import { ApiError } from '@loadgate/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect, createTestDatabase, openLive, setUpGate, startTestServer, uploadFiles } from './testing';
import { contentsOf, fillInstallation } from './testing/installation';
import { startMailMock } from './testing/notice-mocks';
import { buildServer, runProgram, serveProgram } from './testing/server-process';
import { createTestBucket } from './testing/test-stores';

async function sharedServices() {
  await buildServer();
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return { ...database.env, ...(await createTestBucket()) };
}

test(
  'one of two servers is killed under load, and nothing is lost or doubled',
  { timeout: 180_000 },
  async () => {
    const mail = await startMailMock();
    onTestFinished(mail.close);
    const env = { ...(await sharedServices()), ...mail.settings };
    const survivor = await startTestServer(env);
    onTestFinished(survivor.close);
    const doomed = await serveProgram({ ...env, DATA_DIR: join(env.DATA_DIR, 'second') });
    onTestFinished(() => doomed.stop('SIGKILL'));
    const org = await survivor.createOrg();
    const gate = await setUpGate(org);
    const live = await openLive(survivor.url, org.manager.accessToken);
    const first = { ...org.inspector, api: connect(doomed.url, org.inspector.accessToken) };

    const sent = Array.from({ length: 24 }, () => gate.fill({ nok: ['tyres'] }));
    const waiting = [...sent];
    let [handedIn, failovers] = [0, 0];
    // As behind a load balancer: a request that gets no answer is repeated on the other server.
    const either = (request) =>
      request(first).catch((error) => {
        if (error instanceof ApiError) throw error;
        failovers++;
        return request(org.inspector);
      });
    async function tablet() {
      for (let filled; (filled = waiting.pop());) {
        await either((sender) => sender.api.inspections.submit({ body: filled.body }));
        if (++handedIn === 12) void doomed.stop('SIGKILL');
        for (const file of filled.files)
          await either((sender) => uploadFiles(sender, { ...filled, files: [file] }));
      }
    }
    await Promise.all([tablet(), tablet(), tablet(), tablet()]);
    expect(failovers).toBeGreaterThan(0);

    const ids = sent.map(({ body }) => body.id).sort();
    const heard = [];
    while (heard.length < ids.length) heard.push((await live.next()).alert.inspectionId);
    expect(heard.sort()).toEqual(ids);

    const { reports, alerts } = await vi.waitFor(
      async () => {
        const contents = await contentsOf(survivor, org.admin);
        expect(contents.reports.filter(({ pdfPath }) => !pdfPath)).toEqual([]);
        // A server that dies between sending a mail and noting it sends that one twice, under one id.
        const mailIds = mail.received.map(({ source }) => source.match(/^Message-ID:\s+(\S+)/m)[1]);
        expect(new Set(mailIds).size).toBe(ids.length);
        return contents;
      },
      { timeout: 120_000, interval: 1000 },
    );
    expect(alerts.items.map(({ inspectionId }) => inspectionId).sort()).toEqual(ids);
    for (const { body, files } of sent) {
      const { photos, signatures } = reports.find(({ id }) => id === body.id);
      const read = async ({ originalPath }) =>
        Buffer.from((await org.manager.api.media.get({ params: { '*': originalPath } })).bytes);
      expect(await Promise.all([...signatures, ...photos].map(read))).toEqual(
        files.map(({ original }) => original),
      );
    }
  },
);

test('a running installation on PostgreSQL and S3 is backed up and restored to another', async () => {
  const [from, to] = [await sharedServices(), await sharedServices()];
  const source = await startTestServer(from);
  onTestFinished(source.close);
  const { org } = await fillInstallation(source);
  const folder = join(from.DATA_DIR, 'backup');
  expect(await runProgram(from, 'backup', folder).finished).toMatchObject({ code: 0 });
  expect(await runProgram(to, 'restore', folder).finished).toMatchObject({ code: 0 });

  const target = await startTestServer(to);
  onTestFinished(target.close);
  const restored = await contentsOf(target, org.admin);
  expect(Object.keys(restored.files)).toHaveLength(11);
  expect(restored).toEqual(await contentsOf(source, org.admin));
});

test('a bucket that cannot be reached is refused at start, by name', async () => {
  await expect(
    startTestServer({ ...(await sharedServices()), S3_SECRET_ACCESS_KEY: 'wrong' }),
  ).rejects.toThrow('S3_BUCKET');
});
