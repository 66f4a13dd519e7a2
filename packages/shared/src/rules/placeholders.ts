import { searchKey } from './records';

const WORDS = [
  'n/a, n/c, n/d, none, null, nil, NaN, undefined, unknown, missing, tbc, tbd, not applicable, not available',
  'not known, no plate, no licence, no license, no number',
  'néant, aucun, aucune, inconnu, inconnue, sans, sans objet, s/o, non renseigné, non communiqué, non disponible',
  'non applicable, sans plaque, sans permis, pas de permis, sans numéro',
  'لا يوجد, لا شيء, بدون, بدون رقم, بدون لوحة, بدون رخصة, مجهول, غير معروف, غير متوفر, غير متاح, غير محدد, لا ينطبق',
];
const WORD_KEYS = new Set(WORDS.join().split(',').map(searchKey));
const LONGEST_WORD = 16;

/** A word or a dash that people write in any field where there is nothing to say. Zero and "x" can be answers. */
export const saysNothing = (text: string): boolean =>
  text.length <= LONGEST_WORD &&
  !/\d/.test(text) &&
  (/^[-–—_.?؟/*`~ ]+$/.test(text) || WORD_KEYS.has(searchKey(text)));

/** Whether a plate or licence number stands for "none", such as "N/A", "-", "000" or "XXX". It identifies nobody. */
export const isPlaceholder = (text: string): boolean =>
  saysNothing(text.trim()) || /^(0*|X+)$/i.test(searchKey(text));
