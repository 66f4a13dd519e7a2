import type { Account, Accounts } from './accounts/accounts';
import { DAY_MS } from './accounts/clock';
import type { Settings } from './accounts/settings';
import { CACHE } from './cache/feed';
import { cacheNamesOf } from './cache/master-data';
import { SHEET_LIST, type SheetFiles } from './cache/sheet-files';
import { DEFECT_PHOTOS } from './defects/defect-photos';
import { DRAFTS, type Drafts } from './inspections/drafts';
import type { PinnedTemplates } from './inspections/pinned-templates';
import type { Outbox } from './inspections/outbox';
import type { Resends } from './inspections/resends';
import {
  inspectionKey,
  INSPECTIONS,
  isPending,
  isUnreadRefusal,
  mediaFolder,
  type OutboxEntry,
} from './inspections/stored-inspection';
import { idsIn, readJson } from './storage/json';
import type { Context } from './tasks';

const KEEP_SYNCED_MS = 30 * DAY_MS;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  drafts: Drafts;
  pinnedTemplates: PinnedTemplates;
  outbox: Outbox;
  resends: Resends;
  sheetFiles: SheetFiles;
  isUpgraded: () => boolean;
}

/** Everything that the app deletes by itself is deleted here. Unsent work never is. */
export function createUpkeep(
  context: Context,
  { settings, accounts, drafts, pinnedTemplates, outbox, resends, sheetFiles, isUpgraded }: Parts,
) {
  const { records, files, tabs, background } = context;
  const { entries } = outbox;

  /** Removes only what the server has just confirmed. The queue entry goes last: an inspection without one is queued again. */
  async function removeSynced(isDue: (syncedAt: number) => boolean) {
    const isOnServer = await resends.confirmAll();
    const due = (entry: OutboxEntry | undefined) =>
      entry !== undefined &&
      entry.syncedAt !== null &&
      isDue(entry.syncedAt) &&
      isOnServer(entry) &&
      !isUnreadRefusal(entry);
    for (const { id } of entries.all().filter(due)) {
      // If the disk was full, the entry may still be stored as unsent. A restart would then report its files as lost.
      await background.attempt(entries.save(id));
      if (entries.store.getState().unsaved.includes(id)) continue;
      await entries.exclusively(async () => {
        await entries.catchUp(id);
        if (!due(entries.get(id))) return;
        await records.remove(`${DRAFTS}/${id}`);
        await records.remove(inspectionKey(id));
        await files.removeFolder(mediaFolder(id));
        await entries.erase(id);
      });
    }
  }

  /** Goes by what is stored, not by memory, and removes nothing if any of that cannot be read. */
  const removeUnusedTemplates = () =>
    drafts.stored.exclusively(async () => {
      const keys = await records.keys();
      const templateIdIn = async (key: string) =>
        (await readJson<{ kitId: string | null }>(records, key))?.kitId ?? null;
      const used = new Set<string | null>();
      for (const id of idsIn(DRAFTS, keys)) used.add(await templateIdIn(`${DRAFTS}/${id}`));
      for (const id of idsIn(INSPECTIONS, keys))
        used.add(entries.get(id)?.kitId ?? (await templateIdIn(inspectionKey(id))));
      await pinnedTemplates.removeAllBut(used);
    });

  /** Heads go first, so that a cache is never left pointing at chunks that are gone. */
  const removeCaches = (keptNames: string[]) =>
    tabs.exclusively(CACHE, async () => {
      const unwanted = idsIn(CACHE, await records.keys()).filter(
        (key) => !keptNames.some((name) => `${key}/`.startsWith(`${name}/`)),
      );
      const heads = unwanted.filter((key) => key.endsWith('/head'));
      for (const key of new Set([...heads, ...unwanted])) await records.remove(`${CACHE}/${key}`);
    });

  function cachesKeptFor(account: Account): string[] {
    if (!account.signedIn && settings.now() - account.lastContactAt > KEEP_SYNCED_MS) return [];
    const names = cacheNamesOf(account);
    return [
      names.history,
      `${account.id}/${SHEET_LIST}`,
      ...account.branches.flatMap(({ id }) => [names.master(id), names.defects(id), names.passes(id)]),
    ];
  }

  /** Signs out users who have been away for a day, have no PIN and have nothing left to send. */
  async function signOutIdle() {
    const senders = new Set(
      entries
        .all()
        .filter(isPending)
        .flatMap(({ authorId, sentBy }) => [authorId, sentBy]),
    );
    const isIdle = ({ id, signedIn, hasPin, lastContactAt }: Account) =>
      signedIn &&
      !hasPin &&
      !senders.has(id) &&
      id !== settings.get().activeUserId &&
      settings.now() - lastContactAt > DAY_MS;
    if (outbox.unreadable.getState().count > 0) return;
    for (const { id } of accounts.stored.all().filter(isIdle)) await accounts.end(id, null);
  }

  return {
    async tidy() {
      await removeSynced((syncedAt) => settings.now() - syncedAt > KEEP_SYNCED_MS);
      await signOutIdle();
      // An upgrade that has yet to end may need a cache that lies under an old name.
      if (isUpgraded()) await removeCaches(accounts.stored.all().flatMap(cachesKeptFor));
      await removeUnusedTemplates();
      await sheetFiles.prune();
    },

    /** Removes all that the server can give back. Drafts stay, with their photos and sheets. */
    async clear() {
      await removeCaches([]);
      await files.removeFolder(DEFECT_PHOTOS);
      await removeSynced(() => true);
      await removeUnusedTemplates();
      await sheetFiles.prune();
    },
  };
}
