import type { DraftFields } from '@loadgate/offline';
import type { FollowUp, Report, VehicleFacts } from '@loadgate/shared';

const typedUnit = (unit: VehicleFacts | null) =>
  unit?.provisional ? { plate: unit.plate, type: unit.type } : undefined;

/** The start of the inspection that answers a refusal: the same load, on the same truck or on another. */
export function followUpFields(report: Report, kind: FollowUp['kind']): Partial<DraftFields> {
  const { id, depotId, productId, carrierId, vehicleId, trailerId, driverId, template, facts } = report;
  const { fullName, licenceNo, licenceExpiry, provisional } = facts.driver;
  const driver = provisional ? { fullName, licenceNo, licenceExpiry } : undefined;
  const sameLoad = {
    follows: { kind, inspectionId: id },
    depotId,
    productId,
    carrierId,
    driverId,
    template,
    unlisted: { driver },
  };
  if (kind === 'replacement') return sameLoad;
  return {
    ...sameLoad,
    vehicleId,
    trailerId,
    plate: facts.vehicle.plate,
    unlisted: { driver, vehicle: typedUnit(facts.vehicle), trailer: typedUnit(facts.trailer) },
  };
}
