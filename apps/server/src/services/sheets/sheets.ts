import { isDeepStrictEqual } from 'node:util';
import { sheetContentSchema, tidySheet, type Page, type Routes, type Sheet } from '@loadgate/shared';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Db } from '../../database/connection';
import { sheetRevisions, sheets } from '../../models/sheets.table';
import type { Caller } from '../access/policy';
import { withChange } from '../support/change-number';
import { jsonBytes, withinPageBytes } from '../support/page-bytes';
import { keyset } from '../support/paging';
import { found, RequestError, requireRevision } from '../support/request-error';
import type { BodyOf, QueryOf } from '../support/request-types';
import { asStored, nextRevision } from '../support/stored';
import { isLibraryFile } from './library-files';
import { isCitedByAnyVersion } from './sheet-usage';

type SheetRoutes = Routes['sheets'];
type SheetRow = typeof sheets.$inferSelect;

interface SheetChange {
  tx: Db;
  changeNumber: number;
  author: Pick<Caller, 'id' | 'orgId'>;
}

export const liveSheetsOf = (orgId: string) => and(eq(sheets.orgId, orgId), isNull(sheets.deletedAt));

const asSheet = (row: SheetRow): Sheet => ({ ...asStored(row), ...row.content });

const byId = (query: QueryOf<SheetRoutes['list']>) => keyset(query, { by: [[sheets.id, 'uuid']] });

const sheetBytes = (id: SQL) =>
  sql`select ${jsonBytes(sheets.content)} from ${sheets} where ${sheets.id} = ${id}`;

export async function listSheets(
  db: Db,
  { orgId }: Caller,
  query: QueryOf<SheetRoutes['list']>,
): Promise<Page<Sheet>> {
  const wanted = and(liveSheetsOf(orgId), byId(query).where);
  const ids = db.select({ id: sheets.id }).from(sheets).where(wanted).orderBy(sheets.id).limit(query.limit);
  const paging = byId(await withinPageBytes(db, query, ids, sheetBytes));
  const rows = await db
    .select()
    .from(sheets)
    .where(wanted)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows.map(asSheet), ({ id }) => [id]);
}

export async function readSheet(db: Db, { orgId }: Caller, id: string): Promise<Sheet> {
  const [row] = await db
    .select()
    .from(sheets)
    .where(and(liveSheetsOf(orgId), eq(sheets.id, id)));
  return asSheet(found(row));
}

export async function createSheet(
  ctx: ServerContext,
  caller: Caller,
  { id, archived, ...content }: BodyOf<SheetRoutes['create']>,
): Promise<Sheet> {
  await requireFiles(ctx, caller, content.mediaPaths);
  return withChange(ctx.db, caller.orgId, (tx, changeNumber) =>
    insertSheet({ tx, changeNumber, author: caller }, { id, archived, content }),
  );
}

export async function insertSheet(
  { tx, changeNumber, author }: SheetChange,
  values: Pick<typeof sheets.$inferInsert, 'id' | 'content' | 'archived' | 'starterKey'>,
): Promise<Sheet> {
  const [row] = await tx
    .insert(sheets)
    .values({ ...values, content: tidySheet(values.content), orgId: author.orgId, changeNumber })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new RequestError(409, 'alreadyExists', { field: 'id' });
  await keepRevision(tx, row, author.id);
  return asSheet(row);
}

/** Only a change of content makes a revision: archiving must not mark a sheet as changed for every inspector. */
export async function updateSheet(
  ctx: ServerContext,
  caller: Caller,
  id: string,
  { revision, archived, ...changes }: BodyOf<SheetRoutes['update']>,
): Promise<Sheet> {
  await requireFiles(ctx, caller, changes.mediaPaths ?? []);
  return withChange(ctx.db, caller.orgId, async (tx, changeNumber) => {
    const stored = await readSheet(tx, caller, id);
    const content = tidySheet(sheetContentSchema.parse({ ...stored, ...changes }));
    const revised = !isDeepStrictEqual(content, sheetContentSchema.parse(stored));
    if (revised) requireRevision(stored, revision);
    else if (archived === undefined || archived === stored.archived) return stored;

    const [row] = await tx
      .update(sheets)
      .set({ archived, changeNumber, ...(revised && { content, ...nextRevision(sheets) }) })
      .where(eq(sheets.id, id))
      .returning();
    if (revised) await keepRevision(tx, found(row), caller.id);
    return asSheet(found(row));
  });
}

export function removeSheet(db: Db, caller: Caller, id: string): Promise<Sheet> {
  return withChange(db, caller.orgId, async (tx, changeNumber) => {
    const sheet = await readSheet(tx, caller, id);
    if (await isCitedByAnyVersion(tx, caller.orgId, id)) throw new RequestError(409, 'sheetInUse');
    await tx.update(sheets).set({ deletedAt: new Date(), changeNumber }).where(eq(sheets.id, id));
    return sheet;
  });
}

async function keepRevision(tx: Db, { id, revision, content, updatedAt }: SheetRow, authorId: string) {
  await tx.insert(sheetRevisions).values({ sheetId: id, revision, content, authorId, savedAt: updatedAt });
}

async function requireFiles({ media }: ServerContext, { orgId }: Caller, paths: readonly string[]) {
  for (const [index, path] of paths.entries()) {
    if (!(await isLibraryFile(media, orgId, path)))
      throw new RequestError(422, 'sheetFileUnknown', { field: `mediaPaths.${index}` });
  }
}
