import { NetworkError } from '@loadgate/shared';
import { QueryClient } from '@tanstack/react-query';

// The system can be wrong about being offline, so requests are always sent and never paused.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof NetworkError,
      retryDelay: 300,
    },
    mutations: { networkMode: 'always' },
  },
});
