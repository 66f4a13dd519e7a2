import { latinDigits } from '@loadgate/shared';
import type { Cell } from '../../../spreadsheets/table';

export type DecimalMark = 'point' | 'comma';

/** The number that a cell means under each decimal mark: `32,000` is one thing or another, `32,5` only one. */
export type NumberReadings = Record<DecimalMark, number | null>;

const LONGEST_NUMBER = 60;
const SHAPES = {
  point: /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:[ ,']\d{3})+)(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i,
  comma: /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:[ .']\d{3})+)(?:,\d*)?|,\d+)(?:e[+-]?\d+)?$/i,
};

const plain = (text: string) =>
  latinDigits(text.normalize('NFKC')).replace(/[−–]/g, '-').replace(/[’٬]/g, "'").replace('٫', '.');

const finite = (text: string) => (Number.isFinite(Number(text)) ? Number(text) + 0 : null);

export function readNumber(cell: Cell): NumberReadings {
  if (typeof cell === 'number') return { point: cell, comma: cell };
  if (/^\d{1,15}$/.test(cell)) return { point: Number(cell), comma: Number(cell) };
  const text = cell.length > LONGEST_NUMBER ? '' : plain(cell);
  return {
    point: SHAPES.point.test(text) ? finite(text.replace(/[ ,']/g, '')) : null,
    comma: SHAPES.comma.test(text) ? finite(text.replace(/[ .']/g, '').replace(',', '.')) : null,
  };
}

/** `32 m³` gives `32` and `m³`. */
export function splitUnit(cell: Cell): { amount: Cell; unit: string } {
  const match =
    typeof cell === 'string' &&
    cell.length <= LONGEST_NUMBER &&
    /^(.*?\p{Nd}) ?(\p{L}[\p{L} .]*[3³]?)$/u.exec(cell);
  return match && !/^e3$/i.test(match[2] ?? '')
    ? { amount: match[1] ?? '', unit: match[2] ?? '' }
    : { amount: cell, unit: '' };
}

/** Without the noise of binary fractions, at the fifteen digits that a spreadsheet keeps. */
export const rounded = (value: number) => Number(value.toPrecision(15));

const PART = String.raw`(\d+(?:[.,]\d+)?)`;
const SEXAGESIMAL = new RegExp(
  String.raw`^([+-])?${PART} ?(?:[°o] ?(?:${PART} ?['′] ?(?:${PART} ?(?:"|''|′′|”)?)?)?)?$`,
);
const HEMISPHERES = { lat: { N: 1, S: -1 }, lng: { E: 1, W: -1, O: -1 } };

/** Decimal degrees, or degrees, minutes and seconds. Degrees have no thousands, so either mark is the decimal one. */
export function readDegrees(cell: Cell, axis: 'lat' | 'lng'): number | null {
  if (typeof cell === 'number') return cell;
  if (cell.length > LONGEST_NUMBER) return null;
  const text = plain(cell);
  if (/^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i.test(text)) return finite(text.replace(',', '.'));

  const [letter = '', direction = 1] =
    Object.entries(HEMISPHERES[axis]).find(([side]) => text.startsWith(side) || text.endsWith(side)) ?? [];
  const match = SEXAGESIMAL.exec(text.replace(letter, '').trim());
  if (!match || (letter && match[1])) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(2)
    .map((part: string | undefined) => Number((part ?? '0').replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return null;
  return rounded((match[1] === '-' ? -1 : direction) * (degrees + minutes / 60 + seconds / 3600)) + 0;
}

/** Latitude then longitude in one cell, as map sites copy them. */
export function splitPosition(text: string): [string, string] | null {
  const bare = text.slice(0, 2 * LONGEST_NUMBER).replace(/^\(|\)$/g, '');
  for (const separator of [/ ?[;/] ?/, ', ', /(?<=[NS]),? /, ' ', /(?<=\.\d+),/]) {
    const [lat, lng, extra] = bare.split(separator);
    if (lat && lng && extra === undefined) return [lat, lng];
  }
  return null;
}
