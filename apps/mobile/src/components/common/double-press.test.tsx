import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInApp } from '../../testing/render-screen';
import { Button, DataList, IconButton, ListRow, Text, Touchable } from '.';

let now = 0;
const tap = (afterMs: number, pageY = 100) => ({
  nativeEvent: { timestamp: (now += afterMs), pageX: 50, pageY },
});
const click = (detail: number) => ({ nativeEvent: { detail } });

const LISTS = {
  buttons: (plates, take) =>
    plates.map((plate) => <Button key={plate} label={plate} onPress={() => take(plate)} />),
  rows: (plates, take) =>
    plates.map((plate) => <ListRow key={plate} title={plate} onPress={() => take(plate)} />),
  cards: (plates, take) => (
    <DataList items={plates} keyOf={String} renderCard={(plate) => <Text>{plate}</Text>} onPress={take} />
  ),
};

function Trucks({ list }) {
  const [plates, setPlates] = useState(['T-1', 'T-2', 'T-3']);
  return LISTS[list](plates, (taken) => setPlates(plates.filter((plate) => plate !== taken)));
}
const trucks = () => screen.queryAllByText(/^T-/);

describe.each(Object.keys(LISTS))('in a list of %s', (list) => {
  test.each([
    ['tap', () => [tap(5000), tap(200, 110), tap(600)]],
    ['click', () => [click(1), click(2), click(1)]],
  ])('a double %s spares the truck that slides under it, and the next press counts', (_, presses) => {
    renderInApp(<Trucks list={list} />);
    const left = presses().map((event) => {
      fireEvent.press(trucks()[0], event);
      return trucks().length;
    });
    expect(left).toEqual([2, 2, 1]);
  });
});

test('quick taps in different places all count', () => {
  renderInApp(<Trucks list="buttons" />);
  for (const event of [tap(5000), tap(80, 160), tap(80, 220)]) fireEvent.press(trucks()[0], event);
  expect(trucks()).toHaveLength(0);
});

test('answers, keypad keys and steppers take every quick tap', () => {
  const onPress = jest.fn();
  renderInApp(
    <>
      <Touchable testID="key" onPress={onPress} />
      <IconButton testID="undo" repeatable icon="undo" label="Undo" onPress={onPress} />
    </>,
  );
  for (const id of ['key', 'undo'])
    for (const event of [tap(5000), tap(80), click(2)]) fireEvent.press(screen.getByTestId(id), event);
  expect(onPress).toHaveBeenCalledTimes(6);
});
