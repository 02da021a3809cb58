import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default screens hear of a change from a timer, which can be a frame after the tap that made it.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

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
