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

/**
 * The blocks whose marks people often leave out: accents, Hebrew and Arabic vowel points, and variation selectors.
 * Other marks, such as the vowel signs of Hindi and Thai, spell the word as letters do.
 */
const OPTIONAL_MARKS =
  // eslint-disable-next-line no-misleading-character-class -- It is given one mark at a time.
  /[\u0300-\u074f\u0870-\u08ff\u1800-\u180f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufb1d-\ufe2f]/;

/** Drops the accents that are characters of their own, as all are after `normalize('NFKD')`. */
export const withoutAccents = (text: string) =>
  text.replace(/\p{M}/gu, (mark) => (OPTIONAL_MARKS.test(mark) ? '' : mark));

/** By way of lower case, so that ß and ẞ both give SS. */
export const capitals = (text: string) => text.toLowerCase().toUpperCase();

/** For searching: lower case, without accents or Arabic vowel marks. */
export function foldText(text: string): string {
  // Greek has another sigma for the end of a word, and a search may stop in the middle of one.
  return withoutAccents(capitals(text.normalize('NFKD')))
    .toLowerCase()
    .replaceAll('ς', 'σ');
}

export const hasNoText = (text: LocalizedText | undefined) => Object.values(text ?? {}).every(isBlank);
