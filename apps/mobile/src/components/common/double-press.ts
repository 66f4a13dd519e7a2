import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
/** How far a gloved finger may drift between the two taps, in points. */
const DOUBLE_TAP_DISTANCE = 32;

type Touch = GestureResponderEvent['nativeEvent'];

// One for the whole app, since the second tap may land on another control that has taken the first one's place.
let firstTap: Pick<Touch, 'timestamp' | 'pageX' | 'pageY'> | undefined;

/** Notes a press, and says whether it is the second half of a double click or tap. A key press never is. */
export function isSecondPress(event: GestureResponderEvent | undefined): boolean {
  const press: (Touch & { detail?: number }) | undefined = event?.nativeEvent;
  // A browser counts clicks itself, at the speed that the user has set.
  if (press?.detail !== undefined) return press.detail > 1;
  if (press?.pageX === undefined) return false;

  const { timestamp, pageX, pageY } = press;
  const second =
    !!firstTap &&
    Math.abs(timestamp - firstTap.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP_DISTANCE;
  if (!second) firstTap = { timestamp, pageX, pageY };
  return second;
}
