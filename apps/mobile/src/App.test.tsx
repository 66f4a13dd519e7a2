import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { App } from './App';
import { followSession } from './startup/follow-session';
import { queryClient } from './config/query-client';
import { navigationRef } from './navigation/navigation-ref';
import { device } from './stores';
import { pushService } from './testing/push-service';
import { startTestDevice } from './testing/test-device';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-notifications', () => require('./testing/push-service').notifications);
jest.mock('./screens/shared/ReportScreen', () => ({ ReportScreen: () => null }));

queryClient.setDefaultOptions({ queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity } });
globalThis.WebSocket = jest.fn(() => ({ close() {}, addEventListener() {}, removeEventListener() {} }));
beforeEach(() => pushService.reset());
afterEach(() => device().stop());

const tabs = () => screen.getAllByRole('tab').map(({ props }) => props.testID.replace('nav-', ''));
const press = (testID: string) => act(async () => fireEvent.press(screen.getByTestId(testID)));

test('an inspector gets Home and their own tabs, no push, and Arabic from right to left', async () => {
  await startTestDevice({ role: 'inspector' });
  followSession();
  render(<App />);
  await screen.findByText('No inspection yet today.');
  expect(screen.getByTestId('new-inspection')).toBeOnTheScreen();
  expect(tabs()).toEqual(['home', 'reports', 'alerts', 'settings']);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await press('nav-settings');
  await press('language-ar');
  expect(screen.getByText('تسجيل الخروج')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'style', 'direction'])).toContain(
    '"direction":"rtl"',
  );
  await press('language-en');
});

test("a manager's device registers its own push token, a tap opens the report, and signing out unregisters", async () => {
  await startTestDevice({ role: 'manager' });
  followSession();
  const register = jest.spyOn(device().api().devices, 'register').mockResolvedValue({ done: true });
  render(<App />);
  await waitFor(() =>
    expect(register).toHaveBeenCalledWith({ body: { token: pushService.token, platform: Platform.OS } }),
  );
  expect(tabs()).toContain('actions');

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () =>
    onTap({ notification: { request: { content: { data: { inspectionId: 'the inspection' } } } } }),
  );
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Report', params: { id: 'the inspection' } });

  await act(async () => navigationRef.goBack());
  await press('nav-settings');
  await press('sign-out');
  expect(await screen.findByTestId('field-server-address')).toBeOnTheScreen();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

/** A manager and a colleague, both with a PIN. The manager holds the tablet, and gets alerts on it. */
async function sharedTablet(colleagueRole) {
  const { tablet, user: colleague, manager } = await startTestDevice({ role: colleagueRole });
  const { pins } = tablet.device;
  await pins.set('1111');
  await tablet.signIn(manager);
  await pins.set('2222');

  // As on the server, a token belongs to whoever registered it last.
  const owners = new Map();
  const registrations = {};
  for (const [user, pin] of [
    [colleague, '1111'],
    [manager, '2222'],
  ]) {
    await pins.unlock(user.id, pin);
    registrations[user.id] = jest
      .spyOn(device().api().devices, 'register')
      .mockImplementation(async ({ body }) => void owners.set(body.token, user.id));
  }
  const alertsReaching = () => (pushService.delivers ? owners.get(pushService.token) : undefined);
  const setOnline = (online) => act(() => ((pushService.online = online), tablet.setOnline(online)));

  followSession();
  render(<App />);
  await screen.findByTestId('nav-settings');
  await act(tablet.settle);
  const handOver = () => act(() => pins.unlock(colleague.id, '1111'));
  return { manager, colleague, registrations, alertsReaching, setOnline, handOver };
}

test.each([
  ['an inspector takes over by PIN', ({ handOver }) => handOver()],
  ['the manager steps aside', () => act(() => device().session.stepAside())],
])("a manager's alerts stop reaching a shared tablet when %s", async (_, leave) => {
  const site = await sharedTablet('inspector');
  await waitFor(() => expect(site.alertsReaching()).toBe(site.manager.id));
  pushService.shown = ['Do not load AB-123-CD'];
  await leave(site);
  await waitFor(() => expect([site.alertsReaching(), pushService.shown]).toEqual([undefined, []]));
});

test('after a hand-over with no network, the alerts stop as soon as it is back', async () => {
  const { manager, alertsReaching, setOnline, handOver } = await sharedTablet('inspector');
  await waitFor(() => expect(alertsReaching()).toBe(manager.id));
  await setOnline(false);
  await handOver();
  await setOnline(true);
  await waitFor(() => expect(alertsReaching()).toBeUndefined());
});

test('refused notifications are not asked for again, and register once allowed in the settings', async () => {
  pushService.allowed = false;
  AppState.addEventListener.mockClear();
  const { manager, alertsReaching, setOnline } = await sharedTablet('inspector');
  Notifications.requestPermissionsAsync.mockClear();
  await setOnline(false);
  await setOnline(true);
  expect([alertsReaching(), Notifications.requestPermissionsAsync.mock.calls]).toEqual([undefined, []]);

  pushService.allowed = true;
  await act(async () =>
    [...AppState.addEventListener.mock.calls].forEach(([, onChange]) => onChange('active')),
  );
  await waitFor(() => expect(alertsReaching()).toBe(manager.id));
});

test('the next manager gets their own alerts, even if the server is down at first', async () => {
  const { manager, colleague, registrations, alertsReaching, handOver } = await sharedTablet('manager');
  await waitFor(() => expect(alertsReaching()).toBe(manager.id));
  const timers = jest.spyOn(globalThis, 'setTimeout');
  registrations[colleague.id].mockRejectedValueOnce(new Error('Bad gateway'));
  await handOver();
  await waitFor(() => expect(registrations[colleague.id]).toHaveBeenCalled());
  const [retry] = timers.mock.calls.findLast(([, delayMs]) => delayMs === 30_000);
  timers.mockRestore();
  await act(async () => retry());
  await waitFor(() => expect(alertsReaching()).toBe(colleague.id));
});
