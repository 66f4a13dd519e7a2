import {
  isPlaceholder,
  isSameDriver,
  isSameLicence,
  likeness,
  LIKENESSES,
  personKey,
  plateKey,
  searchKey,
} from '@loadgate/shared';
import type { UnlistedDriver } from '../inspections/draft';
import type { GateDriver, GateTable, GateVehicle } from './gate-records';

/** A fleet with numbered plates has many neighbours. Blocked ones are never left out. */
const MOST_SHOWN = 4;

function blockedFirst<T extends { blockedReason: string | null }>(records: T[]): T[] {
  const blocked = records.filter(({ blockedReason }) => blockedReason);
  return [...blocked, ...records.filter(({ blockedReason }) => !blockedReason).slice(0, MOST_SHOWN)];
}

/** The records that have a typed plate or, where none has, those that it may be a misreading of. */
export function plateMatches(vehicles: GateTable<GateVehicle>, plate: string) {
  const key = searchKey(plate);
  const alike = isPlaceholder(plate) ? [] : vehicles.withKey((other) => likeness(key, other) !== undefined);
  const same = alike.filter((vehicle) => plateKey(vehicle.plate) === plateKey(plate));
  const nearestFirst = () =>
    LIKENESSES.flatMap((kind) => alike.filter((vehicle) => likeness(key, searchKey(vehicle.plate)) === kind));
  return { same, near: same.length > 0 ? [] : blockedFirst(nearestFirst()) };
}

/** Who a typed driver may be: the licence's holders, namesakes, and blocked drivers with nearly that licence or name. */
export function driverMatches(drivers: GateTable<GateDriver>, typed: UnlistedDriver): GateDriver[] {
  const [name, licence] = [personKey(typed.fullName), searchKey(typed.licenceNo)];
  const hasLicence = !isPlaceholder(typed.licenceNo);
  const holders = hasLicence
    ? drivers.search(typed.licenceNo, { where: (other) => isSameLicence(other.licenceNo, typed.licenceNo) })
    : [];
  const namesakes = drivers.search(typed.fullName, { where: ({ fullName }) => personKey(fullName) === name });
  const blocked = drivers.all.filter(
    ({ blockedReason, fullName, licenceNo }) =>
      blockedReason &&
      (likeness(name, personKey(fullName)) ??
        likeness(searchKey(typed.fullName), searchKey(fullName)) ??
        (hasLicence && !isPlaceholder(licenceNo) && likeness(licence, searchKey(licenceNo)))),
  );
  const same = holders.filter((holder) => isSameDriver(holder, typed));
  // Someone whose name and licence both agree is not mistaken for a mere namesake.
  return blockedFirst([
    ...new Set([...same, ...holders, ...(same.length > 0 ? [] : [...namesakes, ...blocked])]),
  ]);
}
