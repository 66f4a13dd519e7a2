import { RequestError } from '../support/request-error';

const STATUSES = {
  tableTooLarge: 413,
  tableTooManyRows: 413,
  tableTooManyCells: 413,
  tableTooMuchText: 413,
  tableTooWide: 413,
  tableUnpacksTooLarge: 413,
  tableOldWorkbook: 415,
  tableOpenDocument: 415,
  tableUnknownFormat: 415,
  tableEncoding: 415,
  tableDamaged: 422,
  tableEmpty: 422,
  tableBrokenQuotes: 422,
  tableNoSuchSheet: 422,
  tableNoSuchHeaderRow: 422,
} as const;

/** Why a file cannot be read as a table. */
export class TableError extends RequestError {
  constructor(code: keyof typeof STATUSES, values?: Record<string, string | number>) {
    super(STATUSES[code], code, { values });
  }
}
