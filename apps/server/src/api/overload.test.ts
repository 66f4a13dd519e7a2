import { packPhotos, routes } from '@loadgate/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpGate, sharedTestServer } from '../testing';

const [ADMITTED, TABLETS] = [4, 20];

test('in a rush on a stalled disk, each upload is either stored or told when to come back', async () => {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const sent = await Promise.all(Array.from({ length: TABLETS }, () => gate.submit()));
  const blobs = (files) => files.map(({ id, original }) => ({ id, original: new Blob([original]) }));
  const upload = ({ id, files }) =>
    org.inspector.send(routes.inspections.uploadPhotos, packPhotos(id, blobs(files)));
  const missing = () =>
    Promise.all(
      sent.map(async (params) => (await org.manager.api.reports.get({ params })).missingMedia.length),
    );

  let recover;
  const recovered = new Promise((resolve) => (recover = resolve));
  const { put } = server.ctx.media;
  vi.spyOn(server.ctx.media, 'put').mockImplementation((...file) => recovered.then(() => put(...file)));
  // One user gets half.
  const limit = vi.spyOn(server.ctx.config, 'MAX_CONCURRENT_REQUESTS', 'get').mockReturnValue(2 * ADMITTED);
  onTestFinished(() => {
    recover();
    vi.restoreAllMocks();
  });

  const early = [];
  const replies = sent.map(upload);
  for (const reply of replies)
    void reply.then(({ status, headers }) => early.push([status, headers.get('retry-after')]));
  await vi.waitFor(() => expect(early.length).toBeGreaterThanOrEqual(TABLETS - ADMITTED), 20_000);
  early.push(
    await org.inspector
      .send(routes.inspections.submit, { body: gate.fill().body })
      .then(({ status, headers }) => [status, headers.get('retry-after')]),
  );
  expect(early).toEqual(Array(TABLETS - ADMITTED + 1).fill([503, '5']));

  recover();
  const answers = await Promise.all(replies);
  limit.mockRestore();
  expect(await missing()).toEqual(answers.map(({ ok }) => (ok ? 0 : 2)));
  expect((await org.manager.api.reports.list()).items).toHaveLength(TABLETS);
  await Promise.all(sent.map(upload));
  expect(await missing()).toEqual(sent.map(() => 0));
});
