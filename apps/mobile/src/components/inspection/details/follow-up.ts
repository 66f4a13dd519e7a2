import type { DraftFields } from '@loadgate/offline';
import {
  carriedAnswers,
  hasNoDriver,
  hasNoTemplate,
  plateKey,
  unitsOf,
  type FollowUp,
  type Report,
  type VehicleFacts,
} from '@loadgate/shared';

const typedUnit = (unit: VehicleFacts | null) =>
  unit?.provisional ? { plate: unit.plate, type: unit.type } : undefined;

/** The start of the inspection that answers a refusal: the same load, on the same truck or on another. */
export function followUpFields(report: Report, kind: FollowUp['kind'], now: number): Partial<DraftFields> {
  const { id, depotId, productId, carrierId, vehicleId, trailerId, driverId, template, facts } = report;
  const { fullName, licenceNo, licenceExpiry, provisional } = facts.driver;
  const driver = provisional ? { fullName, licenceNo, licenceExpiry } : undefined;
  const sameLoad = {
    follows: { kind, inspectionId: id },
    refusedPlates: unitsOf(facts).map((unit) => unit.facts.plate),
    depotId,
    productId,
    compartmentProductIds: report.compartmentProductIds,
    carrierId,
    driverId: hasNoDriver(report) ? null : driverId,
    template: hasNoTemplate(report) ? null : template,
    unlisted: { driver },
  };
  if (kind === 'replacement') return sameLoad;
  return {
    ...sameLoad,
    vehicleId,
    trailerId,
    plate: facts.vehicle.plate,
    answers: carriedAnswers(report, now),
    unlisted: { driver, vehicle: typedUnit(facts.vehicle), trailer: typedUnit(facts.trailer) },
  };
}

/** Whichever button began it, it is a repeat while no unit has been swapped for another, and a replacement otherwise. */
export function followUpOf({ follows, refusedPlates }: DraftFields, plates: (string | undefined)[]) {
  const chosen = plates.filter((plate) => plate !== undefined).map(plateKey);
  if (!follows || chosen.length === 0 || refusedPlates.length === 0) return follows;
  const refused = refusedPlates.map(plateKey);
  const kind: FollowUp['kind'] = chosen.every((plate) => refused.includes(plate)) ? 'repeat' : 'replacement';
  return { ...follows, kind };
}
