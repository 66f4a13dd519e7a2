import { LIMITS } from '@loadgate/shared';
import { findHeader, nameColumns } from './find-header';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';
import { type IsHeading, type Table, tooManyRows } from './table';
import { TableError } from './table-error';

const ZIP_SIGNATURE = '504b0304';
// The first bytes of an .xls workbook, and of a password-protected .xlsx.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface ReadOptions {
  /** Tells the headings from titles above them, and the right sheet from the others. */
  isHeading: IsHeading;
  sheet?: string;
  headerRow?: number;
  /** The code page that the user chose. A Unicode file ignores it. */
  encoding?: string;
}

/** Reads CSV, TSV or XLSX, judged by content. Throws `EncodingNeeded`, or a `TableError` that says what is wrong. */
export async function readTable(
  bytes: Buffer,
  { isHeading, sheet, headerRow, encoding }: ReadOptions,
): Promise<Table> {
  if (bytes.length > LIMITS.fileBytes)
    throw new TableError('tableTooLarge', { limit: LIMITS.fileBytes / 2 ** 20 });
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new TableError('tableOldWorkbook');
  const format = signature === ZIP_SIGNATURE ? 'xlsx' : 'csv';
  const content =
    format === 'xlsx'
      ? await readWorkbook(bytes, isHeading, sheet)
      : await readDelimited(bytes, isHeading, encoding);
  if (content.rows.length === 0) throw new TableError('tableEmpty');

  const headerIndex = headerRow
    ? content.rows.findIndex(({ number }) => number === headerRow)
    : findHeader(content.rows, isHeading).index;
  const header = content.rows[headerIndex];
  if (!header) throw new TableError('tableNoSuchHeaderRow', { row: headerRow ?? 1 });
  const rows = content.rows.slice(headerIndex + 1);
  if (rows.length > LIMITS.importRows) throw tooManyRows();

  let width = header.cells.length;
  for (const row of rows) {
    width = Math.max(width, row.cells.length);
    // Only in text can an unquoted delimiter push values into the next column.
    if (format === 'csv' && row.cells.length > header.length) row.overflows = true;
  }
  return {
    ...content,
    format,
    columns: nameColumns(header.cells, width),
    headerRow: header.number,
    headerLength: header.length,
    rows,
  };
}
