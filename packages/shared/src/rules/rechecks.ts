import { inEveryLanguage } from '../i18n/translator';
import type { Facts } from '../types/facts.types';
import type { Answer, Finding, Recheck, RecheckedDefect } from '../types/inspection.types';
import type { DefectReference, KnownDefect, NamedDefect } from '../types/recheck.types';
import type { Point, Section } from '../types/template.types';
import { answerKey, emptyAnswer, takesAnswer } from './answers';
import type { Check, CheckGroup } from './check.types';
import { positionsMeet, scopeOf, speaksFor, subjectOf, type DefectHolder } from './defects/defect-scope';
import { rulesOf } from './points/registry';

export interface RecheckInput {
  /** For a draft: the open defects of its truck, trailer and driver. */
  defects?: readonly KnownDefect[];
  /** For an inspection that is over: what it said of them. */
  rechecks?: readonly Recheck[];
}

type Input = RecheckInput & { facts: Facts; answers: readonly Answer[] };

const RECHECK_ID = '@recheck';

/** In a draft, the answer on a recheck's card lies among the others. No template's point id starts with `@`. */
export const isRecheckAnswer = ({ pointId }: Pick<Answer, 'pointId'>) => pointId.startsWith(RECHECK_ID);

const recheckPointId = ({ inspectionId, pointId, checkId }: DefectReference & { checkId?: string }) =>
  [RECHECK_ID, inspectionId, pointId, checkId].join(':');

/** The answer key of the card that asks about a defect. */
export const recheckKey = (defect: DefectReference & { checkId?: string }) =>
  answerKey(recheckPointId(defect), defect.instance);

// A card is drawn again only when its point is another object, and the evaluation runs at every tap.
const points = new WeakMap<object, Point>();
function pointFor(defect: NamedDefect): Point {
  const { label, critical } = defect;
  const point = points.get(defect) ?? {
    id: recheckPointId(defect),
    type: 'okNokNa',
    naAllowed: false,
    label,
    critical,
  };
  points.set(defect, point);
  return point;
}

const sections: Partial<Record<'title' | 'reportTitle', Section>> = {};
function groupOf(checks: Check[], title: keyof typeof sections): CheckGroup[] {
  if (checks.length === 0) return [];
  const section = (sections[title] ??= {
    id: RECHECK_ID,
    title: inEveryLanguage((t) => t(`recheck.${title}`)),
    points: [],
  });
  return [{ key: RECHECK_ID, section, instance: undefined, checks }];
}

/** "Repaired" is an OK, and "Still there" a NOK. That needs no evidence: the defect already has some. */
function recheckOf(defect: NamedDefect, holders: DefectHolder[], given: Partial<Answer> | undefined): Check {
  const point = pointFor(defect);
  const verdict = given?.value === 'ok' || given?.value === 'nok' ? given.value : null;
  return {
    key: recheckKey(defect),
    point,
    checkId: defect.checkId,
    instance: defect.repeat,
    answer: { ...emptyAnswer(point.id, defect.instance), ...given, value: verdict },
    verdict,
    problems: verdict ? [] : ['unanswered'],
    recheck: { ...defect, holders },
  };
}

/** One photo is enough where several cards answer one defect. The last of them asks for it. */
function askForRepairPhoto({ critical }: KnownDefect, checks: readonly Check[]) {
  const last = checks.at(-1);
  const isSettled = checks.some(({ verdict, answer }) => verdict === 'nok' || answer.photoIds.length > 0);
  if (critical && !isSettled && last?.verdict === 'ok' && !last.problems.includes('repairPhotoRequired'))
    last.problems.push('repairPhotoRequired');
}

/** The points that answer a defect for one holder. Unless each of them may close it, only those that find it again. */
function pointsAnswering(
  defect: KnownDefect,
  holder: DefectHolder,
  alike: Check[],
  hasTrailer: boolean,
  apart: boolean,
) {
  const speaking = alike.filter((check) =>
    speaksFor({ checkId: check.checkId, ...scopeOf(check, hasTrailer) }, { ...defect, holders: [holder] }),
  );
  const observes = ({ verdict, answer, problems }: Check) =>
    verdict !== 'na' && !answer.carriedFrom && (verdict !== null || problems.length > 0);
  if (!apart && speaking.every(observes)) return speaking;
  return speaking.filter((check) => check.verdict === 'nok' && observes(check));
}

/** A NOK on a point that shows one holder's defect is about that holder, until the inspector says otherwise. */
function proposeSubject(check: Check, defects: readonly KnownDefect[], hasTrailer: boolean) {
  const { verdict, answer, point, instance, checkId } = check;
  if (verdict !== 'nok' || answer.about || subjectOf(point, instance, hasTrailer)) return;
  const { position } = scopeOf(check, hasTrailer);
  const shown = defects.filter((one) => one.checkId === checkId && positionsMeet(one.position, position));
  const [about, ...others] = new Set(shown.flatMap(({ holders }) => holders));
  if (about && others.length === 0) check.answer = { ...answer, about };
}

/** Puts each defect on the points that answer it, and gives the cards for the rest. It changes `checks`. */
function placeDefects(defects: readonly KnownDefect[], checks: Check[], input: Input): Check[] {
  const hasTrailer = input.facts.trailer !== null;
  const byCheckId = new Map(defects.map(({ checkId }) => [checkId, [] as Check[]]));
  for (const check of checks) if (!rulesOf(check.point).takes) byCheckId.get(check.checkId)?.push(check);
  for (const check of [...byCheckId.values()].flat()) proposeSubject(check, defects, hasTrailer);
  const given = new Map(
    input.answers
      .filter(isRecheckAnswer)
      .map((answer) => [answerKey(answer.pointId, answer.instance), answer]),
  );

  return defects.flatMap((defect) => {
    const answer = given.get(recheckKey(defect));
    const alike = byCheckId.get(defect.checkId) ?? [];
    const answeringFor = (apart = false) =>
      defect.holders.map((holder) => pointsAnswering(defect, holder, alike, hasTrailer, apart));
    let answering = answeringFor(defect.askApart);
    // What was said on a card stands when a hidden point comes back.
    if (answer?.value && answering.every((found) => found.length > 0)) answering = answeringFor(true);
    for (const check of new Set(answering.flat())) check.defects = [...(check.defects ?? []), defect];
    for (const found of answering) askForRepairPhoto(defect, found);

    const left = defect.holders.filter((_, index) => !answering[index]?.length);
    if (left.length === 0) return [];
    const card = { ...recheckOf(defect, left, answer), defects: [defect] };
    askForRepairPhoto(defect, [card]);
    return [card];
  });
}

/** Puts a group of rechecks before the checklist's: from a draft's open defects, or from what a submission says. */
export function withRechecks(groups: CheckGroup[], input: Input): CheckGroup[] {
  const { defects, rechecks = [] } = input;
  if (defects?.length) {
    const checks = groups.flatMap((group) => group.checks);
    return [...groupOf(placeDefects(defects, checks, input), 'title'), ...groups];
  }
  const sent = rechecks.flatMap(({ defect, repaired, comment, photoIds, ...reference }) => {
    const answer = { value: repaired ? 'ok' : 'nok', comment, photoIds };
    return defect ? [recheckOf({ ...reference, ...defect }, defect.holders, answer)] : [];
  });
  return [...groupOf(sent, 'reportTitle'), ...groups];
}

/** All that a report keeps of an earlier defect. Its comment and photos may be another carrier's. */
function withoutEvidence(defect: RecheckedDefect): RecheckedDefect {
  const { checkId, position, holders, label, critical, foundAt, repeat } = defect;
  return { checkId, position, holders, label, critical, foundAt, ...(repeat && { repeat }) };
}

/** The answered cards as they are sent and stored. Undefined where there is none, as in a request without rechecks. */
export function rechecksOf(checks: readonly Check[]): Recheck[] | undefined {
  const rechecks = checks.flatMap(({ recheck, verdict, answer: { comment, photoIds } }) => {
    if (!recheck || !verdict) return [];
    const { inspectionId, pointId, instance } = recheck;
    const defect = withoutEvidence(recheck);
    return [{ inspectionId, pointId, instance, repaired: verdict === 'ok', comment, photoIds, defect }];
  });
  return rechecks.length > 0 ? rechecks : undefined;
}

/** Gives each recheck its `defect`, where the sender left that out and the server knows it. */
export const withCitedDefects = (
  rechecks: readonly Recheck[] | undefined,
  citedDefect: ((reference: DefectReference) => RecheckedDefect | undefined) | undefined,
) =>
  rechecks?.map((recheck) => {
    const defect = recheck.defect ?? citedDefect?.(recheck);
    return { ...recheck, defect: defect && withoutEvidence(defect) };
  });

/** The answers to the template's own points. An instruction has none, unless a script gave it a note or photo. */
export const checklistAnswers = (checks: readonly Check[]): Answer[] =>
  checks.flatMap(({ recheck, point, answer }) =>
    !recheck && (takesAnswer(point) || answer.comment || answer.photoIds.length > 0) ? [answer] : [],
  );

/** What a NOK's finding says of the defect that it finds again. A critical one stays so on any checklist. */
export function foundAgain({ recheck, defects, point }: Check): Partial<Finding> | undefined {
  const defect = recheck ?? defects?.find(({ critical }) => critical) ?? defects?.[0];
  if (!defect) return undefined;
  const { inspectionId, pointId, instance, foundAt } = defect;
  const [holder, ...others] = defect.holders;
  return {
    critical: point.critical || defect.critical,
    earlierDefect: { inspectionId, pointId, instance, foundAt },
    ...(recheck && { pointId, ...(others.length === 0 && { about: holder }) }),
  };
}

/** The point or card that gave a finding. */
export function checkOfFinding(finding: Finding, checks: ReadonlyMap<string, Check>): Check | undefined {
  const { earlierDefect, checkId, notRechecked, pointId, instance } = finding;
  if (notRechecked) return undefined;
  const card = earlierDefect && checks.get(recheckKey({ ...earlierDefect, checkId }));
  return card?.verdict === 'nok' ? card : checks.get(answerKey(pointId, instance));
}
