import { dequal } from 'dequal';
import type { LocalizedText } from '../types/common.types';
import type { SheetContent } from '../types/sheet.types';
import type { Versions } from './joining/versions';
import { settleEdit } from './record-rebase';

export type SheetClash = 'title' | 'body' | 'refuseWhen' | 'regulation' | 'tags' | 'files';

/** Carries unsaved edits over to a sheet that someone else has saved meanwhile. Where both changed a part, mine stays. */
export function rebaseSheet({ base, mine, theirs }: Versions<SheetContent>) {
  const clashes = new Set<SheetClash>();

  function settle<Value>(part: SheetClash, read: (sheet: SheetContent) => Value): Value {
    const versions = { base: read(base), mine: read(mine), theirs: read(theirs) };
    const value = settleEdit(versions, 'mine');
    if (!dequal(value, settleEdit(versions, 'theirs'))) clashes.add(part);
    return value;
  }

  /** Language by language, so that two translators do not clash. */
  const settleText = (part: 'title' | 'body'): LocalizedText =>
    Object.fromEntries(
      Object.keys({ ...theirs[part], ...mine[part] }).map((language) => [
        language,
        settle(part, (sheet) => sheet[part][language] ?? ''),
      ]),
    );

  const content: SheetContent = {
    title: settleText('title'),
    body: settleText('body'),
    refuseWhen: settle('refuseWhen', ({ refuseWhen }) => refuseWhen),
    regulation: settle('regulation', ({ regulation }) => regulation),
    tags: settle('tags', ({ tags }) => tags),
    ...settle('files', ({ mediaPaths, mediaNotes }) => ({ mediaPaths, mediaNotes })),
  };
  return { content, clashes: [...clashes] };
}
