import type { Report } from '@loadgate/shared';
import type { LocalInspection } from './queue';

/** A report's follow-ups, then those made on this device that it does not list yet. `inspections` are newest first. */
export function followUpsOf(report: Report, inspections: readonly LocalInspection[]): Report['followedBy'] {
  const added = inspections.flatMap(({ id, plate, result, subject, voided }) =>
    !voided &&
    subject?.follows?.inspectionId === report.id &&
    !report.followedBy.some((listed) => listed.id === id)
      ? [{ id, kind: subject.follows.kind, plate, result }]
      : [],
  );
  return [...report.followedBy, ...added.reverse()];
}
