import type { Formula, FormulaOperator } from './formula.types';
import { readFormula } from './read-formula';
import { writeFormula } from './write-formula';

/** One step of a formula as the menus build it, from start to end. A value is anything that one menu entry gives. */
export type FormulaPiece =
  | { kind: 'value'; value: Formula }
  | { kind: 'operator'; operator: FormulaOperator }
  | { kind: 'open' | 'openSum' | 'close' };

/** A formula that is wanted and not begun. It cannot be read, so it stops publishing. */
export const UNBEGUN_FORMULA = '?';

const REFERENCE = String.raw`\$\{[^}]+\}`;
const VALUE = [
  String.raw`(?:sum|count|min|max)\(\s*${REFERENCE}\s*\)`,
  String.raw`coalesce\(\s*\$\{trailer\.[^}]+\}\s*,\s*0\s*\)`,
  REFERENCE,
  String.raw`[\d.]+`,
];
const TOKEN = new RegExp([...VALUE, String.raw`sum\(|div|\S`].join('|'), 'g');

const SIGNS = new Map<string, FormulaPiece>([
  ...(['+', '-', '*', '/'] as const).map((operator) => [operator, { kind: 'operator', operator }] as const),
  ['div', { kind: 'operator', operator: '/' }],
  ['(', { kind: 'open' }],
  ['sum(', { kind: 'openSum' }],
  [')', { kind: 'close' }],
]);

const opens = (piece: FormulaPiece | undefined) => piece?.kind === 'open' || piece?.kind === 'openSum';

export const awaitsValue = (pieces: readonly FormulaPiece[]) =>
  !['value', 'close'].includes(pieces.at(-1)?.kind ?? '');

export const openBrackets = (pieces: readonly FormulaPiece[]) =>
  pieces.filter(opens).length - pieces.filter(({ kind }) => kind === 'close').length;

/** The pieces of a formula, finished or not. Undefined where the menus could not have built it. */
export function piecesOf(text: string): FormulaPiece[] | undefined {
  const pieces: FormulaPiece[] = [];
  for (const token of text === UNBEGUN_FORMULA ? [] : (text.match(TOKEN) ?? [])) {
    const value = SIGNS.has(token) ? undefined : readFormula(token).tree;
    const piece = value ? ({ kind: 'value', value } as const) : SIGNS.get(token);
    if (!piece || (piece.kind === 'value' || opens(piece)) !== awaitsValue(pieces)) return undefined;
    if (piece.kind === 'close' && openBrackets(pieces) === 0) return undefined;
    pieces.push(piece);
  }
  return pieces;
}

export const writePieces = (pieces: readonly FormulaPiece[]) =>
  pieces
    .map((piece) => {
      if (piece.kind === 'value') return writeFormula(piece.value);
      if (piece.kind === 'operator') return ` ${piece.operator} `;
      return { open: '(', openSum: 'sum(', close: ')' }[piece.kind];
    })
    .join('')
    .trim();

/** Takes a value out together with its operation, and any brackets that it would leave empty. */
export function withoutValue(pieces: readonly FormulaPiece[], index: number): FormulaPiece[] {
  let [start, end] = [index, index + 1];
  while (opens(pieces[start - 1]) && pieces[end]?.kind === 'close') [start, end] = [start - 1, end + 1];
  if (pieces[start - 1]?.kind === 'operator') start--;
  else if (pieces[end]?.kind === 'operator') end++;
  return [...pieces.slice(0, start), ...pieces.slice(end)];
}
