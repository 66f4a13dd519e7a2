import {
  HAZARD_CLASSES,
  type HazardClass,
  LANGUAGES,
  latinDigits,
  saysNothing,
  type Translate,
  translatorFor,
  type VehicleType,
} from '@loadgate/shared';
import { headingKey, readYesNo, vocabulary } from '../../../spreadsheets/cell-words';
import type { Cell } from '../../../spreadsheets/table';
import { readNumber } from './numbers';

/** What an export writes, whatever its language, followed by what people write. */
const withOwn = (label: (t: Translate) => string, others: string) =>
  [...LANGUAGES.map((language) => label(translatorFor(language))), others].join(',');

// "Truck" and "tank trailer" could each be two types, so they are asked about.
const TYPE_WORDS: [VehicleType, string][] = [
  [
    'tractor',
    'tractors, tractor unit, road tractor, truck tractor, semi tractor, prime mover, tracteur routier, TRR',
  ],
  ['trailer', 'trailers, semi-trailer, drawbar trailer, semi-remorque, SREM, REM'],
  ['rigid', 'rigids, rigid truck, rigid lorry, straight truck, box truck, camion porteur'],
  ['tanker', 'tankers, tank, road tanker, tank truck, tanker truck, fuel tanker, camion-citerne'],
];
export const readVehicleType = vocabulary(
  TYPE_WORDS.map(([type, words]) => [type, withOwn((t) => t(`vehicleType.${type}`), words)] as const),
);

const fleetWord = vocabulary([
  [true, 'own, own fleet, in-house, internal, propre, flotte propre, interne'],
  [false, 'partner, external, third party, subcontractor, partenaire, externe, sous-traitant'],
]);
export const readOwnFleet = (cell: Cell) => readYesNo(cell) ?? fleetWord(cell);

const notDangerous = vocabulary<HazardClass>([
  [
    'none',
    withOwn(
      (t) => t('hazardClass.none'),
      'none, no, non-hazardous, not hazardous, not regulated, non-ADR, non, aucune, non classé, non soumis',
    ),
  ],
]);

/** `Class 3`, `6,1`, `1.4S`, and `3 (6.1)`, whose first class is the main one. */
export function readHazardClass(cell: Cell): HazardClass | undefined {
  const text = latinDigits(String(readNumber(cell).point ?? cell).normalize('NFKC'));
  const match = /^[\p{L} .:]*(\d)(?:[.,](\d))?(?:[A-S]?$| ?[(+]| -| \p{L}{4})/u.exec(text);
  const number = match && (match[2] && match[2] !== '0' ? `${match[1]}.${match[2]}` : match[1]);
  return HAZARD_CLASSES.find((known) => known === number) ?? notDangerous(cell);
}

/** Four digits, with the zeros that a spreadsheet drops. Other codes, such as NA1993, stay as written. */
export function readUnNumber(text: string): string {
  const number = Object.values(readNumber(text.replace(/^(UN|ONU)[ -]*/i, ''))).find(
    (value) => value !== null && Number.isInteger(value) && value > 0 && value < 10_000,
  );
  return number ? String(number).padStart(4, '0') : text;
}

export function readEmails(text: string): string[] {
  const parts = text.split(/[,;|\n]/).flatMap((part) => /<([^<>]+)>/.exec(part)?.[1] ?? part.split(/[\s/]+/));
  return [...new Set(parts.filter(Boolean).map((part) => part.toLowerCase().replace(/^mailto:/, '')))];
}

const keysOf = (words: string) => new Set(words.split(',').map(headingKey));

export const cellSaysNothing = (cell: Cell) => typeof cell === 'string' && saysNothing(cell);

const TOTALS = keysOf(
  'total, totals, grand total, subtotal, sum, totaux, total général, sous-total, somme, المجموع',
);
export const isTotal = (cell: Cell | undefined) => typeof cell === 'string' && TOTALS.has(headingKey(cell));

/** What a spreadsheet shows for a formula that failed, in English or French, or for a column that is too narrow. */
export const isSpreadsheetError = (cell: Cell) =>
  typeof cell === 'string' &&
  /^(#(N\/A|DIV\/0!|(REF|VALUE|VALEUR|NUM|NOMBRE|NULL?|SPILL|CALC|ERROR)!|(NAME|NOM)\?|##+)|Err:\d{3})$/.test(
    cell,
  );
