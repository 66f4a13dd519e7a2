import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { App } from './App';
import { followSession } from './config/follow-session';
import { queryClient } from './config/query-client';
import { navigationRef } from './navigation/navigation-ref';
import { device } from './stores';
import { startTestDevice } from './testing/test-device';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ data: 'the device token' }),
  addPushTokenListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('./screens/shared/ReportScreen', () => ({ ReportScreen: () => null }));

queryClient.setDefaultOptions({ queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity } });
globalThis.WebSocket = jest.fn(() => ({ close() {} }));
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
    expect(register).toHaveBeenCalledWith({ body: { token: 'the device token', platform: Platform.OS } }),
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
