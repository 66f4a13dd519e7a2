import { and, eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { reportValues } from '../../models/inspections.table';
import { organisationValue } from '../reports/report-values';

/** That a point has failed as this check. A point id holds no `|`. */
export const failedPointValue = (orgId: string, pointId: string, checkId: string) =>
  organisationValue(orgId, 'failedPoint', `${pointId}|${checkId}`);

/**
 * Filters and KPIs name a check by `pointId`, which holds the id of one of its points or the check's own.
 * This translates between the two.
 */
export async function readFailedPoints(db: Db, orgId: string) {
  const rows = await db
    .select({ value: reportValues.value })
    .from(reportValues)
    .where(and(eq(reportValues.orgId, orgId), eq(reportValues.kind, 'failedPoint')))
    .orderBy(reportValues.labelledAt, reportValues.value);
  const [pointsOf, checksOf] = [new Map<string, string[]>(), new Map<string, string[]>()];
  for (const { value } of rows) {
    const cut = value.lastIndexOf('|');
    const [pointId, checkId] = [value.slice(0, cut), value.slice(cut + 1)];
    pointsOf.set(checkId, [...(pointsOf.get(checkId) ?? []), pointId]);
    checksOf.set(pointId, [...(checksOf.get(pointId) ?? []), checkId]);
  }
  const onlyCheckOf = (pointId: string) => {
    const [checkId, ...others] = checksOf.get(pointId) ?? [];
    return others.length === 0 ? checkId : undefined;
  };

  return {
    /** The first of a check's points that has been nothing else, or with none the check's own id. */
    pointIdOf: (checkId: string) => pointsOf.get(checkId)?.find(onlyCheckOf) ?? checkId,

    /** What a filter asks for. A point that has been several checks names none, and finds its own NOKs. */
    wantedBy(id: string): WantedNoks {
      const checkId = pointsOf.has(id) ? id : onlyCheckOf(id);
      return { checkId, pointIds: pointsOf.get(checkId ?? '') ?? [id] };
    },
  };
}

export interface WantedNoks {
  checkId: string | undefined;
  pointIds: string[];
}
