// iOS drops, with no error, a modal that is presented while another is still leaving, and React Native does not
// order the two when one render swaps them. An unmounted modal reports nothing, so the next waits a moment.
const LEAVING_MS = 100;

let closedAt = -Infinity;

export function noteModalClosed(): void {
  closedAt = performance.now();
}

/** Returns a function that cancels it. */
export function whenModalMayOpen(open: () => void): () => void {
  if (performance.now() - closedAt >= LEAVING_MS) {
    open();
    return () => undefined;
  }
  const timer = setTimeout(open, LEAVING_MS);
  return () => clearTimeout(timer);
}
