import { randomUUID } from 'node:crypto';
import type { DefectReference, Finding } from '@loadgate/shared';
import { and } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { visibleTo, type Caller } from '../access/policy';
import { isOneOf } from '../master-data/record-store';

/**
 * A trailer's earlier defect may be in another carrier's report. For a carrier user, this swaps the id of each such
 * report for one that names nothing. It changes the findings and rechecks that it is given.
 */
export async function hideOtherCarriers(
  db: Db,
  caller: Caller,
  findings: readonly (Finding | null)[],
  rechecks: readonly DefectReference[] = [],
) {
  if (caller.role !== 'carrier') return;
  const references = [...findings.flatMap((finding) => finding?.earlierDefect ?? []), ...rechecks];
  if (references.length === 0) return;
  const named = references.map(({ inspectionId }) => inspectionId);
  const own = await db
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(isOneOf(inspections.id, named), visibleTo(caller, inspections)));
  const shownIds = new Map<string, string>(named.map((id) => [id, randomUUID()]));
  for (const { id } of own) shownIds.set(id, id);
  for (const reference of references)
    reference.inspectionId = shownIds.get(reference.inspectionId) ?? randomUUID();
}
