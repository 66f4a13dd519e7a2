import { sampleAnswer, sampleFacts, samplePoint } from '@loadgate/shared/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { useChecklist } from './checklist/useChecklist';
import { ControlPoints } from './ControlPoints';
import { useScratchMedia } from './useScratchMedia';

jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../media/annotation/load-editor', () => ({}));

beforeAll(() => startTestDevice());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function show(points, { repeat = undefined, facts = sampleFacts(), answers = [] } = {}) {
  const template = { sections: [{ id: 'main', title: { en: 'Main' }, points, repeat }] };
  let form;
  function Preview() {
    const checklist = useChecklist({ template, facts, evaluatedOn: '2027-01-06', defaultAnswers: answers });
    form = checklist.form;
    return <ControlPoints checklist={checklist} media={useScratchMedia()} />;
  }
  renderInApp(<Preview />);
  return form;
}

const card = (key) => within(screen.getByTestId(`point-${key}`));
const nextFrame = () => act(() => jest.advanceTimersByTime(20));
function press(key, testID) {
  fireEvent.press(card(key).getByTestId(testID));
  nextFrame();
}
const type = (key, text, testID = 'answer-input') =>
  fireEvent.changeText(card(key).getByTestId(testID), text);
const progress = () => screen.getByTestId('progress');

test('a critical NOK refuses at once, leaves with its point, and returns with its comment', () => {
  const condition = { match: 'all', rules: [{ kind: 'verdict', pointId: 'crane.fitted', verdicts: ['ok'] }] };
  show([samplePoint('crane.fitted'), samplePoint('locked', { critical: true, naAllowed: false, condition })]);
  expect(screen.queryByTestId('point-locked')).toBeNull();

  press('crane.fitted', 'answer-ok');
  expect(card('locked').queryByTestId('answer-na')).toBeNull();
  press('locked', 'answer-nok');
  type('locked', 'Pin missing', 'nok-comment');
  expect(screen.getByTestId('running-result')).toHaveTextContent(/Do not load · locked/);

  press('crane.fitted', 'answer-na');
  expect(screen.queryByTestId('running-result')).toBeNull();
  press('crane.fitted', 'answer-ok');
  expect(card('locked').getByTestId('nok-comment')).toHaveDisplayValue('Pin missing');
  expect(card('locked').getByText('A critical NOK needs a photo')).toBeOnTheScreen();
});

test('a tap is shown and saved at once, and counted in the next frame', () => {
  const form = show([samplePoint('a'), samplePoint('b', { critical: true })]);
  fireEvent.press(card('a').getByTestId('answer-ok'));
  fireEvent.press(card('b').getByTestId('answer-nok'));
  expect(card('a').getByTestId('answer-ok')).toBeChecked();
  expect(form.all()).toMatchObject([{ value: 'ok' }, { value: 'nok' }]);
  nextFrame();
  expect(progress()).toHaveTextContent('1 of 2');
  expect(screen.getByTestId('running-result')).toHaveTextContent(/Do not load/);
});

test('a number back in range sets its defect comment aside, which retyping or "Keep them" brings back', () => {
  const form = show([samplePoint('tread', { type: 'number', min: 1.6 })]);
  type('tread', '1');
  type('tread', 'Worn', 'nok-comment');
  for (const typed of ['', '12', '1.2']) type('tread', typed);
  expect(card('tread').getByTestId('nok-comment')).toHaveDisplayValue('Worn');

  type('tread', '8');
  expect(form.all()).toMatchObject([{ comment: '' }]);
  press('tread', 'keep-set-aside');
  type('tread', 'Tyre changed', 'nok-comment');
  for (const typed of ['', '1', '12']) type('tread', typed);
  expect(form.all()).toMatchObject([{ comment: 'Tyre changed' }]);
});

test('a blocked truck is refused before any answer', () => {
  show([samplePoint('lights')], { facts: sampleFacts({ vehicle: { blockedReason: 'Recall' } }) });
  expect(screen.getByTestId('running-result')).toHaveTextContent(/Do not load · Blocked by a manager/);
});

test('a number is judged as it is typed, and stays as typed', () => {
  show([samplePoint('tread', { type: 'number', min: 1.6, unit: 'mm' })]);
  for (const [typed, feedback] of [
    ['1,6', 'OK · 1.6 mm · At least 1.6 mm'],
    ['0', 'NOK · 0 mm · At least 1.6 mm'],
    ['1,2,3', 'At least 1.6 mm'],
    ['', 'At least 1.6 mm'],
  ]) {
    type('tread', typed);
    expect(card('tread').getByTestId('answer-feedback')).toHaveTextContent(feedback);
    expect(card('tread').getByTestId('answer-input')).toHaveDisplayValue(typed);
  }
});

test('a number that reads two ways is no answer until the one that is meant is tapped', () => {
  const form = show([samplePoint('mass', { type: 'number', max: 44_000, unit: 'kg', critical: true })]);
  type('mass', '44,500');
  expect(progress()).toHaveTextContent('0 of 1');
  expect(card('mass').getByTestId('answer-input-error')).toHaveTextContent(/reads two ways/);
  expect(card('mass').getByTestId('answer-feedback')).toHaveTextContent('At most 44,000 kg');

  press('mass', 'reading-44500');
  expect(card('mass').getByTestId('answer-feedback')).toHaveTextContent(
    'NOK · 44,500 kg · At most 44,000 kg',
  );
  expect(screen.getByTestId('running-result')).toHaveTextContent(/Do not load/);
  expect(form.all()).toMatchObject([{ value: 44_500 }]);

  type('mass', '١٫٢٣٤');
  press('mass', 'reading-1.2340');
  expect(card('mass').getByTestId('answer-feedback')).toHaveTextContent(/^OK · 1.234 kg/);
  expect(form.all()).toMatchObject([{ value: 1.234 }]);
});

test('a reopened draft keeps its numbers, and asks about a text that reads two ways', () => {
  show(
    ['density', 'tread', 'mass'].map((id) => samplePoint(id, { type: 'number' })),
    {
      answers: [sampleAnswer('density', 1.234), sampleAnswer('tread', '1,6'), sampleAnswer('mass', '44,500')],
    },
  );
  expect(card('density').getByTestId('answer-feedback')).toHaveTextContent('OK · 1.234');
  expect(card('density').queryByTestId('answer-input-error')).toBeNull();
  expect(card('tread').getByTestId('answer-feedback')).toHaveTextContent('OK · 1.6');
  expect(card('mass').getByTestId('reading-44.5')).toBeOnTheScreen();
  expect(progress()).toHaveTextContent('2 of 3');
});

test('a text that begins with "na" can be typed, and NA asks before replacing it', async () => {
  const form = show([samplePoint('load', { type: 'text' })]);
  type('load', 'na');
  expect(card('load').getByTestId('answer-input')).toHaveDisplayValue('na');
  type('load', 'naphtha');
  press('load', 'answer-na');
  await act(async () => fireEvent.press(screen.getByTestId('confirm-cancel')));
  expect(form.all()).toMatchObject([{ value: 'naphtha' }]);
});

test('a failing option among several makes a NOK, whose ready-made comments leave typed text alone', () => {
  const options = ['Dry', { id: 'residue', label: { en: 'Residue' }, nok: true }];
  const form = show([
    samplePoint('state', {
      type: 'choice',
      multiple: true,
      options,
      nokComments: [{ en: 'Sludge' }, { en: 'Water' }],
    }),
  ]);
  press('state', 'answer-option-Dry');
  expect(progress()).toHaveTextContent('1 of 1');
  press('state', 'answer-option-residue');
  expect(progress()).toHaveTextContent('0 of 1');

  type('state', 'At the valve', 'nok-comment');
  for (const chip of [0, 1, 0]) press('state', `ready-comment-${chip}`);
  expect(form.all()).toMatchObject([{ value: ['Dry', 'residue'], comment: 'At the valve\nWater' }]);
});

test('a month is valid to its end', () => {
  const month = { type: 'date', monthOnly: true, dateRule: { kind: 'notExpired' } };
  show([samplePoint('test', month)], { answers: [sampleAnswer('test', '2026-12')] });
  expect(card('test').getByTestId('answer-feedback')).toHaveTextContent(/^NOK/);
  press('test', 'answer-input');
  fireEvent.press(screen.getByTestId('year-next'));
  fireEvent.press(screen.getByText(/^Jan/));
  expect(card('test').getByTestId('answer-feedback')).toHaveTextContent(/^OK/);
});

test('removing a repeat moves the later answers up', async () => {
  const form = show([samplePoint('serial', { type: 'text' })], {
    repeat: { kind: 'manual', itemLabel: { en: 'Extinguisher' } },
  });
  expect(screen.queryByTestId('remove-repeat')).toBeNull();
  type('serial|1', 'A1');
  fireEvent.press(screen.getByText('Add Extinguisher 2'));
  type('serial|2', 'B2');
  fireEvent.press(screen.getByLabelText('Remove Extinguisher 1'));
  await act(async () => fireEvent.press(screen.getByTestId('confirm-accept')));

  expect(card('serial|1').getByTestId('answer-input')).toHaveDisplayValue('B2');
  expect(screen.queryByTestId('point-serial|2')).toBeNull();
  expect(form.all()).toMatchObject([{ instance: '1', value: 'B2' }]);
});

test('a filtered list keeps a card once it is answered', () => {
  show(
    ['a', 'b', 'c'].map((id) => samplePoint(id)),
    { answers: [sampleAnswer('a', 'ok')] },
  );
  fireEvent.press(screen.getByTestId('filter-missing'));
  expect(screen.queryByTestId('point-a')).toBeNull();
  press('b', 'answer-ok');
  expect(card('b').getByTestId('answer-ok')).toBeChecked();
  fireEvent.press(screen.getByTestId('filter-nok'));
  expect(screen.getByText('No point is NOK')).toBeOnTheScreen();
});

test('a long list draws few cards, and holds taps off only while it moves', () => {
  show(Array.from({ length: 943 }, (_, number) => samplePoint(`p${number}`)));
  expect(screen.getAllByTestId('answer-ok').length).toBeLessThan(30);
  press('p0', 'answer-ok');
  expect(screen.queryByTestId('tap-shield')).toBeNull();

  // Under jest the list is 900 high and each row 100, so this is the last card in view.
  press('p7', 'answer-ok');
  expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('replacing every answer redraws the cards and the progress', () => {
  const form = show([samplePoint('a'), samplePoint('tread', { type: 'number', min: 1.6 })]);
  press('a', 'answer-ok');
  type('tread', '4');
  act(() => form.replaceAll([]));
  expect(card('a').getByTestId('answer-ok')).not.toBeChecked();
  expect(card('tread').getByTestId('answer-input')).toHaveDisplayValue('');
  expect(progress()).toHaveTextContent('0 of 2');
});

test('a tap renders its own card and no other', () => {
  show([samplePoint('a'), samplePoint('b')]);
  const drawn = () => [screen.getByTestId('point-b').props, card('b').getByTestId('answer-ok').props];
  const before = drawn();
  press('a', 'answer-nok');
  type('a', 'Cracked', 'nok-comment');
  drawn().forEach((props, index) => expect(props).toBe(before[index]));
});

test('a calculation follows its input, shows its working, and sets its NOK comment aside once it passes', () => {
  const gross = {
    type: 'calculated',
    unit: 'kg',
    formula: '${litres} * 0.8 + 10000',
    maxFormula: '${vehicle.permittedMassKg}',
  };
  const form = show([samplePoint('litres', { type: 'number' }), samplePoint('gross', gross)]);
  expect(card('gross').getByTestId('working')).toHaveTextContent(/Waits for “litres”/);

  type('litres', '20001');
  expect(card('gross').getByTestId('working')).toHaveTextContent(/20,001 × 0.8 \+ 10,000 = 26,000.8 kg/);
  expect(card('gross').getByTestId('answer-feedback')).toHaveTextContent('NOK · At most 26,000 kg');
  type('gross', 'Too heavy', 'nok-comment');

  type('litres', '20000');
  expect(card('gross').getByTestId('calculated-value')).toHaveTextContent('26,000 kg');
  expect(form.get('gross')).toMatchObject({ comment: '', setAside: { comment: 'Too heavy' } });

  press('litres', 'answer-na');
  expect(card('gross').getByTestId('not-calculated')).toHaveTextContent(/“litres” is NA.*record the NOK/);
  expect(card('gross').getByTestId('nok-comment')).toHaveDisplayValue('Too heavy');
});

test('the date on record is confirmed with one tap, and another can be typed', () => {
  const form = show([samplePoint('licence', { type: 'date', documentTypeId: 'licence' })]);
  expect(card('licence').queryByTestId('answer-input')).toBeNull();
  press('licence', 'answer-on-record');
  expect(form.get('licence').value).toBe('2099-12-31');
  press('licence', 'other-date');
  expect(form.get('licence').value).toBeNull();
  expect(card('licence').getByTestId('answer-on-record')).not.toBeChecked();
});

test('an odometer shows its last reading, and a lower one is confirmed', () => {
  const lastReadings = [{ unit: 'vehicle', measure: 'km', value: 950, at: '2027-01-01T08:00:00.000Z' }];
  show([samplePoint('km', { type: 'number', unit: 'km', odometer: true })], {
    facts: sampleFacts({ lastReadings }),
  });
  expect(card('km').getByTestId('last-reading')).toHaveTextContent(/950 km/);
  type('km', '900');
  expect(card('km').getByTestId('answer-feedback')).toHaveTextContent(/Lower than the last reading/);
  press('km', 'confirm-reading');
  expect(card('km').getByTestId('last-reading')).toHaveTextContent(/remark/);
});
