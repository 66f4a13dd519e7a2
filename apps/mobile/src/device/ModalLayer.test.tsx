import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text, View } from 'react-native';
import { ModalLayer } from './ModalLayer';

jest.unmock('./modal-turns');

const layer = (name) => (
  <View>
    <ModalLayer key={name} label={name} onClose={jest.fn()}>
      <Text>{name}</Text>
    </ModalLayer>
  </View>
);

test('a modal opens at once, but on iOS one that replaces another waits for it to leave', () => {
  jest.useFakeTimers();
  render(layer('camera'));
  expect(screen.getByText('camera')).toBeOnTheScreen();

  screen.rerender(layer('annotator'));
  expect(screen.queryAllByText(/camera|annotator/)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('annotator')).toBeOnTheScreen();
});
