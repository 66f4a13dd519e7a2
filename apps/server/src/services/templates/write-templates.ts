import {
  checkTemplate,
  contentOf,
  readerFor,
  type Routes,
  type Template,
  type TemplateContent,
  takesAnswer,
  templatePoints,
  templateProblemFields,
  withOwnSettingsOnly,
} from '@loadgate/shared';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { inspections } from '../../models/inspections.table';
import { templates, templateVersions } from '../../models/templates.table';
import type { Caller } from '../access/policy';
import { loadCheckRegister, recordChecks } from '../checks/known-checks';
import { holdChanges, takeChangeNumber, withChange } from '../support/change-number';
import { found, RequestError, requireRevision } from '../support/request-error';
import type { BodyOf } from '../support/request-types';
import { nextRevision } from '../support/stored';
import { readTemplate } from './read-templates';
import { requireFormat, requireNothingDropped } from './require-format';
import { requireLinks } from './template-links';
import { readOwnFields } from '../own-fields/read-own-fields';

type TemplateRoutes = Routes['templates'];
type Stored = Awaited<ReturnType<typeof readTemplate>>;

/** A template, at the revision that the caller last saw, if they say. */
interface Target {
  id: string;
  revision?: number;
  /** The newest template format that the caller knows. */
  templateFormat?: number;
}

const versionRow = ({ id, version }: Stored) =>
  and(eq(templateVersions.templateId, id), eq(templateVersions.version, version));

async function writeDraft(
  tx: Db,
  caller: Caller,
  templateId: string,
  version: number,
  content: TemplateContent,
) {
  await requireLinks(tx, caller, content, 'draft');
  const points = templatePoints(content.sections).filter(takesAnswer);
  const values = {
    ...contentOf(content),
    pointCount: points.length,
    criticalCount: points.filter(({ critical }) => critical).length,
  };
  await tx
    .insert(templateVersions)
    .values({ templateId, version, ...values })
    .onConflictDoUpdate({ target: [templateVersions.templateId, templateVersions.version], set: values });
}

/**
 * Locks out other changes, runs `change`, and stores the columns that it returns. `change` calls `nextNumber` only
 * if tablets must download the result, so that typing in a draft causes no sync.
 */
function changeTemplate(
  db: Db,
  caller: Caller,
  { id, revision, templateFormat }: Target,
  change: (
    tx: Db,
    stored: Stored,
    nextNumber: () => Promise<number>,
  ) => Promise<Partial<typeof templates.$inferInsert> | null>,
): Promise<Template> {
  return db.transaction(async (tx) => {
    await holdChanges(tx, caller.orgId);
    const stored = requireFormat(await readTemplate(tx, caller, id), templateFormat);
    requireRevision(stored, revision);
    const columns = await change(tx, stored, () => takeChangeNumber(tx, caller.orgId));
    if (!columns) return stored;
    await tx
      .update(templates)
      .set({ ...columns, ...nextRevision(templates) })
      .where(eq(templates.id, id));
    return columns.deletedAt ? stored : readTemplate(tx, caller, id);
  });
}

export function createTemplate(
  db: Db,
  caller: Caller,
  fields: BodyOf<TemplateRoutes['create']>,
): Promise<Template> {
  return withChange(db, caller.orgId, async (tx, changeNumber) => {
    const [created] = await tx
      .insert(templates)
      .values({
        id: fields.id,
        orgId: caller.orgId,
        changeNumber,
        latestVersion: 1,
        archived: fields.archived,
      })
      .returning({ id: templates.id });
    const { id } = found(created);
    await writeDraft(tx, caller, id, 1, fields);
    return readTemplate(tx, caller, id);
  });
}

/** A published version is never touched: its edits go to the draft of the next. Retiring needs no new version. */
export function updateTemplate(
  db: Db,
  caller: Caller,
  target: Omit<Target, 'revision'>,
  { revision, archived, ...edits }: BodyOf<TemplateRoutes['update']>,
) {
  return changeTemplate(db, caller, { ...target, revision }, async (tx, stored, nextNumber) => {
    if (target.templateFormat === undefined) requireNothingDropped(stored, { ...edits, revision });
    const retirement =
      archived !== undefined && archived !== stored.archived
        ? { archived, changeNumber: await nextNumber() }
        : null;
    if (Object.keys(edits).length === 0) return retirement;
    const latestVersion = stored.published ? stored.version + 1 : stored.version;
    await writeDraft(tx, caller, stored.id, latestVersion, { ...stored, ...edits });
    return { ...retirement, latestVersion };
  });
}

/** With no draft it answers with the published version, so a lost reply can be asked for again. */
export function publishTemplate(db: Db, caller: Caller, target: Target) {
  return changeTemplate(db, caller, target, async (tx, stored, nextNumber) => {
    if (stored.published) return null;
    const faults = checkTemplate(stored.sections, await readOwnFields(tx, caller.orgId)).filter(
      ({ blocking }) => blocking,
    );
    if (faults.length > 0) {
      const fields = templateProblemFields(faults, readerFor(caller.language, caller.defaultLanguage));
      throw new RequestError(422, 'templateInvalid', { fields });
    }
    await requireLinks(tx, caller, stored, 'published');
    const { id: templateId, version, sections } = stored;
    const publishedAt = new Date();
    const checkIds = await recordChecks(tx, await loadCheckRegister(tx, caller), {
      orgId: caller.orgId,
      templateId,
      version,
      sections,
      publishedAt,
    });
    await tx
      .update(templateVersions)
      .set({
        sections: withOwnSettingsOnly(sections),
        checkIds,
        publishedAt,
        publishedBy: caller.id,
      })
      .where(versionRow(stored));
    return { publishedVersion: stored.version, changeNumber: await nextNumber() };
  });
}

export function discardTemplateDraft(db: Db, caller: Caller, target: Target) {
  return changeTemplate(db, caller, target, async (tx, stored) => {
    if (stored.publishedVersion === null) throw new RequestError(409, 'templateNeverPublished');
    if (stored.published) return null;
    await tx.delete(templateVersions).where(versionRow(stored));
    return { latestVersion: stored.publishedVersion, discardedRevision: stored.revision + 1 };
  });
}

/** The template is only marked as deleted, and its versions stay: an offline tablet may be using one. */
export function removeTemplate(db: Db, caller: Caller, target: Target) {
  return changeTemplate(db, caller, target, async (tx, _stored, nextNumber) => {
    const [used] = await tx
      .select({ id: inspections.id })
      .from(inspections)
      .where(eq(inspections.templateId, target.id))
      .limit(1);
    if (used) throw new RequestError(409, 'templateInUse');
    return { deletedAt: new Date(), changeNumber: await nextNumber() };
  });
}

/** The copy keeps its point ids, which is how publishing knows what a reworded point was in the original. */
export async function duplicateTemplate(
  db: Db,
  caller: Caller,
  { id, templateFormat }: Target,
  copy: BodyOf<Routes['templateLibrary']['duplicate']>,
) {
  const original = requireFormat(await readTemplate(db, caller, id), templateFormat);
  return createTemplate(db, caller, { ...contentOf(original), ...copy, archived: false });
}
