import type { ActionStatus } from '../types/action.types';
import type { AlertKind } from '../types/alert.types';
import { RESULTS, type Finding, type InspectionResult } from '../types/inspection.types';

export function resultOf(findings: readonly Finding[]): InspectionResult {
  if (findings.some(({ critical }) => critical)) return 'fail';
  return findings.length > 0 ? 'passWithRemarks' : 'pass';
}

export const isWorse = (result: InspectionResult, than: InspectionResult) =>
  RESULTS.indexOf(result) > RESULTS.indexOf(than);

/** An inspection has at most one alert, for the worst of the results that it was given. */
export function alertKindFor(...results: InspectionResult[]): AlertKind | null {
  if (results.includes('fail')) return 'refused';
  return results.includes('passWithRemarks') ? 'nonConformity' : null;
}

export const UNFINISHED_STATUSES = ['open', 'inProgress'] as const satisfies ActionStatus[];
