import { headingKey } from '../../spreadsheets/cell-words';
import type { TableRow } from '../../spreadsheets/table';
import type { Notice } from './notices';
import type { FileCell } from './row-reader';

type Row = TableRow & { known: FileCell[] };

const wordSet = (words: string) => new Set(words.split(' ').map(headingKey));
const FORM_WORDS = wordSet(
  'remarks remark comments comment notes observations signature signatures signed date name ' +
    'remarques commentaires nom visa ملاحظات الملاحظات توقيع التوقيع التاريخ اسم الاسم',
);
const WORDS_BESIDE = wordSet(
  'driver drivers inspector supervisor manager operator s of the by and time other general additional ' +
    'conducteur chauffeur inspecteur contrôleur responsable du de l et heure السائق المفتش المشرف',
);

/** "Remarks:" and "Signature of the driver", but not "Signature on the transport document". */
function isFormLine(text: string) {
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? []).map(headingKey);
  return (
    words.some((word) => FORM_WORDS.has(word)) &&
    words.every((word) => FORM_WORDS.has(word) || WORDS_BESIDE.has(word))
  );
}

const inCapitals = (text: string) => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
const hasBlankToFill = (text: string) => /(___|\.{4}|……)$/.test(text.slice(-4));
const withoutEnding = (text: string) => text.slice(0, text.search(/(?<![\s_.…:])[\s_.…:]*$/));

/** The label of a row that sets nothing else. */
function loneLabel({ known }: Row) {
  const filled = known.filter(({ text }) => text !== '');
  return filled.every(({ field }) => field === 'label') ? filled[0] : undefined;
}

/** Of bold type, a closing colon and capitals, the first that sets some rows apart from the rest. */
function headingRowsOf(rows: Row[], boldRows: ReadonlySet<number>): Set<Row> {
  const looks = (test: (text: string, row: Row) => boolean) =>
    rows.map((row) => {
      const label = loneLabel(row);
      return label !== undefined && test(label.text, row);
    });
  const capitals = looks(inCapitals);
  const ways = [
    looks((_, { number }) => boldRows.has(number)),
    // Capitals are also how "ABS" is written, so they count only in a list that opens with them.
    capitals[0] ? capitals : [],
    looks((text) => text.endsWith(':')),
  ];
  // A heading has a point below it.
  const found = ways.map((marks) => rows.filter((_, at) => marks[at] && marks[at + 1] === false));
  return new Set(found.find((headings) => headings.length > 0));
}

/** Reads a list made for paper: its headings become sections, and its lines for remarks and signatures go. */
export function readPrintedRows(all: Row[], boldRows: ReadonlySet<number>) {
  const notices: Notice[] = [];
  const note = (kind: Notice['kind'], row: Row, { text }: FileCell) =>
    notices.push({ kind, row: row.number, heading: '', value: text });

  const listed = all.filter((row) => {
    const label = loneLabel(row);
    if (!label || !isFormLine(label.text)) return true;
    note('formLine', row, label);
    return false;
  });
  const headings = headingRowsOf(listed, boldRows);

  const rows = listed.map((row, at): Row => {
    const label = loneLabel(row);
    const below = listed[at + 1]?.known.find(({ field }) => field === 'label');
    if (headings.size === 0 && label && inCapitals(label.text) && below && !inCapitals(below.text))
      note('maybeHeading', row, label);
    const labels = row.known.filter(({ field }) => field === 'label');
    const trimmed = labels.map((cell) => ({ ...cell, text: withoutEnding(cell.text) }));
    if (label && headings.has(row)) {
      note('heading', row, label);
      return { ...row, known: trimmed.map((cell) => ({ ...cell, field: 'title' })) };
    }
    // A blank title continues the section above.
    const blank = { heading: '', language: '', value: '', text: '' };
    const title: FileCell[] = headings.size > 0 ? [{ ...blank, field: 'title' }] : [];
    if (!label || !(label.text.endsWith(':') || hasBlankToFill(label.text)))
      return { ...row, known: [...title, ...row.known] };
    note('lineToFill', row, label);
    return { ...row, known: [...title, ...trimmed, { ...blank, field: 'type', text: 'text' }] };
  });
  return { rows, notices };
}
