import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { readXml } from 'hucre/xml';
import { type Entry, fromBufferPromise } from 'yauzl';
import { z } from 'zod';
import { TableError } from './table-error';

const MB = 1024 * 1024;
const MAX_PARTS = 2000;
const MAX_UNPACKED_BYTES = 200 * MB;
// Sheets are read as streams; every other XML part is held whole.
const MAX_HELD_PART_BYTES = 16 * MB;
const WORKBOOK = 'xl/workbook.xml';
const STYLES = 'xl/styles.xml';

const sheetsSchema = z.array(z.object({ '@name': z.string(), '@state': z.string().nullish() }));

export interface WorkbookOutline {
  visibleSheets: string[];
  unpackedBytes: number;
  /** Whether a format such as 000000 may show zeros that a cell's number lacks. */
  padsZeros: boolean;
}

const isHeldWhole = ({ fileName }: Entry) =>
  /\.(xml|rels)$/.test(fileName) && !/worksheets\/|calcChain|pivotCache/.test(fileName);

/** Checks the archive before the workbook reader, which would unpack whatever it is given, sees it. */
export async function outlineWorkbook(bytes: Buffer): Promise<WorkbookOutline> {
  const archive = await fromBufferPromise(bytes);
  if (archive.entryCount > MAX_PARTS) throw new TableError('tableUnpacksTooLarge');
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);

  const names = entries.map(({ fileName }) => fileName);
  if (names.includes('mimetype') && names.includes('content.xml')) throw new TableError('tableOpenDocument');
  if (!names.includes(WORKBOOK)) throw new TableError('tableUnknownFormat');
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (
    unpackedBytes > MAX_UNPACKED_BYTES ||
    entries.some((entry) => isHeldWhole(entry) && entry.uncompressedSize > MAX_HELD_PART_BYTES)
  ) {
    throw new TableError('tableUnpacksTooLarge');
  }

  // yauzl fails as soon as a part outgrows the size that it declared.
  const parts = new Map<string, string>();
  for (const entry of entries) {
    const stream = await archive.openReadStreamPromise(entry);
    if ([WORKBOOK, STYLES].includes(entry.fileName)) parts.set(entry.fileName, await text(stream));
    else await finished(stream.resume());
  }

  const sheets = sheetsSchema.parse(
    readXml(parts.get(WORKBOOK) ?? '', { rowTag: 'sheet', stripNamespaces: true }).data,
  );
  return {
    visibleSheets: sheets
      .filter((sheet) => (sheet['@state'] ?? 'visible') === 'visible')
      .map((sheet) => sheet['@name']),
    unpackedBytes,
    padsZeros: /formatCode="0{2,}"/.test(parts.get(STYLES) ?? ''),
  };
}
