import {
  blockOnSamePerson,
  defaultsOf,
  factsFrom,
  fitsLoad,
  fitsUnits,
  isSameDriver,
  isSameName,
  loadsOf,
  plateKey,
  unitsOf,
  type DocumentFact,
  type Facts,
  type FactSources,
  type Unit,
  fieldsUsedBy,
} from '@loadgate/shared';
import { dequal } from 'dequal';
import type { MasterData } from '../cache/master-data';
import type { DraftFields } from './draft';
import { draftLoad } from './draft-load';
import { askedGaps, hasUnansweredGap, withSupplied } from './supplied-facts';

type Records = Pick<
  MasterData,
  'vehicles' | 'drivers' | 'carriers' | 'products' | 'depots' | 'documentTypes' | 'ownFields'
>;
type Gated = { blockedReason: string | null; provisional: boolean };

const ADDED_AT_GATE = { blockedReason: null, provisional: true, documents: [] };

/** An archived record can only be chosen by typing it in, so it goes to a manager for approval like any other. */
const atGate = <Stored extends { archived: boolean }>(record: Stored | undefined) =>
  record?.archived ? { ...record, provisional: true } : record;

/** What the draft last saw of a record that has been deleted or merged since. */
const asSource = <Seen extends { documents: DocumentFact[] }>(seen: Seen | null | undefined) =>
  seen
    ? {
        ...seen,
        documents: seen.documents.flatMap(({ typeId, expiresOn }) =>
          expiresOn ? [{ typeId, expiresOn, reference: '', scanPath: null }] : [],
        ),
      }
    : undefined;

/**
 * `twins` are the records with the same plate, or the same name and licence. One that arrives after the entry was
 * typed in is used in its place, and a block on any of them holds.
 */
function withTwins<Source extends Gated>(listed: Source | undefined, entry: Source, twins: Source[]): Source {
  const [twin] = twins;
  const source = listed ?? (twin ? { ...twin, provisional: entry.provisional } : entry);
  const blocked = [source, ...twins].find(({ blockedReason }) => blockedReason !== null);
  return { ...source, blockedReason: blocked?.blockedReason ?? null };
}

function unitOf(unit: Unit, fields: DraftFields, { vehicles }: Records): FactSources['vehicle'] | undefined {
  const listed = atGate(vehicles.get(fields[`${unit}Id`]));
  const typed = fields.unlisted[unit];
  const entry =
    listed ??
    asSource(fields.facts?.[unit]) ??
    (typed && { ...typed, ...defaultsOf('vehicles'), ...ADDED_AT_GATE });
  if (!entry) return undefined;
  const key = plateKey(entry.plate);
  const twins = vehicles.withTerm(entry.plate).filter(({ plate }) => plateKey(plate) === key);
  return withTwins<FactSources['vehicle']>(listed, entry, twins);
}

function driverOf(fields: DraftFields, { drivers }: Records): FactSources['driver'] | undefined {
  const listed = atGate(drivers.get(fields.driverId));
  const typed = fields.unlisted.driver;
  const entry = listed ?? asSource(fields.facts?.driver) ?? (typed && { ...typed, ...ADDED_AT_GATE });
  if (!entry) return undefined;
  const holders = drivers.withTerm(entry.licenceNo);
  const twins = holders.filter((holder) => isSameDriver(holder, entry));
  const driver = withTwins<FactSources['driver']>(listed, entry, twins);
  if (!driver.provisional) return driver;
  const namesakes = drivers.all.filter(
    ({ blockedReason, fullName }) => blockedReason !== null && isSameName(fullName, driver.fullName),
  );
  const alike = [...holders, ...namesakes];
  return { ...driver, blockedReason: driver.blockedReason ?? blockOnSamePerson(driver, alike) };
}

/** What the tablet knows now of the truck, trailer and driver that a draft names. */
export const chosenAtGate = (fields: DraftFields, records: Records) => ({
  vehicle: unitOf('vehicle', fields, records),
  trailer: unitOf('trailer', fields, records),
  driver: driverOf(fields, records),
});

/**
 * A draft's facts by the records as they are now. Null where Step 1 has to be confirmed again: the template needs a
 * count that nobody has given, or no longer suits the truck or its load.
 */
export function currentFacts(fields: DraftFields, records: Records): Facts | null {
  const { facts: seen, template, supplied } = fields;
  const { vehicle, trailer = null, driver } = chosenAtGate(fields, records);
  const carrier = records.carriers.get(fields.carrierId) ?? asSource(seen?.carrier);
  if (!seen || !template || !vehicle || !driver || !carrier) return null;
  const load = draftLoad(fields, { vehicle, trailer }, records);
  if (!dequal(load.compartmentProductIds, fields.compartmentProductIds)) return null;
  const onRecord = factsFrom({
    vehicle,
    trailer,
    carrier,
    driver,
    depot: records.depots.get(fields.depotId) ?? seen.depot,
    product: records.products.get(fields.productId) ?? seen.product,
    compartmentProducts: load.compartmentProducts,
    documentTypes: records.documentTypes.all,
    ownFields: fieldsUsedBy(template.sections, records.ownFields.all),
  });
  const gaps = askedGaps(template.sections, onRecord, supplied);
  const unitTypes = unitsOf(onRecord).map(({ facts }) => facts.type);
  const facts = withSupplied(onRecord, gaps, supplied);
  const holds =
    fitsUnits(fields.templateVehicleTypes, unitTypes) &&
    fitsLoad(fields.templateLoads, ...loadsOf(fields.productId, facts)) &&
    !hasUnansweredGap(gaps, supplied, onRecord);
  return holds ? { ...facts, ...(seen.lastReadings && { lastReadings: seen.lastReadings }) } : null;
}
