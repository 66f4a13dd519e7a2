import { choicesUsedBy, fieldsUsedBy, type OwnField, type Section } from '@loadgate/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { templates, templateVersions } from '../../models/templates.table';
import { columnOf, liveIn, tableOf } from '../master-data/record-store';
import { RequestError } from '../support/request-error';

/** Refuses if a published template reads the field as `reads` says. A retired one counts, since it can be brought back. */
async function requireNoTemplate(
  tx: Db,
  field: OwnField,
  path: string,
  reads: (sections: Section[]) => boolean,
) {
  const { name, sections, templateId, version } = templateVersions;
  const mentioning = await tx
    .select({ name, sections })
    .from(templates)
    .innerJoin(templateVersions, and(eq(templateId, templates.id), eq(version, templates.publishedVersion)))
    .where(
      and(
        eq(templates.orgId, field.orgId),
        isNull(templates.deletedAt),
        sql`strpos(${sections}::text, ${field.key}) > 0`,
      ),
    );
  const names = mentioning.filter((template) => reads(template.sections)).map((template) => template.name);
  if (names.length === 0) return;
  throw new RequestError(409, 'fieldInTemplate', {
    values: { templates: names.join(', ') },
    field: path,
    details: { templates: names },
  });
}

const requireUnread = (tx: Db, field: OwnField, path: string) =>
  requireNoTemplate(tx, field, path, (sections) => fieldsUsedBy(sections, [field]).length > 0);

/** Refuses if a record holds a value of the field, or with `among`, one of these. */
async function requireNoValues(tx: Db, { kind, key, orgId }: OwnField, path: string, among?: string[]) {
  const value = sql`${columnOf(kind, 'fields')} ->> ${key}::text`;
  const holds = among ? sql`${value} = any(${sql.param(among)}::text[])` : sql`${value} is not null`;
  const records = await tx.$count(tableOf(kind), and(liveIn(kind, orgId), holds));
  if (records === 0) return;
  const code = among ? 'choiceHasValues' : 'fieldHasValues';
  throw new RequestError(409, code, { values: { records }, field: path, details: { records } });
}

export async function requireUnused(tx: Db, field: OwnField, path = 'id') {
  await requireUnread(tx, field, path);
  await requireNoValues(tx, field, path);
}

/** Refuses a change that would give stored values another meaning, or take from a template what it reads. */
export async function requireHarmless(
  tx: Db,
  before: OwnField,
  after: Pick<OwnField, 'type' | 'unit' | 'choices' | 'archived'>,
) {
  if (after.type !== before.type) await requireUnused(tx, before, 'type');
  // Naming a unit at last changes no meaning.
  if (before.unit !== '' && after.unit !== before.unit) await requireUnused(tx, before, 'unit');
  if (after.archived && !before.archived) await requireUnread(tx, before, 'archived');

  const kept = new Set(after.choices.map(({ value }) => value));
  const dropped = before.choices.map(({ value }) => value).filter((value) => !kept.has(value));
  if (dropped.length === 0) return;
  await requireNoTemplate(tx, before, 'choices', (sections) =>
    choicesUsedBy(sections, before).some((value) => dropped.includes(value)),
  );
  await requireNoValues(tx, before, 'choices', dropped);
}
