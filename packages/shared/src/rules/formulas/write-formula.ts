import type { Formula, FormulaOperator } from './formula.types';

const BINDING: Record<FormulaOperator, number> = { '+': 1, '-': 1, '*': 2, '/': 2 };

/** Whether a part of an operation or a negation needs brackets to be read back as the same tree. */
export function needsBrackets(part: Formula, whole: Formula, side: 'left' | 'right'): boolean {
  if (part.kind !== 'operation') return false;
  if (whole.kind !== 'operation') return whole.kind === 'negate';
  return BINDING[part.operator] < BINDING[whole.operator] + (side === 'right' ? 1 : 0);
}

export function writeFormula(formula: Formula): string {
  const part = (inner: Formula, side: 'left' | 'right') =>
    needsBrackets(inner, formula, side) ? `(${writeFormula(inner)})` : writeFormula(inner);
  switch (formula.kind) {
    case 'number':
      return formula.digits;
    case 'point':
      return `\${${formula.pointId}}`;
    case 'field':
      return `\${${formula.subject}.${formula.key}}`;
    case 'negate':
      return `-${part(formula.operand, 'right')}`;
    case 'operation':
      return `${part(formula.left, 'left')} ${formula.operator} ${part(formula.right, 'right')}`;
    case 'call':
      return `${formula.name}(${formula.args.map(writeFormula).join(', ')})`;
  }
}
