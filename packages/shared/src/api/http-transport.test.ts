import { createServer } from 'node:http';
import { afterEach, expect, test, vi } from 'vitest';
import { sampleId } from '../testing/samples';
import { memoryTokenStore } from './client';
import { createHttpApi } from './http-transport';

const TOKENS = { accessToken: 'old', refreshToken: 'first' };
const RENEWED = { accessToken: 'new', refreshToken: 'second' };
const id = sampleId(1);
const servers = [];

async function apiAnswering(answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: Buffer.concat(await request.toArray()).toString() });
    const [status, body] = answer({ url, headers });
    const isPage = typeof body === 'string';
    response
      .writeHead(status, { 'content-type': isPage ? 'text/html' : 'application/json' })
      .end(isPage ? body : JSON.stringify(body));
  });
  servers.push(server);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const tokens = memoryTokenStore(TOKENS);
  return {
    requests,
    tokens,
    api: createHttpApi({
      baseUrl: `http://127.0.0.1:${server.address().port}`,
      tokens,
      language: () => 'fr',
    }),
  };
}

afterEach(() => {
  vi.useRealTimers();
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

const refused = (status) => [status, { code: 'notSignedIn', message: 'No', requestId: '1' }];
const upload = (api) =>
  api.inspections.uploadPhoto({
    files: { annotated: new Blob(['b']), original: new Blob(['a']) },
    fields: { id, inspectionId: id },
  });

test.each([
  [200, '<html>Welcome to the depot Wi-Fi</html>'],
  [200, { status: 'ok' }],
  [302, '<a>Moved</a>'],
  [401, '<html>Proxy sign-in</html>'],
  [403, { error: 'blocked' }],
  [502, '<html>Bad gateway</html>'],
])('status %i with %j is a network error, and signs no one out', async (...reply) => {
  const { api, tokens } = await apiAnswering(() => reply);
  for (const call of [
    () => upload(api),
    () => api.sync.master({ query: { branchId: id } }),
    () => api.media.get({ params: { '*': 'a/b.png' } }),
  ]) {
    await expect(call()).rejects.toMatchObject({ name: 'NetworkError' });
  }
  expect(await tokens.read()).toEqual(TOKENS);
});

test('calls that meet a 401 together share one refresh', async () => {
  const { api, requests, tokens } = await apiAnswering(({ url, headers }) => {
    if (url === '/auth/refresh') return [200, RENEWED];
    return headers.authorization === 'Bearer new' ? [200, { id }] : refused(401);
  });
  await Promise.all([upload(api), upload(api), upload(api)]);
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  expect(await tokens.read()).toEqual(RENEWED);
  expect(requests[0].headers['accept-language']).toBe('fr');
  expect([...requests[0].body.matchAll(/; name="(\w+)"/g)].map((match) => match[1])).toEqual([
    'id',
    'inspectionId',
    'original',
    'annotated',
  ]);
});

test.each([
  ['a rejection', refused(401), null],
  ['a 503', refused(503), TOKENS],
  ["a portal's page", [200, '<html></html>'], TOKENS],
])('a refresh answered by %s', async (_, reply, left) => {
  const { api, tokens } = await apiAnswering(({ url }) => (url === '/auth/refresh' ? reply : refused(401)));
  await expect(api.me.get()).rejects.toThrow();
  expect(await tokens.read()).toEqual(left);
});

test('a file times out after 20 s without progress, however long it has been moving', async () => {
  vi.useFakeTimers();
  let sending;
  const adapter = (config) =>
    new Promise((_, reject) => (sending = config).signal.addEventListener('abort', reject));
  const outcome = upload(createHttpApi({ baseUrl: '', adapter })).catch((error) => error.name);
  for (let step = 1; step <= 5; step++) {
    await vi.advanceTimersByTimeAsync(19_000);
    sending.onUploadProgress({ progress: step / 10 });
  }
  await vi.advanceTimersByTimeAsync(19_999);
  expect(sending.signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe('NetworkError');
});

test("a photo that the phone's socket took at once is given the time to cross a link of 80 kbit/s", async () => {
  vi.useFakeTimers();
  let sending;
  const adapter = (config) =>
    new Promise((_, reject) => (sending = config).signal.addEventListener('abort', reject));
  const outcome = upload(createHttpApi({ baseUrl: '', adapter })).catch((error) => error.name);
  await vi.advanceTimersByTimeAsync(0);
  sending.onUploadProgress({ progress: 1, upload: true, loaded: 500_000 });
  await vi.advanceTimersByTimeAsync(50_000 + 19_999);
  expect(sending.signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe('NetworkError');
});
