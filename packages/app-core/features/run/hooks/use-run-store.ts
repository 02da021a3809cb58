import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createRunStore, type RunStore } from '../data/run-store';

const stores = new WeakMap<QueryClient, RunStore>();

function storeOf(client: QueryClient): RunStore {
  const store = stores.get(client) ?? createRunStore();
  stores.set(client, store);
  return store;
}

/**
 * The run's actions, without a re-render at each tap. The store lives as long as the query client,
 * like all else that the app holds in memory.
 */
export const useRunStore = (): RunStore => storeOf(useQueryClient());
