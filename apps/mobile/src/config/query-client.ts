import { NetworkError } from '@loadgate/shared';
import { QueryClient } from '@tanstack/react-query';

// The device's idea of being online is only a hint, so every request is tried, and fails plainly.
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
