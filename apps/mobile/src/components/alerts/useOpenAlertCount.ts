import { useQuery } from '@tanstack/react-query';
import { device } from '../../stores';

/** Undefined until the server has answered once. */
export function useOpenAlertCount() {
  return useQuery({
    queryKey: ['alerts', 'open-count'],
    queryFn: async ({ signal }) =>
      (
        await device()
          .api()
          .alerts.list({ query: { open: true, limit: 1 }, signal })
      ).openCount,
    refetchInterval: 60_000,
  }).data;
}
