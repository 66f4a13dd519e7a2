import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import type { ImportChoice } from '@loadgate/shared';

/** A file that is not Unicode does not say which letters it holds, so the user is asked. */
export interface Spelling {
  /** The code pages in which it reads as words, each labelled with a few of those words. */
  choices: ImportChoice[];
  /** False while rows with such letters must wait for the answer. */
  settled: boolean;
}

export const WESTERN = 'windows-1252';
// prettier-ignore
const CODE_PAGES = [
  WESTERN, 'windows-1256', 'windows-1250', 'windows-1254', 'windows-1257',
  'windows-1251', 'windows-1253', 'windows-1255', 'macintosh',
];
const MOST_WORDS = 2000;
const WORD_BEYOND_ASCII = /(?<![a-z\x80-\xff])[a-z]*[\x80-\xff][a-z\x80-\xff]*/gi;
const VALID_AS_UTF8 = /^([A-Za-z]|[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}){1,40}$/;
const BETWEEN_WORDS = /[\s’´–—…«»“”°€،؛؟]|[²³º£®™]$/;
// One alphabet, and no small letter before a capital. A Latin word is never all accents.
const ONE_ALPHABET =
  /^([àÀéÉ¡-¿×÷•]?|(?=.*[A-Za-z])\p{sc=Latin}+|[\p{sc=Arabic}\p{M}ـ]+|\p{sc=Cyrillic}+|\p{sc=Greek}+|\p{sc=Hebrew}+)$/u;
const isWord = (text: string) =>
  text.split(BETWEEN_WORDS).every((part) => ONE_ALPHABET.test(part) && !/\p{Ll}\p{Lu}/u.test(part));
const isWesternWord = (text: string) =>
  isWord(text) && /^[a-zàâäáãåçéèêëíîïñóòôöùúûüÿœßºª\P{L}]*$/iu.test(text);
const shareOf = (words: string[], test: (word: string) => boolean) =>
  words.filter(test).length / words.length;

/** Whether some word makes sense only as UTF-8, and so comes from another export. Words are given as their bytes. */
const holdsUtf8 = (words: string[], codePages: string[]) =>
  words
    .filter((word) => VALID_AS_UTF8.test(word))
    .slice(0, MOST_WORDS)
    .some((word) => !codePages.some((codePage) => isWord(decode(Buffer.from(word, 'latin1'), codePage))));

/** `chosen` is the user's answer. Without one, only a file whose Western reading is plain Western words goes ahead. */
export function spellingOf(bytes: Buffer, chosen: string | undefined): Spelling {
  const distinct = [...new Set(bytes.toString('latin1').match(WORD_BEYOND_ASCII))];
  const found = distinct.slice(0, MOST_WORDS);
  const sample = Buffer.from(found.map((word) => word.slice(0, 40)).join('\n'), 'latin1');
  const all = CODE_PAGES.map((value) => ({ value, text: decode(sample, value) }))
    .filter(({ text }, index, others) => others.findIndex((other) => other.text === text) === index)
    .map(({ value, text }) => ({ value, words: text.split('\n') }));
  const legible = all.filter(({ words }) => shareOf(words, isWord) > 0.5);
  const codePages = legible.map(({ value }) => value);
  if (legible.length === 0 || holdsUtf8(distinct, codePages)) return { choices: [], settled: false };
  // The Western reading is always offered, so that no other is taken unasked.
  const readings = all.filter((reading) => reading.value === WESTERN || legible.includes(reading));

  // The fewest words that tell the readings apart.
  let labels = readings.map(() => '');
  for (const index of found.keys()) {
    const longer = readings.map((reading, at) => `${labels[at]} ${reading.words[index]}`);
    if (new Set(longer).size > new Set(labels).size) labels = longer;
  }
  return {
    choices: readings.map(({ value }, at) => ({ value, label: labels[at]?.trim() ?? '' })),
    settled:
      readings.length === 1 ||
      (chosen === undefined
        ? shareOf(readings[0]?.words ?? [], isWesternWord) >= 0.9
        : readings.some(({ value }) => value === chosen)),
  };
}
