import { submitInspection } from '@loadgate/offline/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { SwitchUserScreen } from '../auth/SwitchUserScreen';
import { ReportsScreen } from './ReportsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

const press = (testID) => act(async () => void fireEvent.press(screen.getAllByTestId(testID)[0]));
const userOf = (tablet) => tablet.device.session.store.getState().user;

/** Two inspections whose author has signed out, on a tablet that a manager now holds. */
async function strandedWork() {
  const site = await startTestDevice();
  const { tablet, fleet, manager } = site;
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  await submitInspection(tablet.device, fleet, { nok: 'tyres' });
  await tablet.device.session.signOut();
  await tablet.setOnline(true);
  await tablet.signIn(manager);
  return site;
}

test('a manager sends all that a signed-out author left, with one answer', async () => {
  const { server, tablet, user } = await strandedWork();
  renderScreens({ Home: SyncBanner, SyncStatus: SyncStatusScreen });
  fireEvent.press(screen.getByText('Author signed out · 2 inspections to send'));
  await screen.findByTestId('free-storage');
  await press('send-on-behalf');
  await press('confirm-accept');
  await act(tablet.settle);
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect([...server.state.inspections.values()].map(({ inspectorId }) => inspectorId)).toEqual([
    user.id,
    user.id,
  ]);
});

test("someone else's waiting work blocks Clear cache, but not signing out", async () => {
  const { tablet } = await strandedWork();
  renderScreens({ Settings: SettingsScreen });
  expect(screen.getByTestId('clear-cache')).toBeDisabled();
  await press('sign-out');
  expect(userOf(tablet)).toBeNull();
});

test('with no PIN and no network, leaving the device asks first', async () => {
  const { tablet, user } = await startTestDevice();
  await tablet.setOnline(false);
  renderScreens({ SwitchUser: SwitchUserScreen });
  await press('use-password');
  await press('confirm-cancel');
  expect(userOf(tablet).id).toBe(user.id);
});

test('with no network, Reports lists and searches those made on this device', async () => {
  const { tablet, fleet } = await startTestDevice();
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  renderScreens({ Reports: ReportsScreen }, { plate: 'b 123' });
  expect(await screen.findByTestId('device-reports-item')).toHaveTextContent(/AB-123-CD/);
  fireEvent.changeText(screen.getByTestId('report-search'), 'zz');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
