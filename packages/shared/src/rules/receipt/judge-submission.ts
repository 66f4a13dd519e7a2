import type { AlertKind } from '../../types/alert.types';
import type { Language } from '../../types/common.types';
import type { OpenDefect } from '../../types/sighting.types';
import type { Facts } from '../../types/facts.types';
import type {
  Answer,
  Finding,
  InspectionResult,
  MediaEntry,
  Recheck,
  RecheckedDefect,
  Submission,
} from '../../types/inspection.types';
import type { DefectReference } from '../../types/recheck.types';
import { gateResultWording } from '../../wording/receipt-wording';
import { answerKey } from '../answers';
import { dayIn, effectiveTime } from '../calendar';
import type { Combination } from '../defects/defect-scope';
import { evaluateInspection, type Blocker, type Check } from '../evaluate';
import { checklistAnswers, rechecksOf, withCitedDefects } from '../rechecks';
import { reservedFinding } from '../record-findings';
import { alertKindFor, criticalFirst, isWorse, resultOf } from '../results';
import { mediaBlockers, usedMedia } from '../submission';
import { irregularities, type Irregularity } from './irregularities';
import { lapsedAnswerFindings, type CarryRecords } from './lapsed-answers';
import { secondLook, type ServerRecords } from './second-look';
import { withStandingDefects } from './standing-defects';

export interface Receiver extends ServerRecords {
  timezone: string;
  /** The inspector's. */
  language: Language;
  receivedAt: Date;
  /** What carried answers are checked against. Without it they are taken as they are. */
  carry?: CarryRecords;
  /** The defect that a recheck names, for one that comes without its own copy. */
  citedDefect?: (reference: DefectReference) => RecheckedDefect | undefined;
  /** The truck's and driver's defects that were open when the inspection was made, under the ids that the server has for them. */
  standing?: Combination & { defects: readonly OpenDefect[] };
}

export interface AcceptedInspection {
  accepted: true;
  facts: Facts;
  evaluatedOn: string;
  /** Those that apply, in their stored form. */
  answers: Answer[];
  /** As the inspector saw them. */
  checks: Check[];
  /** Each with its `defect`. */
  rechecks: Recheck[] | undefined;
  /** Those that the answers and signatures cite. No other is waited for. */
  media: MediaEntry[];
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

/** Keeps all that the inspector saw, and adds each of the server's findings that is new or graver. */
function withLateFindings(seen: Finding[], rechecked: Finding[], language: Language): Finding[] {
  const keyOf = ({ pointId, instance }: Finding) => answerKey(pointId, instance);
  const known = new Set(seen.map(keyOf));
  const knownAsCritical = new Set(seen.filter(({ critical }) => critical).map(keyOf));
  const late = new Map<string, Finding>();
  for (const finding of criticalFirst(rechecked)) {
    const key = keyOf(finding);
    if (late.has(key) || (finding.critical ? knownAsCritical : known).has(key)) continue;
    // An app that knows no `explanation` shows the comment.
    const comment = finding.explanation?.[language] ?? finding.comment;
    late.set(key, { ...finding, comment, foundOnReceipt: true });
  }
  return criticalFirst([...late.values(), ...seen.filter((finding) => !late.has(keyOf(finding)))]);
}

/** Nobody overrules "Do not load", so a result that was shown stands even where nothing else bears it out. */
function shownResultFindings(shown: InspectionResult, findings: Finding[]): Finding[] {
  if (!isWorse(shown, resultOf(findings))) return [];
  return [{ ...reservedFinding('@result', gateResultWording(shown)), critical: shown === 'fail' }];
}

/** Every release of the app sends all three. A refusal would leave its record on the tablet for good. */
const mayComeFromApp = ({ facts, evaluatedOn, result }: Submission) =>
  Boolean(facts && evaluatedOn && result);

/** Submit in release 0.2.0 allowed these, so a tablet may hold such work on a version that was published by then. */
const NEWER_LIMITS: Blocker['reason'][] = ['tooManyAnswers', 'tooManySignatures'];

/**
 * The server's side of Submit. Completeness is judged by the device's day and facts alone, so whatever
 * `prepareSubmission` allowed is accepted. The server's own records can then only make the result worse.
 */
export function judgeSubmission(
  submission: Submission,
  receiver: Receiver,
): AcceptedInspection | RefusedInspection {
  const { template, currentFacts, timezone, language, receivedAt } = receiver;
  const facts = submission.facts ?? currentFacts;
  const evaluatedOn = submission.evaluatedOn ?? dayIn(timezone, submission.submittedAt);
  const rechecks = withCitedDefects(submission.rechecks, receiver.citedDefect);
  const atGate = evaluateInspection({ template, ...submission, rechecks, facts, evaluatedOn });

  // An open defect that the tablet knew of can make a NOK critical, so its word is taken for that.
  const excused = mayComeFromApp(submission)
    ? ['noCriticalDefect', ...(template.predatesLimits ? NEWER_LIMITS : [])]
    : [];
  const blockers = [...atGate.blockers, ...mediaBlockers(submission, atGate.checks)].filter(
    ({ reason }) => !excused.includes(reason),
  );
  const irregular = irregularities({ ...submission, rechecks }, template.sections, facts, evaluatedOn);
  if (blockers.length > 0 || irregular.length > 0)
    return { accepted: false, blockers, irregularities: irregular };

  const answers = checklistAnswers(atGate.checks);
  const effectiveAt = effectiveTime(new Date(submission.submittedAt), receivedAt);
  const day = dayIn(timezone, effectiveAt);
  const { branchId, productId, stopped } = submission;
  const recheck = secondLook({ branchId, productId, facts, answers, day, stopped }, receiver);
  if (recheck.uncounted.length > 0 && !mayComeFromApp(submission)) {
    const keys = recheck.uncounted.map(({ unit, attribute }) => `facts.${unit}.${attribute}`);
    return {
      accepted: false,
      blockers,
      irregularities: keys.map((key) => ({ reason: 'countUnknown', key })),
    };
  }

  if (receiver.carry)
    recheck.findings.push(
      ...lapsedAnswerFindings(atGate.groups, receiver.carry, { ...submission, effectiveAt, timezone }),
    );

  const deviceResult = submission.result ?? atGate.result;
  // After a restore, the block behind an earlier, worse result may be gone. The device showed that result too.
  const earlier = submission.origin?.earlierResult ?? deviceResult;
  const shown = isWorse(earlier, deviceResult) ? earlier : deviceResult;
  const byRecords = withLateFindings(atGate.findings, recheck.findings, language);
  const { defects = [], ...knownAs } = receiver.standing ?? {};
  const seen = {
    at: effectiveAt.toISOString(),
    checks: atGate.checks,
    findings: byRecords,
    ...submission,
    ...knownAs,
    rechecks,
  };
  const explained = withStandingDefects(seen, defects, receiver);
  const findings = withLateFindings(explained, shownResultFindings(shown, explained), language);
  const result = resultOf(findings);
  return {
    accepted: true,
    facts,
    evaluatedOn,
    answers,
    checks: atGate.checks,
    rechecks: rechecksOf(atGate.checks),
    media: usedMedia(submission, atGate.checks),
    findings,
    result,
    deviceResult,
    alertKind: alertKindFor(result),
    effectiveAt,
    day,
  };
}
