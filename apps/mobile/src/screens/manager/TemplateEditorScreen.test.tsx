import { changePoint } from '@loadgate/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { TemplateEditorScreen } from './TemplateEditorScreen';

jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/media/annotation/load-editor', () => ({}));

test('a point becomes a number with a limit, a mistyped limit is not kept, and the draft saves itself', async () => {
  const { fleet, tablet } = await startTestDevice({ role: 'manager' });
  const api = tablet.device.api();
  const params = { id: fleet.template.id };
  renderScreens({ TemplateEditor: TemplateEditorScreen }, { ...params, pointId: 'tyres' });

  const label = await screen.findByTestId('point-label-field');
  for (const text of ['T', 'Tr', 'Tread']) fireEvent.changeText(label, text);
  fireEvent.press(screen.getByTestId('undo'));
  expect(label).toHaveDisplayValue('Tyres');
  fireEvent.press(screen.getByTestId('redo'));

  fireEvent.press(screen.getByTestId('point-type-choice'));
  expect(screen.getAllByTestId('option-row')).toHaveLength(2);
  fireEvent.press(screen.getByTestId('undo'));
  expect(screen.queryByTestId('option-row')).toBeNull();

  fireEvent.press(screen.getByTestId('point-type-number'));
  fireEvent.changeText(screen.getByTestId('point-min-field'), '1,6');
  for (const text of ['1', '1,5', '1,500']) fireEvent.changeText(screen.getByTestId('point-max-field'), text);
  expect(screen.getByTestId('point-max-field-error')).toHaveTextContent(/reads two ways/);

  await waitFor(() => expect(screen.getByText('Draft of version 2 · Saved')).toBeTruthy(), {
    timeout: 10_000,
  });
  const [tread] = (await api.templates.get({ params })).sections[0].points;
  expect(tread).toMatchObject({
    label: { en: 'Tread' },
    type: 'number',
    min: 1.6,
    unreadable: { max: '1,500' },
  });
  expect([tread.max, tread.options]).toEqual([undefined, undefined]);

  fireEvent.press(screen.getByTestId('reading-1500'));
  expect(screen.getByTestId('point-max-field')).toHaveDisplayValue('1500');
  fireEvent.press(screen.getByTestId('undo'));
  expect(screen.getByTestId('point-max-field')).toHaveDisplayValue('1,500');
});

test('a clash with a colleague shows both labels, and the chosen one is saved', async () => {
  const { fleet, tablet } = await startTestDevice({ role: 'manager' });
  const { templates } = tablet.device.api();
  const params = { id: fleet.template.id };
  renderScreens({ TemplateEditor: TemplateEditorScreen }, { ...params, pointId: 'tyres' });
  const label = await screen.findByTestId('point-label-field');
  const { sections } = await templates.get({ params });
  await templates.update({
    params,
    body: { sections: changePoint(sections, 'tyres', { label: { en: 'Walls' } }) },
  });

  fireEvent.changeText(label, 'Tread');
  expect(await screen.findByTestId('clash', {}, { timeout: 10_000 })).toHaveTextContent(/Tread.*Walls/);
  fireEvent.press(screen.getByTestId('keep-mine'));
  fireEvent.press(screen.getByTestId('settle-clashes'));
  await screen.findByText('Draft of version 2 · Saved');
  expect((await templates.get({ params })).sections[0].points[0].label.en).toBe('Tread');
});

test('publishing asks whether a reworded point is the same check, and keeps the answer out of the next draft', async () => {
  const { fleet, tablet } = await startTestDevice({ role: 'manager' });
  const { templates } = tablet.device.api();
  const params = { id: fleet.template.id };
  const { checkIds } = await templates.get({ params });
  renderScreens({ TemplateEditor: TemplateEditorScreen }, { ...params, pointId: 'tyres' });
  fireEvent.changeText(await screen.findByTestId('point-label-field'), 'Rubber');
  fireEvent.press(screen.getByTestId('publish'));

  await screen.findByText(/Rubber.* the same check as .*Tyres/, {}, { timeout: 10_000 });
  expect(screen.getByTestId('check-question-tyres-other')).toBeChecked();
  fireEvent.press(screen.getByTestId('check-question-tyres-same'));
  await waitFor(() => expect(screen.getByTestId('confirm-publish')).toBeEnabled(), { timeout: 10_000 });
  fireEvent.press(screen.getByTestId('confirm-publish'));
  await waitFor(() => expect(screen.queryByTestId('publish-sheet')).toBeNull());

  expect(await templates.get({ params })).toMatchObject({ version: 2, published: true, checkIds });
  expect(screen.queryByTestId('point-same-as-field-clear')).toBeNull();
});

test('a scan shows what its pattern accepts and cannot be good for the day, and an instruction hides Critical and NA', async () => {
  const { fleet } = await startTestDevice({ role: 'manager' });
  renderScreens({ TemplateEditor: TemplateEditorScreen }, { id: fleet.template.id, pointId: 'tyres' });
  fireEvent.press(await screen.findByTestId('point-good-for-day-field'));
  fireEvent.press(screen.getByTestId('point-type-scan'));
  fireEvent.changeText(screen.getByTestId('point-pattern-field'), 'SL-9999');
  expect(screen.getByTestId('pattern-example')).toHaveTextContent(/SL-1234/);
  await screen.findAllByText(/cannot be good for the day/, {}, { timeout: 10_000 });
  fireEvent.press(screen.getByTestId('point-good-for-day-field'));
  expect(screen.queryByTestId('point-good-for-day-field')).toBeNull();

  fireEvent.press(screen.getByTestId('point-type-instruction'));
  for (const field of ['critical', 'na-allowed', 'good-for-day'])
    expect(screen.queryByTestId(`point-${field}-field`)).toBeNull();
  await screen.findByText('Draft of version 2 · Saved', {}, { timeout: 10_000 });
});

test('a limit is calculated from menus, or typed where they cannot express it, and the number comes back', async () => {
  const { fleet, tablet } = await startTestDevice({ role: 'manager' });
  const params = { id: fleet.template.id };
  renderScreens({ TemplateEditor: TemplateEditorScreen }, { ...params, pointId: 'tyres' });

  fireEvent.press(await screen.findByTestId('point-type-number'));
  fireEvent.changeText(screen.getByTestId('point-max-field'), '40');
  fireEvent.press(screen.getByTestId('max-kind-calculated'));
  fireEvent.press(await screen.findByText('Vehicle’s permitted mass'));
  fireEvent.press(screen.getByTestId('formula-*'));
  fireEvent.press(await screen.findByTestId('option-constant'));
  fireEvent.changeText(screen.getByTestId('constant-field'), '0,97');
  fireEvent.press(screen.getByTestId('constant-done'));
  expect(screen.getByTestId('formula-words')).toHaveTextContent('Vehicle’s permitted mass times 0.97');

  await waitFor(() => expect(screen.getByText('Draft of version 2 · Saved')).toBeTruthy(), {
    timeout: 10_000,
  });
  const [point] = (await tablet.device.api().templates.get({ params })).sections[0].points;
  expect([point.max, point.maxFormula]).toEqual([undefined, '${vehicle.permittedMassKg} * 0.97']);

  fireEvent.press(screen.getByTestId('formula-mode'));
  fireEvent.changeText(screen.getByTestId('formula-text'), 'abs(${vehicle.axles})');
  expect(screen.getByTestId('formula-words')).toHaveTextContent(
    'Absolute value of vehicle’s number of axles',
  );
  expect(screen.queryByTestId('formula-mode')).toBeNull();

  fireEvent.press(screen.getByTestId('max-kind-constant'));
  expect(screen.getByTestId('point-max-field')).toHaveDisplayValue('40');
  await screen.findByText('Draft of version 2 · Saved', {}, { timeout: 10_000 });
});
