import { NetworkError } from '@loadgate/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { RecordFormScreen } from './RecordFormScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('../../components/master-data/form/ScanInput', () => ({}));

function List({ navigation }) {
  useEffect(() => navigation.navigate('RecordForm', { kind: 'depots' }), [navigation]);
  return <Text>Depots</Text>;
}

test('a failed save keeps the typing, and is sent again under the same id', async () => {
  const { tablet } = await startTestDevice({ role: 'manager' });
  const { depots } = tablet.device.api();
  const { create } = depots;
  const sent = jest.spyOn(depots, 'create').mockRejectedValueOnce(new NetworkError());
  renderScreens({ List, RecordForm: RecordFormScreen });

  fireEvent.changeText(await screen.findByTestId('field-name'), 'South quay');
  fireEvent.changeText(screen.getByTestId('field-lat'), '-33,9');
  fireEvent.press(screen.getByTestId('save-record'));
  expect(await screen.findByText('Give both latitude and longitude, or neither')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByTestId('field-lng'), '18.431');
  fireEvent.press(screen.getByTestId('save-record'));
  expect(await screen.findByText(/server can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByTestId('field-lat')).toHaveDisplayValue('-33,9');

  sent.mockImplementation(create);
  fireEvent.press(screen.getByTestId('save-record'));
  expect(await screen.findByText('Saved: South quay')).toBeOnTheScreen();
  const [[first], [second]] = sent.mock.calls;
  expect(second.body).toEqual({ ...first.body, name: 'South quay', lat: -33.9, lng: 18.431 });
  await act(tablet.settle);
});
