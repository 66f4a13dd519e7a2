import { addDays, dayIn, type ReportFilters } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { errorOf, setUpGate, sharedTestServer, type TestGate, type TestOrganisation } from '../../testing';

const day = addDays(dayIn('UTC', new Date()), -10);
let org: TestOrganisation, ab: TestGate, xy: TestGate;
const names = new Map<string, string>();

beforeAll(async () => {
  // Fourteen hours ahead of UTC, all year.
  org = await (await sharedTestServer()).createOrg({ timezone: 'Pacific/Kiritimati' });
  ab = await setUpGate(org);
  const west = await org.admin.api.branches.create({ body: { name: 'West', timezone: 'Etc/GMT+12' } });
  xy = await setUpGate(org, { plate: 'XY 987 É', branchId: west.id });
  const inspections = {
    eve: [ab, { submittedAt: `${addDays(day, -1)}T23:59:59+14:00` }],
    dawn: [ab, { submittedAt: `${day}T00:00:00+14:00`, nok: ['tyres', 'horn'] }],
    towing: [ab, { submittedAt: `${day}T12:00:00+14:00`, trailerId: xy.vehicle.id, nok: ['horn'] }],
    dusk: [xy, { submittedAt: `${day}T23:59:59-12:00`, nok: ['tyres'] }],
    morrow: [xy, { submittedAt: `${addDays(day, 1)}T00:00:00-12:00` }],
  } as const;
  for (const [name, [gate, options]] of Object.entries(inspections))
    names.set((await gate.submit(options, org.admin)).id, name);
});

async function search(filters: ReportFilters, limit = 2) {
  const found = [];
  let cursor: string | undefined;
  do {
    const page = await org.admin.api.reports.list({ query: { ...filters, limit, cursor } });
    found.push(...page.items.map(({ id }) => names.get(id) ?? id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found.join(' ');
}

test('acceptance 9: each filter, alone and combined, finds just its reports, newest first', async () => {
  const cases: [ReportFilters, string][] = [
    [{}, 'morrow dusk towing dawn eve'],
    [{ from: day, to: day }, 'dusk towing dawn'],
    [{ from: day, to: day, carrierId: ab.carrier.id }, 'towing dawn'],
    [{ to: addDays(day, -1) }, 'eve'],
    [{ from: '0001-01-01', to: '9999-12-31', result: 'fail' }, 'dusk dawn'],
    [{ branchId: xy.depot.branchId }, 'morrow dusk'],
    [{ depotId: ab.depot.id, driverId: ab.driver.id, inspectorId: org.admin.id }, 'towing dawn eve'],
    [{ templateId: xy.template.id }, 'morrow dusk'],
    [{ vehicleId: xy.vehicle.id }, 'morrow dusk towing'],
    [{ plate: 'b 12-3' }, 'towing dawn eve'],
    [{ plate: '87é' }, 'morrow dusk towing'],
    [{ plate: 'QQ' }, ''],
    [{ pointId: 'horn' }, 'towing dawn'],
    [{ pointId: 'tyres', from: day, to: day, plate: 'xy' }, 'dusk'],
    [{ pointId: 'lights' }, ''],
  ];
  for (const [filters, expected] of cases)
    expect(await search(filters, 1), JSON.stringify(filters)).toBe(expected);
});

test('a bad filter names its field', async () => {
  const cases = { from: '31/01/2027', carrierId: '7', result: 'good', limit: 0, cursor: 'nonsense' };
  for (const [field, value] of Object.entries(cases)) {
    const { status, fields } = await errorOf(org.admin.api.reports.list({ query: { [field]: value } }));
    expect([status, Object.keys(fields)]).toEqual([400, [field]]);
  }
  expect(
    (await errorOf(org.admin.api.reports.list({ query: { from: day, to: addDays(day, -1) } }))).fields,
  ).toHaveProperty('to');
  expect(await search({ from: '', plate: '', pointId: '\0' })).toBe('');
});

test('a filter offers only the values of reports that the user may see, in their language', async () => {
  const contact = await org.addUser('carrier', { carrierId: xy.carrier.id, language: 'fr' });
  const choices = async (user, filter, search = '') =>
    (await user.api.reports.choices({ query: { filter, search } })).items.map(({ name }) => name);
  expect(await choices(org.admin, 'driverId')).toEqual(['Driver of AB-123-CD', 'Driver of XY 987 É']);
  expect(await choices(org.admin, 'depotId', '987 e')).toEqual(['Depot of XY 987 É']);
  expect(await choices(org.manager, 'carrierId')).toEqual(['Carrier of AB-123-CD']);
  expect(await choices(contact, 'pointId')).toEqual(['Pneus']);
});

test('pages skip and repeat nothing among reports of one instant, and a part shared by many plates is found', async () => {
  const other = await (await sharedTestServer()).createOrg();
  const gate = await setUpGate(other);
  const { facts, submittedAt } = await other.admin.api.reports.get({ params: await gate.submit() });
  const sent = await Promise.all(
    Array.from({ length: 105 }, (_, n) =>
      gate.submit({ submittedAt, facts: { ...facts, vehicle: { ...facts.vehicle, plate: `MANY-${n}` } } }),
    ),
  );
  const first = await other.admin.api.reports.list({ query: { plate: 'any', limit: 60 } });
  const second = await other.admin.api.reports.list({
    query: { plate: 'any', limit: 60, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    sent.map(({ id }) => id).sort(),
  );
});
