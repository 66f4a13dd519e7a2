import type { ActionStatus } from '../types/action.types';
import type { AlertKind } from '../types/alert.types';
import { RESULTS, type Finding, type InspectionResult } from '../types/inspection.types';

export function resultOf(findings: readonly Finding[]): InspectionResult {
  if (findings.some(({ critical }) => critical)) return 'fail';
  return findings.length > 0 ? 'passWithRemarks' : 'pass';
}

export const isWorse = (result: InspectionResult, than: InspectionResult) =>
  RESULTS.indexOf(result) > RESULTS.indexOf(than);

export const criticalFirst = (findings: readonly Finding[]): Finding[] => [
  ...findings.filter(({ critical }) => critical),
  ...findings.filter(({ critical }) => !critical),
];

export function alertKindFor(result: InspectionResult): AlertKind | null {
  if (result === 'fail') return 'refused';
  return result === 'passWithRemarks' ? 'nonConformity' : null;
}

export const UNFINISHED_STATUSES = ['open', 'inProgress'] as const satisfies ActionStatus[];
