import type { Facts } from '../types/facts.types';
import type { Answer, Finding, InspectionResult, Instance, Stop } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { AnyPoint, Section } from '../types/template.types';
import { aboutOf, answerKey, emptyAnswer, judgeAnswer } from './answers';
import type { Check, CheckGroup } from './check.types';
import { checkIdOf, type CheckedTemplate } from './checks';
import { concerns } from './concerns';
import type { AnswerRule, ConditionScope } from './condition.types';
import { judgeCondition, meetsAnswerRule } from './conditions';
import { homesOf } from './formulas/passes';
import { passedLimits } from './inspection-size';
import { noteRecords, withKnownFindings } from './known/known-checks';
import { refuse, type Judgement, type PointProblem } from './points/point-rules';
import { rulesOf } from './points/registry';
import { foundAgain, withRechecks, type RecheckInput } from './rechecks';
import { recordFindings } from './record-findings';
import {
  beforeRepairOf,
  isRepaired,
  judgeRepair,
  missingEvidence,
  missingPhoto,
  photoIdsOf,
} from './repairs';
import { countIn, countPointOf, judgedAsCount } from './repeat-counts';
import { instancesOf } from './repeats';
import { criticalFirst, resultOf } from './results';
import { isExcused, lacksDefect, turnedAwayFinding, uncheckedIfUncalculated } from './turning-away';
import { createUsedCodes } from './used-codes';

export type { Check, CheckGroup };

export interface InspectionInput extends RecheckInput {
  template: CheckedTemplate;
  facts: Facts;
  answers: readonly Answer[];
  /** The day that dates are judged by. */
  evaluatedOn: string;
  inspectorSig?: string | null;
  driverSig?: string | null;
  /** The truck is turned away, so most of what is missing blocks nothing. */
  stopped?: Stop;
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
        | 'noCriticalDefect'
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
  beforeRepair: Judgement | undefined;
}

const UNANSWERED = refuse('unanswered');

function problemsOf(point: AnyPoint, answer: Answer, { verdict, problem }: Judgement): PointProblem[] {
  if (problem) return [problem];
  if (verdict === 'ok')
    return [...(rulesOf(point).missingParts?.(point, answer) ?? []), ...missingPhoto(point, answer)];
  return verdict === 'nok' ? missingEvidence(point, answer) : [];
}

function applicableGroups(input: InspectionInput): CheckGroup[] {
  const { template, facts, answers, evaluatedOn, unansweredMayMeetRules = false } = input;
  const given = new Map(answers.map((answer) => [answerKey(answer.pointId, answer.instance), answer]));
  // Only points that apply are entered here, which is why a hidden answer can never show or hide another.
  const sources = new Map<string, { section: Section; judged: Judged[] }>();
  const groups: CheckGroup[] = [];
  const { firstUseOf, noteCode } = createUsedCodes();
  const judgedOf = (pointId: string) => sources.get(pointId)?.judged ?? [];
  // The points that are hidden only until an earlier one is answered. A formula waits for them.
  const pending = new Map<string, Omit<Judged, 'beforeRepair'>[]>();
  const judgedOrPending = (pointId: string) => [...judgedOf(pointId), ...(pending.get(pointId) ?? [])];
  const checklist = { homes: homesOf(template.sections), judgedOf: judgedOrPending };
  const countPoints = new Set(template.sections.map(countPointOf));

  for (const section of template.sections) {
    const count = sources.get(countPointOf(section) ?? '')?.judged[0]?.judgement;
    const counted = count && count.verdict !== 'na' && { counted: true as const };
    for (const instance of instancesOf(section, facts, answers, countIn(count?.value))) {
      const concerning = (pointId: string) => {
        const source = sources.get(pointId);
        return (source?.judged ?? []).filter((judged) =>
          concerns(judged.instance, instance, source?.section === section),
        );
      };
      const earlier = (pointId: string) => concerning(pointId).map(({ judgement }) => judgement);
      const judgeAnswerRule = (rule: AnswerRule) =>
        concerning(rule.pointId).some(
          ({ judgement, beforeRepair }) =>
            meetsAnswerRule(rule, judgement) ||
            // What a NOK led to still applies after its repair.
            (beforeRepair !== undefined && meetsAnswerRule(rule, beforeRepair)) ||
            (unansweredMayMeetRules && judgement.problem === 'unanswered'),
        );
      const scope: ConditionScope = { facts, unit: instance?.unit, instance, judgeAnswerRule };
      const isOpen = ({ pointId }: AnswerRule) =>
        judgedOrPending(pointId).some(
          (judged) =>
            judged.judgement.problem &&
            concerns(judged.instance, instance, checklist.homes.get(pointId)?.section === section),
        );
      const ahead = {
        ...scope,
        judgeAnswerRule: (rule: AnswerRule) => judgeAnswerRule(rule) || isOpen(rule),
      };
      if (judgeCondition(section.condition, ahead) === false) continue;
      const sectionApplies = judgeCondition(section.condition, scope) !== false;

      const checks: Check[] = [];
      for (const point of section.points) {
        if (!sectionApplies || judgeCondition(point.condition, scope) === false) {
          if (judgeCondition(point.condition, ahead) !== false)
            pending.set(point.id, [...(pending.get(point.id) ?? []), { instance, judgement: UNANSWERED }]);
          continue;
        }
        const key = answerKey(point.id, instance?.key);
        const typed = given.get(key) ?? emptyAnswer(point.id, instance?.key);
        const judgeScope = { today: evaluatedOn, facts, section, instance, earlier, checklist, firstUseOf };
        const alone = judgeAnswer(point, typed, judgeScope);
        const judgement = countPoints.has(point.id) ? judgedAsCount(alone) : alone;
        const answer = judgement.value === typed.value ? typed : { ...typed, value: judgement.value };
        const repair = judgeRepair(point, answer, judgement, judgeScope);
        const check: Check = {
          key,
          point,
          checkId: checkIdOf(template, point),
          instance,
          answer,
          verdict: judgement.verdict,
          problems: problemsOf(point, answer, judgement),
          ...(judgement.calculation && { calculation: judgement.calculation }),
          ...repair?.outcome,
        };
        checks.push(noteCode(input.stopped ? uncheckedIfUncalculated(check) : check));

        const source = sources.get(point.id) ?? { section, judged: [] };
        source.judged.push({ instance, judgement, beforeRepair: repair?.before });
        sources.set(point.id, source);
      }
      for (const check of checks) noteRecords(check, facts);
      if (checks.length > 0)
        groups.push({ key: answerKey(section.id, instance?.key), section, instance, checks, ...counted });
    }
  }
  return groups;
}

export function findingOf(check: Check): Finding {
  const { point, checkId, instance, answer } = check;
  const about = instance?.unit ? undefined : (aboutOf(point) ?? answer.about);
  return {
    kind: 'answer',
    pointId: point.id,
    checkId,
    instance: answer.instance,
    critical: point.critical,
    label: point.label,
    comment: beforeRepairOf(answer).comment,
    ...(instance && { repeat: instance }),
    ...(about && { about }),
    ...foundAgain(check),
  };
}

const repairFindingOf = (check: Check): Finding => ({ ...findingOf(check), critical: false, repaired: true });

/** The one judge of an inspection, for the app, the server, the PDF and the editor's preview. */
export function evaluateInspection(input: InspectionInput): Evaluation {
  const groups = withRechecks(applicableGroups(input), input);
  const checks = groups.flatMap((group) => group.checks);
  const { stopped } = input;
  const found = [
    ...(stopped ? [turnedAwayFinding(stopped)] : []),
    ...recordFindings(input.facts, input.evaluatedOn),
    ...checks.filter(({ verdict }) => verdict === 'nok').map(findingOf),
    ...checks.filter(isRepaired).map(repairFindingOf),
  ];
  const findings = withKnownFindings(found, checks, input.evaluatedOn);

  const blockers: Blocker[] = passedLimits(groups).map((reason) => ({ reason }));
  let photoCount = 0;
  for (const check of checks) {
    for (const reason of check.problems) blockers.push({ reason, check });
    photoCount += photoIdsOf(check.answer).length;
  }
  if (photoCount > LIMITS.inspectionPhotos) blockers.push({ reason: 'tooManyPhotos' });
  const signatures = new Set(
    [input.inspectorSig, input.driverSig, ...checks.map(signatureIdOf)].filter(Boolean),
  );
  if (signatures.size > LIMITS.inspectionSignatures) blockers.push({ reason: 'tooManySignatures' });
  if (!input.inspectorSig) blockers.push({ reason: 'inspectorSig' });
  if (!input.driverSig) blockers.push({ reason: 'driverSig' });
  if (stopped && lacksDefect(stopped, findings)) blockers.push({ reason: 'noCriticalDefect' });

  return {
    groups,
    checks,
    findings: criticalFirst(findings),
    result: resultOf(findings),
    blockers: stopped ? blockers.filter((blocker) => !isExcused(blocker, stopped)) : blockers,
  };
}

/** The id of the signature that answers a signature point. */
export function signatureIdOf({ point, verdict, answer }: Check): string | null {
  return rulesOf(point).valueMedia === 'signature' && verdict === 'ok' && typeof answer.value === 'string'
    ? answer.value
    : null;
}
