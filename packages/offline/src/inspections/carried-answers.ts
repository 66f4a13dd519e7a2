import {
  askAgain,
  carrySourceIds,
  contradictionsBy,
  dayIn,
  evaluateInspection,
  answerKey,
  faultsOf,
  isSameSubject,
  isTooOld,
  unchangedPoints,
  type Answer,
  type Fault,
} from '@loadgate/shared';
import type { Draft } from './draft';
import type { OutboxEntry } from './stored-inspection';

const CARRY_FIELDS = [
  'vehicleId',
  'trailerId',
  'carrierId',
  'driverId',
  'productId',
  'compartmentProductIds',
  'template',
] as const;

export const carriesAnswers = ({ answers }: Draft) => answers.some(({ carriedFrom }) => carriedFrom);

/** Asks again what a change on Step 1 no longer lets a draft carry over. */
export function withCarriedAnswersFitting(before: Draft, after: Draft): Draft {
  const { template } = before;
  if (!template || CARRY_FIELDS.every((field) => before[field] === after[field]) || !carriesAnswers(after))
    return after;
  const unchanged = after.template ? unchangedPoints(template, after.template) : new Set<string>();
  const answers = askAgain(
    template,
    after.answers,
    ({ carriedFrom }, place) =>
      !!carriedFrom && !(unchanged.has(place.point.id) && isSameSubject(before, after, place)),
  );
  // An emptied answer to a point that is gone would look like one that the inspector gave.
  const pointIds = new Set(after.template?.sections.flatMap(({ points }) => points.map(({ id }) => id)));
  const kept = new Set(after.answers);
  return { ...after, answers: answers.filter((answer) => kept.has(answer) || pointIds.has(answer.pointId)) };
}

export interface CarryKnowledge {
  now: number;
  /** The branch's. */
  timezone: string;
  /** The inspections made on this device. */
  entries: readonly OutboxEntry[];
  isVoided: (inspectionId: string) => boolean;
}

function knownFaults({ branchId, defects }: Draft, entries: readonly OutboxEntry[]): Fault[] {
  return [
    // A defect that is open contradicts an OK, whenever it was found.
    ...defects.map((defect) => ({ ...defect, at: Infinity })),
    ...entries
      .filter((entry) => entry.branchId === branchId && !entry.voided)
      .flatMap((entry) =>
        faultsOf({ ...entry, driverId: entry.driverId ?? '' }, Date.parse(entry.submittedAt)),
      ),
  ];
}

/** The keys of the answers that no longer pass as they are, such as a date that ran out at midnight. */
function failingKeys({ template, facts, answers }: Draft, evaluatedOn: string): Set<string> {
  const checks =
    template && facts ? evaluateInspection({ template, facts, answers, evaluatedOn }).checks : [];
  return new Set(
    checks.flatMap(({ key, verdict, problems }) => (verdict === 'nok' || problems.length > 0 ? key : [])),
  );
}

/** A draft's answers, with those emptied that have grown too old, lost their source, or been contradicted. */
export function standingAnswers(
  draft: Draft,
  { now, timezone, entries, isVoided }: CarryKnowledge,
): Answer[] {
  if (!draft.template || !carriesAnswers(draft)) return draft.answers;
  const isContradicted = contradictionsBy(knownFaults(draft, entries), draft.template, draft);
  const failing = failingKeys(draft, dayIn(timezone, now));
  const sourceIds = carrySourceIds(draft.answers);
  const sources = new Map(
    entries.filter(({ id }) => sourceIds.includes(id)).map((entry) => [entry.id, entry]),
  );

  return askAgain(draft.template, draft.answers, ({ pointId, instance, value, carriedFrom }, place) => {
    if (!carriedFrom) return false;
    const { inspectionId: id, answeredAt } = carriedFrom;
    const source = sources.get(id);
    return (
      isVoided(id) ||
      !!source?.voided ||
      // The server will never have an inspection that it has rejected.
      !!source?.rejections[id] ||
      isTooOld(place.point, value, { from: Date.parse(answeredAt), to: now, timezone }) ||
      failing.has(answerKey(pointId, instance)) ||
      isContradicted(place, { id, at: Date.parse(source?.submittedAt ?? answeredAt) })
    );
  });
}
