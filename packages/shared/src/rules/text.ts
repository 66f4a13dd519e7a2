import type { LocalizedText } from '../types/common.types';

/** Direction marks and zero-width spaces, which keyboards and pasting leave behind, show nothing either. */
export const isBlank = (text: string | null | undefined): boolean =>
  !/[^\s\u061c\u200b-\u200f\u2060]/.test(text ?? '');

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
