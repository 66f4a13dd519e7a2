import { syncEntitySchema, type MasterRecords } from '@loadgate/shared';
import type { Account } from '../accounts/accounts';
import { CACHE, type Head, type Row } from '../cache/feed';
import { cacheNamesOf, rowsOf } from '../cache/master-data';
import type { RecordStore } from '../platform';
import { idsIn, readJson } from '../storage/json';
import type { Context } from '../tasks';

/** Brings the store from one version to the next. A kill repeats it, so it must leave what it has done as it is. */
export interface UpgradeStep {
  /** The new value of each record whose key matches. `never` lets each say what it expects to find. */
  rewrites: { keys: RegExp; rewrite: (stored: never) => unknown }[];
  /** Runs after the rewrites, for records that change their key. */
  move?: (records: RecordStore, tabs: Context['tabs']) => Promise<void>;
}

/** For a step that follows any change of `searchKey` or of what is searched. */
const rebuildSearchTexts = {
  keys: /^cache\/[^/]+\/master-[^/]+\/(?!head$)/,
  rewrite: (rows: Row[]) =>
    rows.flatMap((row) => {
      const [table, , value] = row;
      const entity = syncEntitySchema.safeParse(table).data;
      // Each row was stored under the name of the list that it arrived in.
      return entity && value ? rowsOf(entity, [value as MasterRecords[typeof entity][number]]) : [row];
    }),
};

/** 0.1.0 kept master data for each person. The newest whole copy becomes the branch's, and upkeep removes the rest. */
async function shareMasterData(records: RecordStore) {
  const headIn = (folder: string) => readJson<Head>(records, `${folder}/head`).catch(skipIfDamaged);
  for (const id of idsIn('account', await records.keys())) {
    const account = await readJson<Account>(records, `account/${id}`).catch(skipIfDamaged);
    if (!account) continue;
    for (const branch of account.branches) {
      const own = `${CACHE}/${id}/master-${branch.id}`;
      const shared = `${CACHE}/${cacheNamesOf(account).master(branch.id)}`;
      const head = await headIn(own);
      if (!head?.syncedAt || head.syncedAt <= ((await headIn(shared))?.syncedAt ?? 0)) continue;
      // The head goes last, so that it never points at a chunk that has yet to be copied.
      for (const name of [...head.chunks, ...head.staged, 'head']) {
        const text = await records.get(`${own}/${name}`);
        if (text === null) break;
        await records.set(`${shared}/${name}`, text);
      }
    }
  }
}

/** Damaged text stays as it is. The part that owns it reports it or fetches it again. */
export function skipIfDamaged(error: unknown): null {
  if (error instanceof SyntaxError || error instanceof TypeError) return null;
  throw error;
}

/** The first step starts from what 0.1.0 and 0.2.0 stored. Never change a released step: add one. */
export const UPGRADE_STEPS: UpgradeStep[] = [
  {
    rewrites: [
      {
        keys: /^account\//,
        rewrite: (account: Omit<Account, 'timezones'>) => ({
          timezones: Object.fromEntries(account.branches.map(({ id, timezone }) => [id, timezone])),
          ...account,
        }),
      },
      { keys: /^settings\//, rewrite: (settings: object) => ({ languageForNext: false, ...settings }) },
      rebuildSearchTexts,
    ],
    move: (records, tabs) => tabs.exclusively(CACHE, () => shareMasterData(records)),
  },
];
