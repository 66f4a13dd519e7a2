import { readFileSync } from 'node:fs';
import { STARTER_TEMPLATES, type StarterTemplate, templatePoints, withUniqueIds } from '@loadgate/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import type { Db } from '../../../database/connection';
import { templates, templateVersions } from '../../../models/templates.table';
import { paths } from '../../../paths';
import type { Caller } from '../../access/policy';
import { readTemplate } from '../read-templates';
import { requireFormat } from '../require-format';
import { updateTemplate } from '../write-templates';
import { joinCorrections } from './join-corrections';
import type { StarterSection } from './parts';
import { installLinks, withLinks } from './starter-links';
import { STARTERS } from './starters';

/** The starters as release 0.2.0 installed them. */
export const RELEASED_STARTERS = JSON.parse(
  readFileSync(paths.asset('starter-editions/0.2.0.json'), 'utf8'),
) as Record<StarterTemplate, StarterSection[]>;

const idsOf = (sections: Parameters<typeof templatePoints>[0]) =>
  templatePoints(sections).map(({ id }) => id);

/**
 * The starter whose corrections a template lacks. Nothing records where a template came from, so its point ids tell: it
 * has over a third of the released starter's, and none that was added since. Copies and imported files are found too.
 */
function outdatedStarter(pointIds: readonly string[]): StarterTemplate | undefined {
  const present = new Set(pointIds);
  return STARTER_TEMPLATES.find((starter) => {
    const released = idsOf(RELEASED_STARTERS[starter]);
    const added = idsOf(STARTERS[starter].sections).filter((id) => !released.includes(id));
    const kept = released.filter((id) => present.has(id));
    return kept.length > released.length / 3 && !added.some((id) => present.has(id));
  });
}

export async function listCorrectable(db: Db, { orgId }: Caller) {
  const rows = await db
    .select({
      id: templates.id,
      pointIds: sql<string[]>`jsonb_path_query_array(${templateVersions.sections}, '$[*].points[*].id')`,
    })
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.templateId, templates.id),
        eq(templateVersions.version, templates.latestVersion),
      ),
    )
    .where(and(eq(templates.orgId, orgId), isNull(templates.deletedAt), eq(templates.archived, false)));
  return { templateIds: rows.filter(({ pointIds }) => outdatedStarter(pointIds)).map(({ id }) => id) };
}

/** With nothing to correct it answers with the template as it is, so a lost reply can be asked for again. */
export async function correctStarter(
  ctx: ServerContext,
  caller: Caller,
  target: { id: string; templateFormat?: number },
) {
  const stored = requireFormat(await readTemplate(ctx.db, caller, target.id), target.templateFormat);
  const starter = outdatedStarter(idsOf(stored.sections));
  if (!starter) return { template: stored, keptEdits: [] };

  const links = await installLinks(ctx, caller, STARTERS[starter].sections);
  const { sections, keptEdits } = joinCorrections({
    base: withLinks(RELEASED_STARTERS[starter], links),
    mine: withUniqueIds(stored.sections),
    theirs: withLinks(STARTERS[starter].sections, links),
  });
  const template = await updateTemplate(ctx.db, caller, target, { sections, revision: stored.revision });
  return { template, keptEdits };
}
