import { routes } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { test, vi } from 'vitest';
import { startPgBouncer } from '../../../../scripts/support/pgbouncer';
import { createTestDatabase, openLive, setUpGate, startTestServer, uploadFiles } from '../testing';
import { startDatabaseLink } from '../testing/database-link';

// These tests mostly wait, so they run side by side.
const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 200 });
/** Longer than a connection may stay silent. */
const longQuery = sql`select pg_sleep(10), 'finished' as outcome`;

async function startBehindLink(onTestFinished, { pooled = false } = {}) {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  const link = await startDatabaseLink(env.DATABASE_URL);
  onTestFinished(link.close);
  const pooler = pooled ? await startPgBouncer(link.url) : undefined;
  onTestFinished(() => pooler?.remove());
  const server = await startTestServer({ ...env, DATABASE_URL: (pooler ?? link).url, LOG_LEVEL: 'silent' });
  onTestFinished(server.close);
  const org = await server.createOrg();
  const health = async () => (await fetch(`${server.url}/health`)).status;
  return { link, server, org, health, gate: await setUpGate(org) };
}

test.concurrent.for([{ pooled: false }, { pooled: true }])(
  'a paused database gets 503, and the server recovers unaided (behind PgBouncer: $pooled)',
  async (options, { expect, onTestFinished }) => {
    const { link, org, gate, health } = await startBehindLink(onTestFinished, options);
    const filled = gate.fill({ nok: ['tyres'] });
    const submit = async () =>
      (await org.inspector.send(routes.inspections.submit, { body: filled.body })).status;

    link.pause();
    expect(await Promise.all([health(), ...Array.from({ length: 30 }, submit)])).toEqual(Array(31).fill(503));
    expect(await health()).toBe(503);

    link.resume();
    await eventually(async () => expect(await submit()).toBeLessThan(300));
    await eventually(() => uploadFiles(org.inspector, filled));
    await eventually(async () =>
      expect((await org.manager.api.reports.get({ params: filled.body })).pdfPath).not.toBeNull(),
    );
    expect(await health()).toBe(200);
  },
);

test.concurrent(
  'a lost LISTEN connection is replaced and its sockets are told, while long work goes on',
  async ({ expect, onTestFinished }) => {
    const { link, server, org, gate } = await startBehindLink(onTestFinished);
    const socket = await openLive(server.url, org.manager.accessToken);
    const longWork = server.ctx.db.transaction((tx) => tx.execute(longQuery));

    expect([link.lose('listen "'), link.lose('from pg_stat_activity where pid = any')]).toEqual([1, 1]);
    expect(await socket.next()).toBe(1012);

    const reopened = await openLive(server.url, org.manager.accessToken);
    const { id } = await gate.submit({ nok: ['horn'] });
    expect(await reopened.next()).toMatchObject({ alert: { inspectionId: id } });
    expect((await longWork).rows).toMatchObject([{ outcome: 'finished' }]);
  },
);

test.concurrent(
  'when every open connection is lost, requests and jobs go on over new ones',
  async ({ expect, onTestFinished }) => {
    const { link, server, org, gate, health } = await startBehindLink(onTestFinished);
    link.lose();
    expect(await health()).toBe(503);
    // Uses up the pool's other lost connections together.
    await Promise.all(Array.from({ length: server.ctx.config.DATABASE_POOL_SIZE }, health));

    const sent = await eventually(() => gate.submit());
    await eventually(() => uploadFiles(org.inspector, sent));
    await eventually(async () =>
      expect((await org.manager.api.reports.get({ params: sent })).pdfPath).not.toBeNull(),
    );
  },
);

test.concurrent(
  'behind PgBouncer in session mode, settings, live alerts and long work all hold',
  async ({ expect, onTestFinished }) => {
    const { server, org, gate } = await startBehindLink(onTestFinished, { pooled: true });
    const longWork = server.ctx.db.execute(longQuery).execute();
    const socket = await openLive(server.url, org.manager.accessToken);
    const { id } = await gate.submit({ nok: ['horn'] });
    expect(await socket.next()).toMatchObject({ alert: { inspectionId: id } });

    const settings = sql`select current_setting('timezone') as zone, current_setting('jit') as jit`;
    expect((await server.ctx.db.execute(settings)).rows).toEqual([{ zone: 'UTC', jit: 'off' }]);
    expect((await longWork).rows).toMatchObject([{ outcome: 'finished' }]);
  },
);
