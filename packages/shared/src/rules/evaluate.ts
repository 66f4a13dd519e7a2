import type { Facts } from '../types/facts.types';
import type { Answer, Finding, InspectionResult, Instance } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { AnyPoint, Section } from '../types/template.types';
import { answerKey, emptyAnswer, judgeAnswer } from './answers';
import type { Check, CheckGroup } from './check.types';
import { checkIdOf, type CheckedTemplate } from './checks';
import { judgeCondition, meetsAnswerRule, type AnswerRule, type ConditionScope } from './conditions';
import { passedLimits } from './inspection-size';
import type { Judgement, PointProblem } from './points/point-rules';
import { rulesOf } from './points/registry';
import { foundAgain, withRechecks, type RecheckInput } from './rechecks';
import { recordFindings } from './record-findings';
import { instancesOf } from './repeats';
import { criticalFirst, resultOf } from './results';
import { isBlank } from './text';

export type { Check, CheckGroup };

export interface InspectionInput extends RecheckInput {
  template: CheckedTemplate;
  facts: Facts;
  answers: readonly Answer[];
  /** The day that dates are judged by. */
  evaluatedOn: string;
  inspectorSig?: string | null;
  driverSig?: string | null;
  /** For an inspection that is over: a point that nobody asked then hides no other. */
  unansweredMayMeetRules?: boolean;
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

function problemsOf(point: AnyPoint, answer: Answer, { verdict, problem }: Judgement): PointProblem[] {
  if (problem) return [problem];
  if (verdict === 'ok') return rulesOf(point).missingParts?.(point, answer) ?? [];
  const problems: PointProblem[] = [];
  if (verdict === 'nok') {
    if (isBlank(answer.comment)) problems.push('commentRequired');
    if (point.critical && answer.photoIds.length === 0) problems.push('photoRequired');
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
  const sources = new Map<string, { section: Section; judged: Judged[] }>();
  const groups: CheckGroup[] = [];

  for (const section of template.sections) {
    for (const instance of instancesOf(section, facts, answers)) {
      const earlier = (pointId: string) => {
        const source = sources.get(pointId);
        return (source?.judged ?? [])
          .filter((judged) => concerns(judged.instance, instance, source?.section === section))
          .map(({ judgement }) => judgement);
      };
      const judgeAnswerRule = (rule: AnswerRule) =>
        earlier(rule.pointId).some(
          (judgement) =>
            meetsAnswerRule(rule, judgement) ||
            (unansweredMayMeetRules && judgement.problem === 'unanswered'),
        );
      const scope: ConditionScope = { facts, unit: instance?.unit, judgeAnswerRule };
      if (judgeCondition(section.condition, scope) === false) continue;

      const checks: Check[] = [];
      for (const point of section.points) {
        if (judgeCondition(point.condition, scope) === false) continue;
        const key = answerKey(point.id, instance?.key);
        const typed = given.get(key) ?? emptyAnswer(point.id, instance?.key);
        const judgement = judgeAnswer(point, typed, { today: evaluatedOn, facts, instance, earlier });
        const answer = judgement.value === typed.value ? typed : { ...typed, value: judgement.value };
        checks.push({
          key,
          point,
          checkId: checkIdOf(template, point),
          instance,
          answer,
          verdict: judgement.verdict,
          problems: problemsOf(point, answer, judgement),
        });

        const source = sources.get(point.id) ?? { section, judged: [] };
        source.judged.push({ instance, judgement });
        sources.set(point.id, source);
      }
      if (checks.length > 0)
        groups.push({ key: answerKey(section.id, instance?.key), section, instance, checks });
    }
  }
  return groups;
}

export function findingOf(check: Check): Finding {
  const { point, checkId, instance, answer } = check;
  const about = instance?.unit ? undefined : (point.about ?? answer.about);
  return {
    kind: 'answer',
    pointId: point.id,
    checkId,
    instance: answer.instance,
    critical: point.critical,
    label: point.label,
    comment: answer.comment,
    ...(instance && { repeat: instance }),
    ...(about && { about }),
    ...foundAgain(check),
  };
}

/** The one judge of an inspection, for the app, the server, the PDF and the editor's preview. */
export function evaluateInspection(input: InspectionInput): Evaluation {
  const groups = withRechecks(applicableGroups(input), input);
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
  return rulesOf(point).valueMedia === 'signature' && verdict === 'ok' && typeof answer.value === 'string'
    ? answer.value
    : null;
}
