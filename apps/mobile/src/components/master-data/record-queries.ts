import {
  RECORD_LINKS,
  recordName,
  type AnyFields,
  type DocumentType,
  type MasterRecord,
  type Names,
  type Page,
  type RecordKind,
  type RecordQuery,
} from '@loadgate/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { device, useSession } from '../../stores';

export type StoredRecord = MasterRecord & AnyFields;
type One = { params: { id: string } };

interface RecordApi {
  list(request: {
    query: Partial<RecordQuery>;
    signal?: AbortSignal;
  }): Promise<Page<StoredRecord> & { total?: number; names?: Names }>;
  get(request: One): Promise<StoredRecord>;
  create(request: { body: AnyFields & { id: string } }): Promise<StoredRecord>;
  update(request: One & { body: AnyFields & { revision: number } }): Promise<StoredRecord>;
  remove(request: One): Promise<StoredRecord>;
}

// Every kind has the same routes, and the form has checked a body against its own kind's schema.
export const recordApi = (kind: RecordKind) => device().api()[kind] as RecordApi;

/** Starts the key of every master data query, so that one change refreshes them all. */
export const RECORDS = 'records';

export const FOLLOW_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** Like the overview, it rests while another screen covers it, and asks again when it is back in view. */
export function useRecordList(kind: RecordKind, query: Partial<RecordQuery>) {
  return useInfiniteQuery({
    subscribed: useIsFocused(),
    ...FOLLOW_CURSOR,
    queryKey: [RECORDS, kind, 'list', query],
    queryFn: ({ pageParam, signal }) =>
      recordApi(kind).list({ query: { ...query, cursor: pageParam }, signal }),
    placeholderData: keepPreviousData,
    select: ({ pages }) => ({
      items: pages.flatMap(({ items }) => items),
      names: Object.fromEntries(pages.flatMap(({ names = {} }) => Object.entries(names))),
      total: pages[0]?.total ?? 0,
    }),
  });
}

export const recordOptions = (kind: RecordKind, id: string | null | undefined) =>
  queryOptions({
    queryKey: [RECORDS, kind, 'one', id],
    queryFn: id ? () => recordApi(kind).get({ params: { id } }) : skipToken,
  });

export const useRecord = (kind: RecordKind, id: string | null | undefined) =>
  useQuery(recordOptions(kind, id));

/** The names behind the ids in a few records that the server has not named, such as unsaved ones. */
export function useRecordNames(records: AnyFields[]): Names {
  const branches = useSession((session) => session.branches);
  const cited = RECORD_LINKS.flatMap(({ field, kind }) =>
    [...new Set(records.flatMap((record) => record[field] || []))].map((id) => ({ kind, id })),
  );
  const found = useQueries({ queries: cited.map(({ kind, id }) => recordOptions(kind, id)) });
  return Object.fromEntries([
    ...cited.map(({ kind, id }, index) => [id, recordName(kind, found[index]?.data ?? {})] as const),
    ...branches.map(({ id, name }) => [id, name] as const),
  ]);
}

export function useRecordLinks(kind: RecordKind, id: string | undefined) {
  return useQuery({
    queryKey: [RECORDS, kind, 'links', id],
    queryFn: id ? () => device().api().records.links({ params: { kind, id } }) : skipToken,
  });
}

export function useOverview() {
  const branchId = useSession((session) => session.activeBranch?.id);
  return useQuery({
    subscribed: useIsFocused(),
    queryKey: [RECORDS, 'overview', branchId],
    queryFn: () => device().api().records.overview({ query: { branchId } }),
  });
}

export function useDocumentTypes() {
  return useQuery({
    queryKey: [RECORDS, 'documentTypes', 'all'],
    queryFn: async (): Promise<DocumentType[]> =>
      (
        await device()
          .api()
          .documentTypes.list({ query: { limit: 1000 } })
      ).items,
    // Every row of a list reads them.
    staleTime: 10_000,
  });
}
