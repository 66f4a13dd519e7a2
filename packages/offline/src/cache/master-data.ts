import {
  STAFF,
  syncEntitySchema,
  type LoadgateApi,
  type MasterRecords,
  type SyncEntity,
  type VehicleHistory,
} from '@loadgate/shared';
import { createStore } from 'zustand/vanilla';
import { activeBranchOf, type Account, type Accounts } from '../accounts/accounts';
import type { Settings } from '../accounts/settings';
import { oneAtATime, type Context } from '../tasks';
import { createFeed, type FeedPage, type Row, type Tables } from './feed';
import { searchText, tableOf, type Indexed, type Table } from './table';

type RecordOf<Entity extends SyncEntity> = MasterRecords[Entity][number];
type MasterTables = { [Entity in SyncEntity]: Table<RecordOf<Entity>> };

export interface MasterData extends MasterTables {
  /** A whole copy is in memory. Until then every table is empty. */
  ready: boolean;
  /** It is being read from storage or fetched for the first time. */
  loading: boolean;
  syncedAt: number | null;
}

const SEARCH_TEXTS: { [Entity in SyncEntity]: (record: RecordOf<Entity>) => string } = {
  vehicles: ({ plate, fleetNumber }) => searchText([plate, fleetNumber]),
  drivers: ({ fullName, licenceNo }) => searchText([licenceNo], [fullName]),
  carriers: ({ name }) => searchText([], [name]),
  depots: ({ name }) => searchText([], [name]),
  products: ({ name, unNumber }) => searchText([unNumber], [name]),
  documentTypes: ({ name }) => searchText([], Object.values(name)),
  templates: ({ name }) => searchText([], [name]),
  sheets: ({ title, tags }) => searchText([], [...Object.values(title), ...tags]),
};

function rowsOf<Entity extends SyncEntity>(entity: Entity, records: RecordOf<Entity>[]): Row[] {
  return records.map((record) => [entity, record.id, record, SEARCH_TEXTS[entity](record)]);
}

async function masterPage(api: LoadgateApi, branchId: string, since: string | undefined): Promise<FeedPage> {
  const page = await api.sync.master({ query: { branchId, since } });
  const removed = page.removed.map(({ entity, id }): Row => [entity, id, null, '']);
  return {
    ...page,
    rows: [...syncEntitySchema.options.flatMap((entity) => rowsOf(entity, page[entity])), ...removed],
  };
}

async function historyPage(api: LoadgateApi, since: string | undefined): Promise<FeedPage> {
  const page = await api.sync.history({ query: { since } });
  return { ...page, rows: page.items.map((item): Row => ['history', item.id, item, '']) };
}

const NO_ROWS = new Map<string, Indexed<never>>();
const built = new WeakMap<object, Table<unknown>>();

function masterTables(tables: Tables): MasterTables {
  const entries = syncEntitySchema.options.map((entity) => {
    const rows = tables.get(entity) ?? NO_ROWS;
    const table = built.get(rows) ?? tableOf<unknown>(rows, entity !== 'vehicles');
    built.set(rows, table);
    return [entity, table];
  });
  // Each row was stored under the name of the list that it arrived in.
  return Object.fromEntries(entries) as MasterTables;
}

const NOTHING: MasterData = { ...masterTables(new Map()), ready: false, loading: false, syncedAt: null };

/**
 * The caches that a person may hold. A branch's staff share its master data, so that whoever comes back with no network
 * has the newest that the tablet has seen. History spans a person's branches, so a change of these starts it afresh.
 */
export function cacheNamesOf({ id, branches, serverAddress }: Account) {
  const server = serverAddress.replace(/[^a-z0-9]/g, (sign) => `_${sign.charCodeAt(0)}_`);
  const branchIds = branches.map((branch) => branch.id).sort();
  const fingerprint = branchIds.reduce(
    (sum, branchId) => (sum * 31 + parseInt(branchId.slice(-8), 16)) % 2 ** 32,
    0,
  );
  return {
    master: (branchId: string) => `${server}/master-${branchId}`,
    /** Where earlier releases kept it. It serves until the shared one has been fetched. */
    ownMaster: (branchId: string) => `${id}/master-${branchId}`,
    history: `${id}/history-${fingerprint}`,
  };
}

interface OpenCache {
  scope: string;
  feeds: ReturnType<typeof createFeed>[];
  refreshRecords: () => Promise<void>;
  refreshHistory: () => Promise<void>;
}

export type MasterCache = ReturnType<typeof createMasterCache>;

/** The master data of the current user's active branch, and vehicles' last results. */
export function createMasterCache(
  context: Context,
  settings: Settings,
  accounts: Accounts,
  onRefreshed: () => void,
) {
  const { background } = context;
  const store = createStore<MasterData>(() => NOTHING);
  const history = createStore(() => ({ get: (_vehicleId: string): VehicleHistory | undefined => undefined }));
  let current: OpenCache | undefined;

  function open(account: Account, branchId: string, scope: string): OpenCache {
    const api = accounts.apiOf(account);
    const names = cacheNamesOf(account);
    const isCurrent = () => current === opened;
    const masterFeed = (name: string, mayShow: () => boolean) =>
      createFeed(context, {
        name,
        now: settings.now,
        fetchPage: (since) => masterPage(api, branchId, since),
        show(tables, syncedAt) {
          if (mayShow()) store.setState({ ...masterTables(tables), ready: true, loading: false, syncedAt });
        },
      });
    const master = masterFeed(names.master(branchId), isCurrent);
    const ownMaster = masterFeed(names.ownMaster(branchId), () => isCurrent() && !store.getState().ready);
    const results = createFeed(context, {
      name: names.history,
      now: settings.now,
      fetchPage: (since) => historyPage(api, since),
      show(tables) {
        // This feed stores nothing else.
        const get = (vehicleId: string) =>
          tables.get('history')?.get(vehicleId)?.value as VehicleHistory | undefined;
        if (isCurrent()) history.setState({ get });
      },
    });
    const refreshRecords = oneAtATime(async () => {
      if (!isCurrent()) return;
      if (!store.getState().ready) store.setState({ loading: true });
      await background.attempt(master.refresh());
      if (!isCurrent()) return;
      if (store.getState().loading) store.setState({ loading: false });
      onRefreshed();
    });
    const refreshHistory = oneAtATime(() => results.refresh());
    const opened = { scope, feeds: [master, ownMaster, results], refreshRecords, refreshHistory };
    return opened;
  }

  /** Never throws: without a network the copy stays as it was. */
  const refreshRecords = () => background.attempt(current?.refreshRecords() ?? Promise.resolve());

  async function refresh() {
    const opened = current;
    await refreshRecords();
    if (opened && opened === current) background.run(opened.refreshHistory());
  }

  /** Empties the tables in the same step as the user or branch changes, so no one sees another's. */
  function follow(afresh = false) {
    const account = accounts.active();
    const branch = account && STAFF.includes(account.user.role) ? activeBranchOf(account) : null;
    const scope =
      account && branch
        ? `${cacheNamesOf(account).history} ${branch.id} ${account.serverAddress}`
        : undefined;
    if (scope === current?.scope && !afresh) return;
    current = account && branch && scope ? open(account, branch.id, scope) : undefined;
    store.setState({ ...NOTHING, loading: current !== undefined });
    history.setState(history.getInitialState());
    for (const feed of current?.feeds ?? []) background.run(feed.load());
    background.run(refresh());
  }

  return {
    store,
    history,
    follow,
    refresh: () => background.attempt(refresh()),
    refreshRecords,
    /** Reads what is stored and not yet shown: at start-up, or when another tab has just fetched it. */
    catchUp: () => background.attempt(current?.feeds[0]?.load() ?? Promise.resolve()),
    onAnnounced: async (key: string) =>
      void (await current?.feeds.find(({ headKey }) => headKey === key)?.load()),
  };
}
