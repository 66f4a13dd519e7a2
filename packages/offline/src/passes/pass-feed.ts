import type { Loading, LoadgateApi, PassEndings, PassKnowledge, PassVisit } from '@loadgate/shared';
import { createFeed, type Row, type Tables } from '../cache/feed';
import type { Context } from '../tasks';

export type SyncedPasses = Omit<PassKnowledge, 'defects'> & { syncedAt: number | null };

const NO_ENDINGS: PassEndings = { blocks: [], keys: [], restoredAt: null };

function contentOf(tables: Tables) {
  // Each table holds only what `fetchPage` put under its name.
  const all = <Value>(name: string) =>
    [...(tables.get(name)?.values() ?? [])].map(({ value }) => value as Value);
  return {
    visits: all<PassVisit>('visits'),
    loadings: all<Loading>('loadings'),
    ...(all<PassEndings>('endings').at(0) ?? NO_ENDINGS),
  };
}

/** A branch's recent passes, what ends them, and the keys that sign them. */
export function openPassFeed(
  context: Context,
  options: {
    name: string;
    branchId: string;
    api: () => LoadgateApi;
    now: () => number;
    onChange: () => void;
  },
) {
  const { name, branchId, api, now, onChange } = options;
  let synced: SyncedPasses = { ...contentOf(new Map()), syncedAt: null };
  const feed = createFeed(context, {
    name,
    now,
    async fetchPage(since) {
      const page = await api().passes.sync({ query: { branchId, since } });
      const rows = [
        ...page.visits.map((visit): Row => ['visits', visit.inspectionId, visit, '']),
        ...page.loadings.map((loading): Row => ['loadings', loading.id, loading, '']),
      ];
      if (page.endings) rows.push(['endings', 'all', page.endings, '']);
      return { ...page, rows };
    },
    show(tables, syncedAt) {
      synced = { ...contentOf(tables), syncedAt };
      onChange();
    },
  });
  return { ...feed, loaded: context.background.attempt(feed.load()), synced: () => synced };
}
