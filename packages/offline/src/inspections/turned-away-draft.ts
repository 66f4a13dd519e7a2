import {
  answerKey,
  beforeRepairOf,
  checkTitle,
  evaluateInspection,
  factsFrom,
  LIMITS,
  mapCompartments,
  NO_DRIVER,
  NO_TEMPLATE,
  photoIdsOf,
  type Answer,
  type Check,
  type Facts,
  type Reader,
  type Stop,
  type TemplateSnapshot,
  fieldsUsedBy,
} from '@loadgate/shared';
import type { MasterData } from '../cache/master-data';
import type { Draft } from './draft';
import { chosenAtGate } from './draft-facts';
import { draftLoad } from './draft-load';
import { typedNoks } from './stranded-defects';
import { askedGaps, withSupplied } from './supplied-facts';

type Detailed = Draft & { facts: Facts; template: TemplateSnapshot };

interface Gate {
  records: MasterData;
  evaluatedOn: string;
  /** For the notes that go on the report. */
  reader: Reader;
}

/** What Step 1 holds so far. Null without a truck, its carrier and a depot, which every report is filed under. */
function factsSoFar(draft: Draft, records: MasterData): Facts | null {
  const { vehicle, trailer = null, driver = NO_DRIVER } = chosenAtGate(draft, records);
  const [carrier, depot] = [records.carriers.get(draft.carrierId), records.depots.get(draft.depotId)];
  if (!vehicle || !carrier || !depot) return null;
  const product = records.products.get(draft.productId) ?? null;
  const documentTypes = records.documentTypes.all;
  const compartmentProducts = product
    ? draftLoad(draft, { vehicle, trailer }, records).compartmentProducts
    : undefined;
  const ownFields = fieldsUsedBy(draft.template?.sections ?? [], records.ownFields.all);
  const facts = factsFrom({
    ownFields,
    vehicle,
    trailer,
    carrier,
    driver,
    depot,
    product,
    compartmentProducts,
    documentTypes,
  });
  return withSupplied(
    facts,
    askedGaps(draft.template?.sections ?? [], facts, draft.supplied),
    draft.supplied,
  );
}

function withDetails(draft: Draft, { records, evaluatedOn }: Gate): Detailed | null {
  const known = draft.facts ?? factsSoFar(draft, records);
  if (!known) return null;
  const isNamed = !draft.turningAway?.driverUnnamed && chosenAtGate(draft, records).driver !== undefined;
  const { id: noDriverId, archived, ...noDriver } = NO_DRIVER;
  const facts = isNamed ? known : { ...known, driver: { ...noDriver, documents: [] } };
  const template = draft.template ?? NO_TEMPLATE;
  const isTooLarge = evaluateInspection({ ...draft, template, facts, evaluatedOn }).blockers.some(
    ({ reason }) => reason === 'tooManyAnswers' || reason === 'tooMuchText',
  );
  return {
    ...draft,
    facts,
    template: isTooLarge ? NO_TEMPLATE : template,
    driverId: isNamed ? draft.driverId : noDriverId,
    trailerId: facts.trailer && draft.trailerId,
    productId: facts.product && draft.productId,
    compartmentProductIds:
      facts.compartmentProducts && mapCompartments(facts.compartmentProducts, ({ id }) => id),
  };
}

/** The answers as a report can hold them, and a note of each thing that it cannot. */
function settleAnswers(draft: Detailed, original: Draft, { evaluatedOn, reader }: Gate) {
  const { t } = reader;
  const notes: string[] = [];
  const note = (check: Check, ...words: string[]) =>
    notes.push([checkTitle(check, reader), ...words].filter(Boolean).join(' · '));
  const checksOf = (answers: Answer[]) => evaluateInspection({ ...draft, answers, evaluatedOn }).checks;
  const typed = new Map(draft.answers.map((given) => [answerKey(given.pointId, given.instance), given]));

  const repairsSettled = checksOf(draft.answers).map((check): Answer => {
    const { key, answer, problems } = check;
    const isUnfinished = answer.beforeRepair ? problems.length > 0 : problems.includes('repairPhotoRequired');
    if (!isUnfinished) return typed.get(key) ?? answer;
    note(check, t('turnAway.kept.repair'), answer.beforeRepair ? answer.comment : '');
    return answer.beforeRepair
      ? { ...beforeRepairOf(answer), photoIds: [...new Set(photoIdsOf(answer))] }
      : { ...answer, value: null };
  });

  const checks = checksOf(repairsSettled);
  for (const check of checks) {
    if (check.verdict !== null || check.problems.every((problem) => problem === 'unanswered')) continue;
    note(check, t('turnAway.kept.unreadable', { typed: String(typed.get(check.key)?.value ?? '') }));
  }
  const asked = new Set(checks.map(({ key }) => key));
  for (const nok of typedNoks(original.template ?? NO_TEMPLATE, draft.answers, evaluatedOn)) {
    const defect = [checkTitle(nok, reader), nok.answer.comment].filter(Boolean).join(' · ');
    if (!asked.has(nok.key)) notes.push(t('turnAway.kept.noLongerAsked', { defect }));
  }
  return { answers: checks.map(({ answer }) => answer), notes };
}

/**
 * A draft as it is filed if the truck is turned away now, from any step. The draft itself stays as it was, so the
 * inspector can still go back. Null while Step 1 lacks what every report needs.
 */
export function asTurnedAway(draft: Draft, gate: Gate) {
  const detailed = withDetails(draft, gate);
  if (!detailed) return null;
  const { answers, notes } = settleAnswers(detailed, draft, gate);
  const { reason, note = '' } = draft.turningAway ?? {};
  const stopped: Stop = { reason: reason ?? 'other', note: note.trim() };
  const comment = [draft.comment, ...notes].filter(Boolean).join('\n').slice(0, LIMITS.longText);
  return { filed: { ...detailed, answers, comment, stopped, driverSig: null }, notes };
}
