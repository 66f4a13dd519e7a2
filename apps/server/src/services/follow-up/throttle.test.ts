import { expect, onTestFinished, test, vi } from 'vitest';
import { throttleByKey } from './throttle';

test('a burst is sent once at its start and once each interval, its end included, and delays no other key', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const throttle = throttleByKey(1000);
  const sent = [];
  const call = (key) => throttle.run(key, () => sent.push([key, Date.now()]));
  for (let count = 0; count < 150; count++) {
    call('busy');
    vi.advanceTimersByTime(10);
  }
  call('quiet');
  vi.runAllTimers();
  expect(sent).toEqual([
    ['busy', 0],
    ['busy', 1000],
    ['quiet', 1500],
    ['busy', 2000],
  ]);
});
