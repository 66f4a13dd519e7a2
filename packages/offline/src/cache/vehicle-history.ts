import type { VehicleHistory } from '@loadgate/shared';
import type { LocalInspection } from '../inspections/queue';

/** The server's word on a vehicle, unless the user has inspected it here since. `mine` is newest first. */
export function latestHistory(
  vehicleId: string,
  known: VehicleHistory | undefined,
  mine: readonly LocalInspection[],
): VehicleHistory | undefined {
  const local = mine.find((item) => item.vehicleId === vehicleId || item.trailerId === vehicleId);
  if (
    !local ||
    (known && (known.inspectionId === local.id || Date.parse(known.submittedAt) > local.queuedAt))
  )
    return known;
  return {
    id: vehicleId,
    inspectionId: local.id,
    submittedAt: new Date(local.queuedAt).toISOString(),
    result: local.result,
    openDefects: [...local.findings, ...(known?.openDefects ?? [])].filter(
      (finding, index, all) =>
        all.findIndex(
          ({ pointId, instance }) => pointId === finding.pointId && instance === finding.instance,
        ) === index,
    ),
  };
}
