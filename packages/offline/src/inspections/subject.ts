import type { FilledInspection, FollowUp, VehicleAttribute, VehicleFacts } from '@loadgate/shared';
import type { UnlistedDriver } from './draft';

export type InspectedUnit = { id: string } & Pick<
  VehicleFacts,
  'plate' | 'type' | 'provisional' | VehicleAttribute
>;

/** Who and what was inspected, as far as the next inspection needs it before the server can tell. */
export interface InspectionSubject {
  carrierId: string;
  /** The truck, then any trailer. */
  units: InspectedUnit[];
  /** Null for an approved driver, who is in master data. */
  unlistedDriver: (UnlistedDriver & { id: string }) | null;
  follows: FollowUp | null;
}

function unitOf(id: string, facts: VehicleFacts): InspectedUnit {
  const { plate, type, provisional, permittedMassKg, axles, compartments } = facts;
  return { id, plate, type, provisional, permittedMassKg, axles, compartments };
}

export function subjectOf(submission: FilledInspection): InspectionSubject {
  const { vehicleId, trailerId, driverId, carrierId, follows, facts } = submission;
  const { fullName, licenceNo, licenceExpiry, provisional } = facts.driver;
  const trailer = trailerId && facts.trailer ? [unitOf(trailerId, facts.trailer)] : [];
  return {
    carrierId,
    units: [unitOf(vehicleId, facts.vehicle), ...trailer],
    unlistedDriver: provisional ? { id: driverId, fullName, licenceNo, licenceExpiry } : null,
    follows,
  };
}
