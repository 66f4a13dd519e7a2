import { latinDigits } from './numbers';

// The pattern of a seal or label is a mask with one place for each character, such as `AA-999999`.

const PLACES: Record<string, { fits: RegExp; examples: string } | undefined> = {
  A: { fits: /\p{L}/u, examples: 'ABCDEFGH' },
  '9': { fits: /\d/, examples: '123456789' },
  '*': { fits: /[\p{L}\d]/u, examples: 'X7' },
};

/** Without what keyboards and scanners vary: the script of digits, the kind of dash, spacing and invisible marks. */
export const tidyCode = (text: string) =>
  latinDigits(text.replace(/\p{Cf}/gu, '').normalize('NFKC'))
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const codeInCapitals = (text: string) => tidyCode(text).toUpperCase().normalize('NFKC');

/** Two codes are the same seal when only case, spacing and punctuation differ. */
export const codeKey = (code: string) => codeInCapitals(code).replace(/[^\p{L}\p{M}\d]/gu, '') || code;

/** One for each character of a code. A backslash stays with the character that it makes literal. */
const placesOf = (pattern: string): string[] => codeInCapitals(pattern).match(/\\?./gu) ?? [];

const literalOf = (place: string) => place.replace(/^\\(?=.)/u, '');

/** `unfinished` is the beginning of a code that fits. */
export function fitOf(code: string, pattern: string): 'fits' | 'unfinished' | 'differs' {
  const [characters, places] = [[...codeInCapitals(code)], placesOf(pattern)];
  const agrees = characters.every((character, index) => {
    const place = places[index] ?? '';
    return PLACES[place]?.fits.test(character) ?? character === literalOf(place);
  });
  if (!agrees) return 'differs';
  return characters.length === places.length ? 'fits' : 'unfinished';
}

/** A code that fits: `AB-123456` for `AA-999999`. */
export function exampleCode(pattern: string): string {
  const counts = new Map<string, number>();
  const characters = placesOf(pattern).map((place) => {
    const examples = PLACES[place]?.examples;
    const count = counts.get(place) ?? 0;
    counts.set(place, count + 1);
    return examples ? examples[count % examples.length] : literalOf(place);
  });
  return characters.join('');
}

/** What would make every real code fail. */
export function patternProblem(pattern: string): 'emptyPattern' | 'patternIsExpression' | undefined {
  const places = placesOf(pattern);
  if (places.some((place) => /^[[{^$|]$/.test(place)) || /\\[dw]/.test(pattern)) return 'patternIsExpression';
  return places.at(-1) === '\\' || !places.some((place) => PLACES[place]) ? 'emptyPattern' : undefined;
}
