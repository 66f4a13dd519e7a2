import type { RecordQuery } from '@loadgate/shared';
import { useState } from 'react';
import { useSearchText } from '../../../hooks/useSearchText';

export const STATUS_QUERIES = {
  inUse: { archived: false },
  blocked: { archived: false, blocked: true },
  provisional: { archived: false, provisional: true },
  archived: { archived: true },
} satisfies Record<string, Partial<RecordQuery>>;
export type Status = keyof typeof STATUS_QUERIES;

type Filters = Pick<RecordQuery, 'carrierId' | 'branchId' | 'type' | 'ownFleet'>;
type Order = Pick<RecordQuery, 'sort' | 'descending'>;

/** What a list is searched, filtered and sorted by. */
export function useListQuery() {
  const [text, setText] = useState('');
  const search = useSearchText(text.trim());
  const [status, setStatus] = useState<Status>('inUse');
  const [filters, setFilters] = useState<Filters>({});
  const [order, setOrder] = useState<Order>({ sort: 'name', descending: false });
  const filterCount = Object.values(filters).filter((value) => value !== undefined).length;
  return {
    text,
    setText,
    status,
    setStatus,
    filters,
    filterCount,
    filterBy: (more: Filters) => setFilters({ ...filters, ...more }),
    order,
    setOrder,
    narrowed: search !== '' || status !== 'inUse' || filterCount > 0,
    clear() {
      setText('');
      setStatus('inUse');
      setFilters({});
    },
    query: { search: search || undefined, ...STATUS_QUERIES[status], ...filters, ...order },
  };
}
export type ListQuery = ReturnType<typeof useListQuery>;
