import { type Section, sectionsSchema } from '@loadgate/shared';
import type { ServerContext } from '../../../context';
import type { Caller } from '../../access/policy';
import { installStarterSheets } from '../../sheets/starters/install-starter-sheets';
import { holdChanges } from '../../support/change-number';
import type { StarterSection } from './parts';
import { installDocumentType } from './starter-documents';
import { installField, STARTER_FIELDS } from './starter-fields';

/** What one organisation calls the things that a starter names: the ids of sheets and document types, and the keys of fields. */
type Links = Record<'sheets' | 'documents' | 'fields', ReadonlyMap<string, string>>;

/** Adds whatever these sections need and the organisation lacks. Call it outside any transaction. */
export async function installLinks(
  ctx: ServerContext,
  caller: Caller,
  sections: readonly StarterSection[],
): Promise<Links> {
  const points = sections.flatMap((section) => section.points);
  const sheets = await installStarterSheets(
    ctx,
    caller,
    points.flatMap(({ sheet }) => sheet ?? []),
  );
  const written = JSON.stringify(sections);

  return ctx.db.transaction(async (db) => {
    // Two installations at once take turns, so the second finds what the first added.
    await holdChanges(db, caller.orgId);
    const documents = new Map<string, string>();
    for (const key of new Set(points.flatMap(({ document }) => document ?? [])))
      documents.set(key, await installDocumentType({ ...ctx, db }, caller, key));
    const fields = new Map<string, string>();
    for (const field of STARTER_FIELDS.filter(({ key }) => written.includes(key)))
      fields.set(field.key, await installField(db, caller, field));
    return { sheets, documents, fields };
  });
}

export function withLinks(
  sections: readonly StarterSection[],
  { sheets, documents, fields }: Links,
): Section[] {
  const linked = sections.map((section) => ({
    ...section,
    points: section.points.map(({ sheet, document, ...point }) => ({
      ...point,
      sheetId: sheet && sheets.get(sheet),
      documentTypeId: document && documents.get(document),
    })),
  }));
  // A field's key, such as `tareKg`, stands only in formulas and conditions, and is no word of any text.
  const renamed = JSON.stringify(linked).replace(/\w+/g, (word) => fields.get(word) ?? word);
  return sectionsSchema.parse(JSON.parse(renamed));
}
