import { fillDraft, submitInspection } from '@loadgate/offline/testing';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Print from 'expo-print';
import { AppState } from 'react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { press, type } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { CheckPassScreen } from './CheckPassScreen';
import { ConclusionScreen } from './ConclusionScreen';
import { PassScreen } from './PassScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/media/annotation/load-editor', () => ({}));

const HOUR_MS = 3_600_000;

async function open(name, params?, { camera = true } = {}) {
  for (const ask of [Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync])
    jest.mocked(ask).mockResolvedValue({ granted: camera } as never);
  renderScreens({
    Tabs: () => null,
    Conclusion: ConclusionScreen,
    Pass: PassScreen,
    CheckPass: CheckPassScreen,
  });
  await act(async () => navigationRef.navigate(name, params));
}

async function clearedOffline() {
  const { fleet, tablet } = await startTestDevice();
  await tablet.setOnline(false);
  const id = await submitInspection(tablet.device, fleet);
  return { tablet, id, pass: await tablet.device.passes.of(id) };
}

async function scan(data) {
  const camera = await screen.findByTestId('scanner');
  await act(async () => camera.props.onBarcodeScanned({ data }));
  return screen.findByTestId('verdict');
}

test('a clearance made offline opens its pass over Home, with the order number, and prints it', async () => {
  const { fleet, tablet } = await startTestDevice();
  await tablet.setOnline(false);
  await open('Conclusion', { draftId: await fillDraft(tablet.device, fleet) });
  await type('order-number', 'PO-7741');
  await press('submit-inspection');

  expect(await screen.findByTestId('qr-code')).toBeOnTheScreen();
  expect(screen.getByTestId('pass-facts')).toHaveTextContent(/PO-7741/);
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Pass']);
  await screen.findByTestId('print-slip');
  await press('print-slip');
  expect(Print.printAsync).toHaveBeenCalledWith({ html: expect.stringMatching(/<svg.*PO-7741/s) });
});

test('a pass that expires on screen turns red and loses its code', async () => {
  const { tablet, id } = await clearedOffline();
  await open('Pass', { id });
  await screen.findByTestId('qr-code');
  tablet.clockOffset += 5 * HOUR_MS;
  expect(await screen.findByText('The pass has expired')).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-code')).toBeNull();
});

test('a scanned pass is loaded once', async () => {
  const { pass } = await clearedOffline();
  await open('CheckPass');
  expect(await scan(pass.code)).toHaveTextContent(/Cleared to load/);
  await press('mark-loaded');
  await screen.findByText('Marked as loaded');
  await press('next-truck');
  expect(await scan(pass.code)).toHaveTextContent(/Do not load.*already used/);
  expect(screen.queryByTestId('mark-loaded')).toBeNull();
});

test('with the camera refused the number is typed, and old knowledge is called old', async () => {
  const { tablet, pass } = await clearedOffline();
  tablet.clockOffset += 2 * HOUR_MS;
  await open('CheckPass', undefined, { camera: false });
  await screen.findByTestId('scanner-denied');
  await type('pass-text', pass.number);
  await press('pass-look-up');
  expect(await screen.findByTestId('knowledge-stale')).toBeOnTheScreen();
  expect(screen.getByTestId('verdict')).toHaveTextContent(/Cleared to load/);
});

test('an answer does not outlast leaving the app', async () => {
  const { pass } = await clearedOffline();
  await open('CheckPass');
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  await scan(pass.code);
  await act(async () => listen.mock.calls.forEach(([, onChange]) => onChange('background')));
  expect(screen.queryByTestId('verdict')).toBeNull();
});
