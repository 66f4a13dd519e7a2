import { isSameDriver, plateKey, type DefectHolder } from '@loadgate/shared';
import type { MasterData } from '../cache/master-data';
import type { DraftFields } from '../inspections/draft';
import { chosenAtGate } from '../inspections/draft-facts';
import type { OutboxEntry } from '../inspections/stored-inspection';

/** A draft's truck, trailer or driver. */
interface DraftHolder {
  role: DefectHolder;
  id: string;
  /** The ids that the server may know it by: one that was typed in at the gate may have a record after all. */
  serverIds: string[];
  /** The id under which an inspection on this device names it, if that does. */
  idIn: (entry: OutboxEntry) => string | undefined;
}

export type CitedHolder = Omit<DraftHolder, 'role'>;

export function holdersOf(draft: DraftFields, master: MasterData): DraftHolder[] {
  const chosen = chosenAtGate(draft, master);
  function isRecord(id: string, citedId: string | null | undefined) {
    // A set's loop also visits what is added to it, and each id only once.
    const chain = new Set([citedId]);
    for (const each of chain) chain.add(master.mergedInto.get(each) ?? each);
    return chain.has(id);
  }

  const units = (['vehicle', 'trailer'] as const).flatMap((role): DraftHolder[] => {
    const [id, unit] = [draft[`${role}Id`], chosen[role]];
    if (!id || !unit) return [];
    const key = plateKey(unit.plate);
    const hasPlate = ({ plate }: { plate: string }) => plateKey(plate) === key;
    const twins = unit.provisional ? master.vehicles.withTerm(unit.plate).filter(hasPlate) : [];
    const idIn = ({ vehicleId, trailerId, subject }: OutboxEntry) =>
      [vehicleId, trailerId].find((citedId) => isRecord(id, citedId)) ??
      subject?.units.find((cited) => (cited.provisional || unit.provisional) && hasPlate(cited))?.id;
    return [{ role, id, serverIds: [id, ...twins.map((twin) => twin.id)], idIn }];
  });

  const [id, { driver }] = [draft.driverId, chosen];
  if (!id || !driver) return units;
  const twins = master.drivers.withTerm(driver.licenceNo).filter((other) => isSameDriver(other, driver));
  const serverIds = [id, ...(driver.provisional ? twins.map((twin) => twin.id) : [])];
  const idIn = ({ driverId, subject }: OutboxEntry) => {
    const typed = subject?.unlistedDriver;
    if (typed && isSameDriver(typed, driver)) return typed.id;
    return serverIds.some((known) => isRecord(known, driverId)) ? driverId : undefined;
  };
  return [...units, { role: 'driver', id, serverIds, idIn }];
}
