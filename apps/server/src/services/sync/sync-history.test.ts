import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { inspections } from '../../models/inspections.table';
import { setUpGate, sharedTestServer } from '../../testing';

const server = await sharedTestServer();
let org, gate, held, since;

beforeEach(async () => {
  org = await server.createOrg();
  gate = await setUpGate(org);
  held = {};
  since = undefined;
});

async function pull() {
  const page = await org.inspector.api.sync.history({ query: { since, limit: 1 } });
  if (page.reset) held = {};
  for (const { id, result, openDefects } of page.items)
    held[id] = [result, ...openDefects.map(({ pointId }) => pointId)];
  since = page.cursor;
  return page.hasMore ? pull() : held;
}

const addTrailer = () =>
  org.manager.api.vehicles.create({ body: { carrierId: gate.carrier.id, plate: 'TR-1', type: 'trailer' } });

it('gives the last result and the open defects, and follows inspections and actions', async () => {
  const trailer = await addTrailer();
  expect(await pull()).toEqual({});
  await gate.submit({ nok: ['lights', 'tyres'], trailerId: trailer.id });
  await gate.submit({ nok: ['lights'] });
  // Made earlier, by a tablet that was offline.
  await gate.submit({ submittedAt: new Date(Date.now() - 86_400_000).toISOString() });
  expect(await pull()).toEqual({
    [gate.vehicle.id]: ['passWithRemarks', 'lights'],
    [trailer.id]: ['fail', 'tyres', 'lights'],
  });

  const { items } = await org.manager.api.actions.list();
  await org.manager.api.actions.update({
    params: items.find(({ pointId }) => pointId === 'tyres'),
    body: { status: 'done' },
  });
  expect(await pull()).toEqual({
    [gate.vehicle.id]: ['passWithRemarks', 'lights'],
    [trailer.id]: ['fail', 'lights'],
  });
});

it('hands a duplicate’s history to the survivor', async () => {
  const survivor = await addTrailer();
  await gate.submit({ nok: ['horn'] });
  await pull();
  await org.manager.api.records.merge({
    params: { kind: 'vehicles', id: gate.vehicle.id },
    body: { intoId: survivor.id },
  });
  expect((await pull())[survivor.id]).toEqual(['passWithRemarks', 'horn']);
});

it('keeps to the branches of the user, and starts over when those change', async () => {
  const south = await org.admin.api.branches.create({ body: { name: 'South' } });
  const southGate = await setUpGate(org, { branchId: south.id, plate: 'SO-1' });
  await gate.submit();
  await southGate.submit({ nok: ['tyres'], vehicleId: gate.vehicle.id }, org.admin);
  expect(await pull()).toEqual({ [gate.vehicle.id]: ['pass'] });
  await org.admin.api.users.update({ params: org.inspector, body: { branchIds: [south.id] } });
  expect(await pull()).toEqual({ [gate.vehicle.id]: ['fail', 'tyres'] });
});

it('does not miss a transaction that began first and committed last', async () => {
  const early = await gate.submit();
  const trailer = await addTrailer();
  let overtaken;
  await server.ctx.db.transaction(async (tx) => {
    await tx
      .update(inspections)
      .set({ result: 'fail', writtenIn: sql`default` })
      .where(eq(inspections.id, early.id));
    overtaken = gate.submit({ vehicleId: trailer.id }).then(pull);
    // The embedded database runs one transaction at a time, so nothing can overtake there.
    if (!server.ctx.database.embedded) await overtaken;
  });
  await overtaken;
  expect(await pull()).toEqual({ [gate.vehicle.id]: ['fail'], [trailer.id]: ['pass'] });
});
