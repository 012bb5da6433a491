import { QueryClient } from '@tanstack/react-query';
import { callApi } from './api.js';

// A query's key is its API path. networkMode: a browser can report "offline" and still reach a site's server.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      queryFn: ({ queryKey: [path] }) => callApi('GET', path),
      retry: (failureCount, error) => error.isTransient && failureCount < 1,
      networkMode: 'always',
    },
    mutations: { networkMode: 'always' },
  },
});
