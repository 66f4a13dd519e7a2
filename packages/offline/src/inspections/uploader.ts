import { ApiError, effectiveTime, isWorse, NetworkError } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Account, Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import type { Settings } from '../accounts/settings';
import { oneAtATime, type Context } from '../tasks';
import { runLane, type Lane, type Transfer } from './lane';
import { isIntact, type Outbox } from './outbox';
import { LostFileError, rejectionOf } from './rejection';
import { isPending, oldestFirst, type OutboxEntry, type StoredInspection } from './stored-inspection';

export const MAX_ATTEMPTS = 5;
const FIRST_BACKOFF_MS = 2000;
const RECORDS_AT_ONCE = 6;
/** A browser opens six connections to a server, and a new refusal must find one free. */
const FILES_AT_ONCE = 4;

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

export type Uploader = ReturnType<typeof createUploader>;

/** Records and files go in separate lanes, so a new refusal never waits behind a slow photo. */
export function createUploader(context: Context, { settings, accounts, connection, outbox }: Parts) {
  const { background, files, tabs } = context;
  const { entries } = outbox;
  const store = createStore(() => ({ trials: new Map<string, Trial>(), sending: new Set<string>() }));
  /** The fraction sent of each file under way. It changes often, so only its own bar watches it. */
  const progress = createStore<Record<string, number>>(() => ({}));

  const trialOf = (id: string) => store.getState().trials.get(id);
  function setTrial(id: string, trial: Trial | undefined) {
    if (trial === trialOf(id)) return;
    const trials = new Map(store.getState().trials);
    if (trial) trials.set(id, trial);
    else trials.delete(id);
    store.setState({ trials });
  }

  function setSending(id: string, isSending: boolean) {
    const sending = new Set(store.getState().sending);
    if (isSending) sending.add(id);
    else sending.delete(id);
    store.setState({ sending });
    progress.setState(({ [id]: _ended, ...others }) => others, true);
  }

  function senderOf({ sentBy, authorId }: OutboxEntry): Account | undefined {
    return [sentBy, authorId].map((id) => accounts.stored.get(id ?? '')).find((account) => account?.signedIn);
  }

  function nextTask(unsentIds: (entry: OutboxEntry) => string[]): Task | undefined {
    const { sending } = store.getState();
    for (const entry of entries.all().filter(isPending).sort(oldestFirst)) {
      const id = unsentIds(entry).find(
        (unsent) => !sending.has(unsent) && !entry.rejections[unsent] && !trialOf(unsent)?.resting,
      );
      const sender = id && senderOf(entry);
      if (sender && connection.isReachable(sender.serverAddress)) return { id, entry, sender };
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
    const receipt = await accounts.apiOf(sender).inspections.uploadPhoto({
      fields: { id, inspectionId: entry.id },
      files: {
        original: await files.forUpload(file.original.path),
        annotated: file.annotated ? await files.forUpload(file.annotated.path) : undefined,
      },
      onProgress: (fraction) => progress.setState({ [id]: fraction }),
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

  async function attempt(task: Task, send: typeof sendRecord): Promise<boolean> {
    setSending(task.id, true);
    try {
      const inspection = await outbox.read(task.entry.id);
      if (!inspection) throw new LostFileError();
      await send(task, inspection);
      setTrial(task.id, undefined);
      return true;
    } catch (error) {
      await background.attempt(noteFailure(task, error));
      return false;
    } finally {
      setSending(task.id, false);
    }
  }

  /** What has failed goes alone, so that it never loses a second attempt to a crowded link. */
  const transferOf = (task: Task, send: typeof sendRecord, size: number): Transfer => ({
    size,
    alone: trialOf(task.id) !== undefined,
    send: () => attempt(task, send),
  });

  function nextRecord(): Transfer | undefined {
    const task = nextTask(({ id, missing }) => (missing ? [] : [id]));
    if (!task) return undefined;
    const transfer = transferOf(task, sendRecord, 1);
    // Made under a wrong clock, it will be dated by its arrival, which must then keep the order.
    const made = new Date(task.entry.submittedAt);
    return effectiveTime(made, new Date(settings.now())) === made ? transfer : { ...transfer, alone: true };
  }

  function nextFile(): Transfer | undefined {
    const task = nextTask(({ missing }) => missing ?? []);
    return task && transferOf(task, sendFile, task.entry.files.find(({ id }) => id === task.id)?.size ?? 0);
  }

  /** Only one tab at a time works in a lane. */
  const run = (lane: string, mostAtOnce: number, next: Lane['next']) =>
    tabs.exclusively(`send-${lane}`, () => runLane({ mostAtOnce, next, now: () => context.now() }));

  const sendRecords = oneAtATime(async () => {
    if (nextRecord()) await run('record', RECORDS_AT_ONCE, nextRecord);
  });

  /** Resolves once nothing can be sent for now. */
  const drain = oneAtATime(async () => {
    await sendRecords();
    if (nextFile()) await run('file', FILES_AT_ONCE, () => sendRecords().then(nextFile));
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
