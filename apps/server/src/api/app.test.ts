import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { LIMITS, type Route, routes } from '@loadgate/shared';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { users } from '../models/accounts.table';
import {
  errorOf,
  send,
  setUpGate,
  startTestServer,
  type TestOrganisation,
  type TestServer,
  uploadFiles,
} from '../testing';
import { storableJson } from './support/input';

const SCRIPT = `_expo/index-${'0a'.repeat(16)}.js`;
let server: TestServer, org: TestOrganisation, webApp: string;

beforeAll(async () => {
  webApp = await mkdtemp(join(tmpdir(), 'loadgate-web-'));
  await mkdir(join(webApp, '_expo'));
  const files = {
    'index.html': 'the page',
    'service-worker.js': 'the worker',
    [SCRIPT]: 'plain',
    [`${SCRIPT}.gz`]: gzipSync('packed'),
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(webApp, name), content);
  server = await startTestServer({ WEB_APP_DIR: webApp, LOG_LEVEL: 'info' });
  org = await server.createOrg();
});
afterEach(() => void vi.restoreAllMocks());
afterAll(() => Promise.all([server.close(), rm(webApp, { recursive: true })]));

const get = (path: string, init?: RequestInit) => fetch(`${server.url}${path}`, init);
const outcome = async (response: Response) => [response.status, (await response.json()).code];

test('the browser app is served with its screens’ paths, packed files and the right caching', async () => {
  expect((await get('/', { redirect: 'manual' })).headers.get('location')).toBe('/app/');
  const served = async (path: string) =>
    get(path).then(async (reply) => [await reply.text(), reply.headers.get('cache-control')]);
  expect(await served('/app/')).toEqual(['the page', 'no-cache']);
  expect(await served('/app/reports/123?x=1.5')).toEqual(['the page', 'no-cache']);
  expect(await served('/app/service-worker.js')).toEqual(['the worker', 'no-cache']);
  expect(await served(`/app/${SCRIPT}`)).toEqual(['packed', 'public, max-age=31536000, immutable']);
  for (const path of ['/app/_expo/gone.js', '/app/..%2fpackage.json'])
    expect((await get(path)).status).toBe(404);
});

test('the content security policy allows no inline or outside script, and works without TLS', async () => {
  const policy = (await get('/app/')).headers.get('content-security-policy').split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(policy.join()).not.toMatch(/upgrade-insecure-requests|https:|\*/);
});

test('OpenAPI describes every route of the table', async () => {
  const { paths } = await (await get('/openapi.json')).json();
  for (const { method, path, summary } of Object.values(routes).flatMap((group) =>
    Object.values<Route>(group),
  )) {
    expect(paths[path.replace(/:(\w+)|(\*)/g, '{$1$2}')]?.[method.toLowerCase()]?.summary, path).toBe(
      summary,
    );
  }
  expect(paths['/photos'].post.requestBody.content['multipart/form-data'].schema.required).toEqual([
    'id',
    'inspectionId',
    'original',
  ]);
});

test('an error has a code, the request’s id and a message in the reader’s language', async () => {
  const response = await get('/me', { headers: { 'accept-language': 'de-DE, fr-CH;q=0.9, en;q=0.8' } });
  expect(await response.json()).toEqual({
    code: 'notSignedIn',
    message: 'Votre session est terminée. Reconnectez-vous.',
    requestId: response.headers.get('x-request-id'),
  });
  await org.inspector.api.me.update({ body: { language: 'ar' } });
  expect((await errorOf(org.inspector.api.users.list())).message).toBe('دورك لا يسمح بذلك.');
});

test('malformed requests get a 4xx of the usual shape', async () => {
  const { create, get: read } = routes.branches;
  const { uploadPhoto } = routes.inspections;
  const { admin } = org;
  const typed = (type: string, body: string) => ({ body, headers: { 'content-type': type } });
  const cases: [Promise<Response>, number, string][] = [
    [get('/nowhere'), 404, 'notFound'],
    [get('/reports/%E0%A4%A'), 400, 'malformedRequest'],
    [admin.send(read, { params: { id: '7' } }), 404, 'notFound'],
    [admin.send(read, { params: { id: 'x'.repeat(500) } }), 404, 'notFound'],
    [
      admin.send(routes.media.get, { params: { '*': `library/${org.id}/..%2f..%2f..%2fdatabase.png` } }),
      404,
      'notFound',
    ],
    [admin.send(create, { body: '{"name":' }), 400, 'malformedRequest'],
    [admin.send(create, { body: '' }), 400, 'invalidRequest'],
    [admin.send(create, { body: [] }), 400, 'invalidRequest'],
    [admin.send(create, { body: { name: 'Twin', id: org.branchId } }), 409, 'alreadyExists'],
    [admin.send(create, typed('text/plain', 'South')), 415, 'wrongContentType'],
    [admin.send(uploadPhoto, { body: {} }), 415, 'wrongContentType'],
    [admin.send(uploadPhoto, { files: {} }), 400, 'invalidRequest'],
    [admin.send(uploadPhoto, { files: { original: new Blob(['x']) } }), 400, 'invalidRequest'],
    [admin.send(uploadPhoto, typed('multipart/form-data', 'no boundary')), 400, 'malformedRequest'],
    [
      admin.send(
        uploadPhoto,
        typed(
          'multipart/form-data; boundary=b',
          '--b\r\ncontent-disposition: form-data; name="original"; filename="a"\r\n\r\ncut',
        ),
      ),
      400,
      'malformedRequest',
    ],
  ];
  expect(await Promise.all(cases.map(([response]) => response.then(outcome)))).toEqual(
    cases.map(([, ...expected]) => expected),
  );
});

test('JSON keeps every character but those that the database cannot hold', () => {
  const text = fc.string({
    unit: fc.constantFrom('\\', 'u', '0', '0000', 'd83d', '"', '\0', '\ud83d', '\ude9a', 'é'),
  });
  fc.assert(
    fc.property(
      text,
      (typed) =>
        JSON.parse(storableJson(JSON.stringify(typed))) === typed.toWellFormed().replaceAll('\0', '\ufffd'),
    ),
    { seed: 1, numRuns: 2000 },
  );
  expect(JSON.parse(storableJson('"\\ud83d\\uDE9A"'))).toBe('🚚');
});

/** Sends only the headers, so that the request stays in progress until it is ended. */
async function beginRequest(bytes: number) {
  const headers = {
    authorization: `Bearer ${org.admin.accessToken}`,
    'content-type': 'application/json',
    'content-length': bytes,
    expect: '100-continue',
  };
  const request = httpRequest(`${server.url}/branches`, { method: 'POST', headers, agent: false });
  const response = once(request, 'response').then(([reply]) => reply.resume().statusCode);
  await once(request, 'continue');
  return { request, response };
}

test('a JSON body may have 5 MB; one byte more is refused before it is read', async () => {
  expect(
    (await org.admin.send(routes.branches.create, { body: '{"name":"Padded"}'.padEnd(LIMITS.jsonBytes) }))
      .status,
  ).toBe(201);
  const { request, response } = await beginRequest(LIMITS.jsonBytes + 1);
  expect(await response).toBe(413);
  request.destroy();
});

test('overload gets 503 with Retry-After, and passes', async () => {
  const limit = vi.spyOn(server.ctx.config, 'MAX_CONCURRENT_REQUESTS', 'get');
  const body = '{"name":"Slow"}';
  const { request, response } = await beginRequest(body.length);
  limit.mockReturnValue(1);
  const refused = await get('/health');
  expect([refused.headers.get('retry-after'), ...(await outcome(refused))]).toEqual(['5', 503, 'overloaded']);
  request.end(body);
  expect(await response).toBe(201);
  await expect.poll(async () => (await get('/health')).status).toBe(200);
});

test('a full disk gets 503 and stores nothing, reading goes on, and writing resumes with no restart', async () => {
  const gate = await setUpGate(org);
  const sent = await gate.submit({}, org.manager);
  const reserve = vi.spyOn(server.ctx.config, 'MIN_FREE_DISK_MB', 'get').mockReturnValue(1e9);
  expect(await errorOf(gate.submit())).toMatchObject({ status: 503, code: 'diskFull' });
  expect((await org.manager.api.reports.list()).items).toHaveLength(1);
  reserve.mockRestore();

  vi.spyOn(server.ctx.media, 'put').mockRejectedValueOnce(
    Object.assign(new Error('no space left'), { code: 'ENOSPC' }),
  );
  expect(await errorOf(uploadFiles(org.manager, sent))).toMatchObject({ status: 503, code: 'diskFull' });
  expect((await org.manager.api.reports.get({ params: sent })).missingMedia).toHaveLength(2);
  await uploadFiles(org.manager, sent);
  expect((await org.manager.api.reports.get({ params: sent })).missingMedia).toEqual([]);
});

test('no token, password, search text or SQL reaches the log or an error reply', async () => {
  const { email, password } = org.manager;
  const tokens = await server.api.auth.login({ body: { email, password } });
  await org.manager.api.reports.list({ query: { plate: 'SECRETPLATE' } });
  vi.spyOn(console, 'error').mockReturnValue();
  const brokenInsert = () => server.ctx.db.insert(users).values({ email, passwordHash: password } as never);
  vi.spyOn(server.ctx.media, 'open').mockImplementation(async () => void (await brokenInsert()));
  const failed = await send(server.url, tokens.accessToken, routes.media.get, {
    params: { '*': `library/${org.id}/a.png` },
  });
  const body = await failed.json();
  expect(body).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
    requestId: expect.any(String),
  });

  const lines = server.logs.map((line) => JSON.parse(line));
  expect(lines.find(({ requestId, err }) => requestId === body.requestId && err).err.message).toBe(
    'SQLSTATE 23502',
  );
  expect(lines).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/auth/login', status: 200 }),
  );
  for (const secret of [
    email,
    password,
    tokens.accessToken,
    tokens.refreshToken,
    'SECRETPLATE',
    'insert into',
  ])
    expect(server.logs.join()).not.toContain(secret);
});
