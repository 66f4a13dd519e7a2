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

function open(bytes = photo, onSave = jest.fn(), saved = undefined) {
  const onClose = jest.fn();
  renderInApp(
    <AnnotatorModal
      source={{ key: 'photo', load: async () => ({ bytes, mimeType: 'image/jpeg' }) }}
      saved={saved}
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

test('marks land where they were drawn, at the photo’s own resolution; undo and redo choose which', async () => {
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

const inMemory = (content) => ({ key: 'saved', load: async () => content });

/** Saves an arrow and a circle, and opens the photo again. */
async function reopen({ withMarks }) {
  const first = open(samplePhoto(300, 400));
  await draw([120, 160], [30, 40]);
  await press('tool-circle');
  await draw([150, 200], [270, 200]);
  await first.save();
  screen.unmount();
  const [annotated, marks] = first.onSave.mock.lastCall.map(inMemory);
  const onRemove = jest.fn();
  const again = open(samplePhoto(300, 400), jest.fn(), {
    annotated,
    marks: withMarks ? marks : undefined,
    onRemove,
  });
  await screen.findByTestId('annotator-tool-eraser');
  return { ...again, onRemove };
}

test('a saved mark can be erased, and with the last one goes the drawing', async () => {
  const { save, onRemove } = await reopen({ withMarks: true });
  await press('tool-eraser');
  await draw([80, 100]);
  const { colourAt } = await save();
  expect({ shaft: colourAt(0.25, 0.25), rim: colourAt(0.7, 0.35) }).toEqual({ shaft: 'grey', rim: 'red' });

  await draw([210, 140]);
  await press('save');
  expect(onRemove).toHaveBeenCalledTimes(1);
});

test('a drawing saved without its marks is kept under new ones, or removed whole', async () => {
  const { save, onSave } = await reopen({ withMarks: false });
  await draw([150, 360], [270, 360]);
  expect((await save()).colourAt(0.25, 0.25)).toBe('red');
  expect(onSave.mock.lastCall[1]).toBeUndefined();

  await press('start-again');
  await screen.findByTestId('annotator-tool-eraser');
  const { colourAt } = await save();
  expect([colourAt(0.25, 0.25), colourAt(0.6, 0.9)]).toEqual(['grey', 'red']);
});

test('a tap on a finished label opens its text again', async () => {
  const { save, onSave } = open(samplePhoto(300, 400));
  await screen.findByTestId('annotator-tool-label');
  await press('tool-label');
  await draw([150, 200]);
  fireEvent.changeText(screen.getByTestId('annotator-label-text'), 'Cut');
  await press('label-done');
  await draw([152, 202]);
  expect(screen.getByTestId('annotator-label-text')).toHaveDisplayValue('Cut');
  fireEvent.changeText(screen.getByTestId('annotator-label-text'), 'Bulge');
  await save();
  expect(JSON.parse(new TextDecoder().decode(onSave.mock.lastCall[1].bytes))).toMatchObject([
    { text: 'Bulge' },
  ]);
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
