import {
  findVisit,
  judgePasses,
  looksLikePassCode,
  parsePassCode,
  passOf,
  plateKey,
  repairTag,
  signatureProblem,
  typedPassNumber,
  type Loading,
  type ParsedPassCode,
  type PassCheck,
  type PassKnowledge,
  type PassLookup,
  type PassProblem,
} from '@loadgate/shared';
import type { MasterData } from '../cache/master-data';
import type { OutboxEntry } from '../inspections/stored-inspection';
import { blocksInForce, holdersOf, ownVisits, scannedVisit, type Holder } from './local-knowledge';
import type { SyncedPasses } from './pass-feed';

/** `text` is a pass's number or a plate. A hand-held scanner may also type a code there. */
export type PassQuery = { code: string } | { text: string } | { inspectionId: string };

type ServerKnowledge = PassKnowledge & { serverTime: string };

/** What the device holds about one branch. */
interface Held {
  branchId: string;
  now: number;
  synced: SyncedPasses;
  master: MasterData;
  entries: readonly OutboxEntry[];
  loadings: Loading[];
  defectsOf: (holders: Holder[]) => Promise<PassKnowledge['defects']>;
}

const LONGEST_PLATE = 100;

interface Wanted {
  lookup: Omit<PassLookup, 'branchId'>;
  code?: string;
  scanned?: ParsedPassCode;
}

/** Null for a scanned text that is not a pass. */
export function wantedBy(query: PassQuery): Wanted | null {
  if ('inspectionId' in query) return { lookup: query };
  const text = ('code' in query ? query.code : query.text).trim();
  if ('text' in query && !looksLikePassCode(text))
    return { lookup: { number: typedPassNumber(text), plate: text.slice(0, LONGEST_PLATE) } };
  const scanned = parsePassCode(text);
  if (!scanned) return null;
  const { inspectionId, plate, trailerPlate, issuedAt, validUntil } = scanned.claims;
  const lookup = { inspectionId, plate, trailerPlate: trailerPlate ?? undefined, issuedAt, validUntil };
  return { lookup, code: text, scanned };
}

/** Of items with one id, the last is kept. */
const distinct = <Item>(items: Item[], idOf: (item: Item) => string) => [
  ...new Map(items.map((item) => [idOf(item), item])).values(),
];

/** Judges by all that the device holds, and by what the server has just said, if it could be asked. */
export async function checkPass(
  wanted: Wanted | null,
  held: Held,
  server: ServerKnowledge | undefined,
): Promise<PassCheck> {
  const { branchId, synced, master, entries } = held;
  const now = server ? Date.parse(server.serverTime) : held.now;
  const syncedAt = synced.syncedAt === null ? null : new Date(synced.syncedAt).toISOString();
  const basis = { online: server !== undefined, knownAsOf: server?.serverTime ?? syncedAt };
  const noPass = (reason: PassProblem) => ({ ...basis, reason, pass: null, loadedAt: null });
  if (!wanted) return noPass('unreadable');

  const { lookup, scanned } = wanted;
  const { keys, restoredAt } = server ?? synced;
  const forged = scanned && signatureProblem(scanned, keys);
  if (forged) return noPass(forged);
  if (scanned && scanned.claims.branchId !== branchId) return noPass('otherBranch');

  const visits = distinct(
    [
      ...(scanned ? [scannedVisit(scanned, master)] : []),
      ...ownVisits(entries, branchId),
      ...synced.visits,
      ...(server?.visits ?? []),
    ],
    ({ inspectionId }) => inspectionId,
  );
  const visit = findVisit(visits, lookup);
  if (!visit) {
    const plate = lookup.plate ?? '';
    const isBlocked = master.vehicles
      .withTerm(plate)
      .some((vehicle) => vehicle.blockedReason && plateKey(vehicle.plate) === plateKey(plate));
    return noPass(isBlocked ? 'blocked' : 'none');
  }

  const code = wanted.code ?? entries.find(({ id }) => id === visit.inspectionId)?.passCode ?? null;
  const holders = holdersOf(visit, master, entries);
  // Once the server has the inspection, its list of defects is the newest, but for what is still unsent here.
  const serverKnows = server?.visits.some(({ inspectionId }) => inspectionId === visit.inspectionId);
  const unsent = new Set(entries.filter(({ receivedAt }) => receivedAt === null).map(({ id }) => id));
  const local = (await held.defectsOf(holders)).filter(
    ({ inspectionId }) => !serverKnows || unsent.has(inspectionId),
  );
  // Until then, the code is the only word that a defect has been repaired. A manager may have reopened it since.
  const repairs = serverKnows ? [] : (parsePassCode(code ?? '')?.claims.repairs ?? []);
  const defects = [...local, ...(server?.defects ?? [])].filter(
    ({ inspectionId, reopenedAt }) =>
      !repairs.includes(repairTag(inspectionId)) ||
      (reopenedAt !== undefined && Date.parse(reopenedAt) >= Date.parse(visit.at)),
  );

  const judge = judgePasses({
    visits,
    loadings: distinct([...held.loadings, ...synced.loadings, ...(server?.loadings ?? [])], ({ id }) => id),
    blocks: [
      ...synced.blocks,
      ...(server?.blocks ?? []),
      ...(serverKnows ? [] : blocksInForce(holders, master, new Date(now).toISOString())),
    ],
    defects,
    keys,
    restoredAt,
  });
  // The code in hand decides which key counts, whichever the server has on record.
  const shown = scanned && visit.pass ? { ...visit, pass: { ...visit.pass, keyId: scanned.keyId } } : visit;
  const reason = judge.problemWith(visit, now) ?? judge.problemWith(shown, now);
  return { ...basis, reason, pass: passOf(visit, code), loadedAt: judge.loadedAt(visit) };
}
