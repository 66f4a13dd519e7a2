import { type Cell, HEADER_SEARCH_ROWS, type IsHeading, type TableRow } from './table';

const LONGEST_HEADING = 1000;

export interface HeaderGuess {
  index: number;
  /** How many of its cells are headings that the caller knows. */
  known: number;
  filled: number;
}

/**
 * The row with most known headings. Failing that, the first that is about as wide as the table:
 * titles and export details are narrower.
 */
export function findHeader(rows: Pick<TableRow, 'cells'>[], isHeading: IsHeading): HeaderGuess {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => {
    const filled = cells.filter((cell) => cell !== '');
    const known = filled.map(String).filter((text) => text.length <= LONGEST_HEADING && isHeading(text));
    return { index, filled: filled.length, known: new Set(known).size };
  });
  const widest = Math.max(...candidates.map(({ filled }) => filled));
  const isWide = ({ filled }: HeaderGuess) => filled > widest / 2;
  const firstWide = candidates.find(isWide) ?? { index: 0, known: 0, filled: 0 };
  // One known word proves little: far down it may be a value, and in a narrow row a label.
  const isPlausible = (row: HeaderGuess) =>
    row.known > 1 ||
    (row.known === 1 &&
      isWide(row) &&
      candidates.slice(0, row.index).filter((above) => above.filled > Math.max(2, row.filled - 1)).length <
        2);
  return candidates.filter(isPlausible).sort(byBestHeader)[0] ?? firstWide;
}

const byBestHeader = (a: HeaderGuess, b: HeaderGuess) => b.known - a.known || b.filled - a.filled;

function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

export function nameColumns(headings: Cell[], width: number): string[] {
  const names = new Set<string>();
  for (let index = 0; index < width; index++) {
    const heading =
      String(headings[index] ?? '')
        .replace(/\s+/g, ' ')
        .slice(0, 200)
        .trim() || `(${columnLetters(index)})`;
    let name = heading;
    for (let repeat = 2; names.has(name); repeat++) name = `${heading} (${repeat})`;
    names.add(name);
  }
  return [...names];
}
