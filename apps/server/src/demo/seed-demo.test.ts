import { addDays, dayIn } from '@loadgate/shared';
import { expect, onTestFinished, test } from 'vitest';
import { connect, createTestDatabase } from '../testing';
import { buildServer, serveProgram } from '../testing/server-process';

test('serve --demo prints a working sign-in for each role, and gives every screen something to show', async () => {
  await buildServer();
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  const server = await serveProgram(env, '--demo');
  onTestFinished(async () => void (await server.stop()));

  const as = {};
  for (const [, role, email, password] of server.output().matchAll(/(\w+) +(\S+@demo\.example) +(\S+)/g)) {
    const { user, accessToken } = await connect(server.url).auth.login({ body: { email, password } });
    expect(user.role).toBe(role);
    as[role] = connect(server.url, accessToken);
  }
  expect(Object.keys(as)).toEqual(['inspector', 'manager', 'carrier', 'admin']);

  const today = dayIn('UTC', new Date());
  const kpis = await as.manager.kpis.get({ query: { from: addDays(today, -100), to: addDays(today, 1) } });
  expect(kpis.submitted).toBeGreaterThan(100);
  expect(kpis.conditionScore).toBeGreaterThan(50);
  expect(kpis.overdueActions).toBeGreaterThan(0);
  expect([kpis.carriers.length, kpis.topNonConformities.length]).toEqual([4, 10]);
  expect((await as.manager.alerts.list()).openCount).toBe(4);
  expect((await as.inspector.templates.list()).items).toHaveLength(3);

  const latest = (await as.inspector.reports.list({ query: { limit: 5 } })).items;
  expect(latest.map(({ result }) => result)).toEqual(['pass', 'pass', 'fail', 'passWithRemarks', 'pass']);

  const { items } = await as.carrier.reports.list({ query: { result: 'fail' } });
  const report = await as.carrier.reports.get({ params: items.at(-1) });
  expect(report).toMatchObject({ carrierName: 'Example Haulage', missingMedia: [] });
  for (const path of [report.photos[0].annotatedPath, report.signatures[0].originalPath]) {
    expect((await as.carrier.media.get({ params: { '*': path } })).mimeType).toMatch(/^image/);
  }
});
