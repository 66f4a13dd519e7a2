import { FORMULA_LENGTH } from '@loadgate/shared';

export type Operator = '=' | '!=' | '<' | '<=' | '>' | '>=';

/** The outline of a true-or-false expression. The sides of a comparison stay text, for the formula reader. */
export type Logic = { text: string } & (
  | { kind: 'all' | 'any'; parts: Logic[] }
  | { kind: 'not'; part: Logic }
  | { kind: 'compare'; left: string; operator: Operator; right: string }
  | { kind: 'other' }
);

const MAX_DEPTH = 20;

/** The text with whatever lies in quotes, names or brackets blanked out, so that only its own operators are found. */
function outerLevel(text: string): string {
  let depth = 0;
  return text
    .replace(/'[^']*'|"[^"]*"|\$\{[^}]*\}/g, (inner) => '#'.repeat(inner.length))
    .replace(/[^]/g, (character) => {
      if ('(['.includes(character)) return depth++ === 0 ? character : '#';
      if (')]'.includes(character)) return --depth === 0 ? character : '#';
      return depth === 0 ? character : '#';
    });
}

function splitAt(text: string, outer: string, separator: RegExp): string[] {
  const found = [...outer.matchAll(separator)];
  const starts = [0, ...found.map((match) => match.index + match[0].length)];
  return starts.map((start, at) => text.slice(start, found[at]?.index).trim());
}

export function readLogic(written: string, depth = 0): Logic {
  // Spreadsheets curl the quotes that are typed in them.
  const text = written.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim();
  if (text.length > FORMULA_LENGTH || depth > MAX_DEPTH) return { kind: 'other', text };
  const outer = outerLevel(text);
  const inner = (part: string) => readLogic(part, depth + 1);

  for (const [kind, word] of [
    ['any', /\bor\b/g],
    ['all', /\band\b/g],
  ] as const) {
    const parts = splitAt(text, outer, word);
    if (parts.length > 1) return { kind, text, parts: parts.map(inner) };
  }
  const [left = '', right, more] = splitAt(text, outer, /[<>!]?=|[<>]/g);
  const operator = /[<>!]?=|[<>]/.exec(outer)?.[0] as Operator;
  if (right !== undefined && more === undefined) return { kind: 'compare', text, left, operator, right };

  const [opening, name] = /^(not\s*)?\((?=#*\)$)/.exec(outer) ?? [];
  if (!opening) return { kind: 'other', text };
  const part = inner(text.slice(opening.length, -1));
  return name ? { kind: 'not', text, part } : part;
}

const MIRRORED = { '=': '=', '!=': '!=', '<': '>', '<=': '>=', '>': '<', '>=': '<=' } as const;

/** A comparison turned so that the side which `isSubject` comes first. */
export function aboutSubject(logic: Logic, isSubject: (side: string) => boolean) {
  if (logic.kind !== 'compare') return undefined;
  const { left, operator, right } = logic;
  if (isSubject(left)) return { subject: left, operator, other: right };
  return isSubject(right) ? { subject: right, operator: MIRRORED[operator], other: left } : undefined;
}

/** The name in `${name}`. */
export const nameIn = (text: string) => /^\$\{([^}]+)\}$/.exec(text)?.[1]?.trim();

/** The value of a quoted text, or of a number as it is written. */
export const literalIn = (text: string) =>
  /^('[^']*'|"[^"]*")$/.test(text) ? text.slice(1, -1) : numberIn(text) === undefined ? undefined : text;

export function numberIn(text: string): number | undefined {
  const digits = /^(['"]?)(-?(?:\d{1,15}(?:\.\d*)?|\.\d+))\1$/.exec(text)?.[2];
  return digits === undefined ? undefined : Number(digits);
}
