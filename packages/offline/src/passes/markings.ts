import { ApiError, STAFF, type Loading } from '@loadgate/shared';
import type { Account, Accounts } from '../accounts/accounts';
import { DAY_MS } from '../accounts/clock';
import { createStoredMap } from '../storage/stored-map';
import { oneAtATime, type Context } from '../tasks';

/** Longer than any pass is good. */
const KEEP_SENT_MS = 8 * DAY_MS;

interface Marking {
  loading: Loading;
  authorId: string;
  sent: boolean;
}

/** The loadings marked on this device. Each is stored before it counts, and kept until the server has it. */
export function createMarkings(context: Context, accounts: Accounts, now: () => number) {
  const { background } = context;
  const stored = createStoredMap<Marking>(context, 'loading');
  const beingClaimed = new Set<string>();
  const noteSent = (id: string) => stored.change(id, (marking) => ({ ...marking, sent: true }));
  const erase = (id: string) => background.attempt(stored.exclusively(() => stored.erase(id)));

  /** Its author, or else any colleague of the branch: other tablets are waiting to hear of it. */
  function senderOf({ authorId, loading }: Marking) {
    const author = accounts.stored.get(authorId);
    return [author, ...accounts.stored.all()].find(
      (account) =>
        account?.signedIn &&
        account.serverAddress === author?.serverAddress &&
        STAFF.includes(account.user.role) &&
        account.branches.some(({ id }) => id === loading.branchId),
    );
  }

  const sendWaiting = oneAtATime(async () => {
    for (const marking of stored.all()) {
      const { loading, authorId, sent } = marking;
      if (sent && now() - Date.parse(loading.loadedAt) > KEEP_SENT_MS) await erase(loading.id);
      const sender = sent || beingClaimed.has(loading.id) ? undefined : senderOf(marking);
      if (!sender) continue;
      const noted = accounts.apiOf(sender).passes.noteLoading({ body: { ...loading, markedBy: authorId } });
      await background.attempt(noted.then(() => noteSent(loading.id)));
    }
  });

  async function keep(author: Account, loading: Loading) {
    void stored.add(loading.id, { loading, authorId: author.id, sent: false });
    try {
      await stored.save(loading.id);
    } catch (error) {
      stored.forget(loading.id);
      await erase(loading.id);
      throw error;
    }
  }

  /** Only the server can settle a race between two tablets. With no answer from it, the marking waits in the queue. */
  async function claim(author: Account, { id, inspectionId }: Loading, timeoutMs: number) {
    try {
      const request = { params: { id: inspectionId }, body: { markingId: id }, timeoutMs };
      await accounts.apiOf(author).passes.markLoaded(request);
      await noteSent(id);
    } catch (error) {
      if (!(error instanceof ApiError && error.is('passNotGood'))) return true;
      await erase(id);
      return false;
    }
    return true;
  }

  return {
    stored,
    sendWaiting,

    /** False if the server, asked for up to `timeoutMs`, says that the pass is not good. */
    async mark(author: Account, loading: Loading, timeoutMs: number | undefined): Promise<boolean> {
      beingClaimed.add(loading.id);
      try {
        await keep(author, loading);
        return timeoutMs === undefined || (await claim(author, loading, timeoutMs));
      } finally {
        beingClaimed.delete(loading.id);
      }
    },
  };
}
