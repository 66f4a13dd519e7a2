import type { OpenDefect } from '../../types/sighting.types';
import { isBlank } from '../text';
import { repairIn, type Observation, type Observed } from './observe';

const timeOf = (instant: string) => Date.parse(instant);

/** Sightings with the same key are one defect while they are open. */
export const defectKey = ({
  branchId,
  holderId,
  checkId,
  position,
}: Pick<OpenDefect, 'branchId' | 'holderId' | 'checkId' | 'position'>) =>
  [branchId, holderId, position, checkId].join('|');

type Sighting = Pick<
  OpenDefect,
  'branchId' | 'holderId' | 'checkId' | 'position' | 'lastSeenAt' | 'reopenedAt'
>;

/** The OK with which this inspection closes a sighting, if it does. It must be later than the sighting, and than its reopening. */
export function closingAnswer(inspection: Observed, sighting: Sighting): Observation | undefined {
  const { lastSeenAt, reopenedAt = lastSeenAt } = sighting;
  const isLater = timeOf(inspection.at) > Math.max(timeOf(lastSeenAt), timeOf(reopenedAt));
  return isLater && inspection.branchId === sighting.branchId ? repairIn(inspection, sighting) : undefined;
}

function joinTwo(earlier: OpenDefect, later: OpenDefect): OpenDefect {
  const { photoIds, photoPaths } = later.photoIds.length > 0 ? later : earlier;
  const { comment } = isBlank(later.finding.comment) ? earlier.finding : later.finding;
  const reopenedAt = later.reopenedAt ?? earlier.reopenedAt;
  return {
    ...later,
    foundAt: timeOf(earlier.foundAt) < timeOf(later.foundAt) ? earlier.foundAt : later.foundAt,
    // A checklist that takes the check more lightly does not make the defect a lesser one.
    finding: { ...later.finding, comment, critical: earlier.finding.critical || later.finding.critical },
    photoIds,
    photoPaths,
    ...(reopenedAt && { reopenedAt }),
  };
}

/** One defect for all open sightings of the same thing, shown as it was last seen. */
export function joinSightings(sightings: readonly OpenDefect[]): OpenDefect[] {
  const inOrder = [...sightings].sort(
    (one, other) =>
      timeOf(one.lastSeenAt) - timeOf(other.lastSeenAt) ||
      Number(one.inspectionId > other.inspectionId) - Number(one.inspectionId < other.inspectionId),
  );
  const defects = new Map<string, OpenDefect>();
  for (const sighting of inOrder) {
    const earlier = defects.get(defectKey(sighting));
    defects.set(defectKey(sighting), earlier ? joinTwo(earlier, sighting) : sighting);
  }
  return [...defects.values()];
}

/** The defects that are open after these inspections, which may come in any order. Leave voided ones out. */
export function openDefectsAfter(
  known: readonly OpenDefect[],
  inspections: readonly Observed[],
): OpenDefect[] {
  const visits = new Map<string, Observed[]>();
  for (const inspection of inspections)
    for (const holderId of inspection.holderIds) {
      const ofHolder = visits.get(holderId) ?? [];
      ofHolder.push(inspection);
      visits.set(holderId, ofHolder);
    }
  const isOpen = (sighting: OpenDefect) =>
    !visits.get(sighting.holderId)?.some((inspection) => closingAnswer(inspection, sighting));
  return joinSightings([...known, ...inspections.flatMap(({ sightings }) => sightings)].filter(isOpen));
}
