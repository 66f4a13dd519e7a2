import { readXlsx } from 'hucre/xlsx';
import { MAX_STYLED_BYTES } from './read-workbook';
import { outlineWorkbook } from './workbook-archive';

/** The numbers of the rows whose cell in this column is bold. None for CSV, or a workbook too large to read whole. */
export async function readBoldRows(
  bytes: Buffer,
  sheet: string | null,
  column: number,
): Promise<Set<number>> {
  if (sheet === null || (await outlineWorkbook(bytes)).unpackedBytes > MAX_STYLED_BYTES) return new Set();
  // Bold type is only a hint, so a workbook whose styles cannot be read is still imported.
  const workbook = await readXlsx(bytes, { sheets: [sheet], readStyles: true }).catch(() => undefined);
  const [content] = workbook?.sheets ?? [];
  return new Set(
    content?.rows.flatMap((_, row) =>
      content.cells?.get(`${row},${column}`)?.style?.font?.bold ? row + 1 : [],
    ),
  );
}
