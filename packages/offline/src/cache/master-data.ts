import {
  canReadRecord,
  searchedTexts,
  STAFF,
  syncEntitySchema,
  type AnyFields,
  type LoadgateApi,
  type MasterRecords,
  type RecordKind,
  type Report,
  type SyncEntity,
  type UnreadableRecord,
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
  /** The id of the record that one was merged into, by the id that is gone. */
  mergedInto: Table<string>;
  /** Records that need a newer app. Each is left out of its table, or replaced by a strict version that clears no truck. */
  unreadable: readonly UnreadableRecord[];
}

const UNREADABLE = 'unreadable';
const MERGED = 'merged';

const byFields = (kind: RecordKind) => (record: AnyFields) => {
  const { codes, names, own } = searchedTexts(kind, record);
  return searchText(codes, names, own);
};

const SEARCH_TEXTS: { [Entity in SyncEntity]: (record: RecordOf<Entity>) => string } = {
  vehicles: byFields('vehicles'),
  drivers: byFields('drivers'),
  carriers: byFields('carriers'),
  depots: byFields('depots'),
  products: byFields('products'),
  documentTypes: byFields('documentTypes'),
  ownFields: () => '',
  templates: ({ name }) => searchText([], [name]),
  sheets: ({ title, tags }) => searchText([], [...Object.values(title), ...tags]),
};

export function rowsOf<Entity extends SyncEntity>(entity: Entity, records: RecordOf<Entity>[]): Row[] {
  return records.map((record) => [entity, record.id, record, SEARCH_TEXTS[entity](record)]);
}

/** `marked` holds the ids noted as unreadable so far. A later version or removal of such a record clears its note. */
async function masterPage(
  api: LoadgateApi,
  query: { branchId: string; since: string | undefined },
  marked: Set<string>,
): Promise<FeedPage> {
  const page = await api.sync.master({ query });
  const rows = [
    ...syncEntitySchema.options.flatMap((entity) => rowsOf(entity, page[entity])),
    ...page.removed.map(({ entity, id }): Row => [entity, id, null, '']),
  ];
  const ended = rows.filter(([, id]) => marked.has(id)).map(([, id]): Row => [UNREADABLE, id, null, '']);
  const notes = page.unreadable.map((record): Row => [UNREADABLE, record.id, record, '']);
  for (const { id } of page.unreadable) marked.add(id);
  const merges = page.removed.flatMap(({ id, mergedIntoId }): Row[] =>
    mergedIntoId ? [[MERGED, id, mergedIntoId, '']] : [],
  );
  return { ...page, rows: [...rows, ...merges, ...ended, ...notes] };
}

async function historyPage(api: LoadgateApi, since: string | undefined): Promise<FeedPage> {
  const page = await api.sync.history({ query: { since } });
  const ended = (page.voided ?? []).flatMap(({ id, vehicleId, trailerId, voided }): Row[] => [
    ['voided', id, voided, ''],
    ...[vehicleId, trailerId ?? []].flat().map((unitId): Row => ['history', unitId, null, '']),
  ]);
  return { ...page, rows: [...ended, ...page.items.map((item): Row => ['history', item.id, item, ''])] };
}

const NO_ROWS = new Map<string, Indexed<never>>();
const built = new WeakMap<object, Table<unknown>>();

function masterTables(tables: Tables): MasterTables & Pick<MasterData, 'mergedInto' | 'unreadable'> {
  function tableNamed(name: string) {
    const rows = tables.get(name) ?? NO_ROWS;
    const table = built.get(rows) ?? tableOf<unknown>(rows, name !== 'vehicles');
    built.set(rows, table);
    return table;
  }
  const entries = syncEntitySchema.options.map((entity) => [entity, tableNamed(entity)]);
  // The casts are safe: each table is named after the sync list that its records came from.
  return {
    ...(Object.fromEntries(entries) as MasterTables),
    mergedInto: tableNamed(MERGED) as Table<string>,
    unreadable: tableNamed(UNREADABLE).all as UnreadableRecord[],
  };
}

const NOTHING: MasterData = { ...masterTables(new Map()), ready: false, loading: false, syncedAt: null };

/**
 * The caches that a person may hold. A branch's staff share its master data, so that whoever comes back with no network
 * has the newest that the tablet has seen. History spans a person's branches, so a change of these starts it afresh.
 */
export function cacheNamesOf({
  id,
  branches,
  serverAddress,
}: Pick<Account, 'id' | 'branches' | 'serverAddress'>) {
  const server = serverAddress.replace(/[^a-z0-9]/g, (sign) => `_${sign.charCodeAt(0)}_`);
  const branchIds = branches.map((branch) => branch.id).sort();
  const fingerprint = branchIds.reduce(
    (sum, branchId) => (sum * 31 + parseInt(branchId.slice(-8), 16)) % 2 ** 32,
    0,
  );
  return {
    master: (branchId: string) => `${server}/master-${branchId}`,
    defects: (branchId: string) => `${server}/defects-${branchId}`,
    passes: (branchId: string) => `${server}/passes-${branchId}`,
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

/** The master data of the current user's active branch, vehicles' last results, and the reports that were voided. */
export function createMasterCache(
  context: Context,
  settings: Settings,
  accounts: Accounts,
  onRefreshed: () => void,
) {
  const { background } = context;
  const store = createStore<MasterData>(() => NOTHING);
  const history = createStore(() => ({
    get: (_vehicleId: string): VehicleHistory | undefined => undefined,
    voidingOf: (_inspectionId: string): Report['voided'] => undefined,
  }));
  /** How many fetches in a row have failed. */
  const failures = createStore(() => ({ count: 0 }));
  let current: OpenCache | undefined;

  function open(account: Account, branchId: string, scope: string): OpenCache {
    const api = accounts.apiOf(account);
    const names = cacheNamesOf(account);
    const isCurrent = () => current === opened;
    const marked = new Set<string>();
    let startedOver = false;
    const master = createFeed(context, {
      name: names.master(branchId),
      now: settings.now,
      async fetchPage(since) {
        const { unreadable } = store.getState();
        for (const { id } of unreadable) marked.add(id);
        // After an app update, fetch everything again if records that were skipped as unreadable can now be read.
        const startOver =
          !startedOver && unreadable.some(({ entity, record }) => canReadRecord(entity, record));
        const page = await masterPage(api, { branchId, since: startOver ? undefined : since }, marked);
        startedOver ||= startOver;
        return { ...page, reset: page.reset || startOver };
      },
      show(tables, syncedAt) {
        if (isCurrent()) store.setState({ ...masterTables(tables), ready: true, loading: false, syncedAt });
      },
    });
    const results = createFeed(context, {
      name: names.history,
      now: settings.now,
      fetchPage: (since) => historyPage(api, since),
      show(tables) {
        // This feed stores nothing else.
        const get = (vehicleId: string) =>
          tables.get('history')?.get(vehicleId)?.value as VehicleHistory | undefined;
        const voidingOf = (id: string) => tables.get('voided')?.get(id)?.value as Report['voided'];
        if (isCurrent()) history.setState({ get, voidingOf });
      },
    });
    const refreshRecords = oneAtATime(async () => {
      if (!isCurrent()) return;
      if (!store.getState().ready) store.setState({ loading: true });
      const refreshed = master.refresh();
      await background.attempt(refreshed);
      const count = await refreshed.then(
        () => 0,
        () => failures.getState().count + 1,
      );
      if (!isCurrent()) return;
      if (count !== failures.getState().count) failures.setState({ count });
      if (store.getState().loading) store.setState({ loading: false });
      onRefreshed();
    });
    const refreshHistory = oneAtATime(() => results.refresh());
    const opened = { scope, feeds: [master, results], refreshRecords, refreshHistory };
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
    if (failures.getState().count > 0) failures.setState({ count: 0 });
    history.setState(history.getInitialState());
    for (const feed of current?.feeds ?? []) background.run(feed.load());
    background.run(refresh());
  }

  return {
    store,
    history,
    failures,
    follow,
    refresh: () => background.attempt(refresh()),
    refreshRecords,
    /** Reads what is stored and not yet shown: at start-up, or when another tab has just fetched it. */
    catchUp: () => background.attempt(current?.feeds[0]?.load() ?? Promise.resolve()),
    onAnnounced: async (key: string) =>
      void (await current?.feeds.find(({ headKey }) => headKey === key)?.load()),
  };
}
