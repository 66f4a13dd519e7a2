import type { DocumentFact, Facts, ProductFacts, VehicleFacts } from '../types/facts.types';
import type {
  Carrier,
  Depot,
  DocumentType,
  Driver,
  HeldDocument,
  MasterKind,
  Vehicle,
} from '../types/master-data.types';
import type { MASTER_FIELDS } from '../types/master-fields';
import type { FieldsOf } from '../types/record.types';
import type { Template } from '../types/template.types';
import { compartmentsOf } from './counts';
import { mapCompartments } from './loads';
import { fieldsOf } from './records';
import type { OwnFieldFact, OwnFieldKind, OwnValues } from '../types/own-field.types';
import { fittingValues } from './own-fields/own-values';

type WithDocuments<Fact> = Omit<Fact, 'documents'> & { documents: HeldDocument[] };

/** Stored records fit, and so does a vehicle or driver that was typed in at the gate. */
export interface FactSources {
  vehicle: WithDocuments<VehicleFacts>;
  trailer: WithDocuments<VehicleFacts> | null;
  carrier: Pick<Carrier, keyof Facts['carrier']>;
  driver: Pick<Driver, keyof Facts['driver']>;
  depot: Pick<Depot, keyof Facts['depot']>;
  product: ProductFacts | null;
  compartmentProducts?: Facts['compartmentProducts'];
  documentTypes: readonly DocumentRule[];
  /** Those whose values are copied: see `fieldsUsedBy`. */
  ownFields?: OwnFieldFact[];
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
    .map(({ id, name, warningDays, whenExpired, whenMissing, onlyWhereAsked }) => {
      const dates = held.filter(({ typeId }) => typeId === id).map(({ expiresOn }) => expiresOn);
      return {
        typeId: id,
        name,
        warningDays,
        whenExpired,
        whenMissing,
        expiresOn: dates.sort().at(-1) ?? null,
        ...(onlyWhereAsked && { onlyWhereAsked }),
      };
    });
}

type FactKey<Kind extends MasterKind> = Extract<
  (typeof MASTER_FIELDS)[Kind][number],
  { inFacts: true }
>['key'] &
  keyof FieldsOf<Kind>;

function copyFacts<Kind extends MasterKind>(kind: Kind, record: Pick<FieldsOf<Kind>, FactKey<Kind>>) {
  const copied = fieldsOf(kind).filter(({ key, inFacts }) =>
    inFacts === 'ifSet' ? (Reflect.get(record, key) ?? null) !== null : inFacts,
  );
  return Object.fromEntries(copied.map(({ key }) => [key, Reflect.get(record, key)])) as typeof record;
}

export function factsFrom({
  vehicle,
  trailer,
  carrier,
  driver,
  depot,
  product,
  compartmentProducts,
  documentTypes,
  ownFields = [],
}: FactSources): Facts {
  const ownValues = (kind: OwnFieldKind, record: { fields?: OwnValues }) => {
    const used = ownFields.filter((field) => field.kind === kind);
    return used.length > 0 && { fields: fittingValues(used, record) };
  };
  const unitFacts = (unit: FactSources['vehicle']): VehicleFacts => ({
    ...copyFacts('vehicles', unit),
    ...ownValues('vehicles', unit),
    compartments: compartmentsOf(unit),
    documents: requiredDocuments(unit.type, unit.documents, documentTypes),
  });
  return {
    vehicle: unitFacts(vehicle),
    trailer: trailer && unitFacts(trailer),
    carrier: {
      ...copyFacts('carriers', carrier),
      ...ownValues('carriers', carrier),
      documents: requiredDocuments('carrier', carrier.documents, documentTypes),
    },
    driver: {
      ...copyFacts('drivers', driver),
      ...ownValues('drivers', driver),
      documents: requiredDocuments('driver', driver.documents, documentTypes),
    },
    depot: copyFacts('depots', depot),
    product: product && { ...copyFacts('products', product), ...ownValues('products', product) },
    ...(ownFields.length > 0 && { ownFields }),
    ...(compartmentProducts && {
      compartmentProducts: mapCompartments(compartmentProducts, (own) => ({
        ...copyFacts('products', own),
        ...ownValues('products', own),
        id: own.id,
      })),
    }),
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
