import {
  clearanceOf,
  judgePasses,
  STAFF,
  type Clearance,
  type ClearanceQuery,
  type PassLookup,
} from '@loadgate/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { depots } from '../../models/master-data.table';
import { passes } from '../../models/passes.table';
import { requireBranch, visibleTo, type Caller } from '../access/policy';
import { serverPublicKey, tabletKeys } from './pass-keys';
import {
  inBranch,
  isPlateBlocked,
  knowledgeAbout,
  lastRestore,
  subjectOf,
  type Branch,
} from './pass-knowledge';
import { amongThose, newestVisit, newestVisitOfPlate } from './pass-visits';

/** Answers by the plate's newest inspection that the caller may see: in the depot's branch, if it has one there. */
export async function readClearance(db: Db, caller: Caller, query: ClearanceQuery): Promise<Clearance> {
  const { orgId } = caller;
  const { plate, depotId } = query;
  const visible = visibleTo(caller, inspections);
  const atDepot = sql`${inspections.branchId} = (select branch_id from ${depots} depot where depot.id = ${depotId})`;
  const visit =
    (depotId ? await newestVisitOfPlate(db, plate, and(visible, atDepot)) : undefined) ??
    (await newestVisitOfPlate(db, plate, visible));
  if (!visit) {
    const isBlocked = STAFF.includes(caller.role) && (await isPlateBlocked(db, orgId, plate));
    return clearanceOf(query, undefined, isBlocked ? 'blocked' : 'none');
  }
  const knowledge = await knowledgeAbout(db, { orgId, branchId: visit.branchId }, subjectOf(visit));
  return clearanceOf(query, visit, judgePasses(knowledge).problemWith(visit, Date.now()));
}

async function visitNamed(db: Db, branch: Branch, { inspectionId, number, plate }: PassLookup) {
  const scope = inBranch(branch);
  if (inspectionId) return newestVisit(db, amongThose(eq(inspections.id, inspectionId), scope));
  const numbered = sql`${inspections.id} = any(array(select inspection_id from ${passes} where number = ${number}))`;
  return (
    (number ? await newestVisit(db, amongThose(numbered, scope)) : undefined) ??
    (plate ? await newestVisitOfPlate(db, plate, scope) : undefined)
  );
}

/** For a tablet, which adds its unsent work and applies the same rule. */
export async function lookUpPass(db: Db, caller: Caller, lookup: PassLookup) {
  const { orgId } = caller;
  const { branchId, inspectionId, plate, trailerPlate = null, issuedAt, validUntil } = lookup;
  await requireBranch(db, caller, branchId);
  const branch = { orgId, branchId };
  const visit = await visitNamed(db, branch, lookup);
  const scanned =
    inspectionId && plate && issuedAt && validUntil
      ? { inspectionId, plate, trailerPlate, issuedAt, validUntil, unitIds: [], driverId: null }
      : undefined;
  const subject = visit ? subjectOf(visit) : scanned;
  const knowledge = subject
    ? await knowledgeAbout(db, branch, subject)
    : {
        visits: [],
        loadings: [],
        blocks: [],
        defects: [],
        keys: await tabletKeys(db, orgId),
        restoredAt: await lastRestore(db),
      };
  return {
    ...knowledge,
    keys: [...knowledge.keys, await serverPublicKey(db, orgId)],
    serverTime: new Date().toISOString(),
  };
}
