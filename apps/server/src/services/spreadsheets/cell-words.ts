import { LANGUAGES, searchKey, translatorFor } from '@loadgate/shared';
import type { Cell } from './table';

/** A heading or word without its case, accents, spaces or punctuation. */
export const headingKey = (text: string) => searchKey(text);

/** Looks a cell up among the ways of writing each value, which are separated by commas. */
export function vocabulary<Value>(entries: Iterable<readonly [Value, string]>) {
  const values = new Map<string, Value>();
  for (const [value, words] of entries)
    for (const word of words.split(',')) values.set(headingKey(word), value);
  return (cell: Cell) => values.get(headingKey(String(cell)));
}

const yesOrNo = vocabulary([
  ...LANGUAGES.map(translatorFor).flatMap(
    (t) =>
      [
        [true, t('imports.yes')],
        [false, t('imports.no')],
      ] as const,
  ),
  [true, 'y, true, 1, x, o, vrai, ja, si'],
  [false, 'n, false, 0, faux, nein'],
]);

/** Undefined for a blank or unknown word. */
export const readYesNo = (cell: Cell) => (/^[✓✔☑✅]/u.test(String(cell)) ? true : yesOrNo(cell));
