import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Gives a drawing surface a size, then drags a finger through points on it. */
export async function drawOn(
  testID: string,
  layout: { width: number; height: number },
  ...points: [number, number][]
) {
  const frame = await screen.findByTestId(`${testID}-frame`);
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout } }));
  const [first, ...rest] = points.map(([x, y]) => ({ x, y }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testID), [
      { ...first, state: State.BEGAN },
      ...[first, ...rest].map((point) => ({ ...point, state: State.ACTIVE })),
      { ...(rest.at(-1) ?? first), state: State.END },
    ]),
  );
}
