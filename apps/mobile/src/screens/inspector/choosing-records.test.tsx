import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { pick, press, type } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { DetailsScreen } from './DetailsScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('./ControlPointsScreen', () => ({}));

/** Step 1, on a tablet that has synced what `prepare` adds. */
async function openDetails(prepare) {
  const { server, api, fleet, tablet } = await startTestDevice();
  const carrierId = fleet.carrier.id;
  const addVehicle = (plate, type, more) =>
    api.vehicles.create({ body: { carrierId, plate, type, ...more } });
  const addDriver = (fullName, licenceNo, more) =>
    api.drivers.create({ body: { carrierId, fullName, licenceNo, licenceExpiry: '2099-12-31', ...more } });
  const added = await prepare?.({ server, api, fleet, addVehicle, addDriver });
  await tablet.device.master.refresh();
  renderScreens({ Tabs: () => null, InspectionDetails: DetailsScreen });
  await act(async () => navigationRef.navigate('InspectionDetails'));
  return { api, fleet, added, tablet, draft: () => tablet.device.drafts.stored.all()[0] };
}

async function typeUnlisted(field, text) {
  await press(`field-${field}`);
  await type('option-search', text);
  await press('option-create');
}

async function addUnit(field, plate, vehicleType) {
  await typeUnlisted(field, plate);
  await press(`field-type-${vehicleType}`);
  await press('add-unlisted');
}

describe('an unlisted truck or trailer', () => {
  test('a misread plate offers the blocked truck, which one tap takes', async () => {
    const { added, draft } = await openDetails(({ addVehicle }) =>
      addVehicle('TK-200-BB', 'rigid', { blockedReason: 'Brakes' }),
    );
    await typeUnlisted('vehicle', 'TK-2OO-B8');
    expect(screen.getByTestId('matches')).toHaveTextContent(/TK-200-BB.*Blocked by a manager.*Brakes/);
    await press(`match-${added.id}`);
    expect(draft().vehicleId).toBe(added.id);
    expect(screen.getByTestId('standing-vehicle')).toHaveTextContent(/Brakes/);
  });

  test('one that is near a blocked plate is added only after a question', async () => {
    const { draft } = await openDetails(({ addVehicle }) =>
      addVehicle('TK-200-BB', 'rigid', { blockedReason: 'Brakes' }),
    );
    await addUnit('vehicle', 'TK-020-BB', 'rigid');
    expect(screen.getByText(/Blocked: TK-200-BB. You typed TK-020-BB/)).toBeOnTheScreen();
    expect(draft()).toBeUndefined();
    await press('confirm-accept');
    expect(draft().unlisted.vehicle).toEqual({ plate: 'TK-020-BB', type: 'rigid' });
  });

  test('a placeholder is no plate, and a new plate is added without a question', async () => {
    const { draft } = await openDetails();
    await addUnit('vehicle', 'n/a', 'rigid');
    expect(screen.getByText(/if there is none, the chassis number/)).toBeOnTheScreen();
    await type('field-plate', 'NEW-77');
    await press('add-unlisted');
    expect(draft().unlisted.vehicle).toEqual({ plate: 'NEW-77', type: 'rigid' });
  });

  test('neither a tractor nor the truck itself becomes the trailer', async () => {
    const { fleet, added, draft } = await openDetails(({ addVehicle }) => addVehicle('TR-55', 'tractor'));
    await pick('vehicle', fleet.vehicle);
    await addUnit('trailer', 'tr55', 'trailer');
    expect(screen.getByText('TR-55 is on record as “Tractor”, which cannot be a trailer.')).toBeOnTheScreen();
    await press(`match-${added.id}`);
    await type('field-plate', 'AB-132-CD');
    await press(`match-${fleet.vehicle.id}`);
    expect(screen.getByText('Truck and trailer need different plates')).toBeOnTheScreen();
    expect(draft().trailerId).toBeNull();
  });

  test('a typed type that differs from the record is pointed out', async () => {
    const { fleet, draft } = await openDetails();
    await addUnit('vehicle', 'ab123cd', 'rigid');
    expect(screen.getByText('AB-123-CD is on record as “Tanker”')).toBeOnTheScreen();
    await press('confirm-accept');
    expect(draft().vehicleId).toBe(fleet.vehicle.id);
  });
});

describe('an unlisted driver', () => {
  async function addDriver(fullName, licenceNo, licenceExpiry = '2099-12-31') {
    await typeUnlisted('driver', fullName);
    await type('field-licence-no', licenceNo);
    await act(async () => fireEvent(screen.getByTestId('field-licence-expiry'), 'change', licenceExpiry));
    await press('add-unlisted');
  }

  test('a licence held under another name shows both people and the block', async () => {
    const { fleet, added, draft } = await openDetails((site) =>
      site.addDriver('Jean Dupont', 'FR-55012', { blockedReason: 'Smoking' }),
    );
    await pick('vehicle', fleet.vehicle);
    await addDriver('John Bridge', 'fr 55012');
    expect(screen.getByTestId('driver-matches')).toHaveTextContent(
      /John Bridge.*Jean Dupont.*Blocked by a manager.*Smoking/,
    );
    expect(draft().driverId).toBeNull();

    await press('correct-driver');
    expect(screen.getByTestId('field-licence-no')).toHaveDisplayValue('fr 55012');
    await press('add-unlisted');
    await press('another-person');
    expect(draft().unlisted.driver).toMatchObject({ fullName: 'John Bridge' });

    await addDriver('Jean Dupond', 'FR-55012');
    await press(`match-${added.id}`);
    expect(draft().driverId).toBe(added.id);
  });

  test('"N/A" matches nobody; the same name and licence is that driver, unless the date differs', async () => {
    const { fleet, draft } = await openDetails((site) => site.addDriver('Ann Other', 'N/A'));
    await pick('vehicle', fleet.vehicle);
    await addDriver('John Bridge', 'N/A');
    expect(draft().unlisted.driver).toMatchObject({ fullName: 'John Bridge' });

    await addDriver('DRIVER Sample', '001230');
    expect(draft().driverId).toBe(fleet.driver.id);
    await addDriver('Sample Driver', '001230', '2020-01-31');
    expect(screen.getByTestId('driver-matches')).toHaveTextContent(/2020.*2099/);
    expect(screen.queryByTestId('another-person')).toBeNull();
  });
});

describe('what is odd about a choice', () => {
  test('an archived carrier, and a usual trailer and driver that have gone', async () => {
    const { fleet } = await openDetails(async ({ api, fleet, addVehicle }) => {
      const trailer = await addVehicle('TR-1', 'trailer');
      const usual = { usualTrailerId: trailer.id, usualDriverId: fleet.driver.id };
      await api.vehicles.update({ params: { id: fleet.vehicle.id }, body: usual });
      await api.vehicles.update({ params: { id: trailer.id }, body: { archived: true } });
      await api.drivers.update({ params: { id: fleet.driver.id }, body: { archived: true } });
      await api.carriers.update({ params: { id: fleet.carrier.id }, body: { active: false } });
    });
    await pick('vehicle', fleet.vehicle);
    expect(screen.getByTestId('note-carrier')).toHaveTextContent(/Sample Haulage is archived/);
    expect(screen.getByTestId('note-trailer')).toHaveTextContent(/usual trailer is archived/);
    expect(screen.getByTestId('note-driver')).toHaveTextContent(/usual driver is archived/);

    await addUnit('trailer', 'TR-1', 'trailer');
    expect(screen.getByTestId('note-trailer')).toHaveTextContent(/TR-1 is archived/);
  });

  test('a product that is archived after it was chosen', async () => {
    const { api, fleet, added, tablet } = await openDetails((site) =>
      site.api.products.create({ body: { name: 'Diesel' } }),
    );
    await pick('vehicle', fleet.vehicle);
    await pick('product', added);
    await api.products.update({ params: { id: added.id }, body: { archived: true } });
    await act(() => tablet.device.master.refresh());
    expect(screen.getByTestId('note-product')).toHaveTextContent(/Diesel is archived/);
  });

  test('of two records with one plate, the inspector chooses', async () => {
    const { added, draft } = await openDetails(async ({ server, addVehicle }) => {
      await addVehicle('KA 7305 BC', 'rigid');
      // As an earlier release could store it, in Cyrillic letters.
      return Object.assign(server.state.records.get((await addVehicle('X1', 'rigid')).id).record, {
        plate: 'КА 7305 ВС',
      });
    });
    await addUnit('vehicle', 'ka7305bc', 'rigid');
    expect(screen.getByText(/Several records have this plate/)).toBeOnTheScreen();
    expect(draft()).toBeUndefined();
    await press(`match-${added.id}`);
    expect(draft().vehicleId).toBe(added.id);
  });

  test('a trailer chosen as the truck', async () => {
    const { added } = await openDetails(({ addVehicle }) => addVehicle('TR-1', 'trailer'));
    await pick('vehicle', added);
    expect(screen.getByTestId('note-vehicle')).toHaveTextContent(/TR-1 is a trailer/);
  });
});
