import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BLANK_SHEET } from '../../components/sheets/editor/sheet-form';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { SheetLibraryScreen } from '../shared/SheetLibraryScreen';
import { SheetEditorScreen } from './SheetEditorScreen';

jest.mock('../../device/PdfDocument', () => ({}));
jest.mock('../../components/media/annotation/load-editor', () => ({}));

const SCREENS = { SheetEditor: SheetEditorScreen, SheetLibrary: () => null };
const FIRST_TAB_ID = '5c0f7a52-3d0e-4a53-9a35-0d5b6f1f7c11';

async function setUp() {
  const { tablet, user } = await startTestDevice({ role: 'manager' });
  const { sheets } = tablet.device.api();
  async function titles() {
    const { master } = tablet.device;
    await master.refresh();
    return master.store.getState().sheets.all.map(({ title }) => title.en);
  }
  return { tablet, user, sheets, titles };
}

const press = async (testID: string) => fireEvent.press(await screen.findByTestId(testID));
const typeTitle = async (title: string) =>
  fireEvent.changeText(await screen.findByTestId('field-title-en'), title);

test('a sheet begun in another tab, as 0.2.0 keeps it too, is discarded here and a new one saved: there are two', async () => {
  const { tablet, user, sheets, titles } = await setUp();
  const values = { ...BLANK_SHEET, title: { en: 'First' } };
  await tablet.device.records.set(`sheet-edits/${user.id}/new`, JSON.stringify({ id: FIRST_TAB_ID, values }));
  renderScreens(SCREENS, {});
  expect(await screen.findByTestId('field-title-en')).toHaveDisplayValue('First');
  await press('sheet-discard');
  await press('confirm-accept');
  await waitFor(() => expect(screen.queryByTestId('sheet-restored')).toBeNull());
  await typeTitle('Second');
  await press('sheet-save');
  await waitFor(async () => expect(await titles()).toContain('Second'));

  await sheets.create({ body: { id: FIRST_TAB_ID, title: values.title } });
  expect(await titles()).toEqual(expect.arrayContaining(['First', 'Second']));
});

test('a clash shows both titles, and the work can be saved as a new sheet after a colleague deletes it', async () => {
  const { sheets, titles } = await setUp();
  const { id } = await sheets.create({ body: { title: { en: 'Horn' } } });
  renderScreens(SCREENS, { id });
  await typeTitle('My horn');
  await sheets.update({ params: { id }, body: { title: { en: 'Their horn' } } });
  await press('sheet-save');
  expect(await screen.findByTestId('clash')).toHaveTextContent(/My horn.*Their horn/);

  await sheets.remove({ params: { id } });
  await press('keep-mine');
  await press('settle-clashes');
  expect(await screen.findByTestId('gone-notice')).toHaveTextContent(/deleted/);
  await press('keep-work');
  await waitFor(async () => expect(await titles()).toContain('My horn'));
});

test('the library links to unsent edits of a sheet that a colleague deleted', async () => {
  const { tablet, user, sheets } = await setUp();
  const base = await sheets.create({ body: { title: { en: 'Horn' } } });
  const edits = { id: base.id, base, values: { ...BLANK_SHEET, title: { en: 'My horn' } } };
  await tablet.device.records.set(`sheet-edits/${user.id}/${base.id}`, JSON.stringify(edits));
  await sheets.remove({ params: { id: base.id } });
  renderScreens({ SheetLibrary: SheetLibraryScreen, SheetEditor: SheetEditorScreen });
  await press('open-unlisted-edits');
  expect(await screen.findByTestId('field-title-en')).toHaveDisplayValue('My horn');
});
