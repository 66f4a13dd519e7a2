import { submitInspection } from '@loadgate/offline/testing';
import { routes } from '@loadgate/shared';
import { apiError } from '@loadgate/shared/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { SyncStatusScreen } from './SyncStatusScreen';

const show = () => renderScreens({ Home: SyncBanner, SyncStatus: SyncStatusScreen });

test('the banner says "Sync failed", and leads to the cause and to Retry', async () => {
  const { server, tablet, fleet } = await startTestDevice();
  show();
  expect(screen.queryByTestId('sync-banner')).toBeNull();

  server.fail(apiError(503, 'unavailable'), { route: routes.inspections.submit });
  await act(async () => {
    await submitInspection(tablet.device, fleet, { nok: 'tyres' });
    await tablet.runTimers(40_000);
  });
  fireEvent.press(screen.getByText('Sync failed · 1 inspection to send'));
  expect(
    await screen.findByText('The server could not take it just now. Nothing is lost.'),
  ).toBeOnTheScreen();
  await screen.findByTestId('free-storage');
  fireEvent.press(screen.getByText('Show files'));
  expect(screen.getAllByTestId('upload-file')).toHaveLength(3);

  server.recover();
  fireEvent.press(screen.getByTestId('upload-retry'));
  await act(tablet.settle);
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  expect(server.state.alerts.size).toBe(1);
});

test('a colleague sees a count but no plate, and a wrong clock is pointed out', async () => {
  const { server, tablet, fleet, user } = await startTestDevice();
  await tablet.setOnline(false);
  await submitInspection(tablet.device, fleet);
  await tablet.device.session.signOut();
  tablet.clockOffset = Date.parse('1980-01-01') - Date.now();
  await tablet.setOnline(true);
  await tablet.signIn(server.addUser('inspector'));

  show();
  fireEvent.press(screen.getByText('This device’s clock is wrong · 1 inspection to send'));
  expect(await screen.findByText(user.displayName)).toBeOnTheScreen();
  await screen.findByTestId('free-storage');
  expect(screen.getByTestId('clock-warning')).toHaveTextContent(/1980/);
  expect(screen.queryByText('AB-123-CD')).toBeNull();
});

test('an inspection that the server has lost says so in place of "Synced", until it is sent again', async () => {
  const { server, tablet, fleet } = await startTestDevice();
  const id = await submitInspection(tablet.device, fleet);
  await tablet.settle();
  show();
  expect(screen.queryByTestId('sync-banner')).toBeNull();

  server.state.inspections.clear();
  server.fail(apiError(503, 'unavailable'), { route: routes.inspections.submit });
  await act(() => tablet.device.sync().then(tablet.settle));
  fireEvent.press(screen.getByText('1 inspection to send'));
  expect(await screen.findByText(/The server no longer has this inspection/)).toBeOnTheScreen();
  await screen.findByTestId('free-storage');

  server.recover();
  await act(() => tablet.runTimers(5000));
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  expect([...server.state.inspections.keys()]).toEqual([id]);
});
