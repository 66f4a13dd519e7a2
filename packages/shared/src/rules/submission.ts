import type { AlertKind } from '../types/alert.types';
import type { Facts, VehicleFacts } from '../types/facts.types';
import type { Answer, Finding, InspectionResult, MediaEntry, Submission } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { Section } from '../types/template.types';
import { answerKey } from './answers';
import { dayIn, effectiveTime } from './calendar';
import { evaluateInspection, signatureIdOf, type Blocker, type Check, type Evaluation } from './evaluate';
import { alertKindFor, isWorse, resultOf } from './results';

type Template = { sections: readonly Section[] };

/** An inspection as the device holds it at Submit: with typed text, hidden answers and discarded media. */
export type FilledInspection = Submission & { facts: Facts; evaluatedOn: string };

const mediaIdsOf = (check: Check) => [signatureIdOf(check), ...check.answer.photoIds];

/** Keeps only what applies, in its stored form. The device sends `submission` once `blockers` is empty. */
export function prepareSubmission(
  filled: FilledInspection,
  template: Template,
): { submission: FilledInspection; evaluation: Evaluation; blockers: Blocker[] } {
  const evaluation = evaluateInspection({ ...filled, template });
  const used = new Set([filled.inspectorSig, filled.driverSig, ...evaluation.checks.flatMap(mediaIdsOf)]);
  const submission = {
    ...filled,
    result: evaluation.result,
    answers: evaluation.checks.map(({ answer }) => answer),
    media: filled.media.filter(({ id }) => used.has(id)),
  };
  const blockers = [...evaluation.blockers, ...mediaBlockers(submission, evaluation.checks)];
  // Leaves room for what a manager adds when sending it on the author's behalf.
  if (new TextEncoder().encode(JSON.stringify(submission)).length > LIMITS.jsonBytes - 100)
    blockers.push({ reason: 'tooLarge' });
  return { submission, evaluation, blockers };
}

function mediaBlockers({ media, inspectorSig, driverSig }: Submission, checks: Check[]): Blocker[] {
  const kinds = new Map(media.map(({ id, kind }) => [id, kind]));
  const unlisted = (id: string | null, kind: MediaEntry['kind']) => id !== null && kinds.get(id) !== kind;
  const blockers: Blocker[] = checks
    .filter(
      (check) =>
        unlisted(signatureIdOf(check), 'signature') ||
        check.answer.photoIds.some((id) => unlisted(id, 'photo')),
    )
    .map((check) => ({ reason: 'mediaNotListed', check }));
  if (unlisted(inspectorSig, 'signature')) blockers.push({ reason: 'inspectorSig' });
  if (unlisted(driverSig, 'signature')) blockers.push({ reason: 'driverSig' });
  if (media.filter(({ kind }) => kind === 'photo').length > LIMITS.inspectionPhotos)
    blockers.push({ reason: 'tooManyPhotos' });
  return blockers;
}

/** Something that no device would send. `key` is an answer key or a media id. */
export interface Irregularity {
  reason: 'unknownPoint' | 'unknownInstance' | 'answeredTwice' | 'listedTwice';
  key: string;
}

/** A misspelt point or instance must not pass for a hidden one: it may hold a NOK. */
function irregularities({ answers, media }: Submission, template: Template): Irregularity[] {
  const repeats = new Map(
    template.sections.flatMap(({ points, repeat }) =>
      points.map(({ id }) => [id, repeat?.kind ?? 'none'] as const),
    ),
  );
  const found: Irregularity[] = [];
  const answered = new Set<string>();
  for (const { pointId, instance } of answers) {
    const key = answerKey(pointId, instance);
    const repeat = repeats.get(pointId);
    if (!repeat) found.push({ reason: 'unknownPoint', key });
    else if (!isInstanceKey(repeat, instance)) found.push({ reason: 'unknownInstance', key });
    else if (answered.has(key)) found.push({ reason: 'answeredTwice', key });
    answered.add(key);
  }
  const listed = new Set<string>();
  for (const { id } of media) {
    if (listed.has(id)) found.push({ reason: 'listedTwice', key: id });
    listed.add(id);
  }
  return found;
}

function isInstanceKey(repeat: NonNullable<Section['repeat']>['kind'] | 'none', key: string): boolean {
  if (repeat === 'none') return key === '';
  if (repeat === 'manual') return /^[1-9]\d*$/.test(key) && Number(key) <= LIMITS.sectionRepeats;
  return (repeat === 'unit' ? /^(vehicle|trailer)$/ : /^(vehicle|trailer)\.[1-9]\d*$/).test(key);
}

export interface Receiver {
  template: Template;
  /** The facts as the server's records give them now. */
  currentFacts: Facts;
  timezone: string;
  receivedAt: Date;
}

export interface AcceptedInspection {
  accepted: true;
  facts: Facts;
  evaluatedOn: string;
  /** Those that apply, in their stored form. */
  answers: Answer[];
  findings: Finding[];
  result: InspectionResult;
  deviceResult: InspectionResult;
  alertKind: AlertKind | null;
  /** When it counts as made, and that day in the branch's time zone. */
  effectiveAt: Date;
  day: string;
}

export interface RefusedInspection {
  accepted: false;
  blockers: Blocker[];
  irregularities: Irregularity[];
}

/** The points that applied stay as they were; only what can expire or be blocked comes from today's records. */
function withCurrentStanding(facts: Facts, current: Facts): Facts {
  const unit = (seen: VehicleFacts, now: VehicleFacts | null) =>
    now ? { ...seen, documents: now.documents, blockedReason: now.blockedReason } : seen;
  return {
    ...facts,
    vehicle: unit(facts.vehicle, current.vehicle),
    trailer: facts.trailer ? unit(facts.trailer, current.trailer) : null,
    carrier: { ...facts.carrier, documents: current.carrier.documents },
    driver: current.driver,
  };
}

/** Adds what the server's own date and records show, where that makes the result worse. */
function withLateFindings(seen: Finding[], rechecked: Finding[]): Finding[] {
  if (!isWorse(resultOf(rechecked), resultOf(seen))) return seen;
  const keyOf = ({ pointId, instance }: Finding) => answerKey(pointId, instance);
  const seenAsCritical = new Map(seen.map((finding) => [keyOf(finding), finding.critical]));
  const late = rechecked.filter((finding) => {
    const wasCritical = seenAsCritical.get(keyOf(finding));
    return wasCritical === undefined || (finding.critical && !wasCritical);
  });
  const lateKeys = new Set(late.map(keyOf));
  return [
    ...late.map((finding) => ({ ...finding, foundOnReceipt: true })),
    ...seen.filter((finding) => !lateKeys.has(keyOf(finding))),
  ];
}

/**
 * The server's side of Submit. Completeness is judged by the device's day and facts alone,
 * so whatever `prepareSubmission` allowed is accepted.
 */
export function judgeSubmission(
  submission: Submission,
  { template, currentFacts, timezone, receivedAt }: Receiver,
): AcceptedInspection | RefusedInspection {
  const facts = submission.facts ?? currentFacts;
  const evaluatedOn = submission.evaluatedOn ?? dayIn(timezone, submission.submittedAt);
  const atGate = evaluateInspection({ ...submission, template, facts, evaluatedOn });

  const blockers = [...atGate.blockers, ...mediaBlockers(submission, atGate.checks)];
  const irregular = irregularities(submission, template);
  if (blockers.length > 0 || irregular.length > 0)
    return { accepted: false, blockers, irregularities: irregular };

  const answers = atGate.checks.map(({ answer }) => answer);
  const effectiveAt = effectiveTime(new Date(submission.submittedAt), receivedAt);
  const day = dayIn(timezone, effectiveAt);
  const recheck = evaluateInspection({
    template,
    answers,
    facts: withCurrentStanding(facts, currentFacts),
    evaluatedOn: day,
  });
  const findings = withLateFindings(atGate.findings, recheck.findings);
  const result = resultOf(findings);
  const deviceResult = submission.result ?? atGate.result;
  return {
    accepted: true,
    facts,
    evaluatedOn,
    answers,
    findings,
    result,
    deviceResult,
    alertKind: alertKindFor(result, deviceResult),
    effectiveAt,
    day,
  };
}
