import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { press, type } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { OwnFieldsScreen } from './OwnFieldsScreen';
import { RecordFormScreen } from './RecordFormScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('../../components/master-data/form/ScanInput', () => ({}));

test('a manager adds a choice, which needs its choices', async () => {
  const { api, tablet } = await startTestDevice({ role: 'manager' });
  renderScreens({ OwnFields: OwnFieldsScreen });
  await screen.findByText('No fields of your own yet');
  await press('add-own-field');
  await type('field-label-en', 'Approval type');
  await press('field-type-choice');
  await press('save-own-field');
  expect(await screen.findByText('Add at least one choice.')).toBeOnTheScreen();

  await press('add-choice');
  await type('field-choices-0-label-en', 'FL');
  await press('save-own-field');
  expect(await screen.findByText('Choice · FL')).toBeOnTheScreen();
  expect((await api.ownFields.list()).items).toMatchObject([
    { key: 'approvalType', choices: [{ value: 'FL' }] },
  ]);
  await act(tablet.settle);
});

test("a record's form refuses an unreadable value, and clears an emptied one", async () => {
  const { api, tablet } = await startTestDevice({ role: 'manager' });
  await api.ownFields.create({ body: { kind: 'products', label: 'Flash', type: 'number' } });
  await api.ownFields.create({ body: { kind: 'products', label: 'Grade', type: 'text' } });
  const { id } = await api.products.create({ body: { name: 'Kerosene', fields: { grade: 'A1' } } });
  await tablet.device.master.refresh();
  const sent = jest.spyOn(tablet.device.api().products, 'update');
  renderScreens({ Home: () => <Text>Home</Text>, RecordForm: RecordFormScreen });
  await act(async () => navigationRef.navigate('RecordForm', { kind: 'products', id }));

  expect(await screen.findByTestId('field-fields.grade')).toHaveDisplayValue('A1');
  await type('field-fields.grade', '');
  await type('field-fields.flash', '3-8');
  await press('save-record');
  expect(await screen.findByText('Enter a number, such as 1.6')).toBeOnTheScreen();
  expect(sent).not.toHaveBeenCalled();

  await type('field-fields.flash', '38');
  await press('save-record');
  await screen.findByText('Saved: Kerosene');
  expect(sent.mock.calls[0][0].body).toEqual({ revision: 1, fields: { flash: 38, grade: null } });
  await act(tablet.settle);
});
