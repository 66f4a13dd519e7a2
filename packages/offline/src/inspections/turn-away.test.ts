import { NO_DRIVER, NO_TEMPLATE, readerFor } from '@loadgate/shared';
import { sampleAnswer, sampleImage, samplePoint } from '@loadgate/shared/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detailsOf, fillDraft, openTestSite } from '../testing';
import { statementOn } from './signatures';
import { asTurnedAway } from './turned-away-draft';

async function giveReason(device, id, reason = 'driverRefused') {
  const { drafts } = device;
  drafts.update(id, ({ turningAway }) => ({ turningAway: { ...turningAway, reason } }));
  const gate = {
    records: device.master.store.getState(),
    evaluatedOn: device.today(),
    reader: readerFor('en'),
  };
  const statement = statementOn(asTurnedAway(drafts.get(id), gate).filed, device.today());
  const inspectorSig = await drafts.addMedia(id, 'signature', sampleImage('turned away'));
  drafts.update(id, { inspectorSig, signedFor: { inspectorSig: statement } });
}

/** Turns the truck away, and gives the report as the server has it. */
async function turnAway({ tablet, api }, id) {
  expect(await tablet.device.turnAway(id)).toEqual({ blockers: [] });
  await tablet.settle();
  return api.reports.get({ params: { id } });
}

test('a truck with no driver and no template is turned away from Step 1, offline, and sent after a restart', async () => {
  const { tablet, fleet, api } = await openTestSite();
  await tablet.setOnline(false);
  const { vehicleId, carrierId, depotId } = detailsOf(fleet);
  const { id } = tablet.device.drafts.create({ vehicleId, carrierId, depotId });
  await giveReason(tablet.device, id);
  await Promise.all([tablet.device.turnAway(id), tablet.device.turnAway(id)]);
  await tablet.restart();
  expect(await tablet.device.outbox.report(id)).toMatchObject({ result: 'fail', status: 'submitted' });

  await tablet.setOnline(true);
  expect(await api.reports.get({ params: { id } })).toMatchObject({
    result: 'fail',
    stopped: { reason: 'driverRefused' },
    driverId: NO_DRIVER.id,
    templateId: NO_TEMPLATE.id,
    driverSig: null,
  });
});

test('a driver who gives no name is not taken for the usual one', async () => {
  const site = await openTestSite();
  const { device } = site.tablet;
  const { id } = device.drafts.create({ ...detailsOf(site.fleet), turningAway: { driverUnnamed: true } });
  await giveReason(device, id);
  expect(JSON.stringify(await turnAway(site, id))).not.toContain(site.fleet.driver.fullName);
});

test('what is unfinished blocks nothing, and is on the report', async () => {
  const ifDeep = {
    match: 'all',
    rules: [{ kind: 'number', pointId: 'tread', comparison: 'over', value: 2 }],
  };
  const points = [
    samplePoint('tread', { type: 'number', min: 1.6 }),
    samplePoint('valve', { condition: ifDeep }),
    samplePoint('lights'),
    samplePoint('hose', { critical: true }),
  ];
  const site = await openTestSite({ points });
  const { device } = site.tablet;
  const { id } = device.drafts.create(detailsOf(site.fleet));
  const photoIds = [await device.drafts.addMedia(id, 'photo', sampleImage())];
  const answers = [
    sampleAnswer('tread', '4,,5'),
    sampleAnswer('valve', 'nok', { comment: 'Cap missing' }),
    sampleAnswer('lights', 'nok'),
    sampleAnswer('hose', 'ok', { beforeRepair: { value: 'nok', comment: 'Split', photoIds } }),
  ];
  device.drafts.update(id, { answers });
  await giveReason(device, id, 'defect');
  const report = await turnAway(site, id);
  expect(report.comment).toMatch(/hose · A repair was begun.*\ntread · .*4,,5.*\n.*valve · Cap missing/);
  expect(report.findings).toMatchObject([
    { pointId: '@turnedAway' },
    { pointId: 'hose', critical: true, comment: 'Split' },
    { pointId: 'lights' },
  ]);
  expect(report.photos).toHaveLength(1);
});

test('a photo that the device has lost does not keep the truck from being turned away', async () => {
  const site = await openTestSite();
  const { device, disk } = site.tablet;
  const id = await fillDraft(device, site.fleet, { nok: 'tyres' });
  await giveReason(device, id);
  disk.files.delete(device.drafts.get(id).media[0].original.path);
  expect((await turnAway(site, id)).comment).toMatch(/was lost on the device/);
});

test('a signature counts only for what it was given for', async () => {
  const { tablet, fleet } = await openTestSite();
  const { drafts, turnAway: turn, outbox } = tablet.device;
  const id = await fillDraft(tablet.device, fleet, { nok: 'lights' });
  drafts.update(id, { turningAway: { reason: 'driverRefused' } });
  expect(await turn(id)).toEqual({ blockers: [{ reason: 'inspectorSig' }] });

  const [tyres, { value, comment, photoIds }] = drafts.get(id).answers;
  const after = [await drafts.addMedia(id, 'photo', sampleImage('after'))];
  const repaired = sampleAnswer('lights', 'ok', {
    photoIds: after,
    beforeRepair: { value, comment, photoIds },
  });
  drafts.update(id, { answers: [tyres, repaired] });
  expect(await outbox.submit(id)).toEqual({
    blockers: [{ reason: 'inspectorSig' }, { reason: 'driverSig' }],
  });
});

test('a draft cannot be discarded while it holds a critical NOK, even with Step 1 reopened', async () => {
  const { tablet, fleet } = await openTestSite();
  const { drafts } = tablet.device;
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  await expect(drafts.discard(id)).rejects.toThrow('critical NOK');
  drafts.update(id, { facts: null });
  await expect(drafts.discard(id)).rejects.toThrow('critical NOK');

  drafts.update(id, { answers: [sampleAnswer('tyres', 'ok'), sampleAnswer('lights', 'nok')] });
  await drafts.discard(id);
  expect(drafts.get(id)).toBeUndefined();
});

test('whatever state its answers are in, a truck can be turned away, the server takes it, and no NOK vanishes', async () => {
  const after = (pointId, verdict) => ({
    match: 'all',
    rules: [{ kind: 'verdict', pointId, verdicts: [verdict] }],
  });
  const number = { type: 'number', min: 2 };
  const points = [
    samplePoint('first', { ...number, critical: true }),
    samplePoint('second', { ...number, naAllowed: false, condition: after('first', 'ok') }),
    samplePoint('third', { ...number, critical: true, condition: after('second', 'nok') }),
  ];
  const site = await openTestSite({ points });
  const { device } = site.tablet;
  const evidence = fc.record({
    value: fc.constantFrom(null, 1, 5, 'na', '1,,', '44,500'),
    comment: fc.constantFrom('', 'Worn'),
    hasPhoto: fc.boolean(),
  });
  const typed = fc.tuple(...points.map(() => fc.tuple(evidence, fc.option(evidence, { freq: 2 }))));

  const property = fc.asyncProperty(typed, async (given) => {
    const { id } = device.drafts.create(detailsOf(site.fleet));
    const withPhoto = async ({ hasPhoto, ...rest }) => ({
      ...rest,
      photoIds: hasPhoto ? [await device.drafts.addMedia(id, 'photo', sampleImage())] : [],
    });
    const answers = [];
    for (const [index, [now, before]] of given.entries()) {
      const beforeRepair = before ? await withPhoto({ ...before, value: 1 }) : undefined;
      answers.push(sampleAnswer(points[index].id, now.value, { ...(await withPhoto(now)), beforeRepair }));
    }
    device.drafts.update(id, { answers });
    await giveReason(device, id);
    const { result, findings, comment } = await turnAway(site, id);
    expect(result).toBe('fail');
    const told = [comment, ...findings.map(({ pointId }) => pointId)].join();
    for (const { pointId, value, beforeRepair } of answers)
      if (value === 1 || beforeRepair) expect(told).toContain(pointId);
  });
  await fc.assert(property, { seed: 16, numRuns: 40 });
});
