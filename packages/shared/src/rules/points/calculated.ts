import { calculatedText } from '../../wording/calculation-wording';
import { calculate } from '../formulas/calculate';
import { nearestNumber } from '../formulas/exact';
import { calculatedLimits, judgeCalculation, resultOfWorked } from '../formulas/limits';
import { formulaColumn, formulaSchema, numberPoint, quantityText } from './number';
import { definePointType } from './point-rules';

const withoutOdometer = <Parts extends { odometer?: unknown }>({ odometer, ...others }: Parts) => others;

/** A number that nobody types. Its limits, unit and columns are those of a number; its decimals are only for show. */
export const calculatedPoint = definePointType(
  { formula: formulaSchema, ...withoutOdometer(numberPoint.settings) },
  {
    needsValue: false,
    computesValue: true,
    takesNotApplicable: () => false,
    judge(point, _answer, scope) {
      const value = calculate(point.formula ?? '', scope);
      const exact = resultOfWorked(value);
      const calculation = { value, ...calculatedLimits(point, scope) };
      return judgeCalculation(point, calculation, exact, exact ? nearestNumber(exact) : null);
    },
    valueMedia: null,

    valueText(point, { value }, reader, calculation) {
      if (typeof value !== 'number') return reader.t('calculation.noResult');
      return calculation
        ? calculatedText(point, calculation, reader)
        : quantityText(value, point, reader.language);
    },
    requirementText: numberPoint.requirementText,
    problemText: (_point, problem, { t }) => (problem === 'unanswered' ? t('calculation.waits') : undefined),
    settingTexts: { formula: (formula) => formula ?? '', ...withoutOdometer(numberPoint.settingTexts) },

    canFail: numberPoint.canFail,
    *publishingProblems(point) {
      if (!point.formula) yield 'formulaMissing';
      yield* numberPoint.publishingProblems(point);
    },

    readBy: numberPoint.readBy,
    unit: numberPoint.unit,

    texts: {},
    columns: { formula: formulaColumn('formula'), ...withoutOdometer(numberPoint.columns) },
    columnAtFault: { ...numberPoint.columnAtFault, formulaMissing: 'formula' },
  },
);
