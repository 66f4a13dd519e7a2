import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { renderInApp } from '../../testing/render-screen';
import { PositionMap } from './PositionMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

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
    const maps = screen.queryAllByTestId('map', { includeHiddenElements: true });
    expect(maps).toHaveLength(Platform.OS === 'ios' || hasKey ? 1 : 0);
    expect(screen.getByTestId('position')).toHaveTextContent(/49\.50000, 0\.10000.*1\.1 km from Quay/);
  },
);
