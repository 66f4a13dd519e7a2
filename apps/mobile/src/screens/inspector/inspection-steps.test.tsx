import { fillDraft, submitInspection } from '@loadgate/offline/testing';
import { routes } from '@loadgate/shared';
import { apiError, sampleAnswer, samplePoint } from '@loadgate/shared/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { Text } from 'react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { answer, pick, press, type } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ReportScreen } from '../shared/ReportScreen';
import { ConclusionScreen } from './ConclusionScreen';
import { ControlPointsScreen } from './ControlPointsScreen';
import { DetailsScreen } from './DetailsScreen';
import { RefusalScreen } from './RefusalScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(() => new Promise(() => undefined)),
}));
jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/media/annotation/load-editor', () => ({}));
jest.mock('../../components/map/PositionMap', () => ({}));

async function open(name, params?) {
  renderScreens({
    Tabs: () => <Text>Home</Text>,
    InspectionDetails: DetailsScreen,
    ControlPoints: ControlPointsScreen,
    Conclusion: ConclusionScreen,
    Refusal: RefusalScreen,
    Report: ReportScreen,
  });
  await act(async () => navigationRef.navigate(name, params));
}

const draftOf = (tablet) => tablet.device.drafts.stored.all()[0];

async function addUnlisted(field, typed) {
  await press(`field-${field}`);
  await type('option-search', typed);
  await press('option-create');
  await press('field-type-tanker');
  await press('add-unlisted');
}

describe('Step 1', () => {
  test('a plate brings its carrier, trailer and driver; an expired licence warns; nothing waits for a fix', async () => {
    const { api, fleet, tablet } = await startTestDevice();
    const carrierId = fleet.carrier.id;
    const trailer = await api.vehicles.create({ body: { carrierId, plate: 'TR-1', type: 'trailer' } });
    await api.vehicles.update({
      params: { id: fleet.vehicle.id },
      body: { usualTrailerId: trailer.id, usualDriverId: fleet.driver.id },
    });
    await api.drivers.update({ params: { id: fleet.driver.id }, body: { licenceExpiry: '2020-01-31' } });
    const other = await api.vehicles.create({ body: { carrierId, plate: 'ZZ-9', type: 'rigid' } });
    await tablet.device.master.refresh();
    await open('InspectionDetails');
    await press('to-points');
    expect(screen.getByText('Still to choose: Vehicle, Carrier, Driver')).toBeOnTheScreen();
    expect(draftOf(tablet)).toBeUndefined();

    await pick('vehicle', fleet.vehicle, 'b123');
    expect(screen.getByTestId('licence-expired')).toBeOnTheScreen();
    await press('to-points');
    await answer('tyres', 'ok');
    expect(draftOf(tablet)).toMatchObject({ lat: null, carrierId, facts: { trailer: { plate: 'TR-1' } } });

    await press('header-back');
    await pick('vehicle', other);
    await press('keep-answers');
    expect(draftOf(tablet)).toMatchObject({
      trailerId: null,
      driverId: null,
      facts: null,
      answers: [{ value: 'ok' }],
    });
    await pick('driver', fleet.driver);
    await press('to-points');
    expect(screen.getByTestId('progress')).toHaveTextContent('1 of 2');
  });

  test('the last template is not proposed for a product that has its own, nor kept for one that it excludes', async () => {
    const { api, fleet, tablet } = await startTestDevice();
    const petrol = await api.products.create({ body: { name: 'Petrol', hazardClass: '3' } });
    const acid = await api.products.create({ body: { name: 'Acid', hazardClass: '8' } });
    const body = { name: 'Flammables', hazardClasses: ['3'], sections: fleet.template.sections };
    const flammables = await api.templates.publish({ params: await api.templates.create({ body }) });
    await tablet.device.master.refresh();
    const begin = async () => {
      await open('InspectionDetails');
      await pick('vehicle', fleet.vehicle);
      await pick('driver', fleet.driver);
    };
    await begin();
    await pick('template', fleet.template);
    await press('to-points');
    screen.unmount();

    await begin();
    expect(screen.getByTestId('field-template')).toHaveTextContent(new RegExp(fleet.template.name));
    await pick('product', petrol);
    expect(screen.getByTestId('field-template')).not.toHaveTextContent(new RegExp(fleet.template.name));
    await pick('template', flammables);
    await press('to-points');
    await answer('tyres', 'ok');
    await press('header-back');
    await pick('product', acid);
    await press('keep-answers');
    expect(screen.getByText(/not for this product/)).toBeOnTheScreen();
  });

  test('the nearest depot is chosen at first; later the remembered one is, and the nearest is offered', async () => {
    const { api, fleet, tablet } = await startTestDevice();
    const [north, south] = await Promise.all(
      [50, 40].map((lat) =>
        api.depots.create({ body: { branchId: fleet.branchId, name: `Depot ${lat}`, lat, lng: 0 } }),
      ),
    );
    await tablet.device.master.refresh();
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValueOnce({ coords: { latitude: 50.001, longitude: 0 } });
    await open('InspectionDetails');
    await pick('vehicle', fleet.vehicle);
    await pick('driver', fleet.driver);
    await press('to-points');
    expect(draftOf(tablet)).toMatchObject({ depotId: north.id, lat: 50.001 });

    screen.unmount();
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValueOnce({ coords: { latitude: 40, longitude: 0 } });
    await open('InspectionDetails');
    expect(screen.getByTestId('field-depot')).toHaveTextContent(new RegExp(north.name));
    await press('use-nearest-depot');
    expect(screen.getByTestId('field-depot')).toHaveTextContent(new RegExp(south.name));
  });

  test('an unlisted truck is asked for its mass, and "26,000" never hides a check', async () => {
    const heavy = {
      kind: 'attribute',
      subject: 'vehicle',
      attribute: 'permittedMassKg',
      comparison: 'over',
      value: 7500,
    };
    const { fleet, tablet } = await startTestDevice({
      points: [samplePoint('chocks', { condition: { match: 'all', rules: [heavy] } })],
    });
    await open('InspectionDetails');
    await addUnlisted('vehicle', 'new-1');
    await pick('carrier', fleet.carrier);
    await pick('driver', fleet.driver);

    for (const [typed, error] of [
      ['26', 'Enter kilograms, such as 26000'],
      ['26,000', 'This reads two ways. Which do you mean?'],
    ]) {
      await type('gap-vehicle.permittedMassKg', typed);
      await press('to-points');
      expect(screen.getByText(error)).toBeOnTheScreen();
    }
    await press('reading-26000');
    await press('to-points');
    expect(screen.getByTestId('point-chocks')).toBeOnTheScreen();
    expect(draftOf(tablet).facts.vehicle).toMatchObject({
      plate: 'NEW-1',
      provisional: true,
      permittedMassKg: 26_000,
    });
  });

  test('an own field that is not on record is asked for, and no other field reaches the facts', async () => {
    const { api, fleet, tablet } = await startTestDevice();
    for (const label of ['Tare', 'Lease'])
      await api.ownFields.create({ body: { kind: 'vehicles', label, type: 'number' } });
    await api.vehicles.update({ params: fleet.vehicle, body: { fields: { lease: 4711 } } });
    const heavy = {
      kind: 'field',
      subject: 'vehicle',
      key: 'tare',
      test: { type: 'number', comparison: 'over', value: 7500 },
    };
    const points = [
      samplePoint('horn'),
      samplePoint('chocks', { condition: { match: 'all', rules: [heavy] } }),
    ];
    await api.templates.update({ params: fleet.template, body: { sections: [{ id: 'all', points }] } });
    await api.templates.publish({ params: fleet.template });
    await tablet.device.master.refresh();
    expect(tablet.device.master.store.getState().vehicles.search('4711')).toMatchObject([
      { id: fleet.vehicle.id },
    ]);
    await open('InspectionDetails');
    await pick('vehicle', fleet.vehicle);
    await pick('driver', fleet.driver);

    await type('gap-vehicle.fields.tare', '7-0');
    await press('to-points');
    expect(draftOf(tablet).facts).toBeNull();
    await type('gap-vehicle.fields.tare', '7000');
    await press('to-points');
    expect(screen.getByTestId('point-horn')).toBeOnTheScreen();
    expect(screen.queryByTestId('point-chocks')).toBeNull();
    expect(draftOf(tablet).facts.vehicle.fields).toEqual({ tare: 7000 });
  });

  test('an unlisted tanker has at least one compartment', async () => {
    const rule = {
      kind: 'attribute',
      subject: 'vehicle',
      attribute: 'compartments',
      comparison: 'over',
      value: 0,
    };
    const { fleet, tablet } = await startTestDevice({
      points: [samplePoint('valves', { condition: { match: 'all', rules: [rule] } })],
    });
    await open('InspectionDetails');
    await addUnlisted('vehicle', 'new-1');
    await pick('carrier', fleet.carrier);
    await pick('driver', fleet.driver);

    await type('gap-vehicle.compartments', '0');
    await press('to-points');
    expect(screen.getByText('A tanker has at least 1 compartment')).toBeOnTheScreen();
    expect(draftOf(tablet).facts).toBeNull();
    await type('gap-vehicle.compartments', '৪');
    await press('to-points');
    expect(screen.getByTestId('point-valves')).toBeOnTheScreen();
    expect(draftOf(tablet).facts.vehicle.compartments).toBe(4);
  });

  test('axles that are not on record must be counted, and the last count is offered', async () => {
    const rule = { kind: 'attribute', subject: 'vehicle', attribute: 'axles', comparison: 'over', value: 2 };
    const { api, fleet, tablet } = await startTestDevice({
      points: [samplePoint('lift-axle', { condition: { match: 'all', rules: [rule] } })],
    });
    await submitInspection(tablet.device, fleet);
    await api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { axles: null } });
    await tablet.device.master.refresh();
    await tablet.settle();

    await open('InspectionDetails');
    await pick('driver', fleet.driver);
    expect(screen.getByTestId('field-carrier')).toHaveTextContent(new RegExp(fleet.carrier.name));
    await pick('vehicle', fleet.vehicle);
    await press('to-points');
    expect(screen.getByText('Enter the number of axles, such as 3')).toBeOnTheScreen();
    await screen.findByText('Axles 3');
    await press('as-last-time-vehicle');
    await press('to-points');
    expect(draftOf(tablet).facts.vehicle.axles).toBe(3);
  });

  test('a blocked truck stays blocked when it is typed in as unlisted', async () => {
    const { api, fleet, tablet } = await startTestDevice();
    await api.vehicles.update({
      params: { id: fleet.vehicle.id },
      body: { blockedReason: 'Brake recall', archived: true },
    });
    await tablet.device.master.refresh();
    await open('InspectionDetails');
    await addUnlisted('vehicle', 'ab 123 cd');
    await pick('driver', fleet.driver);
    expect(screen.getByText('Brake recall')).toBeOnTheScreen();
    expect(screen.getByTestId('verdict')).toHaveTextContent(/Do not load/);
  });
});

describe('Step 2', () => {
  test('a failed save is shown until it is made good, and answers from another tab are not written over', async () => {
    const { fleet, tablet } = await startTestDevice();
    const draftId = await fillDraft(tablet.device, fleet);
    await open('ControlPoints', { draftId });
    await act(async () => tablet.device.drafts.update(draftId, { answers: [sampleAnswer('tyres', 'na')] }));

    tablet.disk.full = true;
    await answer('lights', 'nok');
    await act(tablet.settle);
    expect(screen.getByTestId('draft-save-failed')).toBeOnTheScreen();
    tablet.disk.full = false;
    await act(async () => fireEvent.press(screen.getByText('Try again')));
    await waitFor(() => expect(screen.queryByTestId('draft-save-failed')).toBeNull());
    expect(draftOf(tablet).answers).toMatchObject([{ value: 'na' }, { value: 'nok' }]);
  });
});

describe('Step 3', () => {
  test('every blocker is listed and leads to its point, and an unfinished truck is not shown as cleared', async () => {
    const { fleet, tablet } = await startTestDevice();
    const draftId = await fillDraft(tablet.device, fleet);
    tablet.device.drafts.update(draftId, { answers: [sampleAnswer('tyres', 'na')], driverSig: null });
    await open('Conclusion', { draftId });
    expect(screen.getByTestId('verdict')).toHaveTextContent(/Not finished/);
    expect(screen.getByTestId('critical-na')).toHaveTextContent(/tyres/i);
    expect(screen.getByTestId('blocker-driverSig')).toBeOnTheScreen();
    expect(screen.getByTestId('submit-inspection')).toBeDisabled();
    await press('blocker-unanswered');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ControlPoints',
      params: { point: 'lights' },
    });
  });

  test('Submit tapped twice makes one refusal, which says that nobody knows until it is sent', async () => {
    const { server, fleet, tablet } = await startTestDevice();
    await tablet.setOnline(false);
    const draftId = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
    await open('Conclusion', { draftId });
    const submit = screen.getByTestId('submit-inspection');
    await act(async () => [fireEvent.press(submit), fireEvent.press(submit)]);

    expect(await screen.findByText('Nobody has been notified yet')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
    await act(() => tablet.setOnline(true));
    await act(tablet.settle);
    expect(await screen.findByTestId('notified')).toBeOnTheScreen();
    expect(server.state.inspections.size).toBe(1);

    await press('inspect-again');
    expect(draftOf(tablet)).toMatchObject({
      vehicleId: fleet.vehicle.id,
      answers: [
        { pointId: 'tyres', value: null },
        { pointId: 'lights', carriedFrom: { inspectionId: draftId } },
      ],
      follows: { kind: 'repeat', inspectionId: draftId },
    });
  });

  test('a draft left overnight is judged by the day of Submit', async () => {
    const expiry = samplePoint('approval', {
      type: 'date',
      critical: true,
      dateRule: { kind: 'notExpired' },
    });
    const { fleet, tablet } = await startTestDevice({ points: [expiry] });
    const draftId = await fillDraft(tablet.device, fleet);
    tablet.device.drafts.update(draftId, { answers: [sampleAnswer('approval', tablet.device.today())] });
    await open('Conclusion', { draftId });
    expect(screen.getByTestId('verdict')).toHaveTextContent(/Cleared to load/);

    await act(() => tablet.setOnline(false));
    tablet.clockOffset += 24 * 3_600_000;
    await press('submit-inspection');
    expect(await screen.findByTestId('blocker-photoRequired')).toBeOnTheScreen();
    expect(screen.getByTestId('verdict')).toHaveTextContent(/Do not load/);
  });
});

test('a report says that its PDF is set aside, and a manager can try again', async () => {
  const { fleet, tablet } = await startTestDevice({ role: 'manager' });
  const id = await submitInspection(tablet.device, fleet);
  await tablet.settle();
  const api = tablet.device.api();
  const report = await api.reports.get({ params: { id } });
  jest.spyOn(api.reports, 'get').mockResolvedValue({ ...report, pdfSetAside: true });
  const retry = jest.spyOn(api.reports, 'retryPdf').mockResolvedValue(report);
  await open('Report', { id });

  expect(await screen.findByText('The PDF could not be made')).toBeOnTheScreen();
  await press('retry-pdf');
  expect(await screen.findByText('The server is trying the PDF again')).toBeOnTheScreen();
  expect(retry).toHaveBeenCalledWith({ params: { id } });
  expect(screen.queryByTestId('pdf-set-aside')).toBeNull();
});

test('a report says which files are outstanding, and a manager can close it', async () => {
  const { server, fleet, tablet } = await startTestDevice({ role: 'manager' });
  server.fail(apiError(503, 'unavailable'), { route: routes.inspections.uploadPhoto });
  const id = await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const api = tablet.device.api();
  const report = await api.reports.get({ params: { id } });
  jest.spyOn(api.reports, 'close').mockResolvedValue({ ...report, closedByName: 'Max' });
  await open('Report', { id });

  expect(await screen.findByText('Files still to arrive: 3')).toBeOnTheScreen();
  expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  await press('close-report');
  await press('confirm-accept');
  expect(await screen.findByText(/Closed by Max/)).toBeOnTheScreen();
  expect(screen.queryByTestId('report-outstanding')).toBeNull();
});
