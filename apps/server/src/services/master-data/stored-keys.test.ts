import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { withResources } from '../../resources';
import { createTestDatabase, setUpGate, sharedTestServer, startTestServer } from '../../testing';
import { storeOldPlate } from '../../testing/old-keys';
import { connect } from '../../testing/test-client';
import { verifyBackup } from '../backup/backup-folder';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write-backup';
import { updateStoredKeys } from './stored-keys';

const quietly = () => undefined;

/** A truck, its Latin twin, a trailer, a carrier and reports, with the keys of release 0.2.0. */
async function fillWithOldKeys(server) {
  const { db } = server.ctx;
  const org = await server.createOrg();
  const { api } = org.manager;
  const gate = await setUpGate(org);
  const add = (plate, type) => api.vehicles.create({ body: { carrierId: gate.carrier.id, plate, type } });
  const [twin, trailer] = [await add('KA 7305 BC', 'rigid'), await add('TRAILER 1', 'trailer')];
  const carrier = await api.carriers.create({ body: { name: 'मीना' } });
  const report = await gate.submit({ trailerId: trailer.id });
  const twinReport = await gate.submit({ vehicleId: twin.id });
  await storeOldPlate(db, gate.vehicle.id, 'КА 7305 ВС');
  await storeOldPlate(db, trailer.id, '12 سلیمانی');
  await db.execute(sql`update carriers set sort_key = 'मन', search_text = 'मन' where id = ${carrier.id}`);
  return { org, truck: gate.vehicle, twin, trailer, carrier, report, twinReport };
}

async function expectNewKeys(url, { org, truck, twin, trailer, carrier, report, twinReport }) {
  const { email, password } = org.manager;
  const api = connect(url, (await connect(url).auth.login({ body: { email, password } })).accessToken);
  const ids = (records) => records.map(({ id }) => id).sort();
  const found = async (kind, query) => ids((await api[kind].list({ query })).items);

  for (const typed of ['KA 7305 BC', 'ка 7305', '05вс']) {
    expect(await found('vehicles', { search: typed })).toEqual(ids([truck, twin]));
    expect(await found('reports', { plate: typed })).toEqual(ids([report, twinReport]));
  }
  expect(await found('vehicles', { search: 'سليماني' })).toEqual([trailer.id]);
  expect(await found('reports', { plate: 'سليماني' })).toEqual([report.id]);
  expect(await found('carriers', { search: 'मीना' })).toEqual([carrier.id]);
  expect(await api.vehicles.get({ params: truck })).toMatchObject({ plate: 'КА 7305 ВС', revision: 1 });
  const again = { carrierId: carrier.id, plate: '12 سليماني', type: 'trailer' };
  await expect(api.vehicles.create({ body: again })).rejects.toMatchObject({ code: 'plateExists' });
}

async function serverOnEmptyDatabase(prepare = async (_env) => {}) {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  await prepare(env);
  const server = await startTestServer(env);
  onTestFinished(server.close);
  return server;
}

const shared = await sharedTestServer();

test('a start brings the keys of an earlier release up to date, and keeps both spellings of a plate', async () => {
  let stored;
  const server = await serverOnEmptyDatabase(async (env) => {
    const earlier = await startTestServer(env);
    stored = await fillWithOldKeys(earlier).finally(earlier.close);
  });
  await expectNewKeys(server.url, stored);
});

test('so does the restore of an earlier backup', async () => {
  const stored = await fillWithOldKeys(shared);
  const server = await serverOnEmptyDatabase(async (env) => {
    const folder = join(env.DATA_DIR, 'backup');
    await writeBackup(shared.ctx, folder, quietly);
    await withResources(env, async (target) => {
      await restoreBackup(target, await verifyBackup(folder), false, quietly);
      const { rows } = await target.db.execute(
        sql`select plate_key from vehicles where id = ${stored.truck.id}`,
      );
      expect(rows).toEqual([{ plate_key: 'KA7305BC' }]);
    });
  });
  await expectNewKeys(server.url, stored);
});

test('only rows whose keys change are written', async () => {
  const { db } = shared.ctx;
  const { org, truck, trailer, carrier, report } = await fillWithOldKeys(shared);
  await org.manager.api.carriers.create({ body: { name: 'Müller' } });
  const written = await db.transaction(async (tx) => {
    await updateStoredKeys(tx, quietly);
    const { rows } = await tx.execute(sql`
      select id from (
        select id, org_id, xmin as writer from vehicles union all
        select id, org_id, xmin from carriers union all
        select id, org_id, xmin from inspections
      ) stored where org_id = ${truck.orgId} and writer = pg_current_xact_id()::xid`);
    return rows.map(({ id }) => id);
  });
  expect(written.sort()).toEqual([truck.id, trailer.id, carrier.id, report.id].sort());
});
