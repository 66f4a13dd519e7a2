import { createTestTablet, detailsOf, fillDraft, submitInspection } from '@loadgate/offline/testing';
import { evaluateInspection, httpTransport } from '@loadgate/shared';
import { addSampleFleet, sampleImage, samplePoint } from '@loadgate/shared/testing';
import { expect, onTestFinished, test } from 'vitest';
import { sharedTestServer } from '../../testing';
import { reportContent } from '../reports/pdf/report-content';

/** A fleet whose `short` checklist has no point for tyres. */
async function openGate() {
  const server = await sharedTestServer();
  const org = await server.createOrg();
  const { api } = org.manager;
  const fleet = await addSampleFleet(api, org.branchId);
  const sections = [{ id: 'cab', title: { en: 'Cab' }, points: [samplePoint('horn')] }];
  const { id } = await api.templates.create({ body: { name: 'Short', sections } });
  const short = { ...fleet, template: await api.templates.publish({ params: { id } }) };
  async function openTablet() {
    const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
    onTestFinished(tablet.kill);
    await tablet.open();
    await tablet.signIn(org.inspector);
    return tablet;
  }
  return { org, api, fleet, short, openTablet, tablet: await openTablet() };
}

const checksOf = ({ device }, id) =>
  evaluateInspection({ ...device.drafts.get(id), evaluatedOn: device.today() }).checks;

async function begin(tablet, fleet) {
  const { id } = tablet.device.drafts.create(detailsOf(fleet));
  await tablet.settle();
  return id;
}
const defectsOf = async (tablet, fleet) => tablet.device.drafts.get(await begin(tablet, fleet)).defects;

function answerCard(tablet, id, given) {
  const { answer } = checksOf(tablet, id).find(({ recheck }) => recheck);
  tablet.device.drafts.update(id, ({ answers }) => ({
    answers: [...answers.filter(({ pointId }) => pointId !== answer.pointId), { ...answer, ...given }],
  }));
}

async function signAndSubmit({ device: { drafts, outbox } }, id) {
  for (const signer of ['inspectorSig', 'driverSig'])
    drafts.update(id, { [signer]: await drafts.addMedia(id, 'signature', sampleImage(signer)) });
  return (await outbox.submit(id)).blockers.map(({ reason }) => reason);
}

async function catchUp(...tablets) {
  for (const tablet of [...tablets, ...tablets]) await tablet.setOnline(true);
}

test("offline, a colleague's unsent refusal follows the truck to another checklist, until it is repaired", async () => {
  const { org, api, fleet, short, tablet } = await openGate();
  await tablet.device.pins.set('123456');
  await tablet.signIn(org.manager);
  await tablet.setOnline(false);
  const refusal = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.device.pins.unlock(org.inspector.id, '123456');
  await tablet.restart();
  expect(tablet.device.queue.store.getState()).toMatchObject({ mine: [], pending: 1 });

  const [{ photos, ...defect }] = await defectsOf(tablet, short);
  expect(defect).toMatchObject({ inspectionId: refusal, comment: 'Cord showing', holders: ['vehicle'] });
  expect(photos).toHaveLength(1);

  const stillThere = await fillDraft(tablet.device, short);
  answerCard(tablet, stillThere, { value: 'nok', photoIds: [] });
  expect(await signAndSubmit(tablet, stillThere)).toEqual([]);
  expect(await tablet.device.outbox.report(stillThere)).toMatchObject({ result: 'fail' });
  expect(await defectsOf(tablet, short)).toMatchObject([{ comment: 'Cord showing', photos }]);

  const repair = await submitInspection(tablet.device, short);
  expect(await defectsOf(tablet, short)).toEqual([]);

  await catchUp(tablet);
  const report = await api.reports.get({ params: { id: repair } });
  expect(report).toMatchObject({ result: 'pass', missingMedia: [], rechecks: [{ repaired: true }] });
  expect(report.photos).toMatchObject([{ id: report.rechecks[0].photoIds[0] }]);
  expect(reportContent(report)).toMatchObject({
    groups: [{ rows: [{ label: 'Tyres', verdict: 'Repaired' }] }, { title: 'Cab' }],
    photos: [{ caption: 'Tyres', path: expect.any(String) }],
  });
  const refused = reportContent(await api.reports.get({ params: { id: stillThere } }));
  expect(refused.findings).toMatchObject([{ title: 'Tyres' }]);
  expect(refused.findings[0].lines[0]).toContain('Still there. First found on');
  expect(await defectsOf(tablet, short)).toEqual([]);
});

test("another tablet's defect is there with its photo after the network and the app have gone", async () => {
  const { fleet, short, tablet, openTablet } = await openGate();
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const other = await openTablet();
  await other.setOnline(false);
  await other.restart();

  const [{ photos }] = await defectsOf(other, short);
  expect((await other.device.defects.photo(photos[0].mediaPath)).bytes.length).toBeGreaterThan(0);
});

test('a defect that arrives after its point was answered OK blocks Submit until it is looked at', async () => {
  const { fleet, tablet, openTablet } = await openGate();
  const other = await openTablet();
  const id = await fillDraft(other.device, fleet);
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await catchUp(tablet, other);

  expect(await signAndSubmit(other, id)).toEqual(['unanswered']);
  answerCard(other, id, { value: 'ok' });
  expect(await signAndSubmit(other, id)).toEqual(['repairPhotoRequired']);
});

test('a defect that is closed elsewhere leaves a draft, unless its inspector has found it still there', async () => {
  const { fleet, short, tablet, openTablet } = await openGate();
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const other = await openTablet();
  const [unanswered, stillThere] = [await begin(other, short), await begin(other, short)];
  answerCard(other, stillThere, { value: 'nok' });

  await submitInspection(tablet.device, fleet);
  await catchUp(tablet, other);
  expect(other.device.drafts.get(unanswered).defects).toEqual([]);
  expect(other.device.drafts.get(stillThere).defects).toHaveLength(1);
});

test("a draft loses a truck's defects with the truck, and a driver's follow the driver", async () => {
  const { api, fleet, short, tablet } = await openGate();
  const vehicle = await api.vehicles.create({
    body: { carrierId: fleet.carrier.id, plate: 'ZZ-9', type: 'rigid' },
  });
  await catchUp(tablet);
  await tablet.setOnline(false);
  const { drafts } = tablet.device;
  const first = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  const ofDriver = { value: 'nok', comment: 'No torch', about: 'driver' };
  drafts.update(first, ({ answers: [tyres, lights] }) => ({ answers: [tyres, { ...lights, ...ofDriver }] }));
  expect(await signAndSubmit(tablet, first)).toEqual([]);

  const id = await begin(tablet, short);
  expect(drafts.get(id).defects).toMatchObject([{ holders: ['vehicle'] }, { holders: ['driver'] }]);
  drafts.update(id, detailsOf({ ...short, vehicle }));
  await tablet.settle();
  expect(drafts.get(id).defects).toMatchObject([{ comment: 'No torch' }]);
});

test('a plate that is typed in twice with no network is one truck', async () => {
  const { fleet, tablet } = await openGate();
  await tablet.setOnline(false);
  const typedAs = (plate) => ({
    ...fleet,
    vehicle: { ...fleet.vehicle, id: crypto.randomUUID(), plate, provisional: true },
  });
  await submitInspection(tablet.device, typedAs('NEW-77'), { nok: 'tyres' });
  expect(await defectsOf(tablet, typedAs('new 77'))).toHaveLength(1);
  await catchUp(tablet);
  expect(await defectsOf(tablet, typedAs('NEW77'))).toHaveLength(1);
});

test("the next carrier's report holds nothing of the comment and photo that the inspector was shown", async () => {
  const { api, fleet, short, tablet } = await openGate();
  const first = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  const carrier = await api.carriers.create({ body: { name: 'Next Haulage' } });
  await catchUp(tablet);
  const id = await fillDraft(tablet.device, { ...short, carrier });
  answerCard(tablet, id, { value: 'nok', photoIds: [] });
  expect(await signAndSubmit(tablet, id)).toEqual([]);
  await tablet.settle();

  const [{ id: photoId }] = (await api.reports.get({ params: { id: first } })).photos;
  const reports = [await tablet.device.outbox.report(id), await api.reports.get({ params: { id } })];
  expect(reports).toMatchObject([{ result: 'fail' }, { result: 'fail' }]);
  expect(JSON.stringify(reports)).not.toMatch(new RegExp(`Cord showing|${photoId}`));
});
