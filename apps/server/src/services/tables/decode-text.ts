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
const CELL_BEYOND_ASCII = /(?<=^|[,;\t\n])[^,;\t\n\x80-\xff]*[\x80-\xff][^,;\t\n]*/g;

/** What the detector is shown. Plates and figures would drown the few letters that tell code pages apart. */
function evidenceIn(bytes: Buffer): Buffer {
  if (bytes.includes(0)) return bytes;
  return Buffer.from([...new Set(bytes.toString('latin1').match(CELL_BEYOND_ASCII))].join('\n'), 'latin1');
}

/** Reads Unicode and the code pages of our own languages. Others are refused: a guess among them is too often wrong. */
export async function decodeText(bytes: Buffer): Promise<string> {
  if (isUtf8(bytes)) return iconv.decode(bytes, 'utf8');
  const { chardet } = await import('jschardet');
  const guesses = chardet.detectAll(evidenceIn(bytes), {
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
