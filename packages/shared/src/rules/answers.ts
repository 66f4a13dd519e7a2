import type { Answer, AnswerValue } from '../types/answer.types';
import type { AnyPoint } from '../types/template.types';
import { type Judgement, type JudgeScope, refuse } from './points/point-rules';
import { rulesOf } from './points/registry';
import { isBlank } from './text';

/** Names one answer of an inspection. Point ids cannot hold the bar. */
export const answerKey = (pointId: string, instance = '') => (instance ? `${pointId}|${instance}` : pointId);

export const emptyAnswer = (pointId: string, instance = ''): Answer => ({
  pointId,
  instance,
  value: null,
  comment: '',
  photoIds: [],
});

export const optionsOf = (point: AnyPoint) => rulesOf(point).options?.(point) ?? [];

export const unitOf = (point: AnyPoint) => rulesOf(point).unit?.(point);

/** False for an instruction, which no counter counts. */
export const takesAnswer = (point: Pick<AnyPoint, 'type'>) => rulesOf(point).takes !== 'nothing';

/** Whom a point's NOK is about, where the template says. */
export const aboutOf = (point: AnyPoint) => point.about ?? rulesOf(point).usuallyAbout;

const takesNotApplicable = (point: AnyPoint) => rulesOf(point).takesNotApplicable?.(point) ?? true;

export const allowsNotApplicable = (point: AnyPoint) =>
  point.naAllowed !== false && takesNotApplicable(point);

const isEmpty = (value: AnswerValue) =>
  Array.isArray(value) ? value.length === 0 : typeof value !== 'number' && isBlank(value ?? '');

export function judgeAnswer(point: AnyPoint, answer: Answer, scope: JudgeScope): Judgement {
  const rules = rulesOf(point);
  const { value } = answer;
  if (rules.needsValue && isEmpty(value)) {
    const calculation = rules.limitsAhead?.(point, scope);
    return { ...refuse('unanswered'), ...(calculation && { calculation }) };
  }
  if (value === 'na' && takesNotApplicable(point))
    return point.naAllowed === false ? refuse('naNotAllowed') : { verdict: 'na', value };
  return rules.judge(point, answer, scope);
}

/** A value on its own, with no facts and no earlier answers. */
export const judgeValue = (point: AnyPoint, value: AnswerValue, today: string) =>
  judgeAnswer(point, { ...emptyAnswer(point.id), value }, { today, earlier: () => [] });
