import { FORMULA_FIELDS } from '../rules/formulas/formula-fields';
import type { FieldReference, Formula, FormulaOperator } from '../rules/formulas/formula.types';
import type { Call } from '../rules/formulas/passes';
import { awaitsValue, type FormulaPiece, openBrackets, piecesOf } from '../rules/formulas/pieces';
import { readFormula } from '../rules/formulas/read-formula';
import { findOwnField } from '../rules/own-fields/own-values';
import { localize } from '../rules/text';
import type { OwnFieldFact } from '../types/own-field.types';
import type { Point } from '../types/template.types';
import { pointName } from './condition-wording';
import { formatNumber } from './formats';
import type { Reader } from './reader';

interface FormulaNames {
  points: ReadonlyMap<string, Point>;
  ownFields?: readonly OwnFieldFact[];
}

const OPERATOR_NAMES = { '+': 'plus', '-': 'minus', '*': 'times', '/': 'dividedBy' } as const;

export const operatorText = (operator: FormulaOperator, { t }: Reader) =>
  t(`formula.operator.${OPERATOR_NAMES[operator]}`);

/** Works on the digits, so that none is rounded away. */
function constantText(digits: string, { language }: Reader): string {
  const [whole, decimals] = digits.split('.');
  const mark = formatNumber(0.5, language).replace(/\d/g, '');
  return formatNumber(Number(whole), language) + (decimals ? mark + decimals : '');
}

function fieldName({ subject, key }: FieldReference, { ownFields }: FormulaNames, reader: Reader): string {
  const builtIn = FORMULA_FIELDS[subject].find((each) => each === key);
  if (builtIn) return reader.t(`formula.field.${builtIn}`);
  const own = subject === 'compartment' ? undefined : findOwnField(ownFields, subject, key);
  return reader.t('templates.sentence.quoted', { text: localize(own?.label, reader.languages) || key });
}

function callText({ name, args }: Call, names: FormulaNames, reader: Reader): string {
  const { t } = reader;
  const [first, second] = args;
  const [value = '', ...others] = args.map((argument) => formulaTreeText(argument, names, reader));
  if (first?.kind === 'field' && first.subject === 'unit' && name === 'sum' && !second)
    return t('formula.together', { name: fieldName(first, names, reader) });
  if (first?.kind === 'field' && first.subject === 'trailer' && name === 'coalesce' && others.join() === '0')
    return t('formula.orZero', { value });
  const rest =
    name === 'round' ? others.map((decimals) => t('formula.decimals', { value: decimals })) : others;
  const isPlain = !second && first?.kind !== 'operation';
  return t(`formula.call.${name}`, { value: isPlain ? value : `(${[value, ...rest].join('; ')})` });
}

const adds = (operator: FormulaOperator) => operator === '+' || operator === '-';

/** Words are read from start to end, so a product inside a sum gets the brackets that symbols do without. */
export function formulaTreeText(formula: Formula, names: FormulaNames, reader: Reader): string {
  const plain = (part: Formula) => formulaTreeText(part, names, reader);
  const enclosed = (part: Formula) => (part.kind === 'operation' ? `(${plain(part)})` : plain(part));
  switch (formula.kind) {
    case 'number':
      return constantText(formula.digits, reader);
    case 'point':
      return pointName(names.points.get(formula.pointId), reader);
    case 'field':
      return reader.t(`formula.of.${formula.subject}`, { name: fieldName(formula, names, reader) });
    case 'negate':
      return `−${enclosed(formula.operand)}`;
    case 'call':
      return callText(formula, names, reader);
    case 'operation': {
      const { left, operator, right } = formula;
      const runsOn = left.kind === 'operation' && adds(left.operator) === adds(operator);
      return `${runsOn ? plain(left) : enclosed(left)} ${operatorText(operator, reader)} ${enclosed(right)}`;
    }
  }
}

export function pieceText(piece: FormulaPiece, names: FormulaNames, reader: Reader): string {
  if (piece.kind === 'value') return formulaTreeText(piece.value, names, reader);
  if (piece.kind === 'operator') return operatorText(piece.operator, reader);
  if (piece.kind === 'openSum') return reader.t('formula.call.sum', { value: '(' });
  return piece.kind === 'open' ? '(' : ')';
}

/** "(sum of “Litres” times product’s density) plus vehicle’s “Tare”". A half-built formula ends in "…". */
export function formulaText(text: string | undefined, names: FormulaNames, reader: Reader): string {
  if (!text) return '';
  const { tree } = readFormula(text);
  if (tree) return formulaTreeText(tree, names, reader);
  const pieces = piecesOf(text);
  if (!pieces) return text;
  const unfinished = awaitsValue(pieces) || openBrackets(pieces) > 0;
  const words = pieces.map((piece) => pieceText(piece, names, reader)).concat(unfinished ? '…' : []);
  return words.reduce((all, word) => all + (all.endsWith('(') || word === ')' ? '' : ' ') + word, '').trim();
}
