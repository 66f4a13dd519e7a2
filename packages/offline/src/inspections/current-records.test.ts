import { sampleId, sampleImage, samplePoint } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { fillDraft, openTestSite, submitInspection } from '../testing';
import { DAY_MS } from '../accounts/clock';
import { EMPTY_FIELDS } from './draft';
import { chosenAtGate } from './draft-facts';

const SIGN_AGAIN = { blockers: [{ reason: 'inspectorSig' }, { reason: 'driverSig' }] };

async function openSignedDraft(options?: Parameters<typeof openTestSite>[0]) {
  const site = await openTestSite(options);
  const { api, fleet, tablet } = site;
  const id = await fillDraft(tablet.device, fleet);
  const change = async (kind: string, { id }: { id: string }, body: object) => {
    await api[kind].update({ params: { id }, body });
    await tablet.device.master.refresh();
  };
  async function signAndSubmit() {
    const { drafts, outbox } = tablet.device;
    const signature = { bytes: new Uint8Array([1]), mimeType: 'image/png' };
    for (const signer of ['inspectorSig', 'driverSig'])
      drafts.update(id, { [signer]: await drafts.addMedia(id, 'signature', signature) });
    expect(await outbox.submit(id)).toEqual({ blockers: [] });
    return outbox.report(id);
  }
  return { ...site, id, change, signAndSubmit };
}

test.each(['vehicle', 'driver'])(
  'a %s that is blocked during the inspection is refused, and both sign again',
  async (holder) => {
    const { fleet, tablet, id, change, signAndSubmit } = await openSignedDraft();
    await change(`${holder}s`, fleet[holder], { blockedReason: 'Recalled' });
    await tablet.setOnline(false);
    await tablet.restart();

    expect(await tablet.device.outbox.submit(id)).toEqual(SIGN_AGAIN);
    expect(await signAndSubmit()).toMatchObject({
      deviceResult: 'fail',
      findings: [{ kind: 'block', holder, comment: 'Recalled' }],
    });
  },
);

test.each([
  ['S. Driver', '001230', 'Banned'],
  ['Sample Driver', 'N/A', 'Banned'],
  ['DRIVER, Sample', 'N/A', 'Banned'],
  ['Sample Driver', '999', null],
  ['Alex Other', 'N/A', null],
])(
  'a driver typed in as %s (%s) has the block that the server would find: %s',
  async (fullName, licenceNo, block) => {
    const { fleet, tablet, change } = await openSignedDraft();
    await change('drivers', fleet.driver, { blockedReason: 'Banned' });
    const unlisted = { driver: { fullName, licenceNo, licenceExpiry: '2099-12-31' } };
    const { driver } = chosenAtGate(
      { ...EMPTY_FIELDS, driverId: sampleId(1), unlisted },
      tablet.device.master.store.getState(),
    );
    expect(driver).toMatchObject({ fullName, blockedReason: block });
  },
);

test('a block that is lifted during the inspection no longer refuses the truck', async () => {
  const { fleet, change, signAndSubmit } = await openSignedDraft();
  await change('vehicles', fleet.vehicle, { blockedReason: 'Recalled' });
  await change('vehicles', fleet.vehicle, { blockedReason: null });
  expect(await signAndSubmit()).toMatchObject({ deviceResult: 'pass', findings: [] });
});

test('a document that becomes required during the inspection counts, and so does its renewal', async () => {
  const { api, fleet, tablet, id, change, signAndSubmit } = await openSignedDraft();
  const type = await api.documentTypes.create({
    body: { name: { en: 'Insurance' }, appliesTo: ['carrier'] },
  });
  const held = (expiresOn: string) => ({ documents: [{ typeId: type.id, expiresOn }] });
  await change('carriers', fleet.carrier, held('2020-01-31'));
  expect(await tablet.device.outbox.submit(id)).toEqual(SIGN_AGAIN);

  await change('carriers', fleet.carrier, held('2099-01-31'));
  expect(await signAndSubmit()).toMatchObject({ deviceResult: 'pass' });
});

test('a point that a changed record makes apply must be answered', async () => {
  const heavy = { kind: 'attribute', subject: 'vehicle', attribute: 'axles', comparison: 'over', value: 3 };
  const points = [samplePoint('tyres'), samplePoint('lift', { condition: { match: 'all', rules: [heavy] } })];
  const { fleet, tablet, id, change } = await openSignedDraft({ points });
  tablet.device.drafts.update(id, ({ answers }) => ({ answers: answers.slice(0, 1) }));
  await change('vehicles', fleet.vehicle, { axles: 4 });
  expect((await tablet.device.outbox.submit(id)).blockers).toMatchObject([
    { reason: 'unanswered', check: { key: 'lift' } },
  ]);
});

test('a NOK on a point that a changed record takes away blocks Submit, even with new signatures', async () => {
  const heavy = { kind: 'attribute', subject: 'vehicle', attribute: 'axles', comparison: 'over', value: 2 };
  const points = [samplePoint('tyres'), samplePoint('lift', { condition: { match: 'all', rules: [heavy] } })];
  const { fleet, tablet, change } = await openSignedDraft({ points });
  const { drafts, outbox } = tablet.device;
  const id = await fillDraft(tablet.device, fleet, { nok: 'lift' });
  await change('vehicles', fleet.vehicle, { axles: 2 });
  for (const signer of ['inspectorSig', 'driverSig'])
    drafts.update(id, { [signer]: await drafts.addMedia(id, 'signature', sampleImage(signer)) });
  expect(await outbox.submit(id)).toEqual({ blockers: [{ reason: 'strandedDefect' }] });
  expect(outbox.entries.all()).toEqual([]);
});

test('a truck that was typed in takes the block of a record that arrives later', async () => {
  const { api, fleet, tablet, id, signAndSubmit } = await openSignedDraft();
  tablet.device.drafts.update(id, ({ facts }) => ({
    vehicleId: crypto.randomUUID(),
    unlisted: { vehicle: { plate: 'zz 900', type: 'tanker' } },
    facts: { ...facts, vehicle: { ...facts.vehicle, plate: 'zz 900', provisional: true } },
  }));
  await api.vehicles.create({
    body: { carrierId: fleet.carrier.id, plate: 'ZZ-900', type: 'tanker', blockedReason: 'Stolen' },
  });
  await tablet.device.master.refresh();
  expect(await signAndSubmit()).toMatchObject({
    deviceResult: 'fail',
    facts: { vehicle: { plate: 'ZZ-900', provisional: true } },
  });
});

test('a blocked truck that is deleted during the inspection stays refused', async () => {
  const { api, fleet, tablet, change, signAndSubmit } = await openSignedDraft();
  await change('vehicles', fleet.vehicle, { blockedReason: 'Scrapped' });
  await api.vehicles.remove({ params: { id: fleet.vehicle.id } });
  await tablet.device.master.refresh();
  expect(await signAndSubmit()).toMatchObject({ deviceResult: 'fail' });
});

test('a change that alters no finding keeps the signatures, and reaches the report', async () => {
  const { fleet, tablet, id, change } = await openSignedDraft();
  await change('drivers', fleet.driver, { fullName: 'Sam Driver' });
  expect(await tablet.device.outbox.submit(id)).toEqual({ blockers: [] });
  expect(await tablet.device.outbox.report(id)).toMatchObject({ driverName: 'Sam Driver' });
});

test('signatures lapse when an answer changes the verdict, and hold again once the slip is undone', async () => {
  const { tablet, id } = await openSignedDraft();
  const { drafts, outbox } = tablet.device;
  const { answers } = drafts.get(id);
  drafts.update(id, { answers: [answers[0], { ...answers[1], value: 'nok', comment: 'Dim' }] });
  expect(await outbox.submit(id)).toEqual(SIGN_AGAIN);
  drafts.update(id, { answers });
  expect(await outbox.submit(id)).toEqual({ blockers: [] });
});

test('a clock that is three days slow files the inspection at the true time', async () => {
  const { fleet, tablet, server } = await openTestSite();
  tablet.clockOffset = -3 * DAY_MS;
  await tablet.setOnline(true);
  const before = Date.now();
  const id = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const { startedAt, submittedAt } = server.state.inspections.get(id);
  for (const time of [startedAt, submittedAt]) expect(Date.parse(time)).toBeGreaterThan(before - 60_000);
});
