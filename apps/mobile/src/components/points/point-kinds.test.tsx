import { sampleAnswer, sampleFacts, sampleId, samplePoint } from '@loadgate/shared/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { useChecklist } from '../inspection/checklist/useChecklist';
import { ControlPoints } from '../inspection/ControlPoints';
import { useScratchMedia } from '../inspection/useScratchMedia';

jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../media/annotation/load-editor', () => ({}));
jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true });
  return {
    Camera: { getCameraPermissionsAsync: allow, requestCameraPermissionsAsync: allow },
    CameraView: 'CameraView',
  };
});

beforeAll(() => startTestDevice());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function show(points, defaultAnswers = [], { facts = sampleFacts(), sheets = [] } = {}) {
  const template = { sections: [{ id: 'main', title: { en: 'Main' }, points }] };
  const input = { template, facts, evaluatedOn: '2027-01-06', defaultAnswers };
  let form;
  function Preview() {
    const checklist = useChecklist(input);
    form = checklist.form;
    return <ControlPoints checklist={checklist} media={useScratchMedia()} sheets={sheets} />;
  }
  renderInApp(<Preview />);
  return form;
}

const inCard = (key, testID) => within(screen.getByTestId(`point-${key}`)).queryByTestId(testID);
async function press(key, testID) {
  fireEvent.press(inCard(key, testID));
  await act(() => jest.advanceTimersByTimeAsync(20));
}
const seal = (id) => samplePoint(id, { type: 'scan', pattern: 'AA-999' });

test('a half-typed seal is judged when its field is left, and a mismatch is told', () => {
  show([seal('top')]);
  fireEvent.changeText(inCard('top', 'answer-input'), 'kt-2');
  expect(inCard('top', 'nok-comment')).toBeNull();
  fireEvent(inCard('top', 'answer-input'), 'blur');
  expect(inCard('top', 'answer-feedback')).toHaveTextContent(/NOK · Does not fit the pattern · .*AB-123/);
  fireEvent.changeText(inCard('top', 'answer-input'), 'kt-204');
  expect(screen.getByTestId('progress')).toHaveTextContent('1 of 1');
});

test('a seal scanned twice is NOK, until the earlier one is corrected', async () => {
  const form = show([seal('top'), seal('valve')], [sampleAnswer('top', 'KT-204')]);
  await press('valve', 'answer-scan');
  await act(async () => screen.getByTestId('scanner').props.onBarcodeScanned({ data: 'KT-204' }));
  expect(screen.queryByTestId('scanner')).toBeNull();
  expect(inCard('valve', 'answer-feedback')).toHaveTextContent(/NOK · Used twice: also on top/);

  fireEvent.changeText(inCard('valve', 'nok-comment'), 'Same number');
  fireEvent.changeText(inCard('top', 'answer-input'), 'KT-205');
  expect(inCard('valve', 'answer-feedback')).toHaveTextContent(/^OK/);
  expect(form.get('valve')).toMatchObject({ value: 'KT-204', comment: '' });
});

test('a required photo is asked for on an OK, and stays when a NOK turns OK', async () => {
  const photoIds = [sampleId(1)];
  const points = ['front', 'rear'].map((id) => samplePoint(id, { photoRequired: true }));
  const form = show(points, [sampleAnswer('rear', 'nok', { comment: 'Faded', photoIds })]);
  await press('front', 'answer-ok');
  expect(inCard('front', 'take-photo')).toBeOnTheScreen();
  await press('rear', 'answer-ok');
  expect(form.get('rear')).toMatchObject({ value: 'ok', comment: '', photoIds });
  expect(screen.getByTestId('progress')).toHaveTextContent('1 of 2');
});

test('an instruction has no button and counts in no counter', async () => {
  show([samplePoint('earth', { type: 'instruction' }), samplePoint('rear', { type: 'photo' })]);
  expect(within(screen.getByTestId('point-earth')).queryByRole('button')).toBeNull();
  expect(screen.getByTestId('progress')).toHaveTextContent('0 of 1');
  await press('rear', 'answer-na');
  expect(screen.getByTestId('section-main')).toHaveTextContent('Main1/1');
});

test('an instruction shows the first picture of its sheet', async () => {
  const mediaNotes = { 'clamp.jpg': { example: null, caption: { en: 'Clamp on bare metal' } } };
  const sheet = { id: sampleId(2), mediaPaths: ['manual.pdf', 'clamp.jpg', 'cable.jpg'], mediaNotes };
  show([samplePoint('earth', { type: 'instruction', sheetId: sheet.id })], [], { sheets: [sheet] });
  await act(() => jest.advanceTimersByTimeAsync(20));
  expect(inCard('earth', 'sheet-figure-plain')).toHaveTextContent(/Clamp on bare metal/);
});

test('a calculated NOK that Step 1 turns OK has its comment set aside, and back if it is NOK again', () => {
  const points = [samplePoint('axles', { type: 'calculated', formula: '${vehicle.axles}', max: 2 })];
  const reopen = (answers, axles) => {
    const form = show(points, answers, { facts: sampleFacts({ vehicle: { axles } }) });
    return { form, close: () => (screen.unmount(), form.all()) };
  };
  const first = reopen([], 3);
  fireEvent.changeText(inCard('axles', 'nok-comment'), 'Too many');

  const corrected = reopen(first.close(), 2).close();
  expect(corrected).toMatchObject([{ comment: '', setAside: { comment: 'Too many' } }]);
  expect(reopen(corrected, 3).form.get('axles').comment).toBe('Too many');
});
