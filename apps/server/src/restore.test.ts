import { randomUUID } from 'node:crypto';
import { createTestTablet, detailsOf, fillDraft, submitInspection } from '@loadgate/offline/testing';
import { factsFrom, httpTransport, NetworkError } from '@loadgate/shared';
import { addSampleFleet, samplePoint } from '@loadgate/shared/testing';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { recordRestore } from './services/backup/record-restore';
import { verifyInspectionFiles } from './services/media/inspection-files';
import { setUpGate } from './testing';
import { pdfContents } from './testing/pdf-contents';
import { startRestorableServer } from './testing/restorable-server';

const DAY_MS = 86_400_000;

/** An organisation with a fleet, and a tablet on which its inspector is signed in. */
async function openSite(server) {
  const org = await server.createOrg();
  const { api } = org.manager;
  const fleet = await addSampleFleet(api, org.branchId);
  const transport = httpTransport({ baseUrl: server.url });
  const link = { sent: [], oldApp: false, refuses: '', beforeFailing: undefined };
  const tablet = createTestTablet(async (route, request, token) => {
    if (route.path === link.refuses) throw new NetworkError('Lost');
    link.sent.push({ path: route.path, body: request.body });
    if (!link.oldApp)
      return transport(route, request, token).catch(async (error) => {
        await link.beforeFailing?.(route.path);
        throw error;
      });
    // Release 0.2.0 names no content, and never asks what the server lacks.
    if (route.path === '/inspections/missing') return { inspections: [], files: {}, restoredAt: null };
    const body = route.path === '/inspections' ? { ...request.body, origin: undefined } : request.body;
    return transport(route, { ...request, body }, token);
  });
  await tablet.open();
  await tablet.signIn(org.inspector);

  return {
    org,
    api,
    fleet,
    tablet,
    link,
    report: (id) => api.reports.get({ params: { id } }),
    alertsOf: async (inspectionId) => (await api.alerts.list({ query: { inspectionId } })).items,
    item: (id) => tablet.device.queue.store.getState().inBranches.find((item) => item.id === id),
    addVehicle: (plate, fields = {}) =>
      api.vehicles.create({ body: { carrierId: fleet.carrier.id, plate, type: 'rigid', ...fields } }),
    /** A version with a third point, `extra`. */
    async publish(extra) {
      const [section] = fleet.template.sections;
      const sections = [{ ...section, points: [...section.points, samplePoint('extra', extra)] }];
      await api.templates.update({ params: fleet.template, body: { sections } });
      return api.templates.publish({ params: fleet.template });
    },
    async inspect(changes = {}, options = {}) {
      const id = await submitInspection(tablet.device, { ...fleet, ...changes }, options);
      await tablet.settle();
      return id;
    },
    sync: () => tablet.device.sync().then(tablet.settle),
  };
}

const CRITICAL = { label: { en: 'Earthing cable' }, critical: true };
const MINOR = { label: { en: 'Mud flaps' } };

let server;
beforeAll(async () => void (server = await startRestorableServer()));
afterAll(() => server.close());

/** A restore takes seconds, so the stories share one: each yields for the backup, and again for the restore. */
function afterOneRestore(options, stories: Record<string, (site) => AsyncGenerator>) {
  const running = new Map();
  beforeAll(async () => {
    for (const [name, story] of Object.entries(stories)) running.set(name, story(await openSite(server)));
    for (const story of running.values()) await story.next();
    await server.backUp();
    for (const story of running.values()) await story.next();
    await server.restore(options);
  }, 180_000);
  test.each(Object.keys(stories))('%s', async (name) => {
    expect(await running.get(name).next()).toMatchObject({ done: true });
  });
}

// This comes first, since the later restore stays on record.
describe('after the database was put back by other means', () => {
  afterOneRestore(
    { unrecorded: true },
    {
      async *'all that is lacking goes again, though newer work has arrived since'(site) {
        const { api, tablet, link, inspect, sync } = site;
        yield;
        const ids = [];
        for (let count = 0; count < 23; count++) ids.push(await inspect());
        await sync();
        link.sent.length = 0;
        await sync();
        const asked = link.sent.filter(({ path }) => path === '/inspections/missing');
        expect(asked.map(({ body }) => body.ids.length)).toEqual([20]);
        yield;
        ids.push(await inspect());
        await tablet.runTimers(5000);
        await sync();
        const { items } = await api.reports.list({ query: { limit: 100 } });
        expect(items.map(({ id }) => id).sort()).toEqual(ids.sort());
      },

      async *'work that cites a forgotten vehicle stays on the tablet until the restore is recorded'(site) {
        const { addVehicle, inspect, sync, item, report } = site;
        yield;
        const id = await inspect({ vehicle: await addVehicle('NEW-1') });
        yield;
        await sync();
        expect(item(id)).toMatchObject({ state: 'rejected', resending: 'record' });
        await recordRestore(server.ctx.db);
        await sync();
        expect(await report(id)).toMatchObject({ recovered: true, missingMedia: [] });
      },
    },
  );
});

describe('after a backup was restored', () => {
  afterOneRestore(
    {},
    {
      async *'a lost inspection goes again with its files, and one that survived raises no second alert'(
        site,
      ) {
        const { tablet, link, inspect, sync, item, report, alertsOf } = site;
        const kept = await inspect({}, { nok: 'tyres' });
        const [alert] = await alertsOf(kept);
        yield;
        const lost = await inspect({}, { nok: 'tyres' });
        const before = await report(lost);
        yield;
        link.refuses = '/inspections';
        await sync();
        expect(item(lost)).toMatchObject({ state: 'waiting', received: false, resending: 'record' });
        link.refuses = '';
        await tablet.runTimers(20_000);
        expect(item(lost)).toMatchObject({ state: 'synced', resending: undefined });
        const { photos, signatures, findings } = before;
        expect(await report(lost)).toMatchObject({ photos, signatures, findings, missingMedia: [] });
        expect((await report(lost)).recovered).toBeUndefined();
        expect(await alertsOf(lost)).toHaveLength(1);
        expect(await alertsOf(kept)).toEqual([alert]);
      },

      async *'files that came after the backup go again without their record'(site) {
        const { tablet, link, inspect, sync, report, alertsOf } = site;
        const stop = tablet.device.outbox.entries.store.subscribe(({ items }) => {
          if (Object.values(items).some(({ missing }) => missing)) tablet.online = false;
        });
        const id = await inspect({}, { nok: 'tyres' });
        stop();
        expect((await report(id)).missingMedia).toHaveLength(3);
        yield;
        await tablet.setOnline(true);
        expect((await report(id)).missingMedia).toEqual([]);
        yield;
        link.sent.length = 0;
        await sync();
        expect((await report(id)).missingMedia).toEqual([]);
        expect(link.sent.map(({ path }) => path)).not.toContain('/inspections');
        expect(await alertsOf(id)).toHaveLength(1);
      },

      async *'a refusal is judged, shown and printed by the version 2 that the tablet used'(site) {
        const { api, tablet, publish, addVehicle, inspect, sync, report, alertsOf } = site;
        yield;
        const used = { vehicle: await addVehicle('NEW-1'), template: await publish(CRITICAL) };
        await sync();
        const ids = [await inspect(used, { nok: 'extra' })];
        await tablet.setOnline(false);
        ids.push(await inspect(used, { nok: 'extra' }));
        yield;
        await publish(MINOR);
        // It has not heard of the restore, and its clock is wrong.
        tablet.clockOffset = 3 * DAY_MS;
        ids.push(await inspect(used, { nok: 'extra' }));
        await tablet.setOnline(true);
        for (const id of ids) {
          expect(await report(id)).toMatchObject({
            result: 'fail',
            recovered: true,
            plate: 'NEW-1',
            findings: [{ pointId: 'extra', ...CRITICAL }],
            template: { version: 2, sections: used.template.sections },
          });
          expect(await alertsOf(id)).toMatchObject([{ kind: 'refused' }]);
        }
        const { bytes } = await vi.waitFor(() => api.reports.pdf({ params: { id: ids[0] } }), 30_000);
        const { text } = await pdfContents(bytes);
        expect(text).toMatch(/Recovered after a backup was restored.*Earthing cable/);
        expect(text).not.toContain('Mud flaps');
      },

      async *"a draft keeps its version 2 and its sheet, and a new draft gets the server's"(site) {
        const { api, fleet, tablet, publish, addVehicle, sync, report } = site;
        const vehicle = await addVehicle('OTHER-1');
        const { id: sheetId } = await api.sheets.create({ body: { title: { en: 'First' } } });
        const retitle = (en) => api.sheets.update({ params: { id: sheetId }, body: { title: { en } } });
        yield;
        await retitle('Before');
        const template = await publish({ ...CRITICAL, sheetId });
        await sync();
        const old = await fillDraft(tablet.device, { ...fleet, template }, { nok: 'extra' });
        const blank = tablet.device.drafts.create(detailsOf({ ...fleet, template })).id;
        yield;
        await retitle('After');
        const republished = await publish({ ...MINOR, sheetId });
        await sync();
        const fresh = await fillDraft(
          tablet.device,
          { ...fleet, vehicle, template: republished },
          { nok: 'extra' },
        );
        tablet.device.drafts.update(blank, { template: republished });
        await tablet.settle();
        const { drafts, outbox } = await tablet.restart();
        const shown = (id) => [drafts.get(id).template.sections, drafts.get(id).sheets[0].title.en];
        expect([old, fresh, blank].map(shown)).toEqual([
          [template.sections, 'Before'],
          [republished.sections, 'After'],
          [republished.sections, 'After'],
        ]);

        for (const id of [old, fresh]) await outbox.submit(id);
        await tablet.settle();
        expect(await report(old)).toMatchObject({ result: 'fail', recovered: true });
        expect(await report(fresh)).toMatchObject({ result: 'passWithRemarks' });
        expect((await report(fresh)).recovered).toBeUndefined();
        const sheetOf = (id) => api.library.reportSheet({ params: { id, sheetId } });
        expect(await sheetOf(old)).toMatchObject({ revision: 1, title: { en: 'First' } });
        expect(await sheetOf(fresh)).toMatchObject({ revision: 2, title: { en: 'After' } });
      },

      async *'every kind of forgotten record comes back from its copy, and joins one that was entered anew'(
        site,
      ) {
        const { org, api, fleet, tablet, addVehicle, sync, report } = site;
        const permit = await api.documentTypes.create({
          body: { name: { en: 'Permit' }, appliesTo: ['trailer'], whenMissing: 'refusal' },
        });
        yield;
        const carrier = await api.carriers.create({ body: { name: 'New Haulage' } });
        const carrierId = carrier.id;
        const documents = [{ typeId: permit.id, expiresOn: '2099-01-01' }];
        const records = {
          carrier,
          vehicle: await addVehicle('NEW-1', { carrierId, type: 'tractor' }),
          trailer: await addVehicle('NEW-2', { carrierId, type: 'trailer', documents }),
          driver: await api.drivers.create({
            body: { carrierId, fullName: 'New Driver', licenceNo: '77', licenceExpiry: '2099-12-31' },
          }),
          depot: await api.depots.create({ body: { branchId: org.branchId, name: 'New Depot' } }),
          product: await api.products.create({ body: { name: 'Diesel' } }),
        };
        const { id: templateId } = await api.templates.create({
          body: { name: 'New Check', sections: fleet.template.sections },
        });
        const template = await api.templates.publish({ params: { id: templateId } });
        await sync();
        const { drafts, outbox } = tablet.device;
        const id = await fillDraft(tablet.device, { ...fleet, ...records, template });
        const { inspectorSig, driverSig } = drafts.get(id);
        drafts.update(id, {
          trailerId: records.trailer.id,
          productId: records.product.id,
          facts: factsFrom({ ...records, documentTypes: [permit] }),
          inspectorSig: null,
          driverSig: null,
        });
        drafts.update(id, { inspectorSig, driverSig });
        expect(await outbox.submit(id)).toEqual({ blockers: [] });
        await tablet.settle();
        const { facts } = await report(id);
        yield;
        const enteredAnew = await addVehicle('NEW 1', { type: 'tractor' });
        await sync();
        expect(await report(id)).toMatchObject({
          recovered: true,
          result: 'pass',
          facts,
          vehicleId: enteredAnew.id,
          template: { name: 'New Check' },
        });
        expect(await api.vehicles.get({ params: records.trailer })).toMatchObject({
          provisional: true,
          documents,
        });
        expect(await api.carriers.get({ params: carrier })).toMatchObject({ active: false });
      },

      async *'a manager can send the work of an author whom the server has forgotten'(site) {
        const { org, tablet, inspect, sync, item, report } = site;
        yield;
        const newcomer = await org.addUser('inspector', { displayName: 'New Comer' });
        await tablet.signIn(newcomer);
        const id = await inspect({}, { nok: 'tyres' });
        yield;
        await sync();
        await tablet.signIn(org.manager);
        expect(item(id)).toMatchObject({ state: 'signedOut', resending: 'record', canSendOnBehalf: true });
        await tablet.device.queue.sendOnBehalf(id);
        await tablet.settle();
        expect(await report(id)).toMatchObject({
          inspectorName: 'New Comer',
          recovered: true,
          missingMedia: [],
        });
      },

      async *'nothing is tidied away or cleared until the server has said that it has it'(site) {
        const { org, tablet, link, inspect, item, report } = site;
        yield;
        const id = await inspect();
        await tablet.setOnline(false);
        yield;
        tablet.clockOffset = 40 * DAY_MS;
        await tablet.runTimers(20_000);
        await tablet.device.clearCache();
        link.refuses = '/inspections/missing';
        await tablet.setOnline(true);
        await tablet.device.clearCache();
        expect(item(id).state).toBe('synced');
        link.refuses = '';
        await tablet.device.clearCache();
        await tablet.signIn(org.inspector);
        expect(await report(id)).toMatchObject({ missingMedia: [] });
      },

      async *'a refusal that the server had added stands, though its block is gone'(site) {
        const { api, fleet, inspect, sync, report } = site;
        yield;
        await api.vehicles.update({ params: fleet.vehicle, body: { blockedReason: 'Brakes' } });
        const id = await inspect();
        yield;
        await sync();
        expect(await report(id)).toMatchObject({ deviceResult: 'pass', result: 'fail' });
      },

      async *'a pass that the server had given stands, though the renewal behind it is gone'(site) {
        const { api, fleet, inspect, sync, item, report, alertsOf } = site;
        await api.drivers.update({ params: fleet.driver, body: { licenceExpiry: '2020-01-01' } });
        await api.vehicles.update({ params: fleet.vehicle, body: { blockedReason: 'Brakes' } });
        yield;
        await api.drivers.update({ params: fleet.driver, body: { licenceExpiry: '2099-12-31' } });
        await api.vehicles.update({ params: fleet.vehicle, body: { blockedReason: null } });
        await sync();
        const id = await inspect();
        expect(await report(id)).toMatchObject({ result: 'pass' });
        yield;
        await sync();
        expect(await report(id)).toMatchObject({ result: 'pass', findings: [], recovered: true });
        expect(await alertsOf(id)).toEqual([]);
        expect(item(id).lateVerdict).toBeUndefined();
      },

      async *'a claim of an earlier pass clears no blocked truck since the restore'({ org, api }) {
        const gate = await setUpGate(org, { plate: 'OWN-1' });
        const facts = factsFrom({ ...gate, trailer: null, product: null, documentTypes: [] });
        await api.vehicles.update({ params: gate.vehicle, body: { blockedReason: 'Brakes' } });
        yield;
        yield;
        const origin = { recordsAsOf: null, earlierResult: 'pass' };
        expect(await gate.submit({ facts, origin })).toMatchObject({ result: 'fail' });
      },

      async *'a file that is refused while its record goes again is sent unaided'(site) {
        const { tablet, link, inspect, sync, item, report } = site;
        yield;
        const stop = tablet.device.outbox.entries.store.subscribe(({ items }) => {
          if (Object.values(items).some(({ missing }) => missing)) tablet.online = false;
        });
        const id = await inspect();
        stop();
        yield;
        const hasArrived = () => vi.waitFor(() => report(id), 30_000);
        // The files go first, and each rejection is slow to come back.
        link.refuses = '/inspections/missing';
        link.beforeFailing = async (path) => {
          if (path !== '/photos') return;
          link.refuses = '';
          void tablet.device.sync();
          await hasArrived();
        };
        await tablet.setOnline(true);
        await sync();
        expect(item(id).state).toBe('synced');
        expect((await report(id)).missingMedia).toEqual([]);
      },

      async *'what an app that names no content had refused goes by itself once the app is updated'(site) {
        const { tablet, link, publish, inspect, sync, item, report } = site;
        link.oldApp = true;
        yield;
        const template = await publish(CRITICAL);
        await sync();
        await tablet.setOnline(false);
        yield;
        const id = await inspect({ template }, { nok: 'extra' });
        const { recordsAsOf, ...asStoredThen } = await tablet.device.outbox.read(id);
        await tablet.device.records.set(`inspection/${id}`, JSON.stringify(asStoredThen));
        await tablet.setOnline(true);
        expect(item(id).rejections[id].code).toBe('unpublishedTemplate');
        link.oldApp = false;
        await tablet.restart();
        await sync();
        expect(await report(id)).toMatchObject({ result: 'fail', recovered: true, missingMedia: [] });
      },

      async *'the result of an app that names no content is never stored as better, and its repeat is no conflict'(
        site,
      ) {
        const { tablet, link, publish, inspect, item, report, alertsOf } = site;
        link.oldApp = true;
        yield;
        const template = await publish(CRITICAL);
        await tablet.setOnline(false);
        const id = await inspect({ template }, { nok: 'extra' });
        yield;
        await publish(MINOR);
        await tablet.setOnline(true);
        expect(await report(id)).toMatchObject({ result: 'fail' });
        link.oldApp = false;
        await tablet.device.outbox.entries.change(id, (entry) => ({
          ...entry,
          missing: null,
          syncedAt: null,
        }));
        await tablet.restart();
        expect(item(id).state).toBe('synced');
        expect(await alertsOf(id)).toMatchObject([{ kind: 'refused' }]);
      },

      async *"copies count only for work from before it, and never for another organisation's ids"({ org }) {
        const gate = await setUpGate(org, { plate: 'OWN-1' });
        const stranger = await server.createOrg();
        const theirs = await setUpGate(stranger, { plate: 'THEIRS-1' });
        const theirReport = await theirs.submit();
        const startedAt = new Date().toISOString();
        yield;
        yield;
        const facts = factsFrom({ ...gate, trailer: null, product: null, documentTypes: [] });
        const now = new Date().toISOString();
        const [earlier, later] = [{ recordsAsOf: startedAt }, { recordsAsOf: now }];
        const outcome = (changes, sender) =>
          gate.submit({ facts, ...changes }, sender).then(
            () => 'accepted',
            ({ code }) => code,
          );

        expect(await outcome({ vehicleId: randomUUID(), startedAt })).toBe('accepted');
        expect(await outcome({ vehicleId: randomUUID() })).toBe('unknownReference');
        expect(await outcome({ vehicleId: randomUUID(), startedAt, origin: later })).toBe('unknownReference');
        for (const name of ['vehicle', 'carrier', 'driver', 'depot'])
          expect(await outcome({ [`${name}Id`]: theirs[name].id, origin: earlier })).toBe('unknownReference');
        const onBehalf = {
          onBehalfOf: stranger.inspector.id,
          origin: { ...earlier, inspectorName: 'Theirs' },
        };
        expect(await outcome(onBehalf, org.manager)).toBe('unknownReference');

        const withCopy = (id, origin) => ({
          templateId: id,
          templateVersion: 9,
          origin: { ...origin, template: { ...gate.template, id, version: 9 } },
        });
        expect(await outcome(withCopy(gate.template.id, earlier))).toBe('accepted');
        expect(await outcome(withCopy(gate.template.id, later))).toBe('unpublishedTemplate');
        expect(await outcome(withCopy(theirs.template.id, earlier))).toBe('unpublishedTemplate');
        expect(await org.inspector.api.inspections.missing({ body: { ids: [theirReport.id] } })).toEqual({
          inspections: [theirReport.id],
          files: {},
          restoredAt: expect.any(String),
        });
      },
    },
  );
});

test("within the hour, a tablet repairs an older inspection's file that the server has lost", async () => {
  const { api, tablet, inspect, report } = await openSite(server);
  const id = await inspect();
  for (let count = 0; count < 20; count++) await inspect();
  await tablet.runTimers(20_000);
  await vi.waitFor(() => api.reports.pdf({ params: { id } }), 30_000);
  const [{ id: fileId, originalPath }] = (await report(id)).signatures;
  const fetchFile = () => api.media.get({ params: { '*': originalPath } });
  const { bytes } = await fetchFile();
  await server.ctx.media.put(originalPath, Buffer.from('damaged'));
  await verifyInspectionFiles(server.ctx, id);
  expect((await report(id)).missingMedia).toEqual([fileId]);
  await tablet.runTimers(3_600_000);
  expect((await report(id)).missingMedia).toEqual([]);
  expect((await fetchFile()).bytes).toEqual(bytes);
});

test('a running server judges by the version that its database holds now', async () => {
  const gate = await setUpGate(await server.createOrg());
  expect(await gate.submit({ nok: ['lights'] })).toMatchObject({ result: 'passWithRemarks' });
  await server.ctx.db.execute(sql`
    update template_versions set published_at = now(), sections = jsonb_set(sections, '{0,points,0,critical}', 'false')
    where template_id = ${gate.template.id}`);
  expect(await gate.submit({ nok: ['tyres'] })).toMatchObject({ result: 'passWithRemarks' });
});
