/** Runs `work` once the coming frame is on screen, so that it never holds up what a tap shows. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
