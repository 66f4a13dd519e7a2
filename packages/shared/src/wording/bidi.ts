const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
// From one Latin letter or digit to the last before any right-to-left letter or line break.
const LATIN_RUN =
  /(?:(?<!\S)[+-])?[0-9A-Za-zÀ-ɏ](?:[^\n\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc()·]*[0-9A-Za-zÀ-ɏ])?/g;

/** Keeps a plate, number or coordinate in its own order inside right-to-left text. */
export const isolateLeftToRight = (text: string) => `\u2066${text}\u2069`;

/** Lets a text read in its own direction on a page of either, with its plates, numbers and dates unreversed. */
export function inOwnDirection(text: string, pageIsRightToLeft: boolean): string {
  return text.replace(/.+/g, (line) => {
    if (RIGHT_TO_LEFT.test(line)) return `\u2067${line.replace(LATIN_RUN, isolateLeftToRight)}\u2069`;
    return pageIsRightToLeft ? isolateLeftToRight(line) : line;
  });
}
