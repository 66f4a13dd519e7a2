import { syncEntitySchema, type MasterRecords } from '@loadgate/shared';
import type { Account } from '../accounts/accounts';
import { CACHE, type Head, type Row } from '../cache/feed';
import { cacheNamesOf, rowsOf } from '../cache/master-data';
import { EMPTY_FIELDS } from '../inspections/draft';
import type { StoredDraft } from '../inspections/drafts';
import { readPinnedTemplate } from '../inspections/pinned-templates';
import { withSignaturesTied } from '../inspections/signatures';
import { inspectionKey, type OutboxEntry, type StoredInspection } from '../inspections/stored-inspection';
import { subjectOf } from '../inspections/subject';
import type { RecordStore } from '../platform';
import { idsIn, readJson } from '../storage/json';
import type { Context } from '../tasks';

/** Brings the store from one version to the next. It runs again if the app is killed, so it must be safe to repeat. */
export interface UpgradeStep {
  /** The new value of each record whose key matches. It may read other records. `never` lets each declare its own input type. */
  rewrites: { keys: RegExp; rewrite: (stored: never, records: RecordStore) => unknown }[];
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
      // The cast is safe: a row's table is named after the sync list that its record came from.
      return entity && value ? rowsOf(entity, [value as MasterRecords[typeof entity][number]]) : [row];
    }),
};

/**
 * For a step after which synced records have more fields: the older app dropped those that a newer server sent.
 * Without a cursor the next sync fetches everything, and the stored copy serves until that has ended.
 */
const fetchCachesAgain = {
  keys: /^cache\/[^/]+\/(master|history)-[^/]+\/head$/,
  rewrite: (head: Head): Head => ({ ...head, cursor: undefined }),
};

/** A draft of 0.2.0 has no copy of its branch, and does not say what was signed. Its signatures count for it as last saved. */
async function completeDraft(draft: Omit<StoredDraft, 'branch'>, records: RecordStore) {
  if ('branch' in draft) return draft;
  const author = await readJson<Account>(records, `account/${draft.authorId}`).catch(skipIfDamaged);
  const { name = '', timezone = 'UTC' } = author?.branches.find(({ id }) => id === draft.branchId) ?? {};
  const pinned = draft.kitId ? await readPinnedTemplate(records, draft.kitId) : null;
  const fields = { ...EMPTY_FIELDS, ...draft, ...pinned };
  const { signedFor } = withSignaturesTied(fields, draft.updatedAt.slice(0, 10));
  return { ...draft, branch: { name, timezone }, signedFor };
}

/** A queue entry of 0.2.0 has no subject. It can be sent without one, so an unreadable inspection is skipped. */
async function completeEntry(entry: OutboxEntry, records: RecordStore): Promise<OutboxEntry> {
  if (entry.subject) return entry;
  const inspection = await readJson<StoredInspection>(records, inspectionKey(entry.id)).catch(() => null);
  if (!inspection) return entry;
  return { ...entry, subject: subjectOf(inspection.submission), branchName: inspection.heading.branchName };
}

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
      { keys: /^draft\//, rewrite: completeDraft },
      { keys: /^outbox\//, rewrite: completeEntry },
      rebuildSearchTexts,
      fetchCachesAgain,
    ],
    move: (records, tabs) => tabs.exclusively(CACHE, () => shareMasterData(records)),
  },
];
