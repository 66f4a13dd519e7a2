import type { AnyPoint } from '../../types/template.types';
import { POINT_RULES } from '../points/registry';
import { FORMULA_SETTINGS, type FormulaSetting } from './formula.types';
import { readFormula, referencesIn } from './read-formula';

/** The formulas that a point goes by. A draft may also hold some from an earlier type. */
export const formulasOf = (point: AnyPoint): [FormulaSetting, string][] =>
  FORMULA_SETTINGS.flatMap((name) => {
    const text = point[name];
    return text && name in POINT_RULES[point.type].settings ? [[name, text]] : [];
  });

export const hasFormulas = (point: AnyPoint) => formulasOf(point).length > 0;

export const formulaTreesOf = (point: AnyPoint) =>
  formulasOf(point).flatMap(([, text]) => readFormula(text).tree ?? []);

/** The ids of the points that a point's formulas read. */
export const formulaInputsOf = (point: AnyPoint): string[] =>
  formulaTreesOf(point)
    .flatMap((tree) => referencesIn(tree))
    .flatMap((reference) => (reference.kind === 'point' ? reference.pointId : []));
