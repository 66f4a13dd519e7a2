import {
  LICENCE,
  placePath,
  readerFor,
  sheetIdsOf,
  type TemplateContent,
  templatePlaces,
} from '@loadgate/shared';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { branches } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { documentTypes, products } from '../../models/master-data.table';
import { sheets } from '../../models/sheets.table';
import type { Caller } from '../access/policy';
import { RequestError } from '../support/request-error';

/**
 * Refuses sheets, branches and products that are not the organisation's, naming the points. A draft may cite a sheet that
 * was deleted meanwhile, so that saving never gets stuck; a published version may not. The same goes for a date's type
 * of document, which a file from another organisation brings along.
 */
export async function requireLinks(
  db: Db,
  caller: Caller,
  content: TemplateContent,
  use: 'draft' | 'published',
) {
  const reader = readerFor(caller.language, caller.defaultLanguage);
  const ownSheets = await db
    .select({ id: sheets.id })
    .from(sheets)
    .where(
      and(
        eq(sheets.orgId, caller.orgId),
        inArray(sheets.id, sheetIdsOf(content.sections)),
        use === 'published' ? isNull(sheets.deletedAt) : undefined,
      ),
    );
  const ownBranches = await db
    .select({ id: branches.id })
    .from(branches)
    .where(eq(branches.orgId, caller.orgId));
  const sheetIds = new Set(ownSheets.map(({ id }) => id));
  const ownTypes = await db
    .select({ id: documentTypes.id })
    .from(documentTypes)
    .where(eq(documentTypes.orgId, caller.orgId));
  const typeIds = new Set([LICENCE, ...ownTypes.map(({ id }) => id)]);

  const fields = new Map<string, string>();
  for (const place of templatePlaces(content.sections)) {
    if (place.point?.sheetId && !sheetIds.has(place.point.sheetId))
      fields.set(place.point.id, `${placePath(place, reader)}: ${reader.t('templates.missingSheet')}`);
    const { point } = place;
    if (use === 'published' && point?.type === 'date' && !typeIds.has(point.documentTypeId ?? LICENCE))
      fields.set(point.id, `${placePath(place, reader)}: ${reader.t('templates.missingDocumentType')}`);
  }
  if (!content.branchIds.every((id) => ownBranches.some((branch) => branch.id === id)))
    fields.set('branchIds', reader.t('templates.missingBranch'));
  const productIds = [...new Set(content.productIds)];
  const isOwnProduct = and(eq(products.orgId, caller.orgId), inArray(products.id, productIds));
  if (productIds.length > 0 && (await db.$count(products, isOwnProduct)) < productIds.length)
    fields.set('productIds', reader.t('templates.missingProduct'));
  if (fields.size > 0)
    throw new RequestError(422, 'templateLinkMissing', { fields: Object.fromEntries(fields) });
}
