import { expect, onTestFinished, test } from 'vitest';
import { openLive, setUpGate, sharedTestServer } from '../../testing';

const MASTER_DATA = { type: 'changed', what: 'masterData' };
const PROFILE = { type: 'changed', what: 'profile' };

async function setUp() {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  async function listen(user, changes = true) {
    const socket = await openLive(server.url, user.accessToken, { changes });
    onTestFinished(socket.close);
    return socket;
  }
  const block = () =>
    org.manager.api.vehicles.update({ params: gate.vehicle, body: { blockedReason: 'Leak' } });
  return { server, org, gate, listen, block };
}

test('a block is announced to the staff who asked, once it can be fetched, and to nobody else', async () => {
  const { server, org, gate, listen, block } = await setUp();
  const stranger = (await server.createOrg()).admin;
  const carrier = await org.addUser('carrier', { carrierId: gate.carrier.id });
  const query = { branchId: org.branchId };
  const { cursor } = await org.inspector.api.sync.master({ query });
  const [inspector, strangerSocket, ...alertsOnly] = await Promise.all([
    listen(org.inspector),
    listen(stranger),
    listen(carrier),
    listen(org.manager, false),
  ]);

  const blocking = block();
  expect(await inspector.next()).toEqual(MASTER_DATA);
  const { vehicles } = await org.inspector.api.sync.master({ query: { ...query, since: cursor } });
  expect(vehicles).toMatchObject([{ blockedReason: 'Leak' }]);
  await blocking;

  // Each socket's next message shows that it got nothing before it.
  await gate.submit({ nok: ['horn'] });
  for (const socket of alertsOnly) expect(await socket.next()).toMatchObject({ type: 'alert' });
  for (const what of ['passes', 'defects']) expect(await inspector.next()).toEqual({ type: 'changed', what });
  for (const { refreshToken } of [org.inspector, stranger])
    await server.api.auth.logout({ body: { refreshToken } });
  expect([await inspector.next(), await strangerSocket.next()]).toEqual([4401, 4401]);
});

test("an inspection does not make another branch's tablets fetch", async () => {
  const { org, gate, listen, block } = await setUp();
  const branch = await org.admin.api.branches.create({ body: { name: 'Elsewhere' } });
  const elsewhere = await listen(await org.addUser('inspector', { branchIds: [branch.id] }));
  await gate.submit({ nok: ['horn'] });
  await block();
  expect(await elsewhere.next()).toEqual(MASTER_DATA);
});

test("typing a template's draft is not announced, and publishing it is", async () => {
  const { org, gate, listen } = await setUp();
  const { api } = org.admin;
  const socket = await listen(org.inspector);
  await api.templates.update({ params: gate.template, body: { name: 'Renamed' } });
  await api.users.update({ params: org.inspector, body: { displayName: 'Ines' } });
  expect(await socket.next()).toEqual(PROFILE);
  await api.templates.publish({ params: gate.template });
  expect(await socket.next()).toEqual(MASTER_DATA);
  await api.branches.update({ params: { id: org.branchId }, body: { timezone: 'Asia/Tokyo' } });
  expect(await socket.next()).toEqual(PROFILE);
});
