import { NetworkError, type FileReply, type OpenDefect } from '@loadgate/shared';
import { activeBranchOf, type Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import type { Drafts } from '../inspections/drafts';
import type { Uploader } from '../inspections/uploader';
import { SaveError } from '../storage/save-error';
import { writeWholeFile } from '../storage/whole-file';
import { oneAtATime, type Context } from '../tasks';
import type { ServerDefects } from './server-defects';

export const DEFECT_PHOTOS = 'defect-photos';
const MOST_PHOTOS = 200;
const MOST_BYTES = 150 * 1024 * 1024;
const PHOTOS_OF_EACH = 2;

/** A media path names its content, so a file that is here is never out of date. */
const fileOf = (mediaPath: string) => `${DEFECT_PHOTOS}/${mediaPath.replaceAll('/', '.')}`;

const mostUsefulFirst = (one: OpenDefect, other: OpenDefect) =>
  Number(other.finding.critical) - Number(one.finding.critical) ||
  Date.parse(other.lastSeenAt) - Date.parse(one.lastSeenAt);

interface Parts {
  accounts: Accounts;
  connection: Connection;
  serverDefects: ServerDefects;
  drafts: Drafts;
  uploader: Uploader;
}

/** Fetches the photos of open defects ahead, so that they are there with no network. */
export function createDefectPhotos(context: Context, parts: Parts) {
  const { accounts, connection, serverDefects, drafts, uploader } = parts;
  const { files, tabs, background } = context;

  /** Those of open drafts, then of critical defects, then of the newest. */
  function wantedPaths(defects: OpenDefect[]): string[] {
    const inDrafts = drafts.stored
      .all()
      .flatMap((draft) => draft.defects.flatMap(({ photos }) => photos))
      .flatMap((photo) => ('mediaPath' in photo ? [photo.mediaPath] : []));
    const ahead = defects
      .sort(mostUsefulFirst)
      .flatMap(({ photoPaths }) => photoPaths.slice(0, PHOTOS_OF_EACH));
    return [...new Set([...inDrafts, ...ahead])].slice(0, MOST_PHOTOS);
  }

  async function update() {
    const account = accounts.active();
    const known = account && serverDefects.store.getState()[activeBranchOf(account)?.id ?? ''];
    if (!account || !known) return;
    const wanted = wantedPaths(known.all());
    const held = new Set(await files.list(DEFECT_PHOTOS));
    const kept = new Set(wanted.map(fileOf));
    for (const file of held) if (!kept.has(file)) await files.remove(file);

    let bytes = 0;
    for (const path of wanted) {
      if (bytes >= MOST_BYTES) await files.remove(fileOf(path));
      else if (!held.has(fileOf(path))) {
        // The tablet's own work goes first.
        await uploader.drain();
        if (accounts.active()?.id !== account.id || !connection.isReachable(account.serverAddress)) return;
        try {
          const photo = await accounts.apiOf(account).media.get({ params: { '*': path } });
          await writeWholeFile(files, fileOf(path), photo);
        } catch (error) {
          background.note(error);
          if (error instanceof NetworkError || error instanceof SaveError) return;
        }
      }
      bytes += (await files.size(fileOf(path))) ?? 0;
    }
  }

  return {
    update: oneAtATime(() => tabs.exclusively(DEFECT_PHOTOS, update)),

    /** From this device where it has been fetched, else from the server. */
    async read(mediaPath: string): Promise<FileReply> {
      const account = accounts.active();
      if (!account || (await files.size(fileOf(mediaPath))) !== null) return files.read(fileOf(mediaPath));
      return accounts.apiOf(account).media.get({ params: { '*': mediaPath } });
    },
  };
}
