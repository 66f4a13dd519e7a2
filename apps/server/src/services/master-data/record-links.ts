import {
  RECORD_LINKS,
  type AnyFields,
  type MasterKind,
  type Names,
  type RecordKind,
  type RecordUses,
} from '@loadgate/shared';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { branches, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { hasOtherProduct, inspections } from '../../models/inspections.table';
import { carriers, drivers, vehicles } from '../../models/master-data.table';
import { branchesOf, type Caller } from '../access/policy';
import { columnOf, isOneOf, liveIn, tableOf } from './record-store';

export const HOLDER_KINDS = ['vehicles', 'drivers', 'carriers'] as const;

/** The columns by which an inspection cites each kind. */
export const INSPECTION_LINKS: Record<MasterKind, PgColumn[]> = {
  vehicles: [inspections.vehicleId, inspections.trailerId],
  carriers: [inspections.carrierId],
  drivers: [inspections.driverId],
  depots: [inspections.depotId],
  products: [inspections.productId],
};

export function citationsOf(fields: AnyFields): { path: string; kind: RecordKind; id: string }[] {
  return [
    ...RECORD_LINKS.flatMap(({ field, kind }) => {
      const id = fields[field];
      return id ? { path: field, kind, id } : [];
    }),
    ...(fields.documents ?? []).map(({ typeId }, index) => ({
      path: `documents.${index}.typeId`,
      kind: 'documentTypes' as const,
      id: typeId,
    })),
  ];
}

/** Which records of `holderKind` cite a record; nothing if none can. */
export function citing(holderKind: RecordKind, kind: RecordKind, id: string): SQL | undefined {
  if (kind === 'documentTypes')
    return sql`${columnOf(holderKind, 'documents')} @> ${JSON.stringify([{ typeId: id }])}::text::jsonb`;
  const link = RECORD_LINKS.find((candidate) => candidate.kind === kind);
  const column = link && columnOf(holderKind, link.field);
  return column && eq(column, id);
}

/** Counts across the whole organisation: a report in another branch holds a record just as firmly. */
export async function countUses(db: Db, orgId: string, kind: RecordKind, id: string): Promise<RecordUses> {
  const uses: RecordUses = {};
  if (kind !== 'documentTypes') {
    const cites = or(
      ...INSPECTION_LINKS[kind].map((column) => eq(column, id)),
      kind === 'products' ? hasOtherProduct(id) : undefined,
    );
    uses.inspections = await db.$count(inspections, and(eq(inspections.orgId, orgId), cites));
  }
  for (const holderKind of HOLDER_KINDS) {
    const cites = citing(holderKind, kind, id);

    if (cites) uses[holderKind] = await db.$count(tableOf(holderKind), and(liveIn(holderKind, orgId), cites));
  }
  if (kind === 'carriers')
    uses.users = await db.$count(
      users,
      and(eq(users.orgId, orgId), eq(users.carrierId, id), isNull(users.deletedAt)),
    );
  return Object.fromEntries(Object.entries(uses).filter(([, count]) => count > 0));
}

/** The plates and names behind the ids that these records cite. Tombstones answer too, for the sake of history. */
export async function namesCitedBy(db: Db, caller: Caller, records: readonly AnyFields[]): Promise<Names> {
  const sources = [
    { field: 'carrierId', table: carriers, name: carriers.name },
    { field: 'usualTrailerId', table: vehicles, name: vehicles.plate },
    { field: 'usualDriverId', table: drivers, name: drivers.fullName },
    { field: 'branchId', table: branches, name: branches.name },
  ] as const;
  const names: Names = {};
  for (const { field, table, name } of sources) {
    const ids = [...new Set(records.flatMap((record) => record[field] ?? []))];
    if (ids.length === 0) continue;
    const visible = table === branches ? branchesOf(caller) : eq(table.orgId, caller.orgId);
    const rows = await db
      .select({ id: table.id, name })
      .from(table)
      .where(and(visible, isOneOf(table.id, ids)));
    for (const row of rows) names[row.id] = row.name;
  }
  return names;
}
