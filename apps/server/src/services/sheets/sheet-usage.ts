import type { PointReference, SheetUsage } from '@loadgate/shared';
import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import { users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { templates, templateVersions } from '../../models/templates.table';
import type { Caller } from '../access/policy';

const ofTemplate = eq(templateVersions.templateId, templates.id);

/** One version at a time, since each can run to megabytes. */
async function pointsOf(db: Db, templateId: string, version: number) {
  const [row] = await db
    .select({ sections: templateVersions.sections })
    .from(templateVersions)
    .where(and(eq(templateVersions.templateId, templateId), eq(templateVersions.version, version)));
  return row?.sections.flatMap(({ points }) => points) ?? [];
}

export async function readSheetUsage(db: Db, { orgId }: Caller): Promise<SheetUsage> {
  const versions = await db
    .select({
      templateId: templates.id,
      templateName: templateVersions.name,
      version: templateVersions.version,
      latest: sql<boolean>`${templateVersions.version} = ${templates.latestVersion}`,
    })
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        ofTemplate,
        or(
          eq(templateVersions.version, templates.latestVersion),
          eq(templateVersions.version, templates.publishedVersion),
        ),
      ),
    )
    .where(and(eq(templates.orgId, orgId), isNull(templates.deletedAt), eq(templates.archived, false)))
    .orderBy(templateVersions.name, desc(templateVersions.version));

  const pointsBySheet: SheetUsage['pointsBySheet'] = {};
  const criticalWithoutSheet: PointReference[] = [];
  const listed = new Set<string>();
  for (const { templateId, templateName, version, latest } of versions) {
    for (const { id: pointId, label, sheetId, critical } of await pointsOf(db, templateId, version)) {
      const point = { templateId, templateName, pointId, label };
      const use = `${sheetId}|${templateId}|${pointId}`;
      if (sheetId && !listed.has(use)) (pointsBySheet[sheetId] ??= []).push(point);
      // A gap that the draft has closed is no longer something to do.
      if (!sheetId && critical && latest) criticalWithoutSheet.push(point);
      listed.add(use);
    }
  }

  const spoken = await db
    .selectDistinct({ language: users.language })
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.active, true), isNull(users.deletedAt)));
  return {
    pointsBySheet,
    criticalWithoutSheet,
    userLanguages: spoken.map(({ language }) => language).sort(),
  };
}

/** Old versions count too, since their reports still open the sheet. */
export async function isCitedByAnyVersion(db: Db, orgId: string, sheetId: string): Promise<boolean> {
  const citing = await db
    .select({ id: templates.id })
    .from(templates)
    .innerJoin(templateVersions, ofTemplate)
    .where(
      and(
        eq(templates.orgId, orgId),
        isNull(templates.deletedAt),
        sql`${templateVersions.sections} @> ${JSON.stringify([{ points: [{ sheetId }] }])}::text::jsonb`,
      ),
    )
    .limit(1);
  return citing.length > 0;
}
