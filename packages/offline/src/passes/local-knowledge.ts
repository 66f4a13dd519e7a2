import {
  plateKey,
  plateKeysOf,
  productTag,
  type OpenDefect,
  type ParsedPassCode,
  type PassKnowledge,
  type PassVisit,
} from '@loadgate/shared';
import type { MasterData } from '../cache/master-data';
import type { CitedHolder } from '../defects/draft-holders';
import type { OutboxEntry } from '../inspections/stored-inspection';

/** The inspections made here, as the server's receipts have left them. */
export const ownVisits = (entries: readonly OutboxEntry[], branchId: string): PassVisit[] =>
  entries.flatMap(({ visit, result, lateVerdict, passCode }) =>
    visit?.branchId === branchId
      ? {
          ...visit,
          refused: result === 'fail',
          pass: visit.pass && { ...visit.pass, overruled: !!lateVerdict && !!passCode },
        }
      : [],
  );

/** An inspection that this device knows only by its code. */
export function scannedVisit({ claims, keyId }: ParsedPassCode, master: MasterData): PassVisit {
  const { inspectionId, branchId, depotId, productId, plate, trailerPlate, issuedAt, validUntil } = claims;
  const others = (claims.productTags ?? []).map((tag) =>
    master.products.all.find(({ id }) => productTag(id) === tag),
  );
  const products = [master.products.get(productId), ...others];
  const productName = products.some(Boolean)
    ? products.map((product) => product?.name ?? '?').join(' + ')
    : null;
  return {
    inspectionId,
    branchId,
    depotId,
    productId,
    plate,
    trailerPlate,
    unitIds: [],
    driverId: null,
    at: issuedAt,
    receivedAt: null,
    refused: false,
    voidedAt: null,
    pass: { issuedAt, validUntil, productName, orderNumber: null, keyId, overruled: false },
  };
}

/** Everyone whom a pass depends on: its vehicles by id and by plate, those typed in here included, and its driver. */
export function holdersOf(visit: PassVisit, master: MasterData, entries: readonly OutboxEntry[]) {
  const keys = plateKeysOf(visit);
  const listed = [visit.plate, visit.trailerPlate].flatMap((plate) =>
    plate ? master.vehicles.withTerm(plate) : [],
  );
  const inspected = entries.flatMap(({ subject }) => subject?.units ?? []);
  const plates = new Map<string, string | null>();
  for (const id of [...visit.unitIds, visit.driverId]) if (id) plates.set(id, null);
  for (const { id, plate } of [...listed, ...inspected])
    if (keys.includes(plateKey(plate))) plates.set(id, plate);
  return [...plates].map(([holderId, plate]) => ({ holderId, plate }));
}

export type Holder = ReturnType<typeof holdersOf>[number];

/** The blocks that master data shows, as of `at`. */
export const blocksInForce = (holders: Holder[], master: MasterData, at: string): PassKnowledge['blocks'] =>
  holders
    .filter(({ holderId }) => (master.vehicles.get(holderId) ?? master.drivers.get(holderId))?.blockedReason)
    .map((holder) => ({ ...holder, at, inForce: true }));

export async function criticalDefects(
  holders: Holder[],
  openOn: (holders: CitedHolder[]) => Promise<OpenDefect[]>,
): Promise<PassKnowledge['defects']> {
  const open = await openOn(
    holders.map(({ holderId: id }) => ({
      id,
      serverIds: [id],
      idIn: ({ vehicleId, trailerId, driverId }) =>
        [vehicleId, trailerId, driverId].includes(id) ? id : undefined,
    })),
  );
  return holders.flatMap((holder) =>
    open
      .filter(({ holderId, finding }) => holderId === holder.holderId && finding.critical)
      .map(({ inspectionId, foundAt, reopenedAt }) => ({ ...holder, inspectionId, foundAt, reopenedAt })),
  );
}
