import type { Answer } from '../../types/answer.types';
import type { Report } from '../../types/report.types';
import type { TemplateSnapshot } from '../../types/template.types';
import { emptyAnswer } from '../answers';
import { dayIn } from '../calendar';
import { evaluateInspection } from '../evaluate';
import { offeredAnswers } from './carry-over';
import { isSameSubject, unchangedPoints, type CarrySubject } from './carry-rules';
import { askAgain } from './dependencies';

export const hasDayPoints = ({ sections }: Pick<TemplateSnapshot, 'sections'>) =>
  sections.some(({ points }) => points.some(({ goodForDay }) => goodForDay));

interface Visit extends CarrySubject {
  template: TemplateSnapshot;
}

/**
 * The OKs that a truck's visit takes over from its earlier ones that day, for the points that are good for the day.
 * The latest word on a point decides. One that is asked again is listed too, empty.
 */
export function dayAnswers(reports: readonly Report[], visit: Visit, now: number): Answer[] {
  const latest = new Map<string, Answer>();
  const oldestFirst = reports
    .filter(
      ({ voided, vehicleId, template }) =>
        !voided && vehicleId === visit.vehicleId && template.id === visit.template.id,
    )
    .sort((one, other) => Date.parse(one.submittedAt) - Date.parse(other.submittedAt));

  for (const report of oldestFirst) {
    const today = dayIn(report.timezone, now);
    const unchanged = unchangedPoints(report.template, visit.template);
    const evaluation = evaluateInspection(report);
    const offer = offeredAnswers(report, evaluation.checks);
    for (const { section, checks } of evaluation.groups) {
      for (const check of checks) {
        const { key, point, verdict } = check;
        const speaks =
          verdict !== null && unchanged.has(point.id) && isSameSubject(report, visit, { ...check, section });
        if (!speaks && latest.has(key)) continue;
        const answer = speaks && point.goodForDay && verdict === 'ok' ? offer(check) : undefined;
        const isToday =
          answer?.carriedFrom && dayIn(report.timezone, answer.carriedFrom.answeredAt) === today;
        latest.set(key, isToday ? answer : emptyAnswer(point.id, check.answer.instance));
      }
    }
  }

  const marked = new Set(
    visit.template.sections.flatMap(({ points }) =>
      points.flatMap(({ id, goodForDay }) => (goodForDay ? id : [])),
    ),
  );
  const answers = askAgain(visit.template, [...latest.values()], ({ carriedFrom }) => !carriedFrom);
  return answers.some(({ carriedFrom }) => carriedFrom)
    ? answers.filter(({ pointId }) => marked.has(pointId))
    : [];
}
