import type { Answer } from '../../types/answer.types';
import type { Report } from '../../types/report.types';
import { answerKey, emptyAnswer } from '../answers';
import { evaluateInspection } from '../evaluate';
import { formulaInputsOf } from '../formulas/point-formulas';
import { answeredAtOf, isTooOld } from './carry-rules';
import { askAgain } from './dependencies';

/** The inspections that answers were first given in. */
export const carrySourceIds = (answers: readonly Answer[]): string[] => [
  ...new Set(answers.flatMap(({ carriedFrom }) => carriedFrom?.inspectionId ?? [])),
];

/**
 * The answers that inspecting a report's truck again starts with, at the time `now`: all but what failed, what was not
 * checked, and what depends on those. Photos stay with the report that they were taken for.
 */
export function carriedAnswers(report: Report, now: number): Answer[] {
  if (report.voided) return [];
  const own = {
    inspectionId: report.id,
    answeredAt: answeredAtOf(report),
    inspectorName: report.inspectorName,
  };
  const failed = new Set(report.findings.map(({ pointId, instance }) => answerKey(pointId, instance)));
  const checks = evaluateInspection(report).checks.filter(({ recheck }) => !recheck);

  // A calculation that failed is put right through its inputs, so they are asked again. They always come before it.
  const failedInputs = new Set<string>();
  for (const { key, point } of [...checks].reverse())
    if (failed.has(key) || failedInputs.has(point.id))
      for (const id of formulaInputsOf(point)) failedInputs.add(id);

  const offered = checks.map(({ key, verdict, answer }): Answer => {
    const { pointId, instance, value, comment, carriedFrom = own } = answer;
    const stands = (verdict === 'ok' || verdict === 'na') && !failed.has(key) && !failedInputs.has(pointId);
    return stands && !report.voidedSourceIds?.includes(carriedFrom.inspectionId)
      ? { pointId, instance, value, comment, photoIds: [], carriedFrom }
      : emptyAnswer(pointId, instance);
  });
  const answers = askAgain(
    report.template,
    offered,
    ({ carriedFrom }, { point }) => !carriedFrom || isTooOld(point, now - Date.parse(carriedFrom.answeredAt)),
  );
  return answers.some(({ carriedFrom }) => carriedFrom) ? answers : [];
}
