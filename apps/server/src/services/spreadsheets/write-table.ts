import { buffer } from 'node:stream/consumers';
import { isCalendarDate, type TableFormat, unambiguousText } from '@loadgate/shared';
import { writeXlsxStream } from 'hucre/xlsx';
import Papa from 'papaparse';
import { forEachPaced } from '../support/pacing';
import { guardFormulas } from './formula-guard';
import type { Cell } from './table';

export interface OutputColumn {
  heading: string;
  /** Text unless given. A date is written from `YYYY-MM-DD`. */
  type?: 'number' | 'date';
}

export type OutputRow = (Cell | null)[];

export interface OutputTable {
  /** The sheet's name. */
  title: string;
  columns: OutputColumn[];
  rows: OutputRow[];
}

export interface TableFile {
  bytes: Buffer;
  mimeType: string;
}

const BYTE_ORDER_MARK = '\ufeff';
const NUMBER_FORMATS = { text: '@', number: undefined, date: 'yyyy-mm-dd' };
// A workbook counts its days from 1900, and wrongly for that year's first two months.
const FIRST_WORKBOOK_DAY = '1900-03-01';

function csvCell(cell: Cell | null) {
  if (typeof cell === 'string') return guardFormulas(cell);
  return cell === null ? null : unambiguousText(cell);
}

async function writeCsv({ columns, rows }: OutputTable): Promise<TableFile> {
  // Without the mark, Excel reads UTF-8 as a Windows code page.
  const lines = [BYTE_ORDER_MARK];
  await forEachPaced([columns.map(({ heading }) => heading), ...rows], (row: OutputRow) => {
    lines.push(`${Papa.unparse([row.map(csvCell)], { quotes: (cell) => /[;\t|]/.test(String(cell)) })}\r\n`);
  });
  return { bytes: Buffer.from(lines.join('')), mimeType: 'text/csv; charset=utf-8' };
}

function workbookCell(cell: Cell | null, column: OutputColumn | undefined) {
  if (typeof cell !== 'string') return cell;
  if (column?.type === 'date' && cell >= FIRST_WORKBOOK_DAY && isCalendarDate(cell)) return new Date(cell);
  // In a workbook _x0041_ stands for A, unless its underscore is itself escaped.
  return cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') || null;
}

// A workbook stores each cell's type, so its text never runs as a formula.
async function writeWorkbook({ title, columns, rows }: OutputTable): Promise<TableFile> {
  function* values() {
    for (const row of rows) yield row.map((cell, index) => workbookCell(cell, columns[index]));
  }
  const stream = writeXlsxStream(values(), {
    name:
      title
        .replace(/[\\/?*[\]:']/g, ' ')
        .slice(0, 31)
        .trim() || 'Sheet',
    freezePane: { rows: 1 },
    columns: columns.map(({ heading, type }) => ({
      header: heading,
      width: Math.min(60, Math.max(type ? 12 : 22, heading.length + 2)),
      numFmt: NUMBER_FORMATS[type ?? 'text'],
    })),
  });
  return {
    bytes: await buffer(stream),
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}

/** Writes a table that `readTable` reads back unchanged, and in which no cell can act as a formula. */
export const writeTable = (format: TableFormat, table: OutputTable) =>
  format === 'csv' ? writeCsv(table) : writeWorkbook(table);
