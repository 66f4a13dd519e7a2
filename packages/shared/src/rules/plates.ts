import { unifyLookAlikes } from './look-alikes';
import { latinDigits } from './numbers';
import { capitals, foldText, withoutAccents } from './text';

/** In capitals and the digits 0 to 9. Accented letters stay, since Ö and O begin different German plates. */
export function lettersAndDigits(text: string): string {
  // Most plates are plain ASCII, which needs none of the slower steps.
  if (/^[ -~]*$/.test(text)) return text.toUpperCase().replace(/[^A-Z\d]/g, '');
  // A Turkish keyboard gives İ as the capital of i.
  const letters = capitals(text.normalize('NFKD')).replaceAll('I\u0307', 'I').normalize('NFC');
  // Alef is typed with or without its hamza or madda, and no two plates differ by them.
  const unmarked = withoutAccents(letters).replace(/[\u0622\u0623\u0625]/g, '\u0627');
  // U+0640 only stretches an Arabic word.
  return latinDigits(unmarked).replace(/[^\p{L}\p{M}\p{N}]|\u0640/gu, '');
}

/**
 * What makes two plates the same: their letters and digits, whatever the case, spaces, dashes or keyboard.
 * Part of a plate gives part of its key. A key is for comparing, and is never shown.
 */
export const plateKey = (plate: string) => unifyLookAlikes(lettersAndDigits(plate));

/** What makes two names the same, for carriers, depots and products. */
export function nameKey(name: string): string {
  const letters = unifyLookAlikes(foldText(name).toUpperCase()).toLowerCase();
  return latinDigits(letters).replace(/\s+/g, ' ').trim();
}
