import {
  withoutSupplied,
  type DraftFields,
  type MasterData,
  type UnlistedDriver,
  type UnlistedUnit,
} from '@loadgate/offline';

type Choice = DraftFields['byHand'][number];

const markedByHand = (fields: DraftFields, choice: Choice, byHand: boolean): DraftFields => ({
  ...fields,
  byHand: [...fields.byHand.filter((other) => other !== choice), ...(byHand ? [choice] : [])],
});

function setTrailer(fields: DraftFields, trailerId: string | null, typed?: UnlistedUnit): DraftFields {
  if (trailerId === fields.trailerId) return fields;
  return {
    ...fields,
    trailerId,
    unlisted: { ...fields.unlisted, trailer: typed },
    supplied: withoutSupplied(fields.supplied, 'trailer'),
  };
}

function setDriver(fields: DraftFields, driverId: string | null, typed?: UnlistedDriver): DraftFields {
  if (driverId === fields.driverId) return fields;
  return {
    ...fields,
    driverId,
    unlisted: { ...fields.unlisted, driver: typed },
    supplied: withoutSupplied(fields.supplied, 'driver'),
  };
}

// "No trailer" is said of one truck, so the next still brings its usual one.
export const withTrailer = (fields: DraftFields, trailerId: string | null, typed?: UnlistedUnit) =>
  markedByHand(setTrailer(fields, trailerId, typed), 'trailer', trailerId !== null);

export const withDriver = (fields: DraftFields, driverId: string, typed?: UnlistedDriver) =>
  markedByHand(setDriver(fields, driverId, typed), 'driver', true);

const suppliedFor = ({ supplied, carrierId }: DraftFields, nextCarrierId: string | null) =>
  nextCarrierId === carrierId ? supplied : withoutSupplied(supplied, 'carrier');

export const withCarrier = (fields: DraftFields, carrierId: string) =>
  markedByHand({ ...fields, carrierId, supplied: suppliedFor(fields, carrierId) }, 'carrier', true);

/**
 * A truck brings its carrier, usual trailer and usual driver, and takes away those that came with the last one.
 * What was chosen by hand stays, except a carrier that was chosen for another truck: it would get this one's alert.
 */
export function withVehicle(
  fields: DraftFields,
  { vehicles, drivers }: MasterData,
  vehicleId: string,
  typed?: UnlistedUnit,
): DraftFields {
  if (vehicleId === fields.vehicleId) return fields;
  const [before, vehicle] = [vehicles.get(fields.vehicleId), vehicles.get(vehicleId)];
  const keepsCarrier = fields.vehicleId === null && fields.byHand.includes('carrier');
  const keepsTrailer = fields.byHand.includes('trailer') && fields.trailerId !== vehicleId;
  const carrierOfUnlisted = before ? null : fields.carrierId;
  const carrierId = keepsCarrier ? fields.carrierId : (vehicle?.carrierId ?? carrierOfUnlisted);
  const sameCarrier = carrierId === (fields.carrierId ?? carrierId);
  const inService = (record: { id: string; archived: boolean } | undefined) =>
    record?.archived === false ? record.id : undefined;
  const kept = (id: string | null, usual: string | null | undefined) =>
    sameCarrier && id !== usual && id !== vehicleId ? id : null;

  const changed: DraftFields = {
    ...markedByHand(markedByHand(fields, 'carrier', keepsCarrier), 'trailer', keepsTrailer),
    vehicleId,
    carrierId,
    plate: vehicle?.plate ?? typed?.plate ?? '',
    unlisted: { ...fields.unlisted, vehicle: typed },
    supplied: withoutSupplied(suppliedFor(fields, carrierId), 'vehicle'),
  };
  const trailerId = keepsTrailer
    ? fields.trailerId
    : (inService(vehicles.get(vehicle?.usualTrailerId)) ?? kept(fields.trailerId, before?.usualTrailerId));
  const driverId = fields.byHand.includes('driver')
    ? fields.driverId
    : (inService(drivers.get(vehicle?.usualDriverId)) ?? kept(fields.driverId, before?.usualDriverId));
  return setDriver(setTrailer(changed, trailerId), driverId);
}
