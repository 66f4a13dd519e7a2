import { carrySourceIds, faultsOf, type CarryRecords, type Submission } from '@loadgate/shared';
import { and, eq, gt, gte, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspectionContents, inspections, type InspectionContent } from '../../models/inspections.table';
import { loadPublishedTemplate } from '../reports/published-templates';

/** Far more visits than a truck makes in a day. Answers from any further source count as not checked. */
const MOST_SOURCES = 50;
/** No answer is carried for longer, so no later fault matters. */
const LONGEST_CARRY_MS = 25 * 3_600_000;

export type CarryEvidence = Pick<CarryRecords, 'sources' | 'faults'>;

const withContent = eq(inspectionContents.inspectionId, inspections.id);

async function readSources(db: Db, orgId: string, branchId: string, ids: string[]) {
  const rows = await db
    .select({ row: inspections, content: inspectionContents.content })
    .from(inspections)
    .innerJoin(inspectionContents, withContent)
    .where(inArray(inspections.id, ids));
  const sources: CarryRecords['sources'][number][] = [];
  for (const { row, content } of rows) {
    if (row.orgId !== orgId || row.branchId !== branchId) continue;
    const template =
      content.template ?? (await loadPublishedTemplate(db, row.templateId, row.templateVersion));
    const times = { startedAt: content.startedAt, submittedAt: row.submittedAt.toISOString() };
    if (template)
      sources.push({ ...row, ...times, isVoided: !!row.voidedAt, template, answers: content.answers });
  }
  return sources;
}

/** The NOKs found on the sources' trucks, trailers and drivers while their answers could be carried. */
async function readLaterFaults(db: Db, branchId: string, sources: CarryRecords['sources']) {
  const { id, vehicleId, trailerId, driverId, effectiveAt } = inspections;
  const afterEach = sources.map((source) => {
    const units = [source.vehicleId, source.trailerId].filter((unitId) => unitId !== null);
    return and(
      or(inArray(vehicleId, units), inArray(trailerId, units), sql`${driverId} = ${source.driverId}`),
      gte(effectiveAt, source.effectiveAt),
      lte(effectiveAt, new Date(source.effectiveAt.getTime() + LONGEST_CARRY_MS)),
    );
  });
  const findings = sql<InspectionContent['findings']>`${inspectionContents.content} -> 'findings'`;
  const later = await db
    .select({ id, vehicleId, trailerId, driverId, effectiveAt, findings })
    .from(inspections)
    .innerJoin(inspectionContents, withContent)
    .where(
      and(
        or(...afterEach),
        // `is true` keeps the planner on the vehicles' and drivers' indexes, which hold far fewer rows.
        sql`(${eq(inspections.branchId, branchId)}) is true`,
        gt(inspections.findingCount, 0),
        isNull(inspections.voidedAt),
      ),
    );
  return later.flatMap((inspection) => faultsOf(inspection, inspection.effectiveAt.getTime()));
}

/** What a submission's carried answers are checked against. Reads nothing for one that has none. */
export async function readCarryEvidence(
  db: Db,
  orgId: string,
  { answers, branchId }: Submission,
): Promise<CarryEvidence | undefined> {
  const ids = carrySourceIds(answers).slice(0, MOST_SOURCES);
  if (ids.length === 0) return undefined;
  const sources = await readSources(db, orgId, branchId, ids);
  return { sources, faults: sources.length > 0 ? await readLaterFaults(db, branchId, sources) : [] };
}
