import type { SheetContent } from '@loadgate/shared';
import { and, inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { libraryImage } from '../../../adapters/library-image';
import type { MediaStore } from '../../../adapters/media-store';
import type { ServerContext } from '../../../context';
import type { Db } from '../../../database/connection';
import { sheets } from '../../../models/sheets.table';
import type { Caller } from '../../access/policy';
import { withChange } from '../../sync/change-number';
import { storeLibraryFile } from '../library-files';
import { insertSheet, liveSheetsOf } from '../sheets';
import { DANGEROUS_GOODS_SHEETS } from './dangerous-goods-sheets';
import { DIAGRAMS } from './diagrams';
import { SITE_SHEETS } from './site-sheets';
import type { StarterSheet } from './starter-sheet';
import { TANK_SHEETS } from './tank-sheets';
import { VEHICLE_SHEETS } from './vehicle-sheets';

export const STARTER_SHEETS = {
  ...DANGEROUS_GOODS_SHEETS,
  ...TANK_SHEETS,
  ...VEHICLE_SHEETS,
  ...SITE_SHEETS,
};
export type StarterSheetKey = keyof typeof STARTER_SHEETS;

/**
 * Gives the id of each of these sheets, and adds those that the organisation lacks. One that it has is kept as its
 * managers left it. Call it outside any transaction.
 */
export async function installStarterSheets(
  { db, media }: Pick<ServerContext, 'db' | 'media'>,
  author: Pick<Caller, 'id' | 'orgId'>,
  keys: Iterable<StarterSheetKey>,
): Promise<Map<StarterSheetKey, string>> {
  const wanted = [...new Set(keys)];
  const contents = await Promise.all(
    wanted.map(async (key) => ({ key, content: await contentOf(media, author.orgId, STARTER_SHEETS[key]) })),
  );

  return withChange(db, author.orgId, async (tx, changeNumber) => {
    const installed = await installedIds(tx, author.orgId, wanted);
    const ids = new Map<StarterSheetKey, string>();
    for (const { key, content } of contents) {
      const id =
        installed.get(key) ??
        (await insertSheet({ tx, changeNumber, author }, { content, archived: false, starterKey: key })).id;
      ids.set(key, id);
    }
    return ids;
  });
}

async function installedIds(db: Db, orgId: string, keys: string[]) {
  const rows = await db
    .select({ key: sheets.starterKey, id: sheets.id })
    .from(sheets)
    .where(and(liveSheetsOf(orgId), inArray(sheets.starterKey, keys)));
  return new Map(rows.map(({ key, id }) => [key, id]));
}

async function contentOf(
  media: MediaStore,
  orgId: string,
  { en, fr, reference, tags, diagrams = [] }: StarterSheet,
): Promise<SheetContent> {
  const frenchCriteria = fr.refuseWhen.split('\n');
  const mediaNotes: SheetContent['mediaNotes'] = {};
  for (const { name, verdict, caption } of diagrams) {
    const drawn = await sharp(Buffer.from(DIAGRAMS[name])).png({ compressionLevel: 1 }).toBuffer();
    const { path } = await storeLibraryFile(media, orgId, {
      bytes: await libraryImage(drawn),
      extension: 'jpg',
    });
    mediaNotes[path] = { caption, example: verdict };
  }
  return {
    title: { en: en.title, fr: fr.title },
    body: { en: en.body, fr: fr.body },
    refuseWhen: en.refuseWhen
      .split('\n')
      .map((criterion, index) => ({ en: criterion, fr: frenchCriteria[index] ?? '' })),
    regulation: reference,
    tags,
    mediaPaths: Object.keys(mediaNotes),
    mediaNotes,
  };
}
