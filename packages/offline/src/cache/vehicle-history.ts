import type { VehicleHistory } from '@loadgate/shared';
import type { LocalVisit } from './local-visits';

type LastResult = Omit<VehicleHistory, 'openDefects'>;

/** A vehicle's last result: the server's, unless an inspection made here is later. `visits` are newest first. */
export function latestHistory(
  vehicleId: string,
  known: LastResult | undefined,
  visits: readonly LocalVisit[],
): LastResult | undefined {
  const knownHere = visits.find(({ inspection }) => inspection.id === known?.inspectionId)?.inspection;
  const knownAt = knownHere?.queuedAt ?? (known ? Date.parse(known.submittedAt) : -Infinity);
  const newest = visits.find(
    ({ inspection }) => !inspection.received || inspection.queuedAt > knownAt,
  )?.inspection;
  if (!newest || newest.queuedAt < knownAt) return known;
  const submittedAt = new Date(newest.queuedAt).toISOString();
  return { id: vehicleId, inspectionId: newest.id, submittedAt, result: newest.result };
}
