import { type ImportChoice, LIMITS, type TableFormat } from '@loadgate/shared';
import { TableError } from './table-error';

/** Trimmed text, empty when blank. Only a workbook has numbers; its dates arrive as `YYYY-MM-DD`. */
export type Cell = string | number;

export interface TableRow {
  /** As a spreadsheet shows it, counting titles and empty rows. */
  number: number;
  /** May be shorter than the headings: the rest is blank. */
  cells: Cell[];
  /** How many cells the file gave it, blank ones included. */
  length: number;
  /** More values than headings, as when a comma was left unquoted: they may sit under the wrong ones. */
  overflows?: boolean;
}

export interface Table {
  format: TableFormat;
  /** Unique. A repeated heading is numbered, and a missing one is its column's letter in brackets. */
  columns: string[];
  headerRow: number;
  /** How many of the columns the header row itself reaches. */
  headerLength: number;
  /** Those below the headings that hold anything. */
  rows: TableRow[];
  /** The workbook's visible sheets, and the one that was read. */
  sheets: string[];
  sheet: string | null;
  /** The code pages on offer, where the file was read in one that the user chose. */
  encodingChoices?: ImportChoice[];
}

export type IsHeading = (text: string) => boolean;

/** The headings must be among this many filled rows. */
export const HEADER_SEARCH_ROWS = 30;
export const MAX_COLUMNS = 500;
const MAX_CELLS = 6_000_000;
/** More than the largest CSV file holds. A workbook can pass it, since its cells can share one text. */
const MAX_CHARACTERS = 30_000_000;
/** Room for all the options of a template's point. */
const MAX_CELL_CHARACTERS = 250_000;

const PLAIN_TEXT = /^[ -~]*$/;
const INVISIBLE =
  // eslint-disable-next-line no-control-regex -- control characters are what it removes
  /\u001b\[[\d;]*m|[\0-\b\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Leaves out what cannot be seen, so that two cells that look alike are alike. */
export function cleanText(text: string): string {
  if (PLAIN_TEXT.test(text)) return text.trim();
  return text
    .replace(INVISIBLE, '')
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/[\u00a0\u2007\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Gathers the filled rows of a file, and stops its reading as soon as it is past a limit. */
export class RowCollector {
  readonly rows: TableRow[] = [];
  private cellCount = 0;
  private characterCount = 0;

  /** Text is measured before `read` cleans it, which may copy it. */
  add<Value>(number: number, values: Value[], read: (value: Value, column: number) => Cell) {
    for (const value of values) {
      if (typeof value !== 'string') continue;
      this.characterCount += value.length;
      if (value.length > MAX_CELL_CHARACTERS || this.characterCount > MAX_CHARACTERS)
        throw new TableError('tableTooMuchText', { limit: MAX_CHARACTERS, cell: MAX_CELL_CHARACTERS });
    }
    const cells = values.map(read);
    const width = cells.findLastIndex((cell) => cell !== '') + 1;
    if (width === 0) return;
    this.cellCount += width;
    if (width > MAX_COLUMNS) throw new TableError('tableTooWide', { limit: MAX_COLUMNS });
    if (this.cellCount > MAX_CELLS) throw new TableError('tableTooManyCells', { limit: MAX_CELLS });
    if (this.rows.length >= LIMITS.importRows + HEADER_SEARCH_ROWS) throw tooManyRows();
    this.rows.push({
      number,
      length: cells.length,
      cells: width === cells.length ? cells : cells.slice(0, width),
    });
  }
}

export const tooManyRows = () => new TableError('tableTooManyRows', { limit: LIMITS.importRows });
