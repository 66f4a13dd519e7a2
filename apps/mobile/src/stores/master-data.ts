import { gateDrivers, gateVehicles, latestHistory, localVisits, type MasterData } from '@loadgate/offline';
import type { Sheet } from '@loadgate/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { device } from './device';
import { useBranchInspections } from './inspections';

export const useMasterData = (): MasterData => useStore(device().master.store);

/** Those of master data, and those added at the gate on this device. */
export function useGateVehicles() {
  const [master, inspections] = [useMasterData(), useBranchInspections()];
  return useMemo(() => gateVehicles(master, inspections), [master, inspections]);
}

export function useGateDrivers() {
  const [master, inspections] = [useMasterData(), useBranchInspections()];
  return useMemo(() => gateDrivers(master, inspections), [master, inspections]);
}

/** `inspectedHere` is what the last inspection said of the vehicle, if that one was made on this device. */
export function useVehicleHistory(id: string, plate: string) {
  const known = useStore(device().master.history, ({ get }) => get(id));
  const inspections = useBranchInspections();
  return useMemo(() => {
    const visits = localVisits(
      { id, plate },
      inspections.filter(({ voided }) => !voided),
    );
    const history = latestHistory(id, known, visits);
    const last = visits.find(({ inspection }) => inspection.id === history?.inspectionId);
    return { history, inspectedHere: last?.inspected };
  }, [id, plate, known, inspections]);
}

/**
 * The newest cached sheet or, given a revision, that one if the device has it. After a restore two revisions can share
 * a number, and `savedBy` then rules out the later one.
 */
export function useSheet(
  sheetId: string | null | undefined,
  revision?: number,
  savedBy?: string,
): Sheet | undefined {
  const newest = useStore(device().master.store, ({ sheets }) => sheets.get(sheetId));
  const kept = useStore(device().sheetRevisions, (sheets) => (revision === undefined ? undefined : sheets));
  if (!kept) return newest;
  return [newest ?? [], Object.values(kept)]
    .flat()
    .filter((sheet) => sheet.id === sheetId && sheet.revision === revision)
    .filter(({ updatedAt }) => !savedBy || Date.parse(updatedAt) <= Date.parse(savedBy))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}
