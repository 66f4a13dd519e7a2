import { latinDigits } from './numbers';
import { foldText } from './text';

/** What makes two plates the same: their letters and digits, whatever the case, spaces or dashes. */
export function plateKey(plate: string): string {
  // Accents stay: Ö and O begin different German plates.
  return latinDigits(plate.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]|ـ/gu, '');
}

/** What makes two names the same, for carriers, depots and products. */
export function nameKey(name: string): string {
  return foldText(name).replace(/\s+/g, ' ').trim();
}
