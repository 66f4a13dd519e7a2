import { defectKey, positionsMeet } from '@loadgate/shared';
import { groupInMap } from '../support/group-in-map';
import type { StoredSighting } from './sightings';

const openUntil = ({ repair }: StoredSighting) => (repair ? Date.parse(repair.at) : Infinity);

/** Pairs of sightings that are the same fault: one finding on two holders, or one found while the other was open. */
function* sameFaults(inOrder: readonly StoredSighting[]): Generator<[StoredSighting, StoredSighting]> {
  const ofFinding = new Map<string, StoredSighting>();
  const longestOpen = new Map<string, Map<string, StoredSighting>>();
  for (const sighting of inOrder) {
    const { branchId, carrierId, holderId, checkId, position, inspectionId, pointId, instance } = sighting;
    const findingKey = [inspectionId, pointId, instance, checkId].join('|');
    const twin = ofFinding.get(findingKey);
    if (twin) yield [twin, sighting];
    ofFinding.set(findingKey, sighting);

    // Each carrier has its own action, since an action shows the comment of the report that raised it.
    const checkKey = [branchId, carrierId, holderId, checkId].join('|');
    const byPosition = longestOpen.get(checkKey) ?? new Map<string, StoredSighting>();
    longestOpen.set(checkKey, byPosition);
    for (const earlier of byPosition.values())
      if (positionsMeet(earlier.position, position) && openUntil(earlier) > Date.parse(sighting.seenAt))
        yield [earlier, sighting];
    const rival = byPosition.get(position);
    if (!rival || openUntil(sighting) >= openUntil(rival)) byPosition.set(position, sighting);
  }
}

/** The sightings of each fault, from when it was found until it was repaired. */
function faultsOf(inOrder: readonly StoredSighting[]): StoredSighting[][] {
  const parents = new Map<StoredSighting, StoredSighting>();
  function rootOf(sighting: StoredSighting) {
    let root = sighting;
    for (let parent = parents.get(root); parent; parent = parents.get(root)) root = parent;
    return root;
  }
  for (const [earlier, later] of sameFaults(inOrder))
    if (rootOf(earlier) !== rootOf(later)) parents.set(rootOf(later), rootOf(earlier));
  return [...groupInMap(inOrder, rootOf).values()];
}

/**
 * Gives each sighting the action of its fault, and returns those that must raise a new one. Where a late OK cuts a
 * fault in two, the action stays with the part that raised it. It needs all sightings of each action.
 */
export function assignActions(sightings: readonly StoredSighting[], newId: () => string): StoredSighting[] {
  const inOrder = sightings
    .filter(({ dismissed }) => !dismissed)
    .sort((one, other) => Date.parse(one.seenAt) - Date.parse(other.seenAt));
  const owners = new Map<string | null, StoredSighting>();
  for (const sighting of [...inOrder.filter(({ raisedAction }) => raisedAction), ...inOrder])
    if (sighting.actionId && !owners.has(sighting.actionId)) owners.set(sighting.actionId, sighting);

  const raisers: StoredSighting[] = [];
  for (const fault of faultsOf(inOrder)) {
    const ownActions = new Set(
      fault.filter((sighting) => owners.get(sighting.actionId) === sighting).map(({ actionId }) => actionId),
    );
    const settled = fault.filter(({ actionId }) => ownActions.has(actionId));
    const actionOfDefect = new Map(settled.map((sighting) => [defectKey(sighting), sighting.actionId]));
    const firstAction = settled[0]?.actionId ?? newId();
    if (settled.length === 0) raisers.push(...fault.slice(0, 1));
    for (const sighting of fault)
      if (!ownActions.has(sighting.actionId))
        sighting.actionId = actionOfDefect.get(defectKey(sighting)) ?? firstAction;
  }
  return raisers;
}
