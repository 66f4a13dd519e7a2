import { MASTER_KINDS, recordName, type MasterKind } from '@loadgate/shared';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { branches, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { actions, alerts } from '../../models/follow-up.table';
import {
  hasOtherProduct,
  inspections,
  reportValues,
  type ReportValueKind,
} from '../../models/inspections.table';
import { moveDefects } from '../defects/redo-defects';
import { lockDefects } from '../defects/sightings';
import { withChange } from '../support/change-number';
import { nextRevision } from '../support/stored';
import { INSPECTION_LINKS } from './record-links';
import { selectRecords, tableOf } from './record-store';

interface Move {
  orgId: string;
  kind: MasterKind;
  fromId: string;
  toId: string;
  toName: string;
}

const FILTER_OF: Partial<Record<MasterKind, ReportValueKind>> = {
  carriers: 'carrierId',
  drivers: 'driverId',
  depots: 'depotId',
};

/** The report filters stop offering the duplicate, and offer the survivor wherever they did. */
async function moveFilterChoices(tx: Db, { orgId, kind, fromId, toId, toName }: Move) {
  const filter = FILTER_OF[kind];
  if (!filter) return;
  const isChoice = sql`(kind = ${filter} and value = ${fromId})`;
  const isOwner = kind === 'carriers' ? sql`carrier_id = ${fromId}` : sql`false`;
  await tx.execute(sql`
    with gone as (delete from ${reportValues} where org_id = ${orgId} and (${isChoice} or ${isOwner}) returning *)
    insert into ${reportValues} (org_id, branch_id, carrier_id, kind, value, label)
    select org_id, branch_id, case when ${isOwner} then ${toId}::uuid else carrier_id end, kind,
      case when ${isChoice} then ${toId}::text else value end,
      case when ${isChoice} then jsonb_build_object('und', ${toName}::text) else label end
    from gone on conflict do nothing`);
}

/** Files a duplicate's reports under the survivor. Their facts, plates and names stay as they were. */
export async function moveReports(tx: Db, move: Move) {
  const { orgId, kind, fromId, toId } = move;
  // Before any report's row, as a voiding does, so that the two cannot deadlock.
  const all = await tx.select({ id: branches.id }).from(branches).where(eq(branches.orgId, orgId));
  await lockDefects(
    tx,
    all.map(({ id }) => id),
  );
  // A renewed `written_in` makes tablets fetch the survivor's history again.
  const renewed = kind === 'vehicles' ? sql`, written_in = default` : sql``;
  for (const column of INSPECTION_LINKS[kind]) {
    await tx.execute(sql`
      update ${inspections} set ${sql.identifier(toSnakeCase(column.name))} = ${toId} ${renewed}
      where ${inspections.orgId} = ${orgId} and ${column} = ${fromId}`);
  }
  if (kind === 'products')
    await tx.execute(sql`
      update ${inspections} set compartment_product_ids = replace(compartment_product_ids::text, ${fromId}, ${toId})::jsonb
      where ${inspections.orgId} = ${orgId} and ${hasOtherProduct(fromId)}`);
  await moveDefects(tx, move);
  await moveFilterChoices(tx, move);
  if (kind !== 'carriers') return;

  for (const table of [alerts, actions])
    await tx
      .update(table)
      .set({ carrierId: toId })
      .where(and(eq(table.orgId, orgId), eq(table.carrierId, fromId)));
  await tx
    .update(users)
    .set({ carrierId: toId, ...nextRevision(users) })
    .where(and(eq(users.orgId, orgId), eq(users.carrierId, fromId)));
}

/** Intake takes no lock, so an inspection that was being stored during a merge may still cite the duplicate. */
export async function refileLateReports(db: Db) {
  for (const kind of MASTER_KINDS) {
    const table = tableOf(kind);
    const cited = INSPECTION_LINKS[kind].map(
      (column) => sql`exists (select from ${inspections} where ${column} = ${table.id})`,
    );
    if (kind === 'products')
      cited.push(sql`exists (select from ${inspections} where ${hasOtherProduct(sql`${table.id}`)})`);
    const duplicates = await db.execute<{ id: string; orgId: string }>(
      sql`select ${table.id}, ${table.orgId} as "orgId" from ${table} where ${and(isNotNull(table.mergedIntoId), or(...cited))}`,
    );
    for (const { id, orgId } of duplicates.rows) {
      await withChange(db, orgId, async (tx) => {
        const [survivor] = await selectRecords(
          tx,
          kind,
          sql`${table.id} = (select merged_into_id from ${table} where id = ${id})`,
        );
        if (survivor)
          await moveReports(tx, {
            orgId,
            kind,
            fromId: id,
            toId: survivor.id,
            toName: recordName(kind, survivor),
          });
      });
    }
  }
}
