import { MISSING_WORK_IDS, type MissingWork } from '@loadgate/shared';
import type { Account, Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import { oneAtATime, type Context } from '../tasks';
import { isIntact, type Outbox } from './outbox';
import { signedInColleague } from './senders';
import { isPending, type OutboxEntry } from './stored-inspection';

/** A restored database lacks its newest inspections first, so checking this many shows whether to check the rest. */
const NEWEST = 20;
/** The errors for an inspection that refers to something that a restore removed. */
const REJECTIONS_AFTER_RESTORE = [
  'unknownReference',
  'unpublishedTemplate',
  'inspectionIncomplete',
  'depotOfOtherBranch',
];

interface Parts {
  accounts: Accounts;
  connection: Connection;
  outbox: Outbox;
  onQueued: () => void;
}

export type Resends = ReturnType<typeof createResends>;

/** Asks whether the server still has what it acknowledged, and queues again what a restore or a lost file took away. */
export function createResends(
  { files, background }: Context,
  { accounts, connection, outbox, onQueued }: Parts,
) {
  const { entries } = outbox;
  /** Fully sent, and since confirmed by the server. An entry that changes is a new object, and is therefore asked about again. */
  let confirmed = new WeakSet<OutboxEntry>();
  /** The time of the last restore that the server reported, by organisation. */
  const restores = new Map<string, string | null>();

  const queueRecord = ({ id }: OutboxEntry) =>
    entries.change(id, (now) => ({
      ...now,
      missing: null,
      receivedAt: null,
      syncedAt: null,
      rejections: {},
      resending: 'record',
    }));

  /** Resolves with whether this device still has any of them. */
  async function queueFiles({ id }: OutboxEntry, lost: string[]): Promise<boolean> {
    const held: string[] = [];
    for (const file of (await outbox.read(id))?.media ?? [])
      if (lost.includes(file.id) && (await isIntact(files, file))) held.push(file.id);
    if (held.length === 0) return false;
    await entries.change(id, (now) => ({
      ...now,
      missing: now.missing && [...new Set([...now.missing, ...held])],
      syncedAt: null,
      resending: now.resending ?? 'files',
    }));
    return true;
  }

  /** Resolves with whether the server had lost anything of it that this device can send. */
  async function requeueIfLost(entry: OutboxEntry, missing: MissingWork): Promise<boolean> {
    if (missing.inspections.includes(entry.id)) return queueRecord(entry).then(() => true);
    const lost = (missing.files[entry.id] ?? []).filter((id) => !entry.missing?.includes(id));
    if (lost.length > 0 && (await queueFiles(entry, lost))) return true;
    if (!isPending(entry)) confirmed.add(entry);
    return false;
  }

  /** Tries each rejected inspection once more after every restore. */
  async function retryRejected(work: OutboxEntry[], restoredAt: string) {
    for (const { id, rejections, retriedAfter } of work)
      if (retriedAfter !== restoredAt && REJECTIONS_AFTER_RESTORE.includes(rejections[id]?.code ?? ''))
        await entries.change(id, (now) => ({ ...now, rejections: {}, retriedAfter: restoredAt }));
  }

  async function ask(asker: Account, about: OutboxEntry[]) {
    let [anyLost, restoredAt]: [boolean, string | null] = [false, null];
    // Asks at least once, even with no ids, because the reply also says when the last restore was.
    for (let start = 0; start === 0 || start < about.length; start += MISSING_WORK_IDS) {
      const batch = about.slice(start, start + MISSING_WORK_IDS);
      const missing = await accounts
        .apiOf(asker)
        .inspections.missing({ body: { ids: batch.map(({ id }) => id) } });
      ({ restoredAt } = missing);
      for (const entry of batch) if (await requeueIfLost(entry, missing)) anyLost = true;
    }
    return { anyLost, restoredAt };
  }

  async function checkWith(asker: Account, work: OutboxEntry[]) {
    const acknowledged = work.filter(({ missing }) => missing !== null);
    const isRejected = ({ id, rejections }: OutboxEntry) => id in rejections;
    if (acknowledged.length === 0 && !work.some(isRejected)) return;
    const known = acknowledged
      .filter((entry) => confirmed.has(entry))
      .sort((a, b) => (b.syncedAt ?? 0) - (a.syncedAt ?? 0));
    const unconfirmed = acknowledged.filter((entry) => !confirmed.has(entry));
    const older = known.slice(NEWEST);

    const { anyLost, restoredAt } = await ask(asker, [...known.slice(0, NEWEST), ...unconfirmed]);
    const orgId = asker.organisation.id;
    const inDoubt = anyLost || restoredAt !== (restores.get(orgId) ?? null);
    // Unconfirm them before noting the restore, so that the next check asks again if this one fails.
    if (inDoubt) for (const entry of older) confirmed.delete(entry);
    restores.set(orgId, restoredAt);
    if (restoredAt !== null) await retryRejected(work, restoredAt);
    if (inDoubt && older.length > 0) await ask(asker, older);
  }

  /** Cheap enough for every sync. Never throws. */
  const check = oneAtATime(async () => {
    const byAsker = new Map<Account, OutboxEntry[]>();
    const all = entries.all();
    for (const authorId of new Set(all.map((entry) => entry.authorId))) {
      // Not only the author may ask: a restore may have signed them out.
      const asker = signedInColleague(accounts, authorId);
      if (!asker || !connection.isReachable(asker.serverAddress)) continue;
      const authored = all.filter((entry) => entry.authorId === authorId);
      byAsker.set(asker, [...(byAsker.get(asker) ?? []), ...authored]);
    }
    for (const [asker, work] of byAsker) await background.attempt(checkWith(asker, work));
    onQueued();
  });

  /** Makes the next check ask about everything, which is how an older inspection's lost file is found. */
  function doubtAll() {
    confirmed = new WeakSet();
  }

  return {
    check,
    doubtAll,

    /** Asks about everything now. Resolves with a test of whether the server has just said that it holds an entry. */
    async confirmAll(): Promise<(entry: OutboxEntry) => boolean> {
      doubtAll();
      await check();
      const answered = confirmed;
      return (entry) => answered.has(entry);
    },
  };
}
