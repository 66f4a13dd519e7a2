import { templateIdentity, type Sheet, type TemplateSnapshot } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '../platform';
import { idsIn, readJson } from '../storage/json';
import type { Context } from '../tasks';

/**
 * The template version and sheets that an inspection was started with. Later syncs do not change them. They are
 * stored apart from the draft, so that saving a draft writes only the answers.
 */
export interface PinnedTemplate {
  template: TemplateSnapshot;
  sheets: Sheet[];
}

/** Devices already hold them under this name, which is also why records refer to one as `kitId`. */
const FOLDER = 'kit';
const keyOf = (id: string) => `${FOLDER}/${id}`;
export const readPinnedTemplate = (records: RecordStore, id: string) =>
  readJson<PinnedTemplate>(records, keyOf(id));

/** Includes the time, because a server restored from a backup can use a revision number again. */
const revisionKey = ({ id, revision, updatedAt }: Sheet) => `${id}@${revision}@${updatedAt}`;
export const sheetsSavedBy = (sheets: readonly Sheet[]) =>
  sheets
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
export const sheetRevisionsOf = (sheets: readonly Sheet[]) =>
  Object.fromEntries(sheets.map(({ id, revision }) => [id, revision]));

export function sheetIdsOf({ sections }: TemplateSnapshot): string[] {
  return [...new Set(sections.flatMap(({ points }) => points.flatMap(({ sheetId }) => sheetId ?? [])))];
}

export type PinnedTemplates = ReturnType<typeof createPinnedTemplates>;

export function createPinnedTemplates({ records, sha256 }: Context) {
  /** The sheets of every pinned template opened so far, by `revisionKey`. */
  const sheetRevisions = createStore<Record<string, Sheet>>(() => ({}));
  const opened = new Map<string, PinnedTemplate>();

  function exposeSheets({ sheets }: PinnedTemplate) {
    const added = sheets.filter((sheet) => !sheetRevisions.getState()[revisionKey(sheet)]);
    if (added.length > 0)
      sheetRevisions.setState(Object.fromEntries(added.map((sheet) => [revisionKey(sheet), sheet])));
  }

  const hashOfText = (text: string) => sha256(new TextEncoder().encode(text));
  /** Worked out once for each template, since every save of a draft needs it. */
  const hashes = new WeakMap<TemplateSnapshot, string>();
  async function hashOf(template: TemplateSnapshot): Promise<string> {
    const hash = hashes.get(template) ?? (await hashOfText(templateIdentity(template)));
    hashes.set(template, hash);
    return hash;
  }

  const storedIds = async () => idsIn(FOLDER, await records.keys());

  // `idOf` and `save` are separate so that a draft whose pinned template is stored already need not read or write it.
  return {
    sheetRevisions,
    exposeSheets,

    hashOf,

    idOf: async ({ template, sheets }: PinnedTemplate) =>
      hashOfText(
        JSON.stringify([
          await hashOf(template),
          sheets.map(revisionKey),
          ...(template.checkIds ? [template.checkIds] : []),
        ]),
      ),

    async save(id: string, pinned: PinnedTemplate) {
      if ((await records.get(keyOf(id))) === null) await records.set(keyOf(id), JSON.stringify(pinned));
    },

    async open(id: string): Promise<PinnedTemplate> {
      const pinned = opened.get(id) ?? (await readPinnedTemplate(records, id));
      if (!pinned) throw new Error('A stored template is missing');
      opened.set(id, pinned);
      exposeSheets(pinned);
      return pinned;
    },

    async mediaPaths(): Promise<string[]> {
      const paths: string[] = [];
      for (const id of await storedIds()) {
        const pinned = await readPinnedTemplate(records, id);
        paths.push(...(pinned?.sheets.flatMap(({ mediaPaths }) => mediaPaths) ?? []));
      }
      return paths;
    },

    async removeAllBut(used: ReadonlySet<string | null>) {
      for (const id of await storedIds()) {
        if (used.has(id)) continue;
        opened.delete(id);
        await records.remove(keyOf(id));
      }
    },
  };
}
