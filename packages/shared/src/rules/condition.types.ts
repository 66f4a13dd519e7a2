import type { Instance, Unit } from '../types/answer.types';
import type { Facts } from '../types/facts.types';
import type { FactGap } from '../types/gap.types';
import type { ConditionRule } from '../types/template.types';

/** True, false, or undecided for want of these facts. Undecided shows the point: a gap never hides a check. */
export type Outcome = boolean | FactGap[];

export type AnswerRule = Extract<ConditionRule, { pointId: string }>;

export interface ConditionScope {
  facts: Facts;
  /** The vehicle or trailer that the current repeat is about. */
  unit: Unit | undefined;
  instance?: Instance;
  judgeAnswerRule: (rule: AnswerRule) => Outcome;
}
