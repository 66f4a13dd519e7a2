import { newestVisitFirst, otherProductIdsOf, plateKey, type PassVisit } from '@loadgate/shared';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { passes } from '../../models/passes.table';

/** Inspections with their passes, in the shape that the shared rule reads. */
export async function selectVisits(
  db: Db,
  where: SQL | undefined,
  page?: { orderBy: SQL[]; limit: number },
): Promise<PassVisit[]> {
  // Chosen before the join, so that a planner with no statistics never starts from the passes.
  const chosen = db
    .select({ id: inspections.id })
    .from(inspections)
    .where(where)
    .orderBy(...(page?.orderBy ?? []))
    .limit(page?.limit ?? Number.MAX_SAFE_INTEGER);
  const rows = await db
    .select({ inspection: inspections, pass: passes })
    .from(inspections)
    .leftJoin(passes, eq(passes.inspectionId, inspections.id))
    .where(sql`${inspections.id} = any(array(${chosen}))`)
    .orderBy(...(page?.orderBy ?? []));
  return rows.map(({ inspection, pass }) => ({
    inspectionId: inspection.id,
    branchId: inspection.branchId,
    depotId: inspection.depotId,
    productId: inspection.productId,
    otherProductIds: inspection.compartmentProductIds ? otherProductIdsOf(inspection) : undefined,
    plate: inspection.plate,
    trailerPlate: inspection.trailerPlate,
    unitIds: inspection.trailerId ? [inspection.vehicleId, inspection.trailerId] : [inspection.vehicleId],
    driverId: inspection.driverId,
    at: inspection.effectiveAt.toISOString(),
    receivedAt: inspection.receivedAt.toISOString(),
    refused: inspection.result === 'fail',
    voidedAt: (inspection.voidedAt ?? pass?.sourceVoidedAt)?.toISOString() ?? null,
    pass: pass && {
      issuedAt: pass.issuedAt.toISOString(),
      validUntil: pass.validUntil.toISOString(),
      productName: pass.productName,
      orderNumber: pass.orderNumber,
      keyId: pass.keyId,
      overruled: pass.overruled,
      uncheckedDefectAt: pass.uncheckedDefectAt?.toISOString(),
    },
  }));
}

/** `is true` keeps the planner off the indexes of branch and organisation, which would be read whole for a rare plate. */
export const amongThose = (wanted: SQL, scope: SQL | undefined) => sql`${wanted} and (${scope}) is true`;

export async function newestVisit(db: Db, where: SQL): Promise<PassVisit | undefined> {
  const orderBy = [desc(inspections.effectiveAt), desc(inspections.receivedAt), desc(inspections.id)];
  return (await selectVisits(db, where, { orderBy, limit: 1 })).at(0);
}

/** As vehicle or as trailer, in any spelling. */
export async function newestVisitOfPlate(db: Db, plate: string, scope: SQL | undefined) {
  const visits = await Promise.all(
    [inspections.plateKey, inspections.trailerPlateKey].map((column) =>
      newestVisit(db, amongThose(eq(column, plateKey(plate)), scope)),
    ),
  );
  return visits
    .filter((visit) => visit !== undefined)
    .sort(newestVisitFirst)
    .at(0);
}
