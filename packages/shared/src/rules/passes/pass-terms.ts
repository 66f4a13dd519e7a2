import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';
import type { Facts } from '../../types/facts.types';
import type { InspectionResult, Submission } from '../../types/inspection.types';
import type { Pass, PassVisit } from '../../types/pass.types';
import { DEFAULT_VALID_MINUTES } from '../../types/template.types';
import { otherProductIdsOf, productNamesOf } from '../loads';
import { lettersAndDigits } from '../plates';
import { parsePassCode } from './pass-code';

const grouped = (digits: string) => `${digits.slice(0, 4)}-${digits.slice(4)}`;

/** Eight digits, which any keyboard can type. They are hashed from the id, since ids may be nearly alike. */
export function passNumberOf(inspectionId: string): string {
  const hash = hex.encode(sha256(utf8.decode(inspectionId.toLowerCase())));
  return grouped(String(parseInt(hash.slice(0, 12), 16) % 1e8).padStart(8, '0'));
}

/** The number that a typed text spells, if it has the form of one. */
export function typedPassNumber(text: string): string | undefined {
  const digits = lettersAndDigits(text);
  return /^\d{8}$/.test(digits) ? grouped(digits) : undefined;
}

/** A pass runs from Submit. A clock that is ahead cannot start it later than its receipt. */
export function passPeriod(
  { submittedAt, receivedAt }: { submittedAt: string; receivedAt?: string },
  validMinutes: number | null | undefined,
) {
  const start = Math.min(Date.parse(submittedAt), Date.parse(receivedAt ?? submittedAt));
  const end = start + (validMinutes ?? DEFAULT_VALID_MINUTES) * 60_000;
  return { issuedAt: new Date(start).toISOString(), validUntil: new Date(end).toISOString() };
}

export function passOf(visit: PassVisit, code: string | null): Pass | null {
  if (!visit.pass) return null;
  const { inspectionId, branchId, depotId, plate, trailerPlate } = visit;
  const { issuedAt, validUntil, productName, orderNumber } = visit.pass;
  return {
    inspectionId,
    number: passNumberOf(inspectionId),
    code,
    branchId,
    depotId,
    plate,
    trailerPlate,
    productName,
    orderNumber,
    issuedAt,
    validUntil,
  };
}

type Cited = 'id' | `${'branch' | 'depot' | 'product' | 'vehicle' | 'trailer' | 'driver'}Id`;

/** An inspection that the server has yet to receive. Without `period` it has no pass. */
export function passVisitOf(
  inspection: Pick<
    Submission,
    Cited | 'submittedAt' | 'orderNumber' | 'passCode' | 'compartmentProductIds'
  > & { facts: Facts },
  result: InspectionResult,
  period: ReturnType<typeof passPeriod> | undefined,
): PassVisit {
  const { id, branchId, depotId, productId, vehicleId, trailerId, driverId, facts, passCode } = inspection;
  const refused = result === 'fail';
  const terms = period && {
    ...period,
    productName: productNamesOf(facts),
    orderNumber: inspection.orderNumber || null,
    keyId: parsePassCode(passCode ?? '')?.keyId ?? null,
    overruled: false,
  };
  return {
    inspectionId: id,
    branchId,
    depotId,
    productId,
    otherProductIds: inspection.compartmentProductIds && otherProductIdsOf(inspection),
    plate: facts.vehicle.plate,
    trailerPlate: facts.trailer?.plate ?? null,
    unitIds: trailerId ? [vehicleId, trailerId] : [vehicleId],
    driverId,
    at: inspection.submittedAt,
    receivedAt: null,
    refused,
    voidedAt: null,
    pass: terms && !refused ? terms : null,
  };
}
