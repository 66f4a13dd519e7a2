import {
  evaluateInspection,
  morePointsMayFollow,
  type Check,
  type Evaluation,
  type InspectionInput,
} from '@loadgate/shared';
import { shallow } from 'zustand/shallow';

export type PointFilter = 'all' | 'missing' | 'nok';

export const isMissing = (check: Check) => check.problems.length > 0;

export const FILTERS: Record<PointFilter, (check: Check) => boolean> = {
  all: () => true,
  missing: isMissing,
  nok: ({ verdict }) => verdict === 'nok',
};

export interface ChecklistState {
  template: InspectionInput['template'];
  facts: InspectionInput['facts'];
  hasTrailer: boolean;
  evaluation: Evaluation;
  moreMayFollow: boolean;
  /** By answer key. A check keeps its identity until its card has something new to show. */
  checks: ReadonlyMap<string, Check>;
  /** For the list's rows: it changes only when a point appears or disappears, so its verdicts may be old. */
  outline: Evaluation;
  /** The key of the point that was last scrolled to or worked on. */
  current?: string;
  /** Whether that point is outlined, because the list jumped to it. */
  spotlit?: boolean;
}

type Worked = NonNullable<Check['calculation']>['value'];

const isSameWork = (before: Worked, after: Worked) =>
  before === after || JSON.stringify(before) === JSON.stringify(after);

const showsTheSame = (before: Check, after: Check) =>
  before.point === after.point &&
  before.verdict === after.verdict &&
  before.answer.about === after.answer.about &&
  (['value', 'min', 'max'] as const).every((part) =>
    isSameWork(before.calculation?.[part], after.calculation?.[part]),
  ) &&
  shallow(before.defects, after.defects) &&
  // Why a seal is NOK can change while it stays so.
  (before.point.type !== 'scan' ||
    (before.answer.value === after.answer.value &&
      before.sameCodeAs?.point === after.sameCodeAs?.point &&
      before.sameCodeAs?.instance?.key === after.sameCodeAs?.instance?.key)) &&
  before.problems.length === after.problems.length &&
  before.problems.every((problem, index) => problem === after.problems[index]);

export function judgeChecklist(input: InspectionInput, previous?: ChecklistState): ChecklistState {
  const evaluation = evaluateInspection(input);
  const checks = new Map<string, Check>();
  let samePoints = previous?.template === input.template && previous.checks.size === evaluation.checks.length;
  for (const check of evaluation.checks) {
    const before = previous?.checks.get(check.key);
    samePoints &&= before !== undefined;
    checks.set(check.key, before && showsTheSame(before, check) ? before : check);
  }
  samePoints &&= evaluation.groups.every(
    ({ counted }, at) => counted === previous?.outline.groups[at]?.counted,
  );
  return {
    template: input.template,
    facts: input.facts,
    hasTrailer: input.facts.trailer !== null,
    evaluation,
    moreMayFollow: morePointsMayFollow(input.template.sections, input.facts, evaluation.checks),
    checks,
    outline: previous && samePoints ? previous.outline : evaluation,
  };
}

/** The first incomplete point after `key`, or from the top when there is no key. */
export function missingAfter({ checks }: Evaluation, key: string | undefined): Check | undefined {
  const start = checks.findIndex((check) => check.key === key);
  return checks.find((check, index) => index > start && isMissing(check));
}
