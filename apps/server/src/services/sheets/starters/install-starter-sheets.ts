import type { SheetContent } from '@loadgate/shared';
import { and, inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { libraryImage } from '../../../adapters/library-image';
import type { MediaStore } from '../../../adapters/media-store';
import type { ServerContext } from '../../../context';
import type { Db } from '../../../database/connection';
import { sheets } from '../../../models/sheets.table';
import type { Caller } from '../../access/policy';
import { starterSheetTexts, starterText } from '../../support/starter-texts';
import { withChange } from '../../support/change-number';
import { storeLibraryFile } from '../library-files';
import { insertSheet, liveSheetsOf } from '../sheets';
import { DIAGRAMS } from './diagrams';
import { STARTER_SHEETS, type StarterSheetKey } from './starter-sheets';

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
    wanted.map(async (key) => ({ key, content: await contentOf(media, author.orgId, key) })),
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

async function contentOf(media: MediaStore, orgId: string, key: StarterSheetKey): Promise<SheetContent> {
  const { regulation, tags, diagrams = [] } = STARTER_SHEETS[key];
  const mediaNotes: SheetContent['mediaNotes'] = {};
  for (const [name, example] of diagrams) {
    const drawn = await sharp(Buffer.from(DIAGRAMS[name])).png({ compressionLevel: 1 }).toBuffer();
    const { path } = await storeLibraryFile(media, orgId, {
      bytes: await libraryImage(drawn),
      extension: 'jpg',
    });
    mediaNotes[path] = { caption: starterText('captions', name), example };
  }
  return { ...starterSheetTexts(key), regulation, tags, mediaPaths: Object.keys(mediaNotes), mediaNotes };
}
