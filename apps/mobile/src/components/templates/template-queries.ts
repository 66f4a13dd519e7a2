import type { LoadgateApi, TemplateSummary } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../stores';

export const TEMPLATES_KEY = ['templates'];

async function allSummaries(api: LoadgateApi, cursor?: string): Promise<TemplateSummary[]> {
  const { items, nextCursor } = await api.templateLibrary.summaries({ query: { limit: 1000, cursor } });
  return nextCursor ? [...items, ...(await allSummaries(api, nextCursor))] : items;
}

export function useTemplateSummaries() {
  const api = useApi();
  return useQuery({ queryKey: [...TEMPLATES_KEY, 'summaries'], queryFn: () => allSummaries(api) });
}

/** A published version never changes, so it is fetched once. Before version 1 there is null. */
export function usePublishedVersion(id: string, version: number) {
  const api = useApi();
  return useQuery({
    queryKey: ['template-version', id, version],
    queryFn: () => (version > 0 ? api.templateLibrary.version({ params: { id, version } }) : null),
    staleTime: Infinity,
  });
}
