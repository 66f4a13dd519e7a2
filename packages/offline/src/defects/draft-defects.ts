import {
  answerKey,
  checkIdOf,
  recheckKey,
  type DefectHolder,
  type KnownDefect,
  type OpenDefect,
} from '@loadgate/shared';
import type { Draft, DraftDefect } from '../inspections/draft';

/** Critical ones first, then the oldest. One that stays with both tractor and trailer is listed once. */
export function listDefects(
  open: readonly OpenDefect[],
  holders: readonly { role: DefectHolder; id: string }[],
  photosOf: (defect: OpenDefect) => KnownDefect['photos'],
): DraftDefect[] {
  const listed = new Map<string, DraftDefect>();
  for (const { role, id } of holders)
    for (const defect of open.filter(({ holderId }) => holderId === id)) {
      const { inspectionId, checkId, position, foundAt } = defect;
      const { pointId, instance, label, critical, comment, repeat } = defect.finding;
      const key = recheckKey({ inspectionId, pointId, instance, checkId });
      const first = listed.get(key);
      listed.set(key, {
        ...{ inspectionId, pointId, instance, checkId, position, foundAt, label, comment },
        ...(repeat && { repeat }),
        photos: photosOf(defect),
        ...first,
        critical: critical || first?.critical === true,
        holders: [...(first?.holders ?? []), role],
        holderIds: [...(first?.holderIds ?? []), id],
      });
    }
  return [...listed.values()].sort(
    (one, other) =>
      Number(other.critical) - Number(one.critical) || Date.parse(one.foundAt) - Date.parse(other.foundAt),
  );
}

function answeredChecks({ template, answers }: Draft): Set<string> {
  if (!template) return new Set();
  const given = new Set(
    answers.filter(({ value, carriedFrom }) => value !== null && !carriedFrom).map(({ pointId }) => pointId),
  );
  const points = template.sections.flatMap((section) => section.points).filter(({ id }) => given.has(id));
  return new Set(points.map((point) => checkIdOf(template, point)));
}

/**
 * The defects that a draft asks about, given those that are open now. With `isPartial`, something could not be read,
 * so none that it had is taken away.
 */
export function followedDefects(draft: Draft, open: DraftDefect[], isPartial: boolean): DraftDefect[] {
  const before = new Map(draft.defects.map((defect) => [recheckKey(defect), defect]));
  const answered = open.length > 0 ? answeredChecks(draft) : undefined;
  const current = open.map((defect) => {
    const earlier = before.get(recheckKey(defect));
    const askApart = answered?.has(defect.checkId) && (!earlier || earlier.askApart);
    return askApart ? { ...defect, askApart } : defect;
  });

  const chosenIds = [draft.vehicleId, draft.trailerId, draft.driverId];
  const failed = new Set(
    draft.answers.filter(({ value }) => value === 'nok').map((one) => answerKey(one.pointId, one.instance)),
  );
  const isListed = ({ checkId, position, holderIds }: DraftDefect) =>
    open.some(
      (other) =>
        other.checkId === checkId &&
        other.position === position &&
        other.holderIds.some((id) => holderIds.includes(id)),
    );
  // What the inspector has just seen outweighs a closing elsewhere.
  const kept = draft.defects.filter(
    (defect) =>
      (isPartial || failed.has(recheckKey(defect))) &&
      defect.holderIds.every((id) => chosenIds.includes(id)) &&
      !isListed(defect),
  );
  return [...current, ...kept];
}
