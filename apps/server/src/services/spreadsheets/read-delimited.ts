import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { decodeText } from './decode-text';
import { findHeader } from './find-header';
import { unguardFormulas } from './formula-guard';
import { cleanText, HEADER_SEARCH_ROWS, type IsHeading, MAX_COLUMNS, RowCollector } from './table';
import { TableError } from './table-error';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 128 * 1024;
// eslint-disable-next-line no-control-regex -- control characters are what marks a binary file
const BINARY_START = /^%PDF|^.?\0|[\u0001-\b\u000e-\u0019]/;
const MARKUP_OR_JSON_START = /^\s*(<[!?a-z]|[{[]\s*["{])/i;

function readCell(raw: string): string {
  // Quotes after a space, which the parser keeps, and ="001230", which exporters write to keep zeros.
  const quoted = /^(?: +|=)"([^"]*)" *$/.exec(raw);
  return unguardFormulas(cleanText(quoted?.[1] ?? raw));
}

/** The delimiter that gives the most known headings. Papa's own guess is misled by titles and decimal commas. */
function chooseDelimiter(text: string, isHeading: IsHeading): string {
  const sample = text.slice(0, SLICE_LENGTH);
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
    const rows = data
      .slice(0, HEADER_SEARCH_ROWS)
      .map((cells) => ({ cells: cells.slice(0, MAX_COLUMNS + 1).map(readCell) }));
    const header = findHeader(rows, isHeading);
    const width = rows[header.index]?.cells.length ?? 0;
    const evenRows = width > 1 ? rows.filter(({ cells }) => cells.length === width).length : 0;
    return { delimiter, header, evenCells: evenRows * width };
  });
  trials.sort((a, b) => b.header.known - a.header.known || b.evenCells - a.evenCells);
  return trials[0]?.delimiter ?? ',';
}

async function* slicesOf(text: string) {
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    const slice = text.slice(start, start + SLICE_LENGTH);
    if (slice.length === SLICE_LENGTH && !slice.includes('\n'))
      throw new TableError('tableTooWide', { limit: MAX_COLUMNS });
    yield slice;
    await setImmediate();
  }
}

export async function readDelimited(bytes: Buffer, isHeading: IsHeading, encoding: string | undefined) {
  // Checked first, so that nobody is asked for the encoding of a picture.
  if (!getBOMEncoding(bytes) && BINARY_START.test(bytes.toString('latin1', 0, 1024)))
    throw new TableError('tableUnknownFormat');
  const { text: decoded, encodingChoices } = decodeText(bytes, encoding);
  const text = decoded.replace(/\r\n?/g, '\n');
  if (MARKUP_OR_JSON_START.test(text.slice(0, 1024))) throw new TableError('tableUnknownFormat');

  const collector = new RowCollector();
  const slices = Readable.from(slicesOf(text));
  let rowsRead = 0;
  await new Promise((complete, error) => {
    Papa.parse<string[]>(slices, {
      delimiter: chooseDelimiter(text, isHeading),
      newline: '\n',
      chunk({ data, errors }) {
        // A slice's unfinished last row is parsed again with the next, and only then judged.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        if (broken) throw new TableError('tableBrokenQuotes', { row: rowsRead + (broken.row ?? 0) + 1 });
        for (const cells of data) collector.add(++rowsRead, cells, readCell);
      },
      complete,
      error,
    });
  }).finally(() => slices.destroy());
  return { rows: collector.rows, encodingChoices, sheets: [], sheet: null };
}
