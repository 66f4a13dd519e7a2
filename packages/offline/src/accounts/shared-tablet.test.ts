import { NetworkError, routes } from '@loadgate/shared';
import { expect, test } from 'vitest';
import { fillDraft, openTestSite, submitInspection } from '../testing';
import { DAY_MS } from './clock';

const sessionOf = (tablet) => tablet.device.session.store.getState();
const queueOf = (tablet) => tablet.device.queue.store.getState();

/** `user` has the PIN 1234 and has stepped aside for `colleague`, who has 5678. */
async function twoInspectors() {
  const site = await openTestSite();
  const { tablet, server } = site;
  const colleague = server.addUser('inspector');
  await tablet.device.pins.set('1234');
  await tablet.device.session.stepAside();
  await tablet.signIn(colleague);
  await tablet.device.pins.set('5678');
  return { ...site, colleague };
}

test("one person's queued work is hidden from the next, and uploads under its author's name", async () => {
  const { tablet, server, fleet, user, colleague } = await twoInspectors();
  await tablet.setOnline(false);
  expect(await tablet.device.pins.unlock(user.id, '1234')).toEqual({ outcome: 'accepted' });
  const id = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.device.pins.unlock(colleague.id, '5678');

  await tablet.restart();
  expect(sessionOf(tablet).user.id).toBe(colleague.id);
  expect(queueOf(tablet)).toMatchObject({
    mine: [],
    waiting: [],
    pending: 1,
    others: [{ authorId: user.id, count: 1 }],
  });
  expect(await tablet.device.outbox.report(id)).toBeNull();

  server.expireAccessTokens();
  await tablet.setOnline(true);
  expect(server.state.inspections.get(id)).toMatchObject({ inspectorId: user.id, sentByName: null });
  expect(queueOf(tablet).pending).toBe(0);
});

test("no one is shown another's branch, not for a moment", async () => {
  const { tablet, server } = await openTestSite();
  const stranger = server.addUser('inspector', { branchIds: [server.addBranch('Other').id] });
  await tablet.device.session.stepAside();
  const shown = [tablet.device.master.store.getState().depots.all];
  tablet.device.master.store.subscribe(({ depots }) => shown.push(depots.all));
  await tablet.signIn(stranger);
  expect(tablet.device.master.store.getState().ready).toBe(true);
  expect(shown.flat()).toEqual([]);
});

test('five wrong PINs end it, across restarts, and the work still uploads', async () => {
  const { tablet, fleet, user, server } = await openTestSite();
  await tablet.device.pins.set('1234');
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  await tablet.device.session.stepAside();
  await tablet.device.pins.unlock(user.id, '0000');
  await tablet.device.pins.unlock(user.id, '1234');
  await tablet.device.session.stepAside();

  for (const triesLeft of [4, 3, 2, 1])
    expect(await (await tablet.restart()).pins.unlock(user.id, '0000')).toEqual({
      outcome: 'wrong',
      triesLeft,
    });
  expect(await tablet.device.pins.unlock(user.id, '0000')).toEqual({ outcome: 'ended' });
  expect(await tablet.device.pins.unlock(user.id, '1234')).toEqual({ outcome: 'ended' });
  await tablet.setOnline(true);
  expect(sessionOf(tablet)).toMatchObject({ status: 'signedOut', canSwitch: false });
  expect(server.state.inspections.size).toBe(1);
});

test('a PIN holds for 14 days, and turning the clock back gives no more', async () => {
  const { tablet, user } = await twoInspectors();
  await tablet.setOnline(false);
  for (const [days, outcome] of [
    [13.99, 'accepted'],
    [14.01, 'expired'],
    [1, 'expired'],
    [-9000, 'expired'],
  ]) {
    tablet.clockOffset = days * DAY_MS;
    expect(await (await tablet.restart()).pins.unlock(user.id, '1234')).toEqual({ outcome });
  }
});

test("a colleague's contact with the server does not extend a PIN", async () => {
  const { tablet, server, user } = await twoInspectors();
  server.state.now = () => new Date(Date.now() + 15 * DAY_MS);
  await tablet.restart();
  expect(await tablet.device.pins.unlock(user.id, '1234')).toEqual({ outcome: 'expired' });
});

test('a disabled account loses its PIN, and a manager sends its work on its behalf', async () => {
  const { tablet, server, fleet, user, colleague, manager } = await twoInspectors();
  await tablet.setOnline(false);
  await tablet.device.pins.unlock(user.id, '1234');
  const id = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  user.active = false;
  await tablet.setOnline(true);
  expect(sessionOf(tablet)).toMatchObject({ status: 'signedOut', endedBecause: 'disabled' });
  expect(await tablet.device.pins.unlock(user.id, '1234')).toEqual({ outcome: 'ended' });

  const elsewhere = server.addUser('manager', { branchIds: [server.addBranch('Other').id] });
  for (const person of [colleague, elsewhere]) {
    await tablet.signIn(person);
    await tablet.device.queue.sendOnBehalf(id);
    await tablet.settle();
    expect(queueOf(tablet)).toMatchObject({ pending: 1, waiting: [] });
  }

  await tablet.signIn(manager);
  expect(queueOf(tablet).waiting).toMatchObject([{ state: 'signedOut', canSendOnBehalf: true }]);
  await tablet.device.queue.sendOnBehalf(id);
  await tablet.settle();
  expect(server.state.inspections.get(id)).toMatchObject({
    inspectorId: user.id,
    sentByName: manager.displayName,
  });
  expect(queueOf(tablet).pending).toBe(0);
});

test('an account disabled while someone else is using the tablet loses its PIN too', async () => {
  const { tablet, user, colleague } = await twoInspectors();
  user.active = false;
  await tablet.runTimers(60_000);
  expect(await tablet.device.pins.unlock(user.id, '1234')).toEqual({ outcome: 'ended' });
  expect(sessionOf(tablet).user.id).toBe(colleague.id);
});

test('signing out with no network keeps the work, blocks "clear cache", and revokes the tokens later', async () => {
  const { tablet, server, fleet, user } = await openTestSite();
  const otherDevice = server.apiOf(user);
  const { refreshToken } = JSON.parse(tablet.disk.secrets.get(`tokens.${user.id}`));
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  const draft = await fillDraft(tablet.device, fleet);
  await tablet.device.session.signOut();
  await tablet.restart();
  await tablet.setOnline(true);

  expect(server.state.refreshTokens.has(refreshToken)).toBe(false);
  expect([...tablet.disk.secrets.keys()]).toEqual([expect.stringMatching(/^passKey/)]);
  await expect(otherDevice.me.get()).resolves.toBeDefined();
  expect(server.state.inspections.size).toBe(0);
  await expect(tablet.device.clearCache()).rejects.toThrow('pending');

  await tablet.signIn(user);
  expect(queueOf(tablet).pending).toBe(0);
  await tablet.setOnline(false);
  await tablet.device.clearCache();
  const { master, outbox } = await tablet.restart();
  expect(master.store.getState().ready).toBe(false);
  expect(tablet.disk.files.size, 'the server could not be asked whether it still has them').toBe(4);
  await tablet.setOnline(true);
  await tablet.device.clearCache();
  await tablet.settle();
  expect(tablet.disk.files.size).toBe(2);
  expect(await outbox.submit(draft)).toEqual({ blockers: [] });
});

test('a refresh that is refused signs the user out; one that gets no reply does not', async () => {
  const { tablet, server } = await openTestSite();
  server.expireAccessTokens();
  server.fail(new NetworkError(), { route: routes.auth.refresh, after: true });
  await tablet.runTimers(120_000);
  expect(sessionOf(tablet).status).toBe('signedIn');

  server.recover();
  server.state.refreshTokens.clear();
  await tablet.runTimers(5000);
  expect(sessionOf(tablet)).toMatchObject({ status: 'signedOut', endedBecause: 'expired' });
});

test('a language chosen offline holds, and reaches the server later', async () => {
  const { tablet, user } = await openTestSite();
  await tablet.setOnline(false);
  await tablet.device.session.setLanguage('fr');
  await tablet.restart();
  await tablet.setOnline(true);
  expect([sessionOf(tablet).language, user.language]).toEqual(['fr', 'fr']);
});

test('a user who is given a second branch stays in the first', async () => {
  const { tablet, server, fleet, user } = await openTestSite();
  user.branchIds = [server.addBranch('Other').id, fleet.branchId];
  await tablet.runTimers(60_000);
  expect(sessionOf(tablet)).toMatchObject({ branches: { length: 2 }, activeBranch: { id: fleet.branchId } });
});

test('a restart at the very moment that the screen changes hands shows the same person', async () => {
  const { tablet, user, colleague } = await twoInspectors();
  const handOvers = [
    [({ session }) => session.stepAside(), undefined],
    [({ pins }) => pins.unlock(user.id, '1234'), user.id],
    [({ session }) => session.signOut(), undefined],
    [({ session }) => session.signIn(colleague), colleague.id],
  ];
  for (const [handOver, expectedId] of handOvers) {
    const { device } = tablet;
    await new Promise((resolve) => {
      const stop = device.session.store.subscribe((state) => {
        if (state.user?.id !== expectedId) return;
        stop();
        resolve(tablet.kill());
      });
      handOver(device).catch(() => undefined);
    });
    await tablet.restart();
    expect(sessionOf(tablet).user?.id).toBe(expectedId);
  }
});
