import jsep from 'jsep';
import {
  type Formula,
  FORMULA_FUNCTIONS,
  FORMULA_LENGTH,
  FORMULA_SUBJECTS,
  type FormulaFunction,
  type FormulaOperator,
  type FormulaReference,
} from './formula.types';

const MAX_DEPTH = 20;
const DIGITS = /^(\d{1,15}(\.\d{0,15})?|\.\d{1,15})$/;
const REFERENCE = /\$\{([^}]+)\}/g;
const OPERATORS: Record<string, FormulaOperator> = { '+': '+', '-': '-', '*': '*', '/': '/', div: '/' };

jsep.addBinaryOp('div', 10);

export type FormulaFault = 'formulaUnreadable' | 'formulaTooBig' | 'formulaFunction';
export type FormulaReading = { tree: Formula; fault?: undefined } | { tree?: undefined; fault: FormulaFault };

class FormulaError extends Error {
  readonly fault: FormulaFault;
  constructor(fault: FormulaFault) {
    super(fault);
    this.fault = fault;
  }
}

function referenceNamed(name: string): FormulaReference {
  const subject = FORMULA_SUBJECTS.find((each) => name.startsWith(`${each}.`));
  return subject
    ? { kind: 'field', subject, key: name.slice(subject.length + 1) }
    : { kind: 'point', pointId: name };
}

function bracketDepth(text: string): number {
  let [depth, deepest] = [0, 0];
  for (const character of text) {
    if (character === '(') deepest = Math.max(deepest, ++depth);
    if (character === ')') depth--;
  }
  return deepest;
}

const isFunction = (name: string): name is FormulaFunction => Object.hasOwn(FORMULA_FUNCTIONS, name);

const isDecimalCount = (formula: Formula) =>
  formula.kind === 'number' && /^(\d|1[0-5])$/.test(formula.digits);

function parse(text: string): Formula {
  if (text.length > FORMULA_LENGTH) throw new FormulaError('formulaTooBig');
  if (/[^\w\s.,()*/+-]/.test(text.replace(REFERENCE, ' '))) throw new FormulaError('formulaUnreadable');
  // jsep reads JavaScript, so each reference goes in as a name: $0, $1 and so on.
  const references = new Map<string, FormulaReference>();
  const source = text.replace(REFERENCE, (_all, name: string) => {
    references.set(`$${references.size}`, referenceNamed(name.trim()));
    return ` $${references.size - 1} `;
  });
  if (bracketDepth(source) > MAX_DEPTH || /([+-]\s*){20}/.test(source))
    throw new FormulaError('formulaTooBig');

  let commas = 0;
  function convert(expression: jsep.Expression): Formula {
    const node = expression as jsep.CoreExpression;
    if (node.type === 'Literal' && DIGITS.test(node.raw))
      return { kind: 'number', digits: node.raw.replace(/^\./, '0.').replace(/\.$/, '') };
    if (node.type === 'Literal' && /^[\d.]+$/.test(node.raw)) throw new FormulaError('formulaTooBig');
    const reference = node.type === 'Identifier' && references.get(node.name);
    if (reference) return reference;
    if (node.type === 'UnaryExpression') {
      const operand = convert(node.argument);
      return node.operator === '-' ? { kind: 'negate', operand } : operand;
    }
    const operator = node.type === 'BinaryExpression' && OPERATORS[node.operator];
    if (operator)
      return { kind: 'operation', operator, left: convert(node.left), right: convert(node.right) };
    if (node.type !== 'CallExpression') throw new FormulaError('formulaUnreadable');

    const callee = node.callee as jsep.CoreExpression;
    if (callee.type !== 'Identifier' || references.has(callee.name))
      throw new FormulaError('formulaUnreadable');
    if (!isFunction(callee.name)) throw new FormulaError('formulaFunction');
    const [least, most] = FORMULA_FUNCTIONS[callee.name];
    if (node.arguments.length < least || node.arguments.length > most)
      throw new FormulaError('formulaFunction');
    const args = node.arguments.map(convert);
    if (callee.name === 'round' && args[1] && !isDecimalCount(args[1]))
      throw new FormulaError('formulaFunction');
    commas += node.arguments.length - 1;
    return { kind: 'call', name: callee.name, args };
  }

  const tree = convert(jsep(source.replace(/\s/g, ' ')));
  // jsep lets a space stand for a comma, which would read sum(1 000) as 1.
  if (commas !== source.split(',').length - 1) throw new FormulaError('formulaUnreadable');
  return tree;
}

// Every tap evaluates every formula of the template, so each text is parsed once.
const readings = new Map<string, FormulaReading>();
const KEPT_READINGS = 10_000;

/** Never throws. The tree is shared between callers, so do not change it. */
export function readFormula(text: string): FormulaReading {
  let reading = readings.get(text);
  if (reading) return reading;
  try {
    reading = { tree: parse(text) };
  } catch (error) {
    reading = { fault: error instanceof FormulaError ? error.fault : 'formulaUnreadable' };
  }
  if (readings.size >= KEPT_READINGS) readings.clear();
  readings.set(text, reading);
  return reading;
}

export function partsOf(formula: Formula): Formula[] {
  if (formula.kind === 'call') return formula.args;
  if (formula.kind === 'operation') return [formula.left, formula.right];
  return formula.kind === 'negate' ? [formula.operand] : [];
}

/** In the order written, repeats included. */
export function referencesIn(formula: Formula, found: FormulaReference[] = []): FormulaReference[] {
  if (formula.kind === 'point' || formula.kind === 'field') found.push(formula);
  for (const part of partsOf(formula)) referencesIn(part, found);
  return found;
}

/** Points the references at other points, and leaves the rest of the text as it was written. */
export const withPointIds = (text: string, idFor: (pointId: string) => string) =>
  text.replace(REFERENCE, (written, name: string) => {
    const reference = referenceNamed(name.trim());
    return reference.kind === 'point' ? `\${${idFor(reference.pointId)}}` : written;
  });
