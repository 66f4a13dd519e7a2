import { fillDraft, submitInspection } from '@loadgate/offline/testing';
import { sampleAnswer, sampleImage, samplePoint } from '@loadgate/shared/testing';
import { act, screen } from '@testing-library/react-native';
import { followUpFields } from '../../components/inspection/details/follow-up';
import { navigationRef } from '../../navigation/navigation-ref';
import { pick, press } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ConclusionScreen } from './ConclusionScreen';
import { DetailsScreen } from './DetailsScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({ NotificationFeedbackType: {}, notificationAsync: async () => undefined }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('./ControlPointsScreen', () => ({}));

/** The sample fleet, and a second truck of another carrier with its usual trailer and driver. */
async function openSite(options?) {
  const site = await startTestDevice(options);
  const { api, fleet, tablet } = site;
  const carrier = await api.carriers.create({ body: { name: 'Other Haulage' } });
  const addVehicle = (plate, type, more?) =>
    api.vehicles.create({ body: { carrierId: fleet.carrier.id, plate, type, ...more } });
  const driver = await api.drivers.create({
    body: { carrierId: carrier.id, fullName: 'Usual Driver', licenceNo: 'U-1', licenceExpiry: '2099-12-31' },
  });
  const trailer = await addVehicle('TR-2', 'trailer', { carrierId: carrier.id });
  const usual = { carrierId: carrier.id, usualDriverId: driver.id, usualTrailerId: trailer.id };
  const other = { carrier, driver, trailer, vehicle: await addVehicle('ZZ-9', 'tractor', usual) };
  const sister = await addVehicle('AB-124-CD', 'tanker');
  const spare = await addVehicle('TR-1', 'trailer');
  const [diesel, petrol] = await Promise.all(
    ['Diesel', 'Petrol'].map((name) => api.products.create({ body: { name } })),
  );
  await tablet.device.master.refresh();
  const { drafts } = tablet.device;
  return { ...site, other, sister, spare, diesel, petrol, drafts, all: () => drafts.stored.all() };
}

async function open(name, draftId?) {
  const Blank = () => null;
  renderScreens({
    Tabs: Blank,
    InspectionDetails: DetailsScreen,
    ControlPoints: Blank,
    Conclusion: ConclusionScreen,
    Pass: Blank,
  });
  await act(async () => navigationRef.navigate(name, { draftId }));
}

describe('a change on Step 1 after points are answered', () => {
  test.each([
    ['vehicle', ({ sister }) => sister],
    ['trailer', ({ spare }) => spare],
    ['driver', ({ other }) => other.driver],
    ['product', ({ petrol }) => petrol],
  ])('another %s starts with no answer, photo or signature', async (subject, recordOf) => {
    const site = await openSite();
    const id = await fillDraft(site.tablet.device, site.fleet);
    site.drafts.update(id, { productId: site.diesel.id });
    await open('InspectionDetails', id);
    await pick(subject, recordOf(site));
    await press('answer-again');
    await act(site.tablet.settle);

    expect(site.all()).toMatchObject([
      { [`${subject}Id`]: recordOf(site).id, answers: [], media: [], inspectorSig: null, driverSig: null },
    ]);
    expect(screen.getByTestId(`field-${subject}`)).toBeOnTheScreen();
  });

  test("the first truck's defect stays with it as a draft, and never reaches the other carrier", async () => {
    const { tablet, fleet, other, all } = await openSite();
    const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
    await open('InspectionDetails', id);
    await pick('vehicle', other.vehicle);
    expect(screen.getByTestId('subject-changed')).toHaveTextContent(/AB-123-CD.*ZZ-9.*stay on Home/);
    await press('answer-again');

    expect(all()).toMatchObject([
      { id, plate: 'AB-123-CD', carrierId: fleet.carrier.id, answers: [{ value: 'nok' }, {}] },
      { plate: 'ZZ-9', carrierId: other.carrier.id, answers: [], media: [] },
    ]);
  });

  test('closing the question changes nothing', async () => {
    const { tablet, fleet, sister, drafts } = await openSite();
    const id = await fillDraft(tablet.device, fleet);
    const before = drafts.get(id);
    await open('InspectionDetails', id);
    await pick('vehicle', sister);
    await press('sheet-close');
    expect(drafts.get(id)).toBe(before);
  });

  test.each([
    ['names a truck of the same carrier', ({ sister }) => sister, 'AB-123-CD'],
    ["does not name another carrier's truck", ({ other }) => other.vehicle, ''],
  ])('a wrong entry keeps the answers, needs new signatures, and the report %s', async (_, truckOf, was) => {
    const site = await openSite();
    const { tablet, fleet, drafts } = site;
    const id = await fillDraft(tablet.device, fleet, { nok: 'lights' });
    await open('InspectionDetails', id);
    await pick('vehicle', truckOf(site));
    await press('keep-answers');
    await press('to-points');
    await act(async () => navigationRef.navigate('Conclusion', { draftId: id }));
    expect(screen.getByTestId('sign-again')).toBeOnTheScreen();
    expect(screen.getByTestId('submit-inspection')).toBeDisabled();

    await act(async () => {
      for (const signer of ['inspectorSig', 'driverSig'])
        drafts.update(id, { [signer]: await drafts.addMedia(id, 'signature', sampleImage(signer)) });
    });
    await press('submit-inspection');
    await act(tablet.settle);
    const report = await site.api.reports.get({ params: { id } });
    expect(report).toMatchObject({ plate: truckOf(site).plate, findings: [{ comment: 'Cord showing' }] });
    expect(report.corrections[0]).toEqual({ subject: 'vehicle', was });
  });

  test('an entry that is put back as it was leaves no correction', async () => {
    const { tablet, fleet, sister, drafts } = await openSite();
    const id = await fillDraft(tablet.device, fleet);
    await open('InspectionDetails', id);
    for (const vehicle of [sister, fleet.vehicle]) {
      await pick('vehicle', vehicle);
      await press('keep-answers');
    }
    expect(drafts.get(id).wrongEntries).toEqual([]);
  });

  test('a driver who went with the wrong truck and is chosen again is not reported as corrected', async () => {
    const { api, tablet, fleet, other, drafts } = await openSite();
    const truck = await api.vehicles.create({
      body: { carrierId: other.carrier.id, plate: 'YY-7', type: 'rigid' },
    });
    await tablet.device.master.refresh();
    const id = await fillDraft(tablet.device, fleet);
    await open('InspectionDetails', id);
    await pick('vehicle', truck);
    await press('keep-answers');
    expect(drafts.get(id).driverId).toBeNull();
    await pick('driver', fleet.driver);
    expect(drafts.get(id).wrongEntries).toMatchObject([{ subject: 'vehicle' }]);
  });

  test("a driver's signature point goes with the driver", async () => {
    const points = [samplePoint('tyres'), samplePoint('declaration', { type: 'signature' })];
    const { tablet, fleet, other, drafts } = await openSite({ points });
    const id = await fillDraft(tablet.device, fleet);
    const signature = await drafts.addMedia(id, 'signature', sampleImage());
    drafts.update(id, { answers: [sampleAnswer('tyres', 'ok'), sampleAnswer('declaration', signature)] });
    await open('InspectionDetails', id);
    await pick('driver', other.driver);
    await press('keep-answers');
    expect(drafts.get(id).answers).toMatchObject([{ pointId: 'tyres' }]);
  });

  test('answers on a template that is not for the corrected truck go no further', async () => {
    const { api, tablet, fleet, other, drafts } = await openSite();
    const params = { id: fleet.template.id };
    await api.templates.update({ params, body: { vehicleTypes: ['tanker'] } });
    const template = await api.templates.publish({ params });
    await tablet.device.master.refresh();
    const id = await fillDraft(tablet.device, { ...fleet, template });
    await open('InspectionDetails', id);
    await pick('vehicle', other.vehicle);
    await press('keep-answers');
    await press('to-points');
    expect(screen.getByText(/not for this type of vehicle/)).toBeOnTheScreen();
    expect(drafts.get(id).facts).toBeNull();
  });
});

test('a driver, trailer and carrier chosen by hand stay when the truck is chosen', async () => {
  const { fleet, other, spare, all } = await openSite();
  await open('InspectionDetails');
  await pick('carrier', fleet.carrier);
  await pick('driver', fleet.driver);
  await pick('trailer', spare);
  await pick('vehicle', other.vehicle);
  expect(all()).toMatchObject([
    { driverId: fleet.driver.id, trailerId: spare.id, carrierId: fleet.carrier.id },
  ]);

  expect(screen.getByText('This truck is on record with Other Haulage.')).toBeOnTheScreen();
  await press('use-truck-carrier');
  expect(all()).toMatchObject([{ carrierId: other.carrier.id }]);
});

test('the refused truck as its own replacement is a repeat, and another truck as a repeat is a replacement', async () => {
  const { tablet, fleet, sister, drafts } = await openSite();
  const refused = await tablet.device.outbox.report(
    await submitInspection(tablet.device, fleet, { nok: 'tyres' }),
  );
  for (const [begunAs, vehicle, kind] of [
    ['replacement', fleet.vehicle, 'repeat'],
    ['repeat', sister, 'replacement'],
  ]) {
    const { id } = drafts.create(followUpFields(refused, begunAs, Date.now()));
    await open('InspectionDetails', id);
    await pick('vehicle', vehicle);
    await press('to-points');
    expect(drafts.get(id).follows).toEqual({ kind, inspectionId: refused.id });
    screen.unmount();
  }
});

test('a critical point that becomes NA after signing needs new signatures', async () => {
  const { tablet, fleet, drafts } = await openSite();
  const id = await fillDraft(tablet.device, fleet);
  drafts.update(id, { answers: [sampleAnswer('tyres', 'na'), sampleAnswer('lights', 'ok')] });
  await open('Conclusion', id);
  expect(screen.getByTestId('sign-again')).toBeOnTheScreen();
  expect(screen.getByTestId('submit-inspection')).toBeDisabled();
});

test('a block that arrives while the driver signs closes the pad and changes the verdict', async () => {
  const { api, tablet, fleet } = await openSite();
  await open('Conclusion', await fillDraft(tablet.device, fleet));
  await press('sign-driver');
  expect(screen.getByTestId('signature')).toBeOnTheScreen();

  await api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { blockedReason: 'Recalled' } });
  await act(tablet.device.master.refresh);
  expect(screen.queryByTestId('signature')).toBeNull();
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Do not load/);
  expect(screen.getByTestId('submit-inspection')).toBeDisabled();
});
