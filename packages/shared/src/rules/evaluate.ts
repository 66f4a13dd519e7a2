import type { Facts } from '../types/facts.types';
import type { Answer, Finding, InspectionResult, Instance } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { Point, Section, Verdict } from '../types/template.types';
import { answerKey, emptyAnswer, judgeValue, type Judgement, type ValueProblem } from './answers';
import { judgeCondition, meetsAnswerRule, type AnswerRule, type ConditionScope } from './conditions';
import { passedLimits } from './inspection-size';
import { recordFindings } from './record-findings';
import { instancesOf } from './repeats';
import { criticalFirst, resultOf } from './results';
import { isBlank } from './text';

export interface InspectionInput {
  template: { sections: readonly Section[] };
  facts: Facts;
  answers: readonly Answer[];
  /** The day that dates are judged by. */
  evaluatedOn: string;
  inspectorSig?: string | null;
  driverSig?: string | null;
  /** For an inspection that is over: a point that nobody asked then hides no other. */
  unansweredMayMeetRules?: boolean;
}

export type PointProblem =
  ValueProblem | 'commentRequired' | 'photoRequired' | 'signerNameRequired' | 'mediaNotListed';

/** A point that applies, in one pass through its section. */
export interface Check {
  /** The answer key. */
  key: string;
  point: Point;
  instance: Instance | undefined;
  /** With the value in its stored form, or null where it is missing or unreadable. */
  answer: Answer;
  verdict: Verdict | null;
  /** Empty once nothing more is needed for this point. */
  problems: PointProblem[];
}

/** One pass through a section that applies. Never empty. */
export interface CheckGroup {
  key: string;
  section: Section;
  instance: Instance | undefined;
  checks: Check[];
}

export type Blocker =
  | { reason: PointProblem; check: Check }
  | {
      reason:
        | 'inspectorSig'
        | 'driverSig'
        | 'tooManyPhotos'
        | 'tooManySignatures'
        | 'tooManyAnswers'
        | 'tooMuchText'
        | 'tooLarge'
        | 'countMissing';
      check?: undefined;
    };

export interface Evaluation {
  groups: CheckGroup[];
  checks: Check[];
  /** Critical ones first. */
  findings: Finding[];
  result: InspectionResult;
  /** Submit is allowed when there is none. */
  blockers: Blocker[];
}

interface Judged {
  instance: Instance | undefined;
  judgement: Judgement;
}

function problemsOf(point: Point, answer: Answer, judgement: Judgement): PointProblem[] {
  if (judgement.verdict === null) return [judgement.problem];
  const problems: PointProblem[] = [];
  if (judgement.verdict === 'nok') {
    if (isBlank(answer.comment)) problems.push('commentRequired');
    if (point.critical && answer.photoIds.length === 0) problems.push('photoRequired');
  }
  if (
    judgement.verdict === 'ok' &&
    point.type === 'signature' &&
    point.signerNameRequired &&
    isBlank(answer.signerName)
  ) {
    problems.push('signerNameRequired');
  }
  return problems;
}

/** Whether an earlier answer speaks for this pass: the same item, compartment, axle or unit where both have one. */
function concerns(
  earlier: Instance | undefined,
  current: Instance | undefined,
  sameSection: boolean,
): boolean {
  if (!earlier || !current) return true;
  if (sameSection || (earlier.kind === current.kind && current.kind !== 'manual'))
    return earlier.key === current.key;
  return !earlier.unit || !current.unit || earlier.unit === current.unit;
}

function applicableGroups(input: InspectionInput): CheckGroup[] {
  const { template, facts, answers, evaluatedOn, unansweredMayMeetRules = false } = input;
  const given = new Map(answers.map((answer) => [answerKey(answer.pointId, answer.instance), answer]));
  // Only points that apply are entered here, which is why a hidden answer can never show or hide another.
  const earlier = new Map<string, { section: Section; judged: Judged[] }>();
  const groups: CheckGroup[] = [];

  for (const section of template.sections) {
    for (const instance of instancesOf(section, facts, answers)) {
      const judgeAnswerRule = (rule: AnswerRule) => {
        const source = earlier.get(rule.pointId);
        return (source?.judged ?? []).some(
          (judged) =>
            concerns(judged.instance, instance, source?.section === section) &&
            (meetsAnswerRule(rule, judged.judgement) ||
              (unansweredMayMeetRules && judged.judgement.problem === 'unanswered')),
        );
      };
      const scope: ConditionScope = { facts, unit: instance?.unit, judgeAnswerRule };
      if (judgeCondition(section.condition, scope) === false) continue;

      const checks: Check[] = [];
      for (const point of section.points) {
        if (judgeCondition(point.condition, scope) === false) continue;
        const key = answerKey(point.id, instance?.key);
        const typed = given.get(key) ?? emptyAnswer(point.id, instance?.key);
        const judgement = judgeValue(point, typed.value, evaluatedOn);
        const answer = judgement.value === typed.value ? typed : { ...typed, value: judgement.value };
        checks.push({
          key,
          point,
          instance,
          answer,
          verdict: judgement.verdict,
          problems: problemsOf(point, answer, judgement),
        });

        const source = earlier.get(point.id) ?? { section, judged: [] };
        source.judged.push({ instance, judgement });
        earlier.set(point.id, source);
      }
      if (checks.length > 0)
        groups.push({ key: answerKey(section.id, instance?.key), section, instance, checks });
    }
  }
  return groups;
}

export function findingOf({ point, instance, answer }: Check): Finding {
  return {
    kind: 'answer',
    pointId: point.id,
    instance: answer.instance,
    critical: point.critical,
    label: point.label,
    comment: answer.comment,
    ...(instance && { repeat: instance }),
  };
}

/** The one judge of an inspection, for the app, the server, the PDF and the editor's preview. */
export function evaluateInspection(input: InspectionInput): Evaluation {
  const groups = applicableGroups(input);
  const checks = groups.flatMap((group) => group.checks);
  const findings = [
    ...recordFindings(input.facts, input.evaluatedOn),
    ...checks.filter(({ verdict }) => verdict === 'nok').map(findingOf),
  ];

  const blockers: Blocker[] = passedLimits(groups).map((reason) => ({ reason }));
  let photoCount = 0;
  for (const check of checks) {
    for (const reason of check.problems) blockers.push({ reason, check });
    photoCount += check.answer.photoIds.length;
  }
  if (photoCount > LIMITS.inspectionPhotos) blockers.push({ reason: 'tooManyPhotos' });
  const signatures = new Set(
    [input.inspectorSig, input.driverSig, ...checks.map(signatureIdOf)].filter(Boolean),
  );
  if (signatures.size > LIMITS.inspectionSignatures) blockers.push({ reason: 'tooManySignatures' });
  if (!input.inspectorSig) blockers.push({ reason: 'inspectorSig' });
  if (!input.driverSig) blockers.push({ reason: 'driverSig' });

  return {
    groups,
    checks,
    findings: criticalFirst(findings),
    result: resultOf(findings),
    blockers,
  };
}

/** The id of the signature that answers a signature point. */
export function signatureIdOf({ point, verdict, answer }: Check): string | null {
  return point.type === 'signature' && verdict === 'ok' && typeof answer.value === 'string'
    ? answer.value
    : null;
}
