import { useQuery } from '@tanstack/react-query';

import { device } from '../../stores';

/** Which points use which sheet. Only managers may ask. */
export function useSheetUsage(enabled: boolean) {
  return useQuery({
    queryKey: ['sheets', 'usage'],
    queryFn: () => device().api().library.usage(),
    enabled,
    staleTime: 0,
  });
}
