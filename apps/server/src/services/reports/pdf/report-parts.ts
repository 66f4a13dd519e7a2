import { forEachPaced } from '../../support/pacing';
import type { reportContent } from './report-content';
import { countLines } from './text-lines';

type Content = ReturnType<typeof reportContent>;

/** The most memory that Typst was measured to take for each of these. */
const BYTES_FOR = { row: 55_000, character: 850, line: 4500, picture: 3_500_000 };
const PART_BYTES = 500 * 2 ** 20;

function bytesToSet(row: object): number {
  const text = Object.values(row).join('');
  return BYTES_FOR.row + text.length * BYTES_FOR.character + countLines(text) * BYTES_FOR.line;
}

/**
 * Typst holds a whole document in memory, so a very long report is set in parts, which are then joined. Together they
 * hold every row once, in order. Nearly every report is one part.
 */
export async function splitIntoParts(whole: Content, partBytes = PART_BYTES) {
  const emptyPart = (): { content: Content; bytes: number } => ({
    content: { ...whole, findings: [], details: [], comment: '', groups: [], photos: [], signatures: [] },
    bytes: 0,
  });
  let last = emptyPart();
  const parts = [last];

  function roomFor(bytes: number): Content {
    if (last.bytes > 0 && last.bytes + bytes > partBytes) parts.push((last = emptyPart()));
    last.bytes += bytes;
    return last.content;
  }

  const { details, comment } = whole;
  await forEachPaced(whole.findings, (row) => roomFor(bytesToSet(row)).findings.push(row));
  const detailBytes = [...details, { comment }].reduce((sum, row) => sum + bytesToSet(row), 0);
  Object.assign(roomFor(detailBytes), { details, comment });

  const answers = whole.groups.flatMap((group) => group.rows.map((row, index) => ({ group, row, index })));
  await forEachPaced(answers, ({ group, row, index }) => {
    const { groups } = roomFor(bytesToSet(row) + (index === 0 ? bytesToSet([group.title]) : 0));
    if (index === 0 || groups.length === 0) groups.push({ ...group, rows: [] });
    groups.at(-1)?.rows.push(row);
  });

  for (const kind of ['photos', 'signatures'] as const)
    for (const picture of whole[kind]) roomFor(BYTES_FOR.picture + bytesToSet(picture))[kind].push(picture);
  return parts;
}
