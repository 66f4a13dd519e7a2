import { type CellValue, readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { createPacer, forEachPaced } from '../support/pacing';
import { findHeader } from './find-header';
import {
  type Cell,
  cleanText,
  HEADER_SEARCH_ROWS,
  type IsHeading,
  RowCollector,
  type TableRow,
} from './table';
import { TableError } from './table-error';
import { outlineWorkbook, type WorkbookOutline } from './workbook-archive';

const SHEETS_SEARCHED = 12;
export const MAX_STYLED_BYTES = 16 * 1024 * 1024;

function readCell(value: CellValue): Cell {
  if (value === null) return '';
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? '#VALUE!' : value.toISOString().slice(0, 10);
  // Fifteen digits is what the spreadsheet itself shows: a formula's 3.0000000000000004 is 3.
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15));
  return cleanText(String(value));
}

async function streamSheet(bytes: Buffer, sheet: string, maxRows?: number): Promise<TableRow[]> {
  const collector = new RowCollector();
  const pace = createPacer();
  for await (const { index, values } of streamXlsxRows(bytes, { sheet, maxRows })) {
    collector.add(index + 1, values, readCell);
    await pace();
  }
  return collector.rows;
}

/** Only the library's whole-sheet reader tells a cell's format, and so that 1230 is shown as 001230. */
async function readPaddedSheet(
  bytes: Buffer,
  sheet: string,
  { unpackedBytes }: WorkbookOutline,
): Promise<TableRow[]> {
  if (unpackedBytes > MAX_STYLED_BYTES) throw new TableError('tableUnpacksTooLarge');
  const [content] = (await readXlsx(bytes, { sheets: [sheet], readStyles: true })).sheets;
  const collector = new RowCollector();
  await forEachPaced(content?.rows ?? [], (values, row) => {
    collector.add(row + 1, values, (value, column) => {
      if (typeof value !== 'number' || !Number.isInteger(value) || value < 0) return readCell(value);
      const format = content?.cells?.get(`${row},${column}`)?.style?.numFmt ?? '';
      return /^0{2,30}$/.test(format) ? String(value).padStart(format.length, '0') : value;
    });
  });
  return collector.rows;
}

/** The first sheet with most known headings: a cover page, or the sheet of another kind of record, is passed over. */
async function chooseSheet(
  bytes: Buffer,
  sheets: string[],
  isHeading: IsHeading,
): Promise<string | undefined> {
  if (sheets.length < 2) return sheets[0];
  let best = { sheet: sheets[0], score: 0 };
  for (const sheet of sheets.slice(0, SHEETS_SEARCHED)) {
    // A chart sheet has no rows to read, and another sheet's faults are not this import's.
    const rows = await streamSheet(bytes, sheet, HEADER_SEARCH_ROWS).catch(() => []);
    const score = findHeader(rows, isHeading).known + (rows.length > 1 ? 0.5 : 0);
    if (score > best.score) best = { sheet, score };
  }
  return best.sheet;
}

export async function readWorkbook(bytes: Buffer, isHeading: IsHeading, wanted: string | undefined) {
  try {
    const outline = await outlineWorkbook(bytes);
    const sheets = outline.visibleSheets;
    if (wanted !== undefined && !sheets.includes(wanted))
      throw new TableError('tableNoSuchSheet', { sheet: wanted });
    const sheet = wanted ?? (await chooseSheet(bytes, sheets, isHeading));
    if (sheet === undefined) throw new TableError('tableEmpty');
    const rows = await (outline.padsZeros
      ? readPaddedSheet(bytes, sheet, outline)
      : streamSheet(bytes, sheet));
    return { rows, sheets, sheet };
  } catch (error) {
    throw error instanceof TableError ? error : new TableError('tableDamaged');
  }
}
