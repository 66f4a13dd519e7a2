import type { Page } from '@playwright/test';

/** Counts every press from now on. Those on the signature pad's own screen count only `withSigning`, a stroke as one. */
export async function countTaps(page: Page, { withSigning = false } = {}) {
  const counter = await page.evaluateHandle((countsAll) => {
    const taps = { count: 0 };
    addEventListener(
      'pointerdown',
      ({ target }) => {
        if (countsAll || !(target as Element).closest('[data-testid="signature"]')) taps.count++;
      },
      true,
    );
    return taps;
  }, withSigning);
  return () => counter.evaluate(({ count }) => count);
}
