import { ApiError, effectiveTime, firstPhotoBatch, NetworkError } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import type { Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import type { Settings } from '../accounts/settings';
import { oneAtATime, type Context } from '../tasks';
import { createDeliveries, type Deliver, type Task } from './deliveries';
import type { PinnedTemplates } from './pinned-templates';
import { runTransfers, type TransferQueue, type Transfer } from './parallel-transfers';
import type { Outbox } from './outbox';
import { LostFileError, rejectionOf } from './rejection';
import { senderFor } from './senders';
import { isPending, lacksReasons, oldestFirst, type OutboxEntry } from './stored-inspection';

export const MAX_ATTEMPTS = 5;
const FIRST_BACKOFF_MS = 2000;
const RECORDS_AT_ONCE = 6;
/** A browser opens six connections to a server, and some must stay free for records. */
const UPLOADS_AT_ONCE = 4;

/** The failed attempts at one record or file. `newRound` and a restart clear them, so they are never stored. */
export interface Attempts {
  failures: number;
  paused: boolean;
  cause: 'network' | 'unreachable' | 'server' | 'storage';
}

interface Parts {
  settings: Settings;
  accounts: Accounts;
  connection: Connection;
  pinnedTemplates: PinnedTemplates;
  outbox: Outbox;
}

export type Uploader = ReturnType<typeof createUploader>;

/** Records and files go in separate queues, so a refused truck's record never waits behind a slow photo. */
export function createUploader(
  context: Context,
  { settings, accounts, connection, pinnedTemplates, outbox }: Parts,
) {
  const { background, tabs } = context;
  const { entries } = outbox;
  const store = createStore(() => ({ attempts: new Map<string, Attempts>(), sending: new Set<string>() }));
  const { progress, sendRecord, sendFiles, fetchReasons } = createDeliveries(context, {
    settings,
    accounts,
    pinnedTemplates,
    outbox,
  });
  /** Inspections whose files failed as a batch. That uses no attempt: each file then has its own five. */
  const sentSingly = new Set<string>();
  let round = 0;

  const attemptsOf = (id: string) => store.getState().attempts.get(id);
  function setAttempts(id: string, tried: Attempts | undefined) {
    if (tried === attemptsOf(id)) return;
    const attempts = new Map(store.getState().attempts);
    if (tried) attempts.set(id, tried);
    else attempts.delete(id);
    store.setState({ attempts });
  }

  function setSending(ids: string[], isSending: boolean) {
    const sending = new Set(store.getState().sending);
    for (const id of ids)
      if (isSending) sending.add(id);
      else sending.delete(id);
    store.setState({ sending });
  }

  const senderOf = (entry: OutboxEntry) => senderFor(accounts, entry);

  /** While a server is down, each sync counts as one failed attempt for every waiting inspection. No request is made. */
  function countOutage() {
    const tried = entries
      .all()
      .filter((entry) => isPending(entry) && connection.isDown(senderOf(entry)?.serverAddress ?? ''))
      .map(({ id, missing }) => missing?.[0] ?? id)
      .map((id): [string, Attempts] => [
        id,
        { failures: (attemptsOf(id)?.failures ?? 0) + 1, paused: true, cause: 'unreachable' },
      ])
      .filter(([, { failures }]) => failures <= MAX_ATTEMPTS);
    if (tried.length > 0) store.setState(({ attempts }) => ({ attempts: new Map([...attempts, ...tried]) }));
  }

  function nextTask(unsentIds: (entry: OutboxEntry) => string[]): Task | undefined {
    const { sending } = store.getState();
    for (const entry of entries.all().filter(isPending).sort(oldestFirst)) {
      const ids = unsentIds(entry).filter(
        (unsent) => !sending.has(unsent) && !entry.rejections[unsent] && !attemptsOf(unsent)?.paused,
      );
      const sender = ids.length > 0 && senderOf(entry);
      if (sender && connection.isReachable(sender.serverAddress)) return { ids, entry, sender };
    }
    return undefined;
  }

  async function noteFailure(id: string, { entry, sender }: Task, error: unknown, sentInRound: number) {
    // The sender was signed out. That uses no attempt: the inspection waits for its author, or for a manager.
    if (!accounts.stored.get(sender.id)?.signedIn) return;
    const rejection = rejectionOf(error);
    if (rejection)
      // Ignored if the record was queued again meanwhile: a restored server rejects files until it has their record.
      return entries.change(entry.id, (now) =>
        now.receivedAt === entry.receivedAt
          ? { ...now, rejections: { ...now.rejections, [id]: rejection } }
          : now,
      );

    const cause =
      error instanceof NetworkError ? 'network' : error instanceof ApiError ? 'server' : 'storage';
    // Time offline uses no attempt, and `countOutage` counts a server that is down.
    if (cause !== 'storage' && !(await connection.checkIn(sender))) return;
    // A request from before the network came back uses none either.
    if (cause === 'network' && sentInRound !== round) return;
    const tried: Attempts = { failures: (attemptsOf(id)?.failures ?? 0) + 1, paused: true, cause };
    setAttempts(id, tried);
    if (tried.failures >= MAX_ATTEMPTS) return;
    context.schedule(
      () => {
        if (attemptsOf(id) !== tried) return;
        setAttempts(id, { ...tried, paused: false });
        wake();
      },
      FIRST_BACKOFF_MS * 2 ** (tried.failures - 1),
    );
  }

  async function attempt(task: Task, deliver: Deliver): Promise<boolean> {
    const { ids, entry } = task;
    const sentInRound = round;
    setSending(ids, true);
    try {
      const inspection = await outbox.read(entry.id);
      if (!inspection) throw new LostFileError();
      await deliver(task, inspection);
      for (const id of ids) setAttempts(id, undefined);
      return true;
    } catch (error) {
      background.note(error);
      if (ids.length > 1) sentSingly.add(entry.id);
      else for (const id of ids) await background.attempt(noteFailure(id, task, error, sentInRound));
      return false;
    } finally {
      setSending(ids, false);
    }
  }

  /** After a failure it is sent alone, so that parallel transfers cannot make it time out again. */
  const transferOf = (task: Task, deliver: Deliver, size: number): Transfer => ({
    size,
    alone: task.ids.some(attemptsOf),
    send: () => attempt(task, deliver),
  });

  /**
   * The server checks carried answers against their source, and would refuse a cleared truck if that had not arrived.
   * A refusal's alert is urgent, so it waits only for a source that can go now.
   */
  const waitsForSource = ({ sourceIds = [], result }: OutboxEntry) =>
    sourceIds.some((id) => {
      const source = entries.get(id);
      if (!source || source.missing || source.rejections[id]) return false;
      return result !== 'fail' || (!!senderOf(source) && !attemptsOf(id)?.paused);
    });

  function nextRecord(): Transfer | undefined {
    const task = nextTask((entry) => (entry.missing || waitsForSource(entry) ? [] : [entry.id]));
    if (!task) return undefined;
    const transfer = transferOf(task, sendRecord, 1);
    // The server dates a record made under a wrong clock by its arrival. Sending it alone keeps the order.
    const made = new Date(task.entry.submittedAt);
    return effectiveTime(made, new Date(settings.now())) === made ? transfer : { ...transfer, alone: true };
  }

  function nextFiles(): Transfer | undefined {
    const task = nextTask(({ missing }) => missing ?? []);
    if (!task) return undefined;
    const { ids, entry } = task;
    const waiting = ids.map((id) => ({ id, size: entry.files.find((file) => file.id === id)?.size ?? 0 }));
    const batch = sentSingly.has(entry.id) ? waiting.slice(0, 1) : firstPhotoBatch(waiting);
    const bytes = batch.reduce((sum, { size }) => sum + size, 0);
    return transferOf({ ...task, ids: batch.map(({ id }) => id) }, sendFiles, bytes);
  }

  /** Only one tab at a time sends from each queue. */
  const run = (queue: string, mostAtOnce: number, next: TransferQueue['next']) =>
    tabs.exclusively(`send-${queue}`, () => runTransfers({ mostAtOnce, next, now: () => context.now() }));

  const sendRecords = oneAtATime(async () => {
    if (nextRecord()) await run('record', RECORDS_AT_ONCE, nextRecord);
  });

  /** Resolves once nothing can be sent for now. */
  const drain = oneAtATime(async () => {
    await sendRecords();
    if (nextFiles()) await run('file', UPLOADS_AT_ONCE, () => sendRecords().then(nextFiles));
  });

  const fetchMissingReasons = oneAtATime(async () => {
    for (const entry of entries.all().filter(lacksReasons)) {
      const sender = senderOf(entry);
      if (sender && connection.isReachable(sender.serverAddress))
        await background.attempt(fetchReasons(entry.id, sender));
    }
  });

  function wake() {
    background.run(sendRecords());
    background.run(drain());
    background.run(fetchMissingReasons());
  }

  /** After a rejection the record is sent again, because its receipt says which files are still wanted. */
  async function retry(id: string, changes: Partial<OutboxEntry> = {}) {
    for (const file of [{ id }, ...(entries.get(id)?.files ?? [])]) setAttempts(file.id, undefined);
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
    countOutage,
    wake,
    drain,
    retry,

    /** Gives five new attempts to all that has failed. Rejected ones stay until someone retries them. */
    newRound() {
      round++;
      if (store.getState().attempts.size > 0) store.setState({ attempts: new Map() });
      wake();
    },
  };
}
