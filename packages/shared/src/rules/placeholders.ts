import { searchKey } from './records';

const keysOf = (...lists: string[]) => new Set(lists.join().split(',').map(searchKey));

const NOTHING = keysOf(
  'n/a, n/c, n/d, none, null, nil, NaN, undefined, unknown, tbc, tbd, not applicable',
  'néant, aucun, aucune, inconnu, inconnue, sans, sans objet, s/o, non renseigné, non communiqué, non applicable',
  'لا يوجد, لا شيء, لا ينطبق',
);
/** In other fields these say something: "no licence" is a reason for a block, and a "missing" document has no date. */
const NO_NUMBER = keysOf(
  'missing, not available, not known, no plate, no licence, no license, no number',
  'non disponible, sans plaque, sans permis, pas de permis, sans numéro',
  'بدون, بدون رقم, بدون لوحة, بدون رخصة, مجهول, غير معروف, غير متوفر, غير متاح, غير محدد',
);
const LONGEST_WORD = 16;

/** A word or a dash that people write in any field where there is nothing to say. Zero and "x" can be answers. */
export const saysNothing = (text: string): boolean =>
  text.length <= LONGEST_WORD &&
  !/\d/.test(text) &&
  (/^[-–—_.?؟/*`~ ]+$/.test(text) || NOTHING.has(searchKey(text)));

/** The same for a name. Na, Nan, Nil and So are names of people and places. */
export const namesNothing = (text: string): boolean => saysNothing(text) && !/^[A-Z][a-z]{1,2}$/.test(text);

/** Whether a plate or licence number stands for "none", such as "N/A", "-", "000" or "XXX". It identifies nobody. */
export function isPlaceholder(text: string): boolean {
  const key = searchKey(text);
  return saysNothing(text.trim()) || NO_NUMBER.has(key) || /^(0*|X+)$/i.test(key);
}
