import type { LoadgateApi } from '../api/routes';
import type { LocalizedText } from '../types/common.types';
import type { Sheet, SheetContent } from '../types/sheet.types';
import { byField, byItem, byLanguage, byText, type JoinRule } from './joining/join-edits';
import type { SaveTarget } from './joining/save-edits';
import { foldText, isBlank } from './text';

export type SheetFile = SheetContent['mediaNotes'][string] & { path: string };

/** A sheet with each file beside its caption, as it is edited and joined. */
type WithFileList = Omit<SheetContent, 'mediaPaths' | 'mediaNotes'> & { files: SheetFile[] };

export function withFileList({
  title,
  body,
  refuseWhen,
  regulation,
  tags,
  mediaPaths,
  mediaNotes,
}: SheetContent): WithFileList {
  const files = mediaPaths.map((path) => ({ path, caption: {}, example: null, ...mediaNotes[path] }));
  return { title, body, refuseWhen, regulation, tags, files };
}

export const fromFileList = ({ files, ...texts }: WithFileList): SheetContent => ({
  ...texts,
  mediaPaths: [...new Set(files.map(({ path }) => path))],
  mediaNotes: Object.fromEntries(files.map(({ path, ...note }) => [path, note])),
});

const withoutBlanks = (text: LocalizedText): LocalizedText =>
  Object.fromEntries(Object.entries(text).filter(([, value]) => !isBlank(value)));

/** What the server stores: no blank translations or criteria, no repeated tags or files, no notes of removed files. */
export function tidySheet(sheet: SheetContent): SheetContent {
  const { title, body, refuseWhen, regulation, tags, files } = withFileList(sheet);
  return fromFileList({
    title: withoutBlanks(title),
    body: withoutBlanks(body),
    refuseWhen: refuseWhen.map(withoutBlanks).filter((criterion) => Object.keys(criterion).length > 0),
    regulation,
    tags: tags.filter((tag, index) => tags.findIndex((other) => foldText(other) === foldText(tag)) === index),
    files: files.map((file) => ({ ...file, caption: withoutBlanks(file.caption) })),
  });
}

const fieldsRule = byField<WithFileList>({
  title: byLanguage,
  body: byLanguage,
  refuseWhen: byText,
  tags: byItem(foldText),
  files: byItem(({ path }) => path, byField<SheetFile>({ caption: byLanguage })),
});

const sheetRule: JoinRule<SheetContent> = ({ base, mine, theirs }, place) =>
  fromFileList(
    fieldsRule(
      { base: base && withFileList(base), mine: withFileList(mine), theirs: withFileList(theirs) },
      place,
    ),
  );

export const sheetSaveTarget = (
  { sheets }: Pick<LoadgateApi, 'sheets'>,
  id: string,
): SaveTarget<Sheet, SheetContent> => ({
  rule: sheetRule,
  contentOf: tidySheet,
  fetch: () => sheets.get({ params: { id } }),
  send: (content, base) =>
    base
      ? sheets.update({ params: { id }, body: { ...content, revision: base.revision } })
      : sheets.create({ body: { ...content, id } }),
});
