import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import type { ImportChoice } from '@loadgate/shared';

/** A file that is not Unicode does not say which letters it holds, so the user is asked. */
export interface Spelling {
  /** The code pages that read it differently, each labelled with a few of its words. */
  choices: ImportChoice[];
  codePage: string;
  /** False while rows with such letters must wait for the answer. */
  settled: boolean;
}

const WESTERN = 'windows-1252';
const LATIN = [WESTERN, 'windows-1250', 'windows-1254', 'windows-1257'];
const CODE_PAGES = [...LATIN, 'windows-1256', 'windows-1251', 'windows-1253', 'windows-1255', 'macintosh'];
const isMacLetter = (byte: number) => byte >= 0x80 && byte < 0xa0;
const BETWEEN_WORDS = /[^\w\x80-\xff]/;
// Another alphabet, read as Western, gives rare signs, a sign inside a word, a run of accents, or ñ before no vowel.
const NOT_WESTERN =
  /[^\p{ASCII}àâäáãåçéèêëíîïñóòôöùúûüœßºª\s’–—…«»“”°€£²³®™½§•]|[²³º£®][a-zà-ü]|[à-ü]{3}|ñ(?![aeiouyà-ü])/iu;

/** For each byte beyond ASCII, the first word that holds it, in the file's order. */
function sampleOf(bytes: Buffer): Buffer {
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

/** `chosen` is the user's answer. Without one, only Western text goes ahead. */
export function spellingOf(bytes: Buffer, chosen: string | undefined): Spelling {
  const sample = sampleOf(bytes);
  const isWestern = !NOT_WESTERN.test(decode(bytes, WESTERN));
  const readings = (isWestern && !sample.some(isMacLetter) ? LATIN : CODE_PAGES)
    .map((value) => ({ value, text: decode(sample, value) }))
    .filter(({ text }, index, others) => others.findIndex((other) => other.text === text) === index)
    .map(({ value, text }) => ({ value, words: text.split('\n') }));

  // The fewest words that tell the readings apart.
  let labels = readings.map(() => '');
  for (const index of readings[0]?.words.keys() ?? []) {
    const longer = readings.map((reading, at) => `${labels[at]} ${reading.words[index]}`);
    if (new Set(longer).size > new Set(labels).size) labels = longer;
  }
  const codePage = CODE_PAGES.find((value) => value === chosen);
  return {
    choices: readings.map(({ value }, at) => ({ value, label: labels[at]?.trim() || value })),
    codePage: codePage ?? WESTERN,
    settled: readings.length === 1 || (chosen === undefined ? isWestern : codePage !== undefined),
  };
}
