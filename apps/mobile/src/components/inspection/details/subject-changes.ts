import {
  chosenAtGate,
  holdsCriticalNok,
  type DraftFields,
  type MasterData,
  type WrongEntry,
} from '@loadgate/offline';
import {
  evaluateInspection,
  isBlank,
  LIMITS,
  loadKeyOf,
  rulesOf,
  SUBJECTS,
  type Subject,
} from '@loadgate/shared';
import type { DraftAnswer } from '../checklist/nok-evidence';

export interface SubjectChange {
  subject: Subject;
  before: WrongEntry;
  after: WrongEntry;
}

const isGiven = ({ value, comment, photoIds, setAside, beforeRepair }: DraftAnswer) =>
  (value !== null && value !== '') ||
  !isBlank(comment) ||
  photoIds.length > 0 ||
  !!setAside ||
  !!beforeRepair;

/** Carried answers are not the inspector's work: a change simply drops those that no longer fit. */
export const hasAnswers = ({ answers }: DraftFields) =>
  answers.some((answer) => !answer.carriedFrom && isGiven(answer));

const idOf = (subject: Subject, fields: DraftFields) =>
  subject === 'product' ? loadKeyOf(fields) : fields[`${subject}Id`];

function entryOf(subject: Subject, fields: DraftFields, master: MasterData): WrongEntry {
  const id = idOf(subject, fields);
  if (subject === 'product') {
    const nameOf = (productId: string | null) => master.products.get(productId)?.name;
    const others = Object.entries(fields.compartmentProductIds ?? {}).map(
      ([key, other]) => `${key.split('.')[1]}: ${nameOf(other) ?? '–'}`,
    );
    const name = [nameOf(fields.productId) ?? '', ...others].join(' · ').slice(0, LIMITS.shortText);
    return { subject, id, name, carrierId: null };
  }
  const chosen = chosenAtGate(fields, master);
  const name = subject === 'driver' ? chosen.driver?.fullName : chosen[subject]?.plate;
  const record = subject === 'driver' ? master.drivers.get(id) : master.vehicles.get(id);
  return { subject, id, name: name ?? '', carrierId: record?.carrierId ?? fields.carrierId };
}

/** What a change on Step 1 would replace under the answers. Naming a driver or product where none is replaces nothing. */
export function subjectChanges(before: DraftFields, after: DraftFields, master: MasterData): SubjectChange[] {
  if (!hasAnswers(before)) return [];
  return SUBJECTS.filter((subject) => {
    const [was, now] = [idOf(subject, before), idOf(subject, after)];
    return was !== now && (was !== null || subject === 'trailer');
  }).map((subject) => ({
    subject,
    before: entryOf(subject, before, master),
    after: entryOf(subject, after, master),
  }));
}

/**
 * Only the entry was wrong: the answers stay, and the report names the entry that they were first given for, unless
 * that one is chosen again. `fields` already hold the new choice.
 */
export function asCorrection(fields: DraftFields, changes: SubjectChange[]): Partial<DraftFields> {
  const wrongEntries = SUBJECTS.flatMap((subject) => {
    const change = changes.find((other) => other.subject === subject);
    const first = fields.wrongEntries.find((entry) => entry.subject === subject) ?? change?.before;
    return first && first.id !== idOf(subject, fields) ? [first] : [];
  });
  if (!changes.some(({ subject }) => subject === 'driver')) return { wrongEntries };

  // A point does not say who signs it, so any of them may be the driver's.
  const signed = new Set(
    fields.template?.sections.flatMap(({ points }) =>
      points.filter((point) => rulesOf(point).valueMedia === 'signature').map(({ id }) => id),
    ),
  );
  return { wrongEntries, answers: fields.answers.filter(({ pointId }) => !signed.has(pointId)) };
}

// prettier-ignore
const STEP_1_FIELDS = [
  'plate', 'depotId', 'vehicleId', 'trailerId', 'carrierId', 'driverId', 'productId', 'compartmentProductIds',
  'unlisted', 'byHand', 'supplied', 'template', 'follows', 'refusedPlates',
] as const satisfies (keyof DraftFields)[];

/** The start of a separate inspection: Step 1 as it now stands, and nothing that was entered after it. */
export const asNewInspection = (fields: DraftFields): Partial<DraftFields> =>
  Object.fromEntries(STEP_1_FIELDS.map((name) => [name, fields[name]]));

/** Whether starting afresh would throw away a defect, or the evidence of one. */
export function holdsDefects(fields: DraftFields, evaluatedOn: string): boolean {
  const { template, facts, answers } = fields;
  if (
    answers.some(
      ({ value, photoIds, beforeRepair }) => value === 'nok' || photoIds.length > 0 || beforeRepair,
    )
  )
    return true;
  if (holdsCriticalNok(fields, evaluatedOn)) return true;
  // Without confirmed facts a number or date cannot be judged, but a NOK has asked for a comment.
  if (!template || !facts) return answers.some(({ comment }) => !isBlank(comment));
  return evaluateInspection({ template, facts, answers, evaluatedOn }).checks.some(
    ({ verdict }) => verdict === 'nok',
  );
}
