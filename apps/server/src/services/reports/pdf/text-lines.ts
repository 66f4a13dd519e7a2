/** No comment that someone typed has this many lines. */
const MOST_LINES = 100;
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/g;

export const countLines = (text: string) => text.match(LINE_BREAK)?.length ?? 0;

/** Line breaks alone could fill 100,000 pages, so a text with very many shows each as ¶ and runs on. */
export const withBoundedLines = (text: string) =>
  countLines(text) > MOST_LINES ? text.replace(LINE_BREAK, '¶ ') : text;
