import type { Answer } from '../../types/answer.types';
import type { Report } from '../../types/report.types';
import { answerKey, emptyAnswer } from '../answers';
import { evaluateInspection, type Check } from '../evaluate';
import { formulaInputsOf } from '../formulas/point-formulas';
import { answeredAtOf, isTooOld } from './carry-rules';
import { askAgain } from './dependencies';

/** The inspections that answers were first given in. */
export const carrySourceIds = (answers: readonly Answer[]): string[] => [
  ...new Set(answers.flatMap(({ carriedFrom }) => carriedFrom?.inspectionId ?? [])),
];

/** Returns what gives each of a report's `checks` as a carried answer, or empty if it failed or was not checked. */
export function offeredAnswers(report: Report, checks: readonly Check[]): (check: Check) => Answer {
  const own = {
    inspectionId: report.id,
    answeredAt: answeredAtOf(report),
    inspectorName: report.inspectorName,
  };
  const failed = new Set(report.findings.map(({ pointId, instance }) => answerKey(pointId, instance)));

  // A calculation that failed is put right through its inputs, so they are asked again. They always come before it.
  const failedInputs = new Set<string>();
  for (const { key, point } of [...checks].reverse())
    if (failed.has(key) || failedInputs.has(point.id))
      for (const id of formulaInputsOf(point)) failedInputs.add(id);

  return ({ key, verdict, answer }) => {
    const { pointId, instance, value, comment, carriedFrom = own } = answer;
    const stands = (verdict === 'ok' || verdict === 'na') && !failed.has(key) && !failedInputs.has(pointId);
    // The server does not say which of a report's lesser carried answers had lapsed.
    const mayHaveLapsed = carriedFrom !== own && failed.has('@carried');
    return stands && !mayHaveLapsed && !report.voidedSourceIds?.includes(carriedFrom.inspectionId)
      ? { pointId, instance, value, comment, photoIds: [], carriedFrom }
      : emptyAnswer(pointId, instance);
  };
}

/**
 * The answers that inspecting a report's truck again starts with, at the time `now`: all but what failed, what was not
 * checked, and what depends on those. Photos stay with the report that they were taken for.
 */
export function carriedAnswers(report: Report, now: number): Answer[] {
  if (report.voided) return [];
  const { template, timezone } = report;
  const checks = evaluateInspection(report).checks.filter(({ recheck }) => !recheck);
  const answers = askAgain(
    template,
    checks.map(offeredAnswers(report, checks)),
    ({ value, carriedFrom }, { point }) =>
      !carriedFrom || isTooOld(point, value, { from: Date.parse(carriedFrom.answeredAt), to: now, timezone }),
  );
  return answers.some(({ carriedFrom }) => carriedFrom) ? answers : [];
}
