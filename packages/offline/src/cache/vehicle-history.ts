import { answerKey, isDefectOf, type Finding, type VehicleHistory } from '@loadgate/shared';
import type { LocalVisit } from './local-visits';

/** The server's history of a vehicle, updated with inspections made here that it does not include yet. `visits` are newest first. */
export function latestHistory(
  vehicleId: string,
  known: VehicleHistory | undefined,
  visits: readonly LocalVisit[],
): VehicleHistory | undefined {
  const knownHere = visits.find(({ inspection }) => inspection.id === known?.inspectionId)?.inspection;
  const knownAt = knownHere?.queuedAt ?? (known ? Date.parse(known.submittedAt) : -Infinity);
  const uncovered = visits.filter(({ inspection }) => !inspection.received || inspection.queuedAt > knownAt);
  const newest = uncovered[0]?.inspection;
  if (!newest) return known;

  const defects = new Map<string, Finding>();
  const found = uncovered.flatMap(({ inspection, unit }) =>
    inspection.findings.filter((each) => isDefectOf(unit, each)),
  );
  for (const finding of [...found, ...(known?.openDefects ?? [])]) {
    const key = answerKey(finding.pointId, finding.instance);
    if (!defects.has(key)) defects.set(key, finding);
  }
  const openDefects = [...defects.values()].sort(
    (one, other) => Number(other.critical) - Number(one.critical),
  );
  if (known && newest.queuedAt < knownAt) return { ...known, openDefects };
  const submittedAt = new Date(newest.queuedAt).toISOString();
  return { id: vehicleId, inspectionId: newest.id, submittedAt, result: newest.result, openDefects };
}
