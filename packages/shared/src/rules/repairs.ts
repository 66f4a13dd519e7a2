import type { Answer, Verdict } from '../types/answer.types';
import type { AnyPoint } from '../types/template.types';
import { judgeAnswer } from './answers';
import type { Judgement, JudgeScope, PointProblem } from './points/point-rules';
import { rulesOf } from './points/registry';
import { isBlank } from './text';

type Evidence = Pick<Answer, 'comment' | 'photoIds'>;

export const missingPhoto = ({ photoRequired }: AnyPoint, { photoIds }: Evidence): PointProblem[] =>
  photoRequired && photoIds.length === 0 ? ['photoNeeded'] : [];

/** What a NOK still lacks. */
export function missingEvidence(point: AnyPoint, evidence: Evidence): PointProblem[] {
  const problems: PointProblem[] = [];
  if (isBlank(evidence.comment)) problems.push('commentRequired');
  if (point.critical && evidence.photoIds.length === 0) problems.push('photoRequired');
  else problems.push(...missingPhoto(point, evidence));
  return problems;
}

/** The answer as it was before its repair, if it has one. */
export const beforeRepairOf = <Given extends Answer>(answer: Given): Given =>
  answer.beforeRepair ? { ...answer, ...answer.beforeRepair, beforeRepair: undefined } : answer;

export const photoIdsOf = ({ photoIds, beforeRepair }: Answer) =>
  beforeRepair ? [...beforeRepair.photoIds, ...photoIds] : photoIds;

export const isRepaired = ({ verdict, answer }: { verdict: Verdict | null; answer: Answer }) =>
  verdict === 'ok' && answer.beforeRepair !== undefined;

/**
 * Judges an answer that was given again after a repair on the spot. The point stays NOK until it passes and has a new
 * photo. `now` is the judgement of the new value. Undefined where there was no repair.
 */
export function judgeRepair(point: AnyPoint, answer: Answer, now: Judgement, scope: JudgeScope) {
  const { beforeRepair } = answer;
  if (!beforeRepair) return undefined;
  // The answers that a calculated NOK came from have been corrected since, so it stands as it was noted.
  const before: Judgement = rulesOf(point).computesValue
    ? { verdict: 'nok', value: typeof beforeRepair.value === 'number' ? beforeRepair.value : null }
    : judgeAnswer(point, beforeRepairOf(answer), scope);
  if (before.verdict !== 'nok') {
    const problems: PointProblem[] = ['repairNotNok'];
    return { before, outcome: { problems } };
  }

  const problems = missingEvidence(point, beforeRepair);
  if (now.problem && now.problem !== 'unanswered') problems.push(now.problem);
  else if (now.verdict !== 'ok') problems.push('repairMustPass');
  if (answer.photoIds.every((id) => beforeRepair.photoIds.includes(id))) problems.push('repairPhotoRequired');
  const verdict: Verdict = problems.length > 0 ? 'nok' : 'ok';
  const stored = { ...answer, beforeRepair: { ...beforeRepair, value: before.value } };
  return { before, outcome: { answer: stored, verdict, problems } };
}
