import { NetworkError, routes } from '@loadgate/shared';
import { apiError } from '@loadgate/shared/testing';
import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../accounts/clock';
import { createTestTablet, fillDraft, openTestSite, submitInspection } from '../testing';

const { submit, uploadPhoto, uploadPhotos } = routes.inspections;
const queueOf = (tablet) => tablet.device.queue.store.getState();
const stateOf = (tablet, id) => queueOf(tablet).mine.find((item) => item.id === id).state;

test('all records go first, oldest first, then their files, even if the clock was turned back', async () => {
  const { tablet, fleet, server } = await openTestSite();
  await tablet.setOnline(false);
  const ids = [];
  for (let count = 0; count < 3; count++) {
    ids.push(await submitInspection(tablet.device, fleet, { nok: 'tyres' }));
    tablet.clockOffset -= DAY_MS;
  }
  await tablet.restart();
  expect(queueOf(tablet).pending).toBe(3);
  expect(await tablet.device.outbox.report(ids[0])).toMatchObject({ result: 'fail', status: 'submitted' });

  server.calls.length = 0;
  await tablet.setOnline(true);
  const sent = server.calls.filter(({ route }) => [submit, uploadPhoto, uploadPhotos].includes(route));
  expect(sent.map(({ request }) => request.body?.id ?? `files of ${request.fields.inspectionId}`)).toEqual([
    ...ids,
    ...ids.map((id) => `files of ${id}`),
  ]);
  expect(queueOf(tablet).pending).toBe(0);
});

test('Submit tapped twice and a lost reply give one inspection and one alert', async () => {
  const { tablet, fleet, server } = await openTestSite();
  server.fail(new NetworkError(), { route: submit, times: 1, after: true });
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  const { outbox } = tablet.device;
  expect(await Promise.all([outbox.submit(id), outbox.submit(id)])).toEqual([
    { blockers: [] },
    { blockers: [] },
  ]);
  await tablet.runTimers(2000);
  expect(server.callsTo(submit)).toHaveLength(2);
  expect([server.state.inspections.size, server.state.alerts.size]).toEqual([1, 1]);
  expect(queueOf(tablet).mine).toMatchObject([{ state: 'synced' }]);
});

test('a refusal overtakes a slow photo, and both sync unaided after a restart mid-upload', async () => {
  const { tablet, fleet, server } = await openTestSite();
  const release = server.delay(uploadPhotos);
  const first = await submitInspection(tablet.device, fleet);
  await vi.waitFor(() => expect(server.callsTo(uploadPhotos)).toHaveLength(1));
  const second = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await vi.waitFor(() => expect(server.state.alerts.size).toBe(1));
  expect(server.state.files.size).toBe(0);

  tablet.kill();
  release();
  await tablet.restart();
  expect([stateOf(tablet, first), stateOf(tablet, second)]).toEqual(['synced', 'synced']);
  expect(server.state.files.size).toBe(5);
});

test.each([
  ['a reconnect', (tablet) => tablet.setOnline(false).then(() => tablet.setOnline(true))],
  ['a return to the foreground', (tablet) => tablet.device.resume()],
  ['Retry', (tablet) => tablet.device.queue.retryAll()],
])('five 503s give "Sync failed", and %s starts a new round', async (_, startRound) => {
  const { tablet, fleet, server } = await openTestSite();
  server.fail(apiError(503, 'unavailable'), { route: submit });
  const id = await submitInspection(tablet.device, fleet);
  await tablet.runTimers(29_000);
  expect([stateOf(tablet, id), server.callsTo(submit).length]).toEqual(['waiting', 4]);
  await tablet.runTimers(600_000);
  expect([stateOf(tablet, id), server.callsTo(submit).length]).toEqual(['failed', 5]);

  server.recover();
  await startRound(tablet);
  await tablet.settle();
  expect(stateOf(tablet, id)).toBe('synced');
});

test('a server that was down as a whole is noticed to be back with no action at all', async () => {
  const { tablet, fleet, server } = await openTestSite();
  server.fail(apiError(503, 'unavailable'));
  const id = await submitInspection(tablet.device, fleet);
  await tablet.runTimers(300_000);
  expect(stateOf(tablet, id)).toBe('failed');
  server.recover();
  await tablet.runTimers(60_000);
  expect(stateOf(tablet, id)).toBe('synced');
});

test('when photo 3 of 5 fails the alert is out, and only that file is sent again', async () => {
  const { tablet, fleet, server, api } = await openTestSite();
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres', photos: 5 });
  const third = tablet.device.drafts.get(id).media[2].id;
  server.fail(new NetworkError(), { when: ({ fields }) => [fields?.id, fields?.ids].join().includes(third) });
  await tablet.device.outbox.submit(id);
  await tablet.runTimers(60_000);
  expect(server.state.alerts.size).toBe(1);
  // One batch, then the six others singly, and five attempts for the one at fault.
  expect([server.callsTo(uploadPhotos).length, server.callsTo(uploadPhoto).length]).toEqual([1, 6 + 5]);
  expect((await api.reports.get({ params: { id } })).missingMedia).toEqual([third]);
  expect(queueOf(tablet)).toMatchObject({
    pending: 1,
    waiting: [{ state: 'failed', received: true, cause: 'network' }],
  });

  server.recover();
  server.calls.length = 0;
  await tablet.restart();
  expect(server.callsTo(uploadPhoto).map(({ request }) => request.fields.id)).toEqual([third]);
  expect(queueOf(tablet).pending).toBe(0);
});

test('time offline uses no attempt, and sync runs when the API answers, with no hint from the system', async () => {
  const { tablet, fleet } = await openTestSite();
  tablet.online = false;
  const id = await submitInspection(tablet.device, fleet);
  await tablet.runTimers(600_000);
  expect(tablet.device.network.getState().online).toBe(false);
  expect(queueOf(tablet).waiting).toMatchObject([{ state: 'waiting', cause: null }]);

  tablet.online = true;
  await tablet.runTimers(5000);
  expect(tablet.device.network.getState().online).toBe(true);
  expect(stateOf(tablet, id)).toBe('synced');
});

test('a send that the lost link fails only once it is back uses no attempt, and goes again at once', async () => {
  const { server, fleet, user } = await openTestSite();
  let failHungSend;
  const tablet = createTestTablet((...call) =>
    call[0] === submit && !failHungSend
      ? new Promise((_, reject) => (failHungSend = () => reject(new NetworkError())))
      : server.transport(...call),
  );
  await tablet.open();
  await tablet.signIn(user);
  const id = await submitInspection(tablet.device, fleet);
  await vi.waitFor(() => expect(failHungSend).toBeDefined());
  for (const online of [false, true]) {
    tablet.online = online;
    tablet.device.resume();
    await vi.waitFor(() => expect(tablet.device.network.getState().online).toBe(online));
  }

  failHungSend();
  await tablet.settle();
  expect(stateOf(tablet, id)).toBe('synced');
});

test.each(['/inspections', '/photos'])('a reply to %s that echoes another id is no receipt', async (path) => {
  const { server, fleet, user } = await openTestSite();
  const tablet = createTestTablet(async (...call) => {
    const reply = await server.transport(...call);
    return call[0].path.startsWith(path) ? { ...reply, id: user.id, ids: [user.id] } : reply;
  });
  await tablet.open();
  await tablet.signIn(user);
  const id = await submitInspection(tablet.device, fleet);
  await tablet.runTimers(60_000);
  expect(stateOf(tablet, id)).toBe('failed');
});

test('a 4xx stops retries, says why, holds up no other inspection, and deletes nothing', async () => {
  const { tablet, fleet, server } = await openTestSite();
  server.fail(apiError(422, 'depotOfOtherBranch'), { route: submit, times: 1 });
  const refused = await submitInspection(tablet.device, fleet);
  const next = await submitInspection(tablet.device, fleet);
  await tablet.settle();
  expect(stateOf(tablet, next)).toBe('synced');

  server.state.now = () => new Date(Date.now() + 400 * DAY_MS);
  await tablet.restart();
  await tablet.runTimers(60_000);
  expect(server.callsTo(submit)).toHaveLength(2);
  expect(queueOf(tablet).mine).toMatchObject([
    { state: 'rejected', rejections: { [refused]: { message: 'This depot belongs to another branch.' } } },
  ]);
  await tablet.device.queue.retry(refused);
  await tablet.settle();
  expect(stateOf(tablet, refused)).toBe('synced');
});

test('a file lost after Submit is named, and the others still go', async () => {
  const { tablet, fleet, server } = await openTestSite();
  await tablet.setOnline(false);
  const id = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  const [photo] = (await tablet.device.outbox.report(id)).photos;
  tablet.disk.files.delete(photo.originalPath);
  await tablet.setOnline(true);
  expect(queueOf(tablet).waiting).toMatchObject([
    { missing: [photo.id], rejections: { [photo.id]: { code: 'fileLost' } } },
  ]);
  expect(server.state.files.size).toBe(2);
});

test('a full disk stops no upload, even when the tokens need renewing', async () => {
  const { tablet, fleet, server } = await openTestSite();
  await tablet.setOnline(false);
  const id = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  tablet.disk.full = true;
  server.expireAccessTokens();
  await tablet.setOnline(true);
  expect(stateOf(tablet, id)).toBe('synced');
  expect([server.callsTo(uploadPhotos).length, server.state.files.size]).toEqual([1, 3]);
});

test('killed at any write of Submit or of the upload, the inspection arrives exactly once', async () => {
  for (let survived = 0, finished = false; !finished; survived++) {
    const { tablet, fleet, server } = await openTestSite();
    const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
    await tablet.settle();
    let writes = 0;
    tablet.disk.onAccess = ({ kind }) => kind !== 'read' && writes++ === survived && tablet.kill();
    const dying = tablet.device;
    const told = await dying.outbox.submit(id).catch(() => null);
    await dying.settled();
    finished = tablet.isRunning;
    tablet.disk.onAccess = undefined;

    const { drafts, outbox } = await tablet.restart();
    expect(Boolean(drafts.get(id))).toBe(!told);
    if (!told) await outbox.submit(id);
    await tablet.settle();
    expect([server.state.inspections.size, server.state.alerts.size, server.state.files.size]).toEqual([
      1, 1, 3,
    ]);
    expect(queueOf(tablet)).toMatchObject({ pending: 0, mine: [{ id }] });
  }
});

test('synced photos leave after 30 days; unsent ones and drafts never do', async () => {
  const { server, tablet, fleet } = await openTestSite();
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  server.fail(apiError(503, 'unavailable'), { route: routes.inspections.submit });
  const began = Date.now();
  const unsent = await submitInspection(tablet.device, fleet);
  const draft = await fillDraft(tablet.device, fleet);
  for (const [days, files] of [
    [29.9, 9],
    [30.1, 6],
    [3000, 6],
  ]) {
    tablet.clockOffset = days * DAY_MS;
    server.state.now = () => new Date(began + days * DAY_MS);
    await tablet.restart();
    await tablet.runTimers(15_000);
    expect(tablet.disk.files.size).toBe(files);
  }
  const { outbox, drafts } = await tablet.restart();
  expect(await outbox.report(unsent)).not.toBeNull();
  expect(drafts.get(draft).template).not.toBeNull();
});

test.each([true, false])(
  'work sent on a full disk never passes for lost after Clear cache is killed, still full: %s',
  async (staysFull) => {
    let kills = 0;
    for (let cleared = false; !cleared; kills++) {
      const { tablet, fleet, server } = await openTestSite();
      await tablet.setOnline(false);
      await submitInspection(tablet.device, fleet, { nok: 'tyres' });
      tablet.disk.full = true;
      await tablet.setOnline(true);
      expect(queueOf(tablet).pending).toBe(0);

      let writesLeft = kills;
      tablet.disk.full = staysFull;
      tablet.disk.onAccess = ({ kind }) => kind !== 'read' && writesLeft-- === 0 && tablet.kill();
      await tablet.device.clearCache().catch(() => undefined);
      cleared = tablet.isRunning;
      Object.assign(tablet.disk, { full: false, onAccess: undefined });
      await tablet.restart();
      expect([queueOf(tablet).waiting, server.state.inspections.size]).toEqual([[], 1]);
    }
    expect(kills).toBeGreaterThan(3);
  },
);
