import { latestHistory, revisionKey, type MasterData } from '@loadgate/offline';
import type { Sheet, VehicleHistory } from '@loadgate/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { device } from './device';
import { useLocalInspections } from './inspections';

export const useMasterData = (): MasterData => useStore(device().master.store);

export function useVehicleHistory(vehicleId: string | null | undefined): VehicleHistory | undefined {
  const known = useStore(device().master.history, ({ get }) => get(vehicleId ?? ''));
  const mine = useLocalInspections();
  return useMemo(
    () => (vehicleId ? latestHistory(vehicleId, known, mine) : undefined),
    [vehicleId, known, mine],
  );
}

/** The newest cached sheet or, given a revision, that one if the device has it. */
export function useSheet(sheetId: string | null | undefined, revision?: number): Sheet | undefined {
  const newest = useStore(device().master.store, ({ sheets }) => sheets.get(sheetId));
  const kept = useStore(
    device().sheetRevisions,
    (sheets) => sheets[revisionKey(sheetId ?? '', revision ?? 0)],
  );
  return revision === undefined || newest?.revision === revision ? newest : kept;
}
