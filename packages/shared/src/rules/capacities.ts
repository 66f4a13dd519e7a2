import { LIMITS } from '../types/limits';
import { latinDigits, unambiguousText } from './numbers';

const LONGEST_LIST = 500;
const REPEATED = /^(\d{1,2}) ?[x×*] ?(\d.*)$/i;
const NUMBERED = /^\p{L}*\.? ?\d{1,2} ?[:=] ?/u;

/** Tried in turn, since commas and spaces also group digits. */
const SEPARATORS = [
  /[/;|+\n؛]|(?<=\S) ?[-–] ?/,
  /[,،] /,
  /(?<=\d{4}|\p{L})[,،](?=\d{3})/u,
  /(?<=\d{4}|\p{L}{2}|[lL³]) +(?=\d)|(?<=\d) +(?=\d)(?!\d{3}(?!\d))/u,
];

/** The amounts in a list such as "5000/7000", "5 000 L + 7 000 L" or "3 x 5000", each as it was written. */
export function splitCapacities(typed: string): string[] {
  const text = latinDigits(typed)
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  if (text.length > LONGEST_LIST) return [text];
  const separator = SEPARATORS.find((candidate) => candidate.test(text));
  return (separator ? text.split(separator) : [text]).flatMap((written) => {
    const part = written.trim().replace(NUMBERED, '');
    const [, times = '1', amount = part] = REPEATED.exec(part) ?? [];
    const count = Number(times);
    return count >= 1 && count <= LIMITS.sectionRepeats ? Array<string>(count).fill(amount) : [part];
  });
}

/** A text that `splitCapacities` reads back. */
export const capacitiesText = (litres: readonly number[]) => litres.map(unambiguousText).join(' / ');
