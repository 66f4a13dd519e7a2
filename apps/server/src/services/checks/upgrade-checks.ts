import { checkIdOf, type CheckRegister, templatePoints } from '@loadgate/shared';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { organisations } from '../../models/accounts.table';
import { templates, templateVersions } from '../../models/templates.table';
import { NIL_ID } from '../reports/report-values';
import { loadCheckRegister, recordChecks } from './known-checks';

const unchecked = (tx: Db) =>
  tx
    .select({
      orgId: templates.orgId,
      defaultLanguage: organisations.defaultLanguage,
      templateId: templateVersions.templateId,
      version: templateVersions.version,
      publishedAt: templateVersions.publishedAt,
    })
    .from(templateVersions)
    .innerJoin(templates, eq(templates.id, templateVersions.templateId))
    .innerJoin(organisations, eq(organisations.id, templates.orgId))
    .where(and(isNotNull(templateVersions.publishedAt), isNull(templateVersions.checkIds)))
    .orderBy(templates.orgId, templateVersions.publishedAt, templateVersions.version);

/** One version at a time, as if each were being published with nobody to ask. Their points go to `upgraded_points`. */
async function upgradeVersions(tx: Db, versions: Awaited<ReturnType<typeof unchecked>>) {
  await tx.execute(sql`
    create temporary table upgraded_points (
      template_id uuid, template_version integer, point_id text, check_id text, finding_check_id text, label jsonb,
      primary key (template_id, template_version, point_id))
    on commit drop`);
  let current: { orgId: string; register: CheckRegister } | undefined;
  for (const { defaultLanguage, publishedAt, ...named } of versions) {
    const { orgId, templateId, version } = named;
    if (current?.orgId !== orgId)
      current = { orgId, register: await loadCheckRegister(tx, { orgId, defaultLanguage }) };
    const row = and(eq(templateVersions.templateId, templateId), eq(templateVersions.version, version));
    const [stored] = await tx
      .select({ sections: templateVersions.sections })
      .from(templateVersions)
      .where(row);
    if (!stored || !publishedAt) continue;
    const checkIds = await recordChecks(tx, current.register, { ...named, ...stored, publishedAt });
    await tx.update(templateVersions).set({ checkIds }).where(row);

    const template = { ...stored, checkIds };
    const points = templatePoints(stored.sections).map((point) => ({
      id: point.id,
      counted: checkIds[point.id],
      found: checkIdOf(template, point),
      label: point.label,
    }));
    await tx.execute(sql`
      insert into upgraded_points
      select ${templateId}::uuid, ${version}::integer, point.*
      from jsonb_to_recordset(${JSON.stringify(points)}::text::jsonb) as point(id text, counted text, found text, label jsonb)`);
  }
  await tx.execute(sql`analyze upgraded_points`);
}

/** The upgraded point that a row of `table` is about. By key, row by row: a join planned without statistics can take hours. */
const pointOf = (table: 'nok_points' | 'actions') =>
  sql.raw(`upgraded_points point where point.point_id = ${table}.point_id and (template_id, template_version) = (
    select template_id, template_version from inspections where id = ${table}.inspection_id)`);

/** All in SQL, so that no report is read into memory. The reports themselves stay as they were stored. */
const REPORT_STEPS = [
  sql`update nok_points set check_id = coalesce((select point.check_id from ${pointOf('nok_points')}), point_id)`,
  // Joined as text, since `jsonb` refuses some characters that a comment may hold.
  sql`update actions
      set finding = coalesce(
        ('{"checkId":' || (select to_json(finding_check_id)::text from ${pointOf('actions')}) || ',' || substr(finding::text, 2))::json,
        finding)
      where finding is not null and point_id not like '@%'`,
  sql`delete from report_values where kind = 'pointId' and value in (select point_id from upgraded_points)`,
  sql`insert into report_values (org_id, branch_id, carrier_id, kind, value, label, labelled_at)
      select distinct on (org_id, check_id, branch_id, carrier_id)
        org_id, branch_id, carrier_id, 'pointId', check_id, label, last_at
      from (
        select nok.org_id, nok.branch_id, carrier_id, template_id, template_version, point_id, max(nok.effective_at) as last_at
        from nok_points nok,
          lateral (select carrier_id, template_id, template_version from inspections where id = nok.inspection_id offset 0) report
        group by 1, 2, 3, 4, 5, 6) failed
      join upgraded_points using (template_id, template_version, point_id)
      order by org_id, check_id, branch_id, carrier_id, last_at desc
      on conflict do nothing`,
  sql`insert into report_values (org_id, branch_id, carrier_id, kind, value, label, labelled_at)
      select org_id, ${NIL_ID}::uuid, ${NIL_ID}::uuid, 'failedPoint', pair, jsonb_build_object('und', pair), min(effective_at)
      from (select org_id, point_id || '|' || check_id as pair, effective_at from nok_points) noks
      group by org_id, pair
      on conflict do nothing`,
];

/**
 * Gives their checks to the templates, NOKs and actions that a release up to 0.2.0 stored. It follows the migrations, at
 * start and in a restore, in the transaction of `updateStoredKeys`, whose lock makes servers take turns.
 */
export async function upgradeChecks(tx: Db, progress: (step: string) => void) {
  const versions = await unchecked(tx);
  if (versions.length === 0) return;
  progress(
    `Naming the checks of ${versions.length} template versions. With many reports, this takes minutes.`,
  );
  await upgradeVersions(tx, versions);
  for (const step of REPORT_STEPS) await tx.execute(step);
}
