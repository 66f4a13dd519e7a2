// The system's pickers, sheets and views, reached through the screens and each library's own JavaScript.
// Only native modules and native views are stood in for. One file, since each costs seconds under two presets.
import { LIMITS } from '@loadgate/shared';
import { sampleImage } from '@loadgate/shared/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { useState } from 'react';
import { DeviceEventEmitter, NativeModules, Platform, ScrollView, StyleSheet, View } from 'react-native';
import en from '../../../../packages/shared/src/i18n/en.json';
import { DateField, PageSheet, Screen, TextField } from '../components/common';
import { PdfViewerModal } from '../components/media/PdfViewerModal';
import { RecordFormScreen } from '../screens/manager/RecordFormScreen';
import { SheetEditorScreen } from '../screens/manager/SheetEditorScreen';
import { renderInApp, renderScreens } from '../testing/render-screen';
import { startTestDevice } from '../testing/test-device';
import { PositionMap } from '../components/map/PositionMap';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('../components/media/AnnotatorModal', () => ({}));

const onIos = Platform.OS === 'ios';
async function press(testID) {
  const button = await screen.findByTestId(testID);
  await act(async () => void fireEvent.press(button));
}
const nativeModules = {
  documents: require('expo-document-picker/build/ExpoDocumentPicker').default,
  gallery: require('expo-image-picker/src/ExponentImagePicker').default,
  location: require('expo-location/build/ExpoLocation').default,
  sharing: require('expo-sharing/build/SharingNativeModule').default,
};
const standIn = (name, functions) => Object.assign(nativeModules[name], functions);
const nativeViews = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const emit = (name, handler, nativeEvent) =>
  act(async () => nativeViews(name)[0].props[handler]({ nativeEvent }));

let site;
async function openAsManager(Page, params) {
  site = await startTestDevice({ role: 'manager' });
  renderScreens({ Page }, params);
}

afterEach(() => {
  site?.tablet.device.stop();
  site = undefined;
});

describe('the date picker', () => {
  const onChange = jest.fn();
  const openedAt = () =>
    new Date(
      onIos
        ? nativeViews('RNDateTimePicker')[0].props.date
        : NativeModules.RNCDatePicker.open.mock.lastCall[0].value,
    );

  beforeEach(() => {
    onChange.mockClear();
    renderInApp(<DateField label="Expires on" value="2027-03-28" onChange={onChange} testID="expiry" />);
  });

  test.each([
    ['just after midnight', new Date(2028, 1, 29, 0, 1)],
    ['just before midnight', new Date(2028, 1, 29, 23, 59)],
  ])('opens on the stored day, and gives the local day of an instant %s', async (_, picked) => {
    const timestamp = picked.getTime();
    NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    await press('expiry');
    expect(openedAt().toDateString()).toBe('Sun Mar 28 2027');
    if (onIos) {
      await emit('RNDateTimePicker', 'onChange', { timestamp });
      await press('date-done');
    }
    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  });

  test('changes nothing when it is dismissed', async () => {
    NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    await press('expiry');
    if (onIos) {
      await emit('RNDateTimePicker', 'onChange', { timestamp: 0 });
      await press('sheet-close');
    }
    expect([onChange.mock.calls, nativeViews('RNDateTimePicker')]).toEqual([[], []]);
  });
});

describe.each([
  ['file', 'documents', 'getDocumentAsync', (name, size) => ({ name, size })],
  ['gallery', 'gallery', 'launchImageLibraryAsync', (fileName, fileSize) => ({ fileName, fileSize })],
])('the %s picker', (source, module, call, described) => {
  const { bytes, mimeType } = sampleImage();
  const picker = jest.fn();
  const copy = new File(Paths.cache, 'picked.png');
  let uploads;

  function chosen(size = bytes.length) {
    copy.write(bytes);
    return { canceled: false, assets: [{ uri: copy.uri, mimeType, ...described('tyre.png', size) }] };
  }

  beforeEach(async () => {
    standIn(module, { [call]: picker.mockReset() });
    await openAsManager(SheetEditorScreen);
    uploads = [];
    const { library } = site.tablet.device.api();
    const { upload } = library;
    // The native network layer reads a form's file from disk.
    jest.spyOn(library, 'upload').mockImplementation(async ({ files: { file } }) => {
      const content = await new File(file.uri).bytes();
      uploads.push([file.name, content]);
      return upload({ files: { file: new Blob([content], { type: file.type }) } });
    });
  });

  test('uploads what was chosen, and leaves no copy', async () => {
    picker.mockResolvedValue(chosen());
    await press(`sheet-add-${source}`);
    await waitFor(() => expect(uploads).toEqual([['tyre.png', bytes]]));
    expect(copy.exists).toBe(false);
  });

  test('says nothing when cancelled, and names the limit for a file over it', async () => {
    picker.mockResolvedValue({ canceled: true, assets: null });
    await press(`sheet-add-${source}`);
    expect(screen.queryByTestId('sheet-upload-error')).toBeNull();

    picker.mockResolvedValue(chosen(LIMITS.fileBytes + 1));
    await press(`sheet-add-${source}`);
    expect(await screen.findByText(new RegExp(`${LIMITS.fileBytes / 2 ** 20}.MB`))).toBeOnTheScreen();
    expect([uploads, copy.exists]).toEqual([[], false]);
  });
});

test('a second tap while the file picker opens is no error, but a picker that fails is', async () => {
  const failWith = (code) =>
    standIn('documents', { getDocumentAsync: () => Promise.reject(Object.assign(new Error(), { code })) });
  await openAsManager(SheetEditorScreen);
  failWith('ERR_PICKING_IN_PROGRESS');
  await press('sheet-add-file');
  expect(screen.queryByTestId('sheet-upload-error')).toBeNull();
  failWith('ERR_FAILED_TO_READ_DOCUMENT');
  await press('sheet-add-file');
  expect(screen.getByTestId('sheet-upload-error')).toBeOnTheScreen();
});

describe('the PDF viewer', () => {
  const bytes = new TextEncoder().encode('%PDF-1.7');
  const shownFile = () => new File(`file://${nativeViews('RNPDFPdfView')[0].props.path}`);
  const report = (message) => emit('RNPDFPdfView', 'onChange', { message });

  function Viewer() {
    const [open, setOpen] = useState(true);
    const source = { key: 'report', load: async () => ({ bytes, mimeType: 'application/pdf' }) };
    return (
      open && (
        <PdfViewerModal
          source={source}
          title="Report"
          fileName="AB-123-CD.pdf"
          onClose={() => setOpen(false)}
        />
      )
    );
  }

  beforeEach(async () => {
    renderInApp(<Viewer />);
    await waitFor(() => expect(nativeViews('RNPDFPdfView')).toHaveLength(1));
  });

  test('follows the page, zooms the same view and file, and removes the file once closed', async () => {
    const [view] = nativeViews('RNPDFPdfView');
    const file = shownFile();
    expect(await file.bytes()).toEqual(bytes);
    await report('loadComplete|3|595|842|[]');
    await report('pageChanged|2|3');
    await press('zoom-in');
    expect([view.props.scale, shownFile().uri]).toEqual([1.5, file.uri]);
    expect(screen.getByTestId('pdf-position')).toHaveTextContent('Page 2 of 3');

    await act(async () => fireEvent.press(screen.getByLabelText('Close')));
    expect(file.exists).toBe(false);
  });

  test('says when the file cannot be drawn, and opens it afresh on Retry', async () => {
    await report('loadComplete|3|595|842|[]');
    await press('zoom-in');
    await report('error|File not in PDF format or corrupted');
    expect(screen.getByText('Could not be opened')).toBeOnTheScreen();
    fireEvent.press(screen.getByText(/Retry|Try again/));
    await waitFor(() => expect(nativeViews('RNPDFPdfView')).toHaveLength(1));
    expect(await shownFile().bytes()).toEqual(bytes);
  });

  test('opens one share sheet for two taps, with the whole file under its name', async () => {
    const { shareAsync } = standIn('sharing', { shareAsync: jest.fn(() => new Promise(() => {})) });
    await press('pdf-share');
    await press('pdf-share');
    expect(shareAsync.mock.calls).toEqual([
      [expect.stringMatching(/\/AB-123-CD\.pdf$/), expect.objectContaining({ mimeType: 'application/pdf' })],
    ]);
    expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(bytes);
  });

  test('says when the share sheet fails', async () => {
    standIn('sharing', { shareAsync: () => Promise.reject(new Error('No app can open it')) });
    await press('pdf-share');
    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('the position and its map', () => {
  const maps = () => nativeViews('RNMapsMapView');

  test.each([false, true])(
    'on Android the map is mounted only with a key (key: %s); the card always shows',
    (hasKey) => {
      Constants.expoConfig.extra.hasAndroidMapsKey = hasKey;
      renderInApp(
        <PositionMap
          label="Gate"
          position={{ lat: 49.5, lng: 0.1 }}
          depot={{ name: 'Quay', lat: 49.49, lng: 0.1 }}
        />,
      );
      expect(maps()).toHaveLength(onIos || hasKey ? 1 : 0);
      expect(screen.getByTestId('position')).toHaveTextContent(/49\.50000, 0\.10000.*1\.1 km from Quay/);
    },
  );

  test('a refused permission is explained, and once it is given the pin stands on the fix', async () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = true;
    const coords = { latitude: -33.9, longitude: 18.431 };
    const location = standIn('location', {
      requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
      getLastKnownPositionAsync: async () => null,
      getCurrentPositionAsync: jest.fn(async () => ({ coords })),
    });
    await openAsManager(RecordFormScreen, { kind: 'depots' });
    await press('locate');
    expect(screen.getByText(en.records.form.noPosition)).toBeOnTheScreen();
    expect([location.getCurrentPositionAsync.mock.calls, maps()]).toEqual([[], []]);

    location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await press('locate');
    expect(screen.getByTestId('field-lat')).toHaveDisplayValue('-33.9');
    expect(maps()[0].props.region).toMatchObject(coords);
    await emit('RNMapsMapView', 'onMapReady', {});
    expect(nativeViews('RNMapsMarker')[0].props.coordinate).toEqual(coords);
  });
});

describe.each([
  ['screen', (field) => <Screen title="Conclusion">{field}</Screen>],
  [
    'sheet',
    (field) => (
      <PageSheet visible title="Block" onClose={() => {}}>
        {field}
      </PageSheet>
    ),
  ],
])('the keyboard on a %s', (_, around) => {
  const keyboard = (event) => act(async () => DeviceEventEmitter.emit(event, { endCoordinates: {} }));
  const { scrollTo, getNativeScrollRef } = ScrollView.prototype;
  afterEach(() => keyboard('keyboardDidHide'));

  // Android does this itself.
  test('leaves a multiline field in view on iOS, as it opens and as the text grows', async () => {
    const placeField = (top, height) =>
      View.prototype.measureInWindow.mockImplementation((done) => done(0, top, 400, height));
    getNativeScrollRef.mockReturnValue({ measureInWindow: (done) => done(0, 100, 400, 300) });
    renderInApp(around(<TextField label="Comment" multiline testID="comment" />));
    const scrolled = (y) =>
      fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y } } });
    scrollTo.mockClear();
    scrolled(50);

    placeField(500, 90);
    fireEvent(screen.getByTestId('comment'), 'focus');
    await keyboard('keyboardDidShow');
    scrolled(252);
    placeField(298, 112);
    fireEvent(screen.getByTestId('comment'), 'layout', { persist() {}, nativeEvent: { layout: {} } });

    expect(scrollTo.mock.calls).toEqual(onIos ? [[{ y: 252 }], [{ y: 274 }]] : []);
    expect(StyleSheet.flatten(screen.getByTestId('comment').props.style).maxHeight).toBe(
      onIos ? 276 : undefined,
    );
  });
});
