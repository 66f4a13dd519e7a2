import { ApiError, NetworkError, routes } from '@loadgate/shared';
import { sampleId, sampleImage, samplePoint } from '@loadgate/shared/testing';
import { expect, test, vi } from 'vitest';
import { detailsOf, openTestSite, submitInspection } from '../testing';
import { countReadySheets, sheetFilePath } from './sheet-files';
import { localVisits } from './local-visits';
import { latestHistory } from './vehicle-history';

const masterOf = (tablet) => tablet.device.master.store.getState();
const plates = (vehicles) => vehicles.map(({ plate }) => plate);
const addVehicle = ({ api, fleet }, plate, fields = {}) =>
  api.vehicles.create({ body: { carrierId: fleet.carrier.id, plate, type: 'rigid', ...fields } });

test('20,000 vehicles and 200 queued inspections are all there after a restart, under a 2 MB row limit', async () => {
  const { tablet, server, fleet } = await openTestSite();
  for (let number = 1; number < 20_000; number++) {
    const record = { ...fleet.vehicle, id: sampleId(number), plate: `XY-${number}` };
    server.state.records.set(record.id, {
      entity: 'vehicles',
      record,
      removed: false,
      change: ++server.state.changes,
    });
  }
  server.state.pageSize = 20_000;
  await tablet.device.master.refresh();
  await tablet.setOnline(false);
  for (let count = 0; count < 200; count++) await submitInspection(tablet.device, fleet);

  const { queue } = await tablet.restart();
  expect(masterOf(tablet).vehicles.all).toHaveLength(20_000);
  expect(queue.store.getState()).toMatchObject({ pending: 200, unreadable: 0 });
}, 60_000);

test('an inspection larger than a row is kept and sent', async () => {
  const points = Array.from({ length: 300 }, (_, index) => samplePoint(`note${index}`, { type: 'text' }));
  const { tablet, server, fleet } = await openTestSite({ points });
  const { drafts } = tablet.device;
  const { id } = drafts.create(detailsOf(fleet));
  const signature = () => drafts.addMedia(id, 'signature', sampleImage());
  const signed = { inspectorSig: await signature(), driverSig: await signature() };
  const value = 'ع🚚'.repeat(1600);
  drafts.update(id, {
    ...signed,
    answers: points.map((point) => ({ pointId: point.id, instance: '', value, comment: '', photoIds: [] })),
  });
  await tablet.setOnline(false);

  expect(await (await tablet.restart()).outbox.submit(id)).toEqual({ blockers: [] });
  await tablet.restart();
  await tablet.setOnline(true);
  expect(server.state.inspections.get(id).answers.at(-1).value).toBe(value);
  expect([...tablet.disk.files.keys()].filter((path) => path.startsWith('records/draft'))).toEqual([]);
});

test('a read error is never an empty queue', async () => {
  const { tablet, server, fleet } = await openTestSite();
  await tablet.setOnline(false);
  const id = await submitInspection(tablet.device, fleet);
  const failReads = (pattern) => {
    tablet.disk.onAccess = ({ kind, key }) => {
      if (kind === 'read' && pattern.test(key)) throw new Error('Cannot read');
    };
  };

  failReads(/^/);
  expect((await tablet.restart()).session.store.getState()).toMatchObject({
    status: 'restoring',
    startFailed: true,
  });
  failReads(new RegExp(id));
  await tablet.runTimers(30_000);
  expect(tablet.device.queue.store.getState()).toMatchObject({ pending: 1, unreadable: 1 });
  await expect(tablet.device.clearCache()).rejects.toThrow('pending');

  tablet.disk.onAccess = undefined;
  tablet.disk.records.set(`outbox/${id}`, '{"damaged');
  await tablet.setOnline(true);
  expect(server.state.files.size).toBe(2);
  expect(tablet.device.queue.store.getState().pending).toBe(0);
});

test('search finds any part of a plate or name, whole matches first', async () => {
  const site = await openTestSite();
  for (const plate of ['123', '123-ZZ', 'MÜ-K 77'])
    await addVehicle(site, plate, { fleetNumber: `F${plate.length}` });
  await site.api.drivers.create({
    body: {
      carrierId: site.fleet.carrier.id,
      fullName: 'Émile Le Goff',
      licenceNo: 'B-77',
      licenceExpiry: '2099-01-01',
    },
  });
  await site.tablet.device.master.refresh();
  const { vehicles, drivers } = masterOf(site.tablet);

  expect(plates(vehicles.search('123'))).toEqual(['123', '123-ZZ', 'AB-123-CD']);
  expect(plates(vehicles.search('١٢٣', { where: ({ type }) => type === 'tanker' }))).toEqual(['AB-123-CD']);
  expect(['ab 123', 'muk7', 'f6', 'cd 123'].map((query) => plates(vehicles.search(query)))).toEqual([
    ['AB-123-CD'],
    ['MÜ-K 77'],
    ['123-ZZ'],
    [],
  ]);
  expect(vehicles.search('', { limit: 2 })).toHaveLength(2);
  for (const query of ['emile', 'goff émi', 'legoff', 'b77']) expect(drivers.search(query)).toHaveLength(1);
});

test('half a sync is never shown, and goes on where it stopped', async () => {
  const site = await openTestSite();
  const { tablet, server, api, fleet } = site;
  await api.vehicles.remove({ params: { id: fleet.vehicle.id } });
  for (const plate of ['A1', 'A2', 'A3']) await addVehicle(site, plate);
  server.state.pageSize = 2;
  let pages = 0;
  server.fail(new NetworkError(), { route: routes.sync.master, when: () => ++pages > 1 });
  await tablet.restart();
  await tablet.restart();
  expect(plates(masterOf(tablet).vehicles.all)).toEqual(['AB-123-CD']);

  server.recover();
  await tablet.restart();
  expect(plates(masterOf(tablet).vehicles.all)).toEqual(['A1', 'A2', 'A3']);
});

test("a branch's staff share the newest master data, and those of another branch see none of it", async () => {
  const site = await openTestSite();
  const { tablet, server, user } = site;
  await tablet.device.pins.set('4821');
  await addVehicle(site, 'NEW-1');
  await tablet.signIn(server.addUser('inspector'));
  await tablet.setOnline(false);
  await tablet.device.pins.unlock(user.id, '4821');
  await tablet.settle();
  expect(tablet.device.session.store.getState().user.id).toBe(user.id);
  expect(plates(masterOf(tablet).vehicles.all)).toContain('NEW-1');

  await tablet.setOnline(true);
  server.fail(new NetworkError(), { route: routes.sync.master });
  await tablet.signIn(server.addUser('inspector', { branchIds: [server.addBranch().id] }));
  expect(masterOf(tablet)).toMatchObject({ ready: false, depots: { all: [] } });
});

test('many small changes do not pile up, and a damaged cache is fetched again', async () => {
  const site = await openTestSite();
  const { tablet } = site;
  const chunks = () => [...tablet.disk.records.keys()].filter((key) => /master-.*\/.{36}$/.test(key));
  for (let number = 0; number < 70; number++) {
    await addVehicle(site, `N${number}`);
    await tablet.device.master.refresh();
  }
  expect(chunks().length).toBeLessThan(35);
  await tablet.setOnline(false);
  await tablet.restart();
  expect(masterOf(tablet).vehicles.all).toHaveLength(71);

  tablet.disk.records.set(chunks()[0], '[[');
  await tablet.restart();
  expect(masterOf(tablet)).toMatchObject({ ready: false, loading: false });
  await tablet.setOnline(true);
  expect(masterOf(tablet).vehicles.all).toHaveLength(71);
});

test("a vehicle's history includes the user's own unsent refusal", async () => {
  const { tablet, fleet } = await openTestSite();
  await submitInspection(tablet.device, fleet, { nok: 'lights' });
  await tablet.runTimers(60_000);
  await tablet.setOnline(false);
  tablet.clockOffset = 60_000;
  const inspectionId = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  const { master, queue } = await tablet.restart();
  const { id } = fleet.vehicle;
  const visits = localVisits(fleet.vehicle, queue.store.getState().inBranches);
  expect(latestHistory(id, master.history.getState().get(id), visits)).toMatchObject({
    inspectionId,
    result: 'fail',
  });
});

async function siteWithSheet() {
  const site = await openTestSite();
  const upload = async (mark) =>
    (await site.api.library.upload({ files: { file: new Blob([sampleImage(mark).bytes]) } })).path;
  const [kept, old, fresh] = [await upload('kept'), await upload('old'), await upload('new')];
  const sheet = await site.api.sheets.create({ body: { title: { en: 'Tyres' }, mediaPaths: [kept, old] } });
  const replace = () =>
    site.api.sheets.update({ params: { id: sheet.id }, body: { mediaPaths: [kept, fresh] } });
  const holds = (path) => site.tablet.disk.files.has(sheetFilePath(path));
  const readiness = () =>
    countReadySheets(masterOf(site.tablet).sheets.all, site.tablet.device.sheetFiles.getState().held);
  return { ...site, sheet, old, fresh, replace, holds, readiness };
}

test('only changed sheet files are fetched, and the old copy stays until the new one is in', async () => {
  const { tablet, server, old, fresh, replace, holds, readiness } = await siteWithSheet();
  await tablet.runTimers(180_000);
  expect(server.callsTo(routes.media.get)).toHaveLength(2);
  expect(readiness()).toEqual({ ready: 1, total: 1 });

  await replace();
  server.fail(new NetworkError(), { route: routes.media.get, times: 1 });
  await tablet.runTimers(60_000);
  expect([holds(old), holds(fresh), readiness().ready]).toEqual([true, false, 0]);
  await tablet.runTimers(60_000);
  await tablet.setOnline(false);
  await tablet.restart();
  expect([holds(old), holds(fresh), readiness().ready]).toEqual([false, true, 1]);
  expect(server.callsTo(routes.media.get)).toHaveLength(4);
});

test('a draft keeps the sheet revision that it began with, files included', async () => {
  const { tablet, server, fleet, sheet, old, replace, holds } = await siteWithSheet();
  await tablet.runTimers(60_000);
  const sections = [{ ...fleet.template.sections[0], points: [samplePoint('tyres', { sheetId: sheet.id })] }];
  const { id } = tablet.device.drafts.create(
    detailsOf({ ...fleet, template: { ...fleet.template, sections } }),
  );
  await replace();
  await tablet.runTimers(60_000);
  const { sheetRevisions, drafts } = await tablet.restart();
  expect(
    Object.values(sheetRevisions.getState()).find(({ revision }) => revision === 1).mediaPaths,
  ).toContain(old);
  expect(holds(old)).toBe(true);

  await drafts.discard(id);
  await tablet.runTimers(15_000);
  expect([holds(old), server.callsTo(routes.media.get).length]).toEqual([false, 3]);
});

test('sheet files wait behind uploads', async () => {
  const { tablet, server, fleet, readiness } = await siteWithSheet();
  const release = server.delay(routes.inspections.uploadPhotos);
  await submitInspection(tablet.device, fleet);
  await tablet.device.sync();
  await vi.waitFor(() => expect(server.callsTo(routes.inspections.uploadPhotos)).toHaveLength(1));
  release();
  await tablet.settle();
  const order = server.calls
    .map(({ route }) => route.path)
    .filter((path) => ['/photos/batch', '/media/*'].includes(path));
  expect(order).toEqual(['/photos/batch', '/media/*', '/media/*']);
  expect(readiness().ready).toBe(1);
});

test('a sync that keeps failing while the server answers is shown, and tried again soon', async () => {
  const { tablet, server } = await openTestSite();
  const network = () => tablet.device.network.getState();
  server.fail(new ApiError(500, { code: 'internal', message: '' }), { route: routes.sync.master });
  tablet.device.noteChange('masterData');
  await tablet.settle();
  expect(network()).toMatchObject({ online: true, syncFailing: false });
  await tablet.runTimers(5000);
  expect(network()).toMatchObject({ online: true, syncFailing: true });
  server.recover();
  await tablet.runTimers(10_000);
  expect(network()).toMatchObject({ online: true, syncFailing: false });
});
