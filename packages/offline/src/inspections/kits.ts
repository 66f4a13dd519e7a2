import { templateIdentity, type Sheet, type TemplateSnapshot } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import { idsIn, readJson } from '../storage/json';
import type { Context } from '../tasks';

/** A template version with its sheets. It is stored once, so that saving a draft writes only the answers. */
export interface Kit {
  template: TemplateSnapshot;
  sheets: Sheet[];
}

const FOLDER = 'kit';
const keyOf = (id: string) => `${FOLDER}/${id}`;

/** After a restore, a revision's number can be used again. */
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

export type Kits = ReturnType<typeof createKits>;

export function createKits({ records, sha256 }: Context) {
  /** The sheets of every kit opened so far, by `revisionKey`. */
  const sheetRevisions = createStore<Record<string, Sheet>>(() => ({}));
  const opened = new Map<string, Kit>();

  function show({ sheets }: Kit) {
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

  // `idOf` and `keep` are apart so that a draft whose kit is stored already need not read or write it.
  return {
    sheetRevisions,
    show,

    hashOf,

    idOf: async ({ template, sheets }: Kit) =>
      hashOfText(JSON.stringify([await hashOf(template), sheets.map(revisionKey)])),

    async keep(id: string, kit: Kit) {
      if ((await records.get(keyOf(id))) === null) await records.set(keyOf(id), JSON.stringify(kit));
    },

    async open(id: string): Promise<Kit> {
      const kit = opened.get(id) ?? (await readJson<Kit>(records, keyOf(id)));
      if (!kit) throw new Error('A stored template is missing');
      opened.set(id, kit);
      show(kit);
      return kit;
    },

    async mediaPaths(): Promise<string[]> {
      const paths: string[] = [];
      for (const id of await storedIds()) {
        const kit = await readJson<Kit>(records, keyOf(id));
        paths.push(...(kit?.sheets.flatMap(({ mediaPaths }) => mediaPaths) ?? []));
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
