import type {
  Clearance,
  ClearanceQuery,
  Loading,
  NoPassReason,
  PassKnowledge,
  PassProblem,
  PassVisit,
} from '../../types/pass.types';
import { plateKey } from '../plates';
import { CLOCK_TOLERANCE_MS } from '../calendar';
import { passNumberOf } from './pass-terms';

type Plates = Pick<PassVisit, 'plate' | 'trailerPlate'>;

export const plateKeysOf = ({ plate, trailerPlate }: Plates) =>
  [plate, trailerPlate].flatMap((text) => (text && plateKey(text)) || []);

// A truck is known by its plates as well as its ids, since two offline tablets can each type it in.
const unitsOf = (visit: PassVisit) => [...plateKeysOf(visit), ...visit.unitIds];
const partiesOf = (visit: PassVisit) => [...unitsOf(visit), ...(visit.driverId ? [visit.driverId] : [])];
const namesOf = ({ holderId, plate }: { holderId: string; plate: string | null }) =>
  plate ? [holderId, plateKey(plate)] : [holderId];

/** Finds the items that have any of some keys. */
function indexBy<Item>(items: readonly Item[], keysOf: (item: Item) => string[]) {
  const index = new Map<string, Item[]>();
  for (const item of items)
    for (const key of keysOf(item)) {
      const held = index.get(key);
      if (held) held.push(item);
      else index.set(key, [item]);
    }
  return (keys: string[]) => [...new Set(keys.flatMap((key) => index.get(key) ?? []))];
}

const time = Date.parse;
const UNRECEIVED = Number.MAX_SAFE_INTEGER;
const receiptTime = ({ receivedAt }: PassVisit) => (receivedAt ? time(receivedAt) : UNRECEIVED);
/** Nothing happens after its receipt, whatever the tablet's clock said. */
const happenedBy = (visit: PassVisit) => Math.min(time(visit.at), receiptTime(visit));
const byText = (one: string, other: string) => Number(one > other) - Number(one < other);

export const newestVisitFirst = (one: PassVisit, other: PassVisit) =>
  time(other.at) - time(one.at) ||
  receiptTime(other) - receiptTime(one) ||
  byText(other.inspectionId, one.inspectionId);

const earliestLoadingFirst = (one: Loading, other: Loading) =>
  time(one.loadedAt) - time(other.loadedAt) || byText(one.id, other.id);

/**
 * The one rule of whether a pass is good, given what is known in its branch. Apart from open defects, it rests on
 * facts that are never taken back. So the order in which they arrive does not matter, and nothing revives a pass.
 */
export function judgePasses(knowledge: PassKnowledge) {
  const visitsOf = indexBy(knowledge.visits, (visit) => [visit.inspectionId, ...partiesOf(visit)]);
  const loadingsOf = indexBy(knowledge.loadings, (loading) => [
    loading.inspectionId,
    ...plateKeysOf(loading),
  ]);
  const blocksOf = indexBy(knowledge.blocks, namesOf);
  const defectsOf = indexBy(knowledge.defects, namesOf);
  const keyEnds = new Map(knowledge.keys.map(({ id, endedAt }) => [id, endedAt]));

  /** A loading on another pass of the truck uses up this one too, if this one had been issued by then. */
  const usesOf = (visit: PassVisit) =>
    loadingsOf([visit.inspectionId, ...plateKeysOf(visit)])
      .filter(
        ({ inspectionId, loadedAt }) =>
          inspectionId === visit.inspectionId || time(loadedAt) > happenedBy(visit),
      )
      .sort(earliestLoadingFirst);

  /** With `loading`, the pass is judged as it stood just before that. */
  function problemAt(visit: PassVisit, now: number, loading?: Loading): PassProblem | null {
    const counts = (at: string | null | undefined) => !!at && (!loading || time(at) <= now);
    const { pass } = visit;
    const start = pass ? time(pass.issuedAt) : happenedBy(visit);
    const isSinceStart = (at: string | null) => !!at && counts(at) && time(at) >= start;
    const parties = partiesOf(visit);
    const othersOf = (keys: string[]) =>
      visitsOf(keys).filter((other) => other.inspectionId !== visit.inspectionId && counts(other.at));
    // Where the tablets' clocks and the server's disagree on which came first, the refusal stands.
    const isLaterRefusal = (other: PassVisit) =>
      other.refused && (time(other.at) >= time(visit.at) || happenedBy(other) >= start);
    // A block that has been lifted is the reason only where it cut a pass short.
    const isStoppedBy = ({ at, inForce }: PassKnowledge['blocks'][number]) =>
      isSinceStart(at) && (!!inForce || (!!pass && time(at) <= time(pass.validUntil)));

    if (counts(visit.voidedAt)) return 'voided';
    if (blocksOf(parties).some(isStoppedBy)) return 'blocked';
    if (visit.refused || othersOf(parties).some(isLaterRefusal)) return 'refused';
    if (!pass) return 'none';
    if (usesOf(visit).some((use) => !loading || earliestLoadingFirst(use, loading) < 0)) return 'loaded';
    if (pass.overruled) return 'overruled';
    if (isSinceStart(knowledge.restoredAt)) return 'restored';
    if (pass.keyId && counts(keyEnds.get(pass.keyId))) return 'keyEnded';
    if (othersOf(unitsOf(visit)).some((other) => newestVisitFirst(other, visit) < 0)) return 'replaced';
    if (now > time(pass.validUntil)) return 'expired';
    if (start > now + CLOCK_TOLERANCE_MS) return 'clockWrong';
    if (counts(pass.uncheckedDefectAt)) return 'defect';
    return defectsOf(parties).some(({ foundAt }) => counts(foundAt)) ? 'defect' : null;
  }

  return {
    /** Null where the pass is good. */
    problemWith: (visit: PassVisit, now: number) => problemAt(visit, now),
    loadedAt: (visit: PassVisit) => usesOf(visit).at(0)?.loadedAt ?? null,
    isBlocked: (plate: string, now: number) => blocksOf([plateKey(plate)]).some(({ at }) => time(at) >= now),

    /** Why the truck should not have been loaded then. Of two loadings on one pass, the later is `loaded`. */
    problemOfLoading(loading: Loading): PassProblem | null {
      const visit = visitsOf([loading.inspectionId]).at(0);
      if (visit) return problemAt(visit, time(loading.loadedAt), loading);
      const isSecond = loadingsOf([loading.inspectionId]).some(
        (use) => earliestLoadingFirst(use, loading) < 0,
      );
      return isSecond ? 'loaded' : null;
    },
  };
}

/** The visit that an id names, or else the newest with that pass number, or else with that plate. */
export function findVisit(
  visits: readonly PassVisit[],
  { inspectionId, number, plate }: { inspectionId?: string; number?: string; plate?: string },
): PassVisit | undefined {
  const newest = (test: (visit: PassVisit) => boolean) => visits.filter(test).sort(newestVisitFirst).at(0);
  if (inspectionId) return newest((visit) => visit.inspectionId === inspectionId);
  const numbered = number ? newest((visit) => passNumberOf(visit.inspectionId) === number) : undefined;
  const key = plateKey(plate ?? '');
  return numbered ?? newest((visit) => plateKeysOf(visit).includes(key));
}

const REASON_OF: Record<PassProblem, NoPassReason> = {
  none: 'none',
  unreadable: 'none',
  altered: 'none',
  unknownKey: 'none',
  refused: 'refused',
  defect: 'refused',
  overruled: 'refused',
  blocked: 'blocked',
  expired: 'expired',
  replaced: 'expired',
  clockWrong: 'expired',
  voided: 'voided',
  restored: 'voided',
  keyEnded: 'voided',
  loaded: 'loaded',
  mismatch: 'mismatch',
  otherBranch: 'mismatch',
};

const isFor = (visit: PassVisit, { trailerPlate, productId, depotId }: ClearanceQuery) =>
  (trailerPlate === undefined || plateKey(trailerPlate) === plateKey(visit.trailerPlate ?? '')) &&
  (productId === undefined || [visit.productId, ...(visit.otherProductIds ?? [])].includes(productId)) &&
  (depotId === undefined || depotId === visit.depotId);

/** The reply to `GET /clearance`. A good pass for another trailer, product or depot is a mismatch. */
export function clearanceOf(
  query: ClearanceQuery,
  visit: PassVisit | undefined,
  problem: PassProblem | null,
): Clearance {
  const detail = problem ?? (visit && isFor(visit, query) ? null : 'mismatch');
  return {
    cleared: detail === null,
    reason: detail && REASON_OF[detail],
    detail,
    inspectionId: visit?.inspectionId ?? null,
    passNumber: visit?.pass ? passNumberOf(visit.inspectionId) : null,
    validUntil: visit?.pass?.validUntil ?? null,
    plate: visit?.plate ?? null,
    trailerPlate: visit?.trailerPlate ?? null,
    productId: visit?.productId ?? null,
    otherProductIds: visit?.otherProductIds,
    depotId: visit?.depotId ?? null,
  };
}
