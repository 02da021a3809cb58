import { QueryClient } from '@tanstack/react-query';

/** Queries read this device's storage, so they neither wait for a network nor go stale. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
