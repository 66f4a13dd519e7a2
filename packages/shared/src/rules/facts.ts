import type { DocumentFact, Facts, VehicleFacts } from '../types/facts.types';
import type {
  Carrier,
  Depot,
  DocumentType,
  Driver,
  HeldDocument,
  Product,
  Vehicle,
} from '../types/master-data.types';
import type { Template } from '../types/template.types';
import { compartmentsOf } from './counts';

type WithDocuments<Fact> = Omit<Fact, 'documents'> & { documents: HeldDocument[] };

/** Stored records fit, and so does a vehicle or driver that was typed in at the gate. */
export interface FactSources {
  vehicle: WithDocuments<VehicleFacts>;
  trailer: WithDocuments<VehicleFacts> | null;
  carrier: Pick<Carrier, keyof Facts['carrier']>;
  driver: Pick<Driver, keyof Facts['driver']>;
  depot: Pick<Depot, keyof Facts['depot']>;
  product: Pick<Product, 'name' | 'unNumber' | 'hazardClass'> | null;
  documentTypes: readonly DocumentRule[];
}

type DocumentRule = Omit<DocumentType, 'orgId' | 'revision' | 'updatedAt'>;

/** Every document that a holder must have, with the date of the one it holds. */
export function requiredDocuments(
  holder: DocumentType['appliesTo'][number],
  held: readonly HeldDocument[],
  documentTypes: readonly DocumentRule[],
): DocumentFact[] {
  return documentTypes
    .filter((type) => !type.archived && type.appliesTo.includes(holder))
    .map(({ id, name, warningDays, whenExpired, whenMissing }) => {
      const dates = held.filter(({ typeId }) => typeId === id).map(({ expiresOn }) => expiresOn);
      return {
        typeId: id,
        name,
        warningDays,
        whenExpired,
        whenMissing,
        expiresOn: dates.sort().at(-1) ?? null,
      };
    });
}

export function factsFrom({
  vehicle,
  trailer,
  carrier,
  driver,
  depot,
  product,
  documentTypes,
}: FactSources): Facts {
  const unitFacts = (unit: FactSources['vehicle']): VehicleFacts => ({
    plate: unit.plate,
    type: unit.type,
    fleetNumber: unit.fleetNumber,
    capacityLitres: unit.capacityLitres,
    permittedMassKg: unit.permittedMassKg,
    axles: unit.axles,
    compartments: compartmentsOf(unit),
    blockedReason: unit.blockedReason,
    provisional: unit.provisional,
    documents: requiredDocuments(unit.type, unit.documents, documentTypes),
  });
  return {
    vehicle: unitFacts(vehicle),
    trailer: trailer && unitFacts(trailer),
    carrier: {
      name: carrier.name,
      ownFleet: carrier.ownFleet,
      phone: carrier.phone,
      documents: requiredDocuments('carrier', carrier.documents, documentTypes),
    },
    driver: {
      fullName: driver.fullName,
      licenceNo: driver.licenceNo,
      licenceExpiry: driver.licenceExpiry,
      blockedReason: driver.blockedReason,
      provisional: driver.provisional,
      documents: requiredDocuments('driver', driver.documents, documentTypes),
    },
    depot: { name: depot.name, lat: depot.lat, lng: depot.lng },
    product: product && { name: product.name, unNumber: product.unNumber, hazardClass: product.hazardClass },
  };
}

/** Whether a template that is limited to `vehicleTypes` is meant for a vehicle and trailer of `unitTypes`. */
export const fitsUnits = (vehicleTypes: readonly string[], unitTypes: readonly Vehicle['type'][]) =>
  vehicleTypes.length === 0 ||
  unitTypes.length === 0 ||
  unitTypes.some((type) => vehicleTypes.includes(type));

export const fitsBranch = (branchIds: readonly string[], branchId: string) =>
  branchIds.length === 0 || branchIds.includes(branchId);

/** Whether Step 1 offers a template. `unitTypes` are those of the vehicle and trailer chosen so far. */
export function templateFits(
  template: Pick<Template, 'published' | 'archived' | 'branchIds'> & { vehicleTypes: readonly string[] },
  branchId: string,
  unitTypes: readonly Vehicle['type'][],
): boolean {
  const { published, archived, branchIds, vehicleTypes } = template;
  return published && !archived && fitsBranch(branchIds, branchId) && fitsUnits(vehicleTypes, unitTypes);
}
