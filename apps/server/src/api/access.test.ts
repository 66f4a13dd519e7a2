import { type Route, routes } from '@loadgate/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import { type RawRequest, send, sharedTestServer, type TestServer, type TestUser } from '../testing';
import { ACCESS_RULES, type AccessRule, createWorld, type World } from '../testing/access-rules';
import { buildApp } from './app';

const table = Object.entries(routes).flatMap(([group, named]) =>
  Object.entries<Route>(named).map(([name, route]) => [`${group}.${name}`, route] as const),
);

let server: TestServer, home: World, foreign: World, disabled: TestUser;
let insiders: TestUser[], otherBranch: TestUser[], otherCarrier: TestUser;

beforeAll(async () => {
  server = await sharedTestServer();
  [home, foreign] = [await createWorld(server, 'HOME-1'), await createWorld(server, 'AWAY-2')];
  const { org, api, ids } = home;
  const south = await api.branches.create({ body: { name: 'South' } });
  const rival = await api.carriers.create({ body: { name: 'Rival' } });
  insiders = [
    org.inspector,
    org.manager,
    await org.addUser('carrier', { carrierId: ids.carriers }),
    org.admin,
  ];
  otherBranch = [
    await org.addUser('inspector', { branchIds: [south.id] }),
    await org.addUser('manager', { branchIds: [south.id] }),
  ];
  otherCarrier = await org.addUser('carrier', { carrierId: rival.id });
  disabled = await org.addUser('admin');
  await api.users.update({ params: disabled, body: { active: false } });
});

test('every route has an access rule, and the server has no route outside the table', async () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(table.map(([name]) => name).sort());
  const app = await buildApp(server.ctx);
  await app.ready();
  const served = app.printRoutes({ commonPrefix: false }).match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  await app.close();
  expect(served).toHaveLength(
    table.length + ['/', '/app', '/app/*', '/health', '/openapi.json', '/live'].length,
  );
});

/** The request once for each of the home organisation's ids in it, with the other organisation's in its place. */
function withOneForeignId(request: RawRequest): [string, RawRequest][] {
  const { files, ...rest } = request;
  const json = JSON.stringify(rest);
  return Object.entries(home.ids)
    .filter(([, id]) => json.includes(`"${id}"`))
    .map(([name, id]) => [
      name,
      { ...JSON.parse(json.replaceAll(`"${id}"`, `"${foreign.ids[name]}"`)), files },
    ]);
}

const allOf = ({ ids, gate }: World) => [...Object.values(ids), gate.vehicle.plate];
const ofBranch = ({ ids, gate }: World) => [
  ids.report,
  ids.alert,
  ids.action,
  ids.depots,
  ids.photoPath,
  gate.depot.name,
];

async function checkRule(route: Route, { roles, owner, request = () => ({}) }: AccessRule) {
  const allows = (user: TestUser) => roles.includes(user.caller.role[0]);
  const roleRefused = (user: TestUser) => !route.access.includes(user.caller.role);

  async function call(
    who: string,
    user: TestUser,
    sent: RawRequest,
    expected: 'answered' | 'refused',
    hidden: string[],
  ) {
    const response = await user.send(route, sent);
    const text = await response.text();
    const label = `${who} (${user.caller.role}): ${text.slice(0, 200)}`;
    if (expected === 'answered') expect(response.status, label).toBeLessThan(300);
    else if (roleRefused(user)) expect(response.status, label).toBe(403);
    else expect(allows(user) ? [404, 422] : [403, 404], label).toContain(response.status);
    expect(
      hidden.filter((secret) => text.includes(secret)),
      label,
    ).toEqual([]);
  }

  // Whoever is refused goes first, on one request: had any of them changed something, the insiders would fail.
  let sent = await request(home);
  expect((await send(server.url, undefined, route, sent)).status).toBe(401);
  expect((await (await disabled.send(route, sent)).json()).code).toBe('accountDisabled');
  await call('another organisation', foreign.org.admin, sent, owner ? 'refused' : 'answered', allOf(home));
  for (const [name, swapped] of withOneForeignId(sent)) {
    await call(`a foreign ${name}`, home.org.admin, swapped, owner ? 'refused' : 'answered', allOf(foreign));
  }

  for (const user of [...otherBranch, otherCarrier, ...insiders]) {
    const outsider = !insiders.includes(user);
    const expected = allows(user) && !(outsider && owner === 'branch') ? 'answered' : 'refused';
    const hidden =
      user === otherCarrier ? [...ofBranch(home), home.gate.vehicle.plate] : outsider ? ofBranch(home) : [];
    await call(outsider ? 'an outsider' : 'an insider', user, sent, expected, [...hidden, ...allOf(foreign)]);
    if (expected === 'answered' && route.method !== 'GET') sent = await request(home);
  }
}

describe('as each role, signed out, disabled, from another branch, carrier or organisation, and with foreign ids', () => {
  test.each(table)('%s', async (name, route) => {
    for (const rule of [ACCESS_RULES[name]].flat()) {
      expect(route.access === 'public').toBe(rule.roles === 'public');
      if (rule.roles !== 'public') await checkRule(route, rule);
    }
  });
});

test('acceptance 12: a carrier user’s lists hold their own carrier’s records', async () => {
  const [{ api }, { ids }] = [insiders[2], home];
  const lists = await Promise.all([api.reports.list(), api.alerts.list(), api.actions.list()]);
  expect(lists.map(({ items }) => items.at(-1).id)).toEqual([ids.report, ids.alert, ids.action]);
  expect((await otherCarrier.api.alerts.list()).openCount).toBe(0);
  expect(
    await otherBranch[1].api.kpis.get({ query: { from: '2000-01-01', to: '2999-01-01' } }),
  ).toMatchObject({ submitted: 0, openActions: 0, topNonConformities: [] });
});

test('an inspection cannot cite another branch’s depot, or another organisation’s author or vehicle', async () => {
  const { gate, org, api } = home;
  const { facts } = await api.reports.get({ params: home.sent });
  const cases = [
    [otherBranch[0], { branchId: otherBranch[0].caller.branchIds[0] }, 'depotId'],
    [org.manager, { onBehalfOf: foreign.ids.user }, 'onBehalfOf'],
    [
      org.inspector,
      {
        vehicleId: foreign.ids.vehicles,
        facts: { ...facts, vehicle: { ...facts.vehicle, provisional: true } },
      },
      'vehicleId',
    ],
  ] as const;
  for (const [user, overrides, field] of cases) {
    const response = await user.send(routes.inspections.submit, { body: gate.fill(overrides).body });
    expect([response.status, Object.keys((await response.json()).fields)]).toEqual([422, [field]]);
  }
});
