import { routes } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../../scripts/support/postgres';
import { connect, createTestDatabase, openLive, setUpGate, startTestServer, uploadFiles } from '../testing';

test('a database that is down gets 503, and the server recovers with no restart', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { env, drop } = await createTestDatabase(postgres.url);
  onTestFinished(drop);
  const server = await startTestServer({ ...env, DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' });
  onTestFinished(server.close);
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const socket = await openLive(server.url, org.manager.accessToken);

  // The pool has not yet noticed, so these begin on dead connections; both must find their way back to it.
  await Promise.all([1, 2].map(() => server.ctx.db.execute(sql`select pg_sleep(0.01)`)));
  postgres.stop();
  await Promise.allSettled([1, 2].map(() => server.ctx.db.transaction(async () => undefined)));

  const filled = gate.fill({ nok: ['tyres'] });
  for (const response of [
    await org.inspector.send(routes.inspections.submit, filled),
    await fetch(`${server.url}/health`),
  ]) {
    expect([response.status, response.headers.get('retry-after'), (await response.json()).code]).toEqual([
      503,
      '5',
      'unavailable',
    ]);
  }

  postgres.start();
  expect(await socket.next()).toBe(1012);
  const reopened = await openLive(server.url, org.manager.accessToken);
  await org.inspector.api.inspections.submit({ body: filled.body });
  await uploadFiles(org.inspector, filled);
  expect(await reopened.next()).toMatchObject({ alert: { inspectionId: filled.body.id } });
});

test('two servers started together share tokens, inspections, live alerts and sign-in limits', async () => {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  const [one, two] = await Promise.all([startTestServer(env), startTestServer(env)]);
  onTestFinished(async () => void (await Promise.all([one.close(), two.close()])));
  const org = await one.createOrg();
  const gate = await setUpGate(org);
  const socket = await openLive(two.url, org.manager.accessToken);
  const { id } = await gate.submit({ nok: ['horn'] });
  expect(await socket.next()).toMatchObject({ alert: { inspectionId: id } });

  const bodies = Array.from({ length: 20 }, () => gate.fill({ nok: ['tyres'] }).body);
  const sendAll = (url: string, list: typeof bodies) =>
    list.map((body) => connect(url, org.inspector.accessToken).inspections.submit({ body }));
  await Promise.all([...sendAll(one.url, bodies), ...sendAll(two.url, bodies.toReversed())]);
  expect((await org.manager.api.alerts.list()).openCount).toBe(21);

  const guess = ({ api }) =>
    api.auth.login({ body: { email: org.admin.email, password: 'guess' } }).catch(({ status }) => status);
  for (let n = 0; n < 10; n++) expect(await guess(n % 2 ? one : two)).toBe(401);
  expect([await guess(one), await guess(two)]).toEqual([429, 429]);
});
