import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { readConfig } from './config';
import { connect, createTestDatabase } from './testing';
import { buildServer, runProgram, serveProgram } from './testing/server-process';

beforeAll(buildServer);

test('bad settings are refused by name, without echoing their values', () => {
  const env = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://user:secret@db/loadgate',
    TRUST_PROXY: 'everyone',
    HOST: '',
  };
  expect(() => readConfig(env)).toThrow(
    /^Bad setting PORT: .*\nBad setting DATABASE_URL: expected a postgres:\/\/ address\nBad setting TRUST_PROXY: .*$/,
  );
  expect(readConfig({ HOST: '', TRUST_PROXY: '10.0.0.0/8, ::1' })).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
  });
});

test('an operator creates an organisation, resets its password and serves it; a second process is refused', async () => {
  const { env, drop } = await createTestDatabase('');
  onTestFinished(drop);
  const email = 'chef@example.com';
  const createOrg = (...options: string[]) =>
    runProgram(env, 'create-org', '--name', 'Pétroles', '--admin-email', email, ...options).finished;
  expect(await createOrg('--timezone', 'Paris')).toEqual({
    code: 1,
    output: 'Bad option --timezone: Not valid\n',
  });
  expect(await createOrg('--language', 'fr')).toEqual({
    code: 0,
    output: expect.stringMatching(/Password \(shown only now\): \S{17}\n/),
  });
  const reset = await runProgram(
    { ...env, ADMIN_PASSWORD: 'chosen by me' },
    'reset-password',
    '--email',
    email,
  ).finished;
  expect(reset).toEqual({ code: 0, output: `Changed the password of ${email}\n` });

  const server = await serveProgram(env, '--demo');
  onTestFinished(() => void server.stop('SIGKILL'));
  expect(server.output()).not.toContain('demo');
  expect(await runProgram(env, 'serve').finished).toEqual({
    code: 1,
    output: expect.stringContaining('Another Loadgate process is using'),
  });
  const { accessToken, organisation } = await connect(server.url).auth.login({
    body: { email, password: 'chosen by me' },
  });
  expect(organisation).toMatchObject({ name: 'Pétroles', defaultLanguage: 'fr' });

  // A request that has begun is finished before the server stops.
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = httpRequest(`${server.url}/branches`, { method: 'POST', headers });
  await once(request, 'continue');
  const stopped = server.stop('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${server.url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      { timeout: 8000 },
    )
    .toBe(false);
  const [response] = await once(request.end('{"name":"Sud"}'), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect((await stopped).code).toBe(0);
});
