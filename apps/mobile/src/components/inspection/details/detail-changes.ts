import type { DraftFields, MasterData, UnlistedDriver, UnlistedUnit } from '@loadgate/offline';
import { withoutSupplied } from './supplied-facts';

export function withTrailer(
  fields: DraftFields,
  trailerId: string | null,
  typed?: UnlistedUnit,
): DraftFields {
  if (trailerId === fields.trailerId) return fields;
  return {
    ...fields,
    trailerId,
    unlisted: { ...fields.unlisted, trailer: typed },
    supplied: withoutSupplied(fields.supplied, 'trailer'),
  };
}

/** Another driver signs for themselves. */
export function withDriver(
  fields: DraftFields,
  driverId: string | null,
  typed?: UnlistedDriver,
): DraftFields {
  if (driverId === fields.driverId) return fields;
  return { ...fields, driverId, driverSig: null, unlisted: { ...fields.unlisted, driver: typed } };
}

/** A truck brings its carrier, usual trailer and usual driver, and takes away those that came with the last one. */
export function withVehicle(
  fields: DraftFields,
  { vehicles, drivers }: MasterData,
  vehicleId: string,
  typed?: UnlistedUnit,
): DraftFields {
  if (vehicleId === fields.vehicleId) return fields;
  const [before, vehicle] = [vehicles.get(fields.vehicleId), vehicles.get(vehicleId)];
  const carrierId = vehicle?.carrierId ?? fields.carrierId;
  const sameCarrier = carrierId === (fields.carrierId ?? carrierId);
  const inService = (record: { id: string; archived: boolean } | undefined) =>
    record?.archived === false ? record.id : undefined;
  const kept = (id: string | null, usual: string | null | undefined) =>
    sameCarrier && id !== usual && id !== vehicleId ? id : null;

  const changed: DraftFields = {
    ...fields,
    vehicleId,
    carrierId,
    plate: vehicle?.plate ?? typed?.plate ?? '',
    unlisted: { ...fields.unlisted, vehicle: typed },
    supplied: withoutSupplied(fields.supplied, 'vehicle'),
  };
  const trailerId =
    inService(vehicles.get(vehicle?.usualTrailerId)) ?? kept(fields.trailerId, before?.usualTrailerId);
  const driverId =
    inService(drivers.get(vehicle?.usualDriverId)) ?? kept(fields.driverId, before?.usualDriverId);
  return withDriver(withTrailer(changed, trailerId), driverId);
}
