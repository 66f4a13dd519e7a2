/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { drawOn } from '../../testing/drawing';
import { renderInApp } from '../../testing/render-screen';
import { inspectPhoto, samplePhoto } from '../../testing/sample-photos';
import { AnnotatorModal } from './AnnotatorModal';

// Skia under jest has no system fonts, so it gets the browser's.
jest.mock('../../device/label-fonts', () => ({
  loadLabelFonts: async () => {
    const { Skia } = require('@shopify/react-native-skia');
    const font = require('node:fs').readFileSync(
      `${__dirname}/../../../node_modules/@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf`,
    );
    const provider = Skia.TypefaceFontProvider.Make();
    provider.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(font))),
      'label',
    );
    return { families: ['label'], provider };
  },
}));

const photo = samplePhoto(1440, 1920);
/** The photo is shown at 300×400. */
const draw = (...points: [number, number][]) =>
  drawOn('annotator-canvas', { width: 360, height: 400 }, ...points);
const press = (name: string) =>
  act(async () => void fireEvent.press(screen.getByTestId(`annotator-${name}`)));

function open(bytes = photo, onSave = jest.fn()) {
  const onClose = jest.fn();
  renderInApp(
    <AnnotatorModal
      source={{ key: 'photo', load: async () => ({ bytes, mimeType: 'image/jpeg' }) }}
      onSave={onSave}
      onClose={onClose}
    />,
  );
  const save = async () => {
    await press('save');
    return inspectPhoto(onSave.mock.lastCall[0].bytes);
  };
  return { onSave, onClose, save };
}

test('Q13: marks land where they were drawn, at the photo’s own resolution; undo and redo choose which', async () => {
  const { save } = open();
  await draw([120, 160], [30, 40]);
  await press('tool-circle');
  await draw([150, 200], [270, 200]);
  await press('tool-freehand');
  await draw([150, 360], [210, 360], [270, 360]);
  await press('undo');
  await press('undo');
  await press('redo');

  const { size, colourAt } = await save();
  expect(size).toEqual([1440, 1920]);
  expect({
    tip: colourAt(0.1, 0.1),
    shaft: colourAt(0.25, 0.25),
    rim: colourAt(0.7, 0.35),
    centre: colourAt(0.7, 0.5),
    undone: colourAt(0.7, 0.9),
    corner: colourAt(0.1, 0.9),
  }).toEqual({
    tip: 'red',
    shaft: 'red',
    rim: 'red',
    centre: 'grey',
    undone: 'grey',
    corner: 'blue',
  });
});

test('a label still being typed is saved, in red, and kept inside the photo', async () => {
  const { save } = open();
  await screen.findByTestId('annotator-tool-label');
  await press('tool-label');
  await draw([300, 0]);
  fireEvent.changeText(screen.getByTestId('annotator-label-text'), 'قطع في الإطار');

  const { colourAt } = await save();
  const acrossLabel = Array.from({ length: 100 }, (_, step) => colourAt(0.7 + step * 0.003, 0.05));
  expect(acrossLabel).toEqual(expect.arrayContaining(['red', 'white']));
  expect(colourAt(0.3, 0.05)).toBe('grey');
});

test('a mere touch draws nothing, so Save keeps the photo as it is', async () => {
  const { onSave, onClose } = open();
  await draw([100, 100]);
  await press('save');
  expect([onSave.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
});

test('a drawing survives a failed save, and is not dropped without a question', async () => {
  const { onClose } = open(samplePhoto(300, 400), jest.fn().mockRejectedValue(new Error('Disk full')));
  await draw([120, 160], [30, 40]);
  await press('save');
  expect(screen.getByText(/This was not saved/)).toBeOnTheScreen();
  await press('close');
  await act(async () => void fireEvent.press(screen.getByTestId('confirm-cancel')));
  expect(onClose).not.toHaveBeenCalled();
});

test('a damaged photo says so', async () => {
  open(new Uint8Array([1, 2, 3]));
  expect(await screen.findByText('The file is missing or damaged.')).toBeOnTheScreen();
});
