import { setImmediate } from 'node:timers/promises';
import {
  type DocumentType,
  type MasterKind,
  nameKey,
  plateKey,
  type RecordKind,
  type RecordOf,
  fieldsInUse,
} from '@loadgate/shared';
import { and, eq, gt, sql } from 'drizzle-orm';
import { branches, organisations } from '../../../models/accounts.table';
import type { Db } from '../../../database/connection';
import { depots, ownFields } from '../../../models/master-data.table';
import { branchesOf, type Caller, inBranchesOf } from '../../access/policy';
import { isOneOf, liveIn, selectRecords, tableOf } from '../record-store';
import { forEachPaced } from '../../support/pacing';
import { found } from '../../support/request-error';
import { cleanText } from '../../spreadsheets/table';
import { readOwnFields } from '../../own-fields/read-own-fields';

const PAGE_ROWS = 2000;

/** The same for "Acme S.A." and "ACME SA". A stored name may also hold what the reader leaves out of a cell. */
export const keyOfName = (name: string) => nameKey(cleanText(name).replace(/[.,](?!\d)/g, ''));
/** A licence number is compared as a plate is. */
export const keyOfCode = (code: string) => plateKey(code) || code;

export async function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  await forEachPaced(items, (item) => {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}

/**
 * In pages, since the embedded database holds the event loop for as long as a query takes. The pages go by id:
 * just after a large import the planner has no statistics, and would sort the whole table for each keyset page.
 */
async function loadRecords<Kind extends RecordKind>(db: Db, caller: Caller, kind: Kind) {
  const table = tableOf(kind);
  const visible = and(
    liveIn(kind, caller.orgId),
    kind === 'depots' ? inBranchesOf(caller, depots) : undefined,
  );
  const [all] = await db
    .select({ ids: sql<string | null>`string_agg(${table.id}::text, ',')` })
    .from(table)
    .where(visible);
  const ids = all?.ids?.split(',') ?? [];
  const records = new Map<string, RecordOf[Kind]>();
  for (let start = 0; start < ids.length; start += PAGE_ROWS) {
    const page = await selectRecords(db, kind, isOneOf(table.id, ids.slice(start, start + PAGE_ROWS)));
    for (const record of page) records.set(record.id, record);
    await setImmediate();
  }
  return records;
}

/** What the records of each kind can cite or hold. */
const SOURCES: Record<MasterKind, RecordKind[]> = {
  vehicles: ['vehicles', 'carriers', 'drivers', 'documentTypes'],
  drivers: ['drivers', 'carriers', 'documentTypes'],
  carriers: ['carriers', 'documentTypes'],
  depots: ['depots'],
  products: ['products'],
};

function appliesTo(kind: MasterKind, type: DocumentType): boolean {
  const kindOf = (holder: string) =>
    holder === 'driver' || holder === 'carrier' ? `${holder}s` : 'vehicles';
  return !type.archived && type.appliesTo.some((holder) => kindOf(holder) === kind);
}

/** Everything that an import or export of one kind reads, as far as the caller may see it. */
export async function loadDirectory(db: Db, caller: Caller, kind: MasterKind, sources = SOURCES[kind]) {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.id, caller.orgId));
  const load = async <Kind extends RecordKind>(source: Kind) =>
    sources.includes(source) ? loadRecords(db, caller, source) : new Map<string, RecordOf[Kind]>();
  const documentTypes = [...(await load('documentTypes')).values()].filter((type) => appliesTo(kind, type));
  return {
    kind,
    changeNumber: found(organisation).changeNumber,
    languages: [caller.language, caller.defaultLanguage] as const,
    branches: await db.select().from(branches).where(branchesOf(caller)).orderBy(branches.name, branches.id),
    documentTypes: documentTypes.sort((a, b) => a.id.localeCompare(b.id)),
    ownFields: fieldsInUse(await readOwnFields(db, caller.orgId), kind),
    vehicles: await load('vehicles'),
    carriers: await load('carriers'),
    drivers: await load('drivers'),
    depots: await load('depots'),
    products: await load('products'),
  };
}
export type Directory = Awaited<ReturnType<typeof loadDirectory>>;

/** Whether anything that the directory holds has been written since it was read. */
export async function isOutdated(db: Db, orgId: string, { kind, changeNumber }: Directory): Promise<boolean> {
  for (const table of [...SOURCES[kind].map(tableOf), ownFields]) {
    const newer = and(eq(table.orgId, orgId), gt(table.changeNumber, changeNumber));
    if ((await db.select({ id: table.id }).from(table).where(newer).limit(1)).length > 0) return true;
  }
  return false;
}
