import { NetworkError, type Sheet } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Account, Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import type { PinnedTemplates } from '../inspections/pinned-templates';
import type { Uploader } from '../inspections/uploader';
import { readJson } from '../storage/json';
import { SaveError } from '../storage/save-error';
import { writeWholeFile } from '../storage/whole-file';
import { oneAtATime, type Context } from '../tasks';
import { CACHE } from './feed';
import type { MasterCache } from './master-data';

const FOLDER = 'sheets';
export const SHEET_LIST = 'sheet-files';

/** A media path names its content, so a file that is here is never out of date, and one copy serves everyone. */
export const sheetFilePath = (mediaPath: string) => `${FOLDER}/${mediaPath.replaceAll('/', '.')}`;
const listKey = (userId: string) => `${CACHE}/${userId}/${SHEET_LIST}`;

export function countReadySheets(sheets: readonly Sheet[], held: ReadonlySet<string>) {
  const ready = sheets.filter(({ mediaPaths }) => mediaPaths.every((path) => held.has(sheetFilePath(path))));
  return { ready: ready.length, total: sheets.length };
}

interface Parts {
  accounts: Accounts;
  connection: Connection;
  master: MasterCache;
  pinnedTemplates: PinnedTemplates;
  uploader: Uploader;
}

export type SheetFiles = ReturnType<typeof createSheetFiles>;

/** The images and PDFs of explanatory sheets. */
export function createSheetFiles(
  context: Context,
  { accounts, connection, master, pinnedTemplates, uploader }: Parts,
) {
  const { files, records, tabs, background } = context;
  const store = createStore(() => ({ held: new Set<string>() }));
  const exclusively = (work: () => Promise<void>) => tabs.exclusively(FOLDER, work);

  async function load() {
    const paths = await files.list(FOLDER);
    const { held } = store.getState();
    if (paths.length !== held.size || !paths.every((path) => held.has(path)))
      store.setState({ held: new Set(paths) });
  }

  /** Removes the files that no one's sheets and no inspection on this device cite. */
  async function prune() {
    const unused = new Set(await files.list(FOLDER));
    const spare = (paths: string[] | null) => paths?.forEach((path) => unused.delete(sheetFilePath(path)));
    for (const { id } of accounts.stored.all()) spare(await readJson<string[]>(records, listKey(id)));
    if (unused.size > 0) spare(await pinnedTemplates.mediaPaths());
    for (const path of unused) await files.remove(path);
    await load();
  }

  /** False if it is worth trying no other file for now. */
  async function download(account: Account, mediaPath: string): Promise<boolean> {
    await uploader.drain();
    if (accounts.active()?.id !== account.id || !connection.isReachable(account.serverAddress)) return false;
    const path = sheetFilePath(mediaPath);
    try {
      await writeWholeFile(
        files,
        path,
        await accounts.apiOf(account).media.get({ params: { '*': mediaPath } }),
      );
      store.setState(({ held }) => ({ held: new Set(held).add(path) }));
    } catch (error) {
      background.note(error);
      if (error instanceof NetworkError) return connection.checkIn(account);
      if (error instanceof SaveError) return false;
    }
    return true;
  }

  async function update() {
    await load();
    const account = accounts.active();
    const { ready, sheets } = master.store.getState();
    if (!account || !ready) return;
    const wanted = [...new Set(sheets.all.flatMap(({ mediaPaths }) => mediaPaths))];
    const isHeld = (path: string) => store.getState().held.has(sheetFilePath(path));
    const listed = (await readJson<string[]>(records, listKey(account.id)).catch(() => null)) ?? [];
    if (wanted.every(isHeld) && wanted.join() === listed.join()) return;

    // The old files stay listed until all the new ones are in.
    await records.set(listKey(account.id), JSON.stringify([...new Set([...listed, ...wanted])]));
    for (const path of wanted) if (!isHeld(path) && !(await download(account, path))) break;
    tabs.announce(FOLDER);
    if (!wanted.every(isHeld)) return;
    await records.set(listKey(account.id), JSON.stringify(wanted));
    await prune();
  }

  return {
    store,
    load,
    update: oneAtATime(() => exclusively(update)),
    prune: () => exclusively(prune),
    onAnnounced: async (key: string) => (key === FOLDER ? load() : undefined),
  };
}
