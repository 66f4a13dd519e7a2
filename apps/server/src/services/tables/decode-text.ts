import { isUtf8 } from 'node:buffer';
import type { ImportChoice } from '@loadgate/shared';
import iconv from 'iconv-lite';

/** A file that is not Unicode does not say which letters it holds. */
export interface Spelling {
  /** The code pages in which it reads as words, likeliest first, each labelled with a few of those words. */
  choices: ImportChoice[];
  /** False while it was read in the first for want of a choice, and that one is no likelier than the next. */
  settled: boolean;
}

// prettier-ignore
const CODE_PAGES = [
  'windows-1252', 'windows-1256', 'windows-1250', 'windows-1254', 'windows-1257',
  'windows-1251', 'windows-1253', 'windows-1255', 'macintosh', 'cp850',
];
const MOST_WORDS = 2000;
const CLOSE_TO_BEST = 0.9;
const WORD_BEYOND_ASCII = /(?<![a-z\x80-\xff])[a-z]*[\x80-\xff][a-z\x80-\xff]*/gi;
const BETWEEN_WORDS = /[\s’´–—…«»“”°€،؛؟]|[²³º£®™]$/;
// One alphabet, and no small letter before a capital. A Latin word is never all accents.
const ONE_ALPHABET =
  /^([àÀéÉ¡-¿×÷•]?|(?=.*[A-Za-z])\p{sc=Latin}+|[\p{sc=Arabic}\p{M}ـ]+|\p{sc=Cyrillic}+|\p{sc=Greek}+|\p{sc=Hebrew}+)$/u;
const isWord = (text: string) =>
  text.split(BETWEEN_WORDS).every((part) => ONE_ALPHABET.test(part) && !/\p{Ll}\p{Lu}/u.test(part));
/** Between equally good readings, one with only the letters of French, its neighbours or Arabic is taken. */
const OWN_LETTERS = /^[a-zàâäáãåçéèêëíîïñóôöùúûüÿœßº\p{sc=Arabic}ـ\P{L}]*$/iu;

function unicodeOf(bytes: Buffer): string | undefined {
  const head = bytes.toString('hex', 0, 4);
  if (/^(fffe0000|0000feff)/.test(head)) return 'utf32';
  if (/^(fffe|..00..00)/.test(head)) return 'utf16le';
  if (/^(feff|00..00..)/.test(head)) return 'utf16be';
  return isUtf8(bytes) ? 'utf8' : undefined;
}

function spellingOf(bytes: Buffer): Spelling {
  const words = [...new Set(bytes.toString('latin1').match(WORD_BEYOND_ASCII))].slice(0, MOST_WORDS);
  const sample = Buffer.from(words.map((word) => word.slice(0, 40)).join('\n'), 'latin1');
  const scored = CODE_PAGES.map((value) => ({ value, text: iconv.decode(sample, value) }))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index)
    .map(({ value, text }) => ({ value, words: text.split('\n') }))
    .map((reading) => ({ ...reading, score: reading.words.filter(isWord).length }))
    .sort((a, b) => b.score - a.score);
  const [best, next] = scored;
  if (!best || best.score <= words.length / 2) return { choices: [], settled: false };
  // The commonest code page is offered beside any other, so that no other is taken unasked.
  const readings = scored.filter(
    ({ value, score }) => score >= best.score * CLOSE_TO_BEST || value === CODE_PAGES[0],
  );

  // The fewest words that tell the readings apart.
  let labels = readings.map(() => '');
  for (const index of words.keys()) {
    const longer = readings.map((reading, at) => `${labels[at]} ${reading.words[index]}`);
    if (new Set(longer).size > new Set(labels).size) labels = longer;
  }
  return {
    choices: readings.map(({ value }, at) => ({ value, label: labels[at]?.trim() ?? '' })),
    settled: best.score !== next?.score || OWN_LETTERS.test(best.words.join('')),
  };
}

/** `chosen` is the user's answer to the spelling's choices. Any other answer leaves it unsettled. */
export function decodeText(bytes: Buffer, chosen?: string): { text: string; spelling?: Spelling } {
  const unicode = unicodeOf(bytes);
  if (unicode) return { text: iconv.decode(bytes, unicode) };
  const { choices, settled } = spellingOf(bytes);
  const choice = choices.find(({ value }) => value === chosen);
  return {
    text: iconv.decode(bytes, (choice ?? choices[0])?.value ?? 'latin1'),
    spelling: { choices, settled: chosen === undefined || choices.length < 2 ? settled : !!choice },
  };
}
