import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { expect } from '@playwright/test';
import type { Engine } from './engine';

// The first photo loads 8 MB of WebAssembly, on a machine that is running other tests.
const patiently = expect.configure({ timeout: 45_000 });

/** `a b` is the test id `b` inside `a`. A part in brackets is CSS already. */
const selectorOf = (target: string) =>
  target.replace(/(^| )([a-z][\w-]*)/g, (_, space, testId) => `${space}[data-testid="${testId}"]`);

/** Runs in the page. Where the element is, once it is enabled, at rest and under nothing else. */
async function boxWhenReady(selector: string) {
  const element = [...document.querySelectorAll(selector)].find((one) => one.getClientRects().length > 0);
  if (!element) return 'absent';
  if (element.closest('[aria-disabled=true]')) return 'disabled';
  element.scrollIntoView({ block: 'nearest' });
  const before = JSON.stringify(element.getBoundingClientRect());
  // A list takes no tap for a tenth of a second after it has scrolled.
  await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150));
  const box = element.getBoundingClientRect();
  if (JSON.stringify(box) !== before) return 'moving';
  const { x, y, width, height } = box;
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    ? { x, y, width, height }
    : 'covered';
}

/** Runs in the page. Screens lower in the stack stay there, hidden. */
const shownTexts = (selector: string) =>
  [...document.querySelectorAll(selector)]
    .filter((one) => one.getClientRects().length > 0)
    .map((one) => one.textContent);

/** Runs in the page. */
const countShownImages = () =>
  [...document.images].filter((one) => one.naturalWidth > 0 && one.getClientRects().length > 0).length;

/** Runs in the page. */
function collectFaults() {
  const note = (fault: unknown) => (sessionStorage.faults = `${sessionStorage.faults ?? ''}${fault}\n`);
  addEventListener('error', ({ message }) => note(message));
  addEventListener('unhandledrejection', ({ reason }) => note(reason));
  addEventListener('securitypolicyviolation', ({ violatedDirective }) => note(violatedDirective));
  console.error = note;
}

export type User = ReturnType<typeof userOf>;

/** Someone at the browser, who waits for each thing to be ready, as Playwright's locators do. */
export function userOf(engine: Engine) {
  const texts = (target: string) => engine.evaluate(shownTexts, selectorOf(target));

  /** Through points given as fractions of the element's width and height. */
  async function drag(target: string, ...points: [number, number][]) {
    let box;
    await patiently
      .poll(async () => (box = await engine.evaluate(boxWhenReady, selectorOf(target))), target)
      .toMatchObject({ x: expect.any(Number) });
    await engine.press(
      points.map(([x, y]) => ({
        x: Math.round(box.x + x * box.width),
        y: Math.round(box.y + y * box.height),
      })),
    );
  }
  const tap = (target: string) => drag(target, [0.5, 0.5]);

  return {
    drag,
    tap,
    async open(url: string) {
      await engine.goto(url);
      await engine.evaluate(collectFaults);
    },
    async type(target: string, text: string) {
      await tap(target);
      await engine.type(text);
    },
    sees: (target: string, text = '') =>
      patiently.poll(() => texts(target), target).toContainEqual(expect.stringContaining(text)),
    seesNo: (target: string) => patiently.poll(() => texts(target), target).toEqual([]),
    seesImages: (count: number) => patiently.poll(() => engine.evaluate(countShownImages)).toBe(count),
    waitsFor: (check: () => unknown) => patiently.poll(() => engine.evaluate(check)).toBe(true),
    faults: () => engine.evaluate(() => sessionStorage.faults ?? ''),
    async screenshot(path: string) {
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, await engine.screenshot());
    },
  };
}
