import { STAFF, type OpenDefect } from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import { activeBranchOf, type Account, type Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import { createFeed, type Row } from '../cache/feed';
import { cacheNamesOf } from '../cache/master-data';
import { oneAtATime, type Context } from '../tasks';

const TABLE = 'defects';

/** A branch's open defects, as the server last gave them. */
interface BranchDefects {
  /** When the server was asked. It knew every inspection that it had acknowledged before. */
  askedAt: number;
  of: (holderId: string) => OpenDefect[];
  all: () => OpenDefect[];
}

export type ServerDefects = ReturnType<typeof createServerDefects>;

/** One copy for each branch, which its staff share. */
export function createServerDefects(context: Context, settings: Settings, accounts: Accounts) {
  /** By branch id. */
  const store = createStore<Partial<Record<string, BranchDefects>>>(() => ({}));
  const feeds = new Map<string, ReturnType<typeof createFeed>>();

  function feedOf(account: Account, branchId: string) {
    const key = `${account.id} ${branchId}`;
    let askedAt = 0;
    const feed =
      feeds.get(key) ??
      createFeed(context, {
        name: cacheNamesOf(account).defects(branchId),
        now: () => askedAt,
        async fetchPage(since) {
          askedAt = settings.now();
          const page = await accounts.apiOf(account).sync.defects({ query: { branchId, since } });
          const rows = page.items.map(({ id, defects }): Row => [
            TABLE,
            id,
            defects.length ? defects : null,
            '',
          ]);
          return { ...page, rows };
        },
        show(tables, syncedAt) {
          // This feed stores nothing else.
          const rows = tables.get(TABLE) as ReadonlyMap<string, { value: OpenDefect[] }> | undefined;
          const of = (holderId: string) => rows?.get(holderId)?.value ?? [];
          const all = () => [...(rows?.values() ?? [])].flatMap(({ value }) => value);
          store.setState({ [branchId]: { askedAt: syncedAt, of, all } });
        },
      });
    feeds.set(key, feed);
    return feed;
  }

  return {
    store,
    /** Reads what is stored, which another tab may have fetched. */
    load: (account: Account, branchId: string) => feedOf(account, branchId).load(),
    /** Fetches the changes of the current user's active branch. */
    refresh: oneAtATime(async () => {
      const account = accounts.active();
      const branch = account && STAFF.includes(account.user.role) && activeBranchOf(account);
      if (account && branch) await feedOf(account, branch.id).refresh();
    }),
    async onAnnounced(key: string) {
      for (const feed of feeds.values()) if (feed.headKey === key) await feed.load();
    },
  };
}
