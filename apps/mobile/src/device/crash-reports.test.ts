import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { noteSyncFailure, reportCrash, startCrashReports } from './crash-reports';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '0.1.0', extra: {} } },
}));

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: jest.fn() }));

test('Bugsnag is off without a key; with one it gets errors and sync codes, and no inspection content', async () => {
  // Bugsnag polls for undelivered reports for ever.
  jest.useFakeTimers({ advanceTimers: true });
  const sent = new Promise<string>((resolve) => {
    globalThis.fetch = jest.fn(async (_url, request) => {
      resolve(request.body);
      return { ok: true };
    });
  });
  startCrashReports();
  reportCrash(new Error('unheard'));
  expect(Bugsnag.isStarted()).toBe(false);

  Constants.expoConfig.extra.bugsnag = { apiKey: '0'.repeat(32) };
  SecureStore.setItem.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  expect(startCrashReports).not.toThrow();
  startCrashReports();
  // Or NetInfo would start to poll a third party.
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.fetch.mock.invocationCallOrder[0],
  );
  noteSyncFailure('incompleteInspection');
  Bugsnag.leaveBreadcrumb('GET /reports?plate=AB-123-CD');
  const fault = new RangeError('Cord showing on AB-123-CD,\nsaid Dan Driver', {
    cause: new Error('Dan Driver', { cause: { plate: 'AB-123-CD' } }),
  });
  reportCrash(Object.assign(fault, { fields: { tyres: 'Cord showing' } }));

  const body = await sent;
  expect(body).not.toMatch(/AB-123-CD|Cord showing|Dan Driver/);
  const [event] = JSON.parse(body).events;
  expect(event.exceptions[0]).toMatchObject({
    errorClass: 'RangeError',
    stacktrace: expect.arrayContaining([expect.anything()]),
  });
  expect(event.breadcrumbs).toMatchObject([
    { name: 'Sync failure', metaData: { code: 'incompleteInspection' } },
  ]);
});
