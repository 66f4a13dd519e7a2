import { expect, onTestFinished, test, vi } from 'vitest';
import { colouredImage, inspectImage } from '../testing/sample-files';
import { createTypesetter } from './typesetter';
import { TypesetterDied } from './typesetter-process';

const AMPLE = { megabytes: 1000, secondsATask: 90 };
const photo = await colouredImage('blue', 3000, 3000).jpeg({ progressive: true }).toBuffer();

function shrinkWithin(allowances) {
  const log = { warn: vi.fn() };
  const typesetter = createTypesetter(log, allowances);
  onTestFinished(() => typesetter.close());
  return { log, shrinking: typesetter.run({ name: 'shrink', args: [[{ bytes: photo, pixels: 30 }]] }, 0) };
}

test('a task that runs out of time is done again in a process of its own', async () => {
  const { log, shrinking } = shrinkWithin({ small: { ...AMPLE, secondsATask: 0 }, large: AMPLE });
  expect((await inspectImage((await shrinking)[0])).size).toEqual([30, 30]);
  expect(log.warn).toHaveBeenCalledOnce();
});

test('a task that always runs out of time is given up at the third try', async () => {
  const none = { ...AMPLE, secondsATask: 0 };
  const { log, shrinking } = shrinkWithin({ small: none, large: none });
  await expect(shrinking).rejects.toThrow(TypesetterDied);
  expect(log.warn).toHaveBeenCalledTimes(2);
});
