import { foldText } from '@loadgate/shared';
import { headingKey } from '../../spreadsheets/cell-words';
import { MASS, type Measure, VOLUME } from './values/units';

const FILLER = new Set('the of in de du d des la le l en au'.split(' '));
const SAME_WORD = new Map(
  Object.entries({
    no: 'n nr num number numero nb nombre',
    licence: 'license',
    expiry:
      'expires expire expiration exp valid validity until due end validite valable jusqu echeance fin date on',
  }).flatMap(([word, others]) => others.split(' ').map((other) => [other, word] as const)),
);

function wordsOf(heading: string): string[] {
  const spaced = heading
    .replace(/,[CNDL],\d+(,\d+)?$/, '') // A dBase export appends each column's type.
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/#|\bn[°º]/gi, ' no ');
  return foldText(spaced).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

const isUnit = (word: string) => (VOLUME.unitNamed(word) ?? MASS.unitNamed(word)) !== undefined;

/** The same for "Licence expiry date" and "Expiry of licence", and for "Capacity (m³)" and "Capacity". */
function meaningOf(heading: string): string {
  const words = wordsOf(heading.replace(/[([].*/, '')).filter((word) => !FILLER.has(word));
  const named = words.length > 1 ? words.filter((word) => !isUnit(word)) : words;
  return [...new Set(named.map((word) => SAME_WORD.get(word) ?? word))].sort().join(' ');
}

/** Undefined when the heading names no unit of this measure. */
export function unitOfHeading(heading: string, { unitNamed }: Measure) {
  const words = wordsOf(heading);
  const pairs = words.map((word, index) => `${words[index - 1] ?? ''} ${word}`);
  return [...pairs, ...words.toReversed()].map(unitNamed).find(Boolean);
}

interface Headed {
  id: string;
  /** The likeliest first. */
  headings: string[];
}

const LONGEST_HEADING = 250;

export function headingMatcher(fields: Headed[]) {
  const rankings = [headingKey, meaningOf].map((keyOf) => ({
    keyOf,
    keysByField: fields.map(({ id, headings }) => ({ id, keys: headings.map(keyOf).filter(Boolean) })),
  }));
  const known = rankings.map(({ keyOf, keysByField }) => ({
    keyOf,
    keys: new Set(keysByField.flatMap(({ keys }) => keys)),
  }));

  return {
    isHeading: (text: string) =>
      text.length <= LONGEST_HEADING && known.some(({ keyOf, keys }) => keys.has(keyOf(text))),

    /** Completes the mapping: each field takes its likeliest free column, and no column is guessed twice. */
    guess(columns: string[], chosen: Record<string, string>): Record<string, string> {
      const mapping = new Map(Object.entries(chosen));
      const taken = new Set(mapping.values());
      const columnKeys = rankings.map(({ keyOf }) => columns.map(keyOf));
      const matches = rankings.flatMap(({ keysByField }, looseness) =>
        keysByField.flatMap(({ id, keys }) =>
          columns.flatMap((column, index) => {
            const rank = keys.indexOf(columnKeys[looseness]?.[index] ?? '');
            return rank < 0 ? [] : [{ id, column, rank, looseness }];
          }),
        ),
      );
      for (const { id, column } of matches.sort((a, b) => a.rank - b.rank || a.looseness - b.looseness)) {
        if (mapping.has(id) || taken.has(column)) continue;
        mapping.set(id, column);
        taken.add(column);
      }
      return Object.fromEntries([...mapping].filter(([, column]) => column !== ''));
    },
  };
}
