import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { afterPaint } from '../hooks/after-paint';

export const press = (testID) => act(async () => void fireEvent.press(screen.getByTestId(testID)));
export const type = (testID, text) => act(async () => fireEvent.changeText(screen.getByTestId(testID), text));

/** Chooses a record in one of Step 1's fields. */
export async function pick(field, record, query = '') {
  await press(`field-${field}`);
  if (query) await type('option-search', query);
  await press(`option-${record.id}`);
}

/** Answers a point on Step 2. */
export async function answer(key, verdict) {
  fireEvent.press(within(screen.getByTestId(`point-${key}`)).getByTestId(`answer-${verdict}`));
  await act(() => new Promise(afterPaint));
}
