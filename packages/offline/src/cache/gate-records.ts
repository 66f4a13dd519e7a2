import { isSameDriver, plateKey, type Driver, type Vehicle } from '@loadgate/shared';
import type { UnlistedDriver, UnlistedUnit } from '../inspections/draft';
import type { LocalInspection } from '../inspections/queue';
import type { MasterData } from './master-data';
import { searchText, tableOf, type Table } from './table';

/** `typed` is set on one that only this device knows yet. A draft needs it beside the id. */
export type GateVehicle = Pick<
  Vehicle,
  'id' | 'plate' | 'type' | 'carrierId' | 'fleetNumber' | 'blockedReason' | 'archived'
> & {
  typed?: UnlistedUnit;
};
export type GateDriver = UnlistedDriver &
  Pick<Driver, 'id' | 'carrierId' | 'blockedReason' | 'archived'> & { typed?: UnlistedDriver };

export type GateTable<T> = Pick<Table<T>, 'all' | 'get' | 'search' | 'withKey'>;

/** A sync that ends just after a receipt may have been read before it. */
const SYNC_OVERLAP_MS = 60_000;
const IN_SERVICE = { blockedReason: null, archived: false };

/** Once master data has caught up, it alone counts: a manager may have merged or deleted what was typed. */
const aheadOf = ({ syncedAt }: MasterData, inspections: readonly LocalInspection[]) =>
  inspections
    .filter(({ receivedAt }) => receivedAt === null || receivedAt + SYNC_OVERLAP_MS > (syncedAt ?? 0))
    .flatMap(({ subject }) => subject ?? []);

/** Adds a few records to a table. Searches merge both results, so the large table is not indexed again. */
function extended<T extends { id: string }>(
  listed: GateTable<T>,
  added: T[],
  textOf: (record: T) => string,
  anyOrder: boolean,
): GateTable<T> {
  if (added.length === 0) return listed;
  const tableFrom = (records: T[]) =>
    tableOf(new Map(records.map((value) => [value.id, { value, text: textOf(value) }])), anyOrder);
  const local = tableFrom(added);
  return {
    all: [...local.all, ...listed.all],
    get: (id) => listed.get(id) ?? local.get(id),
    search: (query, options) =>
      tableFrom([...local.search(query, options), ...listed.search(query, options)]).search(query, options),
    withKey: (test) => [...local.withKey(test), ...listed.withKey(test)],
  };
}

/** The vehicles of master data, and those typed in on this device that it lacks so far. `inspections` are newest first. */
export function gateVehicles(
  master: MasterData,
  inspections: readonly LocalInspection[],
): GateTable<GateVehicle> {
  const added = new Map<string, GateVehicle>();
  for (const { carrierId, units } of aheadOf(master, inspections)) {
    for (const { id, plate, type, provisional } of units) {
      if (!provisional || master.vehicles.get(id)) continue;
      const key = plateKey(plate);
      const isListed = master.vehicles.withTerm(plate).some((other) => plateKey(other.plate) === key);
      if (added.has(key) || isListed) continue;
      added.set(key, { id, plate, type, carrierId, fleetNumber: '', ...IN_SERVICE, typed: { plate, type } });
    }
  }
  const textOf = ({ plate, fleetNumber }: GateVehicle) => searchText([plate, fleetNumber]);
  return extended(master.vehicles, [...added.values()], textOf, false);
}

/** The same as `gateVehicles`, for drivers. */
export function gateDrivers(
  master: MasterData,
  inspections: readonly LocalInspection[],
): GateTable<GateDriver> {
  const added: GateDriver[] = [];
  for (const { carrierId, unlistedDriver } of aheadOf(master, inspections)) {
    if (!unlistedDriver || master.drivers.get(unlistedDriver.id)) continue;
    const { id, ...typed } = unlistedDriver;
    const isKnown = (other: GateDriver) => other.id === id || isSameDriver(other, typed);
    if (added.some(isKnown) || master.drivers.withTerm(typed.licenceNo).some(isKnown)) continue;
    added.push({ id, ...typed, carrierId, ...IN_SERVICE, typed });
  }
  const textOf = ({ fullName, licenceNo }: GateDriver) => searchText([licenceNo], [fullName]);
  return extended(master.drivers, added, textOf, true);
}
