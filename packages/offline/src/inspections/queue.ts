import { MANAGERS, STAFF, type Role } from '@loadgate/shared';
import type { Account, Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import { derive } from '../derive';
import type { Outbox } from './outbox';
import { whyNoSender } from './senders';
import { isPending, isUnreadRefusal, oldestFirst, type OutboxEntry } from './stored-inspection';
import { MAX_ATTEMPTS, type Attempts, type Uploader } from './uploader';

/** `failed`: five attempts are used up. `rejected`: retrying unchanged would not help. `otherBranch`: its author has left its branch. */
export type UploadState =
  'waiting' | 'sending' | 'failed' | 'rejected' | 'signedOut' | 'otherBranch' | 'synced';

export interface LocalInspection extends OutboxEntry {
  state: UploadState;
  /** The server has the record, so any alert is out. */
  received: boolean;
  authorName: string;
  /** What went wrong last, unless it was rejected. */
  cause: Attempts['cause'] | null;
  canSendOnBehalf: boolean;
}

export interface QueueState {
  /** The current user's, newest first, sent or not. */
  mine: LocalInspection[];
  /** Those and the ones that colleagues made here in the user's branches, whose results the server would show too. */
  inBranches: LocalInspection[];
  /** Unsent and oldest first: the user's own and, for a manager, those of their branches. */
  waiting: LocalInspection[];
  /** Unsent work that the current user may not see, counted by author. */
  others: { authorId: string; authorName: string; branchName?: string; state: UploadState; count: number }[];
  /** Those whose result the server made worse, where the current user has yet to read that. Oldest first. */
  lateVerdicts: LocalInspection[];
  unreadable: number;
  /** How many are unsent, whoever made them. */
  pending: number;
  /** Those of `waiting` that will not go without help. */
  stuck: number;
  oldestQueuedAt: number | null;
}

interface Parts {
  settings: Settings;
  accounts: Accounts;
  outbox: Outbox;
  uploader: Uploader;
}

export const needsManager = (state: UploadState) => state === 'signedOut' || state === 'otherBranch';

const STATUS = ['state', 'authorName', 'cause', 'canSendOnBehalf'] as const;

const inBranchAs =
  (roles: readonly Role[]) =>
  (viewer: Account | undefined, author: Account | undefined, { branchId }: OutboxEntry): boolean =>
    viewer !== undefined &&
    viewer.serverAddress === author?.serverAddress &&
    roles.includes(viewer.user.role) &&
    viewer.branches.some(({ id }) => id === branchId);
const manages = inBranchAs(MANAGERS);
const worksWith = inBranchAs(STAFF);

/** Whether to show `viewer` a late verdict: always to its author, and a refusal to the branch's staff until one has read it. */
function mustHear(viewer: Account | undefined, author: Account | undefined, entry: OutboxEntry): boolean {
  if (!viewer || !entry.lateVerdict) return false;
  const { dismissedBy } = entry.lateVerdict;
  if (viewer.id === entry.authorId) return !dismissedBy.includes(viewer.id);
  return isUnreadRefusal(entry) && worksWith(viewer, author, entry);
}

const same = <T>(next: T[], before: T[] | undefined) =>
  before?.length === next.length && next.every((item, index) => item === before[index]) ? before : next;

/** The queue as the current user may see it. */
export function createQueue({ settings, accounts, outbox, uploader }: Parts) {
  const described = new WeakMap<OutboxEntry, LocalInspection>();
  let last: QueueState | undefined;

  function stateOf(entry: OutboxEntry, unsent: string[]): UploadState {
    const { attempts, sending } = uploader.store.getState();
    if (!isPending(entry)) return 'synced';
    if (!uploader.senderOf(entry)) return whyNoSender(accounts, entry);
    if (unsent.some((id) => sending.has(id))) return 'sending';
    if (unsent.some((id) => entry.rejections[id])) return 'rejected';
    return unsent.some((id) => (attempts.get(id)?.failures ?? 0) >= MAX_ATTEMPTS) ? 'failed' : 'waiting';
  }

  /** An item keeps its identity while nothing in it changes, so its row does not render again. */
  function describe(entry: OutboxEntry, viewer: Account | undefined): LocalInspection {
    const author = accounts.stored.get(entry.authorId);
    const unsent = entry.missing ?? [entry.id];
    const state = stateOf(entry, unsent);
    const isStranded = needsManager(state) || (state === 'rejected' && uploader.senderOf(entry) !== viewer);
    const status = {
      state,
      received: entry.receivedAt !== null,
      authorName: author?.user.displayName ?? '',
      cause: unsent.map((id) => uploader.store.getState().attempts.get(id)?.cause).find(Boolean) ?? null,
      canSendOnBehalf: isStranded && author !== viewer && manages(viewer, author, entry),
    };
    const known = described.get(entry);
    if (known && STATUS.every((field) => known[field] === status[field])) return known;
    const item = { ...entry, ...status };
    described.set(entry, item);
    return item;
  }

  function compute(): QueueState {
    const viewer = accounts.active();
    const all = outbox.entries
      .all()
      .sort(oldestFirst)
      .map((entry) => describe(entry, viewer));
    const pending = all.filter(isPending);
    const waiting: LocalInspection[] = [];
    const others = new Map<string, QueueState['others'][number]>();
    for (const item of pending) {
      const { authorId, authorName } = item;
      if (authorId === viewer?.id || manages(viewer, accounts.stored.get(authorId), item)) waiting.push(item);
      else
        others.set(authorId, {
          authorId,
          authorName,
          branchName: item.branchName,
          state: item.state,
          count: (others.get(authorId)?.count ?? 0) + 1,
        });
    }
    const mine = all.filter(({ authorId }) => authorId === viewer?.id).reverse();
    const inBranches = all
      .filter(
        (item) => item.authorId === viewer?.id || worksWith(viewer, accounts.stored.get(item.authorId), item),
      )
      .reverse();
    const lateVerdicts = all.filter((item) => mustHear(viewer, accounts.stored.get(item.authorId), item));
    const unreadable = outbox.unreadable.getState().count;
    return (last = {
      mine: same(mine, last?.mine),
      inBranches: same(inBranches, last?.inBranches),
      waiting: same(waiting, last?.waiting),
      others: same([...others.values()], last?.others),
      lateVerdicts: same(lateVerdicts, last?.lateVerdicts),
      unreadable,
      pending: pending.length + unreadable,
      stuck: waiting.filter(({ state }) => state === 'failed' || state === 'rejected').length,
      oldestQueuedAt: pending[0]?.queuedAt ?? null,
    });
  }

  const store = derive(
    [outbox.entries.store, outbox.unreadable, uploader.store, accounts.stored.store, settings.stored.store],
    compute,
  );

  return {
    store,
    retry: (id: string) => uploader.retry(id),

    async dismissLateVerdict(id: string) {
      const reader = accounts.active();
      if (!reader) return;
      await outbox.entries.change(id, ({ lateVerdict, ...entry }) => ({
        ...entry,
        lateVerdict: lateVerdict && { ...lateVerdict, dismissedBy: [...lateVerdict.dismissedBy, reader.id] },
      }));
    },

    async retryAll() {
      const stuck = store.getState().waiting.filter(({ state }) => state === 'rejected');
      uploader.newRound();
      await Promise.all(stuck.map(({ id }) => uploader.retry(id)));
    },

    /** Sends it with the current user's tokens. The report keeps its author, and names the sender. */
    async sendOnBehalf(id: string) {
      const allowed = store.getState().waiting.some((item) => item.id === id && item.canSendOnBehalf);
      if (allowed) await uploader.retry(id, { sentBy: accounts.active()?.id ?? null });
    },
  };
}
