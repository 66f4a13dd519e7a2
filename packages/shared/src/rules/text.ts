import type { LocalizedText } from '../types/common.types';

export const isBlank = (text: string | null | undefined): boolean => !text?.trim();

/** The text in the first of `languages` that has one, else in any. Pass the user's, then the organisation's. */
export function localize(text: LocalizedText | undefined, languages: readonly string[]): string {
  if (!text) return '';
  const candidates = [...languages.map((language) => text[language]), ...Object.values(text)];
  return candidates.find((candidate) => !isBlank(candidate))?.trim() ?? '';
}

/** For searching: lower case, without accents or Arabic vowel marks. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
