import {
  mergeRecords,
  RECORD_FIELDS,
  RECORD_LINKS,
  recordName,
  type AnyFields,
  type MasterKind,
  type MergeRequest,
} from '@loadgate/shared';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Caller } from '../access/policy';
import { RequestError } from '../support/request-error';
import { moveReports } from './move-reports';
import { changeAs, readRecord } from './record-access';
import { requireCurrent } from './record-changes';
import { citing, HOLDER_KINDS } from './record-links';
import { liveIn, selectRecords, tableOf } from './record-store';
import { rewrite, writeRecords, type Change } from './record-writer';

async function moveLinks(change: Change, kind: MasterKind, fromId: string, toId: string) {
  const link = RECORD_LINKS.find((candidate) => candidate.kind === kind);
  if (!link) return;
  for (const holderKind of HOLDER_KINDS) {
    const cites = citing(holderKind, kind, fromId);
    if (!cites) continue;
    const holders = await selectRecords(change.tx, holderKind, and(liveIn(holderKind, change.orgId), cites));
    const writes = holders.map((holder) => rewrite(holder, { [link.field]: toId }));
    await writeRecords(change, holderKind, writes, 'merge');
  }
}

/** The duplicate becomes a tombstone that points to the survivor, for tablets that still cite it. */
export function mergeDuplicate(
  { db, publish }: ServerContext,
  caller: Caller,
  { kind, id }: { kind: MasterKind; id: string },
  { intoId, revision, intoRevision, laterDates }: MergeRequest,
) {
  if (id === intoId) throw new RequestError(422, 'mergeIntoItself', { field: 'intoId' });
  return changeAs(db, caller, async (change) => {
    const { tx, orgId } = change;
    const duplicate = await readRecord(tx, caller, kind, id);
    const survivor = await readRecord(tx, caller, kind, intoId);
    await requireCurrent(tx, kind, duplicate, revision);
    await requireCurrent(tx, kind, survivor, intoRevision);
    const branchOf = ({ branchId }: AnyFields) => branchId;
    if (branchOf(duplicate) !== branchOf(survivor))
      throw new RequestError(422, 'mergeAcrossBranches', { field: 'intoId' });
    const merged = mergeRecords(kind, survivor, duplicate, laterDates);
    if (!RECORD_FIELDS[kind].safeParse(merged).success) throw new RequestError(422, 'mergeOverfull');

    const writes = [
      { ...rewrite(duplicate, {}), removal: { mergedIntoId: intoId } },
      { ...rewrite(survivor, merged), mergedName: recordName(kind, duplicate) },
    ];
    await writeRecords(change, kind, writes, 'merge');
    // Earlier duplicates follow, so that every tombstone is one hop from its record.
    const table = tableOf(kind);
    await tx
      .update(table)
      .set({ mergedIntoId: intoId })
      .where(and(eq(table.orgId, orgId), eq(table.mergedIntoId, id)));
    await moveLinks(change, kind, id, intoId);
    await moveReports(tx, { orgId, kind, fromId: id, toId: intoId, toName: recordName(kind, survivor) });
    await publish(tx, [{ type: 'recordsMerged', orgId }]);
    return { id: intoId };
  });
}
