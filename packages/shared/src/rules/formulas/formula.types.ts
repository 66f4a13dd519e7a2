export const FORMULA_LENGTH = 1000;

/** The records that a formula can read. `unit` and `compartment` are those that the current repeat is about. */
export const FORMULA_SUBJECTS = [
  'vehicle',
  'trailer',
  'unit',
  'compartment',
  'driver',
  'carrier',
  'product',
] as const;
export type FormulaSubject = (typeof FORMULA_SUBJECTS)[number];

/** The least and the most arguments of each function. */
export const FORMULA_FUNCTIONS = {
  sum: [1, Infinity],
  count: [1, Infinity],
  min: [1, Infinity],
  max: [1, Infinity],
  round: [1, 2],
  abs: [1, 1],
  coalesce: [2, Infinity],
} as const;
export type FormulaFunction = keyof typeof FORMULA_FUNCTIONS;

export type FormulaOperator = '+' | '-' | '*' | '/';

export interface FieldReference {
  kind: 'field';
  subject: FormulaSubject;
  key: string;
}
export type FormulaReference = { kind: 'point'; pointId: string } | FieldReference;

export type Formula =
  | FormulaReference
  /** Digits with an optional point and no sign, kept as text so that they stay exact. */
  | { kind: 'number'; digits: string }
  | { kind: 'negate'; operand: Formula }
  | { kind: 'operation'; operator: FormulaOperator; left: Formula; right: Formula }
  | { kind: 'call'; name: FormulaFunction; args: Formula[] };

/** The settings of a point that hold a formula. */
export const FORMULA_SETTINGS = ['formula', 'minFormula', 'maxFormula'] as const;
export type FormulaSetting = (typeof FORMULA_SETTINGS)[number];
