import { sheetContentSchema } from '@loadgate/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderInApp } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { SheetButton } from './SheetButton';
import { SheetPanel } from './SheetPanel';
import { SheetView } from './SheetView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@gorhom/bottom-sheet', () => ({ ...require('@gorhom/bottom-sheet/mock'), __esModule: true }));

function Point({ sheetId, onAnswer = jest.fn() }: { sheetId: string; onAnswer?: () => void }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SheetButton sheetId={sheetId} onPress={() => setOpen(true)} />
      <SheetPanel
        sheetId={open ? sheetId : null}
        onClose={() => setOpen(false)}
        answer={{ value: null, onAnswer }}
      />
    </>
  );
}

const press = (testID: string) => act(async () => void fireEvent.press(screen.getByTestId(testID)));

test('a blank French text falls back, one tap shows the driver another language, and NOK answers the point', async () => {
  const { api, tablet } = await startTestDevice();
  const { id } = await api.sheets.create({
    body: {
      title: { en: 'Tyres', fr: ' ', ar: 'الإطارات' },
      body: { en: 'Look', fr: '<b>Regardez</b>' },
      refuseWhen: [{ en: 'Cords show' }],
    },
  });
  await tablet.device.master.refresh();
  const onAnswer = jest.fn();
  renderInApp(<Point sheetId={id} onAnswer={onAnswer} />, 'fr');

  await press('sheet-button');
  for (const text of ['Tyres', '<b>Regardez</b>', 'Refuser si', 'Cords show'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  await press('sheet-language-ar');
  for (const text of ['الإطارات', 'ارفض في الحالات التالية', 'Fiche explicative'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await press('sheet-answer-nok');
  expect(onAnswer).toHaveBeenCalledWith('nok');
  expect(screen.queryByTestId('sheet-panel')).toBeNull();
});

test('a sheet that changed since it was last opened is marked until it is opened again', async () => {
  const { api, tablet } = await startTestDevice();
  const { id } = await api.sheets.create({ body: { title: { en: 'Tyres' } } });
  await tablet.device.master.refresh();
  renderInApp(<Point sheetId={id} />);
  await press('sheet-button');
  await press('sheet-panel-close');
  expect(screen.queryByTestId('sheet-changed-dot')).toBeNull();

  await api.sheets.update({ params: { id }, body: { body: { en: 'New limit' } } });
  await act(() => tablet.device.master.refresh());
  expect(screen.getByTestId('sheet-changed-dot')).toBeOnTheScreen();
  await press('sheet-button');
  expect(screen.getByText('Changed since you last opened it')).toBeOnTheScreen();
  await press('sheet-panel-close');
  expect(screen.queryByTestId('sheet-changed-dot')).toBeNull();
});

test('an image that has not been downloaded says so, and the text still shows', async () => {
  const { tablet } = await startTestDevice();
  const sheet = sheetContentSchema.parse({
    title: { en: 'Tyres' },
    body: { en: 'Look closely' },
    mediaPaths: ['library/tyre.jpg'],
  });
  tablet.setOnline(false);
  renderInApp(<SheetView sheet={sheet} />);
  expect(await screen.findByLabelText('Tyres. Not on this device yet')).toBeOnTheScreen();
  expect(screen.getByText('Look closely')).toBeOnTheScreen();
});
