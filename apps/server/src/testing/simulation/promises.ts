import { sheetFilePath } from '@loadgate/offline';
import { uniqBy } from 'es-toolkit';
import { expect } from 'vitest';
import { checkAfterSync, checkClearances } from './pass-promises';
import type { World } from './world';

/** The faults stop. Those who were signed out sign in, a manager sends for the disabled, and nobody presses Retry. */
export async function calmDown({ sites, people, disabled, org, chance, count }: World) {
  for (const { tablet, link } of sites) {
    Object.assign(tablet.disk, { full: false, onAccess: undefined });
    link.faultRate = 0;
    tablet.online = true;
    if (!tablet.isRunning || chance.happens(0.3)) await tablet.restart();
    await tablet.setOnline(true);
    const { accounts, outbox, queue } = tablet.device;
    // With nobody signed in, a tablet cannot ask what a restore took away.
    if (!tablet.device.session.store.getState().user) await tablet.signIn(org.manager);
    for (const person of people) {
      const hasWork = outbox.entries
        .all()
        .some(({ authorId, syncedAt }) => authorId === person.id && syncedAt === null);
      if (hasWork && !disabled.has(person.id) && !accounts.getState().items[person.id]?.signedIn)
        await tablet.signIn(person);
    }
    await tablet.runTimers(40_000);
    if (queue.store.getState().pending > 0 || !tablet.device.session.store.getState().user)
      await tablet.signIn(org.manager);
    for (const { id, authorId } of queue.store.getState().waiting) {
      if (!disabled.has(authorId)) continue;
      count('sent on behalf');
      await queue.sendOnBehalf(id);
    }
    await tablet.settle();
    await link.deliverLateCopies();
  }
  for (const { tablet } of sites) await tablet.runTimers(60_000);
}

async function checkInspections({ org, entered, signed, began }: World) {
  const { reports, alerts, media } = org.manager.api;
  const query = { limit: 1000 };
  const received = (await reports.list({ query })).items.map(({ id }) => id);
  const alerted = (await alerts.list({ query })).items;
  expect(
    received.filter((id) => !['submitted', 'unsure'].includes(entered.get(id)?.fate)),
    'never submitted',
  ).toEqual([]);

  for (const [id, { fate, authorId, submissions, savedComment, site, filesMayBeLost }] of entered) {
    const copies = received.filter((other) => other === id).length;
    const draft = site.tablet.device.drafts.get(id);
    if (fate === 'submitted' || copies > 0)
      expect([copies, draft], 'on the server once, and no longer a draft').toEqual([1, undefined]);
    else if (fate !== 'discarded' && savedComment > 0) {
      expect(Number(draft?.comment), 'a saved draft').toBeGreaterThanOrEqual(savedComment);
      for (const { original } of draft.media)
        expect(site.tablet.disk.files.get(original.path)?.bytes.length).toBe(original.size);
    }
    if (copies === 0 || filesMayBeLost) continue;

    const report = await reports.get({ params: { id } });
    const bytesAt = async (path) => (path ? (await media.get({ params: { '*': path } })).bytes : undefined);
    const files = {};
    // A recheck leaves, with its photo, if its defect is closed elsewhere just before Submit.
    const ofRechecks = report.rechecks?.flatMap(({ photoIds }) => photoIds) ?? [];
    const photos = report.photos.filter((photo) => !ofRechecks.includes(photo.id));
    for (const file of [...photos, ...report.signatures])
      files[file.id] = [await bytesAt(file.originalPath), await bytesAt(file.annotatedPath)];
    expect(report).toMatchObject({ inspectorId: authorId, missingMedia: [] });
    const { results, vehicleId, ...content } = submissions.at(-1);
    expect({ comment: report.comment, files }, 'comment and bytes').toEqual(content);
    expect(results, 'the result that the tablet showed is what its own records gave').toContain(
      report.deviceResult,
    );
    for (const signature of report.stopped ? [report.inspectorSig] : [report.inspectorSig, report.driverSig])
      expect(signed.get(signature), 'what was signed').toEqual({
        vehicleId,
        result: report.deviceResult,
      });
    expect(Date.parse(report.submittedAt), 'a slow clock files nothing in the past').toBeGreaterThan(began);
    // Only a block, defect or voiding that the tablet had not heard of may change the result.
    if (!report.findings.some(({ foundOnReceipt }) => foundOnReceipt))
      expect(report.result).toBe(report.deviceResult);
    const due = { pass: [], passWithRemarks: ['nonConformity'], fail: ['refused'] }[report.result];
    expect(alerted.filter(({ inspectionId }) => inspectionId === id).map(({ kind }) => kind)).toEqual(due);
  }
}

export async function checkPromises(world: World) {
  const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
  const addedAtGate = (await world.org.manager.api.vehicles.list({ query: { limit: 1000 } })).items.filter(
    ({ provisional }) => provisional,
  );
  for (const { tablet, link } of world.sites) {
    expect(link.serverFault).toBeUndefined();
    const { waiting, pending } = tablet.device.queue.store.getState();
    expect({ pending, waiting }, 'the queue').toEqual({ pending: 0, waiting: [] });
    expect(tablet.device.passes.store.getState().waiting, 'markings to send').toBe(0);
    const cached = tablet.device.master.store.getState();
    for (const [table, records] of Object.entries(world.records)) {
      // An archived truck that turns up at the gate is in both lists.
      const expected = byId(
        uniqBy([...(table === 'vehicles' ? addedAtGate : []), ...records.values()], ({ id }) => id),
      );
      expect(expected, `cached ${table}`).toMatchObject(byId(cached[table].all));
    }
    for (const path of cached.sheets.all.flatMap(({ mediaPaths }) => mediaPaths)) {
      expect(tablet.disk.files.get(sheetFilePath(path))?.bytes.length, 'a sheet file').toBeGreaterThan(0);
    }
  }
  await checkInspections(world);
  await checkClearances(world);
  const site = world.chance.pick(world.sites);
  await checkAfterSync(world, site, site.tablet.device);
}
