import {
  MAX_PASS_CODE_LENGTH,
  repairTag,
  signPass,
  STAFF,
  type Pass,
  type PassCheck,
  type PassVisit,
} from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import { activeBranchOf, type Account, type Accounts } from '../accounts/accounts';
import type { Connection } from '../accounts/connection';
import type { Settings } from '../accounts/settings';
import { cacheNamesOf, type MasterCache } from '../cache/master-data';
import type { OpenDefects } from '../defects/open-defects';
import type { Draft } from '../inspections/draft';
import type { Outbox } from '../inspections/outbox';
import { passOfEntry } from '../inspections/stored-inspection';
import { oneAtATime, type Context } from '../tasks';
import { checkPass, wantedBy, type PassQuery } from './check-pass';
import { criticalDefects, type Holder } from './local-knowledge';
import { createMarkings } from './markings';
import { openPassFeed } from './pass-feed';
import { createTabletKeys } from './tablet-key';

/** A driver is waiting, so after this the device answers from what it holds. */
const ASK_SERVER_MS = 2500;

interface Parts {
  settings: Settings;
  accounts: Accounts;
  connection: Connection;
  master: MasterCache;
  outbox: Outbox;
  openDefects: OpenDefects;
}

interface Marked {
  marked: boolean;
  check: PassCheck;
}

/** Signs this device's passes, checks anyone's, and marks them as loaded, with or without a network. */
export function createPasses(context: Context, parts: Parts) {
  const { settings, accounts, connection, master, outbox, openDefects } = parts;
  const { background, tabs, records, newId } = context;
  const keys = createTabletKeys(context);
  const markings = createMarkings(context, accounts, settings.now);
  const feeds = new Map<string, ReturnType<typeof openPassFeed>>();
  const beingMarked = new Map<string, Promise<Marked>>();
  const store = createStore(() => ({ knownAsOf: null as string | null, waiting: 0 }));

  /** Turning the clock back gives a pass no more time. */
  const now = () => Math.max(settings.now(), settings.get().latestSeen);

  function feedOf(account: Account, branchId: string) {
    const name = cacheNamesOf(account).passes(branchId);
    const api = () => accounts.apiOf(accounts.active() ?? account);
    const feed =
      feeds.get(name) ?? openPassFeed(context, { name, branchId, api, now: settings.now, onChange: show });
    feeds.set(name, feed);
    return feed;
  }

  /** The current user and their branch, if they are staff. */
  function atWork() {
    const account = accounts.active();
    const branch = account && STAFF.includes(account.user.role) ? activeBranchOf(account) : null;
    return account && branch ? { account, branchId: branch.id, feed: feedOf(account, branch.id) } : undefined;
  }

  function requireAtWork() {
    const place = atWork();
    if (!place) throw new Error('No member of staff is signed in');
    return place;
  }

  function show() {
    const syncedAt = atWork()?.feed.synced().syncedAt;
    store.setState({
      knownAsOf: syncedAt ? new Date(syncedAt).toISOString() : null,
      waiting: markings.stored.all().filter(({ sent }) => !sent).length,
    });
  }
  markings.stored.store.subscribe(show);
  outbox.entries.store.subscribe(show);

  const fetchChanges = oneAtATime(async () => {
    const place = atWork();
    if (!place) return;
    const { account, branchId, feed } = place;
    await feed.refresh();
    const api = accounts.apiOf(account);
    if (await keys.register(api, account.organisation.id, branchId, feed.synced().keys)) await feed.refresh();
  });
  const refresh = () => background.attempt(markings.sendWaiting().then(fetchChanges));

  /** `local` answers from what the device holds, without asking the server. */
  async function check(query: PassQuery, { local = false } = {}): Promise<PassCheck> {
    const { account, branchId, feed } = requireAtWork();
    const wanted = wantedBy(query);
    const lookup = wanted?.lookup.plate === '' ? undefined : wanted?.lookup;
    const server =
      lookup && !local && connection.isReachable(account.serverAddress)
        ? await accounts
            .apiOf(account)
            .passes.lookUp({ query: { ...lookup, branchId }, timeoutMs: ASK_SERVER_MS })
            .catch((error: unknown) => void background.note(error))
        : undefined;
    await feed.loaded;
    if (!master.store.getState().ready) await master.catchUp();
    // What the server has just said must still be known if the network goes.
    if (server) void refresh();
    else if (!local && settings.now() > settings.get().latestSeen)
      background.run(settings.set({ latestSeen: settings.now() }));
    const held = {
      branchId,
      now: now(),
      synced: feed.synced(),
      master: master.store.getState(),
      entries: outbox.entries.all(),
      loadings: markings.stored
        .all()
        .flatMap(({ loading }) => (loading.branchId === branchId ? loading : [])),
      defectsOf: (holders: Holder[]) =>
        criticalDefects(holders, (cited) => openDefects.of(account, branchId, cited)),
    };
    return checkPass(wanted, held, server);
  }

  async function mark({ inspectionId, code, branchId, depotId, plate, trailerPlate }: Pass): Promise<Marked> {
    const { account } = requireAtWork();
    const query = code ? { code } : { inspectionId };
    // Another tab may have marked it a moment ago.
    await markings.stored.load(await records.keys());
    const before = await check(query);
    if (before.reason) return { marked: false, check: before };

    const loadedAt = new Date(now()).toISOString();
    const loading = { id: newId(), inspectionId, branchId, depotId, plate, trailerPlate, loadedAt };
    if (await markings.mark(account, loading, before.online ? ASK_SERVER_MS : undefined)) {
      if (before.online) void refresh();
      return { marked: true, check: { ...before, reason: 'loaded', loadedAt } };
    }
    const after = await check(query);
    return { marked: false, check: { ...after, reason: after.reason ?? 'none' } };
  }

  async function sign(author: Account, visit: PassVisit, { defects }: Draft) {
    const feed = feedOf(author, visit.branchId);
    const orgId = author.organisation.id;
    const [key] = await Promise.all([keys.held(orgId) ?? keys.read(orgId), feed.loaded]);
    const isRegistered = feed.synced().keys.some(({ id, endedAt }) => id === key?.id && !endedAt);
    if (!key || key.ended || !isRegistered || !visit.pass) return undefined;
    // The truck could not have been cleared without a recheck of each of these.
    const rechecked = defects.filter(({ critical }) => critical);
    const repairs = [...new Set(rechecked.map(({ inspectionId }) => repairTag(inspectionId)))];
    const code = signPass({ ...visit, ...visit.pass, repairs }, key);
    return code.length <= MAX_PASS_CODE_LENGTH ? code : undefined;
  }

  return {
    markings: markings.stored,
    sendMarkings: markings.sendWaiting,
    refresh,

    /** Reads what is stored for the current user's branch. */
    follow() {
      const place = atWork();
      if (place) background.run(keys.read(place.account.organisation.id));
      show();
    },
    /** Also for someone who is not the current user, whose key may not have been read yet. */
    tabletIdOf({ organisation: { id: orgId } }: Account) {
      if (!keys.held(orgId)) background.run(keys.read(orgId));
      return keys.held(orgId)?.tabletId;
    },
    onAnnounced: async (key: string) =>
      void (await [...feeds.values()].find(({ headKey }) => headKey === key)?.load()),

    /** For just after a password has been typed. */
    renewEndedKey() {
      const orgId = atWork()?.account.organisation.id;
      if (orgId) background.run(refresh().then(async () => (await keys.dropIfEnded(orgId)) && refresh()));
    },

    /** Never fails: without a code from here, the server signs one when the inspection arrives. */
    sign: (author: Account, visit: PassVisit, draft: Draft) =>
      sign(author, visit, draft).catch((error: unknown) => void background.note(error)),

    forScreens: {
      store,
      check,

      /** The pass of an inspection made here. It may have ended since: `check` says so. */
      of(inspectionId: string): Promise<Pass | null> {
        const entry = outbox.entries.get(inspectionId);
        return Promise.resolve(entry ? passOfEntry(entry) : null);
      },

      /** Checks the pass again, and uses it up if it is still good. Throws `SaveError` if that cannot be stored. */
      markLoaded(shown: PassCheck): Promise<Marked> {
        const { pass } = shown;
        if (!pass) return Promise.resolve({ marked: false, check: shown });
        const marking =
          beingMarked.get(pass.inspectionId) ??
          tabs
            .exclusively('mark-loaded', () => mark(pass))
            .finally(() => beingMarked.delete(pass.inspectionId));
        beingMarked.set(pass.inspectionId, marking);
        return marking;
      },

      /** The id under which the server knows this device. */
      tabletId: () => keys.held(accounts.active()?.organisation.id ?? '')?.tabletId ?? null,
    },
  };
}
