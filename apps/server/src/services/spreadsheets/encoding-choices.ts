import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { ImportChoice } from '@loadgate/shared';

// prettier-ignore
export const CODE_PAGES = [
  'windows-1252', 'windows-1250', 'windows-1254', 'windows-1257', // Western, Central European, Turkish, Baltic
  'windows-1256', 'windows-1251', 'windows-1253', 'windows-1255', // Arabic, Cyrillic, Greek, Hebrew
  'macintosh',
];
const BETWEEN_WORDS = /[^\w\x80-\xff]/;

/** For each byte beyond ASCII, the first word that holds it: one a line, in the file's order. */
function sampleWords(bytes: Buffer): Buffer {
  const words = Array.from({ length: 128 }, (_, low) => bytes.indexOf(128 + low))
    .filter((at) => at >= 0)
    .sort((a, b) => a - b)
    .map((at) => {
      const before = bytes.toString('latin1', Math.max(0, at - 20), at).split(BETWEEN_WORDS);
      const after = bytes.toString('latin1', at, at + 20).split(BETWEEN_WORDS);
      return `${before.at(-1)}${after[0]}`;
    });
  return Buffer.from(words.join('\n'), 'latin1');
}

/** Every code page, labelled with words of the file as it reads them. Two that show the same words read the whole file alike. */
export function encodingChoices(bytes: Buffer): ImportChoice[] {
  const sample = sampleWords(bytes);
  const readings = CODE_PAGES.map((codePage) => legacyHookDecode(sample, codePage).split('\n'));
  // A word is shown only if it tells more code pages apart, which keeps the labels short.
  let labels = readings.map(() => '');
  for (const index of readings[0]?.keys() ?? []) {
    const longer = readings.map((words, at) => `${labels[at]}${words[index]} `);
    if (new Set(longer).size > new Set(labels).size) labels = longer;
  }
  return CODE_PAGES.map((value, at) => ({ value, label: `${labels[at]}(${value})` }));
}
