import type { Template, TemplateSnapshot } from '@loadgate/shared';
import { and, eq, isNotNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { perServer, type Resources } from '../../context';
import type { Db } from '../../database/connection';
import { templates, templateVersions } from '../../models/templates.table';

export type PublishedTemplate = TemplateSnapshot &
  Pick<Template, 'orgId' | 'branchIds' | 'vehicleTypes' | 'hazardClasses' | 'productIds'> & {
    predatesLimits?: boolean;
  };

/** Also of a template that has since been retired or deleted. */
export async function loadPublishedTemplate(
  db: Db,
  id: string,
  version: number,
): Promise<PublishedTemplate | undefined> {
  const [row] = await db
    .select({
      orgId: templates.orgId,
      name: templateVersions.name,
      sections: templateVersions.sections,
      branchIds: templateVersions.branchIds,
      vehicleTypes: templateVersions.vehicleTypes,
      hazardClasses: templateVersions.hazardClasses,
      productIds: templateVersions.productIds,
      validMinutes: templateVersions.validMinutes,
      checkIds: templateVersions.checkIds,
      predatesLimits: templateVersions.predatesLimits,
    })
    .from(templateVersions)
    .innerJoin(templates, eq(templates.id, templateVersions.templateId))
    .where(
      and(
        eq(templates.id, id),
        eq(templateVersions.version, version),
        isNotNull(templateVersions.publishedAt),
      ),
    );
  return row && { ...row, id, version };
}

// A published version never changes. After a restore its number can be used again, so the key holds its time too.
const cache = perServer(
  ({ db }: Resources) =>
    new LRUCache<string, PublishedTemplate, { id: string; version: number }>({
      maxSize: 20_000_000,
      sizeCalculation: (template) => JSON.stringify(template).length,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => loadPublishedTemplate(db, context.id, context.version),
    }),
);

export const publishedTemplate = async (
  ctx: Resources,
  id: string,
  version: number,
  publishedAt: string | null,
) =>
  publishedAt === null
    ? undefined
    : cache(ctx).fetch(`${id} ${version} ${publishedAt}`, { context: { id, version } });
