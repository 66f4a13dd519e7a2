/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { AppState, Dimensions, Linking, Platform } from 'react-native';

import { mockManipulator } from '../../testing/image-manipulator';
import { renderInApp } from '../../testing/render-screen';
import { inspectPhoto, samplePhoto } from '../../testing/sample-photos';
import { CameraModal } from './CameraModal';

const mockTakePicture = jest.fn();
jest.mock('expo-image-manipulator', () => mockManipulator);
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends require('react').Component {
    takePictureAsync = mockTakePicture;
    componentDidMount = () => this.props.onCameraReady();
    render = () => null;
  },
}));

function allowCamera(granted: boolean) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

async function shoot(bytes: Uint8Array, onCapture = jest.fn()) {
  const capture = new File(Paths.cache, 'capture.jpg');
  capture.write(bytes);
  mockTakePicture.mockResolvedValue({ uri: capture.uri });
  allowCamera(true);
  renderInApp(<CameraModal onCapture={onCapture} onClose={jest.fn()} />);
  await waitFor(() => expect(screen.getByTestId('camera-shutter')).toBeEnabled());
  await act(() => fireEvent.press(screen.getByTestId('camera-shutter')));
  return { onCapture, capture };
}

test('a 4000×3000 capture over 2 MB with EXIF orientation 6 comes out upright at 1440×1920', async () => {
  const { onCapture, capture } = await shoot(samplePhoto(4000, 3000, { sideways: true, bytes: 2_200_000 }));
  const photo = inspectPhoto(onCapture.mock.calls[0][0].bytes);
  expect(photo.size).toEqual([1440, 1920]);
  expect([photo.colourAt(0.1, 0.1), photo.colourAt(0.1, 0.9)]).toEqual(['blue', 'grey']);
  expect(capture.exists).toBe(false);
});

test.each([
  ['of 2 MB or less keeps its size', samplePhoto(2000, 100), [2000, 100]],
  ['over 2 MB but under 1920 px is not enlarged', samplePhoto(200, 100, { bytes: 2_200_000 }), [200, 100]],
])('a capture %s', async (_, bytes, size) => {
  const { onCapture } = await shoot(bytes);
  expect(inspectPhoto(onCapture.mock.calls[0][0].bytes).size).toEqual(size);
});

test.each([
  ['an empty capture', new Uint8Array(0)],
  ['a damaged capture', new Uint8Array([0xff, 0xd8, 1, 2, 3])],
])('%s is an error, and no evidence', async (_, bytes) => {
  const { onCapture } = await shoot(bytes);
  expect(screen.getByText(/came out empty or damaged/)).toBeOnTheScreen();
  expect(onCapture).not.toHaveBeenCalled();
});

test('a photo that cannot be stored is reported, and the camera stays ready', async () => {
  await shoot(samplePhoto(200, 100), jest.fn().mockRejectedValue(new Error('Disk full')));
  expect(screen.getByText(/This was not saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('camera-shutter')).toBeEnabled();
});

test('a denied camera links to the settings, and opens on the way back from them', async () => {
  allowCamera(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.spyOn(AppState, 'addEventListener');
  renderInApp(<CameraModal onCapture={jest.fn()} onClose={jest.fn()} />);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();

  allowCamera(true);
  await act(async () => listen.mock.calls.at(-1)![1]('active'));
  expect(await screen.findByTestId('camera-shutter')).toBeOnTheScreen();
});

test('on an iPad that shares its screen, the camera says what to do about a black picture', async () => {
  const whole = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
  Dimensions.set({ screen: whole, window: { ...whole, width: 585 } });
  allowCamera(true);
  renderInApp(<CameraModal onCapture={jest.fn()} onClose={jest.fn()} />);
  await waitFor(() => expect(screen.getByTestId('camera-shutter')).toBeEnabled());
  expect(screen.queryAllByText(/put Loadgate in full screen/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  act(() => Dimensions.set({ screen: whole, window: whole }));
  expect(screen.queryByText(/put Loadgate in full screen/)).toBeNull();
});
