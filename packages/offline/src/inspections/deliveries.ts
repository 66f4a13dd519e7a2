import { ApiError, isWorse, NetworkError, packPhotos } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Account, Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import type { Context } from '../tasks';
import type { PinnedTemplates } from './pinned-templates';
import { originOf } from './origin';
import { isIntact, type Outbox } from './outbox';
import { LostFileError } from './rejection';
import { lacksReasons, type OutboxEntry, type StoredInspection } from './stored-inspection';

/** What one request carries: `ids` holds the inspection's id for its record, and otherwise those of files. */
export interface Task {
  ids: string[];
  entry: OutboxEntry;
  sender: Account;
}

export type Deliver = (task: Task, inspection: StoredInspection) => Promise<void>;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  pinnedTemplates: PinnedTemplates;
  outbox: Outbox;
}

/** Each makes one request and stores its receipt, or throws. */
export function createDeliveries(
  { files, background }: Context,
  { settings, accounts, pinnedTemplates, outbox: { entries } }: Parts,
) {
  /** The fraction sent of each file under way. It changes often, so only its own bar watches it. */
  const progress = createStore<Record<string, number>>(() => ({}));

  const withMissing = (entry: OutboxEntry, missing: string[]): OutboxEntry => ({
    ...entry,
    missing,
    syncedAt: missing.length === 0 ? settings.now() : null,
    resending: missing.length === 0 ? undefined : entry.resending,
  });

  /** Fetches the findings behind a worse result, which the receipt does not carry. A failure here delays no upload. */
  async function fetchReasons(id: string, reader: Account) {
    const entry = entries.get(id);
    if (!entry || !lacksReasons(entry)) return;
    const { findings } = await accounts.apiOf(reader).reports.get({ params: { id } });
    await entries.change(id, (now) => ({ ...now, findings }));
  }

  /** The template is large, so it goes only to a server that turns out not to have it. */
  async function postRecord({ entry, sender }: Task, inspection: StoredInspection) {
    const { submission, authorId } = inspection;
    const body = sender.id === authorId ? submission : { ...submission, onBehalfOf: authorId };
    const { template, ...origin } = await originOf(pinnedTemplates, inspection, entry);
    const api = accounts.apiOf(sender).inspections;
    try {
      return await api.submit({ body: { ...body, origin } });
    } catch (error) {
      if (!(template && error instanceof ApiError && error.code === 'unpublishedTemplate')) throw error;
      return api.submit({ body: { ...body, origin: { ...origin, template } } });
    }
  }

  const sendRecord: Deliver = async (task, inspection) => {
    const { id } = task.entry;
    const receipt = await postRecord(task, inspection);
    if (receipt.id !== id) throw new NetworkError('The receipt is for another inspection');
    const missing = inspection.media
      .map((file) => file.id)
      .filter((fileId) => receipt.missingMedia.includes(fileId));
    await entries.change(id, (entry) => ({
      ...withMissing(entry, missing),
      receivedAt: entry.receivedAt ?? settings.now(),
      ...(isWorse(receipt.result, entry.result) && {
        result: receipt.result,
        lateVerdict: { shown: entry.result, dismissedBy: [] },
      }),
    }));
    background.run(fetchReasons(id, task.sender));
  };

  async function openFile(id: string, { media }: StoredInspection) {
    const file = media.find((candidate) => candidate.id === id);
    if (!file || !(await isIntact(files, file))) throw new LostFileError();
    return {
      id,
      original: await files.forUpload(file.original.path),
      annotated: file.annotated ? await files.forUpload(file.annotated.path) : undefined,
    };
  }

  /** Resolves with the ids that the server says it now holds. */
  async function upload({ ids, entry, sender }: Task, inspection: StoredInspection): Promise<string[]> {
    const api = accounts.apiOf(sender).inspections;
    const uploads = await Promise.all(ids.map((id) => openFile(id, inspection)));
    const onProgress = (fraction: number) =>
      progress.setState(Object.fromEntries(ids.map((id) => [id, fraction])));
    const [only, ...others] = uploads;
    if (!only || others.length > 0)
      return (await api.uploadPhotos({ ...packPhotos(entry.id, uploads), onProgress })).ids;
    const { id, ...parts } = only;
    return [(await api.uploadPhoto({ fields: { id, inspectionId: entry.id }, files: parts, onProgress })).id];
  }

  const sendFiles: Deliver = async (task, inspection) => {
    const { ids, entry } = task;
    const received = await upload(task, inspection).finally(() =>
      progress.setState(
        (all) => Object.fromEntries(Object.entries(all).filter(([id]) => !ids.includes(id))),
        true,
      ),
    );
    if (received.join() !== ids.join()) throw new NetworkError('The receipt is for other files');
    const isLeft = (id: string) => !ids.includes(id);
    await entries.change(entry.id, (now) =>
      now.missing ? withMissing(now, now.missing.filter(isLeft)) : now,
    );
  };

  return { progress, sendRecord, sendFiles, fetchReasons };
}
