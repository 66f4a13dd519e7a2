import type { Facts } from '../types/facts.types';
import type { MediaEntry, Submission } from '../types/inspection.types';
import { LIMITS } from '../types/limits';
import type { KnownDefect } from '../types/recheck.types';
import type { CheckedTemplate as Template } from './checks';
import { unknownCounts, withZeroAsUnknown } from './counts';
import { evaluateInspection, signatureIdOf, type Blocker, type Check, type Evaluation } from './evaluate';
import { checklistAnswers, rechecksOf } from './rechecks';
import { photoIdsOf } from './repairs';

/** An inspection as the device holds it at Submit: with typed text, hidden answers and discarded media. */
export type FilledInspection = Submission & { facts: Facts; evaluatedOn: string };

const mediaIdsOf = (check: Check) => [signatureIdOf(check), ...photoIdsOf(check.answer)];

/** The entries that a signature or an answer that applies cites. The limits on those bound this list. */
export function usedMedia({ media, inspectorSig, driverSig }: Submission, checks: Check[]): MediaEntry[] {
  const used = new Set([inspectorSig, driverSig, ...checks.flatMap(mediaIdsOf)]);
  return media.filter(({ id }) => used.has(id));
}

/** Step 1 asks for these numbers, but a draft begun with an earlier release may lack one. */
function lacksCount(filled: FilledInspection, template: Template): boolean {
  const facts = withZeroAsUnknown(filled.facts);
  return unknownCounts(evaluateInspection({ ...filled, facts, template }).groups, facts).length > 0;
}

/** Keeps only what applies, in its stored form. The device sends `submission` once `blockers` is empty. */
export function prepareSubmission(
  filled: FilledInspection,
  template: Template,
  defects?: readonly KnownDefect[],
): { submission: FilledInspection; evaluation: Evaluation; blockers: Blocker[] } {
  const evaluation = evaluateInspection({ ...filled, template, defects });
  const submission = {
    ...filled,
    result: evaluation.result,
    answers: checklistAnswers(evaluation.checks),
    rechecks: rechecksOf(evaluation.checks),
    media: usedMedia(filled, evaluation.checks),
  };
  const blockers = [...evaluation.blockers, ...mediaBlockers(submission, evaluation.checks)];
  if (!filled.stopped && lacksCount(submission, template)) blockers.push({ reason: 'countMissing' });
  // Leaves room for what a manager adds when sending it on the author's behalf.
  if (new TextEncoder().encode(JSON.stringify(submission)).length > LIMITS.jsonBytes - 100)
    blockers.push({ reason: 'tooLarge' });
  return { submission, evaluation, blockers };
}

export function mediaBlockers({ media, inspectorSig, driverSig }: Submission, checks: Check[]): Blocker[] {
  const kinds = new Map(media.map(({ id, kind }) => [id, kind]));
  const unlisted = (id: string | null, kind: MediaEntry['kind']) => id !== null && kinds.get(id) !== kind;
  const blockers: Blocker[] = checks
    .filter(
      (check) =>
        unlisted(signatureIdOf(check), 'signature') ||
        photoIdsOf(check.answer).some((id) => unlisted(id, 'photo')),
    )
    .map((check) => ({ reason: 'mediaNotListed', check }));
  if (unlisted(inspectorSig, 'signature')) blockers.push({ reason: 'inspectorSig' });
  if (unlisted(driverSig, 'signature')) blockers.push({ reason: 'driverSig' });
  return blockers;
}
