import {
  isPdfPath,
  type Page,
  type Routes,
  type Sheet,
  type SheetRevision,
  type SheetRevisionSummary,
} from '@loadgate/shared';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { inspectionContents, inspections } from '../../models/inspections.table';
import { sheetRevisions, sheets } from '../../models/sheets.table';
import { templateVersions } from '../../models/templates.table';
import { visibleTo, type Caller } from '../access/policy';
import { openLibraryFile } from '../media/verify-file';
import { keyset } from '../support/paging';
import { found, notFound } from '../support/request-error';
import type { QueryOf } from '../support/request-types';
import { readSheet, updateSheet } from './sheets';

interface RevisionKey {
  id: string;
  revision: number;
}

interface ReportSheetKey {
  id: string;
  sheetId: string;
}

export async function listRevisions(
  db: Db,
  caller: Caller,
  id: string,
  query: QueryOf<Routes['library']['revisions']>,
): Promise<Page<SheetRevisionSummary>> {
  await readSheet(db, caller, id);
  const paging = keyset(query, { by: [[sheetRevisions.revision, 'float8']], descending: true });
  const rows = await db
    .select({
      revision: sheetRevisions.revision,
      savedAt: sheetRevisions.savedAt,
      authorName: users.displayName,
    })
    .from(sheetRevisions)
    .innerJoin(users, eq(users.id, sheetRevisions.authorId))
    .where(and(eq(sheetRevisions.sheetId, id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(
    rows.map((row) => ({ ...row, savedAt: row.savedAt.toISOString() })),
    ({ revision }) => [revision],
  );
}

export function readRevision(
  db: Db,
  { orgId }: Caller,
  { id, revision }: RevisionKey,
): Promise<SheetRevision> {
  return newestRevision(db, orgId, id, eq(sheetRevisions.revision, revision));
}

export async function restoreRevision(
  ctx: ServerContext,
  caller: Caller,
  key: RevisionKey,
  seenRevision: number | undefined,
): Promise<Sheet> {
  const earlier = await readRevision(ctx.db, caller, key);
  return updateSheet(ctx, caller, key.id, { ...earlier, revision: seenRevision });
}

/** For whoever may read the report, carriers included; and only the sheets that its template's points cite. */
export async function readReportSheet(
  db: Db,
  caller: Caller,
  { id, sheetId }: ReportSheetKey,
): Promise<SheetRevision> {
  const [report] = await db
    .select({
      content: inspectionContents.content,
      sections: templateVersions.sections,
      inspectedAt: inspections.effectiveAt,
    })
    .from(inspections)
    .innerJoin(inspectionContents, eq(inspectionContents.inspectionId, inspections.id))
    .leftJoin(
      templateVersions,
      and(
        eq(templateVersions.templateId, inspections.templateId),
        eq(templateVersions.version, inspections.templateVersion),
      ),
    )
    .where(and(eq(inspections.id, id), visibleTo(caller, inspections)));
  const { content, sections: published, inspectedAt } = found(report);
  const sections = content.template?.sections ?? published;
  if (!sections?.some(({ points }) => points.some((point) => point.sheetId === sheetId))) throw notFound();

  const held = content.sheetRevisions[sheetId];
  // A sender that names no revision gets the one that was current at the inspection.
  const current = sql`(${lte(sheetRevisions.savedAt, inspectedAt)} or ${eq(sheetRevisions.revision, 1)})`;
  if (!held) return newestRevision(db, caller.orgId, sheetId, current);
  // After a restore, a later revision may bear the number of the one that was held.
  const { sheetsSavedBy } = content;
  const savedInTime = sheetsSavedBy ? lte(sheetRevisions.savedAt, new Date(sheetsSavedBy)) : sql`true`;
  return newestRevision(
    db,
    caller.orgId,
    sheetId,
    sql`${lte(sheetRevisions.revision, held)} and ${savedInTime}`,
  );
}

export async function openReportSheetFile(
  { db, media }: ServerContext,
  caller: Caller,
  key: ReportSheetKey,
  path: string,
) {
  const { mediaPaths } = await readReportSheet(db, caller, key);
  if (!mediaPaths.includes(path)) throw notFound();
  const { stream, size } = await openLibraryFile(media, path);
  return { content: stream, size, mimeType: isPdfPath(path) ? 'application/pdf' : 'image/jpeg' };
}

async function newestRevision(db: Db, orgId: string, sheetId: string, among: SQL): Promise<SheetRevision> {
  const [row] = await db
    .select({
      content: sheetRevisions.content,
      revision: sheetRevisions.revision,
      savedAt: sheetRevisions.savedAt,
    })
    .from(sheetRevisions)
    .innerJoin(sheets, eq(sheets.id, sheetRevisions.sheetId))
    .where(and(eq(sheets.orgId, orgId), eq(sheetRevisions.sheetId, sheetId), among))
    .orderBy(desc(sheetRevisions.revision))
    .limit(1);
  const { content, revision, savedAt } = found(row);
  return { ...content, revision, savedAt: savedAt.toISOString() };
}
