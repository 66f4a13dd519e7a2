import { ApiError, isWorse, NetworkError } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Account, Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import type { Settings } from '../accounts/settings';
import { oneAtATime, type Context } from '../tasks';
import { isIntact, type Outbox } from './outbox';
import {
  isPending,
  oldestFirst,
  type OutboxEntry,
  type Rejection,
  type StoredInspection,
} from './stored-inspection';

export const MAX_ATTEMPTS = 5;
const FIRST_BACKOFF_MS = 2000;

/** How a record or file has fared in this round. A restart begins a new one, so this is never stored. */
export interface Trial {
  failures: number;
  resting: boolean;
  cause: 'network' | 'server' | 'storage';
}

/** `id` is the inspection's for its record, and otherwise a file's. */
interface Task {
  id: string;
  entry: OutboxEntry;
  sender: Account;
}

interface Parts {
  settings: Settings;
  accounts: Accounts;
  connection: Connection;
  outbox: Outbox;
}

class LostFileError extends Error {
  override readonly name = 'LostFileError';
}

function rejectionOf(error: unknown): Rejection | null {
  if (error instanceof LostFileError) return { code: 'fileLost', message: '' };
  // These three say nothing against the inspection itself.
  const isFinal = error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
  return isFinal
    ? { code: error.code, message: [error.message, ...Object.values(error.fields)].join('\n') }
    : null;
}

export type Uploader = ReturnType<typeof createUploader>;

/** Records and files go in separate lanes, so a new refusal never waits behind a slow photo. */
export function createUploader(context: Context, { settings, accounts, connection, outbox }: Parts) {
  const { background, files, tabs } = context;
  const { entries } = outbox;
  const store = createStore(() => ({ trials: new Map<string, Trial>(), record: '', file: '' }));
  /** Of the file being sent. It changes often, so only its own bar watches it. */
  const progress = createStore(() => ({ fraction: 0 }));

  const trialOf = (id: string) => store.getState().trials.get(id);
  function setTrial(id: string, trial: Trial | undefined) {
    if (trial === trialOf(id)) return;
    const trials = new Map(store.getState().trials);
    if (trial) trials.set(id, trial);
    else trials.delete(id);
    store.setState({ trials });
  }

  function senderOf({ sentBy, authorId }: OutboxEntry): Account | undefined {
    return [sentBy, authorId].map((id) => accounts.stored.get(id ?? '')).find((account) => account?.signedIn);
  }

  function nextTask(unsentIds: (entry: OutboxEntry) => string[]): Task | undefined {
    for (const entry of entries.all().filter(isPending).sort(oldestFirst)) {
      const sender = senderOf(entry);
      if (!sender || !connection.isReachable(sender.serverAddress)) continue;
      const id = unsentIds(entry).find((unsent) => !entry.rejections[unsent] && !trialOf(unsent)?.resting);
      if (id) return { id, entry, sender };
    }
    return undefined;
  }

  const withMissing = (entry: OutboxEntry, missing: string[]): OutboxEntry => ({
    ...entry,
    missing,
    syncedAt: missing.length === 0 ? settings.now() : null,
  });

  async function sendRecord({ id, sender }: Task, { submission, authorId, media }: StoredInspection) {
    const body = sender.id === authorId ? submission : { ...submission, onBehalfOf: authorId };
    const receipt = await accounts.apiOf(sender).inspections.submit({ body });
    if (receipt.id !== id) throw new NetworkError('The receipt is for another inspection');
    const missing = media.map((file) => file.id).filter((fileId) => receipt.missingMedia.includes(fileId));
    await entries.change(id, (entry) => ({
      ...withMissing(entry, missing),
      receivedAt: entry.receivedAt ?? settings.now(),
      result: isWorse(receipt.result, entry.result) ? receipt.result : entry.result,
    }));
  }

  async function sendFile({ id, entry, sender }: Task, { media }: StoredInspection) {
    const file = media.find((candidate) => candidate.id === id);
    if (!file || !(await isIntact(files, file))) throw new LostFileError();
    progress.setState({ fraction: 0 });
    const receipt = await accounts.apiOf(sender).inspections.uploadPhoto({
      fields: { id, inspectionId: entry.id },
      files: {
        original: await files.forUpload(file.original.path),
        annotated: file.annotated ? await files.forUpload(file.annotated.path) : undefined,
      },
      onProgress: (fraction) => progress.setState({ fraction }),
    });
    if (receipt.id !== id) throw new NetworkError('The receipt is for another file');
    await entries.change(entry.id, (now) =>
      now.missing
        ? withMissing(
            now,
            now.missing.filter((other) => other !== id),
          )
        : now,
    );
  }

  async function noteFailure({ id, entry, sender }: Task, error: unknown) {
    background.note(error);
    // The work is not at fault: it waits for its author, or for a manager.
    if (!accounts.stored.get(sender.id)?.signedIn) return;
    const rejection = rejectionOf(error);
    if (rejection)
      return entries.change(entry.id, (now) => ({
        ...now,
        rejections: { ...now.rejections, [id]: rejection },
      }));

    const cause =
      error instanceof NetworkError ? 'network' : error instanceof ApiError ? 'server' : 'storage';
    // Time offline uses no attempt.
    if (cause !== 'storage' && !(await connection.checkIn(sender))) return;
    const trial: Trial = { failures: (trialOf(id)?.failures ?? 0) + 1, resting: true, cause };
    setTrial(id, trial);
    if (trial.failures >= MAX_ATTEMPTS) return;
    context.schedule(
      () => {
        if (trialOf(id) !== trial) return;
        setTrial(id, { ...trial, resting: false });
        wake();
      },
      FIRST_BACKOFF_MS * 2 ** (trial.failures - 1),
    );
  }

  /** Sends the next record or file, if there is one. Only one tab at a time works in a lane. */
  async function step(lane: 'record' | 'file'): Promise<boolean> {
    const pick = () =>
      nextTask(({ id, missing }) => (lane === 'file' ? (missing ?? []) : missing ? [] : [id]));
    if (!pick()) return false;
    await tabs.exclusively(`send-${lane}`, async () => {
      const task = pick();
      if (!task) return;
      store.setState({ [lane]: task.id });
      try {
        const inspection = await outbox.read(task.entry.id);
        if (!inspection) throw new LostFileError();
        await (lane === 'file' ? sendFile : sendRecord)(task, inspection);
        setTrial(task.id, undefined);
      } catch (error) {
        await noteFailure(task, error);
      } finally {
        store.setState({ [lane]: '' });
      }
    });
    return true;
  }

  const sendRecords = oneAtATime(async () => {
    while (await step('record'));
  });

  /** Resolves once nothing can be sent for now. */
  const drain = oneAtATime(async () => {
    do await sendRecords();
    while (await step('file'));
  });

  function wake() {
    background.run(sendRecords());
    background.run(drain());
  }

  /** The record goes again after a refusal, since its receipt says afresh which files are still wanted. */
  async function retry(id: string, changes: Partial<OutboxEntry> = {}) {
    for (const file of [{ id }, ...(entries.get(id)?.files ?? [])]) setTrial(file.id, undefined);
    await entries.change(id, (entry) => {
      const wasRejected = isPending(entry) && Object.keys(entry.rejections).length > 0;
      return { ...entry, ...changes, rejections: {}, missing: wasRejected ? null : entry.missing };
    });
    wake();
  }

  return {
    store,
    progress,
    senderOf,
    wake,
    drain,
    retry,

    /** Gives five new attempts to all that has failed. Refusals stay until someone retries them. */
    newRound() {
      if (store.getState().trials.size > 0) store.setState({ trials: new Map() });
      wake();
    },
  };
}
