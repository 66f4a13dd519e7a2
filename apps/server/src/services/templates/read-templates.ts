import type { Page, Routes, Template, TemplateSummary, TemplateVersion } from '@loadgate/shared';
import { and, desc, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { templates, templateVersions } from '../../models/templates.table';
import { type Caller, isManager } from '../access/policy';
import { jsonBytes, withinPageBytes } from '../support/page-bytes';
import { keyset } from '../support/paging';
import { found } from '../support/request-error';
import type { QueryOf } from '../support/request-types';
import { asStored } from '../support/stored';

type PageQuery = QueryOf<Routes['templates']['list']>;

const { sections, checkIds, ...versionColumns } = getTableColumns(templateVersions);
const summaryColumns = { ...getTableColumns(templates), ...versionColumns };

const ownedBy = ({ orgId }: Caller) => and(eq(templates.orgId, orgId), isNull(templates.deletedAt));

const versionNumbered = (version: number | (typeof templates)['latestVersion' | 'publishedVersion']) =>
  and(eq(templateVersions.templateId, templates.id), eq(templateVersions.version, version));

/** Drafts are the managers' business: inspectors get the newest published version. */
const currentVersion = (caller: Caller) =>
  versionNumbered(isManager(caller) ? templates.latestVersion : templates.publishedVersion);

const asVersion = <
  Row extends { updatedAt: Date; publishedAt: Date | null; discardedRevision: number | null },
>({
  discardedRevision,
  ...row
}: Row) => ({
  ...asStored(row),
  discardedRevision: discardedRevision ?? undefined,
  published: row.publishedAt !== null,
  publishedAt: row.publishedAt?.toISOString() ?? null,
});

const selectVersions = (db: Db, version: SQL | undefined) =>
  db
    .select({ ...summaryColumns, sections, checkIds })
    .from(templates)
    .innerJoin(templateVersions, version);

const byName = (query: PageQuery) =>
  keyset(query, {
    by: [
      [templateVersions.name, 'text'],
      [templates.id, 'uuid'],
    ],
  });

export async function readTemplate(db: Db, caller: Caller, id: string) {
  const [row] = await selectVersions(db, currentVersion(caller)).where(
    and(ownedBy(caller), eq(templates.id, id)),
  );
  return asVersion(found(row));
}

export async function readTemplateVersion(db: Db, caller: Caller, id: string, version: number) {
  const [row] = await selectVersions(db, versionNumbered(version)).where(
    and(ownedBy(caller), eq(templates.id, id), isNotNull(templateVersions.publishedAt)),
  );
  return asVersion(found(row));
}

export async function listTemplates(db: Db, caller: Caller, query: PageQuery): Promise<Page<Template>> {
  const { where, orderBy } = byName(query);
  const wanted = and(ownedBy(caller), where);
  const ids = db
    .select({ id: templates.id })
    .from(templates)
    .innerJoin(templateVersions, currentVersion(caller))
    .where(wanted)
    .orderBy(...orderBy)
    .limit(query.limit);
  const bytesOf = (id: SQL) => sql`
    select ${jsonBytes(sections)} from ${templates} join ${templateVersions} on ${currentVersion(caller)}
    where ${templates.id} = ${id}`;
  const paging = byName(await withinPageBytes(db, query, ids, bytesOf));
  const rows = await selectVersions(db, currentVersion(caller))
    .where(wanted)
    .orderBy(...orderBy)
    .limit(paging.limit);
  return paging.page(rows.map(asVersion), ({ name, id }) => [name, id]);
}

export async function listTemplateSummaries(
  db: Db,
  caller: Caller,
  query: PageQuery,
): Promise<Page<TemplateSummary>> {
  const paging = byName(query);
  const rows = await db
    .select(summaryColumns)
    .from(templates)
    .innerJoin(templateVersions, currentVersion(caller))
    .where(and(ownedBy(caller), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows.map(asVersion), ({ name, id }) => [name, id]);
}

export async function listTemplateVersions(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Page<TemplateVersion>> {
  await readTemplate(db, caller, id);
  const { version, name, publishedAt, pointCount } = templateVersions;
  const rows = await db
    .select({ version, name, publishedAt, pointCount, publishedBy: users.displayName })
    .from(templateVersions)
    .leftJoin(users, eq(users.id, templateVersions.publishedBy))
    .where(eq(templateVersions.templateId, id))
    .orderBy(desc(version));
  return {
    items: rows.flatMap((row) =>
      row.publishedAt ? { ...row, publishedAt: row.publishedAt.toISOString() } : [],
    ),
    nextCursor: null,
  };
}
