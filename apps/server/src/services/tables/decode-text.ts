import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { TableError } from './table-error';

const WESTERN = 'Windows-1252';
const READ = /^(Windows-125[26]|UTF-(16|32).*)$/i;
// prettier-ignore
const CANDIDATES = [
  'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32', 'macroman', 'cp850', 'cp874', 'cp932', 'cp949', 'big5', 'gb18030',
  ...Array.from({ length: 8 }, (_, last) => `windows-125${last}`),
];
// On a few words the detector may rate French as Czech, but by less than this.
const CLEAR_LEAD = 2.4;
const MOST_CELLS = 2000;
const CELL_BEYOND_ASCII = /(?<=^|[,;\t\n])[^,;\t\n\x80-\xff]*[\x80-\xff][^,;\t\n]*/g;

/** What the detector is shown. Plates and figures would drown the few letters that tell code pages apart. */
function tellingCells(bytes: Buffer): Buffer[] {
  if (bytes.includes(0)) return [bytes];
  const cells = [...new Set(bytes.toString('latin1').match(CELL_BEYOND_ASCII))];
  return cells.slice(0, MOST_CELLS).map((cell) => Buffer.from(`${cell}\n`, 'latin1'));
}

/** Reads Unicode and the code pages of our own languages. Others are refused: a guess among them is too often wrong. */
export async function decodeText(bytes: Buffer): Promise<string> {
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  const cells = tellingCells(bytes);
  // Two exports pasted together, or UTF-8 cut short: no one encoding reads all of it.
  if (cells.filter((cell) => isUtf8(cell)).length * 2 >= cells.length) throw new TableError('tableEncoding');
  const { chardet } = await import('jschardet');
  const guesses = chardet.detectAll(Buffer.concat(cells), {
    includeEncodings: CANDIDATES,
    ignoreThreshold: true,
  });
  const [best] = guesses;
  if (!best?.encoding) throw new TableError('tableUnknownFormat');
  const western = guesses.find(({ encoding }) => encoding === WESTERN);
  const encoding = western && western.confidence * CLEAR_LEAD > best.confidence ? WESTERN : best.encoding;
  if (!READ.test(encoding)) throw new TableError('tableEncoding');
  return iconv.decode(bytes, encoding);
}
