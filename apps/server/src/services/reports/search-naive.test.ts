import { addDays, dayIn, plateKey } from '@loadgate/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpGate, sharedTestServer } from '../../testing';
import { canSee } from '../access/policy';
import { searchReports } from './search-reports';

const today = dayIn('UTC', new Date());
const days = [-3, -2, -1].map((offset) => addDays(today, offset));

async function openArchive() {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const south = await org.admin.api.branches.create({ body: { name: 'South' } });
  const gates = [
    await setUpGate(org),
    await setUpGate(org, { plate: 'AB-456-EF', branchId: south.id }),
    await setUpGate(org, { plate: 'XY-123-EF' }),
  ];
  const gate = fc.constantFrom(...gates);
  const visits = fc.sample(
    fc.record({
      at: gate,
      truck: gate,
      towed: fc.option(gate, { freq: 2 }),
      nok: fc.subarray(['tyres', 'lights', 'horn']),
      day: fc.constantFrom(...days),
      hour: fc.constantFrom('08', '09'),
    }),
    { seed: 1, numRuns: 40 },
  );
  const reports = await Promise.all(
    visits.map(async ({ at, truck, towed, nok, day, hour }) => {
      const cited = {
        vehicleId: truck.vehicle.id,
        carrierId: truck.carrier.id,
        driverId: truck.driver.id,
        trailerId: towed === truck ? null : towed?.vehicle.id,
      };
      const params = await at.submit({ ...cited, nok, submittedAt: `${day}T${hour}:00:00Z` }, org.admin);
      return { ...(await org.admin.api.reports.get({ params })), orgId: org.id, day, nok };
    }),
  );
  const contact = await org.addUser('carrier', { carrierId: gates[0].carrier.id });
  const regional = await org.addUser('manager', { branchIds: [org.branchId, south.id] });
  return { db: server.ctx.db, org, reports, users: [org.admin, org.manager, regional, contact] };
}

function matches(report, { from, to, plate, pointId, vehicleId, ...exact }) {
  return (
    (!from || report.day >= from) &&
    (!to || report.day <= to) &&
    (!plate || [report.plate, report.trailerPlate ?? ''].some((one) => plateKey(one).includes(plate))) &&
    (!pointId || report.nok.includes(pointId)) &&
    (!vehicleId || [report.vehicleId, report.trailerId].includes(vehicleId)) &&
    Object.entries(exact).every(([name, value]) => !value || report[name] === value)
  );
}

const archive = await openArchive();

test('whichever way a search goes through the archive, it finds what reading every report would', async () => {
  const { db, reports, users } = archive;
  const sometimes = (...values) =>
    fc.oneof(
      { arbitrary: fc.constant(undefined), weight: 4 },
      { arbitrary: fc.constantFrom(...values), weight: 1 },
    );
  const exact = [
    'branchId',
    'depotId',
    'carrierId',
    'driverId',
    'vehicleId',
    'templateId',
    'inspectorId',
    'result',
  ];
  const filters = fc.record({
    ...Object.fromEntries(exact.map((name) => [name, sometimes(...reports.map((report) => report[name]))])),
    from: sometimes(days[1]),
    to: sometimes(days[1]),
    plate: sometimes('AB', '123', 'XY', 'ZZ'),
    pointId: sometimes('tyres', 'horn', 'fail'),
  });
  const bounds = fc.record({ recent: fc.constantFrom(0, 8, 100), rare: fc.constantFrom(3, 100, 100) });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...users), filters, bounds, async ({ caller }, query, small) => {
      const found = [];
      let cursor;
      do {
        const page = await searchReports(db, caller, { ...query, limit: 5, cursor }, small);
        found.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      const expected = reports
        .filter((report) => canSee(caller, report) && matches(report, query))
        .sort((a, b) => (a.submittedAt + a.id < b.submittedAt + b.id ? 1 : -1));
      expect(found).toEqual(expected.map(({ id }) => id));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the history names once each point that is faulty on a vehicle, with no later OK in that branch', async () => {
  const { items } = await archive.org.admin.api.sync.history({});
  expect(items).toHaveLength(3);
  for (const { id, openDefects } of items) {
    const visits = archive.reports.filter((report) => matches(report, { vehicleId: id }));
    const noks = visits.flatMap(({ nok, branchId, submittedAt }) => {
      const later = visits.filter((other) => other.branchId === branchId && other.submittedAt > submittedAt);
      return nok.filter((pointId) => later.every((other) => other.nok.includes(pointId)));
    });
    expect(openDefects.map(({ pointId }) => pointId).sort()).toEqual([...new Set(noks)].sort());
  }
});
