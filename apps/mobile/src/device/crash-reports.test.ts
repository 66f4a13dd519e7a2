import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';
import { noteSyncFailure, reportCrash, startCrashReports } from './crash-reports';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '0.1.0', extra: {} } },
}));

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
  startCrashReports();
  noteSyncFailure('incompleteInspection');
  Bugsnag.leaveBreadcrumb('GET /reports?plate=AB-123-CD');
  const fault = new RangeError('Cord showing on AB-123-CD,\nsaid Dan Driver', {
    cause: new Error('Dan Driver'),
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
