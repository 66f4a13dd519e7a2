import { once } from 'node:events';
import { connect } from 'node:net';
import { LIMITS, LIVE_CLOSE_CODES, routes } from '@loadgate/shared';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { readConfig } from '../config';
import { openLive, send, setUpGate, startTestServer, uploadFiles } from '../testing';
import { WAITING_LIMITS } from './support/waiting-room';

const MEGABYTE = 1024 * 1024;
const [DEPOT, ELSEWHERE] = ['192.0.2.1', '192.0.2.2'];
const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 50 });
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

let server, org, other, gate;
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: '127.0.0.1', LOG_LEVEL: 'silent' });
  [org, other] = [await server.createOrg(), await server.createOrg()];
  gate = await setUpGate(other);
});
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

const setLimit = (name, value) => vi.spyOn(server.ctx.config, name, 'get').mockReturnValue(value);
const as = (user) => ({ authorization: `Bearer ${user.accessToken}` });
const from = (address) => ({ 'x-forwarded-for': address });
const json = (bytes) => ({ 'content-type': 'application/json', 'content-length': bytes });
const headOf = (line, headers) =>
  `${line} HTTP/1.1\r\nhost: test\r\n${Object.entries(headers)
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('')}\r\n`;

/** Sends the start of a request, and then nothing. `status` is set once the server has answered. */
async function stall(line, headers, start: (string | Buffer)[] = [], url = server.url) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  const stalled = { socket, status: undefined };
  socket.once('data', (reply) => (stalled.status = Number(String(reply).split(' ')[1])));
  for (const piece of [headOf(line, headers), ...start])
    await new Promise((written) => socket.write(piece, written));
  return stalled;
}

const FORM_START = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const stallUpload = (user, file, url?) =>
  stall(
    'POST /media',
    { ...as(user), 'content-type': 'multipart/form-data; boundary=x', 'content-length': file.length + 1000 },
    [FORM_START, file],
    url,
  );
const refused = (stalled) => stalled.filter(({ status }) => status === 503).length;

/** Keeps each request for /health in progress until the test ends. */
function holdHealthChecks() {
  const { db } = server.ctx;
  const execute = db.execute.bind(db);
  const ended = new Promise((resolve) => onTestFinished(resolve));
  const isCheck = (query) => db.dialect.sqlToQuery(query).sql === 'select 1';
  return vi.spyOn(db, 'execute').mockImplementation((query) => (isCheck(query) ? ended : execute(query)));
}

/** Not an image, so it gets 415 once the server has held all of it. */
const largestFile = Buffer.alloc(LIMITS.fileBytes);
const fourLargestUploads = (user) =>
  Promise.all(
    times(4, () =>
      send(
        server.url,
        user.accessToken,
        { method: 'POST', path: '/media' },
        { files: { file: new Blob([largestFile]) } },
      ).then(({ status }) => status),
    ),
  );
const signIn = async (address) =>
  (
    await send(server.url, undefined, routes.auth.login, {
      body: { email: other.inspector.email, password: other.inspector.password },
      headers: from(address),
    })
  ).status;

test("one user's stalled uploads leave room for others, and their share comes back when they hang up", async () => {
  const stalled = [];
  for (let n = 0; n < 8; n++) stalled.push(await stallUpload(org.manager, largestFile));
  await eventually(() => expect(refused(stalled)).toBe(4));
  expect(await fourLargestUploads(other.manager)).toEqual([415, 415, 415, 415]);

  for (const { socket } of stalled) socket.destroy();
  await eventually(async () => expect(await fourLargestUploads(org.manager)).toEqual([415, 415, 415, 415]));
});

test("half-sent JSON counts against its user's share of memory, with or without a stated length", async () => {
  const stalled = await Promise.all(
    times(30, () => stall('POST /inspections', { ...as(org.inspector), ...json(LIMITS.jsonBytes) }, ['{'])),
  );
  await eventually(() => expect(refused(stalled)).toBe(10));
  const chunked = await stall(
    'POST /inspections',
    { ...as(org.inspector), 'content-type': 'application/json', 'transfer-encoding': 'chunked' },
    [`${LIMITS.jsonBytes.toString(16)}\r\n`, Buffer.alloc(4.5 * MEGABYTE, ' ')],
  );
  await eventually(() => expect(chunked.status).toBe(503));
  await uploadFiles(other.inspector, await gate.submit());
});

test('one user gets at most half of the requests in progress', async () => {
  setLimit('MAX_CONCURRENT_REQUESTS', 40);
  const stalled = await Promise.all(
    times(50, () => stall('POST /branches', { ...as(org.admin), ...json(99) })),
  );
  await eventually(() => expect(refused(stalled)).toBe(30));
  await Promise.all(times(6, () => gate.submit()));
  expect(await signIn(DEPOT)).toBe(200);
});

test('requests left waiting behind another on a closed connection free their places', async () => {
  setLimit('MAX_CONCURRENT_REQUESTS', 20);
  const user = await org.addUser('manager');
  const checks = holdHealthChecks();
  const { socket } = await stall('GET /health', as(user), [headOf('GET /health', as(user)).repeat(30)]);
  await eventually(() => expect(checks.mock.calls.length).toBeGreaterThanOrEqual(10));
  checks.mockRestore();
  const status = async () => (await user.send(routes.alerts.list)).status;
  await eventually(async () => expect(await status()).toBe(503));

  socket.destroy();
  await eventually(async () => expect(await Promise.all(times(10, status))).toEqual(Array(10).fill(200)));
});

test('half-sent sign-ins shut out nobody, not even at their own address, and the oldest are sent away', async () => {
  setLimit('MAX_CONCURRENT_REQUESTS', 100);
  const halfSend = (address) => stall('POST /auth/login', { ...from(address), ...json(99) }, ['{']);
  const neighbour = await halfSend(ELSEWHERE);
  const stalled = [];
  for (let n = 0; n < WAITING_LIMITS.perAddress + 20; n++) stalled.push(await halfSend(DEPOT));
  await eventually(() => expect(refused(stalled)).toBe(20));

  expect([await signIn(DEPOT), await signIn(ELSEWHERE)]).toEqual([200, 200]);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  await uploadFiles(other.inspector, await gate.submit());
  expect([stalled[0].status, stalled.at(-1).status, neighbour.status]).toEqual([503, undefined, undefined]);
});

test("an address's requests with no valid token leave room for other addresses, and for its signed-in users", async () => {
  setLimit('MAX_CONCURRENT_REQUESTS', 40);
  const checks = holdHealthChecks();
  const stalled = await Promise.all(
    times(50, () => stall('GET /health', { ...from(DEPOT), authorization: 'Bearer expired' })),
  );
  await eventually(() => expect(refused(stalled)).toBe(40));
  checks.mockRestore();

  expect(await signIn(ELSEWHERE)).toBe(200);
  const fromDepot = { body: gate.fill().body, headers: from(DEPOT) };
  expect((await other.inspector.send(routes.inspections.submit, fromDepot)).ok).toBe(true);
});

test.each(['/auth/login', '/auth/refresh', '/auth/logout', '/nowhere'])(
  'a large body for %s is refused before it has been sent',
  async (path) => {
    const chunked = { 'content-type': 'application/json', 'transfer-encoding': 'chunked' };
    const stalled = [
      await stall(`POST ${path}`, json(MEGABYTE)),
      await stall(`POST ${path}`, chunked, ['fffff\r\n', ' '.repeat(30_000)]),
    ];
    await eventually(() => expect(stalled.map(({ status }) => status)).toEqual([413, 413]));
  },
);

test('one account on ten tablets sends six records and four uploads from each at once', async () => {
  const waiting = await Promise.all(times(40, () => gate.submit({ nok: ['tyres'] })));
  const sockets = await Promise.all(times(10, () => openLive(server.url, other.inspector.accessToken)));
  const replies = await Promise.allSettled([
    ...times(60, () => gate.submit()),
    ...waiting.map((sent) => uploadFiles(other.inspector, sent)),
  ]);
  expect(replies.filter(({ status }) => status === 'rejected')).toEqual([]);
  expect(sockets.map(({ greeting }) => greeting)).toEqual(Array(10).fill({ type: 'ready' }));
  for (const socket of sockets) socket.close();
});

test('an upload that trickles for ever is ended, by a deadline that the largest meets at 400 kbit/s', async () => {
  const largestSeconds = (2 * LIMITS.fileBytes * 8) / 400_000;
  expect(readConfig({}).UPLOAD_DEADLINE_SECONDS).toBeGreaterThan(largestSeconds);

  const impatient = await startTestServer({ UPLOAD_DEADLINE_SECONDS: '1' });
  onTestFinished(impatient.close);
  const stalled = await stallUpload((await impatient.createOrg()).manager, Buffer.alloc(10), impatient.url);
  const trickle = setInterval(() => stalled.socket.write('.'), 200);
  onTestFinished(() => clearInterval(trickle));
  await eventually(() => expect(stalled.status).toBe(408));
});

test("a user's sockets are capped, and a closed one frees its place", async () => {
  setLimit('MAX_SOCKETS_PER_USER', 3);
  async function open(user) {
    const socket = await openLive(server.url, user.accessToken);
    onTestFinished(socket.close);
    return socket;
  }
  const [first] = await Promise.all(times(3, () => open(org.manager)));
  expect((await open(org.manager)).greeting).toBe(LIVE_CLOSE_CODES.overloaded);
  expect((await open(org.admin)).greeting).toEqual({ type: 'ready' });

  first.close();
  await eventually(async () => expect((await open(org.manager)).greeting).toEqual({ type: 'ready' }));
});

test('sockets that never say hello give way to those that do', async () => {
  const codes = [];
  await Promise.all(
    times(WAITING_LIMITS.perAddress + 5, () => {
      const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
      onTestFinished(() => socket.terminate());
      socket.once('close', (code) => codes.push(code));
      return once(socket, 'open');
    }),
  );
  await eventually(() => expect(codes.slice(0, 5)).toEqual(Array(5).fill(LIVE_CLOSE_CODES.overloaded)));

  const honest = await openLive(server.url, other.manager.accessToken);
  onTestFinished(honest.close);
  const { id } = await gate.submit({ nok: ['horn'] });
  expect(await honest.next()).toMatchObject({ alert: { inspectionId: id } });
});
